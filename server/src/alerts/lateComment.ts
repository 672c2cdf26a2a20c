import {lateCommentMessages} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Directory} from '../organisations/directory';
import {withWaiting, type SubmissionRow} from '../records';
import {readDeliveries} from './history';
import {
  ARRIVAL,
  queueOccasion,
  refreshUnacknowledged,
  type Occasion,
} from './occasions';

/** Tells each person once, until they have opened the record. The transaction must hold its lock. */
export async function alertOfLateComment(
  transaction: Db,
  directory: Directory,
  record: SubmissionRow,
  comment: {authorId: string; at: string},
): Promise<Occasion> {
  const deliveries = await readDeliveries(transaction, record.id);
  const alreadyTold = deliveries
    .filter(({kind}) => kind === 'lateComment')
    .filter(({state}) => state === 'pending' || state === 'sent');
  const unread = await transaction
    .selectFrom('alerts')
    .select(['memberId', 'occasion'])
    .where('submissionId', '=', record.id)
    .where('read', '=', false)
    .execute();
  const stillToLook = unread
    .filter(alert => alreadyTold.some(one => one.occasion === alert.occasion))
    .map(({memberId}) => memberId);

  const occasion: Occasion = {
    kind: 'lateComment',
    number: (deliveries.at(-1)?.occasion ?? ARRIVAL) + 1,
    unitId: record.originUnitId,
    at: comment.at,
    messages: lateCommentMessages(
      directory,
      withWaiting(record),
      comment.authorId,
    ).filter(({memberId}) => !stillToLook.includes(memberId)),
  };
  await queueOccasion(transaction, record.id, occasion);
  await refreshUnacknowledged(
    transaction,
    record.id,
    withWaiting(record).waiting,
  );
  return occasion;
}
