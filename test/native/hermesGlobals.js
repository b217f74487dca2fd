// Removes what Node has and Hermes lacks. Import it before the code under test.
const MISSING_PROPERTIES = [
  [globalThis, ['crypto', 'Iterator', 'structuredClone', 'TextDecoder']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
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
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
];

MISSING_PROPERTIES.forEach(([owner, names]) =>
  names.forEach(name => delete owner[name]),
);
