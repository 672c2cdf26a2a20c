import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {POOL_SIZE} from '../../server/src/db/database';
import {joinCrew} from '../../server/test/accounts/steps';
import {ok} from '../support/http';
import {makeJpeg, postImage} from '../support/images';
import {refusal} from '../support/refusal';
import {RECOVERY, startLinkedServer} from './linkedServer';

type Scene = Awaited<ReturnType<typeof startLinkedServer>>;

const UNAVAILABLE = refusal(503, 'unavailable');

/** Each starts a fault, and gives the way to end it. */
const FAULTS: Record<string, (scene: Scene) => Promise<() => unknown>> = {
  async frozen({link}) {
    link.freeze();
    return link.thaw;
  },

  // Connections that are made meanwhile stay read-only afterwards, like those to a standby.
  async 'read-only'({directly}) {
    const setReadOnly = (value: string) =>
      directly(`
        set transaction read write;
        do $$ begin
          execute format('alter database %I set default_transaction_read_only = ${value}', current_database());
        end $$`);
    await setReadOnly('on');
    await directly(`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
    return () => setReadOnly('off');
  },

  // A test cannot fill the disk of a shared cluster, so PostgreSQL is made to raise the same error.
  async full({directly}) {
    await directly(`
      create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger no_room before insert on submissions execute function no_room();
      create trigger no_room before insert on media execute function no_room();
      create trigger no_room before insert on refresh_tokens execute function no_room()`);
    return () => directly('drop function no_room cascade');
  },
};

test.for(Object.entries(FAULTS))(
  'a %s database gives 503 within 10 seconds, and then everything carries on',
  async ([, startFault], context) => {
    const scene = await startLinkedServer(context);
    const {server, company} = scene;
    const {refreshToken} = await joinCrew(server, company, {});
    const photo = await makeJpeg();
    const reportIds = Array.from({length: 3 * POOL_SIZE}, () => randomUUID());
    const calls = [
      () => server.anonymous.get('/health'),
      () => server.anonymous.post('/auth/refresh', {refreshToken}),
      () => postImage(company.worker, company.id, photo),
      ...reportIds.map(id => () => scene.putReport(id)),
    ];

    const endFault = await startFault(scene);
    const replies: unknown[] = [];
    for (const call of calls) void call().then(reply => replies.push(reply));
    await expect
      .poll(() => replies, {timeout: 10_000})
      .toMatchObject(calls.map(() => UNAVAILABLE));
    await ok(server.anonymous.get('/ping'));

    await endFault();
    for (const call of calls)
      await expect
        .poll(async () => (await call()).status, RECOVERY)
        .toBeLessThan(300);
    expect(await scene.directly('select from submissions')).toHaveLength(
      reportIds.length,
    );
  },
);

test('a flood of health checks shares its writes', async context => {
  const {server, directly} = await startLinkedServer(context);
  await directly(`
    create table writes ();
    create function count_write() returns trigger language plpgsql
      as 'begin insert into writes default values; return null; end';
    create trigger count_write before insert on submissions execute function count_write()`);

  for (let round = 0; round < 20; round++)
    await Promise.all(
      Array.from({length: 20}, () => ok(server.anonymous.get('/health'))),
    );

  const {length} = await directly('select from writes');
  expect(length).toBeGreaterThan(0);
  expect(length).toBeLessThan(10);
});

test('/health is 503 while background work has stalled, though reports can be stored', async context => {
  const {server, company, directly, ageWaits} =
    await startLinkedServer(context);
  const health = () => server.anonymous.get('/health');
  await server.restart(() => directly('alter table attempts rename to hidden'));
  await ok(health());

  ageWaits(2 * 3600_000);
  await company.submit();
  const reply = await health();
  expect(reply).toMatchObject(UNAVAILABLE);
  expect(reply.body.error.message).toContain('delete what has expired');

  await directly('alter table hidden rename to attempts');
  await expect
    .poll(async () => JSON.stringify((await health()).body), RECOVERY)
    .not.toContain('delete what has expired');
});
