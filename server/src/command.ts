import {isDatabaseOutage} from './db/outage';
import {openDatabase, type Database} from './db/database';
import {migrate} from './db/migrate';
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

export async function openMigratedDatabase(url: string): Promise<Database> {
  const database = openDatabase(url);
  await migrate(database.db).catch((error: NodeJS.ErrnoException) => {
    if (!isDatabaseOutage(error) && error.code !== 'ERR_INVALID_URL')
      throw error;
    throw new SettingsError(
      `DATABASE_URL does not lead to a usable database: ${error.message || error.code}.`,
    );
  });
  return database;
}
