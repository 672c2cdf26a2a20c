import type {FailureCause} from '@crewline/domain';

export const FAILURE_WORDING: Record<FailureCause, string> = {
  channel_not_set_up: 'This channel is not set up on the server.',
  no_phone: 'The member has no phone number.',
  no_device: 'The member has no registered device.',
  device_away: 'No device has confirmed the push.',
  member_deactivated: 'The member has been deactivated.',
  refused: 'The message was refused.',
  deferred: 'The mail server asked us to try again later.',
  unreachable: 'The message could not be handed over.',
  timed_out: 'Handing the message over took too long.',
  tls: 'No trusted TLS connection could be made.',
  no_carrier: 'The text gateway has no connection to a carrier.',
  undeliverable: 'The carrier could not deliver the text.',
  opted_out: 'The member has switched this channel off.',
  not_needed: 'The message was no longer needed.',
  replaced: 'A newer message took its place.',
};

/** Faults of the mail server or gateway itself, unless an adapter knows better. */
const CHANNEL_FAULTS: readonly FailureCause[] = [
  'refused',
  'deferred',
  'unreachable',
  'timed_out',
  'tls',
  'no_carrier',
];

/**
 * Its message is stored and logged, so it is always our own wording. What a library or a remote
 * server says may quote a password or the text that was being sent.
 */
export class SendFailure extends Error {
  constructor(
    readonly reason: FailureCause,
    message = FAILURE_WORDING[reason],
    /** False when it concerns only this recipient. */
    readonly isChannelFault = CHANNEL_FAULTS.includes(reason),
  ) {
    super(message);
  }

  /** Whether time can cure it. */
  get mayPass(): boolean {
    return this.isChannelFault || this.reason === 'deferred';
  }
}

/** A deferral for sending too much at once, where greylisting concerns one message. */
export class RateLimited extends SendFailure {
  constructor(responseCode: number) {
    super(
      'deferred',
      `The mail server asked us to slow down (${responseCode}).`,
    );
  }
}
