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
  return {
    url: await createDatabase(name),
    async drop() {
      await runStatement(
        databaseUrl('postgres'),
        `drop database if exists ${name} with (force)`,
      );
    },
  };
}
