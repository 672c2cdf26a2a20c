import type {Task, Trends} from '@crewline/domain';
import {sql} from 'kysely';
import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {seedDemo} from '../../dev/demo/seed';
import {seedOnce} from '../../dev/demo/seedOnce';
import {DEMO_LOGINS} from '../../dev/logins';
import {runStatement} from '../../dev/postgres';
import {systemClock} from '../../server/src/clock';
import {openDatabase, type Database} from '../../server/src/db/database';
import {migrate} from '../../server/src/db/migrate';
import {addCompany} from '../support/company';
import {createScratchDatabase} from '../support/database';
import {signInToDemo} from '../support/demo';
import {freePort} from '../support/freePort';
import {ok} from '../support/http';
import {startTestServer} from '../support/server';

let database: Database;
beforeEach(async () => {
  const scratch = await createScratchDatabase();
  database = openDatabase(scratch.url);
  return () => database.db.destroy().then(scratch.drop);
});

const addSomeData = () =>
  addCompany({
    database,
    clock: systemClock,
    jwtSecret: crypto.randomUUID(),
    url: '',
  });
const organisations = () =>
  database.db.selectFrom('organisations').select('id').execute();

test(
  'a seed that was cut short starts over, and then the demo is ready and left alone',
  {timeout: 180_000},
  async () => {
    const {db} = database;
    const cutShort = () =>
      addSomeData().then(() => Promise.reject(new Error('Ctrl-C')));
    await expect(seedOnce(database, cutShort)).rejects.toThrow('Ctrl-C');
    const seed = vi.fn(() => seedDemo(database));
    await Promise.all([seedOnce(database, seed), seedOnce(database, seed)]);
    expect(seed).toHaveBeenCalledOnce();
    expect(await organisations()).toHaveLength(1);

    const server = await startTestServer({database});
    onTestFinished(() => server.stop());
    for (const email of Object.values(DEMO_LOGINS)) {
      const {org} = await signInToDemo(server, email);
      expect(
        (await ok(org.get('/submissions?status=submitted'))).items,
      ).not.toEqual([]);
    }
    const {org} = await signInToDemo(server, DEMO_LOGINS['base manager']);
    expect(
      (await ok(org.get('/submissions?status=submitted'))).items,
    ).toContainEqual(
      expect.objectContaining({
        waiting: true,
        flags: {count: 1, first: {label: 'Fire extinguisher', answer: 'Fail'}},
      }),
    );
    expect(
      (await ok(org.get('/submissions?status=filed'))).items.length,
    ).toBeGreaterThan(20);
    const {weeks}: Trends = await ok(org.get('/trends'));
    expect(
      weeks.filter(week => week.wellbeing !== null).length,
    ).toBeGreaterThan(9);
    expect(
      await db
        .selectFrom('deliveries')
        .select('state')
        .where('state', 'in', ['pending', 'failed'])
        .execute(),
    ).toEqual([]);
    const open: Task[] = (await ok(org.get('/tasks?view=open'))).items;
    expect(open).toMatchObject([
      {text: 'Regrade the road at gate 3'},
      {text: 'Fit a guard on the chipper’s conveyor', ownerName: 'Tama Reed'},
    ]);
    expect((await ok(org.get('/tasks?view=overdue'))).items).toEqual([open[0]]);

    const worker = await signInToDemo(server, DEMO_LOGINS.worker);
    const leader = await signInToDemo(server, DEMO_LOGINS.leader);
    const found = async (by: typeof org, words: string) =>
      (await ok(by.get(`/submissions?q=${words}`))).items;
    const [asked] = await found(worker.org, 'which conveyor');
    expect(
      (await ok(worker.org.get('/alerts?view=news'))).items,
    ).toContainEqual(
      expect.objectContaining({submissionId: asked.id, exactKind: 'comment'}),
    );
    expect(await found(org, 'park brake slope')).toMatchObject([
      {priority: 'high', handlerName: 'Jo Park', flags: {count: 2}},
    ]);
    expect(await found(org, 'rotten bridge')).toMatchObject([
      {status: 'escalated', handlerName: 'Mere Hall'},
    ]);
    expect(await found(org, 'felling Saturday')).toMatchObject([
      {confidential: true},
    ]);
    expect(await found(leader.org, 'felling Saturday')).toEqual([]);
    // Tasks and quiet records have timers too, but nothing that waits is being chased.
    const chased = db
      .selectFrom('alertTimers')
      .innerJoin('submissions', 'submissions.id', 'submissionId')
      .select('submissionId')
      .where('waitingSince', 'is not', null);
    expect(await chased.execute()).toEqual([]);
    await server.app.close();
  },
);

test('a database with a real organisation is refused', async () => {
  await migrate(database.db);
  const {id} = await addSomeData();
  await expect(seedOnce(database, vi.fn())).rejects.toThrow('holds real data');
  expect(await organisations()).toEqual([{id}]);
});

test('another program’s database is refused before any table is added', async () => {
  const {db} = database;
  await sql`create table "payRuns" as select 1 as id`.execute(db);
  await expect(seedOnce(database, vi.fn())).rejects.toThrow('holds real data');
  expect(
    await db.introspection.getTables({withInternalKyselyTables: true}),
  ).toHaveLength(1);
});

test('a PostgreSQL that is not running is one line with the remedy', async () => {
  const url = `postgres://crewline@127.0.0.1:${await freePort()}/crewline`;
  await expect(runStatement(url, 'select 1')).rejects.toThrow(
    /^PostgreSQL is not running .* Start it.*$/,
  );
});
