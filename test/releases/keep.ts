import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {brotliCompressSync} from 'node:zlib';
import {seedDemo} from '../../dev/demo/seed';
import manifest from '../../package.json';
import {readEverything} from '../support/demo';
import {startTestServer} from '../support/server';

// Keeps this version's database, with what the API read from it, for later releases to open.
const server = await startTestServer();
try {
  await server.restart(() => seedDemo(server.database));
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
    // These two commands are psql's own, and the test restores without psql.
    sql: dump.replace(/^\\(un)?restrict .*$/gm, ''),
    readable: await readEverything(server),
  };
  writeFileSync(
    new URL(`fixtures/${manifest.version}.json.br`, import.meta.url),
    brotliCompressSync(JSON.stringify(fixture)),
    // A released fixture is never written again.
    {flag: 'wx'},
  );
} finally {
  await server.stop();
}
