import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {vi} from 'vitest';
import {makeCertificate} from '../support/certificate';
import {freePort} from '../support/freePort';

const NGINX = '/usr/sbin/nginx';
const DOCUMENTED = new URL('../../docs/nginx.conf', import.meta.url);

/** In place of the system's own file: one process, which writes only to its folder. */
const MAIN = `
  daemon off;
  master_process off;
  pid nginx.pid;
  error_log stderr;
  events {}
  http {
    client_body_temp_path body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    uwsgi_temp_path uwsgi;
    scgi_temp_path scgi;
    include crewline.conf;
  }`;

export interface TlsProxy {
  url: string;
  /** The certificate to trust. */
  ca: string;
  stop(): Promise<void>;
}

/** Real nginx on loopback, with the settings that the docs give. */
export async function startProxy(serverUrl: string): Promise<TlsProxy> {
  if (!existsSync(NGINX))
    throw new Error('These tests need the Debian package nginx.');
  const address = `127.0.0.1:${await freePort()}`;
  const folder = await mkdtemp(join(tmpdir(), 'crewline-nginx-'));
  const {cert, key} = await makeCertificate();

  let site = await readFile(DOCUMENTED, 'utf8');
  for (const [documented, local] of Object.entries({
    'listen 443': `listen ${address}`,
    '/etc/ssl/crewline': folder,
    'http://127.0.0.1:3000': serverUrl,
  })) {
    if (!site.includes(documented))
      throw new Error(`nginx.conf no longer has "${documented}"`);
    site = site.replaceAll(documented, local);
  }
  for (const [name, text] of Object.entries({
    'nginx.conf': MAIN,
    'crewline.conf': site,
    'fullchain.pem': cert,
    'privkey.pem': key,
  }))
    await writeFile(join(folder, name), text);

  const nginx = spawn(NGINX, ['-p', folder, '-c', 'nginx.conf'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const ended = once(nginx, 'exit');
  // It writes this file once it listens.
  await vi.waitFor(() => stat(join(folder, 'nginx.pid')), {timeout: 15_000});

  return {
    url: `https://${address}`,
    ca: cert,
    async stop() {
      nginx.kill('SIGKILL');
      await ended;
      await rm(folder, {recursive: true});
    },
  };
}
