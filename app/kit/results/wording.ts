import type { Period } from '@va/contract/query/period'
import type { RecordsQuery, SpendingQuery } from '@va/contract/query/query'
import { alternativesOf, capitalised } from '@va/contract/text'
import type { Coverage, KitComponent, Origin } from '@va/contract/screen/spec'
import { formatCount } from '../../format/numbers'
import { formatPeriod, namePeriod } from '../../format/time'

type Filter = SpendingQuery

/** `beer, cider or wine`. */
export const listed = (names: string[], joint = 'or'): string | undefined =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} ${joint} ${names.at(-1)}` : names[0]

export const quoted = (names: string[], joint?: string): string | undefined =>
  listed(
    names.map((name) => `“${name}”`),
    joint,
  )

/** What a query narrows the records to: `in “Food” matching “beer” of 20 or more except “Tesco”`. */
function describeFilter(filter: Filter = {}, { unknown, recurring }: Coverage = {}): string {
  const { category, match, except, min, max } = filter
  const [payees, accounts] = [filter.payee, filter.account].map((names) => quoted(alternativesOf(names)))
  const sought = quoted(alternativesOf(match))
  const left = quoted(
    alternativesOf(except).filter((name) => !unknown?.includes(name)),
    'and',
  )
  const [least, most] = [min, max].map((bound) => bound?.toLocaleString('en-US'))
  const size = least ? `${least} ${most ? `to ${most}` : 'or more'}` : most && `${most} or less`
  return [
    filter.recurring && !recurring && 'that repeat',
    category && `in “${category}”`,
    payees && `${filter.of === 'income' ? 'from' : 'at'} ${payees}`,
    accounts && `on ${accounts}`,
    sought && `matching ${sought}`,
    size && `of ${size}`,
    left && `except ${left}`,
  ]
    .filter(Boolean)
    .join(' ')
}

export type Filled = Pick<KitComponent, 'origin' | 'coverage'> & {
  props?: object & { spending?: Filter; records?: Filter }
}

type Part = string | false | undefined

const wording: Record<Origin, (coverage: Coverage, period?: string) => Part[]> = {
  records: (coverage, period) => ['From your records', counted(coverage, 'entry', 'entries'), period],
  calendar: (coverage, period) => ['From your calendar', counted(coverage, 'event'), period],
  code: (coverage) => ['Computed by code', counted(coverage, 'record')],
  forecast: ({ credit }) => [credit ? 'Forecast' : 'From the forecast service', credit?.name],
  films: ({ credit }) => (credit ? ['Film data', credit.name] : []),
}

function counted({ count, of }: Coverage, one: string, many?: string): Part {
  if (count === undefined) return undefined
  return of === undefined || of === count
    ? formatCount(count, one, many)
    : `${formatCount(count)} of ${formatCount(of, one, many)}`
}

/** Where a filled component's figures came from and what they cover. Without `now`, dates always have their year. */
export function describeOrigin({ origin, coverage = {}, props }: Filled, now?: Date): string {
  if (!origin || coverage.gap === 'not_connected') return ''
  const filter = describeFilter(props?.spending ?? props?.records, coverage)
  const period = namePeriod(coverage) ?? formatPeriod(coverage, now)
  return [...wording[origin](coverage, period), filter].filter(Boolean).join(' · ')
}

/** Says what was looked for and not found. */
export function describeGap(query: SpendingQuery & Partial<RecordsQuery>, coverage?: Coverage, now?: Date): string {
  if (!coverage || coverage.gap === 'unreadable')
    return 'Your records could not be read. Ask again to see these figures.'
  const { kind, currency = coverage.currency } = query
  if (coverage.gap === 'no_budget')
    return `You have no budget${query.category ? ` for “${query.category}”` : ''}${(query.in ?? currency) ? ` in ${query.in ?? currency}` : ''} yet. Set one to see what is left and how fast it is going.`
  const subject = { spending: 'spending', income: 'income', net: 'income or spending' }[query.of ?? 'spending']
  const terms = [describeFilter(query, coverage), currency && `in ${currency}`, during(coverage, now)].filter(Boolean)
  const found = `No ${kind ? `${kind}s` : `${subject} records`} ${terms.join(' ') || 'yet'}.`
  return coverage.gap === 'no_records' ? `${found} Add some in Records.` : found
}

export function during({ from, to }: Period, now?: Date): string | undefined {
  const days = formatPeriod({ from, to }, now)
  return from && to ? `${from === to ? 'on' : 'from'} ${days}` : days
}

const measures = { spending: 'total', income: 'income', net: 'net' }

/** The figure that a result leads with, as an `Amount`. That of only the `top` records must not pass for that of all. */
export function leadOf(
  { of, total, average, converted }: Coverage = {},
  query: SpendingQuery = {},
): { name: string; amount?: number } {
  const { per, of: measure = 'spending' } = query
  const noun = per && measure === 'spending' ? undefined : measures[measure]
  const name = [converted && 'approximate', per && 'average', noun, of && 'of these', per && `per ${per}`]
    .filter(Boolean)
    .join(' ')
  return { name: capitalised(name), amount: average?.amount ?? total }
}

/** What a query's figures are of, as a heading. */
export const subjectOf = ({ of }: SpendingQuery = {}): string =>
  of === 'net' ? 'Income less spending' : of === 'income' ? 'Income' : 'Spending'
