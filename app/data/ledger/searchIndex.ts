import { isUnspaced, spaced, wordsOf } from '../../format/words'

/** Letters that Unicode does not part from their stroke, as banks write them. Changing these takes a migration. */
const plainLetters: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', æ: 'ae', œ: 'oe', þ: 'th' }
const stroked = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g')

const asIndexed = (words: string): string => spaced(words).replace(stroked, (letter) => plainLetters[letter] ?? letter)

/** What the search index holds of a text. Scripts without spaces go in a character at a time. */
export const indexedWords = (text: string): string => asIndexed(wordsOf(text).join(' '))

/** An index query for words that begin like this one. */
export const startingWith = (word: string): string => `"${asIndexed(word)}"*`

/** English endings, singular and plural: taxis, boxes, lunches, tomatoes, groceries, loaves, knives. */
const endings: [singular: string, plural: string][] = [
  ['', 's'],
  ...['s', 'x', 'ch', 'sh', 'o'].map((end): [string, string] => [end, `${end}es`]),
  ['y', 'ies'],
  ['af', 'aves'],
  ['lf', 'lves'],
  ['rf', 'rves'],
  ['ife', 'ives'],
]

/** "bus" is not the plural of "bu", nor "pass" of "pas". */
const isPair = (singular: string, plural: string): boolean => singular.length > 2 && !plural.endsWith('ss')

function spellingsOf(written: string): string[] {
  const word = asIndexed(written)
  if (isUnspaced(word) || /^\d+$/.test(word)) return [word]
  const swapped = (from: string, to: string): string[] =>
    word.endsWith(from) ? [word.slice(0, word.length - from.length) + to] : []
  const plurals = endings.flatMap(([one, many]) => swapped(one, many)).filter((each) => !each.endsWith('ss'))
  const singulars = endings.flatMap(([one, many]) => swapped(many, one)).filter((each) => isPair(each, word))
  return [...new Set([word, ...plurals, ...singulars])].sort()
}

/** An index query for a whole word, singular or plural. "rent" is neither "Rentokil" nor "rental". */
export const formsOf = (word: string): string => `("${spellingsOf(word).join('" OR "')}")`

/** The test that `formsOf` makes of the index, for a text outside it. */
export function holdingAll(sought: string): (text: string) => boolean {
  const wanted = wordsOf(sought).map(spellingsOf)
  return (text) => {
    const words = ` ${indexedWords(text)} `
    return wanted.every((spellings) => spellings.some((each) => words.includes(` ${each} `)))
  }
}
