import type {FastifyBaseLogger} from 'fastify';
import {purgeAccounts} from './accounts/purge';
import type {Clock} from './clock';
import type {Db} from './db/database';
import {purgeUnusedMedia} from './media/purge';

const HOUR_MS = 60 * 60_000;

/** Clears expired codes and sign-ins, and uploads that no record holds: now, then every hour. Returns how to stop. */
export function startHourlyPurge(
  db: Db,
  clock: Clock,
  log: FastifyBaseLogger,
): () => Promise<void> {
  async function purgeAll(): Promise<void> {
    for (const purge of [purgeAccounts, purgeUnusedMedia]) {
      await purge(db, clock.now()).catch((err: unknown) =>
        log.warn({err}, 'A purge failed, and will be tried again in an hour'),
      );
    }
  }

  let latest = purgeAll();
  const timer = setInterval(() => (latest = latest.then(purgeAll)), HOUR_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
