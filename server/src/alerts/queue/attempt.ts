import type {Channel} from '@crewline/domain';
import {secondsAfter} from '../../clock';
import {inBatches} from '../../db/batches';
import type {Services} from '../../services';
import {CHANNEL_TABLE, handOver} from '../channels/channels';
import {RateLimited, SendFailure} from '../channels/sendFailure';
import {prepareFollowUps} from '../followUp/prepare';
import type {AlertMessage} from '../messages';
import {unseal} from './accountMail';
import {admitTexts, type ReadyAlert} from './admitTexts';
import type {Claim} from './claim';
import type {MailPace} from './mailPace';
import {resultOf, type Outcome} from './outcomes';
import {prepareAlert} from './prepare';

const TOO_FAST_SECONDS = 15;

/** Where attempts report to. */
export interface Tally {
  mailPace: MailPace;
  outcome(outcome: Outcome): void;
  answer(channel: Channel, failure: SendFailure | null): void;
}

/** A send under way, or a text that has still to be admitted. */
interface Start {
  sending?: Promise<void>;
  text?: ReadyAlert;
}

/** Gives what makes one attempt at each claim, and reports each as soon as it has ended. */
export function createAttempts(
  services: Services,
  tally: Tally,
): (claims: Claim[]) => Promise<void> {
  const {clock, log, mailer, jwtSecret} = services;

  function settle(claim: Claim, failure: SendFailure | null): void {
    const triedAt = clock.now();
    tally.outcome({claim, triedAt, ...resultOf(claim, failure, triedAt)});
  }

  function putOff(claim: Claim, triedAt: Date, dueAt: Date): void {
    tally.outcome({claim, state: 'pending', isPutOff: true, triedAt, dueAt});
  }

  async function send(
    channel: Channel,
    carried: Claim[],
    message: () => Promise<void>,
  ): Promise<void> {
    const failure = await handOver(message);
    if (channel === 'email' && !failure) tally.mailPace.accepted();
    if (failure instanceof RateLimited && tally.mailPace.limited()) {
      const seconds = TOO_FAST_SECONDS * (1 + Math.random());
      const now = clock.now();
      for (const claim of carried)
        putOff(claim, now, secondsAfter(now, seconds));
      return;
    }
    if (failure)
      log.warn({deliveryId: carried[0]?.id, channel}, failure.message);
    tally.answer(channel, failure);
    for (const claim of carried) settle(claim, failure);
  }

  const sendAlone = (claim: Claim, message: AlertMessage): Start => ({
    sending: send(claim.channel, [claim], () =>
      CHANNEL_TABLE[claim.channel].send(services, message),
    ),
  });

  async function begin(claim: Claim): Promise<Start | void> {
    const {id, channel} = claim;
    if (claim.exhausted) {
      const cutShort = 'The server stopped during the last attempt.';
      return settle(claim, new SendFailure('timed_out', cutShort));
    }
    if (claim.sealedMail) {
      const mail = claim.isLive && unseal(jwtSecret, id, claim.sealedMail);
      if (!mail) return settle(claim, new SendFailure('not_needed'));
      return {sending: send(channel, [claim], () => mailer.send(mail))};
    }
    if (claim.submissionId === null) {
      const message = (await prepareFollowUps(services, [id]))(id);
      return message instanceof SendFailure
        ? settle(claim, message)
        : sendAlone(claim, message);
    }
    const alert = await prepareAlert(services, claim);
    if (alert instanceof SendFailure) return settle(claim, alert);
    return channel === 'sms'
      ? {text: {...claim, ...alert}}
      : sendAlone(claim, alert.message);
  }

  // Admissions take turns on one lock, so those that would wait there share the next turn.
  const beginTexts = inBatches(
    async (lists: readonly ReadyAlert[][]) => {
      const {going, held} = await admitTexts(services, lists.flat());
      for (const {alert, from, until} of held) putOff(alert, from, until);
      const sends = going.map(({alerts, message}) =>
        send('sms', alerts, () => CHANNEL_TABLE.sms.send(services, message)),
      );
      return lists.map(() => sends);
    },
    {atOnce: 1, longestGatheringMs: 100},
  );

  const leaveToLease = (err: unknown): undefined =>
    void log.warn({err}, 'Could not write an alert, and will try again');

  return async claims => {
    const starts = await Promise.all(
      claims.map(claim => begin(claim).catch(leaveToLease)),
    );
    const sends = starts.flatMap(start => start?.sending ?? []);
    const texts = starts.flatMap(start => start?.text ?? []);
    if (texts.length > 0)
      sends.push(...((await beginTexts(texts).catch(leaveToLease)) ?? []));
    await Promise.all(sends);
  };
}
