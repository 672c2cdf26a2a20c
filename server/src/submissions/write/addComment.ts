import {canComment, type Comment, type NewComment} from '@crewline/domain';
import {recordSignal} from '../../alerts/occasions';
import {sendSignal} from '../../db/signals';
import type {Caller} from '../../http/authentication';
import {ApiError} from '../../http/errors';
import type {Services} from '../../services';
import {presentComment} from '../present';
import {refuseIfCommentsFull} from './commentLimits';
import {lockReadableRecord} from './lockRecord';
import {readPastEvents, refuseComment} from './refusals';

/** Adds a comment, once for each id. */
export function addComment(
  {db, clock}: Services,
  caller: Caller,
  submissionId: string,
  {id, text}: NewComment,
): Promise<{isNew: boolean; comment: Comment}> {
  const {member, directory} = caller;

  return db.transaction().execute(async transaction => {
    const record = await lockReadableRecord(transaction, caller, submissionId);
    const earlier = await transaction
      .selectFrom('comments')
      .selectAll()
      .where('submissionId', '=', submissionId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.authorId === member.id && earlier.text === text)
      return {isNew: false, comment: presentComment(directory, earlier)};
    if (earlier)
      throw new ApiError('id_taken', 'This id already holds another comment.');
    if (!canComment(directory.chart, member, record)) {
      const past = await readPastEvents(transaction, submissionId);
      throw refuseComment(caller, record, past);
    }
    await refuseIfCommentsFull(transaction, submissionId, member.id);

    const at = clock.now().toISOString();
    const comment = {id, submissionId, authorId: member.id, text, at};
    await transaction.insertInto('comments').values(comment).execute();
    await sendSignal(transaction, recordSignal('submission.comment', record));
    return {isNew: true, comment: presentComment(directory, comment)};
  });
}
