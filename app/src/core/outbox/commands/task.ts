import {
  OPEN_STATUSES,
  taskDetailSchema,
  type TaskDetail,
} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../../api/http/loose';
import type {
  ShownRecord,
  ShownTask,
  ShownTaskEvent,
  Viewer,
} from '../../shownRecord';
import type {Envelope} from '../storage/format';
import {hasId, responseSchema, type Command} from './command';

export const ownerLabelSchema = z.object({id: z.string(), name: z.string()});
export type OwnerLabel = z.infer<typeof ownerLabelSchema>;

/** Its id is also the task's. */
const schema = responseSchema.extend({
  kind: z.literal('task'),
  text: z.string(),
  owner: ownerLabelSchema,
  dueOn: z.string(),
  /** What the task shows of its record until the server has it. */
  place: loose(
    taskDetailSchema.pick({unitId: true, unitName: true, record: true}),
  ),
});
export type QueuedTask = z.infer<typeof schema>;

export function taskNews(_item: unknown, reply: unknown): {task?: TaskDetail} {
  return {task: loose(taskDetailSchema).safeParse(reply).data};
}

export function withOpenTasks(
  record: ShownRecord | undefined,
  {attention}: Envelope,
  more: number,
): ShownRecord | undefined {
  const isOpen = OPEN_STATUSES.some(status => status === record?.status);
  if (!record || !isOpen || attention || more === 0) return record;
  return {...record, openTasks: Math.max(0, (record.openTasks ?? 0) + more)};
}

/** `task` is as the change leaves it. */
export function withMyEvent(
  task: ShownTask,
  {id, queuedAt}: Envelope,
  {me}: Viewer,
  event: Pick<ShownTaskEvent, 'action'> & Partial<ShownTaskEvent>,
): ShownTask {
  const {ownerId, ownerName, dueOn} = task;
  const mine: ShownTaskEvent = {
    id,
    byMemberId: me.memberId,
    byName: me.name,
    at: queuedAt,
    note: null,
    photoKeys: [],
    ownerId,
    ownerName,
    dueOn,
    late: false,
    unsent: true,
    ...event,
  };
  return {...task, events: [...task.events, mine], unsent: true};
}

function queuedAsTask(item: QueuedTask, viewer: Viewer): ShownTask {
  const {id, text, owner, dueOn, place, queuedAt} = item;
  const added: ShownTask = {
    ...place,
    id,
    text,
    state: 'open',
    dueOn,
    ownerId: owner.id,
    ownerName: owner.name,
    givenById: viewer.me.memberId,
    givenByName: viewer.me.name,
    createdAt: queuedAt,
    updatedAt: queuedAt,
    events: [],
    smallCopies: [],
  };
  return withMyEvent(added, item, viewer, {action: 'add'});
}

export const task: Command<QueuedTask, 'addTask'> = {
  schema,
  goesFirst: true,
  summary: ({id, record, text}) => ({
    record,
    task: {id, text},
    name: 'addTask',
    words: null,
  }),
  send: ({id, record, text, owner, dueOn}, {api}) =>
    api.put(z.unknown(), `/submissions/${record.id}/tasks/${id}`, {
      text,
      ownerId: owner.id,
      dueOn,
    }),
  isReceipt: hasId,
  again: item => item,
  news: taskNews,
  show: (item, record) => withOpenTasks(record, item, 1),
  // After a lost reply the server has it too.
  showTask: (item, held, viewer) =>
    held ?? (item.attention ? undefined : queuedAsTask(item, viewer)),
};
