import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {inTurn} from '../../server/src/accounts/attempts';
import {POOL_SIZE} from '../../server/src/db/database';
import {WaitedTooLong} from '../../server/src/db/deadlines';
import {
  inNextRevision,
  renewRevision,
} from '../../server/src/organisations/changeOrganisation';
import {connectLive} from '../support/live';
import {refusal} from '../support/refusal';
import {RECOVERY, startLinkedServer} from './linkedServer';

test('reports, alerts and live events come back after every open connection goes silent', async context => {
  const {link, server, company, putReport} = await startLinkedServer(context);
  const {db} = server.database;
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'critical',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  await Promise.all(
    Array.from({length: POOL_SIZE}, () =>
      sql`select pg_sleep(0.2)`.execute(db),
    ),
  );

  expect(link.silence()).toBe(POOL_SIZE + 1);

  const id = randomUUID();
  expect(await putReport(id)).toMatchObject(refusal(503, 'unavailable'));
  await expect.poll(() => putReport(id), RECOVERY).toMatchObject({status: 201});
  await expect
    .poll(() => server.mailer.sent, RECOVERY)
    .toMatchObject([
      {to: company.leader.email, text: expect.stringContaining(id)},
    ]);

  const live = await connectLive(server, company.id, company.leader);
  await expect
    .poll(async () => {
      await company.submit();
      return live.received('submission.created');
    }, RECOVERY)
    .not.toEqual([]);
});

test('PostgreSQL frees the locks and the places of silent connections', async context => {
  const {link, server, company, directly} = await startLinkedServer(context);
  const {email} = company.worker;
  const askForCode = () => server.anonymous.post('/auth/code/request', {email});
  const addUnit = () =>
    company.admin.org.post('/units', {name: 'Yard', parentId: null});
  const backends = async () =>
    (
      await directly(`
        select pid from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`)
    ).map(({pid}) => pid as number);

  let silenced: number[] = [];
  const holding = inTurn(server.database.db, email, async transaction => {
    await renewRevision(transaction, company.id);
    silenced = await backends();
    link.silence();
  });
  await expect(holding).rejects.toThrow('Query read timeout');

  await expect.poll(askForCode, RECOVERY).toMatchObject({status: 204});
  await expect.poll(addUnit, RECOVERY).toMatchObject({status: 201});
  await expect
    .poll(
      async () => (await backends()).filter(pid => silenced.includes(pid)),
      RECOVERY,
    )
    .toEqual([]);
});

test('reads and changes that have stood in line for a minute give up', async context => {
  const {server, company, ageWaits} = await startLinkedServer(context);
  const {db} = server.database;
  const change = () => inNextRevision(db, company.id, async () => undefined);

  const {changes, reads} = await db.transaction().execute(async transaction => {
    await sql`lock table invites`.execute(transaction);
    const stuck = Array.from({length: POOL_SIZE}, () =>
      company.admin.org.get('/invites'),
    );
    // The first ones fail by the statement's deadline, and the rest are in line by then.
    await Promise.race(stuck);
    const waiting = Promise.allSettled([change(), change()]);
    ageWaits(61_000);
    return {changes: waiting, reads: stuck};
  });

  expect((await changes)[1]).toMatchObject({reason: expect.any(WaitedTooLong)});
  // At most two rounds of four had begun.
  const failed = (await Promise.all(reads)).filter(
    ({status}) => status === 503,
  );
  expect(failed.length).toBeGreaterThan(POOL_SIZE - 8);
});

test('a slow statement is cancelled, unless it was allowed longer', async context => {
  const {database} = (await startLinkedServer(context)).server;
  const {statement, answer} = database.deadlines;
  const slow = sql`select pg_sleep(${(statement + 2 * answer) / 1000})`;

  await slow.execute(database.allowing(60_000));
  await expect(slow.execute(database.db)).rejects.toThrow('statement timeout');
});

test('an export outlasts every deadline when it is read slowly', async context => {
  const {server, company} = await startLinkedServer(context);
  const {statement, idle} = server.database.deadlines;
  const ids: string[] = [];
  while (ids.length < 200)
    ids.push((await company.submit({answers: {what: 'x'.repeat(5000)}})).id);

  // Injected, because a socket's buffers would take the whole file at once.
  const reply = await server.app.inject({
    url: `/orgs/${company.id}/submissions.csv`,
    headers: {authorization: `Bearer ${company.admin.accessToken()}`},
    payloadAsStream: true,
  });
  const download = reply.stream();
  await delay(statement + idle);
  const madeBeforeReading = download.readableLength;

  const csv = (await download.toArray()).join('');
  expect(madeBeforeReading).toBeLessThan(csv.length / 2);
  expect(ids.filter(id => !csv.includes(id))).toEqual([]);
});
