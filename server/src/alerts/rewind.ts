import {sql} from 'kysely';
import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import type {Services} from '../services';
import {IS_LEASED, LEASE_SECONDS} from './queue/claim';

/** Servers' clocks differ a little. */
export const CLOCK_TOLERANCE_SECONDS = 5;
/** For times left by another server. No oftener, or two that disagree would drive the chase between them. */
const EVERY_MS = 5 * 60_000;

async function rewind(db: Db, now: Date): Promise<void> {
  const future = secondsAfter(now, CLOCK_TOLERANCE_SECONDS);
  // The three kinds of pending delivery are spelt out, since each has its own index.
  await sql`
    with rewound as (
      update deliveries set tried_at = ${now},
        due_at = case when ${IS_LEASED} then ${secondsAfter(now, LEASE_SECONDS)}
          when state = 'pending' then ${now}::timestamptz end,
        offered_at = case when offered_at > ${now} then ${now} else offered_at end
      where id = any(array(
        select id from deliveries
        where state = 'pending' and coalesce(tried_at, at) > ${future}
          and (offered_at is not null or held or (offered_at is null and not held))
        union
        select id from alert_timers join deliveries using (submission_id)
        where state = 'failed' and tried_at > ${future}
      ))
      returning submission_id
    )
    update alert_timers set since = least(since, ${now}), due_at = ${now}
    where since > ${future} or submission_id in (
      select submission_id from rewound
      union select submission_id from tasks where state = 'open' and reminded_at > ${future}
    )`.execute(db);
}

/** A member gets one message for each day, so one that came days early would take the real one's place. */
async function forgetEarlyMornings(db: Db, now: Date): Promise<void> {
  await sql`
    with early as (
      delete from reminders
      using (select id, (${now}::timestamptz at time zone time_zone)::date as today from organisations) organisation
      where organisation.id = org_id and day > today and reminders.at > ${now}
      returning member_id, today
    )
    delete from deliveries using early where deliveries.member_id = early.member_id and day > today`.execute(
    db,
  );
}

/** Brings back to the present what a fast clock scheduled: at the start, when the clock goes back, and now and then. */
export function watchClock({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): () => Promise<void> {
  let seenMs = Infinity;
  let nextMs = 0;
  return async () => {
    const nowMs = clock.now().getTime();
    const mayHaveGoneBack = nowMs < seenMs;
    // Never now and then, or a server whose clock is a day ahead would send its morning again each time.
    if (mayHaveGoneBack) await forgetEarlyMornings(db, new Date(nowMs));
    if (mayHaveGoneBack || nowMs >= nextMs) {
      await rewind(db, new Date(nowMs));
      nextMs = nowMs + EVERY_MS;
    }
    seenMs = nowMs;
  };
}
