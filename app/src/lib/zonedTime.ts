import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A phone's list of zones can be older than the server's. Its own zone is then the best guess. */
function ifKnown(timeZone: string | undefined): string | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', {timeZone}).resolvedOptions()
      .timeZone;
  } catch {
    return undefined;
  }
}

/** What the clocks of a zone showed at an instant, for formatting. Day.js's own zones need date parsing that phones lack. */
export function zonedTime(
  instant: string | number,
  timeZone: string | undefined,
): dayjs.Dayjs {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZone && ifKnown(timeZone),
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  }).formatToParts(new Date(instant));
  const {year, month, day, hour, minute} = Object.fromEntries(
    parts.map(({type, value}) => [type, value]),
  );
  return dayjs.utc(`${year}-${month}-${day}T${hour}:${minute}`);
}
