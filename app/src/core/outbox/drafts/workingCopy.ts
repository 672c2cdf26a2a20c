import AsyncLock from 'async-lock';
import type {Cancel} from '../../../api/runtime';
import {createStore, ignore, type Watched} from '../../../api/store';
import type {Unsubscribe} from '../../../device/ports';
import type {Draft} from '../storage/format';
import {
  filesOfDraft,
  type MemberStorage,
  type OutboxParts,
} from '../storage/memberStorage';

/** It saves at each pause, since the app can be ended with no warning. */
const PAUSE_MS = 700;
const LONGEST_UNSAVED_MS = 5000;

export interface EditorState {
  draft: Draft;
  unsaved: boolean;
  /** The last save failed. It is tried again every few seconds. */
  saveFailed: boolean;
  /** Another tab submitted or discarded this draft. What is on screen here is now a new one. */
  finishedElsewhere: boolean;
}

export interface WorkingCopy extends Watched<EditorState> {
  edit(change: Partial<Pick<Draft, 'form' | 'unitId' | 'inputs'>>): void;
  save(): Promise<void>;
  saveAtOnce(): void;
  followOthers(): Unsubscribe;
  /** Takes what another tab has saved, even if word of it has not come yet. */
  reread(): Promise<void>;
  /** Runs after any save that has begun. Once it succeeds, nothing is saved again. */
  finish<Result>(task: (draft: Draft) => Promise<Result>): Promise<Result>;
}

/** `onto`, with whatever changed from `base` to `mine`. */
function rebase(mine: Draft, base: Draft, onto: Draft): Draft {
  const pick = <Value>(read: (draft: Draft) => Value): Value =>
    read(mine) === read(base) ? read(onto) : read(mine);
  const form = pick(draft => draft.form);
  const inputs = form.fields
    .map(({key}) => [key, pick(draft => draft.inputs[key])] as const)
    .filter(([, input]) => input !== undefined);
  return {
    ...onto,
    form,
    unitId: pick(draft => draft.unitId),
    inputs: Object.fromEntries(inputs),
  };
}

/** A draft on screen. A save writes only what changed here, so two tabs on one draft keep both sets of answers. */
export function createWorkingCopy(
  first: Draft,
  {runtime, now}: OutboxParts,
  {drafts, releaseFiles}: MemberStorage,
): WorkingCopy {
  const state = createStore<EditorState>({
    draft: first,
    unsaved: false,
    saveFailed: false,
    finishedElsewhere: false,
  });
  const filesSeen = new Set(filesOfDraft(first));
  const lock = new AsyncLock();
  let base = first;
  let autosave: {cancel: Cancel; latestMs: number} | null = null;
  let finished = false;
  let finishing = false;

  const current = (): Draft => state.get().draft;

  function update(change: Partial<EditorState>): void {
    state.set({...state.get(), ...change});
    for (const fileId of filesOfDraft(current())) filesSeen.add(fileId);
  }

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return lock.acquire('draft', task);
  }

  function saveAfter(pauseMs: number): void {
    autosave?.cancel();
    const latestMs = autosave?.latestMs ?? runtime.now() + LONGEST_UNSAVED_MS;
    const delayMs = Math.min(pauseMs, latestMs - runtime.now());
    const cancel = runtime.after(Math.max(0, delayMs), () => {
      autosave = null;
      inTurn(write).catch(ignore);
    });
    autosave = {cancel, latestMs};
  }

  /** Takes what storage holds, and keeps what has been entered since `from`. */
  function adopt(stored: Draft, from: Draft): void {
    const unsaved = current() !== from;
    base = stored;
    update({
      draft: unsaved ? rebase(current(), from, stored) : stored,
      unsaved,
    });
  }

  function releaseAllBut(needed: string[]): Promise<void> {
    const unused = [...filesSeen].filter(id => !needed.includes(id));
    for (const id of unused) filesSeen.delete(id);
    return releaseFiles(unused);
  }

  function revised(mine: Draft, stored = base): Draft {
    return {
      ...rebase(mine, base, stored),
      revision: stored.revision + 1,
      updatedAt: new Date(now()).toISOString(),
    };
  }

  async function write(): Promise<void> {
    const mine = current();
    if (finished || mine === base) return;
    try {
      const saved = await drafts.change(mine.id, stored =>
        revised(mine, stored),
      );
      adopt(saved ?? mine, mine);
      update({saveFailed: false});
    } catch (error) {
      update({saveFailed: true});
      saveAfter(LONGEST_UNSAVED_MS);
      throw error;
    }
    await releaseAllBut(filesOfDraft(current()));
  }

  function catchUp(): void {
    const stored = drafts.get(base.id);
    if (finished || stored === base) return;
    if (stored) return adopt(stored, base);
    if (base.revision === 0) return;
    adopt({...base, id: runtime.newId(), revision: 0}, base);
    update({finishedElsewhere: true});
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    edit(change) {
      update({draft: {...current(), ...change}, unsaved: !finished});
      if (finished) void releaseAllBut([]);
      else saveAfter(PAUSE_MS);
    },
    save: () => inTurn(write),
    saveAtOnce() {
      inTurn(write).catch(ignore);
      const mine = current();
      if (!finished && !finishing && mine !== base)
        drafts.setAtOnce(mine.id, revised(mine, drafts.get(mine.id)));
    },
    followOthers: () =>
      drafts.onChange(id => {
        if (id === base.id) void inTurn(async () => catchUp());
      }),
    reread: () => inTurn(() => drafts.read(base.id).then(catchUp)),
    finish: task =>
      inTurn(async () => {
        finishing = true;
        const result = await task(current()).finally(() => (finishing = false));
        finished = true;
        autosave?.cancel();
        update({unsaved: false, saveFailed: false});
        await releaseAllBut([]);
        return result;
      }),
  };
}
