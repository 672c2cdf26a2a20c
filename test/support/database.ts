import {randomBytes} from 'node:crypto';
import {createDatabase, databaseUrl, runStatement} from '../../dev/postgres';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

const run = (text: string) => runStatement(databaseUrl('postgres'), text);

/** An empty database of our own. Only these are ever dropped. */
export async function createScratchDatabase(
  purpose = 'test',
): Promise<ScratchDatabase> {
  const name = `crewline_${purpose}_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name);
  // No test crashes PostgreSQL, so none needs its commits to wait for the disk.
  if (purpose === 'test')
    await run(`alter database ${name} set synchronous_commit = off`);
  return {
    url,
    async drop() {
      const drop = `drop database if exists ${name}`;
      // Only a superuser may force autovacuum out, but a plain drop ends it for anyone.
      await run(`${drop} with (force)`).catch(() => run(drop));
    },
  };
}
