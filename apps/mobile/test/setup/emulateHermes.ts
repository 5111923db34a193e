// Deletes the built-ins that Node has and Hermes lacks, so that using one fails in tests.

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values())) as object;

const MISSING_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ['FinalizationRegistry', 'Iterator', 'Temporal']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) {
    Reflect.deleteProperty(owner, name);
  }
}
