import {sql} from 'kysely';
import {describe, test, type TestContext} from 'vitest';
import {databaseUrl, runStatement} from '../../dev/postgres';
import {addCompany} from '../support/company';
import {connectLive, type LiveClient} from '../support/live';
import {refusal} from '../support/refusal';
import {createDeployment} from '../support/serverProcess';
import {startTraffic} from './traffic';

/** Two production processes on one database, both taking reports that each email the leader. */
async function startScene({expect, onTestFinished}: TestContext) {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  const {smtp} = deployment;
  const servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  const {db} = servers[0].database;
  const company = await addCompany(servers[0]);
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const traffic = startTraffic(
    company,
    servers.map(({url}) => url),
  );
  onTestFinished(() => traffic.stop());

  return {
    db,
    smtp,
    servers,
    traffic,
    watchBoth: () =>
      Promise.all(
        servers.map(server => connectLive(server, company.id, company.leader)),
      ),

    async moreAreAccepted() {
      const enough = traffic.accepted.length + 20;
      await expect.poll(() => traffic.accepted.length).toBeGreaterThan(enough);
    },

    /** After a gap a socket is told to refetch, or closed with "try again later". Either way, events then flow. */
    recover: (sockets: LiveClient[]) =>
      Promise.all(
        sockets.map(async (old, index) => {
          const socket = await old.next('refetch').then(
            () => old,
            async () => {
              expect(old.socket.readyState).toBe(old.socket.CLOSED);
              expect((await old.closed).code).toBe(1013);
              return connectLive(servers[index]!, company.id, company.leader);
            },
          );
          socket.messages.length = 0;
          await socket.next('submission.created');
          return socket;
        }),
      ),

    /** The report goes to the first server, and one of the sockets is on the second. */
    async expectLiveEvents(sockets: LiveClient[]) {
      const {id} = await company.submit();
      for (const socket of sockets) {
        await expect
          .poll(() =>
            socket
              .received('submission.created')
              .map(event => event.submissionId),
          )
          .toContain(id);
      }
    },

    async expectNothingLost() {
      await traffic.stop();
      const unsent = db
        .selectFrom('deliveries')
        .select('state')
        .where('state', '!=', 'sent');
      // A process's clock cannot be moved, so the leases and retries that the faults left are aged.
      const age = sql`
        update deliveries set due_at = due_at - interval '2 seconds'
        where id in (
          select id from deliveries where state = 'pending' and tried_at < ${new Date()}
          for update skip locked
        )`;
      await expect
        .poll(() => age.execute(db).then(() => unsent.execute()), {
          timeout: 55_000,
          interval: 100,
        })
        .toEqual([]);

      const rows = await db
        .selectFrom('submissions')
        .innerJoin(
          'statusEvents',
          'statusEvents.submissionId',
          'submissions.id',
        )
        .innerJoin('deliveries', 'deliveries.submissionId', 'submissions.id')
        .select('submissions.id')
        .where('submissions.id', 'in', traffic.accepted)
        .execute();
      expect(rows.map(({id}) => id).sort()).toEqual(
        traffic.accepted.toSorted(),
      );
      const mail = smtp.received.map(({text}) => text).join();
      expect(traffic.accepted.filter(id => !mail.includes(id))).toEqual([]);
    },
  };
}

describe('two servers under load', {timeout: 180_000}, () => {
  test('each is killed in turn while it is sending alerts', async context => {
    const {expect} = context;
    const scene = await startScene(context);

    for (const server of scene.servers) {
      await scene.moreAreAccepted();
      const held: ((refusal: Error) => void)[] = [];
      scene.smtp.handOver = () => new Promise((_, refuse) => held.push(refuse));
      // More than one process can have under way, so both are part-way through a message.
      await expect.poll(() => held.length).toBeGreaterThan(3);
      await server.stop('SIGKILL');
      scene.smtp.handOver = () => Promise.resolve();
      for (const refuse of held) refuse(new Error('Try again'));
      await server.start();
    }

    await scene.moreAreAccepted();
    await scene.expectLiveEvents(await scene.watchBoth());
    await scene.expectNothingLost();
    expect(scene.traffic.statuses).toContain(0);
    expect([0, 200, 201]).toEqual(
      expect.arrayContaining([...scene.traffic.statuses]),
    );
  });

  test('both lose the database, answer 503, and carry on when it is back', async context => {
    const {expect} = context;
    const scene = await startScene(context);
    let sockets = await scene.watchBoth();
    await scene.expectLiveEvents(sockets);

    const {rows} = await sql<{
      name: string;
    }>`select current_database() as name`.execute(scene.db);
    const {name} = rows[0]!;
    const fromOutside = (statement: string) =>
      runStatement(databaseUrl('postgres'), statement);
    const cutConnections = () =>
      fromOutside(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      );

    await scene.moreAreAccepted();
    await cutConnections();
    await scene.moreAreAccepted();
    sockets = await scene.recover(sockets);

    await fromOutside(`alter database ${name} allow_connections false`);
    await cutConnections();
    for (const {anonymous} of scene.servers)
      await expect
        .poll(() => anonymous.get('/health'))
        .toMatchObject(refusal(503, 'unavailable'));
    await expect.poll(() => scene.traffic.statuses).toContain(503);
    await fromOutside(`alter database ${name} allow_connections true`);

    await scene.moreAreAccepted();
    sockets = await scene.recover(sockets);
    await scene.expectLiveEvents(sockets);
    await scene.expectNothingLost();
    expect([200, 201, 503]).toEqual(
      expect.arrayContaining([...scene.traffic.statuses]),
    );
  });
});
