import {priorityRank} from '@crewline/domain';
import type {Api} from '../../api/createApi';
import type {Cancel, Runtime} from '../../api/runtime';
import {ignore, type Watched} from '../../api/store';
import type {Device, Unsubscribe} from '../../device/ports';
import {createDrafts, type Drafts} from './drafts/createDrafts';
import {toOutboxView, type OutboxEntry, type OutboxView} from './outboxView';
import {createQueue, type Queue} from './queue';
import {createRepairs, type Repairs} from './repairs';
import {createAttempt} from './sending/attempt';
import {createReceipts, type Receipt} from './sending/receipt';
import {createScheduler, type Ticket} from './sending/scheduler';
import type {UploadProgress} from './sending/sendReport';
import {createSnapshot} from './snapshot';
import type {OutboxItem} from './storage/format';
import {createMemberStorage, type Owner} from './storage/memberStorage';

const REREAD_MS = 60_000;

export interface Outbox
  extends Watched<OutboxView>, Repairs, Omit<Queue, 'report'> {
  /** Reads storage and sends, until it is stopped. */
  start(): Unsubscribe;
  /** Resets every backoff and tries everything. After a failed read, it reads again first. */
  sendNow(): Promise<void>;
  /** Called in the same moment that the item leaves the view. */
  onReceipt(listener: (receipt: Receipt) => void): Unsubscribe;
}

interface OutboxParts {
  device: Pick<Device, 'storage' | 'instances' | 'files' | 'photos'>;
  owner: Owner;
  api: Pick<Api, 'media' | 'submissions'>;
  runtime: Runtime;
  /** The corrected clock. */
  now(): number;
}

/** An action or comment is tiny and may stop a chase, so it never waits for photos of its own priority. */
function ticketFor(item: OutboxItem): Ticket {
  const {id, order} = item;
  return item.kind === 'report'
    ? {
        id,
        order,
        recordId: id,
        rank: priorityRank(item.form.defaultPriority) * 2,
      }
    : {
        id,
        order,
        recordId: item.record.id,
        rank: priorityRank(item.record.priority) * 2 + 1,
      };
}

/** One member's outbox, with the drafts that feed it. */
export function createOutbox({device, owner, api, runtime, now}: OutboxParts): {
  outbox: Outbox;
  drafts: Drafts;
} {
  const storage = createMemberStorage(device, owner);
  const {items} = storage;
  const collections = [items, storage.drafts];
  const entries = new Map<string, OutboxEntry>();
  /** Accepted by the server, and not yet cleared from storage. */
  const accepted = new Set<string>();
  const view = createSnapshot(runtime, () =>
    toOutboxView(items.status.get(), entries.values(), items.damaged()),
  );
  const receipts = createReceipts(device.instances, storage.prefix);
  const attempt = createAttempt({
    device,
    api,
    storage,
    runtime,
    onProgress: show,
    onReceipt: receipts.emit,
  });
  const scheduler = createScheduler(runtime, attempt, show);
  const {report, act, comment} = createQueue(storage, runtime, now);
  let cancelReread: Cancel = ignore;
  let started = false;
  let reads = 0;

  function show(id: string, progress: UploadProgress | null = null): void {
    const item = items.get(id);
    if (!item) accepted.delete(id);
    if (item && !accepted.has(id)) {
      const {sending, nextTryAtMs} = scheduler.stateOf(id);
      const trying = sending ? 'sending' : 'waiting';
      entries.set(id, {
        item,
        state: item.attention ? 'needsAttention' : trying,
        progress: sending
          ? (progress ?? entries.get(id)?.progress ?? null)
          : null,
        nextTryAtMs: nextTryAtMs && nextTryAtMs + now() - runtime.now(),
      });
    } else {
      entries.delete(id);
    }
    view.outdate();
  }

  function schedule(id: string): void {
    const item = items.get(id);
    if (item && !item.attention) scheduler.add(ticketFor(item));
    else scheduler.remove(id);
    show(id);
  }

  /** Nothing starts while storage is being read, or a later item could overtake an earlier one. */
  async function load(unread: typeof collections): Promise<void> {
    reads++;
    scheduler.setRunning(false);
    await Promise.all(unread.map(collection => collection.load()));
    for (const {id} of storage.drafts.all()) {
      const item = items.get(id);
      if (item?.kind === 'report')
        storage.dropLeftoverDraft(item).catch(ignore);
    }
    scheduler.setRunning(--reads === 0 && started);
    scheduler.reset();
  }

  function unreadCollections(): typeof collections {
    return collections.filter(({status}) => status.get() === 'failed');
  }

  function rereadNowAndThen(): void {
    if (unreadCollections().length > 0) void load(unreadCollections());
    cancelReread = runtime.after(REREAD_MS, rereadNowAndThen);
  }

  items.onChange(schedule);
  items.status.subscribe(view.outdate);
  receipts.on(({itemId}) => {
    accepted.add(itemId);
    show(itemId);
  });

  return {
    drafts: createDrafts({device, storage, runtime, now, queue: report}),
    outbox: {
      ...createRepairs(device, storage, runtime, now),
      get: view.get,
      subscribe: view.subscribe,
      onReceipt: receipts.on,
      act,
      comment,
      sendNow: () => load(unreadCollections()),
      start() {
        const stops = [...collections, receipts].map(part =>
          part.followOthers(),
        );
        started = true;
        rereadNowAndThen();
        void load(collections);
        return () => {
          stops.forEach(stop => stop());
          cancelReread();
          started = false;
          scheduler.setRunning(false);
        };
      },
    },
  };
}
