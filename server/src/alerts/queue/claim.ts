import type {Channel, Priority} from '@crewline/domain';
import {sql} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import {SECRET_IS_LIVE} from './accountMail';
import {ALERT_FACTS, type QueuedAlert} from './prepare';
import {MOST_ATTEMPTS} from './retries';

export const LEASE_SECONDS = 20;
/** True from a claim until its outcome is stored. */
export const IS_LEASED = sql<boolean>`extract(epoch from due_at - tried_at) = ${sql.lit(LEASE_SECONDS)}`;
const MOST_SUMMED_UP = 5000;
/** Invites and codes take their turns as one more organisation. The index on deliveries names it too. */
const NO_ORGANISATION = '00000000-0000-0000-0000-000000000000';

/** Room for more sends on one channel. */
export interface Vacancy {
  channel: Channel;
  lowest: Priority;
  slots: number;
  /** The organisations that have had a turn, the latest last. */
  served: string[];
  /** An organisation that gets none of it. */
  except?: string;
}

interface Lease {
  id: string;
  /** Whose turn it takes. */
  owner: string;
  channel: Channel;
  queuedAs: Priority;
  /** Counts this one. */
  attempts: number;
  /** The last attempt was claimed before, by a sender that never reported back. */
  exhausted: boolean;
}

export type AlertClaim = Lease &
  QueuedAlert & {sealedMail: null; replyCode: string | null};
/** About a task, or a member's reminders. */
type FollowUpClaim = Lease & {sealedMail: null; submissionId: null};
export type Claim =
  AlertClaim | FollowUpClaim | (Lease & {sealedMail: Buffer; isLive: boolean});

/**
 * Leases due deliveries: the most urgent first, and among those, the organisation's whose last turn is
 * longest ago. `busyIds` are those that this process has not finished with.
 */
export async function claimDeliveries(
  db: Db,
  vacancies: Vacancy[],
  busyIds: string[],
  now: Date,
): Promise<Claim[]> {
  const isDue = sql`state = 'pending' and due_at <= ${now} and id <> all(${busyIds})`;
  const none = sql`${sql.lit(NO_ORGANISATION)}::uuid`;
  const dueIds = [
    ...vacancies.map(
      ({channel, lowest, slots, served, except = null}) => sql`array(
        select head.id from (select id as owner from organisations union all select ${none}) owners, lateral (
          select id, priority, due_at from deliveries
          where ${isDue} and offered_at is null and not held
            and channel = ${channel} and coalesce(org_id, ${none}) = owner and priority >= ${lowest}
          order by priority desc, due_at limit ${slots} for update skip locked
        ) head
        where owner is distinct from ${except}
        order by priority desc, array_position(${served}, owner) nulls first, due_at limit ${slots}
      )`,
    ),
    // A member's held texts come due together, and take one slot between them.
    sql`array(
      select id from deliveries where ${isDue} and held
      order by due_at limit ${MOST_SUMMED_UP} for update skip locked
    )`,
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
      coalesce(delivery.org_id, ${none}) as owner, sealed_mail, ${SECRET_IS_LIVE} as is_live, facts.*
    from delivery left join ${ALERT_FACTS} on true
    order by queued_as desc, at`.execute(db);
  return rows;
}

/** For sends that take longer than a lease. One that has just ended keeps the time that its outcome set. */
export async function renewLeases(
  db: Db,
  ids: string[],
  now: Date,
): Promise<void> {
  await sql`
    update deliveries set tried_at = ${now}, due_at = ${secondsAfter(now, LEASE_SECONDS)}
    where id = any(array(
      select id from deliveries where id = any(${ids}) and ${IS_LEASED} for update skip locked
    ))`.execute(db);
}
