import {isSerious, type Channel, type Priority} from '@crewline/domain';
import type {SendFailure} from '../channels/sendFailure';

export const MOST_ATTEMPTS = 4;

/** Seconds after each failed attempt but the last. */
const WAITS = {
  quick: [10, 30, 75],
  /** Together they outlast five minutes of greylisting, and none is over two. */
  even: [101, 101, 101],
  /** For what no chase will pick up again. */
  patient: [30, 300, 1500],
};
/** So that what failed together does not return together. */
const JITTER = 0.15;

/** Null when it is not to be tried again. */
export function secondsToRetry(
  {reason, mayPass}: SendFailure,
  tried: {channel: Channel; queuedAs: Priority; attempts: number},
): number | null {
  // The gateway may well have sent it, and its delivery report will say so.
  if (tried.channel === 'sms' && reason === 'timed_out') return null;
  if (!mayPass && reason !== 'refused') return null;

  const urgentWaits = reason === 'deferred' ? WAITS.even : WAITS.quick;
  const waits =
    mayPass && !isSerious(tried.queuedAs) ? WAITS.patient : urgentWaits;
  const wait = waits[tried.attempts - 1];
  return wait ? wait * (1 + JITTER * Math.random()) : null;
}
