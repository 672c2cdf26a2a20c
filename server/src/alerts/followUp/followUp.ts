import {
  dayIn,
  planFollowUp,
  type FollowedRecord,
  type FollowUpPlan,
  type OpenTask,
} from '@crewline/domain';
import {sql} from 'kysely';
import {withWaiting, type SubmissionRow, type TaskRow} from '../../records';
import type {Review} from '../chase/review';
import {storeTaskEvent} from './taskEvents';

async function readOpenTasks({
  transaction,
  record,
}: Review): Promise<TaskRow[]> {
  if (record.openTasks === 0) return [];
  return transaction
    .selectFrom('tasks')
    .selectAll()
    .where('submissionId', '=', record.id)
    .where('state', '=', 'open')
    .orderBy('createdAt')
    .execute();
}

function asOpenTask(row: TaskRow): OpenTask {
  const reminded = {atMs: Date.parse(row.remindedAt), steps: row.overdueSteps};
  return {...row, reminded};
}

/** Notes how far each task's reminders have got, and where its record now is. */
async function updateTasks(
  {transaction, record}: Review,
  {tasks}: FollowUpPlan,
): Promise<void> {
  if (tasks.length === 0) return;
  const planned = tasks.map(({id, reminded: {atMs, steps}}) => ({
    id,
    at: new Date(atMs),
    steps,
  }));
  await sql`
    update tasks set reminded_at = at, overdue_steps = steps, unit_id = ${record.unitId}
    from json_to_recordset(${JSON.stringify(planned)}) as planned (id uuid, at timestamptz, steps integer)
    where submission_id = ${record.id} and tasks.id = planned.id
      and (reminded_at, overdue_steps, unit_id) <> (at, steps, ${record.unitId})`.execute(
    transaction,
  );
}

async function storeReminders(
  {transaction, directory, record, now}: Review,
  {reminders}: FollowUpPlan,
): Promise<void> {
  if (reminders.length === 0) return;
  const today = dayIn(directory.organisation.timeZone, now.getTime());
  await sql`
    insert into reminders (org_id, submission_id, member_id, task_id, at, day)
    select ${record.orgId}, ${record.id}, "memberId", "taskId", ${now}, ${today}
    from json_to_recordset(${JSON.stringify(reminders)}) as planned ("memberId" uuid, "taskId" uuid)
    on conflict do nothing`.execute(transaction);
}

/** Asks `planFollowUp` what is due for a record, and carries it out. Setting the timer is left to the review. */
export async function followUp(
  review: Review,
  soFar: Pick<FollowedRecord, 'quiet' | 'isDormant'>,
): Promise<{record: SubmissionRow; plan: FollowUpPlan}> {
  let {record} = review;
  const tasks = await readOpenTasks(review);
  const plan = planFollowUp(
    review.directory,
    {...withWaiting(record), ...soFar, tasks: tasks.map(asOpenTask)},
    review.now.getTime(),
  );

  for (const task of tasks) {
    const change = plan.changes.find(({taskId}) => taskId === task.id);
    if (!change) continue;
    const {action, ownerId} = change;
    record = await storeTaskEvent(
      {...review, record},
      task,
      {...task, ownerId, state: action === 'cancel' ? 'cancelled' : 'open'},
      {id: crypto.randomUUID(), action, byMemberId: null},
    );
  }
  await updateTasks(review, plan);
  await storeReminders(review, plan);
  return {record, plan};
}
