import {timingSafeEqual} from 'node:crypto';
import * as z from 'zod';
import {hashSecret} from '../accounts/hashSecret';
import {fitsGsm, withPlainPunctuation} from '../alerts/channels/textAlphabet';
import type {Api} from '../http/api';
import {accessDenied} from '../http/errors';
import {withWholePool, type Services} from '../services';
import {answerText} from './answerText';

/** A text of 255 parts, which is the most that there can be. */
const LONGEST_TEXT_BYTES = 128 * 1024;
const UCS_2 = '2';

function isReplyKey({textReplyKey}: Services, given: unknown): boolean {
  return (
    !!textReplyKey &&
    typeof given === 'string' &&
    timingSafeEqual(hashSecret(given), hashSecret(textReplyKey))
  );
}

export async function registerReplies(
  api: Api,
  services: Services,
): Promise<void> {
  await api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      {parseAs: 'buffer', bodyLimit: LONGEST_TEXT_BYTES},
      (_request, body, done) => done(null, body.toString()),
    );

    scope.post(
      '/texts/incoming',
      {
        config: {access: 'public', line: 'none'},
        // Before the body, which may be longer than a stranger's.
        async onRequest({query}) {
          if (!isReplyKey(services, query.key))
            throw accessDenied(
              'The key must be the server’s KANNEL_REPLY_KEY.',
            );
        },
        schema: {
          summary:
            'Take a reply from the text gateway, and give what to text back',
          querystring: z.object({key: z.string().optional()}),
          headers: z.looseObject({'x-kannel-from': z.string().default('')}),
        },
      },
      async ({headers, body}, reply) => {
        const text = typeof body === 'string' ? body : '';
        const answer = withPlainPunctuation(
          await answerText(
            withWholePool(services),
            headers['x-kannel-from'],
            text,
          ),
        );
        if (!fitsGsm(answer)) void reply.header('x-kannel-coding', UCS_2);
        return reply.type('text/plain; charset=utf-8').send(answer);
      },
    );
  });
}
