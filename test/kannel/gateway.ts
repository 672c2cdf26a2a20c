import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {vi} from 'vitest';
import {freePort} from '../support/freePort';
import {OUR_NUMBER} from './carrier';

const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const HOST = '127.0.0.1';
const DOCUMENTED = new URL('../../docs/kannel.conf', import.meta.url);
/** Every placeholder, port and folder in that file. */
const LOCAL_VALUE = /<.+?>|(?<=port = )\d+|\/var\/spool\/kannel/g;

export interface Gateway {
  /** For `KANNEL_URL`. */
  url: string;
  password: string;
  replyKey: string;
  /** Kills it first, if it runs. */
  start(publicUrl: string): Promise<void>;
  carrierIs(state: 'online' | 're-connecting'): Promise<void>;
  stop(): Promise<void>;
}

function answers(url: string, expected: RegExp): Promise<void> {
  return vi.waitFor(
    async () => {
      const text = await (await fetch(url)).text();
      if (!expected.test(text)) throw new Error(`Kannel is not ready: ${text}`);
    },
    {timeout: 15_000},
  );
}

/** Real Kannel on loopback, with the settings that the docs give. */
export async function createGateway(carrierPort: number): Promise<Gateway> {
  if (![BEARERBOX, SMSBOX].every(existsSync))
    throw new Error('These tests need the Debian package kannel.');
  const [admin, boxes, sendSms] = await Promise.all([
    freePort(),
    freePort(),
    freePort(),
  ]);
  const [password, replyKey] = [crypto.randomUUID(), crypto.randomUUID()];
  const statusUrl = `http://${HOST}:${admin}/status.txt?password=${password}`;
  const sendSmsUrl = `http://${HOST}:${sendSms}/cgi-bin/sendsms`;
  const folder = await mkdtemp(join(tmpdir(), 'crewline-kannel-'));
  const file = join(folder, 'kannel.conf');
  for (const spool of ['texts', 'reports']) await mkdir(join(folder, spool));

  async function configure(publicUrl: string): Promise<void> {
    const values: Record<string, string | number> = {
      13000: admin,
      13001: boxes,
      13013: sendSms,
      '/var/spool/kannel': folder,
      '<admin password>': password,
      '<sendsms password>': password,
      '<carrier host>': HOST,
      '<carrier port>': carrierPort,
      '<carrier user>': 'crewline',
      '<carrier password>': 'secret',
      '<your number>': OUR_NUMBER,
      '<KANNEL_CALLBACK_URL or PUBLIC_URL>': publicUrl,
      '<KANNEL_REPLY_KEY>': replyKey,
    };
    const documented = await readFile(DOCUMENTED, 'utf8');
    await writeFile(
      file,
      documented.replace(LOCAL_VALUE, name => {
        if (!(name in values)) throw new Error(`No value for ${name}`);
        return String(values[name]);
      }),
    );
  }

  const running: {child: ChildProcess; ended: Promise<unknown>}[] = [];
  function run(program: string): void {
    const child = spawn(program, [file], {stdio: 'ignore'});
    running.push({child, ended: once(child, 'exit')});
  }
  async function kill(): Promise<void> {
    for (const {child} of running) child.kill('SIGKILL');
    await Promise.all(running.splice(0).map(({ended}) => ended));
  }

  return {
    url: `${sendSmsUrl}?username=crewline&password=${password}`,
    password,
    replyKey,
    async start(publicUrl) {
      await kill();
      await configure(publicUrl);
      run(BEARERBOX);
      await answers(statusUrl, /Status: running[^]*SMPP/);
      run(SMSBOX);
      await answers(statusUrl, /smsbox:/);
      await answers(sendSmsUrl, /./);
    },
    carrierIs: state => answers(statusUrl, new RegExp(`SMPP.*\\(${state}`)),
    async stop() {
      await kill();
      await rm(folder, {recursive: true});
    },
  };
}
