import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {brotliCompressSync, brotliDecompressSync} from 'node:zlib';
import {runStatement} from '../../dev/postgres';
import manifest from '../../package.json' with {type: 'json'};
import {migrate} from '../../server/src/db/migrate';
import type {TestServer} from '../support/server';

/** Keeps the server's database under this version's name, with whatever else goes with it. */
export function keepFixture(
  folder: string,
  server: TestServer,
  more: object,
): void {
  const dump = execFileSync(
    'pg_dump',
    [
      '--no-owner',
      '--no-privileges',
      '--rows-per-insert=100',
      server.database.url,
    ],
    {encoding: 'utf8', maxBuffer: Infinity},
  );
  const fixture = {
    keptAt: server.clock.now(),
    // These two commands are psql's own, and the tests restore without psql.
    sql: dump.replace(/^\\(un)?restrict .*$/gm, ''),
    ...more,
  };
  writeFileSync(
    new URL(`${folder}/${manifest.version}.json.br`, import.meta.url),
    brotliCompressSync(JSON.stringify(fixture)),
    // A released fixture is never written again.
    {flag: 'wx'},
  );
}

/** Restores a release's database, with any more that it could have stored, and upgrades it. */
export async function restoreFixture(
  server: TestServer,
  file: URL,
  moreSql = 'select',
) {
  const {keptAt, sql, ...rest} = JSON.parse(
    brotliDecompressSync(readFileSync(file)).toString(),
  );
  await server.restart(async () => {
    const {url, db} = server.database;
    // The pool's connections hold statements that were prepared with the old schema's types.
    await runStatement(
      url,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
    await runStatement(url, 'drop schema public cascade; create schema public');
    await runStatement(url, sql);
    await runStatement(url, moreSql);
    await migrate(db);
    server.clock.set(keptAt);
  });
  return rest;
}
