import {
  dayNumberOf,
  daysInMonth,
  onDayNumber,
  type WallTime,
  type WheelMode,
} from '@crewline/domain';

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
const DAYS_ON_WHEEL = 90;

/** One drum of a wheel. Its rows are the whole numbers from `first` to `last`. */
export interface Column {
  part: keyof WallTime;
  first: number;
  last: number;
  chosen: number;
  wide?: boolean;
  labelOf(row: number): string;
  /** Where the wheel stands with this row chosen. */
  turnTo(from: WallTime, row: number): WallTime;
}

export interface ColumnWords {
  month(month: number): string;
  day(wall: WallTime): string;
}

/** The 31st becomes the last day of a shorter month. */
export function withinMonth(wall: WallTime): WallTime {
  return {...wall, day: Math.min(wall.day, daysInMonth(wall))};
}

/** Where a date-time's run of days ends. It stays put while it holds the chosen day, so rows never move under a thumb. */
export function lastDayFor(day: number, today: number, held = today): number {
  if (day <= held && day > held - DAYS_ON_WHEEL) return held;
  return Math.max(day, Math.min(today, day + DAYS_ON_WHEEL / 2));
}

export function columnsOf(
  mode: WheelMode,
  wall: WallTime,
  lastDay: number,
  words: ColumnWords,
): Column[] {
  const column = (
    part: keyof WallTime,
    first: number,
    last: number,
    labelOf: Column['labelOf'] = String,
  ): Column => ({
    part,
    first,
    last,
    labelOf,
    chosen: wall[part],
    turnTo: (from, row) => ({...from, [part]: row}),
  });
  if (mode === 'date') {
    return [
      column('day', 1, daysInMonth(wall)),
      column('month', 1, 12, words.month),
      column('year', FIRST_YEAR, LAST_YEAR),
    ];
  }

  const twoDigits = (row: number): string => String(row).padStart(2, '0');
  const clock = [
    column('hour', 0, 23, twoDigits),
    column('minute', 0, 59, twoDigits),
  ];
  if (mode === 'time') return clock;
  const days: Column = {
    part: 'day',
    first: lastDay - DAYS_ON_WHEEL + 1,
    last: lastDay,
    chosen: dayNumberOf(wall),
    wide: true,
    labelOf: row => words.day(onDayNumber(wall, row)),
    turnTo: onDayNumber,
  };
  return [days, ...clock];
}

export function rowsFrom(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

export function nearestRow({first, last}: Column, row: number): number {
  return Math.min(last, Math.max(first, row));
}
