import {addDays, dayIn, instantIn} from '../days';
import {LIMITS} from '../limits';
import type {OrgChart} from '../orgChart';
import {isSerious} from '../priority';
import {covers, holdersAtOrAbove, mayRespond, RESPONDING_ROLES} from '../scope';
import {OPEN_STATUSES, type RecordState} from '../status';
import type {Member, Organisation} from '../wire/organisations';
import {chaseLevels} from './chase';
import type {Chain} from './recipients';

/** On the organisation's clocks. What a stopped server missed goes when it is back, but never at night. */
const REMINDING_HOURS = {from: 7, until: 18};
const OVERDUE_DAYS = 3;
export const QUIET_DAYS = 7;

type Setup = Chain & {organisation: Pick<Organisation, 'timeZone'>};

/** How far the reminders of one thing have got. */
export interface Reminded {
  /** The latest reminder, or else when the count began. */
  atMs: number;
  /** How often it has been called overdue, or quiet. */
  steps: number;
}

export interface OpenTask {
  id: string;
  ownerId: string;
  givenById: string;
  dueOn: string;
  reminded: Reminded;
}

export interface FollowedRecord extends RecordState {
  updatedAt: string;
  tasks: readonly OpenTask[];
  /** It waits, and is not chased. */
  isDormant: boolean;
  /** Null while its quiet days were not being counted. */
  quiet: Reminded | null;
}

export interface FollowUpPlan {
  /** What happens to tasks with nobody acting. */
  changes: {taskId: string; action: 'cancel' | 'return'; ownerId: string}[];
  /** For this morning's messages. With no task, the record is quiet or dormant. */
  reminders: {memberId: string; taskId: string | null}[];
  /** These two are as the plan leaves them. */
  tasks: OpenTask[];
  quiet: Reminded | null;
  /** When to ask again, if nothing happens first. */
  lookAgainMs: number | null;
}

function actsOn(
  chart: OrgChart<Member>,
  {unitId}: RecordState,
): (person: Member | undefined) => person is Member {
  return (person): person is Member =>
    person !== undefined && person.active && mayRespond(chart, person, unitId);
}

/** Who answers for a task: its record's handler, or else whoever gave it, or else the nearest who may act. */
export function taskKeepers(
  chain: Chain,
  record: RecordState,
  givenById: string | null = null,
): Member[] {
  const {chart} = chain;
  const acts = actsOn(chart, record);
  const named = [record.handlerId, givenById]
    .map(id => (id ? chart.person(id) : undefined))
    .find(acts);
  if (named) return [named];
  const levels = chaseLevels(chain, record).map(one => one.people.filter(acts));
  return levels.find(people => people.length > 0) ?? [];
}

/** The keepers, and for each step one more level above them. The admins come after the top. */
function climb(
  chain: Chain,
  record: RecordState,
  steps: number,
  task?: OpenTask,
): string[] {
  const {chart} = chain;
  const keepers = taskKeepers(chain, record, task?.givenById);
  const told = new Set(keepers.map(({id}) => id));
  if (task) told.add(task.ownerId);

  const above = chaseLevels(chain, record)
    .filter(
      ({unit}) =>
        unit &&
        !keepers.some(one => covers(chart, one, unit.id, RESPONDING_ROLES)),
    )
    .map(({people}) => people);
  let left = steps;
  for (const people of [
    ...above,
    holdersAtOrAbove(chart, record.unitId, ['admin']),
  ]) {
    if (left <= 0 && told.size > 0) break;
    if (people.some(({id}) => !told.has(id))) left--;
    for (const {id} of people) told.add(id);
  }
  return [...told];
}

function morningOf(timeZone: string, day: string): number {
  return instantIn(timeZone, day, REMINDING_HOURS.from);
}

function firstMorningAfter(timeZone: string, atMs: number): string {
  const day = dayIn(timeZone, atMs);
  return morningOf(timeZone, day) > atMs ? day : addDays(day, 1);
}

/** The first moment, from now on, at which that day's reminder may go. */
function timeFor(timeZone: string, day: string, nowMs: number): number {
  const today = dayIn(timeZone, nowMs);
  if (day > today) return morningOf(timeZone, day);
  return nowMs < instantIn(timeZone, today, REMINDING_HOURS.until)
    ? Math.max(nowMs, morningOf(timeZone, today))
    : morningOf(timeZone, addDays(today, 1));
}

function nextTaskDay(timeZone: string, {dueOn, reminded}: OpenTask): string {
  if (reminded.steps > 0)
    return addDays(dayIn(timeZone, reminded.atMs), OVERDUE_DAYS);
  const first = firstMorningAfter(timeZone, reminded.atMs);
  if (first < dueOn) return addDays(dueOn, -1);
  return first > dueOn ? first : addDays(dueOn, 1);
}

