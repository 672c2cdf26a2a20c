import type {FastifyBaseLogger} from 'fastify';
import pLimit from 'p-limit';
import type {Clock} from './clock';
import type {Database} from './db/database';

/** A leap this small is believed at once, since a server may have been off for as long. */
export const BELIEVED_LEAP_SECONDS = 24 * 3600;
/** A larger one is believed once the clock has kept to it for this long. */
const DOUBT_MS = 14 * 24 * 3600_000;

/** The true time is one of these two. They are the same unless the clock is in doubt. */
export interface TimeBounds {
  /** Decides what has ended for good. */
  earliest: Date;
  /** Starts the lifetime of what must not end early. */
  latest: Date;
}

/** Where the clock would stand if it had not leapt. It outlasts a restart. */
export interface TrustedTime {
  bounds(): TimeBounds;
  save(): Promise<void>;
}

const agree = (oneMs: number, otherMs: number): boolean =>
  Math.abs(oneMs - otherMs) <= BELIEVED_LEAP_SECONDS * 1000;

/** PostgreSQL's own clock is never asked, since it is often the same machine's. */
export async function loadTrustedTime({
  database: {db},
  clock,
  log,
}: {
  database: Database;
  clock: Clock;
  log: FastifyBaseLogger;
}): Promise<TrustedTime> {
  const saved = await db
    .selectFrom('trustedTime')
    .selectAll()
    .executeTakeFirst();
  const read = (time?: string): number =>
    new Date(time ?? clock.now()).getTime();
  let trustedMs = read(saved?.trustedAt);
  let clockMs = read(saved?.clockAt);
  let leaptMs = read(saved?.leaptAt);
  let elapsedMs = clock.elapsedMs();

  function bounds(): TimeBounds {
    const passedMs = clock.elapsedMs() - elapsedMs;
    const expectedMs = clockMs + passedMs;
    elapsedMs += passedMs;
    trustedMs += passedMs;
    clockMs = clock.now().getTime();

    if (agree(clockMs, trustedMs)) {
      trustedMs = clockMs;
    } else if (!agree(clockMs, expectedMs)) {
      leaptMs = trustedMs;
      log.warn(
        {trustedTime: new Date(trustedMs)},
        'The clock has leapt, or the server was off for over a day. If the date is wrong, put it right within 14 days',
      );
    } else if (trustedMs - leaptMs >= DOUBT_MS) {
      trustedMs = clockMs;
    }
    return {
      earliest: new Date(Math.min(clockMs, trustedMs)),
      latest: new Date(Math.max(clockMs, trustedMs)),
    };
  }

  async function save(): Promise<void> {
    bounds();
    const row = {
      trustedAt: new Date(trustedMs),
      clockAt: new Date(clockMs),
      leaptAt: new Date(leaptMs),
    };
    await db
      .insertInto('trustedTime')
      .values(row)
      .onConflict(conflict =>
        conflict.constraint('trusted_time_pkey').doUpdateSet(row),
      )
      .execute();
  }

  // Otherwise an earlier reading could be stored last.
  const inTurn = pLimit(1);
  return {bounds, save: () => inTurn(save)};
}
