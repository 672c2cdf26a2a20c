import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import manifest from '../../package.json' with {type: 'json'};
import {systemClock} from '../../server/src/clock';
import {openDatabase, type Database} from '../../server/src/db/database';
import {DEADLINES} from '../../server/src/db/deadlines';
import {buildServer, ROOT} from './builds';
import {createScratchDatabase} from './database';
import {freePort} from './freePort';
import {createHttpClient, type HttpClient} from './http';
import type {ServerAccess} from './organisation';
import {startSmtpServer, type TestSmtpServer} from './smtp';

/** What follows `exec node` in `npm start`. */
const START_ARGUMENTS = manifest.scripts.start.split(' ').slice(2);

type Settings = Record<string, string | undefined>;

export interface NodeProcess {
  child: ChildProcess;
  /** Standard output and error so far. */
  output(): string;
  /** Resolves with the exit code, or null after a kill. */
  ended: Promise<number | null>;
  /** Rejects with the output if the process ends without printing this. */
  printed(text: string): Promise<void>;
}

/** Runs Node from the project's root, with these settings and no others. */
export function runNode(args: string[], settings: Settings): NodeProcess {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|USER(NAME)?|SystemRoot|PG\w+)$/i.test(name),
  );
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: {...Object.fromEntries(inherited), ...settings},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => chunks.push(chunk));
  const output = (): string => Buffer.concat(chunks).toString();

  let running = true;
  const kill = (): void => void child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(([code]) => {
    running = false;
    process.off('exit', kill);
    return code as number | null;
  });

  async function printed(text: string): Promise<void> {
    while (!output().includes(text)) {
      if (!running) throw new Error(`Ended without "${text}":\n${output()}`);
      await delay(20);
    }
  }
  return {child, output, ended, printed};
}

export interface ServerProcess extends ServerAccess {
  anonymous: HttpClient;
  /** The latest run. */
  process: NodeProcess;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
  /** After `stop`, on the same port. */
  start(): Promise<void>;
}

/** A database and a mail server, shared by any number of production server processes. */
export interface Deployment {
  database: Database;
  smtp: TestSmtpServer;
  settings: Settings;
  startServer(settings?: Settings): Promise<ServerProcess>;
  stop(): Promise<void>;
}

export async function createDeployment(purpose = 'test'): Promise<Deployment> {
  await buildServer();
  const scratch = await createScratchDatabase(purpose);
  // The benchmark loads and indexes a million records through it.
  const database = openDatabase(scratch.url, {
    ...DEADLINES,
    connect: 60_000,
    statement: 3600_000,
    idle: 60_000,
  });
  const smtp = await startSmtpServer();
  const servers: ServerProcess[] = [];
  const jwtSecret = crypto.randomUUID();
  const shared = {
    DATABASE_URL: scratch.url,
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://safety.example.com',
    JWT_SECRET: jwtSecret,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Crewline <safety@example.com>',
  };

  return {
    database,
    smtp,
    settings: shared,

    async startServer(settings) {
      const port = await freePort();
      const url = `http://127.0.0.1:${port}`;
      const run = (): NodeProcess =>
        runNode(START_ARGUMENTS, {
          ...shared,
          PORT: String(port),
          ...settings,
        });
      const server: ServerProcess = {
        url,
        database,
        jwtSecret,
        clock: systemClock,
        anonymous: createHttpClient(url),
        process: run(),
        stop(signal = 'SIGTERM') {
          server.process.child.kill(signal);
          return server.process.ended;
        },
        start() {
          server.process = run();
          return server.process.printed(url);
        },
      };
      servers.push(server);
      await server.process.printed(url);
      return server;
    },

    async stop() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await smtp.stop();
      await database.db.destroy();
      await scratch.drop();
    },
  };
}
