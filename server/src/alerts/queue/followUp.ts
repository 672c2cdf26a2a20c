import {reachedNobody} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../db/database';
import type {Services} from '../../services';
import {FAILURE_WORDING} from '../channels/sendFailure';
import {stepAfterFailedArrival} from '../chase/steps';
import {signalHistories} from '../history';
import {ARRIVAL} from '../occasions';
import {PUSH_EXPIRY_SECONDS} from './policy';

const BATCH = 200;

const expiry = sql<string>`offered_at + ${PUSH_EXPIRY_SECONDS} * interval '1 second'`;

function needsFollowUp(now: Date): RawBuilder<boolean> {
  return sql`due_at <= ${now} and (state = 'failed' or offered_at is not null)`;
}

/** Those of these waiting records whose alerts, so far only the arrival's, have reached nobody. */
async function findUnheard(
  db: Db,
  submissionIds: string[],
): Promise<{id: string; orgId: string}[]> {
  const rows = await db
    .selectFrom('submissions')
    .innerJoin('deliveries', 'submissionId', 'submissions.id')
    .select(['submissions.id', 'submissions.orgId', 'authorId'])
    .select(['occasion', 'memberId', 'state', 'cause'])
    .where(sql<boolean>`submissions.id = any(${submissionIds})`)
    .where('waitingSince', 'is not', null)
    .execute();
  const records = new Map(rows.map(row => [row.id, row]));
  return [...records.values()].filter(({id, authorId}) => {
    const deliveries = rows.filter(row => row.id === id);
    return (
      deliveries.every(({occasion}) => occasion === ARRIVAL) &&
      reachedNobody(deliveries, authorId)
    );
  });
}

/**
 * Deals with deliveries that have failed and pushes that no device has confirmed. They stay due
 * until the last step, so a crash part-way loses nothing. True when there may be more.
 */
export async function followUp(services: Services): Promise<boolean> {
  const {db, clock} = services;
  const now = clock.now();
  const due = await db
    .selectFrom('deliveries')
    .select(['id', 'submissionId', 'state'])
    .where(needsFollowUp(now))
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();
  if (due.length === 0) return false;
  // Locked in one order, as another process may be following up the same rows.
  const stillDue = sql<boolean>`id = any(array(
    select id from deliveries where id = any(${due.map(({id}) => id)}) and ${needsFollowUp(now)}
    order by id for update
  ))`;

  if (due.some(({state}) => state === 'pending')) {
    const away = await db
      .updateTable('deliveries')
      .set({
        cause: 'device_away',
        lastError: FAILURE_WORDING.device_away,
        state: sql`case when ${expiry} <= ${now} then 'failed' else state end`,
      })
      .where(stillDue)
      .where('state', '=', 'pending')
      .returning('submissionId')
      .execute();
    await signalHistories(db, away);
  }

  const submissionIds = due.map(({submissionId}) => submissionId);
  for (const {orgId, id} of await findUnheard(db, submissionIds))
    await stepAfterFailedArrival(services, orgId, id);

  await db
    .updateTable('deliveries')
    .set({dueAt: sql`case when state = 'pending' then ${expiry} end`})
    .where(stillDue)
    .execute();
  return due.length === BATCH;
}
