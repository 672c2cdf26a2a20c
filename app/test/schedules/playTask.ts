import {randomUUID} from 'node:crypto';
import type {Submission, Task, TaskAction} from '@crewline/domain';
import type {MemberParts} from '../../src/core/workspace';
import type {DraftEditor} from '../../src/core/outbox/drafts/draftEditor';
import {idsIn} from '../../src/core/outbox/storage/imageIds';
import type {RunningApp} from '../support/runningApp';
import {markDone, noteOn} from '../support/taskNotes';
import type {TaskStep} from './schedule';

/** One task, on a record of its own. */
export interface PlayedTask {
  record: Submission;
  byId: string;
  /** What the screen said was saved, in order. */
  confirmed: ('add' | TaskAction | 'close')[];
  /** Known once adding it was confirmed. */
  task?: Task;
  done?: {note: unknown; images: Buffer[]};
}

export async function finishTask(
  played: PlayedTask,
  editor: DraftEditor,
  {outbox}: MemberParts,
  {disk}: RunningApp,
): Promise<void> {
  const {note, photos} = editor.get().draft.inputs;
  const isNew = !played.confirmed.includes('done');
  if (isNew)
    played.done = {note, images: idsIn(photos).map(id => disk.files.get(id)!)};
  await markDone(outbox, played.task!, editor);
  if (isNew) played.confirmed.push('done');
}

/** Someone gives themselves a task, changes it, does it and closes its record, without waiting for the server. */
export async function playTask(
  {changes}: TaskStep,
  played: PlayedTask,
  photos: Buffer[],
  parts: MemberParts,
  app: RunningApp,
): Promise<void> {
  const {record, byId, confirmed} = played;
  const {outbox} = parts;
  const terms = {
    text: randomUUID(),
    owner: {id: byId, name: 'Me'},
    dueOn: '2090-01-01',
  };
  const id = await outbox.addTask(record, terms);
  const {unitId, updatedAt} = record;
  const task = {
    id,
    text: terms.text,
    record,
    unitId,
    updatedAt,
  } as unknown as Task;
  played.task = task;
  confirmed.push('add');

  for (const action of changes) {
    await outbox.changeTask(task, action, {dueOn: '2090-02-02'});
    confirmed.push(action);
  }
  const editor = noteOn(parts, task);
  editor.setInput('note', randomUUID());
  for (const photo of photos) await app.attach(editor, 'photos', photo);
  await finishTask(played, editor, parts, app);
  await outbox.act(record, 'close');
  confirmed.push('close');
}
