import {readdirSync, readFileSync} from 'node:fs';
import {brotliDecompressSync} from 'node:zlib';
import {expect, onTestFinished, test} from 'vitest';
import {DEMO_LOGINS} from '../../dev/logins';
import {runStatement} from '../../dev/postgres';
import manifest from '../../package.json';
import {migrate} from '../../server/src/db/migrate';
import {readEverything, signInToDemo} from '../support/demo';
import {ok} from '../support/http';
import {startTestServer} from '../support/server';

const FOLDER = new URL('fixtures/', import.meta.url);
const fixtures = readdirSync(FOLDER);

test('this version has kept its database', () => {
  expect(fixtures).toContain(`${manifest.version}.json.br`);
});

test.each(fixtures)(
  'the database of %s opens whole, and work goes on',
  async name => {
    const {keptAt, sql, readable} = JSON.parse(
      brotliDecompressSync(readFileSync(new URL(name, FOLDER))).toString(),
    );
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    await server.restart(async () => {
      const {url, db} = server.database;
      await runStatement(
        url,
        'drop schema public cascade; create schema public',
      );
      await runStatement(url, sql);
      await migrate(db);
      server.clock.set(keptAt);
    });

    expect(readable.images.length).toBeGreaterThan(50);
    expect(await readEverything(server)).toMatchObject(readable);

    const {org} = await signInToDemo(server, DEMO_LOGINS.leader);
    const [{id}] = (await ok(org.get('/submissions?view=needsAction'))).items;
    const closing = {id: crypto.randomUUID(), action: 'close'};
    expect(
      await ok(org.post(`/submissions/${id}/events`, closing)),
    ).toMatchObject({status: 'closed'});
  },
);
