import {
  channelSchema,
  channelStatusSchema,
  channelTestSchema,
  idSchema,
  pageOf,
} from '@crewline/domain';
import * as z from 'zod';
import {orgParams, type Api} from '../../http/api';
import {accessDenied, ApiError} from '../../http/errors';
import type {Services} from '../../services';
import {readChannels} from '../channels/health';
import {sendTestMessage} from '../channels/testMessage';
import {isSignedFor} from '../channels/textReportUrl';
import {takeTextReport, type TextReport} from '../queue/receipts';

/** Kannel's types. Its 4, buffered at the carrier, says nothing new. */
const TEXT_REPORTS = new Map<string, TextReport>([
  ['1', 'delivered'],
  ['2', 'undeliverable'],
  ['8', 'taken'],
  ['16', 'refused'],
]);

const okSchema = z.object({status: z.literal('ok')});

export function registerChannelRoutes(api: Api, services: Services): void {
  api.get(
    '/orgs/:orgId/channels',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Say which channels are set up',
        params: orgParams,
        response: {200: pageOf(channelStatusSchema)},
      },
    },
    async () => ({items: await readChannels(services), nextCursor: null}),
  );

  api.get(
    '/health/alerts',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Answers 503 while a channel that is set up is failing',
        response: {200: okSchema},
      },
    },
    async () => {
      const failing = (await readChannels(services)).flatMap(
        ({channel, fault}) => (fault ? `${channel} (${fault.cause})` : []),
      );
      if (failing.length > 0)
        throw new ApiError('unavailable', `Failing: ${failing.join(', ')}.`);
      return {status: 'ok'} as const;
    },
  );

  api.get(
    '/texts/reports/:id',
    {
      config: {access: 'public', line: 'none'},
      schema: {
        summary:
          'Take the text gateway’s report on one text, at its signed address',
        params: z.object({id: idSchema}),
        querystring: z.object({signature: z.string(), type: z.string()}),
        response: {200: okSchema},
      },
    },
    async ({params, query}) => {
      if (!isSignedFor(services, params.id, query.signature))
        throw accessDenied();
      const report = TEXT_REPORTS.get(query.type);
      if (report) await takeTextReport(services, params.id, report);
      return {status: 'ok'} as const;
    },
  );

  api.post(
    '/orgs/:orgId/channels/:channel/test',
    {
      config: {access: 'admin'},
      schema: {
        summary: 'Send myself a test message',
        params: orgParams.extend({channel: channelSchema}),
        response: {200: channelTestSchema},
      },
    },
    ({caller, params}) => sendTestMessage(services, caller, params.channel),
  );
}
