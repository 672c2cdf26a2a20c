import {canRead, type RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {accessDenied, notFound} from '../../http/errors';
import {withWaiting} from '../../records';
import type {SubmissionRow} from '../tables';

/** Actions, comments and chase steps on one record take turns on its row. */
export async function lockReadableRecord(
  transaction: Db,
  {member, directory}: Pick<Caller, 'member' | 'directory'>,
  id: string,
): Promise<SubmissionRow & RecordState> {
  const row = await transaction
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', member.orgId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!row) throw notFound('submission');
  if (!canRead(directory.chart, member, row)) throw accessDenied();
  return withWaiting(row);
}
