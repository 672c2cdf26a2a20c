import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {callerIn} from '../../src/http/authentication';
import {readDirectory} from '../../src/organisations/directory';
import {formOf} from '../../src/templates/formOf';
import {planRecord} from '../../src/submissions/write/planRecord';
import {createRecordWriter} from '../../src/submissions/write/recordWriter';
import type {Arrival} from '../../src/submissions/write/storeRecords';
import {createTemplateVersions} from '../../src/templates/versions';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** A report from a new organisation. A high one alerts its leader on three channels. */
async function plan(defaultPriority: 'low' | 'high'): Promise<Arrival> {
  const {db} = server.database;
  const {id, worker, units, addForm} = await addCompany(server);
  const form = await addForm({name: 'Slip', defaultPriority});
  const report = reportOf(form, units.crew, {});
  return planRecord(
    callerIn(await readDirectory(db, id), {...worker, sessionId: randomUUID()}),
    await formOf({templateVersions: createTemplateVersions(db)}, report),
    randomUUID(),
    report,
    server.clock.now(),
  );
}

function storeAtOnce(arrivals: Arrival[]): Promise<(boolean | 'failed')[]> {
  const {store} = createRecordWriter(server.database);
  return Promise.all(
    arrivals.map(one => store(one).catch(() => 'failed' as const)),
  );
}

/** The organisation of each row that the report has in this table. */
async function rowsOf({row}: Arrival, table: 'deliveries' | 'alertTimers') {
  const rows = await server.database.db
    .selectFrom(table)
    .select('orgId')
    .where('submissionId', '=', row.id)
    .execute();
  return rows.map(({orgId}) => orgId);
}

test('reports that share a statement each keep their own outcome and alerts', async () => {
  const [low, high] = [await plan('low'), await plan('high')];
  const noPhoto = {...(await plan('high')), mediaKeys: [randomUUID()]};
  const assuming = {revision: randomUUID(), sessionId: randomUUID()};
  const stale = {...(await plan('high')), assuming};

  const stored = await storeAtOnce([low, noPhoto, high, stale]);
  expect(stored).toEqual([true, false, true, false]);
  const {orgId} = high.row;
  expect(await rowsOf(high, 'deliveries')).toEqual([orgId, orgId, orgId]);
  expect(await rowsOf(high, 'alertTimers')).toEqual([orgId]);
  for (const quiet of [low, noPhoto, stale]) {
    expect(await rowsOf(quiet, 'deliveries')).toEqual([]);
    expect(await rowsOf(quiet, 'alertTimers')).toEqual([]);
  }
});

test('the same report twice at once is stored once', async () => {
  const high = await plan('high');
  expect((await storeAtOnce([high, high])).toSorted()).toEqual([false, true]);
  expect(await rowsOf(high, 'deliveries')).toHaveLength(3);
});

test('a report that PostgreSQL refuses fails alone', async () => {
  const [sound, broken] = [await plan('low'), await plan('low')];
  broken.row.answers = {note: '\0'};
  expect(await storeAtOnce([sound, broken])).toEqual([true, 'failed']);
});
