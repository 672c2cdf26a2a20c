import type {Damaged, LoadStatus} from '../collection';
import {
  isReport,
  laneOf,
  summaryOf,
  type OutboxItem,
  type QueuedPhotos,
  type QueuedReport,
  type QueuedResponse,
  type RecordItem,
  type TaskItem,
} from './commands';
import type {UploadProgress} from './commands/command';
import {photosLeft} from './commands/photos';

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
  responses: OutboxEntry<QueuedResponse | TaskItem>[];
  /** The items on each record, by its id. */
  byRecord: Map<string, RecordItem[]>;
  damaged: Damaged[];
  /** Everything that has not been sent, damaged entries included. */
  count: number;
  /** How many have gone since the line was last empty. */
  sentSoFar: number;
  /** The full-size photos of reports that have arrived. They are in none of the above. */
  photos: OutboxEntry<QueuedPhotos>[];
  photoCount: number;
}

function isSpare(entry: OutboxEntry): entry is OutboxEntry<QueuedPhotos> {
  return laneOf(entry.item) === 'spare';
}

export function toOutboxView(
  status: LoadStatus,
  unordered: Iterable<OutboxEntry>,
  damaged: Damaged[],
  sentSoFar = 0,
): OutboxView {
  const all = [...unordered].sort((a, b) => a.item.order - b.item.order);
  const entries = all.filter(
    (entry): entry is OutboxEntry<RecordItem> => !isSpare(entry),
  );
  const photos = all.filter(isSpare);
  const byRecord = new Map<string, RecordItem[]>();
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
      (entry): entry is OutboxEntry<QueuedResponse | TaskItem> =>
        !isReport(entry.item),
    ),
    damaged,
    count: entries.length + damaged.length,
    sentSoFar,
    photos,
    photoCount: photos.flatMap(({item}) => photosLeft(item)).length,
  };
}
