import { type } from 'arktype'
import type { Day } from '../day'
import { isFields, omit, type Fields } from '../json'
import { quotable } from '../kit/fields'
import {
  daysOf,
  expandPeriod,
  isInOrder,
  periodOf,
  periodProps,
  shortenPeriod,
  withoutPeriod,
  WrittenPeriod,
  type Period,
} from './period'

const Terms = type('string <= 500')
const Bound = quotable(type('0 <= number <= 1000000000000'))

/** The keys that every app knows. An old one removes any other without a word: see `forAnyApp`. */
const firstKeys = {
  ...periodProps,
  'by?': "'category' | 'day' | 'week' | 'month'",
  'category?': Terms,
  'match?': Terms,
  'currency?': type('string == 3').pipe((code) => code.toUpperCase()),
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
} as const

const namesOf = (keys: object): string[] => Object.keys(keys).map((key) => key.replace('?', ''))
const spendingKeys = namesOf({ ...firstKeys, ...laterKeys })

/** Which of the user's spending a component shows. It is answered as written or not at all. */
export const SpendingQuery = type({ '+': 'reject', ...firstKeys, ...laterKeys }).narrow(isInOrder)
export type SpendingQuery = typeof SpendingQuery.infer

export const RecordsQuery = type({ '+': 'reject', kind: "'plan' | 'note'", ...periodProps, 'match?': Terms }).narrow(
  isInOrder,
)
export type RecordsQuery = typeof RecordsQuery.infer

/** Which of the user's data to read. The device runs it over all that it holds. */
export type Query = SpendingQuery & { source: 'spending' | 'plans' | 'notes' | 'calendar' }

/** How the wire and a stored screen hold a query. */
type QueryProps = { spending?: SpendingQuery; records?: RecordsQuery; calendar?: Period }

/** The query of a component that names the user's data. */
export function queryOf({ props }: { props: object }): Query | undefined {
  const { spending, records, calendar }: QueryProps = props
  if (spending) return { source: 'spending', ...spending }
  if (!records) return calendar && { source: 'calendar', ...calendar }
  const { kind, ...terms } = records
  return { source: `${kind}s`, ...terms }
}

/** A `match` of `red wine|beer` finds the records that hold all the words of any one of its parts. */
export const alternativesOf = (match = ''): string[] => match.split('|').flatMap((words) => words.trim() || [])

/** In the shorthand, `spending` is the period and the rest of the query sits flat beside it. */
export function expandSpending(written: Fields): Fields {
  const { spending } = written
  if (spending === undefined || spending === null) return written
  const beside = Object.entries({ ...written, ...periodOf(written) }).filter(
    ([key, value]) => spendingKeys.includes(key) && value !== undefined,
  )
  return {
    ...omit(withoutPeriod(written), ...spendingKeys),
    spending: { ...Object.fromEntries(beside), ...(isFields(spending) ? spending : expandPeriod(spending)) },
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
  const isLater = spending && namesOf(laterKeys).some((key) => key in spending)
  return isLater ? { ...props, ...shortenSpending(spending) } : props
}
