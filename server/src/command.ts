import {sql} from 'kysely';
import {isDatabaseOutage} from './db/outage';
import {openDatabase, type Database, type Db} from './db/database';
import {LONGEST_MIGRATION_MS, migrate} from './db/migrate';
import {SettingsError} from './settings';

/** Runs an operator's command. A fault in its settings ends it with the remedy and no stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}

/** An address that cannot be read, and a role that may not create tables. */
const BAD_SETTING_CODES = ['ERR_INVALID_URL', '42501'];

function unusableDatabase(reason: string | undefined): SettingsError {
  return new SettingsError(
    `DATABASE_URL does not lead to a usable database: ${reason}.`,
  );
}

/** A narrower encoding would refuse, for ever, a report that holds a macron or an emoji. */
async function checkEncoding(db: Db): Promise<void> {
  const {rows} = await sql<{
    serverEncoding: string;
  }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.serverEncoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII')
    throw unusableDatabase(`its encoding is ${encoding}, and must be UTF8`);
}

export async function openMigratedDatabase(url: string): Promise<Database> {
  const database = openDatabase(url);
  try {
    await checkEncoding(database.db);
    await migrate(database.allowing(LONGEST_MIGRATION_MS));
  } catch (thrown) {
    const error = thrown as NodeJS.ErrnoException;
    const isSetting =
      isDatabaseOutage(error) || BAD_SETTING_CODES.includes(error.code ?? '');
    throw isSetting ? unusableDatabase(error.message || error.code) : error;
  }
  return database;
}
