import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {startTestServer, type TestServer} from '../../../test/support/server';

const FILES = {
  'index.html': '<title>Crewline</title>',
  'serviceWorker.js': 'install()',
  'assets/index-1a2b.js': 'start()',
  'assets/index-1a2b.js.br': brotliCompressSync('start()'),
};

let clientFolder: string;
let server: TestServer;

beforeAll(async () => {
  clientFolder = await mkdtemp(join(tmpdir(), 'crewline-'));
  await mkdir(join(clientFolder, 'assets'));
  for (const [name, content] of Object.entries(FILES))
    await writeFile(join(clientFolder, name), content);
  server = await startTestServer({clientFolder});
});
afterAll(async () => {
  await server.stop();
  await rm(clientFolder, {recursive: true});
});

async function get(path: string, encoding = 'gzip, br') {
  const reply = await fetch(server.url + path, {
    redirect: 'manual',
    headers: {'accept-encoding': encoding},
  });
  return {
    status: reply.status,
    text: await reply.text(),
    ...Object.fromEntries(reply.headers),
  };
}

test.each(['/', '/app'])('%s leads to the app', async path => {
  expect(await get(path)).toMatchObject({status: 302, location: '/app/'});
});

test.each(['/app/', '/app/submissions/1?from=mail', '/app/invite/a.b'])(
  '%s is the app, checked afresh each time',
  async path => {
    expect(await get(path)).toMatchObject({
      status: 200,
      text: FILES['index.html'],
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
    });
  },
);

test('the service worker is checked afresh each time', async () => {
  expect(await get('/app/serviceWorker.js')).toMatchObject({
    text: 'install()',
    'cache-control': 'no-cache',
  });
});

test('an asset is kept for good, and compressed for a browser that can read it', async () => {
  expect(await get('/app/assets/index-1a2b.js')).toMatchObject({
    text: 'start()',
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await get('/app/assets/index-1a2b.js', 'identity')).not.toHaveProperty(
    'content-encoding',
  );
});

test.each(['/app/assets/index-gone.js', '/elsewhere'])(
  '%s is not found',
  async path => {
    expect(await get(path)).toMatchObject({
      status: 404,
      text: expect.stringContaining('not_found'),
    });
  },
);
