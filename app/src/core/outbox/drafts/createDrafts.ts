import type {Answers} from '@crewline/domain';
import type {Runtime} from '../../../api/runtime';
import type {Watched} from '../../../api/store';
import type {Device} from '../../../device/ports';
import {createSnapshot} from '../snapshot';
import {formCopySchema, type Draft, type FormCopy} from '../storage/format';
import {filesOfDraft, type MemberStorage} from '../storage/memberStorage';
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

interface DraftsParts {
  device: Pick<Device, 'files' | 'photos'>;
  storage: MemberStorage;
  runtime: Runtime;
  now(): number;
  queue(draft: Draft, answers: Answers): Promise<string>;
}

export function createDrafts({
  device: {files, photos},
  storage,
  runtime,
  now,
  queue,
}: DraftsParts): Drafts {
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
    const copy = createWorkingCopy(draft, storage, runtime, now);
    return createDraftEditor({
      copy,
      files,
      photos,
      runtime,
      now,
      queue,
      discard,
    });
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
