import type {Channel} from '@crewline/domain';
import {secondsAfter} from '../../clock';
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

/** Makes one attempt at each claim, and reports each as soon as it has ended. */
export async function attemptAll(
  services: Services,
  claims: Claim[],
  tally: Tally,
): Promise<void> {
  const {clock, log, mailer, jwtSecret} = services;

  function settle(claim: Claim, failure: SendFailure | null): void {
    tally.outcome({claim, ...resultOf(claim, failure, clock.now())});
  }

  function putOff(claim: Claim, dueAt: Date): void {
    tally.outcome({claim, state: 'pending', isPutOff: true, dueAt});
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
      for (const claim of carried)
        putOff(claim, secondsAfter(clock.now(), seconds));
      return;
    }
    if (failure)
      log.warn({deliveryId: carried[0]?.id, channel}, failure.message);
    tally.answer(channel, failure);
    for (const claim of carried) settle(claim, failure);
  }

  const sends: Promise<void>[] = [];
  const texts: ReadyAlert[] = [];

  function sendAlone(claim: Claim, message: AlertMessage): void {
    const {channel} = claim;
    sends.push(
      send(channel, [claim], () =>
        CHANNEL_TABLE[channel].send(services, message),
      ),
    );
  }

  async function begin(claim: Claim): Promise<void> {
    const {id, channel} = claim;
    if (claim.exhausted) {
      const cutShort = 'The server stopped during the last attempt.';
      return settle(claim, new SendFailure('timed_out', cutShort));
    }
    if (claim.sealedMail) {
      const mail = claim.isLive && unseal(jwtSecret, id, claim.sealedMail);
      if (!mail) return settle(claim, new SendFailure('not_needed'));
      return void sends.push(send(channel, [claim], () => mailer.send(mail)));
    }
    if (claim.submissionId === null) {
      const message = (await prepareFollowUps(services, [id]))(id);
      return message instanceof SendFailure
        ? settle(claim, message)
        : sendAlone(claim, message);
    }
    const alert = await prepareAlert(services, claim);
    if (alert instanceof SendFailure) return settle(claim, alert);
    if (channel === 'sms') return void texts.push({...claim, ...alert});
    sendAlone(claim, alert.message);
  }

  async function beginTexts(): Promise<void> {
    const {going, held} = await admitTexts(services, texts);
    for (const {alert, until} of held) putOff(alert, until);
    for (const {alerts, message} of going)
      sends.push(
        send('sms', alerts, () => CHANNEL_TABLE.sms.send(services, message)),
      );
  }

  const leaveToLease = (err: unknown): void =>
    log.warn({err}, 'Could not write an alert, and will try again');
  await Promise.all(claims.map(claim => begin(claim).catch(leaveToLease)));
  if (texts.length > 0) await beginTexts().catch(leaveToLease);
  await Promise.all(sends);
}
