// A day is written YYYY-MM-DD, so days compare as text.

const HOUR_MS = 3600_000;
const DAY_MS = 24 * HOUR_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** What the zone's clocks show, to the minute, counted as if it were UTC. */
function wallMsIn(timeZone: string, instantMs: number): number {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  clocks.set(timeZone, clock);
  const [month = 1, day, year = 0, hour = 0, minute] =
    clock.format(instantMs).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function dayOf(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 10);
}

export function dayIn(timeZone: string, instantMs: number): string {
  return dayOf(wallMsIn(timeZone, instantMs));
}

export function addDays(day: string, days: number): string {
  return dayOf(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** When the zone's clocks show this hour on this day. */
export function instantIn(timeZone: string, day: string, hour: number): number {
  const wallMs = Date.parse(day) + hour * HOUR_MS;
  const correct = (guessMs: number): number =>
    guessMs + wallMs - wallMsIn(timeZone, guessMs);
  // Twice, since the clocks may change between the first guess and the answer.
  return correct(correct(wallMs));
}
