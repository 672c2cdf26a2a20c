import type {Api} from '../../../api/createApi';
import {
  isRefusal,
  isUnreachable,
  unreachable,
} from '../../../api/http/apiError';
import type {Runtime} from '../../../api/runtime';
import {ignore} from '../../../api/store';
import type {Device} from '../../../device/ports';
import type {Attention, OutboxItem} from '../storage/format';
import {filesOfItem, type MemberStorage} from '../storage/memberStorage';
import {namesItsItem, type Receipt} from './receipt';
import type {Outcome} from './scheduler';
import {sendReport, UnsendableImages, type UploadProgress} from './sendReport';

interface AttemptParts {
  device: Pick<Device, 'files' | 'instances'>;
  api: Pick<Api, 'media' | 'submissions'>;
  storage: MemberStorage;
  runtime: Runtime;
  onProgress(id: string, progress: UploadProgress): void;
  onReceipt(receipt: Receipt): void;
}

/** Null for a failure that another try could cure. */
function attentionFor(error: unknown): Attention | null {
  if (error instanceof UnsendableImages) return error.attention;
  if (!isRefusal(error)) return null;
  const {status, code, message, fields, details} = error;
  if (status === 401 || status === 429 || code === 'media_missing') return null;
  return {code, message, fields, details, fileIds: []};
}

/** One try at one item, from reading it to recording what came of it. It never rejects. */
export function createAttempt({
  device: {files, instances},
  api,
  storage,
  runtime,
  onProgress,
  onReceipt,
}: AttemptParts): (id: string) => Promise<Outcome> {
  const {items} = storage;

  async function send(item: OutboxItem): Promise<Receipt> {
    const {id} = item;
    switch (item.kind) {
      case 'report': {
        const record = await sendReport(item, {
          api,
          files,
          deviceNow: runtime.now,
          onProgress: progress => onProgress(id, progress),
          // Full storage must not stop the sending that would free it.
          onUploads: uploads =>
            items
              .change(id, stored => stored && {...stored, uploads})
              .then(ignore, ignore),
        });
        return {kind: 'report', itemId: id, record, fields: item.form.fields};
      }
      case 'action': {
        const {action, note} = item;
        const fromUnitId = action === 'escalate' ? item.fromUnitId : undefined;
        const event = {id, action, note, fromUnitId};
        const record = await api.submissions.addEvent(item.record.id, event);
        return {kind: 'action', itemId: id, record};
      }
      case 'comment': {
        const {record, text} = item;
        const comment = await api.submissions.addComment(record.id, {id, text});
        return {kind: 'comment', itemId: id, comment};
      }
    }
  }

  async function deliver(id: string): Promise<void> {
    // Another tab may have dealt with it while this one waited its turn.
    const item = await items.read(id);
    if (!item || item.attention) return;
    try {
      const receipt = await send(item);
      if (!namesItsItem(receipt)) throw unreachable(200);
      onReceipt(receipt);
    } catch (error) {
      const attention = attentionFor(error);
      if (!attention) throw error;
      await items.change(id, stored => stored && {...stored, attention});
      return;
    }
    // The item goes last: if the app ends here, a resend is harmless and finishes the tidying.
    if (item.kind === 'report') await storage.dropLeftoverDraft(item);
    await storage.releaseFiles(filesOfItem(item), id);
    await items.change(id, () => null);
  }

  return id =>
    instances
      .exclusive(`${storage.prefix}sending/${id}`, () => deliver(id))
      .then(
        () => 'settled',
        (error: unknown) =>
          isUnreachable(error) && error.status === null
            ? 'unanswered'
            : 'failed',
      );
}
