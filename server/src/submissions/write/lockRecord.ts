import type {RecordState} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {requireReadable, withWaiting} from '../../records';
import type {SubmissionRow} from '../tables';

/** Actions, comments, tasks and chase steps on one record take turns on its row. */
export function lockRecord(
  transaction: Db,
  {member}: Pick<Caller, 'member'>,
  id: string,
): Promise<SubmissionRow | undefined> {
  return transaction
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', member.orgId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function lockReadableRecord(
  transaction: Db,
  caller: Pick<Caller, 'member' | 'directory'>,
  id: string,
): Promise<SubmissionRow & RecordState> {
  const row = await lockRecord(transaction, caller, id);
  return withWaiting(requireReadable(caller, row));
}
