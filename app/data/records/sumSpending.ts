import type { Day } from '@va/contract/day'
import { toAmount, type Amount } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import type { Db } from '../database'
import { groupKeys, matching, type Grouping, type RecordFilter } from './recordFilter'
import { spellingOf, type CurrencyTotal } from './spendingTotals'

/** The spending of one category or period in one currency, with its first and last day. */
export type SpendingGroup = { label: string; currency: string; amount: Amount; count: number; from: Day; to: Day }

export async function sumSpending(db: Db, filter: Omit<RecordFilter, 'kind'>, by: Grouping): Promise<SpendingGroup[]> {
  const where = matching({ ...filter, kind: 'spending' })
  const groups =
    by === 'category'
      ? sql`SELECT ${spellingOf(sql`records.category_key`)} AS label, currency,
            sum(amount) AS amount, count(*) AS count, min(date) AS first, max(date) AS last
          FROM records INDEXED BY records_by_category WHERE ${where} GROUP BY category_key, currency`
      : sql`SELECT ${groupKeys[by]} AS label, currency,
            sum(amount) AS amount, sum(count) AS count, min(date) AS first, max(date) AS last
          FROM (SELECT date, currency, sum(amount) AS amount, count(*) AS count
            FROM records INDEXED BY records_by_date WHERE ${where} GROUP BY date, currency)
          GROUP BY label, currency`
  // Years of days cross from the database much faster as one text than as rows.
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_object(
      'label', label, 'currency', currency, 'amount', amount, 'count', count, 'from', first, 'to', last))
    FROM (${groups})`)
  return JSON.parse(json)
}

export type Tally = { amount: Amount; count: number }

export const totalOf = (lines: Tally[]): Tally => ({
  amount: toAmount(lines.reduce((sum, { amount }) => sum + amount, 0)),
  count: lines.reduce((sum, { count }) => sum + count, 0),
})

/** Keeps currencies apart, the most used first. */
export function perCurrency(all: SpendingGroup[]): (CurrencyTotal & { groups: SpendingGroup[] })[] {
  return [...new Set(all.map(({ currency }) => currency))]
    .map((currency) => {
      const groups = all.filter((group) => group.currency === currency)
      return { currency, groups, ...totalOf(groups) }
    })
    .sort((a, b) => b.count - a.count || a.currency.localeCompare(b.currency))
}
