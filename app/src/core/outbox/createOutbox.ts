import {shallow} from 'zustand/vanilla/shallow';
import {parseJson} from '../../api/json';
import type {Cancel} from '../../api/runtime';
import {createEmitter, ignore, stopAll, type Watched} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {isStillTried, laneOf, type OutboxItem} from './commands';
import {TAKEN_BACK} from './commands/command';
import {createDrafts, type Drafts} from './drafts/createDrafts';
import {toOutboxView, type OutboxEntry, type OutboxView} from './outboxView';
import {createQueue, type Queue} from './queue';
import {createRepairs, type Repairs} from './repairs';
import {createAttempt, receiptSchema, type Receipt} from './sending/attempt';
import {
  createScheduler,
  type Activity,
  type JobState,
} from './sending/scheduler';
import {aheadOfKept} from './sent/aheadOfKept';
import {createSent, type Resent} from './sent/createSent';
import {createSnapshot} from './snapshot';
import {createMemberStorage, type OutboxParts} from './storage/memberStorage';
import {createClaim} from './storage/owners';
import {createTakingBack, type TakingBack} from './takeBack';

const REREAD_MS = 60_000;

export interface Outbox
  extends
    Watched<OutboxView>,
    Repairs,
    Omit<Queue, 'report'>,
    Pick<TakingBack, 'takeBack'> {
  /** Unlike the view, it needs no timer, and Android stops those while the app is paused. */
  activity: Watched<Activity>;
  /** Resets every backoff and tries everything. After a failed read, it reads again first. */
  sendNow(): Promise<void>;
  /** Called in every tab, in the same moment that the item leaves the view. */
  onReceipt(listener: (receipt: Receipt) => void): Unsubscribe;
  resent: Resent;
  /** Whether storage holds anything that gets further without its owner. */
  hasWorkLeft(): Promise<boolean>;
  /** Erases what is kept of sent reports, when their author signs out. */
  forgetSent(): Promise<void>;
  stop(): void;
}

/** One member's outbox, with the drafts that feed it. It reads storage and sends until it is stopped. */
export function createOutbox(parts: OutboxParts): {
  outbox: Outbox;
  drafts: Drafts;
} {
  const {device, owner, runtime, now, rightOfWay} = parts;
  const storage = createMemberStorage(parts);
  const claim = createClaim(device, owner);
  const claimed = claim.make().catch(ignore);
  const {items} = storage;
  const collections = [items, storage.drafts];
  const receiptPrefix = `${storage.prefix}receipt/`;
  const receipts = createEmitter<Receipt>();
  /** Accepted by the server, and not yet cleared from storage. */
  const accepted = new Set<string>();
  const entries = new WeakMap<OutboxItem, OutboxEntry>();
  const view = createSnapshot(runtime, buildView);
  const forWriting = aheadOfKept(parts, storage);
  const {report, ...queue} = createQueue(...forWriting);
  const repairs = createRepairs(...forWriting);
  const sent = createSent(parts, storage);
  const {takeBack, leave} = createTakingBack(parts, storage, {
    ...queue,
    ...repairs,
    sent,
    seemsOnline: () => wasOnline,
  });
  const attempt = createAttempt(parts, storage, {
    leave,
    keep: sent.keep,
    onReceipt(receipt) {
      receipts.emit(receipt);
      device.instances.announce(receiptPrefix + JSON.stringify(receipt));
    },
  });
  const scheduler = createScheduler(
    {...runtime, now},
    attempt,
    rightOfWay,
    view.outdate,
  );
  let cancelReread: Cancel = runtime.after(REREAD_MS, rereadNowAndThen);
  let stopped = false;
  let wasOnline = true;
  let reads = 0;
  let sentSoFar = 0;

  function entryOf(item: OutboxItem, job?: JobState): OutboxEntry {
    const trying = job?.sending ? 'sending' : 'waiting';
    const entry: OutboxEntry = {
      item,
      state: item.attention ? 'needsAttention' : trying,
      progress: job?.progress ?? null,
      nextTryAtMs: job?.nextTryAtMs ?? null,
    };
    const before = entries.get(item);
    if (before && shallow(before, entry)) return before;
    entries.set(item, entry);
    return entry;
  }

  function isInLine(item: OutboxItem): boolean {
    return (
      !accepted.has(item.id) && !item.attention && laneOf(item) !== 'spare'
    );
  }

  function buildView(): OutboxView {
    const jobs = scheduler.states();
    const unsent = items.all().filter(({id}) => !accepted.has(id));
    const shown = unsent.map(item => entryOf(item, jobs.get(item.id)));
    return toOutboxView(items.status.get(), shown, items.damaged(), sentSoFar);
  }

  /** Nothing starts while storage is being read, or a later item could overtake an earlier one. */
  async function load(unread: typeof collections): Promise<void> {
    reads++;
    scheduler.reset(false);
    await claimed;
    await Promise.all(unread.map(collection => collection.load()));
    for (const {id} of storage.drafts.all())
      storage.dropLeftoverDraft(items.get(id)).catch(ignore);
    scheduler.reset(--reads === 0 && !stopped);
    if (!stopped) sent.check();
  }

  function unreadable(): typeof collections {
    return collections.filter(({status}) => status.get() === 'failed');
  }

  function rereadNowAndThen(): void {
    if (unreadable().length > 0) void load(unreadable());
    sent.checkIfDue();
    cancelReread = runtime.after(REREAD_MS, rereadNowAndThen);
  }

  items.status.subscribe(view.outdate);
  items.onChange(id => {
    const item = items.get(id);
    if (!item) accepted.delete(id);
    if (item && isStillTried(item)) scheduler.add(item);
    else scheduler.remove(id);
    if (sentSoFar > 0 && !items.all().some(isInLine)) sentSoFar = 0;
    view.outdate();
  });
  receipts.on(({item}) => {
    if (items.get(item.id)) accepted.add(item.id);
    sentSoFar = items.all().some(isInLine) ? sentSoFar + 1 : 0;
    view.outdate();
  });
  const stopListening = stopAll([
    ...[...collections, storage.sent].map(all => all.followOthers()),
    claim.putBackIfErased(),
    device.instances.onAnnounce(message => {
      if (!message.startsWith(receiptPrefix)) return;
      const text = message.slice(receiptPrefix.length);
      const receipt = parseJson(receiptSchema, text);
      if (receipt) receipts.emit(receipt);
    }),
    device.network.watch(owner.serverUrl, online => {
      if (online && !wasOnline) void load(unreadable());
      wasOnline = online;
    }),
  ]);
  void load(collections);

  return {
    drafts: createDrafts(...forWriting, report),
    outbox: {
      ...queue,
      ...repairs,
      takeBack,
      resent: sent.resent,
      hasWorkLeft: () =>
        items.holdsAny(
          item => isStillTried(item) || item.attention?.code === TAKEN_BACK,
        ),
      forgetSent: () => sent.forget().then(claim.drop),
      get: view.get,
      subscribe: view.subscribe,
      activity: scheduler.activity,
      onReceipt: receipts.on,
      sendNow: () => load(unreadable()),
      stop() {
        stopped = true;
        stopListening();
        cancelReread();
        scheduler.stop();
      },
    },
  };
}
