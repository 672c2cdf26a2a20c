import {addDays} from '../days';
import type {OrgChart, RoleHolder} from '../orgChart';
import {canRead} from '../scope';
import {OPEN_STATUSES, type RecordState} from '../status';
import {isTaskOverdue, type TaskTerms} from '../tasks';
import type {TaskEvent} from '../wire/tasks';
import {hasCome, taskKeepers} from './followUp';
import type {Chain} from './recipients';

export type TaskMessageKind =
  | 'taskGiven'
  | 'taskReturned'
  | 'taskReopened'
  | 'taskRedated'
  | 'taskEnded'
  | 'taskDone'
  | 'taskNote';

function isToDo(task: TaskTerms | null, memberId: string): boolean {
  return task?.state === 'open' && task.ownerId === memberId;
}

/** Who is told of an event at once. Nobody is told what they did themselves. `before` is null for a new task. */
export function taskEventMessages(
  chain: Chain,
  record: RecordState,
  before: TaskTerms | null,
  after: TaskTerms & {givenById: string},
  {action, byMemberId, late, note, photoKeys}: Omit<TaskEvent, `${string}Name`>,
): {memberId: string; kind: TaskMessageKind}[] {
  const told = new Map<string, TaskMessageKind>();
  const {ownerId} = after;
  if (before?.state === 'open' && !isToDo(after, before.ownerId))
    told.set(before.ownerId, 'taskEnded');

  if (after.state === 'open') {
    if (before?.ownerId !== ownerId)
      told.set(ownerId, action === 'return' ? 'taskReturned' : 'taskGiven');
    else if (before.state !== 'open') told.set(ownerId, 'taskReopened');
    else if (before.dueOn !== after.dueOn) told.set(ownerId, 'taskRedated');
  }
  if (action === 'done' && (!late || note || photoKeys.length > 0))
    for (const {id} of taskKeepers(chain, record, after.givenById))
      told.set(id, late ? 'taskNote' : 'taskDone');

  return [...told]
    .filter(([id]) => id !== byMemberId && chain.chart.person(id)?.active)
    .map(([memberId, kind]) => ({memberId, kind}));
}

/** Whether what the message says is still so, and still theirs to know. */
export function isTaskMessageNeeded(
  chart: OrgChart,
  member: RoleHolder,
  kind: TaskMessageKind,
  task: TaskTerms,
  record: RecordState,
): boolean {
  if (kind === 'taskNote') return canRead(chart, member, record);
  if (kind === 'taskDone')
    return (
      task.state === 'done' &&
      OPEN_STATUSES.includes(record.status) &&
      canRead(chart, member, record)
    );
  return isToDo(task, member.id) !== (kind === 'taskEnded');
}

/** The most pressing first. */
export const REMINDER_KINDS = [
  'waiting',
  'overdue',
  'dueToday',
  'dueTomorrow',
  'quiet',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** What there is to say now of something that was planned for the member's morning message at `plannedAt`, or null. */
export function reminderKindOf(
  chart: OrgChart,
  member: RoleHolder,
  subject: {
    task: TaskTerms | null;
    record: RecordState & {updatedAt: string};
    plannedAt: string;
  },
  today: string,
  nowMs: number,
): ReminderKind | null {
  const {task, record, plannedAt} = subject;
  const isTheirs = isToDo(task, member.id);
  if (!isTheirs && !canRead(chart, member, record)) return null;
  if (!task) {
    const changedMs = Date.parse(record.updatedAt);
    if (changedMs >= Date.parse(plannedAt) && hasCome(changedMs, nowMs))
      return null;
    return record.waiting ? 'waiting' : 'quiet';
  }
  if (isTaskOverdue(task, today)) return 'overdue';
  if (!isTheirs || task.dueOn > addDays(today, 1)) return null;
  return task.dueOn === today ? 'dueToday' : 'dueTomorrow';
}
