import type { RecordsQuery } from '@va/contract/kit/list'
import type { SpendingQuery } from '@va/contract/kit/spendingQuery'
import type { Coverage } from '@va/contract/screen'
import { describeFilter } from './describeFilter'
import { formatPeriod } from './formatPeriod'

/** Says what was looked for and not found. */
export function describeGap(query: SpendingQuery & Partial<RecordsQuery>, coverage?: Coverage, now?: Date): string {
  if (!coverage) return 'Your records could not be read. Ask again to see these figures.'
  const { kind, currency, from, to } = query
  const things = kind ? `${kind}s` : 'spending records'
  const period = formatPeriod(query, now)
  const terms = [
    describeFilter(query),
    currency && `in ${currency}`,
    from && to ? `${from === to ? 'on' : 'from'} ${period}` : period,
  ].filter(Boolean)
  const found = `No ${things} ${terms.join(' ') || 'yet'}.`
  return coverage.gap === 'no_records' ? `${found} Add some in Records.` : found
}
