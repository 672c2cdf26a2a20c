/** Every stored time and every timer reads this clock, so tests move it instead of sleeping. */
export interface Clock {
  now(): Date;
  /** Counts the time that really passes, from no fixed start. Setting the clock does not move it. */
  elapsedMs(): number;
}

export const systemClock: Clock = {
  now: () => new Date(),
  elapsedMs: () => performance.now(),
};

export function secondsAfter(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}

/** How far the clocks of two servers may differ. */
const SKEW_SECONDS = 5 * 60;

/** Whatever has this lifetime and ends later than this was stamped by a fast clock. */
export function furthestEnd(now: Date, lifetimeSeconds: number): Date {
  return secondsAfter(now, lifetimeSeconds + SKEW_SECONDS);
}
