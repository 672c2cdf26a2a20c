export const ODD_TEXTS = [
  'a\u0000b',
  "' or 1=1 --",
  '-1',
  '1e400',
  '0000-00-00',
  '9999-12-31',
  'constructor',
  '🌲'.repeat(600),
];

const ODD_VALUES = [
  ...ODD_TEXTS,
  '',
  '\ud800',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-12:00',
  '00000000-0000-4000-8000-000000000000',
  null,
  true,
  -1,
  0.5,
  2 ** 53,
  [],
  [null],
  {},
];

/** Every copy of a JSON value in which one part, at any depth, is swapped for an odd one. */
export function withOneOddValue(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, part]) =>
    [...ODD_VALUES, ...withOneOddValue(part)].map(odd =>
      Object.assign(structuredClone(value), {[key]: odd}),
    ),
  );
}
