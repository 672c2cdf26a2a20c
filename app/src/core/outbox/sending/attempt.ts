import * as z from 'zod';
import {
  isRefusal,
  isUnreachable,
  unreachable,
} from '../../../api/http/apiError';
import {ignore} from '../../../api/store';
import {commandOf, filesOf, itemSchema, type OutboxItem} from '../commands';
import {Unsendable, type UploadProgress} from '../commands/command';
import type {Attention} from '../storage/format';
import type {MemberStorage, OutboxParts} from '../storage/memberStorage';
import type {Attempt} from './scheduler';

/** The server's answer to an item that it accepted. */
export const receiptSchema = z.object({item: itemSchema, reply: z.unknown()});
export type Receipt = z.infer<typeof receiptSchema>;

/** Null for a failure that another try could cure. */
function attentionFor(error: unknown): Attention | null {
  if (error instanceof Unsendable) return error.attention;
  if (!isRefusal(error)) return null;
  const {status, code, message, fields, details} = error;
  if (status === 401 || status === 429 || code === 'media_missing') return null;
  return {code, message, fields, details, fileIds: []};
}

/** One try at one item, from reading it to recording what came of it. */
export function createAttempt(
  {device: {files, instances}, api, runtime}: OutboxParts,
  {prefix, items, dropLeftoverDraft, releaseFiles}: MemberStorage,
  onReceipt: (receipt: Receipt) => void,
): Attempt {
  async function deliver(
    id: string,
    onProgress: (progress: UploadProgress) => void,
  ): Promise<void> {
    const amend = (change: object): Promise<OutboxItem | undefined> =>
      items.change(id, stored => stored && {...stored, ...change});
    // Full storage must not stop the sending that would free it.
    const note = (change: object): Promise<void> =>
      amend(change).then(ignore, ignore);

    // Another tab may have dealt with it while this one waited its turn.
    const item = await items.read(id);
    if (!item || item.attention) return;
    try {
      const {send, isReceipt} = commandOf(item);
      const reply = await send(item, {api, files, runtime, note, onProgress});
      if (!isReceipt(reply, id)) throw unreachable(200);
      onReceipt({item, reply});
    } catch (error) {
      const attention = attentionFor(error);
      if (!attention) throw error;
      await amend({attention});
      return;
    }
    // The item goes last: if the app ends here, a resend is harmless and finishes the tidying.
    await dropLeftoverDraft(item);
    await releaseFiles(filesOf(item), id);
    await items.change(id, () => null);
  }

  return (id, onProgress) =>
    instances
      .exclusive(`${prefix}sending/${id}`, () => deliver(id, onProgress))
      .then(
        () => 'settled',
        (error: unknown) =>
          isUnreachable(error) && error.status === null
            ? 'unanswered'
            : 'failed',
      );
}
