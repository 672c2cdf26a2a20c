import {
  commentSchema,
  fieldSchema,
  submissionDetailSchema,
  submissionSchema,
} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../../api/http/loose';
import {parseJson} from '../../../api/json';
import {createEmitter, type Emitter} from '../../../api/store';
import type {Instances, Unsubscribe} from '../../../device/ports';

const forItem = z.object({itemId: z.string()});
const receiptSchema = z.discriminatedUnion('kind', [
  forItem.extend({
    kind: z.literal('report'),
    record: submissionSchema,
    fields: z.array(fieldSchema),
  }),
  forItem.extend({kind: z.literal('action'), record: submissionDetailSchema}),
  forItem.extend({kind: z.literal('comment'), comment: commentSchema}),
]);

/** The server's answer to an item that it accepted. */
export type Receipt = z.infer<typeof receiptSchema>;

export function namesItsItem(receipt: Receipt): boolean {
  switch (receipt.kind) {
    case 'report':
      return receipt.record.id === receipt.itemId;
    case 'action':
      return receipt.record.events.some(({id}) => id === receipt.itemId);
    case 'comment':
      return receipt.comment.id === receipt.itemId;
  }
}

/** Every tab hears of a receipt, whichever one sent the item. */
export function createReceipts(
  instances: Instances,
  ownerPrefix: string,
): Emitter<Receipt> & {followOthers(): Unsubscribe} {
  const prefix = `${ownerPrefix}receipt/`;
  const receipts = createEmitter<Receipt>();
  return {
    on: receipts.on,
    emit(receipt) {
      receipts.emit(receipt);
      instances.announce(prefix + JSON.stringify(receipt));
    },
    followOthers: () =>
      instances.onAnnounce(message => {
        if (!message.startsWith(prefix)) return;
        const receipt = parseJson(
          loose(receiptSchema),
          message.slice(prefix.length),
        );
        if (receipt) receipts.emit(receipt);
      }),
  };
}
