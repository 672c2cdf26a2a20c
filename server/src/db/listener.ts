import {EventEmitter} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import type {Database} from './database';
import {sessionSettings} from './deadlines';
import {SIGNAL_CHANNEL, type Signal} from './signals';

const RETRY_MS = 500;

export interface Listener {
  /** `resumed` follows a lost connection: signals may have been missed. */
  events: EventEmitter<{signal: [Signal]; resumed: []}>;
  stop(): Promise<void>;
}

export async function startListener(
  {url, deadlines}: Database,
  log: FastifyBaseLogger,
): Promise<Listener> {
  const events: Listener['events'] = new EventEmitter();
  let stopped = false;
  let client = await connect();

  async function connect(): Promise<pg.Client> {
    const next = new pg.Client({
      connectionString: url,
      application_name: 'crewline listener',
      connectionTimeoutMillis: deadlines.connect,
      query_timeout: deadlines.statement + deadlines.answer,
    });
    next.on('error', () => void next.end());
    next.on('notification', ({payload}) => {
      if (payload) events.emit('signal', JSON.parse(payload) as Signal);
    });
    try {
      await next.connect();
      await next.query(
        `${sessionSettings(deadlines)}; listen ${SIGNAL_CHANNEL}`,
      );
    } catch (error) {
      void next.end();
      throw error;
    }
    next.once('end', () => void reconnect());
    return next;
  }

  async function reconnect(): Promise<void> {
    if (!stopped)
      log.warn('Lost the database connection that carries live events');
    while (!stopped) {
      try {
        client = await connect();
        if (stopped) await client.end();
        else events.emit('resumed');
        return;
      } catch {
        await delay(RETRY_MS);
      }
    }
  }

  // A connection that only listens would never notice that it has gone silent.
  const probe = setInterval(() => {
    const probed = client;
    probed.query('select 1').catch(() => probed.end());
  }, deadlines.idle);

  return {
    events,
    async stop() {
      stopped = true;
      clearInterval(probe);
      // A silent link never confirms the goodbye.
      await Promise.race([
        client.end(),
        delay(deadlines.answer, undefined, {ref: false}),
      ]);
    },
  };
}
