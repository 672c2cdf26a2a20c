import {
  carryOver,
  type FieldType,
  type Problems,
  type ReadInputs,
} from '@crewline/domain';
import AsyncLock from 'async-lock';
import {
  createStore,
  ignore,
  stopAll,
  until,
  type Watched,
} from '../../../api/store';
import type {LooseImage, Unsubscribe} from '../../../device/ports';
import type {Queue} from '../queue';
import {formCopySchema, type Draft, type FormCopy} from '../storage/format';
import {idsIn, smallCopyOf, withoutImages} from '../storage/imageIds';
import type {OutboxParts} from '../storage/memberStorage';
import {readDraft} from './readDraft';
import {makeSmallCopy, shrinkPhoto} from './shrinkPhoto';
import type {EditorState, WorkingCopy} from './workingCopy';

const SLOW_TYPES: FieldType[] = ['photo', 'signature', 'location'];

/** `lacking`: it went without something that Submit had waited for. */
type SubmitResult = {id: string; lacking: boolean} | {problems: Problems};

/** How many of the chosen files were left out, and why. */
export interface PhotosLeftOut {
  unreadable: number;
  overLimit: number;
}

/** A form being filled. It saves itself. A promise rejects when storage fails, and the draft stays open. */
export interface DraftEditor extends Watched<EditorState> {
  /** Follows other tabs while the form is on screen, and saves when it leaves. */
  open(): Unsubscribe;
  /** Any JSON value. Undefined clears the field. */
  setInput(fieldKey: string, input: unknown): void;
  setUnit(unitId: string): void;
  /** Once its author has been told that it goes to this unit alone, no later version of the form undoes that. */
  keepConfidential(sendToUnitId: string): void;
  addPhotos(
    fieldKey: string,
    from: 'camera' | 'gallery',
    read: ReadInputs,
  ): Promise<PhotosLeftOut>;
  setSignature(fieldKey: string, signature: LooseImage): Promise<void>;
  removeImage(fileId: string): void;
  /** `search` sets this field's input when it can, and resolves with whether it did. */
  awaitInput(
    fieldKey: string,
    search: () => Promise<boolean>,
  ): Promise<boolean>;
  /** The answers that are still being fetched or prepared. Submit waits for those whose questions are shown. */
  underWay: Watched<readonly {fieldKey: string}[]>;
  isSubmitWaiting(): boolean;
  /** Lets a waiting Submit go with what it has. */
  stopWaiting(): void;
  /** Moves to a newer version of the form, with each answer that is still valid. */
  restartOn(form: FormCopy, read: ReadInputs): Promise<void>;
  save(): Promise<void>;
  /** Saves even if the app is given no more time. */
  saveAtOnce(): void;
  discard(): Promise<void>;
  /**
   * Resolves with the id once it is on the device's storage, as a report unless `queueAs` makes
   * something else of it. A second call gives the same id.
   */
  submit(read: ReadInputs, queueAs?: Queue['report']): Promise<SubmitResult>;
}

