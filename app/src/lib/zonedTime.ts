import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** What the clocks of a zone showed at an instant, for formatting. Day.js's own zones need date parsing that phones lack. */
export function zonedTime(
  instant: string | number,
  timeZone: string | undefined,
): dayjs.Dayjs {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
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
