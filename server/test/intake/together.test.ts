import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {createSignInChecks} from '../../src/accounts/signInChecks';
import {callerIn} from '../../src/http/authentication';
import {createDirectories} from '../../src/organisations/directories';
import {formOf} from '../../src/templates/formOf';
import {
  planRecord,
  type PlannedRecord,
} from '../../src/submissions/write/planRecord';
import {createRecordWriter} from '../../src/submissions/write/recordWriter';
import {createTemplateVersions} from '../../src/templates/versions';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** A report from a new organisation. A high one alerts its leader on three channels. */
async function plan(defaultPriority: 'low' | 'high'): Promise<PlannedRecord> {
  const {db} = server.database;
  const {id, worker, units, addForm} = await addCompany(server);
  const form = await addForm({name: 'Slip', defaultPriority});
  const report = reportOf(form, units.crew, {});
  const directories = createDirectories(db);
  const templateVersions = createTemplateVersions(db, directories);
  return planRecord(
    callerIn(await directories.current(id), {
      ...worker,
      sessionId: randomUUID(),
    }),
    await formOf({templateVersions}, report),
    randomUUID(),
    report,
    server.clock.now(),
  );
}

function storeAtOnce(
  records: PlannedRecord[],
): Promise<(boolean | 'failed')[]> {
  const {store} = createRecordWriter(server.database);
  return Promise.all(
    records.map(one => store(one).then(Boolean, () => 'failed' as const)),
  );
}

/** The organisation of each row that the report has in this table. */
async function rowsOf(
  {row}: PlannedRecord,
  table: 'deliveries' | 'alertTimers',
) {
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

  const stored = await storeAtOnce([low, noPhoto, high]);
  expect(stored).toEqual([true, false, true]);
  const {orgId} = high.row;
  expect(await rowsOf(high, 'deliveries')).toEqual([orgId, orgId, orgId]);
  expect(await rowsOf(high, 'alertTimers')).toEqual([orgId]);
  for (const quiet of [low, noPhoto]) {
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

test('sign-ins that are checked together each get their own answer', async () => {
  const {db} = server.database;
  const [ours, theirs] = [await addCompany(server), await addCompany(server)];
  const {id: sessionId} = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', ours.worker.userId)
    .executeTakeFirstOrThrow();
  const revisionOf = async ({id}: {id: string}) =>
    (await createDirectories(db).current(id)).revision;

  const checks = createSignInChecks(server.database);
  const findings = await Promise.all([
    checks.load({sessionId: randomUUID(), orgId: ours.id}),
    checks.load({sessionId, orgId: theirs.id}),
    checks.load({sessionId, orgId: randomUUID()}),
    checks.load({sessionId, orgId: null}),
  ]);
  expect(findings).toEqual([
    {lasts: null, revision: await revisionOf(ours)},
    {lasts: true, revision: await revisionOf(theirs)},
    {lasts: true, revision: null},
    {lasts: true, revision: null},
  ]);
});
