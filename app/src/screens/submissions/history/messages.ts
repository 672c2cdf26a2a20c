import {
  inExactTerms,
  isFailure,
  type ExactDelivery,
  type StoredDeliveryState,
  type SubmissionDetail,
} from '@crewline/domain';
import type {Wording} from './wording';

/** A delivery, or one that was rightly never sent. */
export type Message = Omit<ExactDelivery, 'state'> & {
  state: StoredDeliveryState;
};

/** Oldest first, with each person's together. */
export function messagesOf({
  deliveries,
  skipped,
}: Pick<SubmissionDetail, 'deliveries' | 'skipped'>): Message[] {
  const asSkipped = (one: Omit<ExactDelivery, 'state'>): Message => ({
    ...one,
    state: 'skipped',
  });
  return [
    // Old records hold a push with no device as failed.
    ...deliveries
      .map(inExactTerms)
      .map(one => (one.cause && !isFailure(one.cause) ? asSkipped(one) : one)),
    ...skipped.map(asSkipped),
  ].sort(
    (a, b) => a.occasion - b.occasion || a.memberId.localeCompare(b.memberId),
  );
}

export function reached({state}: Message): boolean {
  return state === 'sent' || state === 'read';
}

/** A gateway that was slow to answer may still have sent the text. */
export function mayHaveArrived({channel, state, cause}: Message): boolean {
  return channel === 'sms' && state === 'failed' && cause === 'timed_out';
}

/** "Text delivered", "Text failed (No phone number)". Messages that ended alike can share one. */
export function resultOf(
  alike: readonly [Message, ...Message[]],
  t: Wording['t'],
): string {
  const [message] = alike;
  const {state, cause, deliveredAt} = message;
  const words = {
    channel: alike.map(one => t(`common:channel.${one.channel}`)).join(', '),
  };
  if (deliveredAt) return t('delivery.delivered', words);
  if (mayHaveArrived(message)) return t('delivery.unsure', words);
  if (state === 'pending' && cause) {
    if (cause === 'device_away') return t('delivery.away', words);
    return t(`delivery.${cause === 'no_carrier' ? 'held' : 'retrying'}`, words);
  }
  // Reading is known of the person, not of one channel.
  const result = t(`delivery.${state === 'read' ? 'sent' : state}`, words);
  return cause ? `${result} (${t(`cause.${cause}`)})` : result;
}

export function groupedBy(
  messages: readonly Message[],
  keyOf: (message: Message) => string | null,
): [Message, ...Message[]][] {
  const groups = new Map<string | null, [Message, ...Message[]]>();
  for (const message of messages) {
    const group = groups.get(keyOf(message));
    if (group) group.push(message);
    else groups.set(keyOf(message), [message]);
  }
  return [...groups.values()];
}
