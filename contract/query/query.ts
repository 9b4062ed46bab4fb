import { type } from 'arktype'
import { isFields, omit, type Fields } from '../json'
import { expandPeriod, isInOrder, periodOf, periodProps, shortenPeriod } from './period'

/** Which of the user's spending a component shows. The device runs it over all records. */
export const SpendingQuery = type({
  '+': 'delete',
  ...periodProps,
  'by?': "'category' | 'day' | 'week' | 'month'",
  'category?': 'string <= 500',
  'match?': 'string <= 500',
  'currency?': type('string == 3').pipe((code) => code.toUpperCase()),
  'sort?': "'largest' | 'latest'",
  'top?': 'number.integer >= 1',
}).narrow(isInOrder)
export type SpendingQuery = typeof SpendingQuery.infer

/** A `match` of `red wine|beer` finds the records that hold all the words of any one of its parts. */
export const alternativesOf = (match = ''): string[] => match.split('|').flatMap((words) => words.trim() || [])

/** In the shorthand, `spending` is the period and the rest of the query sits flat beside it. */
export function expandSpending(written: Fields): Fields {
  const { spending, by, category, match, currency, sort, top, ...rest } = written
  if (spending === undefined || spending === null) return written
  const named = isFields(spending) ? spending : expandPeriod(spending)
  return { ...rest, spending: { by, category, match, currency, sort, top, ...periodOf(rest), ...named } }
}

export function shortenSpending(query: SpendingQuery | undefined): Fields {
  return query ? { spending: shortenPeriod(query) ?? 'all', ...omit(query, 'from', 'to') } : {}
}

/** An `unfilled` for a type whose `keys` the device fills when it names spending. */
export const filledFromSpending =
  (...keys: string[]) =>
  (props: Fields): Fields =>
    props.spending ? omit(props, ...keys) : props
