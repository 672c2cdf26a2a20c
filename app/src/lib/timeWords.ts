import dayjs, {type ConfigType} from 'dayjs';
import 'dayjs/locale/es';
import type {TFunction} from 'i18next';
import {dayOf} from './zonedTime';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const unbroken = (words: string): string => words.replaceAll(' ', '\u00a0');

/** Times in the reader's language and the device's time zone. A plain `2027-03-01` is the same day everywhere. */
export interface TimeWords {
  /** "3 min", "2 h", "4 d" */
  span(ms: number): string;
  /** "1 Mar 2027" */
  date(time: ConfigType): string;
  /** "Today", "Yesterday", "Monday", then the date. */
  day(time: ConfigType, timeZone?: string): string;
  /** "Today, 02:04" */
  dayAndTime(time: ConfigType): string;
  /** "Just now", "10 min ago", "3 h ago", then the day. It never breaks across lines. */
  ago(time: ConfigType): string;
}

export function createTimeWords(
  t: TFunction,
  language: string,
  nowMs: number,
): TimeWords {
  const local = (time: ConfigType): dayjs.Dayjs => dayjs(time).locale(language);

  const words: TimeWords = {
    span(ms) {
      if (ms < MINUTE_MS) return t('time.underAMinute');
      if (ms < HOUR_MS)
        return t('time.minutes', {amount: Math.floor(ms / MINUTE_MS)});
      if (ms < 2 * DAY_MS)
        return t('time.hours', {amount: Math.floor(ms / HOUR_MS)});
      return t('time.days', {amount: Math.floor(ms / DAY_MS)});
    },
    date: time => local(time).format('D MMM YYYY'),
    day(time, timeZone) {
      const day = dayOf(time, timeZone);
      // As UTC midnights, which no clock change disturbs.
      const daysBack =
        (Date.parse(dayOf(nowMs, timeZone)) - Date.parse(day)) / DAY_MS;
      if (daysBack === 0) return t('time.today');
      if (daysBack === 1) return t('time.yesterday');
      if (daysBack < 0 || daysBack >= 7) return words.date(day);
      // Spanish weekdays have no capital, and this one stands where "Hoy" would.
      const weekday = local(day).format('dddd');
      return weekday.charAt(0).toUpperCase() + weekday.slice(1);
    },
    dayAndTime: time => `${words.day(time)}, ${local(time).format('HH:mm')}`,
    ago(time) {
      const ageMs = nowMs - local(time).valueOf();
      if (ageMs < MINUTE_MS) return unbroken(t('time.justNow'));
      return unbroken(
        ageMs < 12 * HOUR_MS
          ? t('time.ago', {span: words.span(ageMs)})
          : words.day(time),
      );
    },
  };
  return words;
}
