import {wallMsIn} from '@crewline/domain';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** What the clocks of a zone showed at an instant, for formatting. Day.js's own zones need date parsing that phones lack. */
export function zonedTime(
  instant: string | number,
  timeZone: string | undefined,
): dayjs.Dayjs {
  return dayjs.utc(wallMsIn(timeZone, new Date(instant).getTime()));
}

/** As `2027-03-01`, in a zone or else on the device. */
export function dayOf(time: dayjs.ConfigType, timeZone?: string): string {
  const local = dayjs(time);
  return (timeZone ? zonedTime(local.valueOf(), timeZone) : local).format(
    'YYYY-MM-DD',
  );
}
