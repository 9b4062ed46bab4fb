import type { SpendingQuery } from '@va/contract/query/query'
import { alternativesOf } from '@va/contract/text'
import { readNumber } from '../../format/numbers'
import { mostAnswers } from './answer'
import { payeesHolding, type Names, type Subject } from './names'
import { isUnread, type Phrase } from './readQuestion'

// Which records a question is about: its bounds, its names and its exceptions.

const amount = '(?:([£€$¥]) )?(\\d[\\d.,]*)(?= )(?! (?:day|week|month|year|time)s? )'
const sides = '(over|above|more than|bigger than|>|at least|under|below|less than|<|at most|up to)'
const bound = new RegExp(` ${sides} ${amount}`, 'g')
/** "Did I spend over 500" is answered by the total, and sets no bound on each payment. */
const boundOnTotal = new RegExp(
  `^ (?:did|have|am|are) (?:i|we) spen[dt](?:ing)? ${sides} (?!20[1-9]\\d )${amount}(?: pounds| quid)?`,
)

/** Takes out "over 50" and "top 5". A query's bounds are inclusive, so "over" starts a cent higher. */
export function readNumbers(words: string[]): { words: string[]; terms: SpendingQuery; top?: number } {
  const terms: SpendingQuery = {}
  let top: number | undefined
  const text = ` ${words.join(' ')} `
    .replace(boundOnTotal, ' spent')
    .replace(
      / (?:that|this) (?:[£€$] )?(\d{1,6})(\.\d\d)?(?: pound| quid)? (?:payment|charge|transaction)/,
      (_, whole: string, cents?: string) => {
        // "That 339 payment" may have been 339.50.
        Object.assign(terms, { min: Number(whole + (cents ?? '')), max: Number(whole + (cents ?? '.99')) })
        return ' latest payment'
      },
    )
    .replace(bound, (whole, side: string, sign = '', digits: string) => {
      const key = /over|above|more|bigger|>|least/.test(side) ? 'min' : 'max'
      const value = readNumber(digits, '.')
      // "Over 2026" is a year, and "1.500" has two readings.
      if (value === undefined || key in terms || /\.\d{3}/.test(digits) || (!sign && /^20[1-9]\d$/.test(digits)))
        return whole
      terms[key] = (Math.round(value * 100) + (/^(at|up)/.test(side) ? 0 : key === 'min' ? 1 : -1)) / 100
      return ` purchases ${sign}`
    })
    .replace(
      / (?:(top|last|latest|biggest) ([1-9]\d?|three|five|ten)(?! (?:hour|night|day|week|fortnight|month|quarter|year))|([1-9]\d?|three|five|ten) (biggest|largest|most))(?= )/,
      (_, a, n, m, b) => {
        top = { three: 3, five: 5, ten: 10 }[String(n ?? m)] ?? Number(n ?? m)
        return ` ${a ?? b}`
      },
    )
  return { words: text.trim().split(/ +/), terms, top }
}

/** Words that are in no list are a part of some payee's name, or else are sought in the records' text. */
export function subjectsIn(phrases: Phrase[], names: Names): Subject[][] | undefined {
  if (phrases.some((each) => isUnread(each) && !/^\p{L}.*[\p{L}\p{M}]$/u.test(each.words.join()))) return undefined
  const runs: Phrase[][] = [[]]
  for (const phrase of phrases) {
    if (phrase.subjects ?? isUnread(phrase)) runs.at(-1)?.push(phrase)
    else runs.push([])
  }
  const textOf = (run: Phrase[]): string => run.flatMap(({ words }) => words).join(' ')
  const all = runs.flatMap((run): Subject[][] => {
    const named = run.flatMap(({ subjects }) => (subjects ? [subjects] : []))
    const unread = textOf(run.filter(isUnread))
    if (!unread) return named
    // "Red Lion" is one payee, though one of its words may be a subject too.
    const whole = payeesHolding([textOf(run)], names)
    return whole ? [[whole]] : [...named, [payeesHolding([unread], names) ?? { match: unread }]]
  })
  return [...new Map(all.map((each) => [JSON.stringify(each), each])).values()]
}

/** What two subjects have in common: "car" and "insurance" share one payee. */
function both(a: Subject, b: Subject): Subject | undefined {
  const shared = (['category', 'payee', 'match', 'account', 'currency'] as const)
    .filter((key) => a[key] && b[key])
    .map((key) => [
      key,
      alternativesOf(a[key])
        .filter((name) => alternativesOf(b[key]).includes(name))
        .join('|'),
    ])
  return shared.every(([, names]) => names) ? { ...a, ...b, ...Object.fromEntries(shared) } : undefined
}

/** One filter for each row. "Tesco or Aldi" has two rows, and "coffee at Pret" one. Nothing if they cannot be joined. */
export function filtersOf(groups: Subject[][], isListed: boolean): Subject[] | undefined {
  const isNarrowing = ([first]: Subject[]): boolean => Boolean(first?.account ?? first?.currency)
  const [narrowing, main] = [groups.filter(isNarrowing), groups.filter((each) => !isNarrowing(each))]
  const factors = !isListed
    ? groups
    : main.length > 0
      ? [main.flat(), ...narrowing]
      : groups.length > 0
        ? [groups.flat()]
        : []
  const filters = factors.reduce(
    (all, factor) => all.flatMap((filter) => factor.flatMap((each) => both(filter, each) ?? [])),
    [{}],
  )
  return filters.length > 0 && filters.length <= mostAnswers ? filters : undefined
}

/** The names after "except", up to the first word that is neither a name nor joins two. */
export function splitExceptions(phrases: Phrase[]): { kept: Phrase[]; except?: string } | undefined {
  const start = phrases.findIndex(({ cue }) => cue === 'except')
  if (start < 0) return { kept: phrases }
  const joins = ({ cue, words }: Phrase): boolean =>
    cue === 'and' || ['the', 'my', 'our', 'for'].includes(words.join(' '))
  const stop = phrases.findIndex((each, i) => i > start && !each.subjects && !joins(each))
  const [named, after] = stop < 0 ? [phrases.slice(start), []] : [phrases.slice(start, stop), phrases.slice(stop)]
  const names = named.flatMap(({ subjects = [] }) => subjects.map(({ category, payee }) => category ?? payee))
  if (
    names.length === 0 ||
    names.includes(undefined) ||
    after.some((each) => each.cue === 'except' || each.subjects || isUnread(each))
  )
    return undefined
  return { kept: [...phrases.slice(0, start), ...after], except: names.join('|') }
}
