import {randomUUID} from 'node:crypto';
import type {NewTask, TaskAction, TaskChange} from '@crewline/domain';
import {ok, type Reply} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';

export function giveTask(
  by: TestPerson,
  record: {id: string},
  owner: {id: string},
  {id = randomUUID(), ...more}: Partial<NewTask> & {id?: string} = {},
): Promise<Reply> {
  return by.org.put(`/submissions/${record.id}/tasks/${id}`, {
    text: 'Fit a guard',
    ownerId: owner.id,
    dueOn: '2040-01-06',
    ...more,
  });
}

/** Changes the task as the person last saw it. */
export function changeTask(
  by: TestPerson,
  task: {id: string; updatedAt?: string},
  action: TaskAction,
  more: Partial<TaskChange> = {},
): Promise<Reply> {
  return by.org.post(`/tasks/${task.id}/events`, {
    id: randomUUID(),
    action,
    seenAt: task.updatedAt,
    ...more,
  });
}

export async function deactivate(
  {admin}: {admin: TestPerson},
  {id}: TestPerson,
): Promise<void> {
  await ok(admin.org.patch(`/members/${id}`, {active: false}));
}
