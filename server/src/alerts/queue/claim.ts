import type {Channel, Priority} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import {SECRET_IS_LIVE} from './accountMail';
import {ALERT_FACTS, type QueuedAlert} from './prepare';
import {MOST_ATTEMPTS} from './retries';

export const LEASE_SECONDS = 20;
const MOST_SUMMED_UP = 5000;

/** Room for more sends on one channel. */
export interface Vacancy {
  channel: Channel;
  lowest: Priority;
  slots: number;
}

interface Lease {
  id: string;
  channel: Channel;
  queuedAs: Priority;
  /** Counts this one. */
  attempts: number;
  /** The last attempt was claimed before, by a sender that never reported back. */
  exhausted: boolean;
}

export type AlertClaim = Lease &
  QueuedAlert & {sealedMail: null; replyCode: string | null};
export type Claim =
  AlertClaim | (Lease & {sealedMail: Buffer; isLive: boolean});

/** Leases due deliveries, most urgent first. `busyIds` are those that this process has not finished with. */
export async function claimDeliveries(
  db: Db,
  vacancies: Vacancy[],
  busyIds: string[],
  now: Date,
): Promise<Claim[]> {
  const due = (which: RawBuilder<unknown>) => sql`array(
    select id from deliveries
    where state = 'pending' and due_at <= ${now} and id <> all(${busyIds}) and ${which}
    for update skip locked
  )`;
  const dueIds = [
    ...vacancies.map(({channel, lowest, slots}) =>
      due(sql`offered_at is null and not held and channel = ${channel} and priority >= ${lowest}
        order by priority desc, due_at limit ${slots}`),
    ),
    // A member's held texts come due together, and take one slot between them.
    due(sql`held order by due_at limit ${MOST_SUMMED_UP}`),
  ];
  // A subquery sees the row as it was before this statement.
  const {rows} = await sql<Claim>`
    with delivery as (
      update deliveries
      set attempts = least(attempts + 1, ${MOST_ATTEMPTS}), held = false,
        tried_at = ${now}, due_at = ${secondsAfter(now, LEASE_SECONDS)}
      where id = any(${sql.join(dueIds, sql` || `)})
      returning *,
        (select attempts from deliveries was where was.id = deliveries.id) = ${MOST_ATTEMPTS} as exhausted
    )
    select id, kind, channel, delivery.priority as queued_as, attempts, exhausted, reply_code,
      sealed_mail, ${SECRET_IS_LIVE} as is_live, facts.*
    from delivery left join ${ALERT_FACTS} on true
    order by queued_as desc, at`.execute(db);
  return rows;
}

/** For sends that take longer than a lease. */
export async function renewLeases(
  db: Db,
  ids: string[],
  now: Date,
): Promise<void> {
  await sql`
    update deliveries set due_at = ${secondsAfter(now, LEASE_SECONDS)}
    where id = any(array(
      select id from deliveries where id = any(${ids}) and state = 'pending' for update skip locked
    ))`.execute(db);
}
