import type {Channel, FailureCause, Member} from '@crewline/domain';
import {sql, type Expression, type RawBuilder} from 'kysely';
import pTimeout from 'p-timeout';
import type {Services} from '../../services';
import {asMail, asPush, asText, type AlertMessage} from '../messages';
import {SendFailure} from './sendFailure';
import {reportUrlOf} from './textReportUrl';

/** Each adapter gives up sooner by itself. */
const GIVE_UP_MS = 50_000;
/** How long the gateway and the carrier may keep trying a text. */
const TEXT_VALID_MINUTES = 60;

export interface Recipient {
  member: Member;
  hasDevice: boolean;
}

interface ChannelEntry {
  isSetUp(services: Services): boolean;
  /** Sends under way at once in one process. Each channel has its own, so a slow one holds up no other. */
  slots(services: Services): number;
  lacks(recipient: Recipient): FailureCause | null;
  send(services: Services, message: AlertMessage): Promise<void>;
  /** How long a message that has been taken, and not yet passed on, may wait for its receipt. */
  receiptSeconds: number;
}

export const CHANNEL_TABLE: Record<Channel, ChannelEntry> = {
  email: {
    isSetUp: () => true,
    slots: ({mailer}) => mailer.connections ?? 10,
    lacks: () => null,
    send: ({mailer}, message) => mailer.send(asMail(message)),
    receiptSeconds: 0,
  },
  sms: {
    isSetUp: ({smsSender}) => smsSender !== null,
    slots: () => 10,
    lacks: ({member}) => (member.phone ? null : 'no_phone'),
    send: async (services, message) =>
      services.smsSender?.send({
        to: message.to.phone ?? '',
        text: asText(message),
        validMinutes: TEXT_VALID_MINUTES,
        reportUrl: reportUrlOf(services, message.id),
      }),
    receiptSeconds: TEXT_VALID_MINUTES * 60,
  },
  push: {
    isSetUp: () => true,
    slots: () => 10,
    lacks: ({hasDevice}) => (hasDevice ? null : 'no_device'),
    send: ({pushSender}, message) =>
      pushSender.send({memberId: message.to.id, message: asPush(message)}),
    receiptSeconds: 24 * 3600,
  },
};

export function hasDevice(memberId: Expression<unknown>): RawBuilder<boolean> {
  return sql`exists (
    select from push_tokens where user_id = (select user_id from members where members.id = ${memberId})
  )`;
}

/** Why this channel cannot even be tried for this person, or null. */
export function obstacleOn(
  services: Services,
  channel: Channel,
  recipient: Recipient,
): FailureCause | null {
  const {isSetUp, lacks} = CHANNEL_TABLE[channel];
  return isSetUp(services) ? lacks(recipient) : 'channel_not_set_up';
}

/** Null when the sender accepted the message. Never rejects or hangs. */
export async function handOver(
  send: () => Promise<void>,
): Promise<SendFailure | null> {
  try {
    await pTimeout(send(), {
      milliseconds: GIVE_UP_MS,
      fallback: () => Promise.reject(new SendFailure('timed_out')),
    });
    return null;
  } catch (error) {
    return error instanceof SendFailure
      ? error
      : new SendFailure('unreachable');
  }
}