/** A record that nobody has is as pressing as an overdue task. */
function nextQuietDay(
  timeZone: string,
  {waiting}: RecordState,
  {atMs, steps}: Reminded,
): string {
  return steps > 0
    ? addDays(dayIn(timeZone, atMs), waiting ? OVERDUE_DAYS : QUIET_DAYS)
    : addDays(firstMorningAfter(timeZone, atMs), waiting ? 0 : QUIET_DAYS);
}

/** When the record itself is next in a morning message, and whose. */
export function nextQuietReminder(
  setup: Setup,
  record: RecordState,
  quiet: Reminded,
  nowMs: number,
): {atMs: number; memberIds: string[]} {
  const {timeZone} = setup.organisation;
  return {
    atMs: timeFor(timeZone, nextQuietDay(timeZone, record, quiet), nowMs),
    memberIds: climb(setup, record, quiet.steps),
  };
}

/** False for a time that a fast clock left. */
export function hasCome(atMs: number, nowMs: number): boolean {
  return atMs <= nowMs + LIMITS.futureToleranceMs;
}

/** A record that was not being watched starts its count now, however old it is. */
function quietOf(record: FollowedRecord, nowMs: number): Reminded | null {
  const {priority, waiting, tasks, quiet} = record;
  if (!isSerious(priority)) return null;
  const counted =
    quiet && hasCome(quiet.atMs, nowMs) ? quiet : {atMs: nowMs, steps: 0};
  // As in a chase, only a response stops the climb.
  if (record.isDormant) return counted;
  if (waiting || tasks.length > 0) return null;
  const changedMs = Date.parse(record.updatedAt);
  return changedMs > counted.atMs && hasCome(changedMs, nowMs)
    ? {atMs: changedMs, steps: 0}
    : counted;
}

/**
 * What is due for a record's tasks, or for a serious record that is quiet or dormant. It keeps one
 * rule: an open task has an active owner and a next reminder.
 */
export function planFollowUp(
  setup: Setup,
  record: FollowedRecord,
  nowMs: number,
): FollowUpPlan {
  const plan: FollowUpPlan = {
    changes: [],
    reminders: [],
    tasks: [],
    quiet: null,
    lookAgainMs: null,
  };
  if (!OPEN_STATUSES.includes(record.status)) {
    for (const {id: taskId, ownerId} of record.tasks)
      plan.changes.push({taskId, action: 'cancel', ownerId});
    return plan;
  }

  const {timeZone} = setup.organisation;
  const isDue = (day: string): boolean =>
    timeFor(timeZone, day, nowMs) === nowMs;
  function lookAgainOn(day: string): void {
    const atMs = timeFor(timeZone, day, nowMs);
    plan.lookAgainMs = Math.min(plan.lookAgainMs ?? atMs, atMs);
  }
  function remind(memberIds: string[], taskId: string | null): void {
    plan.reminders.push(...memberIds.map(memberId => ({memberId, taskId})));
  }

  for (const found of record.tasks) {
    const task = {...found};
    const hasLeft = setup.chart.person(task.ownerId)?.active === false;
    const [keeper] = hasLeft ? taskKeepers(setup, record, task.givenById) : [];
    if (keeper) {
      task.ownerId = keeper.id;
      plan.changes.push({
        taskId: task.id,
        action: 'return',
        ownerId: keeper.id,
      });
    }

    const isOverdue = task.dueOn < dayIn(timeZone, nowMs);
    if (!hasCome(task.reminded.atMs, nowMs))
      task.reminded = {atMs: nowMs, steps: 0};
    if (isDue(nextTaskDay(timeZone, task))) {
      const {steps} = task.reminded;
      remind(
        isOverdue ? climb(setup, record, steps, task) : [task.ownerId],
        task.id,
      );
      task.reminded = {atMs: nowMs, steps: isOverdue ? steps + 1 : 0};
    }
    lookAgainOn(nextTaskDay(timeZone, task));
    plan.tasks.push(task);
  }

  plan.quiet = quietOf(record, nowMs);
  if (plan.quiet && isDue(nextQuietDay(timeZone, record, plan.quiet))) {
    remind(climb(setup, record, plan.quiet.steps), null);
    plan.quiet = {atMs: nowMs, steps: plan.quiet.steps + 1};
  }
  if (plan.quiet) lookAgainOn(nextQuietDay(timeZone, record, plan.quiet));
  return plan;
}
