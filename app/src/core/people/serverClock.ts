import * as z from 'zod';

/** The two clocks at one moment. */
export const clockReadingSchema = z.object({
  deviceMs: z.number(),
  serverMs: z.number(),
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

/** A smaller difference is the time that the reply took. */
const NOISE_MS = 30_000;
const YEAR_MS = 365 * 24 * 3600_000;

/** The device's time, corrected by the last known difference from the server's. */
export function correctTime(
  deviceMs: number,
  last: ClockReading | null,
): number {
  if (!last) return deviceMs;
  const offsetMs = last.serverMs - last.deviceMs;
  // A clock that ran backwards, or made up years, has been set since, so the offset is void.
  const wasSet =
    deviceMs < last.deviceMs - NOISE_MS ||
    (offsetMs > YEAR_MS && deviceMs >= last.serverMs);
  if (wasSet) return Math.max(deviceMs, last.serverMs);
  return Math.abs(offsetMs) < NOISE_MS ? deviceMs : deviceMs + offsetMs;
}
