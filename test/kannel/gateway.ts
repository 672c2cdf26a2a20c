import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {vi} from 'vitest';
import type {Sms} from '../../server/src/senders';
import {freePort} from '../support/freePort';

const PROGRAMS = {
  bearerbox: '/usr/sbin/bearerbox',
  smsbox: '/usr/sbin/smsbox',
  carrier: '/usr/lib/kannel/test/fakesmsc',
};
const HOST = '127.0.0.1';

export interface Gateway {
  /** For `KANNEL_URL`. */
  url: string;
  password: string;
  /** What has reached the carrier for this number, with the parts of a long text joined. */
  textTo(phone: Sms['to']): string;
  stop(): Promise<void>;
}

type Ports = Record<'admin' | 'boxes' | 'carrier' | 'sendSms', number>;

function configuration(ports: Ports, password: string): string {
  return `
group = core
admin-port = ${ports.admin}
admin-interface = ${HOST}
admin-password = ${password}
smsbox-port = ${ports.boxes}
smsbox-interface = ${HOST}

group = smsc
smsc = fake
port = ${ports.carrier}
our-host = ${HOST}
connect-allow-ip = ${HOST}

group = smsbox
bearerbox-host = ${HOST}
sendsms-port = ${ports.sendSms}
sendsms-interface = ${HOST}
global-sender = Crewline

group = sendsms-user
username = crewline
password = ${password}
max-messages = 10
concatenation = true
`;
}

/** The carrier prints `<from to text words>`, or percent-encoded bytes after `ucs-2` or `udh header data`. */
function readTexts(output: string, phone: string): string {
  const parts = [
    ...output.matchAll(
      /Got message \d+: <\S+ (\S+) (text|ucs-2|udh \S+ data) (.*)>$/gm,
    ),
  ]
    .filter(([, to]) => to === phone)
    .map(([, , kind = '', content = '']) => ({kind, content}))
    .sort((a, b) => a.kind.localeCompare(b.kind));
  return parts
    .map(({kind, content}) => {
      if (kind === 'text') return content;
      const bytes = Buffer.from(
        unescape(content.replaceAll('+', ' ')),
        'latin1',
      );
      return new TextDecoder(bytes.includes(0) ? 'utf-16be' : 'utf-8').decode(
        bytes,
      );
    })
    .join('');
}

/** Real Kannel on loopback, with its own fake carrier behind it. */
export async function startGateway(): Promise<Gateway> {
  if (!Object.values(PROGRAMS).every(existsSync))
    throw new Error(
      'These tests need the Debian packages kannel and kannel-extras.',
    );
  const ports = {
    admin: await freePort(),
    boxes: await freePort(),
    carrier: await freePort(),
    sendSms: await freePort(),
  };
  const password = crypto.randomUUID();
  const folder = await mkdtemp(join(tmpdir(), 'crewline-kannel-'));
  const file = join(folder, 'kannel.conf');
  await writeFile(file, configuration(ports, password));

  const children: {child: ChildProcess; ended: Promise<unknown>}[] = [];
  let output = '';
  function start(program: string, args: string[]): void {
    const child = spawn(program, args, {stdio: ['ignore', 'ignore', 'pipe']});
    if (program === PROGRAMS.carrier)
      child.stderr.setEncoding('utf8').on('data', text => (output += text));
    else child.stderr.resume();
    children.push({child, ended: once(child, 'exit')});
  }
  async function stop(): Promise<void> {
    for (const {child} of children) child.kill('SIGKILL');
    await Promise.all(children.map(({ended}) => ended));
    await rm(folder, {recursive: true});
  }
  const answers = (port: number, path: string, expected: RegExp) =>
    vi.waitFor(
      async () => {
        const text = await (
          await fetch(`http://${HOST}:${port}${path}`)
        ).text();
        if (!expected.test(text))
          throw new Error(`Kannel is not ready: ${text}`);
      },
      {timeout: 15_000},
    );

  try {
    const status = `/status.txt?password=${password}`;
    start(PROGRAMS.bearerbox, [file]);
    await answers(ports.admin, status, /Status: running[^]*FAKE/);
    start(PROGRAMS.smsbox, [file]);
    start(PROGRAMS.carrier, [
      '-H',
      HOST,
      '-r',
      `${ports.carrier}`,
      '-m',
      '0',
      '1 2 text unused',
    ]);
    await answers(ports.admin, status, /smsbox:[^]*FAKE.*online/);
    await answers(ports.sendSms, '/cgi-bin/sendsms', /./);
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    url: `http://${HOST}:${ports.sendSms}/cgi-bin/sendsms?username=crewline&password=${password}`,
    password,
    textTo: phone => readTexts(output, phone),
    stop,
  };
}
