import {LIMITS, type Action, type RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import {ApiError} from '../../http/errors';

// A record is read whole, so its history is bounded.

const {commentsPerRecord, commentsPerMemberAndRecord, eventsForTakeOver} =
  LIMITS;

/** Each member has a share, so that none can silence another. */
export async function hasRoomForComment(
  transaction: Db,
  submissionId: string,
  authorId: string,
): Promise<boolean> {
  const {all, own} = await transaction
    .selectFrom('comments')
    .select(({fn}) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere('authorId', '=', authorId).as('own'),
    ])
    .where('submissionId', '=', submissionId)
    .executeTakeFirstOrThrow();
  return all < commentsPerRecord && own < commentsPerMemberAndRecord;
}

export function commentsFull(): ApiError {
  return new ApiError(
    'comments_full',
    `A record holds ${commentsPerRecord} comments at most, and ${commentsPerMemberAndRecord} from one member.`,
  );
}

/** Only taking over can be repeated at will. A record that waits can always be taken. */
export function refuseEndlessTakeOver(
  record: RecordState,
  eventCount: number,
  action: Action,
): void {
  if (action === 'take' && !record.waiting && eventCount >= eventsForTakeOver)
    throw new ApiError(
      'history_full',
      `A record with ${eventsForTakeOver} status events cannot be taken over again. It can still be escalated or closed.`,
    );
}
