import {fieldSchema, type Task} from '@crewline/domain';
import type {FormCopy} from '../storage/format';
import type {Drafts} from './createDrafts';
import type {DraftEditor} from './draftEditor';

/** The note with which a task will be marked done. It is a draft of two questions, so it and its photos are kept as a report's are. */
export function openTaskNote(
  drafts: Drafts,
  {id, text, unitId, record}: Task,
  labels: Record<'note' | 'photos', string>,
): DraftEditor {
  const begun = drafts.get().drafts.find(({taskId}) => taskId === id);
  if (begun) return drafts.edit(begun);
  const form: FormCopy = {
    id,
    version: 0,
    name: text,
    description: '',
    unitIds: [],
    sendToUnitId: record?.confidential ? unitId : null,
    defaultPriority: 'low',
    fields: [
      fieldSchema.parse({key: 'note', type: 'longText', label: labels.note}),
      fieldSchema.parse({key: 'photos', type: 'photo', label: labels.photos}),
    ],
  };
  return drafts.start(form, unitId, id);
}
