import {
  NEWS_CHANNELS,
  taskEventMessages,
  type TaskMessageKind,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import {sendSignals} from '../../db/signals';
import {
  timeOfChange,
  withWaiting,
  type SubmissionRow,
  type TaskEventRow,
  type TaskRow,
} from '../../records';
import type {Review} from '../chase/review';
import {recordSignal, taskSignal} from '../occasions';

/** Whether a failure stays off the admins' list: a missed push is usual, and a confidential record is not theirs to know of. */
export function isUnlisted(confidential: unknown): RawBuilder<boolean> {
  return sql`(channel = 'push' or ${confidential})`;
}

export type NewTaskEvent = Pick<TaskEventRow, 'id' | 'action' | 'byMemberId'> &
  Partial<Pick<TaskEventRow, 'note' | 'photoKeys' | 'late'>>;

/** A task, less what storing it works out. */
type TaskContent = Pick<
  TaskRow,
  'id' | 'text' | 'state' | 'ownerId' | 'givenById' | 'dueOn'
>;

async function queueMessages(
  {transaction, record, now}: Review,
  taskId: string,
  messages: {memberId: string; kind: TaskMessageKind}[],
): Promise<void> {
  if (messages.length === 0) return;
  await sql`
    insert into deliveries (id, org_id, task_id, member_id, kind, channel, priority, occasion, at, due_at, dismissed)
    select gen_random_uuid(), ${record.orgId}, ${taskId}, "memberId", kind, channel, 'low',
      (select count(*) from task_events where task_id = ${taskId}), ${now}, ${now}, ${isUnlisted(record.confidential)}
    from json_to_recordset(${JSON.stringify(messages)}) as message ("memberId" uuid, kind text),
      unnest(${NEWS_CHANNELS}::text[]) channel`.execute(transaction);
}

function rowOf(
  record: SubmissionRow,
  before: TaskRow | null,
  {id, text, state, ownerId, givenById, dueOn}: TaskContent,
  at: string,
): TaskRow {
  // A new owner does not stop an overdue task's climb.
  const goesOn = before?.state === 'open' && before.dueOn === dueOn;
  return {
    ...{id, text, state, ownerId, givenById, dueOn},
    orgId: record.orgId,
    submissionId: record.id,
    originUnitId: record.originUnitId,
    unitId: record.unitId,
    createdAt: before?.createdAt ?? at,
    updatedAt: at,
    remindedAt: goesOn ? before.remindedAt : at,
    overdueSteps: goesOn ? before.overdueSteps : 0,
  };
}

/** Stores an event with the task as it leaves it, tells those concerned, and gives the record. `before` is null for a new task. */
export async function storeTaskEvent(
  review: Review,
  before: TaskRow | null,
  after: TaskContent,
  happened: NewTaskEvent,
): Promise<SubmissionRow> {
  const {transaction, directory, record, now} = review;
  const at = timeOfChange(record, now).toISOString();
  const task = rowOf(record, before, after, at);
  const {id: taskId, ownerId, dueOn} = task;
  const event = {
    ...{note: null, photoKeys: [], late: false},
    ...happened,
    ...{taskId, ownerId, dueOn, at},
  };
  await (
    before
      ? transaction.updateTable('tasks').set(task).where('id', '=', taskId)
      : transaction.insertInto('tasks').values(task)
  ).execute();
  await transaction.insertInto('taskEvents').values(event).execute();

  await queueMessages(
    review,
    taskId,
    taskEventMessages(directory, withWaiting(record), before, task, event),
  );
  await sendSignals(transaction, [
    recordSignal('submission.tasks', record),
    taskSignal(taskId, [ownerId, before?.ownerId ?? ownerId], record),
  ]);

  const opened =
    Number(task.state === 'open') - Number(before?.state === 'open');
  return transaction
    .updateTable('submissions')
    .set({updatedAt: at, openTasks: record.openTasks + opened})
    .where('id', '=', record.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
