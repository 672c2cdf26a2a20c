import {canRead, type RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {accessDenied, notFound} from '../../http/errors';
import type {SubmissionRow} from '../tables';

/** Actions, comments and chase steps on one record take turns on its row. */
export async function lockRecord(
  transaction: Db,
  orgId: string,
  id: string,
): Promise<SubmissionRow & RecordState> {
  const row = await transaction
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!row) throw notFound('submission');
  return {...row, waiting: row.waitingSince !== null};
}

export async function lockReadableRecord(
  transaction: Db,
  {member, directory}: Caller,
  id: string,
): Promise<SubmissionRow & RecordState> {
  const record = await lockRecord(transaction, member.orgId, id);
  if (!canRead(directory.chart, member, record)) throw accessDenied();
  return record;
}
