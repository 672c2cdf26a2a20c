import {commentSchema} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../../api/http/loose';
import {hasId, responseSchema, seenAtOf, type Command} from './command';

const schema = responseSchema.extend({
  kind: z.literal('comment'),
  text: z.string(),
});

export const comment: Command<z.infer<typeof schema>, 'comment'> = {
  schema,
  goesFirst: true,
  summary: ({record, text}) => ({record, name: 'comment', words: text}),
  send: (item, {api}) =>
    api.post(z.unknown(), `/submissions/${item.record.id}/comments`, {
      id: item.id,
      text: item.text,
      seenAt: seenAtOf(item),
    }),
  isReceipt: hasId,
  news: (_item, reply) => ({
    comment: loose(commentSchema).safeParse(reply).data,
  }),
};
