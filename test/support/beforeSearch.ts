import {sql} from 'kysely';
import type {Db} from '../../server/src/db/database';
import {search} from '../../server/src/db/migrations/024-search';

/** Takes numbers and the search index out of a stopped server's database. Gives the migration that brings them back. */
export async function undoSearch(db: Db): Promise<() => Promise<void>> {
  const drops = [
    ...search.matchAll(/^create (table|function|index) (\w+)/gm),
  ].map(([, kind, name]) => `drop ${kind} if exists ${name} cascade;`);
  const {rows} = await sql<{
    name: string;
  }>`select record_numbers(id) as name from organisations`.execute(db);
  await sql
    .raw(
      `drop sequence ${rows.map(({name}) => name).join()}; ${drops.join('')}
      alter table submissions drop column number`,
    )
    .execute(db);
  return async () => void (await sql.raw(search).execute(db));
}
