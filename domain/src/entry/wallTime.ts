export type WheelMode = 'date' | 'time' | 'dateTime';

/** What a calendar and a clock on the wall show, with no time zone. January is month 1. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** A time with no date sits on a day when no clocks changed. */
const PLAIN_DAY = '2001-01-15';

// Wall times are counted as if they were UTC, where every day has 24 hours.
function count({year, month, day, hour, minute}: WallTime): number {
  return Date.UTC(year, month - 1, day, hour, minute);
}

function uncount(wallMs: number): WallTime {
  const date = new Date(wallMs);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

function offsetMsAt(instantMs: number): number {
  return -Math.round(new Date(instantMs).getTimezoneOffset()) * MINUTE_MS;
}

/** In the device's time zone. */
export function wallTimeAt(instantMs: number): WallTime {
  return uncount(instantMs + offsetMsAt(instantMs));
}

export function daysInMonth({year, month}: WallTime): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Consecutive days have consecutive numbers. */
export function dayNumberOf(wall: WallTime): number {
  return Math.floor(count(wall) / DAY_MS);
}

export function onDayNumber(
  {hour, minute}: WallTime,
  dayNumber: number,
): WallTime {
  return {...uncount(dayNumber * DAY_MS), hour, minute};
}

/** A date-time that the clocks jumped over has no offset, so it is kept without one. */
export function isSkippedTime(input: unknown): boolean {
  return typeof input === 'string' && /^[\d-]{10}T\d\d:\d\d$/.test(input);
}

/** Where the wheels stand for an input. */
export function readWallTime(mode: WheelMode, input: string): WallTime {
  if (mode === 'date') return uncount(Date.parse(`${input}T12:00:00Z`));
  if (mode === 'time') return uncount(Date.parse(`${PLAIN_DAY}T${input}:00Z`));
  return isSkippedTime(input)
    ? uncount(Date.parse(`${input}:00Z`))
    : wallTimeAt(Date.parse(input));
}

/** The input for where the wheels stand. In an hour that the clocks repeat, it takes the present offset. */
export function writeWallTime(
  mode: WheelMode,
  wall: WallTime,
  nowMs: number,
): string {
  const wallMs = count(wall);
  const written = new Date(wallMs).toISOString().slice(0, 16);
  if (mode === 'date') return written.slice(0, 10);
  if (mode === 'time') return written.slice(11);

  const offsetMs = [nowMs, wallMs - DAY_MS, wallMs + DAY_MS]
    .map(offsetMsAt)
    .find(offset => offsetMsAt(wallMs - offset) === offset);
  if (offsetMs === undefined) return written;
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${written}:00${offsetMs < 0 ? '-' : '+'}${offset}`;
}
