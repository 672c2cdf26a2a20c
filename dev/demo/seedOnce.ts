import {sql} from 'kysely';
import pg from 'pg';
import type {Database, Db} from '../../server/src/db/database';
import {LONGEST_MIGRATION_MS, migrate} from '../../server/src/db/migrate';
import {SetupError} from '../setupError';
import {ORGANISATION} from './cast';

/** The table `dev.demo` exists from the start of a seed, and gets its one row at the end. */
async function progressOf(db: Db): Promise<'none' | 'begun' | 'finished'> {
  const marker =
    await sql`select where to_regclass('dev.demo') is not null`.execute(db);
  if (marker.rows.length === 0) return 'none';
  return (await hasRows(db, 'dev', 'demo')) ? 'finished' : 'begun';
}

async function hasRows(
  db: Db,
  schema: string,
  table: string,
): Promise<boolean> {
  // `sql.id` would turn another program's names into snake case.
  const name = [schema, table].map(pg.escapeIdentifier).join('.');
  const {rows} = await sql`select from ${sql.raw(name)} limit 1`.execute(db);
  return rows.length > 0;
}

async function holdsAnyData(db: Db): Promise<boolean> {
  // Kysely leaves its own migration tables out of this list.
  for (const {
    schema = 'public',
    name,
    isView,
  } of await db.introspection.getTables()) {
    if (!isView && (await hasRows(db, schema, name))) return true;
  }
  return false;
}

async function holdsAnotherOrganisation(db: Db): Promise<boolean> {
  const names = await db
    .selectFrom('organisations')
    .select('name')
    .limit(2)
    .execute();
  return names.length > 1 || names.some(({name}) => name !== ORGANISATION.name);
}

async function prepare(db: Db, seed: () => Promise<void>): Promise<void> {
  const progress = await progressOf(db);
  if (progress === 'finished') return migrate(db);

  const holdsRealData =
    progress === 'none' ? holdsAnyData : holdsAnotherOrganisation;
  if (await holdsRealData(db)) {
    throw new SetupError(
      'This database holds real data and no demo organisation. Set DATABASE_URL to an empty database.',
    );
  }
  await migrate(db);
  if (progress === 'begun')
    await sql`truncate organisations, users cascade`.execute(db);
  else await sql`create schema dev create table demo ()`.execute(db);
  await seed();
  await sql`insert into dev.demo default values`.execute(db);
}

/** Migrates the database and seeds it if it is empty. A seed that was cut short starts over. Real data is left untouched. */
export function seedOnce(
  database: Database,
  seed: () => Promise<void>,
): Promise<void> {
  const db = database.allowing(LONGEST_MIGRATION_MS);
  return db.transaction().execute(async lock => {
    // It only holds the lock, so it is idle for as long as seeding takes.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(lock);
    await sql`select pg_advisory_xact_lock(hashtext('dev.demo'))`.execute(lock);
    await prepare(db, seed);
  });
}
