import { alternativesOf, type SpendingQuery } from '@va/contract/query/query'
import type { Coverage, KitComponent, Origin } from '@va/contract/screen/spec'
import { formatCount } from '../../format/numbers'
import { formatPeriod } from '../../format/time'

export type Filter = Pick<SpendingQuery, 'category' | 'match'>

/** What a query narrows the records to: `in “Food” matching “beer”, “cider” or “wine”`. */
export function describeFilter({ category, match }: Filter = {}): string {
  const sought = alternativesOf(match).map((words) => `“${words}”`)
  const last = sought.pop()
  const list = sought.length > 0 ? `${sought.join(', ')} or ${last}` : last
  return [category && `in “${category}”`, list && `matching ${list}`].filter(Boolean).join(' ')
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
  const filter = describeFilter(props?.spending ?? props?.records)
  return [...wording[origin](coverage, formatPeriod(coverage, now)), filter].filter(Boolean).join(' · ')
}
