import {
  isFiled,
  newsOfComment,
  type Comment,
  type NewComment,
} from '@crewline/domain';
import {reviewAlerts, type Review} from '../../alerts/chase/review';
import {tellOfNews} from '../../alerts/news';
import {recordSignal} from '../../alerts/occasions';
import type {Db} from '../../db/database';
import {sendSignal} from '../../db/signals';
import {ApiError} from '../../http/errors';
import {timeOfChange} from '../../records';
import type {Services} from '../../services';
import {presentComment} from '../present';
import {addWords} from '../search/entries';
import {commentsFull, hasRoomForComment} from './historyLimits';
import {judgeWords, lockView, type View} from './oldView';
import {refuseComment, type Actor} from './refusals';

export async function findComment(
  transaction: Db,
  {directory}: Actor,
  submissionId: string,
  id: string,
): Promise<Comment | undefined> {
  const row = await transaction
    .selectFrom('comments')
    .selectAll()
    .where('submissionId', '=', submissionId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && presentComment(directory, row);
}

/** The transaction must hold the record's lock. Undefined when the record has no room for it. */
export async function storeComment(
  transaction: Db,
  {member, directory}: Actor,
  {record, comments}: View,
  words: Pick<Comment, 'id' | 'text' | 'late'>,
  now: Date,
): Promise<Comment | undefined> {
  if (!(await hasRoomForComment(transaction, record.id, member.id)))
    return undefined;
  const at = timeOfChange(record, now).toISOString();
  const comment = {...words, submissionId: record.id, authorId: member.id, at};
  await transaction.insertInto('comments').values(comment).execute();
  await addWords(transaction, record.id, words.text);
  await transaction
    .updateTable('submissions')
    .set({updatedAt: at})
    .where('id', '=', record.id)
    .execute();
  await sendSignal(transaction, recordSignal('submission.comment', record));
  await tellOfNews(
    transaction,
    {...record, updatedAt: at},
    newsOfComment(directory, record, comment, comments),
  );
  return presentComment(directory, comment);
}

/** Nobody reads a filed check, so one that its author adds to starts to wait like any other report. */
async function startWaiting(review: Review): Promise<void> {
  const record = await review.transaction
    .updateTable('submissions')
    .set({waitingSince: review.now})
    .where('id', '=', review.record.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await reviewAlerts(
    {...review, record},
    {byMemberId: record.authorId, unitId: record.unitId},
  );
}

/** Adds a comment, once for each id. */
export function addComment(
  {db, clock, log}: Services,
  caller: Actor,
  submissionId: string,
  {id, text, seenAt}: NewComment,
): Promise<{isNew: boolean; comment: Comment}> {
  return db.transaction().execute(async transaction => {
    const view = await lockView(transaction, caller, submissionId, seenAt);
    const earlier = await findComment(transaction, caller, submissionId, id);
    if (earlier?.authorId === caller.member.id && earlier.text === text)
      return {isNew: false, comment: earlier};
    if (earlier)
      throw new ApiError('id_taken', 'This id already holds another comment.');

    const now = clock.now();
    const verdict = judgeWords(caller, view, now);
    if (verdict === 'refused') throw refuseComment(caller, view);
    const words = {id, text, late: verdict === 'late'};
    const comment = await storeComment(transaction, caller, view, words, now);
    if (!comment) throw commentsFull();
    const {record} = view;
    const {member, directory} = caller;
    if (isFiled(record) && record.authorId === member.id)
      await startWaiting({transaction, directory, record, now, log});
    return {isNew: true, comment};
  });
}
