import {isSerious, planHop} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import type {SubmissionRow} from '../submissions/tables';
import {startChaseQuery} from './chase/startChase';
import {addOccasion, refreshUnacknowledged, type Occasion} from './occasions';

/** Every action ends the chase. A hop then alerts the receiving unit, and starts it afresh. */
export async function alertAfterAction(
  transaction: Db,
  {directory, member}: Caller,
  before: SubmissionRow,
  after: SubmissionRow,
): Promise<Occasion | undefined> {
  const {id} = after;
  await transaction
    .deleteFrom('chases')
    .where('submissionId', '=', id)
    .execute();

  const hop =
    after.unitId === before.unitId
      ? undefined
      : await addOccasion(transaction, id, {
          kind: 'hop',
          unitId: before.unitId,
          at: after.updatedAt,
          notices: planHop(directory, after, member.id),
        });
  if (hop && isSerious(after.priority)) {
    await sql`
      with record as (select * from submissions where id = ${id})
      ${startChaseQuery(hop.number)}`.execute(transaction);
  }
  await refreshUnacknowledged(transaction, id, after.waitingSince !== null);
  return hop;
}
