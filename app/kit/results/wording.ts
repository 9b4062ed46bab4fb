import { shiftDay } from '@va/contract/day'
import { formatAmount, toAmount } from '@va/contract/money'
import type { Period } from '@va/contract/query/period'
import { alternativesOf, type RecordsQuery, type SpendingQuery } from '@va/contract/query/query'
import type { Coverage, KitComponent, Origin } from '@va/contract/screen/spec'
import { formatCount } from '../../format/numbers'
import { formatPeriod, namePeriod } from '../../format/time'

type Filter = Pick<SpendingQuery, 'category' | 'match' | 'except' | 'min' | 'max'>

/** `“beer”, “cider” or “wine”`. */
function quoted(names: string[], joint = 'or'): string | undefined {
  const all = names.map((name) => `“${name}”`)
  const last = all.pop()
  return all.length > 0 ? `${all.join(', ')} ${joint} ${last}` : last
}

/** What a query narrows the records to: `in “Food” matching “beer” of 20 or more except “Tesco”`. */
function describeFilter({ category, match, except, min, max }: Filter = {}, { unknown }: Coverage = {}): string {
  const sought = quoted(alternativesOf(match))
  const left = quoted(
    alternativesOf(except).filter((name) => !unknown?.includes(name)),
    'and',
  )
  const [least, most] = [min, max].map((bound) => bound?.toLocaleString('en-US'))
  const size = least ? `${least} ${most ? `to ${most}` : 'or more'}` : most && `${most} or less`
  return [
    category && `in “${category}”`,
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
  return [...wording[origin](coverage, formatPeriod(coverage, now)), filter].filter(Boolean).join(' · ')
}

/** Says what was looked for and not found. */
export function describeGap(query: SpendingQuery & Partial<RecordsQuery>, coverage?: Coverage, now?: Date): string {
  if (!coverage || coverage.gap === 'unreadable')
    return 'Your records could not be read. Ask again to see these figures.'
  const { kind, currency = coverage.currency } = query
  const terms = [describeFilter(query, coverage), currency && `in ${currency}`, during(coverage, now)].filter(Boolean)
  const found = `No ${kind ? `${kind}s` : 'spending records'} ${terms.join(' ') || 'yet'}.`
  return coverage.gap === 'no_records' ? `${found} Add some in Records.` : found
}

function during({ from, to }: Period, now?: Date): string | undefined {
  const days = formatPeriod({ from, to }, now)
  return from && to ? `${from === to ? 'on' : 'from'} ${days}` : days
}

const moneyIn = ({ currency = '' }: Coverage, amount: number): string => formatAmount(toAmount(amount), currency)

/** The other period of a comparison. A month needs its year only where it could be mistaken. */
function nameOther({ from, vs }: Coverage): string | undefined {
  const isRecent = from && vs?.from && vs.from < from && shiftDay(vs.from, 300) > from
  return vs && namePeriod(vs, isRecent ? 'MMMM' : 'MMMM y')
}

/** `by this day in December`, `in 2026`, `on 7 Jan 2027`. */
function duringOther(coverage: Coverage, now?: Date): string {
  const { vs } = coverage
  const name = nameOther(coverage)
  if (name) return `${vs?.upTo ? 'by this day ' : ''}in ${name}`
  return during({ from: vs?.from, to: vs?.upTo ?? vs?.to }, now) ?? 'over all time'
}

/** The answer to a query that compares: `55.20 GBP less than by this day in December`. No model has read the figures. */
export function compareWithOther(
  coverage: Coverage = {},
  per?: string,
  now?: Date,
): { words: string; sign: number } | undefined {
  const { vs, total, average } = coverage
  if (!vs) return undefined
  const when = duringOther(coverage, now)
  // A period with no records may only be one that was never imported, so no difference is claimed.
  if (vs.count === 0) return { words: `Nothing to compare: no such records ${when}`, sign: 0 }
  const each = per ? ` per ${per}` : ''
  if (total === undefined) return { words: `${moneyIn(coverage, vs.amount)}${each} ${when}`, sign: 0 }
  const change = (average?.amount ?? total) - vs.amount
  const difference = `${moneyIn(coverage, Math.abs(change))} ${change < 0 ? 'less' : 'more'}${each} than`
  return { words: `${change === 0 ? 'The same as' : difference} ${when}`, sign: Math.sign(change) }
}

/** How an average came about: `310.00 GBP in all, over 31 days`. */
export function explainAverage(coverage: Coverage = {}, per?: string): string | undefined {
  const { average, total } = coverage
  if (!per || !average || total === undefined) return undefined
  const unit = per === 'week' || per === 'month' ? `calendar ${per}` : per
  return `${moneyIn(coverage, total)} in all, over ${formatCount(average.over, unit)}`
}

export const describeUnknown = ({ unknown }: Coverage = {}): string | undefined =>
  unknown &&
  `You have no category or payee called ${quoted(unknown)}, so nothing was left out for ${unknown.length > 1 ? 'them' : 'it'}.`

/** The figure that a result leads with, in hundredths. That of only the `top` records must not pass for that of all. */
export function leadOf({ of, total, average }: Coverage = {}, per?: string): { name: string; amount?: number } {
  const name = `${per ? 'Average' : 'Total'}${of ? ' of these' : ''}${per ? ` per ${per}` : ''}`
  return { name, amount: average?.amount ?? total }
}
