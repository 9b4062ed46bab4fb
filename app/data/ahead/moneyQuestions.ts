import { dayNumber, type Day } from '@va/contract/day'
import { daysOf } from '@va/contract/query/period'
import type { SpendingQuery } from '@va/contract/query/query'
import { alternativesOf } from '@va/contract/text'
import { readNumber } from '../../format/numbers'
import { categoryKey } from '../../format/words'
import { mostAnswers } from './answer'
import type { Cue } from './lexicon'
import { payeesHolding, type Names, type Subject } from './names'
import { periodBefore } from './readPeriods'
import { isUnread, readQuestion, type Phrase, type Reading } from './readQuestion'
import { reworded, type Rewording } from './spelling'

/** A query with its period apart, as the shorthand has it. `shows` picks a figure of its result other than the sum. */
export type MoneyQuestion = {
  period: string
  query: SpendingQuery
  shows?: 'count' | 'refunds' | 'first'
  /** The words gave no period, so it is left out if nothing matches. */
  isGuess?: boolean
}

const amount = '(?:([£€$¥]) )?(\\d[\\d.,]*)(?= )(?! (?:day|week|month|year|time)s? )'
const bound = new RegExp(
  ` (over|above|more than|bigger than|>|at least|under|below|less than|<|at most|up to) ${amount}`,
  'g',
)

