/** Removes from the global scope what Node has and Hermes lacks, going by Hermes's Features.md and IntlAPIs.md. */
export function likeHermes() {
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()))
  const lacking: [object, string][] = [
    [globalThis, 'Atomics Buffer CompressionStream FinalizationRegistry Iterator SharedArrayBuffer WebAssembly crypto'],
    [Array, 'fromAsync'],
    [Array.prototype, 'toSorted'],
    [Map, 'groupBy'],
    [Object, 'groupBy'],
    [iterators, 'drop every filter find flatMap forEach map reduce some take toArray'],
    [Intl, 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf'],
    [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
    // Android has `formatToParts` for numbers, and iOS does not.
    [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
  ]
  for (const [owner, names] of lacking) for (const name of names.split(' ')) Reflect.deleteProperty(owner, name)
}
