import type { Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { toAmount } from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import { periodsIn, spanOf, type TimeUnit } from '../query/periods'
import type { SpendingGroup } from '../query/select'

/** A bar, slice or row. */
export type Line = Pick<SpendingGroup, 'label' | 'amount' | 'count'>

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b))

/** Every period in order, with zero where nothing was spent. Days still to come are not zeros, so they are left out. */
function timeline(groups: SpendingGroup[], unit: TimeUnit, query: SpendingQuery, today: Day): Line[] {
  const spent = spanOf(groups)
  const { from = spent.from, to = spent.to } = query
  const asked = periodsIn(spanOf([spent, { from, to: to < today ? to : today }]), unit, limits.rows + 1)
  const labels = asked.length > limits.rows ? periodsIn(spent, unit, limits.rows) : asked
  const byLabel = new Map<string, Line>(groups.map((group) => [group.label, group]))
  return labels.map((label) => byLabel.get(label) ?? { label, amount: toAmount(0), count: 0 })
}

/** Orders one currency's groups and keeps the `top` ones, which are the largest unless `sort` says the latest. */
export function arrangeGroups(groups: SpendingGroup[], query: SpendingQuery, today: Day): Line[] {
  const { by, top, sort = top || by === 'category' ? 'largest' : 'latest' } = query
  if (!by) return groups
  const most = Math.min(top ?? limits.rows, limits.rows)
  if (by !== 'category' && sort === 'latest') return timeline(groups, by, query, today).slice(-most)
  return [...groups]
    .sort((a, b) => (sort === 'latest' && compare(b.to, a.to)) || b.amount - a.amount || compare(a.label, b.label))
    .slice(0, most)
}
