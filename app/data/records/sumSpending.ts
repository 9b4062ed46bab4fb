import type { Day } from '@va/contract/day'
import { toAmount, type Amount } from '@va/contract/money'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'
import { groupKeys, matching, type Grouping, type RecordFilter } from './recordFilter'
import { spellingOf, type CurrencyTotal } from './spendingTotals'

/** The spending of one category or period in one currency, with its first and last day. */
export type SpendingGroup = { label: string; currency: string; amount: Amount; count: number; from: Day; to: Day }

function groupsOf(where: SQL, by: Grouping): SQL {
  if (by === 'category')
    return sql`SELECT ${spellingOf(sql`records.category_key`)}, currency, sum(amount), count(*), min(date), max(date)
      FROM records INDEXED BY records_by_category WHERE ${where} GROUP BY category_key, currency`
  const days = sql`SELECT date, currency, sum(amount) AS amount, count(*) AS count, date AS first, date AS last
    FROM records INDEXED BY records_by_date WHERE ${where} GROUP BY date, currency`
  return by === 'day'
    ? days
    : sql`SELECT ${groupKeys[by]}, currency, sum(amount), sum(count), min(date), max(date) FROM (${days}) GROUP BY 1, 2`
}

export async function sumSpending(db: Db, filter: Omit<RecordFilter, 'kind'>, by: Grouping): Promise<SpendingGroup[]> {
  const where = await matching(db, { ...filter, kind: 'spending' })
  // Years of days cross from the database much faster as one text than as rows.
  const [json] = await db.get<[string]>(sql`
    WITH summed (label, currency, amount, count, first, last) AS (${groupsOf(where, by)})
    SELECT json_group_array(json_array(label, currency, amount, count, first, last)) FROM summed`)
  const rows: [string, string, Amount, number, Day, Day][] = JSON.parse(json)
  return rows.map(([label, currency, amount, count, from, to]) => ({ label, currency, amount, count, from, to }))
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
