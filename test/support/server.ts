import type {FastifyInstance} from 'fastify';
import {pino} from 'pino';
import {createServer} from '../../server/src/createServer';
import {openDatabase, type Database} from '../../server/src/db/database';
import {LONGEST_MIGRATION_MS, migrate} from '../../server/src/db/migrate';
import {createLivePushSender} from '../../server/src/live/pushSender';
import {createLoops, type Loop} from '../../server/src/loops';
import type {Mail, Push, Sms} from '../../server/src/senders';
import type {ServerParts} from '../../server/src/services';
import {createMovableClock, type MovableClock} from './clock';
import {createScratchDatabase} from './database';
import {freePort} from './freePort';
import {createHttpClient, type HttpClient} from './http';
import {createRecordingSender, type RecordingSender} from './recordingSenders';

export interface TestServer {
  url: string;
  app: FastifyInstance;
  database: Database;
  jwtSecret: string;
  clock: MovableClock;
  mailer: RecordingSender<Mail>;
  smsSender: RecordingSender<Sms>;
  /** Records, and also passes each push to `/live`. */
  pushSender: RecordingSender<Push>;
  anonymous: HttpClient;
  /** Starts the work that the server does every few seconds, without that wait. So does moving the clock. */
  tick(): void;
  /** Waits until none of that work is under way. A run keeps the time at which it began. */
  atRest(): Promise<void>;
  /** A new server on the same port and database, with nothing kept in memory. */
  restart(whileDown?: () => unknown): Promise<void>;
  stop(): Promise<void>;
}

/** The real server on loopback, with a database of its own. */
export async function startTestServer(
  overrides: Partial<ServerParts> = {},
  open: (url: string) => Database = openDatabase,
): Promise<TestServer> {
  const scratch = await createScratchDatabase();
  const database = open(scratch.url);
  await migrate(database.allowing(LONGEST_MIGRATION_MS));

  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  let ticking: Loop[] = [];
  const runs = new Set<Promise<unknown>>();
  const tick = (): void => ticking.forEach(loop => loop.wake());
  const parts = {
    database,
    jwtSecret: crypto.randomUUID(),
    clock: createMovableClock(tick),
    mailer: createRecordingSender<Mail>(),
    smsSender: createRecordingSender<Sms>(),
    pushSender: createRecordingSender<Push>(
      createLivePushSender(database.db).send,
    ),
  };

  async function listen(): Promise<FastifyInstance> {
    const log = overrides.log ?? pino({level: 'error'});
    const loops = createLoops(log);
    ticking = [];
    const app = await createServer({
      ...parts,
      log,
      loops: {
        ...loops,
        create(timing, work) {
          const brisk = {...timing, restMs: 5};
          if (timing.everyMs > 5000) return loops.create(brisk, work);
          const loop = loops.create(brisk, () => {
            const run = work();
            runs.add(run);
            return run.finally(() => runs.delete(run));
          });
          ticking.push(loop);
          return loop;
        },
      },
      publicUrl: url,
      ...overrides,
    });
    await app.listen({port, host: '127.0.0.1'});
    return app;
  }

  const server: TestServer = {
    ...parts,
    url,
    app: await listen(),
    anonymous: createHttpClient(url),
    tick,
    async atRest() {
      while (runs.size > 0) await Promise.allSettled(runs);
    },
    async restart(whileDown) {
      await server.app.close();
      await whileDown?.();
      server.app = await listen();
    },
    async stop() {
      await server.app.close();
      await database.db.destroy();
      await scratch.drop();
    },
  };
  return server;
}
