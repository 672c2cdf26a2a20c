import type {Channel, FailureCause} from '@crewline/domain';

/** Sends under way at once in one process. Each channel has its own, so a slow one holds up no other. */
export const SLOTS: Record<Channel, number> = {email: 8, sms: 8, push: 8};
/** Further slots on each channel, kept for critical alerts. */
export const CRITICAL_SLOTS = 2;

export const LEASE_SECONDS = 30;
/** The wait after each failed attempt but the last. */
export const RETRY_SECONDS = [10, 30, 120];
export const MOST_ATTEMPTS = RETRY_SECONDS.length + 1;
/** Trying again cannot cure the other causes. */
export const RETRIED_CAUSES: readonly FailureCause[] = [
  'refused',
  'unreachable',
  'timed_out',
];

/** With no receipt by then, the device is taken to be away. */
export const PUSH_RECEIPT_SECONDS = 3;
export const PUSH_EXPIRY_SECONDS = 24 * 3600;
