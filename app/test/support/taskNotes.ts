import {checkAnswers, type Task} from '@crewline/domain';
import type {Outbox} from '../../src/core/outbox/createOutbox';
import type {DraftEditor} from '../../src/core/outbox/drafts/draftEditor';
import {openTaskNote} from '../../src/core/outbox/drafts/taskNote';
import type {MemberParts} from '../../src/core/workspace';

export function noteOn({drafts}: MemberParts, task: Task): DraftEditor {
  return openTaskNote(drafts, task, {note: 'What was done?', photos: 'Photos'});
}

export function markDone(
  outbox: Outbox,
  task: Task,
  editor: DraftEditor,
): Promise<unknown> {
  return editor.submit(checkAnswers, (draft, answers) =>
    outbox.finishTask(task, draft, answers),
  );
}
