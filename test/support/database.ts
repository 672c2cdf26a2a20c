import {randomBytes} from 'node:crypto';
import {createDatabase, databaseUrl, runStatement} from '../../dev/postgres';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of our own. Only these are ever dropped. */
export async function createScratchDatabase(
  purpose = 'test',
): Promise<ScratchDatabase> {
  const name = `crewline_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name);
  // No test crashes PostgreSQL, so none needs its commits to wait for the disk.
  if (purpose === 'test')
    await runStatement(
      databaseUrl('postgres'),
      `alter database ${name} set synchronous_commit = off`,
    );
  return {
    url,
    async drop() {
      await runStatement(
        databaseUrl('postgres'),
        `drop database if exists ${name} with (force)`,
      );
    },
  };
}
