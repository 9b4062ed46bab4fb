import type { Day } from '@va/contract/day'
import { phrasesIn } from '../payees/phrases'
import { cuePhrases, type Cue } from './lexicon'
import { phraseKey, type Names, type Subject } from './names'
import { periodBefore, readPeriods } from './readPeriods'

/** Some words that belong together. With no cue, subject or period, it is one word that is not understood. */
export type Phrase = { words: string[]; cue?: Cue; subjects?: Subject[]; isPeriod?: boolean }

export type Reading = {
  phrases: Phrase[]
  periods: string[]
  has: (...any: Cue[]) => boolean
  /** Whether it asks for nothing but these. */
  hasOnly: (...all: Cue[]) => boolean
}

const cues = new Map(
  Object.entries(cuePhrases).flatMap(([cue, list]) => phrasesIn(list).map((phrase) => [phrase, cue as Cue] as const)),
)

const longestPhrase = 6

export const isFiller = (word: string): boolean =>
  ['filler', 'is', 'and'].includes(cues.get(word) ?? '') || word === 'do'

export const isUnread = ({ cue, subjects, isPeriod }: Phrase): boolean => !cue && !subjects && !isPeriod

/** The longest phrase that starts here. A shop called Next or Total is meant only after "at". */
function phraseAt(all: string[], start: number, known?: Names['subjects']): Phrase {
  const first = all[start] ?? ''
  for (let end = Math.min(all.length, start + longestPhrase); end > start; end--) {
    const words = all.slice(start, end)
    const [cue, subjects] = [cues.get(words.join(' ')), known?.get(phraseKey(words))]
    if (subjects && (!cue || all[start - 1] === 'at')) return { words, subjects }
    if (cue) return { words, cue }
  }
  return { words: [first], isPeriod: first.startsWith('@'), ...(isFiller(first) && { cue: 'filler' }) }
}

const nouns: (Cue | undefined)[] = ['plans', 'list', 'count', 'byPayee', 'byCategory', 'byMonth', 'change']

function inContext(phrase: Phrase, earlier: Phrase[]): Phrase {
  const { words, cue } = phrase
  const [text, last] = [words.join(' '), earlier.at(-1)]
  // "Vet bills" and "nursery fees" are not in the categories Bills and Fees.
  const followsName = last && !last.cue && !last.isPeriod && !last.subjects?.[0]?.account
  if (followsName && /^(bills|fees?|subscription|membership)$/.test(text)) return { words, cue: 'purchase' }
  // What is "spent on events" is a subject. Taken for a cue, it would leave the total of everything.
  const isObject =
    earlier.some((each) => each.cue === 'spend' || each.cue === 'much') &&
    /\b(on|at|for)( the| my| our| an?| that)?$/.test(earlier.flatMap((each) => each.words).join(' '))
  return isObject && words.length === 1 && (nouns.includes(cue) || /^(show|set|log|check|me|us|her|you)$/.test(text))
    ? { words }
    : phrase
}

/**
 * Parts the words into periods, cues and, given the ledger's names, subjects. No word is dropped.
 * `isTimeless` leaves the "Christmas" of "Christmas list" a word.
 */
export function readQuestion(
  typed: string[],
  today: Day,
  { subjects, isAhead, isTimeless }: { subjects?: Names['subjects']; isAhead?: boolean; isTimeless?: boolean } = {},
): Reading {
  const { words, periods: said } = isTimeless ? { words: typed, periods: [] } : readPeriods(typed, today, isAhead)
  const phrases: Phrase[] = []
  for (let at = 0; at < words.length; at += phrases.at(-1)?.words.length ?? 1)
    phrases.push(inContext(phraseAt(words, at, subjects), phrases))
  // "The month before" is counted from the period that came first.
  const periods = said.flatMap((period, i) =>
    period === 'before' ? (periodBefore(said[i - 1] ?? 'all', today) ?? []) : period,
  )
  if (periods.length < said.length) phrases.push({ words: ['before'], cue: 'unsupported' })
  const found = phrases.flatMap(({ cue }) => cue ?? [])
  return {
    phrases,
    periods,
    has: (...any) => any.some((cue) => found.includes(cue)),
    hasOnly: (...all) => found.every((cue) => ['filler', 'is', 'usually', 'list', ...all].includes(cue)),
  }
}
