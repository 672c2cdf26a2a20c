import type {FailureCause} from '@crewline/domain';

/** How long an adapter waits for the mail server or gateway. Well inside the queue's lease. */
export const SEND_TIMEOUT_MS = 20_000;

export const FAILURE_WORDING: Record<FailureCause, string> = {
  channel_not_set_up: 'This channel is not set up on the server.',
  no_phone: 'The member has no phone number.',
  no_device: 'The member has no registered device.',
  device_away: 'No device has confirmed the push.',
  member_deactivated: 'The member has been deactivated.',
  refused: 'The message was refused.',
  unreachable: 'The message could not be handed over.',
  timed_out: 'Handing the message over took too long.',
};

/**
 * Its message is stored and logged, so it is always our own wording. What a library or a remote
 * server says may quote a password or the text that was being sent.
 */
export class SendFailure extends Error {
  constructor(
    readonly reason: FailureCause,
    message = FAILURE_WORDING[reason],
  ) {
    super(message);
  }
}
