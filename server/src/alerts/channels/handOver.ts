import type {Channel} from '@crewline/domain';
import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Services} from '../../services';
import {asMail, asPush, asText, type AlertMessage} from '../messages';
import {SEND_TIMEOUT_MS, SendFailure} from './sendFailure';

/** For a sender that has no timeout of its own. */
const GIVE_UP_MS = SEND_TIMEOUT_MS + 2000;

export function hasDevice(memberId: Expression<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select from push_tokens where user_id = (select user_id from members where members.id = ${memberId})
  )`;
}

export function isSetUp({smsSender}: Services, channel: Channel): boolean {
  return channel !== 'sms' || smsSender !== null;
}

interface Route {
  channel: Channel;
  hasDevice: boolean;
}

function send(
  {mailer, smsSender, pushSender}: Services,
  route: Route,
  message: AlertMessage,
): Promise<void> {
  const {id: memberId, active, phone} = message.to;
  if (!active) throw new SendFailure('member_deactivated');
  switch (route.channel) {
    case 'email':
      return mailer.send(asMail(message));
    case 'sms':
      if (!smsSender) throw new SendFailure('channel_not_set_up');
      if (!phone) throw new SendFailure('no_phone');
      return smsSender.send({to: phone, text: asText(message)});
    case 'push':
      if (!route.hasDevice) throw new SendFailure('no_device');
      return pushSender.send({memberId, message: asPush(message)});
  }
}

/** Gives a message to its channel's sender. Null when that accepted it. Never rejects or hangs. */
export async function handOver(
  services: Services,
  route: Route,
  message: AlertMessage,
): Promise<SendFailure | null> {
  let timer: NodeJS.Timeout | undefined;
  const tooLong = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new SendFailure('timed_out')), GIVE_UP_MS);
    timer.unref();
  });
  try {
    await Promise.race([send(services, route, message), tooLong]);
    return null;
  } catch (error) {
    return error instanceof SendFailure
      ? error
      : new SendFailure('unreachable');
  } finally {
    clearTimeout(timer);
  }
}
