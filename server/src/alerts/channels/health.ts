import {CHANNELS, type Channel, type ChannelStatus} from '@crewline/domain';
import type {Services} from '../../services';
import {CHANNEL_TABLE} from './channels';
import type {SendFailure} from './sendFailure';

/** A channel is failing from a fault of its own until a message gets through. */
export async function noteChannel(
  {db, clock}: Services,
  channel: Channel,
  failure: SendFailure | null,
): Promise<void> {
  if (!failure) {
    await db
      .deleteFrom('channelFaults')
      .where('channel', '=', channel)
      .execute();
  } else if (failure.isChannelFault) {
    const fault = {cause: failure.reason, lastError: failure.message};
    await db
      .insertInto('channelFaults')
      .values({channel, since: clock.now(), ...fault})
      .onConflict(conflict => conflict.column('channel').doUpdateSet(fault))
      .execute();
  }
}

export async function readChannels(
  services: Services,
): Promise<ChannelStatus[]> {
  const faults = await services.db
    .selectFrom('channelFaults')
    .selectAll()
    .execute();
  return CHANNELS.map(channel => {
    const setUp = CHANNEL_TABLE[channel].isSetUp(services);
    const fault = faults.find(one => setUp && one.channel === channel) ?? null;
    return {channel, setUp, fault};
  });
}
