import {commentSchema} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../../api/http/loose';
import {envelopeSchema} from '../storage/format';
import {hasId, recordLabelSchema, type Command} from './command';

const schema = envelopeSchema.extend({
  kind: z.literal('comment'),
  record: recordLabelSchema,
  text: z.string(),
});

export const comment: Command<z.infer<typeof schema>, 'comment'> = {
  schema,
  goesFirst: true,
  summary: ({record, text}) => ({record, name: 'comment', words: text}),
  send: ({id, record, text}, {api}) =>
    api.post(z.unknown(), `/submissions/${record.id}/comments`, {id, text}),
  isReceipt: hasId,
  news: (_item, reply) => ({
    comment: loose(commentSchema).safeParse(reply).data,
  }),
};
