import {isNews, type PlannedOccasion} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {sendSignal} from '../db/signals';
import {withWaiting, type SubmissionRow} from '../records';
import {
  ARRIVAL,
  queueOccasion,
  recordSignal,
  refreshUnacknowledged,
} from './occasions';

/** Those who were sent the same within the hour, and have neither opened the record nor written on it since. */
async function stillToLook(
  transaction: Db,
  {id, updatedAt}: SubmissionRow,
  {kind}: PlannedOccasion,
): Promise<string[]> {
  const {rows} = await sql<{memberId: string}>`
    select member_id from alerts join deliveries using (submission_id, member_id, occasion)
    where submission_id = ${id} and alerts.kind = ${kind} and not read and state in ('pending', 'sent')
      and alerts.at > ${updatedAt}::timestamptz - interval '1 hour' and alerts.at <= ${updatedAt}
      and not exists (
        select from comments where submission_id = ${id} and author_id = member_id and at > alerts.at
      )`.execute(transaction);
  return rows.map(({memberId}) => memberId);
}

async function nextOccasion(transaction: Db, id: string): Promise<number> {
  const {last} = await transaction
    .selectFrom('deliveries')
    .select(({fn}) => fn.max<number | null>('occasion').as('last'))
    .where('submissionId', '=', id)
    .executeTakeFirstOrThrow();
  return (last ?? ARRIVAL) + 1;
}

/** A worker's app is mostly closed, so a push of news that is missed is no failure for the admins to look into. */
async function unlistPushes(
  transaction: Db,
  submissionId: string,
  occasion: number,
): Promise<void> {
  await transaction
    .updateTable('deliveries')
    .set({dismissed: true})
    .where(({and}) => and({submissionId, occasion, channel: 'push'}))
    .execute();
}

/** Tells people of a record's latest change, and of a run of them once. The transaction must hold its lock. */
export async function tellOfNews(
  transaction: Db,
  record: SubmissionRow,
  planned: readonly PlannedOccasion[],
): Promise<void> {
  for (const news of planned.filter(({messages}) => messages.length > 0)) {
    const told = await stillToLook(transaction, record, news);
    const messages = news.messages.filter(one => !told.includes(one.memberId));
    if (messages.length === 0) continue;

    const occasion = {
      kind: news.kind,
      messages,
      number: await nextOccasion(transaction, record.id),
      unitId: record.originUnitId,
      at: record.updatedAt,
    };
    // News of a serious record must not hold up an alert about another.
    const priority = isNews(news.kind) ? 'low' : record.priority;
    await queueOccasion(transaction, {...record, priority}, occasion);
    if (isNews(news.kind))
      await unlistPushes(transaction, record.id, occasion.number);
    const {waiting} = withWaiting(record);
    await refreshUnacknowledged(transaction, record.id, waiting);
    await sendSignal(
      transaction,
      recordSignal('submission.alerts', record, occasion),
    );
  }
}
