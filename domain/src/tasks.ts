import type {OrgChart, RoleHolder} from './orgChart';
import {mayRespond} from './scope';
import {OPEN_STATUSES, type RecordState} from './status';

export const TASK_STATES = ['open', 'done', 'cancelled'] as const;
export type TaskState = (typeof TASK_STATES)[number];

export const TASK_ACTIONS = [
  'done',
  'reopen',
  'redate',
  'reassign',
  'cancel',
] as const;
export type TaskAction = (typeof TASK_ACTIONS)[number];

/** The part of a task that changes. */
export interface TaskTerms {
  state: TaskState;
  ownerId: string;
  dueOn: string;
}

/** All that the rules for a task need of its record. */
export type TaskHolder = Pick<RecordState, 'status' | 'unitId'>;

const TRANSITIONS: Record<
  TaskAction,
  {from: readonly TaskState[]; to: TaskState}
> = {
  done: {from: ['open'], to: 'done'},
  reopen: {from: ['done', 'cancelled'], to: 'open'},
  redate: {from: ['open'], to: 'open'},
  reassign: {from: ['open'], to: 'open'},
  cancel: {from: ['open'], to: 'cancelled'},
};

/** Whether the person may add tasks to the record, and change those that it has. */
export function canManageTasks(
  chart: OrgChart,
  person: RoleHolder,
  record: TaskHolder,
): boolean {
  return (
    OPEN_STATUSES.includes(record.status) &&
    mayRespond(chart, person, record.unitId)
  );
}

/** The rule behind both the app's buttons and the server's answer. `record` is null for someone who cannot read it. */
export function allowedTaskActions(
  chart: OrgChart,
  person: RoleHolder,
  task: TaskTerms,
  record: TaskHolder | null,
): TaskAction[] {
  const manages = record !== null && canManageTasks(chart, person, record);
  return TASK_ACTIONS.filter(
    action =>
      TRANSITIONS[action].from.includes(task.state) &&
      (manages || (action === 'done' && task.ownerId === person.id)),
  );
}

/** The task after an allowed change. Whatever leaves it open may also name a new owner or day. */
export function applyTaskChange<Terms extends TaskTerms>(
  task: Terms,
  change: {action: TaskAction; ownerId?: string | null; dueOn?: string | null},
): Terms {
  const state = TRANSITIONS[change.action].to;
  if (state !== 'open') return {...task, state};
  return {
    ...task,
    state,
    ownerId: change.ownerId ?? task.ownerId,
    dueOn: change.dueOn ?? task.dueOn,
  };
}

/** `today` is the organisation's day. */
export function isTaskOverdue(
  {state, dueOn}: Pick<TaskTerms, 'state' | 'dueOn'>,
  today: string,
): boolean {
  return state === 'open' && dueOn < today;
}