/** Takes out "over 50" and "top 5". A query's bounds are inclusive, so "over" starts a cent higher. */
function readNumbers(words: string[]): { words: string[]; terms: SpendingQuery; top?: number } {
  const terms: SpendingQuery = {}
  let top: number | undefined
  const text = ` ${words.join(' ')} `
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
function subjectsIn(phrases: Phrase[], names: Names): Subject[][] | undefined {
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
function filtersOf(groups: Subject[][], isListed: boolean): Subject[] | undefined {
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
function splitExceptions(phrases: Phrase[]): { kept: Phrase[]; except?: string } | undefined {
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

const groupings = {
  byWeekday: 'weekday',
  byMonth: 'month',
  byAccount: 'account',
  byPayee: 'payee',
  byCategory: 'category',
} as const
const units = { perRecord: 'record', perDay: 'day', perWeek: 'week', perMonth: 'month' } as const

const said = <Value>(table: Partial<Record<Cue, Value>>, { has }: Reading): Value[] =>
  Object.entries(table).flatMap(([cue, value]) => (has(cue as Cue) ? [value] : []))

const listed = 10
/** A month that has only begun would drag an average down. */
const wholeMonths = 'last-13-months..last-month'

/** The later period first, beside the other or else the one before it. */
function comparedPeriods({ periods, phrases }: Reading, today: Day): [string, string | undefined] {
  const [first = 'this-month', second] = periods
  const startOf = (period: string): string => daysOf(period, today).from ?? ''
  // "December against last December" names one month twice.
  if (second === first) return [first, first.replace(/\d{4}/g, (year) => String(Number(year) - 1))]
  if (second) return startOf(first) < startOf(second) ? [second, first] : [first, second]
  // "More than last month" leaves this month unsaid.
  const before = phrases
    .slice(
      0,
      phrases.findIndex(({ isPeriod }) => isPeriod),
    )
    .flatMap(({ words }) => words)
  const isOther = /\b(than|vs|versus|against|to|with)( in| i did)?$/.test(before.join(' '))
  const running = ['today', 'this-week', 'this-month', 'this-year'].find(
    (each) => JSON.stringify(daysOf(periodBefore(each, today) ?? '', today)) === JSON.stringify(daysOf(first, today)),
  )
  return isOther && periods.length > 0 ? [running ?? 'this-month', first] : [first, periodBefore(first, today)]
}

/** What to make of the records that one filter finds. It gives none for cues that have no answer together. */
function shape(
  filter: SpendingQuery,
  reading: Reading,
  { top, isOneOfSeveral }: { top?: number; isOneOfSeveral: boolean },
  today: Day,
): MoneyQuestion[] {
  const { has, periods } = reading
  const isNamed = Boolean(filter.category ?? filter.payee ?? filter.match)
  const [[per, otherUnit], [grouping, otherGrouping]] = [said(units, reading), said(groupings, reading)]
  const over = (usual: string[], more: SpendingQuery = {}, shows?: MoneyQuestion['shows']): MoneyQuestion[] =>
    (periods.length > 0 ? periods : usual).map((period) => ({
      period,
      query: { ...filter, ...more },
      shows,
      isGuess: periods.length === 0,
    }))
  const isCompared = has('compare', 'change') && !isOneOfSeveral && (filter.of !== 'net' || periods.length > 1)
  if (otherUnit || otherGrouping || (periods.length > 1 && !has('compare', 'and')) || periods.length > 2) return []

  if (has('budget') || (has('left') && filter.of !== 'net'))
    return has('count', 'average', 'perDay', 'perWeek', 'perYear') ? [] : over(['this-month'], { budget: true })

  const isSubscriptions = categoryKey(filter.category) === 'subscriptions'
  const isAboutRunning = isSubscriptions && periods.length === 0 && !has('latest', 'byMonth', 'count', 'refunds')
  if (has('recurring', 'next') || isAboutRunning || (has('perYear') && filter.payee))
    return over(
      ['all'],
      { recurring: true, ...(!has('perYear') && { per: per === 'week' ? per : 'month' }) },
      has('largest', 'most') ? 'first' : undefined,
    )
  if (has('perYear'))
    return periods.length > 0 || has('largest', 'most', 'count', 'many') ? [] : over(['last-365-days'])
  if (has('refunds'))
    return has('largest', 'most', 'latest', 'count', 'many', 'average') || per
      ? []
      : over(['this-month', 'all'], {}, 'refunds')

  if (has('count', 'many'))
    return per || grouping || has('largest', 'most', 'average', 'days') ? [] : over(['this-month', 'all'], {}, 'count')
  if (isCompared) {
    const [period, vs] = comparedPeriods(reading, today)
    if (!vs || vs === period || has('largest', 'most') || (grouping && grouping !== 'month')) return []
    if (has('average') && periods.length < 2)
      return [...over(['this-month']), { period: wholeMonths, query: { ...filter, per: 'month' }, isGuess: true }]
    return [{ period, query: { ...filter, vs, ...(per && { per }) } }]
  }

  const isRanked = has('largest', 'most')
  const asksWhat = /^what (?!is|was).* on( @\d+)?$/.test(reading.phrases.flatMap(({ words }) => words).join(' '))
  const isGrouped = has('where') || (!has('purchase') && (has('most') || (asksWhat && !isRanked)))
  const by =
    grouping ?? (isGrouped ? (isNamed || filter.of || (has('where') && has('most')) ? 'payee' : 'category') : undefined)
  if (by && asksWhat && !isRanked && !grouping && !per && periods.length === 1)
    return [...over([]), ...over([], { by }, 'first')]
  if (by === 'month' && !isRanked && !has('average')) return over(['last-12-months'], { by })
  if (by && (by !== 'month' || isRanked))
    return over(
      by === 'month' || by === 'weekday' ? ['all'] : ['this-month', 'last-12-months'],
      { by, ...(per && { per }), ...((top ?? by === 'payee') && { top: top ?? listed }) },
      'first',
    )
  if (isRanked)
    return per || has('average') || filter.of === 'net'
      ? []
      : over(['all', 'this-month'], { sort: 'largest', top: top ?? listed }, 'first')

  const latest = over(['all'], { sort: 'latest', top: top ?? listed }, 'first')
  if (has('latest', 'when')) {
    const isPast = has('latest') || reading.phrases.some(({ words }) => /^(did|was)/.test(words.join(' ')))
    return filter.of === 'net' || per
      ? []
      : isPast
        ? latest
        : [...over(['all'], { recurring: true, per: 'month' }), ...latest]
  }
  const monthly = over([wholeMonths], { per: 'month' })
  if (per)
    return per === 'month' ? [...monthly, ...(periods.length > 0 ? [] : over(['this-month']))] : over(['all'], { per })
  if (has('average')) {
    const { from = '', to = today } = daysOf(periods[0] ?? 'all', today)
    const both = [
      from && dayNumber(to) - dayNumber(from) < 31 ? over([], { per: 'day' }) : monthly,
      over(['all'], { per: 'record' }),
    ]
    return (has('purchase') ? both.reverse() : both).flat()
  }
  if (periods.length > 0 || has('total')) return over(['all', 'this-month'])
  // "How much is the rent" asks for one payment.
  if ((filter.payee && has('is', 'purchase', 'usually') && !filter.min && !filter.max) || has('wage'))
    return [...latest, ...monthly]
  return has('usually')
    ? [...monthly, ...over(['this-month'])]
    : over(isOneOfSeveral ? ['all'] : ['this-month', 'last-month', 'all'])
}

const rewordings: Rewording[] = [
  [/\b(top (?:\w+ )?|expensive |priciest )(?:expenses|things?)\b/, '$1purchases'],
  [/\btoo much\b/, 'more than usual'],
  [/\b(biggest|largest|highest|expensive) bill\b/, '$1 bills'],
  // These are always for a child or a pet, so saying whose narrows nothing.
  [/(^|\b(?:the|my|our|does|is|on|for) )(?:\w+s|dog|cat) (?=nursery|childcare|daycare|vet)/, '$1'],
]

const aboutMoney: Cue[] = ['spend', 'purchase', 'income', 'wage', 'net', 'refunds', 'budget', 'recurring']

/** The queries that say all that the words do. If any word is left over, there are none. */
export function moneyQuestions(typed: string[], names: Names, today: Day): MoneyQuestion[] {
  const { words, terms, top } = readNumbers(reworded(typed, rewordings))
  const reading = readQuestion(words, today, names)
  const { has } = reading
  const split = splitExceptions(reading.phrases)
  if (!split || has('unsupported', 'lowest', 'streak', 'notes', 'days', 'saved')) return []
  const groups = subjectsIn(split.kept, names)
  const filters = groups && filtersOf(groups, has('and', 'compare'))
  if (!filters) return []

  const isPlain =
    has(...aboutMoney) ||
    (has('most', 'largest') && has('byPayee', 'byCategory', 'byMonth')) ||
    (has('much', 'total', 'compare') && reading.periods.length > 0 && !has('plans'))
  const isNamed =
    groups.length > 0 && (has('much') || !split.kept.some(isUnread) || groups.flat().every(({ match }) => !match))
  const isBilled = groups
    .flat()
    .some(({ category, account }) => account ?? /^(subscriptions|bills)$/.test(categoryKey(category)))
  if (
    !isPlain &&
    !(has('byCategory') && groups.length === 0) &&
    (!isNamed || (has('plans', 'list') && !has('much') && !isBilled))
  )
    return []

  const isIncome = has('income', 'wage') && !(has('purchase') && /\b(i|we) ma[dk]e\b/.test(words.join(' ')))
  const of = has('net') || (isIncome && has('spend') && has('compare', 'and')) ? 'net' : isIncome ? 'income' : undefined
  const shared: SpendingQuery = { ...terms, ...(of && { of }), ...(split.except && { except: split.except }) }
  const isOneOfSeveral = filters.length > 1
  const rows = filters.map((filter) =>
    shape({ ...filter, ...shared }, reading, { top, isOneOfSeveral: isOneOfSeveral && groups.length > 1 }, today),
  )
  return rows.flatMap((each) => (isOneOfSeveral && reading.periods.length < 2 ? each.slice(0, 1) : each))
}
