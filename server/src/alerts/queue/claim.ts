import type {Channel, Priority} from '@crewline/domain';
import {sql} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import {hasDevice} from '../channels/handOver';
import {MESSAGE_COLUMNS, type MessageSource} from '../messages';
import {LEASE_SECONDS, MOST_ATTEMPTS} from './policy';

/** Room for more sends on one channel. */
export interface Vacancy {
  channel: Channel;
  lowest: Priority;
  slots: number;
}

export interface Claim extends MessageSource {
  channel: Channel;
  /** Counts this one. */
  attempts: number;
  /** The last attempt was claimed before, by a sender that never reported back. */
  exhausted: boolean;
  hasDevice: boolean;
}

/** Leases due deliveries, most urgent first. `heldIds` are those that this process is still busy with. */
export function claimDeliveries(
  db: Db,
  vacancies: Vacancy[],
  heldIds: string[],
  now: Date,
): Promise<Claim[]> {
  const dueIds = vacancies.map(
    ({channel, lowest, slots}) => sql`array(
      select id from deliveries
      where state = 'pending' and offered_at is null and channel = ${channel}
        and priority >= ${lowest} and due_at <= ${now} and id <> all(${heldIds})
      order by priority desc, due_at
      limit ${slots}
      for update skip locked
    )`,
  );
  return db
    .updateTable('deliveries')
    .from(['submissions', 'organisations'])
    .set({
      attempts: sql`least(attempts + 1, ${MOST_ATTEMPTS})`,
      dueAt: secondsAfter(now, LEASE_SECONDS),
    })
    .where(sql<boolean>`deliveries.id = any(${sql.join(dueIds, sql` || `)})`)
    .whereRef('submissions.id', '=', 'submissionId')
    .whereRef('organisations.id', '=', 'deliveries.orgId')
    .returning([
      ...MESSAGE_COLUMNS,
      'channel',
      'attempts',
      // A subquery sees the row as it was before this statement.
      sql<boolean>`(select attempts from deliveries was where was.id = deliveries.id) = ${MOST_ATTEMPTS}`.as(
        'exhausted',
      ),
      hasDevice(sql.ref('memberId')).as('hasDevice'),
    ])
    .execute();
}
