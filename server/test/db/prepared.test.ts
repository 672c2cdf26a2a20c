import {sql} from 'kysely';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from '../../../test/support/database';
import {
  MOST_PREPARED,
  openDatabase,
  type Database,
} from '../../src/db/database';
import {DEADLINES} from '../../src/db/deadlines';
import {isDatabaseOutage} from '../../src/db/outage';

let scratch: ScratchDatabase;
beforeAll(async () => void (scratch = await createScratchDatabase()));
afterAll(() => scratch.drop());

/** Used for one statement at a time, it stays on one connection. */
function open(deadlines = DEADLINES): Database {
  const database = openDatabase(scratch.url, deadlines);
  onTestFinished(() => database.db.destroy());
  return database;
}

test('statements of ever new shapes do not pile up in PostgreSQL', async () => {
  const db = open().prepared;
  const counts: number[] = [];
  while (counts.length < MOST_PREPARED + 5) {
    const {rows} = await sql`
      select ${sql.lit(counts.length)} from pg_prepared_statements`.execute(db);
    counts.push(rows.length);
  }
  expect(Math.max(...counts)).toBe(MOST_PREPARED + 1);
});

test.for([
  {plans: 3600_000, scanned: 'Seq Scan'},
  {plans: 0, scanned: 'Index'},
])(
  'a table that has grown, with plans kept for $plans ms: $scanned',
  async ({plans, scanned}) => {
    const {db} = open({...DEADLINES, plans});
    await sql`
      create temporary table growing (id integer primary key);
      insert into growing values (0);
      analyze growing;
      prepare find as select * from growing where id = 0;
      execute find`.execute(db);
    await sql`execute find`.execute(db);
    await sql`insert into growing select generate_series(1, 5000)`.execute(db);

    const {rows} = await sql`explain execute find`.execute(db);
    expect(JSON.stringify(rows)).toContain(scanned);
  },
);

test('a column that a newer server adds is a passing outage', async () => {
  const db = open().prepared;
  await sql`create table widening as select 1 as first_column`.execute(db);
  const read = () => sql`select * from widening`.execute(db);
  await read();
  await sql`alter table widening add ${sql.ref('secondColumn')} integer`.execute(
    db,
  );

  await expect(read()).rejects.toSatisfy(isDatabaseOutage);
  expect((await read()).rows).toEqual([{firstColumn: 1, secondColumn: null}]);
});
