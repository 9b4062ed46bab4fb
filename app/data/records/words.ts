// Thai, Lao, Burmese, Khmer, kana, Han and Hangul: a word can start at any character.
const unspaced =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3041-\\u30FA\\u30FC\\u3400-\\u9FFF\\uAC00-\\uD7AF\\u{20000}-\\u{323AF}'
const unspacedCharacter = new RegExp(`[${unspaced}]`, 'gu')
const unspacedRun = new RegExp(`[${unspaced}]+`, 'gu')
const word = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu
// Accents, and the vowel points of Hebrew and Arabic.
const optionalMark = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u065F]/g
const beyondAscii = /[^ -~]/

/** Text without its case, accents or apostrophes, so that "McDonald’s Café" is found as "mcdonalds cafe". */
export function fold(text: string): string {
  if (!beyondAscii.test(text)) return text.toLowerCase().replaceAll("'", '')
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(optionalMark, '')
    .replaceAll('ς', 'σ')
    .replace(/['’]/g, '')
    .normalize('NFC')
}

// "l’hôtel" and "dell’acqua" are two words each.
const elision = /\b([cdjlmnst]|qu|un|[a-z]{1,3}ll)['’](?=\p{L}{2})/giu

export const wordsOf = (text: string): string[] =>
  fold(text.replace(elision, '$1 ')).replace(unspacedRun, ' $& ').match(word) ?? []

export const isUnspaced = (text: string): boolean => text.search(unspacedCharacter) >= 0

const spaced = (text: string): string => text.replace(unspacedRun, (run) => [...run].join(' '))

/** What the search index holds of a text. Scripts without spaces go in a character at a time. */
export const indexedWords = (text: string): string => spaced(wordsOf(text).join(' '))

/** An index query for words that begin like this one. */
export const startingWith = (text: string): string => `"${spaced(text)}"*`

const anyOf = (queries: string[]): string => `(${[...new Set(queries)].sort().join(' OR ')})`

const singularOf = (text: string): string => text.replace(/(?<=..(?:ch|sh|x|ss))es$|(?<=..[^s])s$/, '')

/** An index query for a whole word, singular or plural. "pass" is not "password". */
export function formsOf(text: string): string {
  if (isUnspaced(text) || /^\d+$/.test(text)) return `"${spaced(text)}"`
  const singular = singularOf(text)
  const stem = singular.replace(/(?<=..[^aeiou])(?:ie|y)$/, '')
  const plural = /(?:ch|sh|x|s)$/.test(singular) ? 'es' : 's'
  const endings = stem === singular ? ['', plural] : ['y', 'ys', 'ie', 'ies']
  return anyOf([text, ...endings.map((ending) => stem + ending)].map((form) => `"${form}"`))
}

const shortestStem = 4

/** Also the words that begin with it, since banks write UBEREATS. A short one must be whole: "car" is not "card". */
export function formsAndCompoundsOf(text: string): string {
  const singular = singularOf(text)
  const isStem = singular.length >= shortestStem && !/^\d+$/.test(text)
  if (!isStem) return formsOf(text)
  return /(?:ie|y)$/.test(singular) ? anyOf([formsOf(text), startingWith(singular)]) : startingWith(singular)
}
