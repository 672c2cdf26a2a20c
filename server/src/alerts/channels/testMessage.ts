import type {Channel, ChannelTest} from '@crewline/domain';
import {sql} from 'kysely';
import type {Signal} from '../../db/signals';
import type {Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {writeTestMessage} from '../messages';
import {CHANNEL_TABLE, handOver, hasDevice, obstacleOn} from './channels';
import {noteChannel} from './health';
import {SendFailure} from './sendFailure';

const RECEIPT_WAIT_MS = 5000;

/** The receipt comes back as a signal, since the device's socket may be on another process. */
function awaitReceipt(
  {listener}: Services,
  userId: string,
  deliveryId: string,
): Promise<SendFailure | null> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => settle(new SendFailure('device_away')),
      RECEIPT_WAIT_MS,
    ).unref();
    function settle(failure: SendFailure | null): void {
      clearTimeout(timer);
      listener.events.off('signal', hear);
      resolve(failure);
    }
    function hear(signal: Signal): void {
      if (signal.type !== 'pushConfirmed') return;
      if (signal.deliveryId === deliveryId && signal.userId === userId)
        settle(null);
    }
    listener.events.on('signal', hear);
  });
}

async function tryChannel(
  services: Services,
  caller: Caller,
  channel: Channel,
): Promise<SendFailure | null> {
  const {member, userId} = caller;
  const device = await services.db
    .selectNoFrom(hasDevice(sql.val(member.id)).as('hasDevice'))
    .executeTakeFirstOrThrow();
  const obstacle = obstacleOn(services, channel, {member, ...device});
  if (obstacle) return new SendFailure(obstacle);

  const message = writeTestMessage(services, caller);
  const receipt =
    channel === 'push' ? awaitReceipt(services, userId, message.id) : null;
  const failure = await handOver(() =>
    CHANNEL_TABLE[channel].send(services, message),
  );
  await noteChannel(services, channel, failure);
  return failure ?? receipt;
}

/** One try, straight to the caller, whatever their opt-ins. */
export async function sendTestMessage(
  services: Services,
  caller: Caller,
  channel: Channel,
): Promise<ChannelTest> {
  const failure = await tryChannel(services, caller, channel);
  return {
    sent: !failure,
    cause: failure?.reason ?? null,
    lastError: failure?.message ?? null,
  };
}
