import {
  CHANNELS,
  channelSchema,
  channelStatusSchema,
  channelTestSchema,
  pageOf,
} from '@crewline/domain';
import {orgParams, type Api} from '../../http/api';
import type {Services} from '../../services';
import {isSetUp} from '../channels/handOver';
import {sendTestMessage} from '../channels/testMessage';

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
    () => ({
      items: CHANNELS.map(channel => ({
        channel,
        setUp: isSetUp(services, channel),
      })),
      nextCursor: null,
    }),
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
