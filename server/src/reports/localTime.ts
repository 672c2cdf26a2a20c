/** Writes an instant as `2027-03-01 14:05:00` on the clocks of a zone. Swedish happens to use that order. */
export function localTimeWriter(timeZone: string): (instant: Date) => string {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return instant => format.format(instant);
}
