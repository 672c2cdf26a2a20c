import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import type {Tokens} from '@crewline/domain';
import type {InjectOptions} from 'fastify';
import {sql} from 'kysely';
import {pino} from 'pino';
import {createServer} from '../../server/src/createServer';
import type {Database} from '../../server/src/db/database';
import type {Mail} from '../../server/src/senders';
import type {Services} from '../../server/src/services';
import type {PersonId} from './cast';

const LONGEST_WAIT_MS = 30_000;

/** A real server that nobody else can reach, with a clock of its own and senders that print nothing. */
export interface Stage extends Pick<Services, 'db' | 'clock' | 'publicUrl'> {
  moveClockTo(time: Date): void;
  mail: Mail[];
  tokens: Map<PersonId, Tokens>;
  call<Answer>(
    person: PersonId,
    method: InjectOptions['method'],
    url: string,
    body?: object,
  ): Promise<Answer>;
  /** Resolves once every alert so far has gone out, so that the clock can move on. */
  alertsSent(): Promise<void>;
  /** Resolves once every reminder that is due has been queued. */
  remindersQueued(): Promise<void>;
  close(): Promise<void>;
}

export async function until(holds: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while (!(await holds())) {
    if (Date.now() > deadline)
      throw new Error('The demo’s alerts were not sent');
    await delay(5);
  }
}

export async function openStage(
  database: Database,
  start: Date,
): Promise<Stage> {
  let now = start;
  const mail: Mail[] = [];
  const tokens = new Map<PersonId, Tokens>();
  const clock = {now: () => now, elapsedMs: () => now.getTime()};
  const publicUrl = 'http://localhost';
  const app = await createServer({
    database,
    clock,
    publicUrl,
    log: pino({level: 'warn'}),
    jwtSecret: randomUUID(),
    pushSender: {send: async () => undefined},
    mailer: {send: async message => void mail.push(message)},
    smsSender: {send: async () => undefined},
  });

  const call: Stage['call'] = async (person, method, url, body) => {
    const send = () => {
      const token = tokens.get(person)?.accessToken;
      const headers = token ? {authorization: `Bearer ${token}`} : {};
      return app.inject({method, url, body, headers});
    };
    let reply = await send();
    if (reply.statusCode === 401 && url !== '/auth/refresh') {
      const {refreshToken} = tokens.get(person)!;
      tokens.set(
        person,
        await call(person, 'POST', '/auth/refresh', {refreshToken}),
      );
      reply = await send();
    }
    if (reply.statusCode >= 300)
      throw new Error(`${method} ${url} as ${person}: ${reply.body}`);
    return reply.json();
  };

  return {
    db: database.db,
    clock,
    publicUrl,
    moveClockTo: time => void (now = time),
    mail,
    tokens,
    call,
    alertsSent: () =>
      until(async () => {
        const pending = await database.db
          .selectFrom('deliveries')
          .select('id')
          .where('state', '=', 'pending')
          .executeTakeFirst();
        return !pending;
      }),
    remindersQueued: () =>
      until(async () => {
        const {rows} = await sql`
          select from alert_timers where due_at <= ${now}
          union all select from reminders where not gathered`.execute(
          database.db,
        );
        return rows.length === 0;
      }),
    close: () => app.close(),
  };
}
