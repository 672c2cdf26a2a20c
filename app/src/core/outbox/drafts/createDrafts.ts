import type {Watched} from '../../../api/store';
import type {Queue} from '../queue';
import {createSnapshot} from '../snapshot';
import {formCopySchema, type Draft, type FormCopy} from '../storage/format';
import {
  filesOfDraft,
  type MemberStorage,
  type OutboxParts,
} from '../storage/memberStorage';
import type {Damaged, LoadStatus} from '../../collection';
import {createDraftEditor, type DraftEditor} from './draftEditor';
import {createWorkingCopy} from './workingCopy';

export interface DraftsView {
  status: LoadStatus;
  /** The last edited first. */
  drafts: Draft[];
  damaged: Damaged[];
}

export interface Drafts extends Watched<DraftsView> {
  /** Nothing is stored until something is entered. */
  start(form: FormCopy, unitId: string, taskId?: string): DraftEditor;
  /** A draft that was left with answers under way gets the same editor again. */
  edit(draft: Draft): DraftEditor;
  /** Takes a damaged one too. */
  discard(id: string): Promise<void>;
  /** Reads storage again. */
  reload(): Promise<void>;
}

export function createDrafts(
  parts: OutboxParts,
  storage: MemberStorage,
  queue: Queue['report'],
): Drafts {
  const {runtime, now} = parts;
  const collection = storage.drafts;
  const view = createSnapshot<DraftsView>(runtime, () => ({
    status: collection.status.get(),
    drafts: collection
      .all()
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    damaged: collection.damaged(),
  }));
  collection.onChange(view.outdate);
  collection.status.subscribe(view.outdate);

  async function remove(id: string): Promise<void> {
    const draft = await collection.read(id);
    await collection.change(id, () => null);
    if (draft) await storage.releaseFiles(filesOfDraft(draft));
  }

  const busy = new Set<DraftEditor>();
  const busyWith = (id: string): DraftEditor | undefined =>
    [...busy].find(editor => editor.get().draft.id === id);

  function edit(draft: Draft): DraftEditor {
    const copy = createWorkingCopy(draft, parts, storage);
    const editor = createDraftEditor(copy, parts, queue, remove);
    editor.underWay.subscribe(() => {
      if (editor.underWay.get().length > 0) busy.add(editor);
      else busy.delete(editor);
    });
    return editor;
  }

  return {
    get: view.get,
    subscribe: view.subscribe,
    reload: collection.load,
    edit: draft => busyWith(draft.id) ?? edit(draft),
    discard: id => busyWith(id)?.discard() ?? remove(id),
    start(form, unitId, taskId) {
      // A task has one note, which is not stored yet if its first photo is still under way.
      const begun = [...busy].find(editor => {
        const {draft} = editor.get();
        return taskId && draft.taskId === taskId && draft.revision === 0;
      });
      if (begun) return begun;
      const createdAt = new Date(now()).toISOString();
      return edit({
        v: 1,
        id: runtime.newId(),
        form: formCopySchema.parse(form),
        unitId,
        taskId,
        inputs: {},
        revision: 0,
        createdAt,
        updatedAt: createdAt,
      });
    },
  };
}
