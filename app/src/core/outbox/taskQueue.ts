import type {Answers, Submission, Task, TaskAction} from '@crewline/domain';
import {sameJson} from '../../api/json';
import {ignore} from '../../api/store';
import {filesOf, summaryOf, type OutboxItem} from './commands';
import {recordLabelSchema, taskLabelSchema} from './commands/command';
import type {OwnerLabel} from './commands/task';
import type {QueuedTaskChange} from './commands/taskChange';
import type {Draft, Envelope} from './storage/format';
import {idsIn} from './storage/imageIds';
import type {MemberStorage} from './storage/memberStorage';

type Holder = Pick<
  Submission,
  keyof NonNullable<Task['record']> | 'originUnitId' | 'originUnitName'
>;
type Target = Pick<Task, 'id' | 'text' | 'dueOn' | 'record' | 'updatedAt'>;
type Change = Partial<Pick<QueuedTaskChange, 'note' | 'owner' | 'dueOn'>>;

/** `task` is the task as the person saw it. */
export interface TaskQueue {
  addTask(
    record: Holder,
    task: {text: string; owner: OwnerLabel; dueOn: string},
  ): Promise<string>;
  changeTask(
    task: Target,
    action: TaskAction,
    change?: Change,
  ): Promise<string>;
  /** Marks it done, with the `note` and `photos` of a draft. */
  finishTask(task: Target, draft: Draft, answers: Answers): Promise<string>;
}

export function createTaskQueue(
  {items, dropLeftoverDraft}: MemberStorage,
  nextEnvelope: () => Promise<Envelope>,
  add: (item: OutboxItem) => Promise<string>,
): TaskQueue {
  async function changeOf(
    task: Target,
    action: TaskAction,
    {note, owner, dueOn}: Change = {},
  ): Promise<QueuedTaskChange> {
    const {id, text, record, updatedAt} = task;
    return {
      ...(await nextEnvelope()),
      kind: 'taskChange',
      record: recordLabelSchema.parse(
        record ?? {id, templateName: text, priority: 'low'},
      ),
      task: taskLabelSchema.parse(task),
      seenAt: updatedAt,
      action,
      note: note?.trim() || null,
      fileIds: [],
      uploads: {},
      owner,
      // A day that was left alone must not undo someone else's new one.
      dueOn: action === 'reassign' && dueOn === task.dueOn ? undefined : dueOn,
    };
  }

  return {
    async addTask(holder, task) {
      const record = recordLabelSchema.parse(holder);
      const {status, unitId, confidential, originUnitId, originUnitName} =
        holder;
      return add({
        ...(await nextEnvelope()),
        ...task,
        kind: 'task',
        record,
        place: {
          unitId: originUnitId,
          unitName: originUnitName,
          record: {...record, status, unitId, confidential},
        },
      });
    },
    changeTask: async (...change) => add(await changeOf(...change)),
    async finishTask(task, draft, {note, photos}) {
      const item: QueuedTaskChange = {
        ...(await changeOf(task, 'done', {note: note as string | undefined})),
        fileIds: idsIn(photos),
        draftRevision: draft.revision,
      };
      const fromDraft = {...item, id: draft.id};
      const held = await items.change(draft.id, stored =>
        stored ? undefined : fromDraft,
      );
      const contentOf = (one: OutboxItem): unknown => [
        summaryOf(one).words,
        filesOf(one),
      ];
      // A queued note is frozen, so other words from a second tab go as a note of their own.
      const isSame = held && sameJson(contentOf(held), contentOf(item));
      const id = isSame ? draft.id : await add(item);
      await dropLeftoverDraft(fromDraft).catch(ignore);
      return id;
    },
  };
}
