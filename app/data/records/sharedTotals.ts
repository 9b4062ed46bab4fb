import type { SharedTotal } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import { plainAmount, type Amount } from '@va/contract/money'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'
import { spellingOf } from './spendingTotals'

type Row = [month: string | null, category: string | null, currency: string, amount: Amount, count: number]

const all = sql`NULL`
const eachMonth = sql`month`
const eachCategory = sql`category_key`
const quarter = limits.sharedTotals / 4

async function totalsBy(db: Db, month: SQL, category: SQL, limit: number): Promise<SharedTotal[]> {
  const rows = await db.values<Row>(sql`
    SELECT period, ${spellingOf(sql`totals.key`)}, currency, amount, count FROM (
      SELECT ${month} AS period, currency, ${category} AS key, sum(amount) AS amount, sum(count) AS count
      FROM spending_totals GROUP BY 1, 2, 3 ORDER BY 1 DESC, 5 DESC LIMIT ${limit + 1}) AS totals
    ORDER BY period DESC, count DESC`)
  // Part of a month would read as all of it, so a month that does not fit is left out whole.
  const cutMonth = rows[limit]?.[0]
  return rows
    .slice(0, limit)
    .filter(([period]) => !cutMonth || period !== cutMonth)
    .map(([period, name, currency, amount, count]) => ({
      ...(period && { month: period }),
      ...(name && { category: name }),
      currency,
      amount: plainAmount(amount, currency),
      count,
    }))
}

/** Exact sums for the model, the broadest first. Where they do not all fit, the latest months are kept. */
export async function sharedTotals(db: Db): Promise<SharedTotal[]> {
  const broad = [
    ...(await totalsBy(db, all, all, quarter)),
    ...(await totalsBy(db, eachMonth, all, quarter)),
    ...(await totalsBy(db, all, eachCategory, quarter)),
  ]
  return [...broad, ...(await totalsBy(db, eachMonth, eachCategory, limits.sharedTotals - broad.length))]
}
