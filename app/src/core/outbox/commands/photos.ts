import * as z from 'zod';
import {isRefusal, unreachable} from '../../../api/http/apiError';
import {UploadBlocked} from '../../../api/upload';
import {envelopeSchema} from '../storage/format';
import {withSmallCopies} from '../storage/imageIds';
import {
  blameImages,
  recordLabelSchema,
  taskLabelSchema,
  type Command,
  type SendParts,
} from './command';

/** Under 3 s at 50 kbit/s: that is what a drop costs, and what a new report can find still on the link. */
const PART_BYTES = 16 * 1024;
/** A little longer than a sent report can be sent again to a restored server. */
const REPORT_MAY_RETURN_MS = 15 * 24 * 3600_000;

/** The full-size photos of a report, or of a task's note, that has arrived with its small copies. */
const schema = envelopeSchema.extend({
  kind: z.literal('photos'),
  record: recordLabelSchema,
  task: taskLabelSchema.optional(),
  excerpt: z.string().nullable(),
  /** Each is also its photo's media key. */
  fileIds: z.array(z.string()),
  /** Those that the server has, or knows that it will not get. */
  done: z.array(z.string()),
  /** Those that the person chose not to send. */
  leftOut: z.array(z.string()),
  /** When the report was accepted, on the device's own clock. */
  sentAtMs: z.number(),
});
export type QueuedPhotos = z.infer<typeof schema>;

export function photosLeft({fileIds, done}: QueuedPhotos): string[] {
  return fileIds.filter(id => !done.includes(id));
}

/** Starts from what the server says that it has, so nothing is noted between parts. */
async function sendPhoto(
  fileId: string,
  isWanted: boolean,
  {api: {uploads}, files, signal}: SendParts<QueuedPhotos>,
  tell: (fraction: number) => void,
): Promise<void> {
  const held = isWanted ? await files.measure(fileId) : null;
  let full = held && (await uploads.fullSize(fileId));
  if (!full || full.sha256 !== held?.sha256) {
    return uploads.giveUpFullSize(fileId).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
    });
  }

  while (full.received < full.bytes) {
    const {received: start, bytes} = full;
    const end = Math.min(start + PART_BYTES, bytes);
    tell(start / bytes);
    full = await uploads.part(fileId, {
      fileId,
      range: {start, end},
      type: 'image/jpeg',
      signal,
      onProgress: sent => tell((start + (end - start) * sent) / bytes),
    });
    // Something on the way answers from a cache, or drops the query.
    if (full.received === start) throw unreachable(200);
  }
}

async function send(
  item: QueuedPhotos,
  parts: SendParts<QueuedPhotos>,
): Promise<void> {
  const {runtime, note, onProgress} = parts;
  const total = item.fileIds.length;
  let {done} = item;
  const tell = (part: number): void =>
    onProgress({
      done: done.length,
      total,
      fraction: (done.length + part) / total,
    });

  for (const fileId of photosLeft(item)) {
    tell(0);
    try {
      await sendPhoto(fileId, !item.leftOut.includes(fileId), parts, tell);
    } catch (error) {
      // A restored server knows the photo again once its report has been sent again.
      const mayReturn = runtime.now() - item.sentAtMs < REPORT_MAY_RETURN_MS;
      if (isRefusal(error, 'not_found') && mayReturn) throw unreachable(404);
      // Parts are all alike, so what blocks one blocks the rest.
      const isBlocked = error instanceof UploadBlocked;
      throw blameImages(
        error,
        isBlocked ? photosLeft({...item, done}) : [fileId],
      );
    }
    done = [...done, fileId];
    await note({done});
  }
}

export const photos: Command<QueuedPhotos, 'photos' | 'taskPhotos'> = {
  schema,
  goesFirst: false,
  lane: () => 'spare',
  summary: ({record, task, excerpt}) => ({
    record,
    task,
    name: task ? 'taskPhotos' : 'photos',
    words: excerpt,
  }),
  // The small copies stay too, or a report that is sent twice would go whole the second time.
  files: ({fileIds}) => withSmallCopies(fileIds),
  without: (item, fileIds) => ({
    ...item,
    leftOut: [...item.leftOut, ...fileIds],
  }),
  send,
  // Each reply was checked as it came.
  isReceipt: () => true,
  news: () => ({}),
};
