import type {OrgChart, RoleHolder} from './orgChart';
import {raiseOneLevel, type Priority} from './priority';
import {
  mayRespond,
  oversees,
  RESPONDING_ROLES,
  type RecordPlace,
} from './scope';
import type {Unit} from './wire/organisations';

/** The server's statuses. `draft` and `queued` exist only on the device. */
export const STATUSES = [
  'submitted',
  'acknowledged',
  'escalated',
  'closed',
  'withdrawn',
] as const;
export type Status = (typeof STATUSES)[number];

export const ACTIONS = [
  'acknowledge',
  'take',
  'escalate',
  'close',
  'withdraw',
] as const;
export type Action = (typeof ACTIONS)[number];

export interface RecordState extends RecordPlace {
  status: Status;
  priority: Priority;
  /** Open, and nobody has it. */
  waiting: boolean;
  handlerId: string | null;
}

export const OPEN_STATUSES: readonly Status[] = [
  'submitted',
  'acknowledged',
  'escalated',
];

/** A clean check that filed itself: it stays `submitted`, and waits for nobody. */
export function isFiled(record: {status: string; waiting: boolean}): boolean {
  return record.status === 'submitted' && !record.waiting;
}

/** The status as people read it. */
export function shownStatus<Known extends string>(record: {
  status: Known;
  waiting: boolean;
}): Known | 'filed' {
  return isFiled(record) ? 'filed' : record.status;
}

export const SHOWN_STATUSES = [...STATUSES, 'filed'] as const;

/** Without `to`, the status stays. */
const TRANSITIONS: Record<Action, {from: readonly Status[]; to?: Status}> = {
  // An acknowledged record waits again when its handler leaves.
  acknowledge: {from: ['submitted', 'acknowledged'], to: 'acknowledged'},
  take: {from: ['acknowledged', 'escalated']},
  escalate: {from: OPEN_STATUSES, to: 'escalated'},
  close: {from: OPEN_STATUSES, to: 'closed'},
  withdraw: {from: ['submitted'], to: 'withdrawn'},
};

export type ActionVerdict =
  'allowed' | 'not_permitted' | 'wrong_status' | 'at_top';

/** The rule behind both the app's buttons and the server's answer. */
export function judgeAction(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordState,
  action: Action,
): ActionVerdict {
  const permitted =
    action === 'withdraw'
      ? record.authorId === person.id
      : mayRespond(chart, person, record.unitId);
  if (!permitted) return 'not_permitted';
  if (!TRANSITIONS[action].from.includes(record.status)) return 'wrong_status';
  if (action === 'acknowledge' && !record.waiting && !isFiled(record))
    return 'wrong_status';
  if (action === 'take' && record.handlerId === person.id)
    return 'wrong_status';
  if (action === 'escalate' && !chart.unit(record.unitId)?.parentId)
    return 'at_top';
  return 'allowed';
}

export function allowedActions(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordState,
): Action[] {
  const allowed = ACTIONS.filter(
    action => judgeAction(chart, person, record, action) === 'allowed',
  );
  // Where both are allowed they do the same.
  return allowed.filter(
    action => action !== 'take' || !allowed.includes('acknowledge'),
  );
}

export interface EscalationChoice {
  /** Nearest first. */
  units: Unit[];
  /** The first above the person, or the top one when none is. */
  offered: Unit | undefined;
}

/** Where this person can escalate a record to: its unit's parent, and higher if they answer for that too. */
export function escalationChoice(
  chart: OrgChart,
  person: RoleHolder,
  unitId: string,
): EscalationChoice {
  const [, parent, ...higher] = chart.pathUp(unitId);
  if (!parent) return {units: [], offered: undefined};
  const isTheirs = ({id}: Unit): boolean => mayRespond(chart, person, id);
  const units = isTheirs(parent)
    ? [parent, ...higher.filter(({archived}) => !archived)]
    : [parent];
  const above = units.find(unit => !isTheirs(unit));
  return {units, offered: above ?? units[units.length - 1]};
}

/** The record after an allowed action. An escalation goes to the parent, unless `toUnitId` says otherwise. */
export function applyAction<State extends RecordState>(
  chart: OrgChart,
  record: State,
  action: Action,
  toUnitId?: string | null,
): State {
  const status = TRANSITIONS[action].to ?? record.status;
  if (action !== 'escalate') return {...record, status, waiting: false};
  return {
    ...record,
    status,
    waiting: true,
    unitId: toUnitId ?? chart.unit(record.unitId)?.parentId ?? record.unitId,
    priority: raiseOneLevel(record.priority),
  };
}

/** The latest comment by anyone but the record's author. Only leaders and managers can have written one. */
export function lastAnswer<Words extends {authorId: string}>(
  record: Pick<RecordPlace, 'authorId'>,
  comments: readonly Words[],
): Words | undefined {
  return comments.filter(({authorId}) => authorId !== record.authorId).pop();
}

/** Its author can while it is Submitted, and once they have been answered, until it is closed. */
export function canComment(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordState,
  comments: readonly {authorId: string}[],
): boolean {
  if (record.status === 'withdrawn') return false;
  if (record.status === 'closed')
    return oversees(chart, person, record, ['manager']);
  return (
    oversees(chart, person, record, RESPONDING_ROLES) ||
    mayRespond(chart, person, record.unitId) ||
    (record.authorId === person.id &&
      (record.status === 'submitted' || Boolean(lastAnswer(record, comments))))
  );
}
