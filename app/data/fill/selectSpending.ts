import type { Day, DayRange } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { toAmount } from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Db } from '../db/database'
import type { CurrencyTotal } from '../ledger/spendingTotals'
import type { UserRecord } from '../ledger/userRecord'
import { namedDays, spanOf } from '../query/periods'
import { listRecords, perCurrency, sumSpending, totalOf, type SpendingGroup, type Tally } from '../query/select'
import { arrangeGroups, type Line } from './arrangeGroups'

/** What a query shows in one currency. `amount` and `count` cover its lines, and `whole` all the records that match. */
export type Selection = CurrencyTotal & DayRange & { whole: Tally; lines: (Line & { record?: UserRecord })[] }

/** Runs a query over all records. Without `by`, its lines are the `top` single records or, with no `top`, categories. */
export async function selectSpending(db: Db, query: SpendingQuery, today: Day): Promise<Selection[]> {
  const { by, top, sort: order = 'largest' } = query

  async function linesOf(currency: string, groups: SpendingGroup[]): Promise<Selection['lines']> {
    if (by || !top) return arrangeGroups(groups, query, today)
    const limit = Math.min(top, limits.rows)
    const found = await listRecords(db, { ...query, kind: 'spending', currency }, { order, limit })
    return found.map((record) => ({ label: record.title, amount: toAmount(record.amount ?? 0), count: 1, record }))
  }

  const selections: Selection[] = []
  for (const { currency, groups, ...whole } of perCurrency(await sumSpending(db, query, by ?? 'category'))) {
    const lines = await linesOf(currency, groups)
    selections.push({ currency, lines, ...totalOf(lines), whole, ...spanOf(groups), ...namedDays(query) })
  }
  return selections
}
