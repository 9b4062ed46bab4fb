import { type } from 'arktype'
import type { Day } from '../day'
import { isFields, omit, type Fields } from '../json'
import { quotable } from '../kit/fields'
import { limits } from '../limits'
import { parseCurrency } from '../money'
import { periodProps, WrittenPeriod, textUpTo } from '../schemas'
import {
  daysOf,
  expandPeriod,
  isInOrder,
  joinKeys,
  periodOf,
  shortenPeriod,
  withoutPeriod,
  type Period,
} from './period'

const Terms = type('string <= 500')
const Bound = quotable(type('0 <= number <= 1000000000000'))
const Code = type('string == 3').pipe((code) => code.toUpperCase())

const firstGroupings = ['category', 'day', 'week', 'month'] as const
const Grouping = type.enumerated(...firstGroupings, 'payee', 'account', 'year', 'weekday')

/** The keys that every app knows. An old one removes any other without a word: see `forAnyApp`. */
const firstKeys = {
  ...periodProps,
  'by?': Grouping,
  'category?': Terms,
  'match?': Terms,
  'currency?': Code,
  'sort?': "'largest' | 'latest'",
  'top?': quotable(type('number.integer >= 1')),
} as const

const laterKeys = {
  'except?': Terms,
  /** In the currency's main unit, inclusive, for each record. */
  'min?': Bound,
  'max?': Bound,
  'per?': "'day' | 'week' | 'month' | 'record'",
  'vs?': WrittenPeriod,
  /** Spending is purchases less refunds, and `net` is income less that. */
  'of?': "'spending' | 'income' | 'net'",
  'payee?': Terms,
  'account?': Terms,
  /** A second grouping, drawn as series. `kind` sets income beside spending. */
  'split?': Grouping.or("'kind'"),
  'recurring?': 'true',
  'budget?': 'true',
  'in?': type('string')
    .narrow((code) => parseCurrency(code) !== undefined)
    .pipe(Code),
} as const

const namesOf = (keys: object): string[] => Object.keys(keys).map((key) => key.replace('?', ''))
const spendingKeys = namesOf({ ...firstKeys, ...laterKeys })

export const EachKey = type({ '+': 'reject', ...firstKeys, ...laterKeys })
type Keys = typeof EachKey.infer

const timeUnits: unknown[] = ['day', 'week', 'month', 'year']
const periodsThatOverlay = ['day week', 'day month', 'month year']
/** A budget is for a whole category in a month, so nothing says what it would be for any of these. */
const notWithBudget = ['match', 'payee', 'account', 'min', 'max', 'per', 'vs', 'split', 'recurring']

/** Why keys that are each valid have no answer together. */
function conflictIn(query: Keys): string | undefined {
  const { by, split, of = 'spending', vs, per } = query
  const clash = notWithBudget.find((key) => key in query)
  if (query.budget && (clash || of !== 'spending')) return `budget cannot go with ${clash ?? 'of'}`
  if (query.budget && by && by !== 'category' && by !== 'month') return 'budget goes by category or month'
  if (query.recurring && of === 'net') return 'recurring cannot go with net'
  if (!split) return undefined
  if (!by || by === split) return 'split needs another grouping in by'
  if (split === 'kind' && of !== 'net') return 'split by kind needs of net'
  if (vs) return 'split cannot go with vs'
  const isByTime = timeUnits.includes(split)
  if (per && per !== 'record' && (isByTime || split === 'weekday')) return `per ${per} cannot be split by ${split}`
  const isApart = isByTime && timeUnits.includes(by) && !periodsThatOverlay.includes(`${by} ${split}`)
  return isApart ? `${by} cannot be split by ${split}` : undefined
}

/** Which of the user's spending a component shows. It is answered as written or not at all. */
export const SpendingQuery = EachKey.narrow(isInOrder).narrow((query, context) => {
  const message = conflictIn(query)
  return !message || context.reject({ message })
})
export type SpendingQuery = typeof SpendingQuery.infer

export const RecordsQuery = type({ '+': 'reject', kind: "'plan' | 'note'", ...periodProps, 'match?': Terms }).narrow(
  isInOrder,
)
export type RecordsQuery = typeof RecordsQuery.infer

export const MeasurementsQuery = type({
  '+': 'reject',
  name: textUpTo(limits.recordTitleCharacters).narrow((name) => name.trim() !== ''),
  ...periodProps,
  'show?': "'line' | 'average' | 'total' | 'streak'",
}).narrow(isInOrder)
export type MeasurementsQuery = typeof MeasurementsQuery.infer

/** Which of the user's data to read. The device runs it over all that it holds. */
export type Query = SpendingQuery &
  Pick<MeasurementsQuery, 'show'> & { source: 'spending' | 'plans' | 'notes' | 'measurements' | 'calendar' }

/** How the wire and a stored screen hold a query. */
export type QueryProps = {
  spending?: SpendingQuery
  records?: RecordsQuery
  measurements?: MeasurementsQuery
  calendar?: Period
}

/** In the shorthand, `spending` is the period and the rest of the query sits flat beside it. */
export function expandSpending(written: Fields): Fields {
  const { spending } = written
  if (spending === undefined || spending === null) return written
  const beside = Object.entries({ ...written, ...periodOf(written) }).filter(
    ([key, value]) => spendingKeys.includes(key) && value !== undefined,
  )
  return {
    ...omit(withoutPeriod(written), ...spendingKeys),
    spending: joinKeys(Object.fromEntries(beside), isFields(spending) ? spending : expandPeriod(spending)),
  }
}

export function shortenSpending(query: SpendingQuery | undefined): Fields {
  return query ? { spending: shortenPeriod(query) ?? 'all', ...omit(query, 'from', 'to') } : {}
}

/** An `unfilled` for a type whose `keys` the device fills when it names spending. */
export const filledFromSpending =
  (...keys: string[]) =>
  (props: Fields): Fields =>
    props.spending === undefined || props.spending === null ? props : omit(props, ...keys)

/** The props with their query's relative period as dates, for an app that knows only those. */
export function withDates<Props extends object>(props: Props, today: Day): Props {
  const held: QueryProps = props
  const key = (['spending', 'records', 'calendar'] as const).find((each) => held[each])
  return key ? { ...props, [key]: { ...held[key], ...daysOf(held[key] ?? {}, today) } } : props
}

/**
 * The props as they travel. A query with later keys goes flat, as in the shorthand: an old app then drops the
 * component, where it would have ignored those keys and shown another figure under the same title.
 */
export function forAnyApp<Props extends object>(props: Props): Props {
  const { spending }: QueryProps = props
  const isFirstGrouping = firstGroupings.some((by) => by === (spending?.by ?? by))
  const isLater = spending && (!isFirstGrouping || namesOf(laterKeys).some((key) => key in spending))
  return isLater ? { ...props, ...shortenSpending(spending) } : props
}
