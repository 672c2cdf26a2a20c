import {canComment, type RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {SubmissionRow} from '../tables';
import {lockReadableRecord} from './lockRecord';
import {
  asChange,
  readPastEvents,
  type Actor,
  type Change,
  type History,
  type PastEvent,
} from './refusals';

/** Counted from the change that would have shut the words out. */
const LATE_WORDS_MS = 14 * 24 * 3600_000;

/** A locked record with its history, and its `updatedAt` as the caller saw it. */
export interface View extends History {
  record: SubmissionRow & RecordState;
  seenAt: string | null | undefined;
}

export async function lockView(
  transaction: Db,
  caller: Actor,
  submissionId: string,
  seenAt: View['seenAt'],
): Promise<View> {
  return {
    record: await lockReadableRecord(transaction, caller, submissionId),
    past: await readPastEvents(transaction, submissionId),
    comments: await transaction
      .selectFrom('comments')
      .select(['authorId', 'at'])
      .where('submissionId', '=', submissionId)
      .orderBy('position')
      .execute(),
    seenAt,
  };
}

export function isUnseen(
  {record, seenAt}: {record: {updatedAt: string}; seenAt: View['seenAt']},
  {at}: {at: string},
): boolean {
  if (!seenAt) return false;
  const seenMs = Date.parse(seenAt);
  // The first test holds even for a change that a fast clock stamped.
  return seenMs !== Date.parse(record.updatedAt) && seenMs < Date.parse(at);
}

function unseenEvents(view: View): PastEvent[] {
  return view.past.filter(
    event => event.action !== 'submit' && isUnseen(view, event),
  );
}

/** The latest action that someone else took since the caller looked, or else comment, or else change to a task. */
export async function findUnseenChange(
  transaction: Db,
  {member}: Actor,
  view: View,
): Promise<Change | undefined> {
  const event = unseenEvents(view).find(one => one.byMemberId !== member.id);
  if (event) return event;
  const comment = view.comments.findLast(one => one.authorId !== member.id);
  if (comment && isUnseen(view, comment))
    return {byMemberId: comment.authorId, at: comment.at, action: 'comment'};

  if (!isUnseen(view, {at: view.record.updatedAt})) return undefined;
  const onTask = await transaction
    .selectFrom('tasks')
    .innerJoin('taskEvents', 'taskId', 'tasks.id')
    .select(['byMemberId', 'action', 'at'])
    .where('submissionId', '=', view.record.id)
    .where('byMemberId', '<>', member.id)
    .where('late', '=', false)
    .where('action', '<>', 'add')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return onTask && isUnseen(view, onTask) ? asChange(onTask) : undefined;
}

/** By the status that their writer saw, and the roles that the writer has today. */
export function judgeWords(
  {member, directory: {chart}}: Actor,
  view: View,
  now: Date,
): 'inTime' | 'late' | 'refused' {
  const {record, comments} = view;
  const unseen = unseenEvents(view).reverse();
  const [first] = unseen;
  const mayAt = (status: PastEvent['fromStatus']): boolean =>
    status !== 'queued' &&
    canComment(chart, member, {...record, status}, comments);

  if (mayAt(record.status))
    return first && record.status === 'closed' ? 'late' : 'inTime';
  if (!first || !mayAt(first.fromStatus)) return 'refused';
  const ending = unseen.find(({toStatus}) => !mayAt(toStatus));
  const sinceMs = +now - Date.parse((ending ?? first).at);
  return sinceMs <= LATE_WORDS_MS ? 'late' : 'refused';
}
