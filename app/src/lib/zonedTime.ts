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

// A list asks for every row, and making a format is slow.
const formats = new Map<string | undefined, Intl.DateTimeFormat>();

function formatIn(timeZone: string | undefined): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: timeZone && ifKnown(timeZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formats.set(timeZone, format);
  return format;
}

/** What the clocks of a zone showed at an instant, for formatting. Day.js's own zones need date parsing that phones lack. */
export function zonedTime(
  instant: string | number,
  timeZone: string | undefined,
): dayjs.Dayjs {
  const parts = formatIn(timeZone).formatToParts(new Date(instant));
  const {year, month, day, hour, minute} = Object.fromEntries(
    parts.map(({type, value}) => [type, value]),
  );
  return dayjs.utc(`${year}-${month}-${day}T${hour}:${minute}`);
}

/** As `2027-03-01`, in a zone or else on the device. */
export function dayOf(time: dayjs.ConfigType, timeZone?: string): string {
  const local = dayjs(time);
  return (timeZone ? zonedTime(local.valueOf(), timeZone) : local).format(
    'YYYY-MM-DD',
  );
}
