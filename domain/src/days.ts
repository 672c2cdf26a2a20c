// A day is written YYYY-MM-DD, so days compare as text.

const HOUR_MS = 3600_000;
const DAY_MS = 24 * HOUR_MS;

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

/** What the clocks show in a zone, or else on the device, to the minute and counted as if it were UTC. */
export function wallMsIn(
  timeZone: string | undefined,
  instantMs: number,
): number {
  const parts = formatIn(timeZone).formatToParts(new Date(instantMs));
  const {year, month, day, hour, minute} = Object.fromEntries(
    parts.map(({type, value}) => [type, value]),
  );
  return Date.parse(
    `${year?.padStart(4, '0')}-${month}-${day}T${hour}:${minute}:00Z`,
  );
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
