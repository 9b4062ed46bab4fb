import { dayNumber, type Day } from '@va/contract/day'
import { daysOf } from '@va/contract/query/period'
import type { SpendingQuery } from '@va/contract/query/query'
import { categoryKey } from '../../format/words'
import { risePhrases, type Cue } from './lexicon'
import { filtersOf, readNumbers, splitExceptions, subjectsIn } from './moneyFilters'
import type { Names } from './names'
import { periodBefore } from './readPeriods'
import { isUnread, readQuestion, type Reading } from './readQuestion'
import { anyOf, reworded, type Rewording } from './spelling'

/** A query with its period apart, as the shorthand has it. `shows` picks a figure of its result other than the sum. */
export type MoneyQuestion = {
  period: string
  query: SpendingQuery
  shows?: 'count' | 'refunds' | 'first' | 'rises'
  /** The words gave no period, so it is left out if nothing matches. */
  isGuess?: boolean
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

const rise = anyOf(risePhrases)
const listed = 10
/** A month that has only begun would drag an average down. */
const wholeMonths = 'last-13-months..last-month'

const isBill = (category?: string): boolean => /^(subscriptions|bills)$/.test(categoryKey(category))

/** The later period first, beside the other or else the one before it. */
function comparedPeriods({ periods, phrases }: Reading, today: Day): [string, string | undefined] {
  const [first = 'this-month', second] = periods
  const startOf = (period: string): string => daysOf(period, today).from ?? ''
  // "December against last December" and "Christmas against last year" both mean the same days a year earlier.
  if (second === first || (second === 'last-year' && /^\d{4}-[\d.-]+$/.test(first)))
    return [first, first.replace(/\d{4}/g, (year) => String(Number(year) - 1))]
  if (second) return startOf(first) < startOf(second) ? [second, first] : [first, second]
  // "Up since June" sets the last whole month beside June.
  if (first.endsWith('..today'))
    return [startOf(first) < startOf('last-month') ? 'last-month' : 'this-month', first.slice(0, 7)]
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
  const text = reading.phrases.flatMap(({ words }) => words).join(' ')
  const isCompared = has('compare', 'change') && !isOneOfSeveral && (filter.of !== 'net' || periods.length > 1)
  if (otherUnit || otherGrouping || (periods.length > 1 && !has('compare', 'and')) || periods.length > 2) return []
  // What was "saved at Tesco" is not income less spending.
  if (filter.of === 'net' && isNamed) return []

  if (has('budget') || (has('left') && filter.of !== 'net'))
    return has('count', 'average', 'perDay', 'perWeek', 'perYear') ? [] : over(['this-month'], { budget: true })

  const isSubscriptions = categoryKey(filter.category) === 'subscriptions'
  const rises: MoneyQuestion[] =
    rise.test(text) && (filter.payee || isBill(filter.category) || has('recurring'))
      ? [{ period: 'all', query: { ...filter, recurring: true }, shows: 'rises', isGuess: true }]
      : []
  if (rises.length > 0 && (isSubscriptions || has('recurring'))) return rises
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
      : over(['this-month', 'all'], {}, 'refunds').map((each) => ({
          ...each,
          isGuess: each.isGuess && each.period !== 'all',
        }))

  if (has('count', 'many'))
    return per || grouping || has('largest', 'most', 'average', 'days') ? [] : over(['this-month', 'all'], {}, 'count')
  if (isCompared) {
    const [period, vs] = comparedPeriods(reading, today)
    if (!vs || vs === period || has('largest', 'most') || (grouping && grouping !== 'month')) return rises
    if (has('average') && periods.length < 2)
      return [...over(['this-month']), { period: wholeMonths, query: { ...filter, per: 'month' }, isGuess: true }]
    return [...rises, { period, query: { ...filter, vs, ...(per && { per }) } }]
  }

  const isRanked = has('largest', 'most')
  const asksWhat = /^what (?!is|was).* on( @\d+)?$/.test(text)
  const isGrouped = has('where') || (!has('purchase') && (has('most') || (asksWhat && !isRanked)))
  const by =
    grouping ?? (isGrouped ? (isNamed || filter.of || (has('where') && has('most')) ? 'payee' : 'category') : undefined)
  if (by && asksWhat && !isRanked && !grouping && !per && periods.length === 1)
    return [...over([]), ...over([], { by }, 'first')]
  if (by === 'month' && !isRanked && !has('average')) return over(['last-12-months'], { by })
  // "Where did it go" asks about the whole, and not only its largest part.
  if (by === 'category' && has('where') && !isRanked && !per && !top)
    return over(['this-month', 'last-12-months'], { by })
  if (by && (by !== 'month' || isRanked))
    return over(
      by === 'month' || by === 'weekday' ? ['all'] : per ? [wholeMonths] : ['this-month', 'last-12-months'],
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
  [/\b(?:average|usual|typical) weekly shop\b/, 'average groceries a week'],
  [/\btoo much\b/, 'more than usual'],
  [/\b(biggest|largest|highest|expensive) bill\b/, '$1 bills'],
  [/ (?:with|including) (?:\w+ ){1,4}and (?:everything|all that|stuff)\b/, ''],
  [/\b(?:put|putting) (?:up )?(?:its|their|the) (?:prices?|fees)(?: up)?\b/, 'gone up'],
  [
    /^why (?:was|is|were|are) (.+) so (?:expensive|high|much)\b|^why \w+ (?:i|we) spen\w+ so much/,
    'compare spending $1',
  ],
  [/^how (?:am i|are we) doing(?: financially| for money| money ?wise)?(?= this month$|$)/, 'budget'],
  [/\bleft(?: to spend)? (?:before|until|till) pay ?day/, 'budget'],
  [/\b((?:biggest|largest) .*)\bafter\b/, '$1except'],
  [/\b(?:more|less) (?:at|on) (?:the )?weekends?\b(?: (?:than|or) .*)?/, 'most by weekday'],
  [/\b(did .*)\bat the weekend\b/, '$1over the weekend'],
  // Whether it has happened is told by a record, and not by what is expected.
  [/^(?:did|have) (?:i|we) (?:get|been) paid(?: yet)?$/, 'latest income'],
  [/^(?:am i|are we) still (?:paying|being charged)\b/, 'latest payment'],
  [/^(?:has|have|did) (.+) come out\b/, 'spent $1'],
  [/^(?:whats|what is|anything) (?:coming|going) out\b(?: of (?:my|our|the) account)?/, 'direct debits due'],
  [/^everything (?:but|except)\b/, 'spending except'],
  [
    /\b(?:(?:still|left|yet)(?: got| have| need| due)? to (?:come out|go out|come|pay|be paid)|still due)$/,
    'direct debits due this month',
  ],
  [/\b(?:still|left|yet|due)(?: got| have| need)? to (?:come out|go out|come|pay|be paid)\b/, 'direct debits due'],
  // The bills that are to come take in the rent and subscriptions too.
  [
    /(^|\b(?:what|which|any|my|our|the|of|in) )(?:bills|payments)(?=.* (?:due|coming up|coming out))|\b(?:upcoming|next) (?:bills?|payments)\b/,
    '$1direct debits due',
  ],
  [
    /\b(?:for )?(?:the )?rest of (?:the|this) month|(?:before|by|until|till) the end of (?:the|this) month/,
    'this month',
  ],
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
  if (!split || has('unsupported', 'lowest', 'streak', 'notes', 'days', 'saved', 'transfers', 'savings')) return []
  const groups = subjectsIn(split.kept, names)
  const filters = groups && filtersOf(groups, has('and', 'compare'))
  if (!filters) return []

  const isPlain =
    has(...aboutMoney) ||
    (has('most', 'largest') && has('byPayee', 'byCategory', 'byMonth', 'byAccount')) ||
    (has('much', 'total', 'compare') && reading.periods.length > 0 && !has('plans'))
  const isNamed =
    groups.length > 0 && (has('much') || !split.kept.some(isUnread) || groups.flat().every(({ match }) => !match))
  const isBilled = groups.flat().some(({ category, account }) => account ?? isBill(category))
  if (
    !isPlain &&
    !(has('byCategory') && groups.length === 0) &&
    (!isNamed || (has('plans', 'list') && !has('much') && !isBilled))
  )
    return []

  const isIncome = has('income', 'wage') && !(has('purchase') && /\b(i|we) ma[dk]e\b/.test(words.join(' ')))
  const of = has('net') || (isIncome && has('spend') && has('compare', 'and')) ? 'net' : isIncome ? 'income' : undefined
  const shared: SpendingQuery = { ...terms, ...(of && { of }), ...(split.except && { except: split.except }) }
  // Nothing was spent at a payee that has only ever paid in.
  if (!of && filters.some((each) => each.of) && /\b(spen[dt]|(i|we) pa(y|id))\b/.test(words.join(' '))) return []
  const isOneOfSeveral = filters.length > 1
  const rows = filters.map((filter) =>
    shape({ ...filter, ...shared }, reading, { top, isOneOfSeveral: isOneOfSeveral && groups.length > 1 }, today),
  )
  return rows.flatMap((each) => (isOneOfSeveral && reading.periods.length < 2 ? each.slice(0, 1) : each))
}
