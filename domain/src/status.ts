import type {OrgChart, RoleHolder} from './orgChart';
import {raiseOneLevel, type Priority} from './priority';
import {
  mayRespond,
  oversees,
  RESPONDING_ROLES,
  type RecordPlace,
} from './scope';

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
  /** Submitted, or escalated and not taken since the last hop. */
  waiting: boolean;
}

export const OPEN_STATUSES: readonly Status[] = [
  'submitted',
  'acknowledged',
  'escalated',
];

const TRANSITIONS: Record<Action, {from: readonly Status[]; to: Status}> = {
  acknowledge: {from: ['submitted'], to: 'acknowledged'},
  take: {from: ['escalated'], to: 'escalated'},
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
  if (action === 'take' && !record.waiting) return 'wrong_status';
  if (action === 'escalate' && !chart.unit(record.unitId)?.parentId)
    return 'at_top';
  return 'allowed';
}

export function allowedActions(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordState,
): Action[] {
  return ACTIONS.filter(
    action => judgeAction(chart, person, record, action) === 'allowed',
  );
}

/** The record after an allowed action. */
export function applyAction<State extends RecordState>(
  chart: OrgChart,
  record: State,
  action: Action,
): State {
  const status = TRANSITIONS[action].to;
  if (action !== 'escalate') return {...record, status, waiting: false};
  return {
    ...record,
    status,
    waiting: true,
    unitId: chart.unit(record.unitId)?.parentId ?? record.unitId,
    priority: raiseOneLevel(record.priority),
  };
}

export function canComment(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordState,
): boolean {
  if (record.status === 'withdrawn') return false;
  if (record.status === 'closed')
    return oversees(chart, person, record, ['manager']);
  return (
    oversees(chart, person, record, RESPONDING_ROLES) ||
    mayRespond(chart, person, record.unitId) ||
    (record.authorId === person.id && record.status === 'submitted')
  );
}