export function createDraftEditor(
  copy: WorkingCopy,
  {device: {files, photos, instances}, runtime, now}: OutboxParts,
  queue: Queue['report'],
  discard: (id: string) => Promise<void>,
): DraftEditor {
  const lock = new AsyncLock();
  let queueing: Promise<string> | null = null;
  const underWay = createStore<readonly {fieldKey: string}[]>([]);
  /** While Submit waits, the questions whose answers did not come whole. */
  let waiting: {lacking: string[]; isStopped: boolean} | undefined;
  let isDiscarded = false;

  const draft = (): Draft => copy.get().draft;
  /** Held while that answer is under way, so other tabs can wait for it. A tab that closes lets go. */
  const lockOf = (fieldKey: string): string =>
    `answering/${draft().id}/${fieldKey}`;

  function setInput(fieldKey: string, input: unknown): void {
    copy.edit({inputs: {...draft().inputs, [fieldKey]: input}});
  }

  function isShown(fieldKey: string, read: ReadInputs): boolean {
    return readDraft(draft(), read, now()).shown.some(
      ({key}) => key === fieldKey,
    );
  }

  /** Its own photos count even if the question was hidden while they were being prepared. */
  function photoRoom(fieldKey: string, read: ReadInputs): number {
    const unseen = isShown(fieldKey, read)
      ? []
      : idsIn(draft().inputs[fieldKey]);
    return readDraft(draft(), read, now()).photoRoom - unseen.length;
  }

  function untilNoneAwaited(read: ReadInputs): Promise<unknown> {
    const subscribe = (check: () => void): Unsubscribe =>
      stopAll([underWay.subscribe(check), copy.subscribe(check)]);
    return until({get: underWay.get, subscribe}, all =>
      all.every(({fieldKey}) => !isShown(fieldKey, read)),
    );
  }

  async function keep(
    image: LooseImage,
    small?: LooseImage | null,
  ): Promise<string> {
    const fileId = runtime.newId();
    await files.keep(fileId, image);
    if (small) await files.keep(smallCopyOf(fileId), small).catch(ignore);
    return fileId;
  }

  function noteUnderWay(fieldKey: string): () => void {
    const entry = {fieldKey};
    underWay.set([...underWay.get(), entry]);
    return () => underWay.set(underWay.get().filter(other => other !== entry));
  }

  async function noteIfUnderWayElsewhere(fieldKey: string): Promise<void> {
    const name = lockOf(fieldKey);
    if (!(await instances.isBusy(name)) || waiting?.isStopped) return;
    const end = noteUnderWay(fieldKey);
    instances.exclusive(name, copy.reread).then(end, end);
  }

  async function track<Result>(
    fieldKey: string,
    task: () => Promise<Result>,
    isWhole: (result: Result) => boolean = () => true,
  ): Promise<Result> {
    let cameWhole = false;
    const end = noteUnderWay(fieldKey);
    try {
      const work = task().finally(copy.save);
      instances.exclusive(lockOf(fieldKey), () => work).catch(ignore);
      const result = await work;
      cameWhole = isWhole(result);
      return result;
    } finally {
      if (!cameWhole) waiting?.lacking.push(fieldKey);
      end();
    }
  }

  async function keepPhotos(
    fieldKey: string,
    chosen: LooseImage[],
    read: ReadInputs,
  ): Promise<PhotosLeftOut> {
    const leftOut = {unreadable: 0, overLimit: 0};
    for (const original of chosen) {
      const full = photoRoom(fieldKey, read) <= 0;
      const photo = full ? null : await shrinkPhoto(photos, original);
      if (photo) {
        const fileId = await keep(photo, await makeSmallCopy(photos, photo));
        setInput(fieldKey, [...idsIn(draft().inputs[fieldKey]), fileId]);
      } else {
        leftOut[full ? 'overLimit' : 'unreadable']++;
      }
    }
    return leftOut;
  }

  async function choose(
    from: 'camera' | 'gallery',
    room: number,
  ): Promise<LooseImage[]> {
    if (from === 'gallery') return photos.pick(Math.max(1, room));
    const photo = await photos.capture();
    return photo ? [photo] : [];
  }

  return {
    get: copy.get,
    subscribe: copy.subscribe,
    save: copy.save,
    saveAtOnce: copy.saveAtOnce,
    underWay,
    awaitInput: (fieldKey, search) => track(fieldKey, search, Boolean),
    isSubmitWaiting: () => waiting !== undefined,
    stopWaiting() {
      if (waiting) waiting.isStopped = true;
      underWay.set([]);
    },
    setInput,
    setUnit: unitId => copy.edit({unitId}),
    keepConfidential: sendToUnitId =>
      copy.edit({form: {...draft().form, sendToUnitId}}),
    open() {
      const stopFollowing = copy.followOthers();
      return () => {
        stopFollowing();
        copy.save().catch(ignore);
      };
    },
    async addPhotos(fieldKey, from, read) {
      // The system may end the app while the camera or the gallery is open.
      await copy.save();
      return track(
        fieldKey,
        async () => {
          const chosen = await choose(from, photoRoom(fieldKey, read));
          return lock.acquire('photos', () =>
            keepPhotos(fieldKey, chosen, read),
          );
        },
        ({unreadable, overLimit}) => unreadable + overLimit === 0,
      ).finally(photos.holdLooseImages?.());
    },
    setSignature: (fieldKey, signature) =>
      track(fieldKey, async () =>
        setInput(fieldKey, await keep(signature)),
      ).finally(photos.holdLooseImages?.()),
    removeImage(fileId) {
      const {form, inputs} = draft();
      copy.edit({inputs: withoutImages(form.fields, inputs, [fileId])});
    },
    restartOn(newer, read) {
      const {form, inputs} = draft();
      const restart = {from: form.fields, to: newer.fields, inputs};
      const {carried} = carryOver(restart, read, now());
      copy.edit({form: formCopySchema.parse(newer), inputs: carried});
      return copy.save();
    },
    discard: () =>
      copy.finish(async ({id}) => {
        await discard(id);
        isDiscarded = true;
      }),
    async submit(read, queueAs = queue) {
      const wait = (waiting ??= {lacking: [], isStopped: false});
      const asked = draft();
      await Promise.allSettled(
        asked.form.fields
          .filter(({type}) => SLOW_TYPES.includes(type))
          .map(({key}) => noteIfUnderWayElsewhere(key)),
      );
      await untilNoneAwaited(read);
      waiting = undefined;
      // A new id means that another tab has submitted or discarded it meanwhile.
      if (isDiscarded || draft().id !== asked.id) return {problems: {}};
      if (!queueing) {
        const {form, inputs} = draft();
        const {answers, problems} = read(form.fields, inputs, now());
        if (Object.keys(problems).length > 0) return {problems};
        queueing = copy.finish(last => queueAs({...last, form}, answers));
        queueing.catch(() => (queueing = null));
      }
      const lacking = wait.lacking.some(key => isShown(key, read));
      return {id: await queueing, lacking};
    },
  };
}
