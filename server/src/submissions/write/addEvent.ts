import {applyAction, type NewEvent} from '@crewline/domain';
import {reviewAlerts} from '../../alerts/chase/review';
import type {Caller} from '../../http/authentication';
import {ApiError} from '../../http/errors';
import type {Services} from '../../services';
import type {SubmissionRow} from '../tables';
import {lockReadableRecord} from './lockRecord';
import {readPastEvents, refuseAction} from './refusals';

/** Takes an action on a record, once for each event id, and gives the record as it then stands. */
export function addEvent(
  {db, clock, log}: Services,
  caller: Pick<Caller, 'member' | 'directory'>,
  submissionId: string,
  event: NewEvent,
): Promise<SubmissionRow> {
  const {member, directory} = caller;
  const {id, action} = event;

  return db.transaction().execute(async transaction => {
    const before = await lockReadableRecord(transaction, caller, submissionId);
    const past = await readPastEvents(transaction, submissionId);
    const earlier = past.find(pastEvent => pastEvent.id === id);
    if (earlier?.byMemberId === member.id && earlier.action === action)
      return before;
    if (earlier)
      throw new ApiError('id_taken', 'This id already holds another event.');
    const refusal = refuseAction(caller, before, past, event);
    if (refusal) throw refusal;

    const at = clock.now();
    const isHop = action === 'escalate';
    const isResponse = action !== 'withdraw';
    const {status, priority, unitId, waiting} = applyAction(
      directory.chart,
      before,
      action,
    );
    const record = await transaction
      .updateTable('submissions')
      .set({
        status,
        priority,
        unitId,
        waitingSince: waiting ? at : null,
        overdue: false,
        handlerId: isResponse && !waiting ? member.id : null,
        respondedAt: before.respondedAt ?? (isResponse ? at : null),
        closedAt: action === 'close' ? at : null,
        updatedAt: at,
      })
      .where('id', '=', submissionId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('statusEvents')
      .values({
        id,
        submissionId,
        action,
        fromStatus: before.status,
        toStatus: status,
        priority,
        byMemberId: member.id,
        at,
        note: event.note || null,
        fromUnitId: isHop ? before.unitId : null,
        toUnitId: isHop ? unitId : null,
      })
      .execute();

    return reviewAlerts(
      {transaction, directory, record, now: at, log},
      {byMemberId: member.id, unitId: before.unitId},
    );
  });
}
