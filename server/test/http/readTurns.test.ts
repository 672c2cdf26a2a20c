import {sql} from 'kysely';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {POOL_SIZE} from '../../src/db/database';

const READS = POOL_SIZE * 2;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Starts more reads than the pool could hold, and keeps them stuck on a lock during the task. */
function whileStuck<Result>(
  read: () => Promise<Result>,
  task: () => unknown,
): Promise<Promise<Result>[]> {
  let arrived = 0;
  server.app.server.on('request', () => arrived++);
  return server.database.db.transaction().execute(async transaction => {
    await sql`lock table invites`.execute(transaction);
    const reads = Array.from({length: READS}, read);
    await expect.poll(() => arrived).toBe(READS);
    await task();
    return reads;
  });
}

test('a report, a hello and the health check get past a crowd of reads', async () => {
  const company = await addCompany(server);
  const reads = await whileStuck(
    () => ok(company.admin.org.get('/invites')),
    async () => {
      const leader = await connectLive(server, company.id, company.leader);
      const {id} = await company.submit();
      expect((await leader.next('submission.created')).submissionId).toBe(id);
      await ok(server.anonymous.get('/health'));
    },
  );
  expect(await Promise.all(reads)).toHaveLength(READS);
});

test('reads that are refused or abandoned give their turns back', async () => {
  const {id, admin, worker} = await addCompany(server);
  const leaving = new AbortController();
  await whileStuck(
    () =>
      fetch(`${server.url}/orgs/${id}/invites`, {
        headers: {authorization: `Bearer ${admin.accessToken()}`},
        signal: leaving.signal,
      }).catch(() => undefined),
    () => leaving.abort(),
  );
  for (let count = 0; count < READS; count++)
    expect((await worker.org.get('/invites')).status).toBe(403);
  expect((await admin.org.get('/invites')).status).toBe(200);
});
