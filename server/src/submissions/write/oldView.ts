import {canComment, type RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {SubmissionRow} from '../tables';
import type {Actor, Change, PastEvent} from './refusals';

/** Counted from the change that would have shut the words out. */
const LATE_WORDS_MS = 14 * 24 * 3600_000;

/** A locked record, with its events newest first, and its `updatedAt` as the caller saw it. */
export interface View {
  record: SubmissionRow & RecordState;
  past: PastEvent[];
  seenAt: string | null | undefined;
}

function isUnseen({record, seenAt}: View, {at}: {at: string}): boolean {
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

/** The latest action that someone else took since the caller looked, or else their latest comment. */
export async function findUnseenChange(
  transaction: Db,
  {member}: Actor,
  view: View,
): Promise<Change | undefined> {
  const event = unseenEvents(view).find(one => one.byMemberId !== member.id);
  if (event || !view.seenAt) return event;
  const comment = await transaction
    .selectFrom('comments')
    .select(['authorId as byMemberId', 'at'])
    .where('submissionId', '=', view.record.id)
    .where('authorId', '!=', member.id)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return comment && isUnseen(view, comment)
    ? {...comment, action: 'comment'}
    : undefined;
}

/** By the status that their writer saw, and the roles that the writer has today. */
export function judgeWords(
  {member, directory: {chart}}: Actor,
  view: View,
  now: Date,
): 'inTime' | 'late' | 'refused' {
  const {record} = view;
  const unseen = unseenEvents(view).reverse();
  const [first] = unseen;
  const mayAt = (status: PastEvent['fromStatus']): boolean =>
    status !== 'queued' && canComment(chart, member, {...record, status});

  if (mayAt(record.status))
    return first && record.status === 'closed' ? 'late' : 'inTime';
  if (!first || !mayAt(first.fromStatus)) return 'refused';
  const ending = unseen.find(({toStatus}) => !mayAt(toStatus));
  const sinceMs = +now - Date.parse((ending ?? first).at);
  return sinceMs <= LATE_WORDS_MS ? 'late' : 'refused';
}
