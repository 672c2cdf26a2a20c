// Takes away what Node has and a phone lacks, so that code which needs it fails here too.
// The phone host runs this before a bundle, so it imports nothing.
const MISSING = [
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [globalThis, ['crypto', 'structuredClone']],
];
for (const [owner, names] of MISSING)
  for (const name of names) delete owner[name];
