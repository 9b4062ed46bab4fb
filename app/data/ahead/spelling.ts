import distance from 'damerau-levenshtein'
import { fold } from '../../format/words'
import { phrasesIn } from '../payees/phrases'
import {
  categoryPhrases,
  cuePhrases,
  currencyPhrases,
  judgements,
  looseWords,
  remarkOpeners,
  sameThings,
  topics,
} from './lexicon'
import { periodWords } from './readPeriods'

/** A number with its marks, a word, or any sign that may carry meaning, such as the minus of "spending -rent". */
const token = /\d+(?:[.,]\d+)+|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|[\p{S}%]|(?<!\S)[-!](?=\S)/gu

const shortForms = new Map(
  Object.entries({
    wk: 'week',
    wks: 'weeks',
    mo: 'month',
    mth: 'month',
    mths: 'months',
    yr: 'year',
    tmrw: 'tomorrow',
    hw: 'how',
    hwo: 'how',
    teh: 'the',
    wht: 'what',
    lst: 'last',
    ths: 'this',
    mch: 'much',
    whn: 'when',
    fall: 'autumn',
    xmas: 'christmas',
  }),
)

export const tokensOf = (text: string): string[] =>
  fold(text)
    .replaceAll('&', ' and ')
    .replace(/\b(\d+|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)[-–](?=\w)/g, '$1 to ')
    .replace(/\bwi.fi\b/g, 'wifi')
    .replace(/\bwork(?:ed|ing)? out\b/g, 'workout')
    .replace(/(?<=\p{L})\+/gu, ' ')
    .match(token)
    ?.map((word) => shortForms.get(word) ?? word) ?? []

export type Rewording = [said: RegExp, meant: string]

export const reworded = (words: string[], all: Rewording[]): string[] =>
  all
    .reduce((text, [said, meant]) => text.replace(said, meant), words.join(' '))
    .trim()
    .split(/ +/)

/** Finds any phrase of a list among words that are joined by spaces. */
export const anyOf = (list: string): RegExp => new RegExp(`\\b(?:${phrasesIn(list).join('|')})\\b`)

export const singular = (word: string): string =>
  word.length > 3 && word.endsWith('s')
    ? word.replace(/(?<=[^v])ies$/, 'y').replace(/(?<=ch|sh|x|ss)es$|(?<!s)s$/, '')
    : word

const things = new Map(sameThings.map(phrasesIn).flatMap((all) => all.map((word) => [word, all[0] ?? word] as const)))

/** What a word shares with its plural and its synonyms. */
export const meaningOf = (word: string): string => things.get(word) ?? things.get(singular(word)) ?? singular(word)

/** Words by their first letter, which a slip seldom changes. The likelier come first. */
export type Dictionary = Map<string, Set<string>>

export function addWords(dictionary: Dictionary, words: string[]): Dictionary {
  for (const word of words)
    if (!dictionary.get(word.charAt(0))?.add(word)) dictionary.set(word.charAt(0), new Set([word]))
  return dictionary
}

const wordsIn = (...lists: string[]): string[] => lists.join(' ').split(/[\s,]+/)
const grammar = addWords(new Map(), [
  ...periodWords,
  ...wordsIn(cuePhrases.spend, cuePhrases.budget, ...Object.values(cuePhrases)),
  ...wordsIn(looseWords, remarkOpeners, ...judgements.map(([phrases]) => phrases)),
])
const subjects = addWords(
  new Map(),
  wordsIn(
    ...Object.values(categoryPhrases),
    ...topics.map(([phrases]) => phrases),
    ...sameThings,
    ...Object.values(currencyPhrases),
  ).flatMap((word) => [word, `${word}s`]),
)
const unsupported = new Set(phrasesIn(cuePhrases.unsupported))
const beforeNames = ['on', 'at', 'for', 'from', 'to']

const sorted = (word: string): string => [...word].sort().join('')
const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1')

/** A short word with another letter is usually another word: "beer" is not "been", nor "cats" "cars". */
function isSlipFor(typed: string, word: string, shortestWithWrongLetter: number): boolean {
  const most = typed.length >= 8 ? 2 : 1
  if (typed.length < 4 || Math.abs(typed.length - word.length) > most || distance(typed, word).steps > most)
    return false
  return (
    typed.length >= shortestWithWrongLetter ||
    word.length > typed.length ||
    sorted(typed) === sorted(word) ||
    undoubled(typed) === undoubled(word)
  )
}

const mostEndings = 4

/** What the typed words may be meant as, the likeliest first: with slips mended, as they stand, or with the last one finished. */
export function spellingsOf(text: string, own: Dictionary[]): string[][] {
  const typed = tokensOf(text)
  const names = [...own, subjects]
  const like = (word: string, among: Dictionary[]): string[] =>
    among.flatMap((each) => [...(each.get(word.charAt(0)) ?? [])])
  const has = (word: string, among: Dictionary[]): boolean => among.some((each) => each.get(word.charAt(0))?.has(word))
  const isKnown = (word: string): boolean =>
    /\d/.test(word) || has(word, [grammar, ...names]) || has(singular(word), names)

  const mended = typed.map((word, i) => {
    if (isKnown(word)) return word
    const name = like(word, names).filter((each) => isSlipFor(word, each, 5))
    const isNamePlace = beforeNames.includes(typed[i - 1] ?? '')
    // Where a name belongs, a word that is mended into grammar would vanish, and leave the total of everything.
    const other = like(word, [grammar]).filter(
      (each) =>
        isSlipFor(word, each, 7) &&
        (!isNamePlace || periodWords.includes(each) || unsupported.has(each) || each === 'average'),
    )
    const all = isNamePlace ? [...name, ...other] : [...other, ...name]
    return all.sort((a, b) => distance(word, a).steps - distance(word, b).steps)[0] ?? word
  })

  const [last = '', before = ''] = [typed.at(-1), mended.at(-2)]
  const isPeriodPlace = /^(this|last|next|past|since|in|per|a|\d+)$/.test(before)
  const isOpen = /\p{L}$/u.test(text) && !unsupported.has(last) && last.length >= (isPeriodPlace ? 1 : before ? 2 : 3)
  const candidates = !isOpen
    ? []
    : isPeriodPlace
      ? like(last, [grammar, ...names])
      : like(last, beforeNames.includes(before) ? names : [...names, grammar])
  const finished = [...new Set(candidates.filter((word) => word !== last && word.startsWith(last)))]
    .slice(0, mostEndings)
    .map((word) => [...mended.slice(0, -1), word])
  const isWhole = isKnown(last) && !(isPeriodPlace && last.length < 3)
  const all = isWhole ? [mended, typed, ...finished] : [...finished, mended, typed]
  return [...new Map(all.map((words) => [words.join(' '), words])).values()]
}
