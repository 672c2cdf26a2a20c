import type {UploadProgress} from './sending/sendReport';
import type {OutboxItem, QueuedReport, QueuedResponse} from './storage/format';
import type {Damaged, LoadStatus} from './storage/collection';

export interface OutboxEntry<Item extends OutboxItem = OutboxItem> {
  /** When it needs attention, `item.attention` says why. */
  item: Item;
  state: 'waiting' | 'sending' | 'needsAttention';
  /** Set while its images are being sent. */
  progress: UploadProgress | null;
  /** After a failed try, on the corrected clock. Null when it only waits its turn. */
  nextTryAtMs: number | null;
}

/** Lists are oldest first. An entry keeps its identity until it changes. */
export interface OutboxView {
  status: LoadStatus;
  entries: OutboxEntry[];
  reports: OutboxEntry<QueuedReport>[];
  responses: OutboxEntry<QueuedResponse>[];
  damaged: Damaged[];
  /** Everything that has not been sent, damaged entries included. */
  count: number;
}

export function toOutboxView(
  status: LoadStatus,
  unordered: Iterable<OutboxEntry>,
  damaged: Damaged[],
): OutboxView {
  const entries = [...unordered].sort((a, b) => a.item.order - b.item.order);
  return {
    status,
    entries,
    reports: entries.filter(
      (entry): entry is OutboxEntry<QueuedReport> =>
        entry.item.kind === 'report',
    ),
    responses: entries.filter(
      (entry): entry is OutboxEntry<QueuedResponse> =>
        entry.item.kind !== 'report',
    ),
    damaged,
    count: entries.length + damaged.length,
  };
}
