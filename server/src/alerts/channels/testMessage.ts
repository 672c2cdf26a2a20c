import type {Channel, ChannelTest} from '@crewline/domain';
import {sql} from 'kysely';
import type {Signal} from '../../db/signals';
import type {Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {writeTestMessage} from '../messages';
import {handOver, hasDevice} from './handOver';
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

/** One try, straight to the caller, whatever their opt-ins. */
export async function sendTestMessage(
  services: Services,
  caller: Caller,
  channel: Channel,
): Promise<ChannelTest> {
  const message = writeTestMessage(caller);
  const device = await services.db
    .selectNoFrom(hasDevice(sql.val(caller.member.id)).as('hasDevice'))
    .executeTakeFirstOrThrow();
  const receipt =
    channel === 'push'
      ? awaitReceipt(services, caller.userId, message.deliveryId)
      : null;
  const failure =
    (await handOver(services, {channel, ...device}, message)) ??
    (await receipt);
  return {
    sent: !failure,
    cause: failure?.reason ?? null,
    lastError: failure?.message ?? null,
  };
}
