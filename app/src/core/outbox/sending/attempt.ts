import * as z from 'zod';
import {
  isRefusal,
  isUnreachable,
  unreachable,
} from '../../../api/http/apiError';
import {ignore} from '../../../api/store';
import {
  commandOf,
  filesOf,
  isStillTried,
  itemSchema,
  laneOf,
  type OutboxItem,
} from '../commands';
import {Unsendable, UPLOAD_BLOCKED} from '../commands/command';
import type {Attention} from '../storage/format';
import {withSmallCopies} from '../storage/imageIds';
import type {MemberStorage, OutboxParts} from '../storage/memberStorage';
import type {Attempt} from './scheduler';
import {sendInTurn} from './sendInTurn';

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

interface Steps {
  leave(item: OutboxItem): Promise<void>;
  onReceipt(receipt: Receipt): void;
  keep(item: OutboxItem): Promise<void>;
}

/** One try at one item, from reading it to recording what came of it. */
export function createAttempt(
  {device: {files, instances}, api, runtime}: OutboxParts,
  {prefix, items, dropLeftoverDraft, releaseFiles}: MemberStorage,
  {leave, onReceipt, keep}: Steps,
): Attempt {
  async function deliver(
    ...[id, controls]: Parameters<Attempt>
  ): Promise<void> {
    // Full storage must not stop the sending that would free it.
    const note = (change: object): Promise<void> =>
      items
        .change(id, stored => stored && {...stored, ...change})
        .then(ignore, ignore);

    // Another tab may have dealt with it while this one waited its turn.
    // One that is tried again no longer needs attention, so that no repair changes it on its way.
    const item = await items.change(id, stored => {
      if (!stored?.attention || !isStillTried(stored)) return undefined;
      const {code, fileIds} = stored.attention;
      if (code === UPLOAD_BLOCKED)
        api.uploads.suspect(withSmallCopies(fileIds));
      return {...stored, attention: null};
    });
    if (!item || item.attention || controls.signal.aborted) return;
    const {send, isReceipt, isMoot, sequel} = commandOf(item);
    const parts = {
      api,
      files,
      runtime,
      note,
      leave: () => leave(item),
      ...controls,
    };
    try {
      const reply = await send(item, parts);
      if (!isReceipt(reply, id)) throw unreachable(200);
      try {
        // Before the receipt, so that the outbox never looks finished between the two.
        const next = await sequel?.(item, parts);
        if (next) await items.change(next.id, () => next);
      } finally {
        if (laneOf(item) !== 'spare') onReceipt({item, reply});
      }
    } catch (error) {
      if (!isMoot?.(item, error)) {
        const attention = attentionFor(error);
        // Not over a mark that its author has made meanwhile, by taking it back.
        if (attention)
          await items.change(id, stored =>
            stored?.attention === null ? {...stored, attention} : undefined,
          );
        if (!attention || isStillTried({...item, attention})) throw error;
        return;
      }
    }
    // The item goes last: if the app ends here, a resend is harmless and finishes the tidying.
    await keep(item);
    await dropLeftoverDraft(item);
    await releaseFiles(filesOf(item), id);
    await items.change(id, () => null);
  }

  return (id, controls) =>
    sendInTurn(
      instances,
      `${prefix}sending/${id}`,
      controls.onProgress,
      onProgress => deliver(id, {...controls, onProgress}),
    ).then(
      () => 'settled',
      (error: unknown) =>
        isUnreachable(error) && error.status === null ? 'unanswered' : 'failed',
    );
}
