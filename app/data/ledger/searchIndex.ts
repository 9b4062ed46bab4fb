import { isUnspaced, spaced, wordsOf } from '../../format/words'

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
