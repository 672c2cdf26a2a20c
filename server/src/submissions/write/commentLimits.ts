import {LIMITS} from '@crewline/domain';
import type {Db} from '../../db/database';
import {ApiError} from '../../http/errors';

const {commentsPerRecord, commentsPerMemberAndRecord} = LIMITS;

/** A record is read whole, so its comments are bounded. Each member has a share, so that none can silence another. */
export async function refuseIfCommentsFull(
  transaction: Db,
  submissionId: string,
  authorId: string,
): Promise<void> {
  const {all, own} = await transaction
    .selectFrom('comments')
    .select(({fn}) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere('authorId', '=', authorId).as('own'),
    ])
    .where('submissionId', '=', submissionId)
    .executeTakeFirstOrThrow();
  if (all >= commentsPerRecord || own >= commentsPerMemberAndRecord)
    throw new ApiError(
      'comments_full',
      `A record holds ${commentsPerRecord} comments at most, and ${commentsPerMemberAndRecord} from one member.`,
    );
}
