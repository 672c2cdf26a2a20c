import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import type {TestServer} from './server';

/**
 * Copies every table, and gives a function that stops the server, puts all of them back and starts it
 * again. To the server and its apps that is a restore, with no need for PostgreSQL's own programs.
 */
export async function saveState(
  server: TestServer,
): Promise<() => Promise<void>> {
  const db = server.database.allowing(60_000).withoutPlugins();
  const saved = `saved_${randomBytes(6).toString('hex')}`;
  const {rows} = await sql<{name: string; columns: string}>`
    select quote_ident(relname) as name, string_agg(quote_ident(attname), ',') as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname`.execute(db);
  const run = (statements: string[]): Promise<unknown> =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(transaction =>
        sql.raw(statements.join(';')).execute(transaction),
      );

  await run([
    `create schema ${saved}`,
    ...rows.map(({name}) => `create table ${saved}.${name} as table ${name}`),
  ]);
  // In one statement, foreign keys are checked only once every table is filled.
  const inserts = rows.map(
    ({name, columns}, index) =>
      `t${index} as (insert into ${name} (${columns}) overriding system value select ${columns} from ${saved}.${name})`,
  );
  return () =>
    server.restart(() =>
      run([
        `truncate ${rows.map(({name}) => name).join()}`,
        `with ${inserts.join()} select`,
        `drop schema ${saved} cascade`,
      ]),
    );
}
