import type {RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {requireReadable, withWaiting} from '../../records';
import type {SubmissionRow} from '../tables';

/** Actions, comments and chase steps on one record take turns on its row. */
export async function lockReadableRecord(
  transaction: Db,
  caller: Pick<Caller, 'member' | 'directory'>,
  id: string,
): Promise<SubmissionRow & RecordState> {
  const row = await transaction
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', caller.member.orgId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return withWaiting(requireReadable(caller, row));
}
