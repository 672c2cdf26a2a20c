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
  start(form: FormCopy, unitId: string): DraftEditor;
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

  async function discard(id: string): Promise<void> {
    const draft = await collection.read(id);
    await collection.change(id, () => null);
    if (draft) await storage.releaseFiles(filesOfDraft(draft));
  }

  function edit(draft: Draft): DraftEditor {
    const copy = createWorkingCopy(draft, parts, storage);
    return createDraftEditor(copy, parts, queue, discard);
  }

  return {
    get: view.get,
    subscribe: view.subscribe,
    reload: collection.load,
    edit,
    discard,
    start(form, unitId) {
      const createdAt = new Date(now()).toISOString();
      return edit({
        v: 1,
        id: runtime.newId(),
        form: formCopySchema.parse(form),
        unitId,
        inputs: {},
        revision: 0,
        createdAt,
        updatedAt: createdAt,
      });
    },
  };
}
