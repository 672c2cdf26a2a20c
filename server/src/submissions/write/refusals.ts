import {
  canComment,
  escalationChoice,
  judgeAction,
  type Action,
  type Comment,
  type NewEvent,
  type RecordState,
  type TaskAction,
  type TaskEvent,
} from '@crewline/domain';
import type {Selectable} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {accessDenied, ApiError, refuseFields} from '../../http/errors';
import type {SubmissionTables} from '../tables';

export type Actor = Pick<Caller, 'member' | 'directory'>;
export type PastEvent = Selectable<SubmissionTables['statusEvents']>;

export interface History {
  record: RecordState;
  /** Newest first. */
  past: PastEvent[];
  /** Oldest first. */
  comments: Pick<Comment, 'authorId' | 'at'>[];
}

/** Something that a person did to a record, or to one of its tasks. */
export interface Change extends Pick<PastEvent, 'byMemberId' | 'at'> {
  action: PastEvent['action'] | 'comment' | `task_${TaskAction}`;
}

/** Undefined for a task's adding, and for what happened with nobody acting. */
export function asChange({
  byMemberId,
  action,
  at,
}: Pick<TaskEvent, 'byMemberId' | 'action' | 'at'>): Change | undefined {
  return byMemberId && action !== 'add' && action !== 'return'
    ? {byMemberId, at, action: `task_${action}`}
    : undefined;
}

const DONE: Partial<Record<Change['action'], string>> = {
  comment: 'commented on',
  acknowledge: 'acknowledged',
  take: 'taken',
  escalate: 'escalated',
  close: 'closed',
  withdraw: 'withdrawn',
} satisfies Record<Action | 'comment', string>;

/** Newest first. */
export function readPastEvents(
  db: Db,
  submissionId: string,
): Promise<PastEvent[]> {
  return db
    .selectFrom('statusEvents')
    .selectAll()
    .where('submissionId', '=', submissionId)
    .orderBy('position', 'desc')
    .execute();
}

export function overtakenBy(
  {directory}: Actor,
  first: Change | undefined,
  otherwise: string,
): ApiError {
  if (!first || first.action === 'submit')
    return new ApiError('conflict', otherwise);
  const {action, at} = first;
  const byName = directory.chart.person(first.byMemberId)?.name ?? '';
  const done = DONE[action]
    ? `${DONE[action]} this record`
    : 'changed the task';
  return new ApiError('already_handled', `${byName} has already ${done}.`, {
    details: {actedFirst: {byName, action, at}},
  });
}

function refuseDestination(
  {member, directory: {chart}}: Actor,
  unitId: string,
  toUnitId: string,
): ApiError | undefined {
  const isWanted = ({id}: {id: string}): boolean => id === toUnitId;
  if (escalationChoice(chart, member, unitId).units.some(isWanted))
    return undefined;
  const unit = chart.unit(toUnitId);
  if (!unit) return refuseFields({toUnitId: 'not_found'});
  return !unit.archived && chart.pathUp(unitId).slice(1).some(isWanted)
    ? accessDenied('Going past the parent unit needs a role at or above it.')
    : new ApiError(
        'conflict',
        'toUnitId is not a live unit above the one that holds the record.',
      );
}

export function withNoteAdded({code, message, body}: ApiError): ApiError {
  const details = {...body.error.details, noteAdded: true};
  return new ApiError(code, message, {details});
}

/** Why this action cannot be taken, naming whoever got there first. Undefined when it can. */
export function refuseAction(
  caller: Actor,
  record: RecordState,
  past: PastEvent[],
  {action, fromUnitId, toUnitId, fromHandlerId}: NewEvent,
): ApiError | undefined {
  const {member, directory} = caller;
  const verdictAt = (unitId: string): ReturnType<typeof judgeAction> =>
    judgeAction(directory.chart, member, {...record, unitId}, action);
  const verdict = verdictAt(record.unitId);
  const sawItElsewhere = action === 'escalate' && fromUnitId !== record.unitId;

  if (verdict === 'not_permitted') {
    const hopOutOfReach = past.find(
      event =>
        event.fromUnitId && verdictAt(event.fromUnitId) !== 'not_permitted',
    );
    const lostRace =
      action === 'escalate'
        ? sawItElsewhere
        : hopOutOfReach?.byMemberId !== member.id;
    if (!hopOutOfReach || !lostRace)
      return accessDenied(
        action === 'withdraw'
          ? 'Only its author can withdraw a record.'
          : 'This needs a leader or manager at or above the unit that holds the record.',
      );
    return overtakenBy(caller, hopOutOfReach, 'The record has moved.');
  }
  // Unless the taker says otherwise, an escalated record was waiting when they saw it.
  const usuallySeen = record.status === 'escalated' ? null : record.handlerId;
  const seenWith = fromHandlerId === undefined ? usuallySeen : fromHandlerId;
  const changedHands =
    action === 'take' && !record.waiting && seenWith !== record.handlerId;
  if (verdict === 'wrong_status' || changedHands)
    return overtakenBy(caller, past[0], 'The record has not been escalated.');
  if (sawItElsewhere) {
    const hop = past.find(event => event.fromUnitId === fromUnitId);
    return overtakenBy(caller, hop, 'Another unit holds this record.');
  }
  if (verdict === 'at_top') {
    return new ApiError(
      'no_parent_unit',
      'The record is at the top of the tree.',
    );
  }
  return action === 'escalate' && toUnitId
    ? refuseDestination(caller, record.unitId, toUnitId)
    : undefined;
}

/** For someone who cannot comment now: a conflict if they could have before its status moved on. */
export function refuseComment(
  caller: Actor,
  {record, past, comments}: History,
): ApiError {
  const asSubmitted: RecordState = {...record, status: 'submitted'};
  return canComment(
    caller.directory.chart,
    caller.member,
    asSubmitted,
    comments,
  )
    ? overtakenBy(caller, past[0], 'The record takes no more comments.')
    : accessDenied();
}
