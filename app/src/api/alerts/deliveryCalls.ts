import {
  channelStatusSchema,
  channelTestSchema,
  countSchema,
  failureGroupSchema,
  type Channel,
  type ChannelStatus,
  type ChannelTest,
  type FailureGroup,
  type FailureGroupKey,
} from '@crewline/domain';
import type {Client} from '../http/client';

export interface DeliveryCalls {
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
    failures: () => client.getAll(failureGroupSchema, `${path}/failures`),
    resend: group => client.post(countSchema, `${path}/resend`, group),
    dismiss: group => client.post(countSchema, `${path}/dismiss`, group),
    channels: () => client.getAll(channelStatusSchema, channelsPath),
    testChannel: channel =>
      client.post(channelTestSchema, `${channelsPath}/${channel}/test`, {}),
  };
}
