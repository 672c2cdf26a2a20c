import {ORGANISATION} from './cast';

const HOUR_MS = 3_600_000;

function localPart(time: Date, part: Intl.DateTimeFormatOptions): string {
  return time.toLocaleString('en-GB', {
    ...part,
    timeZone: ORGANISATION.timeZone,
  });
}

/** An hour of the firm's own day, give or take a clock change. */
export function localTime(now: Date, daysAgo: number, hour: number): Date {
  const day = new Date(now.getTime() - daysAgo * 24 * HOUR_MS);
  day.setUTCMinutes(0, 0, 0);
  const hourThen = Number(localPart(day, {hour: 'numeric', hourCycle: 'h23'}));
  return new Date(day.getTime() + Math.round((hour - hourThen) * HOUR_MS));
}

export function weekdayOf(time: Date): string {
  return localPart(time, {weekday: 'short'});
}
