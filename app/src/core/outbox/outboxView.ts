import type {Damaged, LoadStatus} from '../collection';
import {
  isReport,
  summaryOf,
  type OutboxItem,
  type QueuedReport,
  type QueuedResponse,
} from './commands';
import type {UploadProgress} from './commands/command';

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
  /** The items on each record, by its id. */
  byRecord: Map<string, OutboxItem[]>;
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
  const byRecord = new Map<string, OutboxItem[]>();
  for (const {item} of entries) {
    const {id} = summaryOf(item).record;
    byRecord.set(id, [...(byRecord.get(id) ?? []), item]);
  }
  return {
    status,
    entries,
    byRecord,
    reports: entries.filter((entry): entry is OutboxEntry<QueuedReport> =>
      isReport(entry.item),
    ),
    responses: entries.filter(
      (entry): entry is OutboxEntry<QueuedResponse> => !isReport(entry.item),
    ),
    damaged,
    count: entries.length + damaged.length,
  };
}
