import {
  channelStatusSchema,
  channelTestSchema,
  countSchema,
  deliverySchema,
  failureGroupSchema,
  pageOf,
  type Channel,
  type ChannelStatus,
  type ChannelTest,
  type Delivery,
  type DeliveryState,
  type FailureGroup,
  type FailureGroupKey,
  type Page,
} from '@crewline/domain';
import type {Client} from '../http/client';

const deliveryPageSchema = pageOf(deliverySchema);

export interface DeliveryCalls {
  list(query: {
    state?: DeliveryState;
    submissionId?: string;
    cursor?: string;
  }): Promise<Page<Delivery>>;
  failures(): Promise<FailureGroup[]>;
  resend(group: FailureGroupKey): Promise<{count: number}>;
  dismiss(group: FailureGroupKey): Promise<{count: number}>;
  channels(): Promise<ChannelStatus[]>;
  testChannel(channel: Channel): Promise<ChannelTest>;
}

export function createDeliveryCalls(
  client: Client,
  orgId: string,
): DeliveryCalls {
  const path = `/orgs/${orgId}/deliveries`;
  const channelsPath = `/orgs/${orgId}/channels`;
  return {
    list: query => client.get(deliveryPageSchema, path, query),
    failures: () => client.getAll(failureGroupSchema, `${path}/failures`),
    resend: group => client.post(countSchema, `${path}/resend`, group),
    dismiss: group => client.post(countSchema, `${path}/dismiss`, group),
    channels: () => client.getAll(channelStatusSchema, channelsPath),
    testChannel: channel =>
      client.post(channelTestSchema, `${channelsPath}/${channel}/test`, {}),
  };
}
