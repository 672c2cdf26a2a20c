import {
  dayNumberOf,
  readWallTime,
  wallTimeAt,
  writeWallTime,
  type WallTime,
  type WheelMode,
} from '@crewline/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {ColumnWords} from './columns';

interface WheelWords extends ColumnWords {
  monthAndYear(wall: WallTime): string;
  /** "1 Mar 2027", "14:05" or "Today, 14:05" */
  value(mode: WheelMode, value: string): string;
}

/** Words for wall times, which no time zone or clock change can shift. */
export function useWheelWords(): WheelWords {
  const {t, i18n} = useTranslation();
  const nowMs = useWorkspace().now();
  const today = dayNumberOf(wallTimeAt(nowMs));

  function format(
    {year, month, day}: Pick<WallTime, 'year' | 'month' | 'day'>,
    pattern: string,
  ): string {
    return dayjs(new Date(year, month - 1, day, 12))
      .locale(i18n.language)
      .format(pattern);
  }

  function nameDay(wall: WallTime, pattern: string): string {
    const daysBack = today - dayNumberOf(wall);
    if (daysBack === 0) return t('time.today');
    return daysBack === 1 ? t('time.yesterday') : format(wall, pattern);
  }

  return {
    month: month => format({year: 2001, month, day: 1}, 'MMM'),
    day: wall => nameDay(wall, 'ddd D MMM'),
    monthAndYear: wall => format(wall, 'MMM YYYY'),
    value(mode, value) {
      if (mode === 'time') return value;
      const wall = readWallTime(mode, value);
      return mode === 'date'
        ? format(wall, 'D MMM YYYY')
        : `${nameDay(wall, 'D MMM YYYY')}, ${writeWallTime('time', wall, nowMs)}`;
    },
  };
}
