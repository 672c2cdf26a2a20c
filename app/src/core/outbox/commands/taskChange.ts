import {
  allowedTaskActions,
  applyTaskChange,
  TASK_ACTIONS,
  type TaskAction,
} from '@crewline/domain';
import * as z from 'zod';
import type {ShownTask, Viewer} from '../../shownRecord';
import {withSmallCopies, type HeldImage} from '../storage/imageIds';
import {
  hasEvent,
  responseSchema,
  seenAtOf,
  taskLabelSchema,
  type Command,
  type SendParts,
} from './command';
import type {QueuedPhotos} from './photos';
import {ownerLabelSchema, taskNews, withMyEvent, withOpenTasks} from './task';
import {fullSizesOf, sendWithImages} from './withImages';

/** `seenAt` is the task's. For an owner who cannot read the record, the task stands in as `record` too. */
const schema = responseSchema.extend({
  kind: z.literal('taskChange'),
  task: taskLabelSchema,
  action: z.enum(TASK_ACTIONS),
  note: z.string().nullable(),
  owner: ownerLabelSchema.optional(),
  dueOn: z.string().optional(),
  /** Its photos. */
  fileIds: z.array(z.string()),
  /** Media keys of those that are done, by file id. */
  uploads: z.record(z.string(), z.string()),
  /** A draft of this id and revision is a leftover of its note. */
  draftRevision: z.number().optional(),
});
export type QueuedTaskChange = z.infer<typeof schema>;

const MORE_OPEN: Record<TaskAction, number> = {
  done: -1,
  cancel: -1,
  reopen: 1,
  redate: 0,
  reassign: 0,
};

function imagesOf({fileIds}: QueuedTaskChange): HeldImage[] {
  return fileIds.map(fileId => ({
    fileId,
    fieldKey: 'photoKeys',
    type: 'image/jpeg',
  }));
}

function send(
  item: QueuedTaskChange,
  parts: SendParts<QueuedTaskChange>,
): Promise<unknown> {
  const {id, task, action, note, owner, dueOn, fileIds, uploads} = item;
  const path = `/tasks/${task.id}`;
  return sendWithImages(
    {
      images: imagesOf(item),
      uploads,
      request: keyOf =>
        parts.api.post(z.unknown(), `${path}/events`, {
          id,
          action,
          note,
          ownerId: owner?.id,
          dueOn,
          photoKeys: fileIds.map(keyOf),
          seenAt: seenAtOf(item),
        }),
      async findArrival() {
        const reply = await parts.api.get({schema: z.unknown(), path});
        return hasEvent(reply, id) && reply;
      },
    },
    parts,
  );
}

/** Of those that the task has moved past, only `done` still joins its history. */
function showTask(
  item: QueuedTaskChange,
  held: ShownTask | undefined,
  viewer: Viewer,
): ShownTask | undefined {
  const {id, action, note, owner, dueOn, fileIds, attention} = item;
  const {me, chart} = viewer;
  if (!held || !chart || attention || hasEvent(held, id)) return held;
  const self = {id: me.memberId, roles: me.roles};
  const event = {action, note, photoKeys: fileIds};
  if (!allowedTaskActions(chart, self, held, held.record).includes(action)) {
    return action === 'done'
      ? withMyEvent(held, item, viewer, {...event, late: true})
      : held;
  }
  const after = {
    ...applyTaskChange(held, {action, ownerId: owner?.id, dueOn}),
    ...(owner &&
      owner.id !== held.ownerId && {
        ownerName: owner.name,
        givenById: me.memberId,
        givenByName: me.name,
      }),
  };
  return withMyEvent(after, item, viewer, event);
}

export const taskChange: Command<
  QueuedTaskChange,
  `${TaskAction}Task`,
  QueuedPhotos
> = {
  schema,
  goesFirst: false,
  lane: ({fileIds}) => (fileIds.length > 0 ? 'pictures' : 'words'),
  summary: ({record, task, action, note}) => ({
    record,
    task,
    name: `${action}Task`,
    words: note,
  }),
  files: ({fileIds}) => withSmallCopies(fileIds),
  without: (item, fileIds) => ({
    ...item,
    fileIds: item.fileIds.filter(id => !fileIds.includes(id)),
  }),
  send,
  isReceipt: hasEvent,
  sequel: (item, parts) =>
    fullSizesOf(item, taskChange.summary(item), imagesOf(item), parts),
  again: item => ({...item, uploads: {}}),
  news: taskNews,
  show: (item, record) => withOpenTasks(record, item, MORE_OPEN[item.action]),
  showTask,
};
