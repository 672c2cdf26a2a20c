// Takes away what Node has and a phone lacks, so that code which needs it fails here too.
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
  [globalThis, ['crypto', 'structuredClone']],
];
for (const [owner, names] of MISSING)
  for (const name of names) delete owner[name];

// React Native's own, which has no `timeout`, `any`, `reason` or `throwIfAborted`.
const {AbortController, AbortSignal} = require('abort-controller');
Object.assign(globalThis, {AbortController, AbortSignal});

// Without it, react-native-get-random-values takes Jest for a remote debugger.
globalThis.nativeCallSyncHook = () => {};
