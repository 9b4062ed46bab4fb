import type { Amount } from '@va/contract/money'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'
import { uncategorised } from '../../format/words'

// Triggers keep `spending_totals` exact, so nothing here takes longer as records are added.

/** `amount` is purchases less `refunds`, and `count` counts both. */
export type CurrencyTotal = { currency: string; amount: Amount; count: number; refunds?: Amount }

/** A category as the user first wrote it. */
export const spellingOf = (key: SQL): SQL =>
  sql`(SELECT coalesce(nullif(trim(category), ''), ${uncategorised}) FROM records AS spelt INDEXED BY records_by_category
    WHERE spelt.kind IN ('spending', 'refund') AND spelt.category_key = ${key} LIMIT 1)`

/** The months that have any spending, the latest first. */
export async function spendingMonths(db: Db): Promise<string[]> {
  return (await db.values<[string]>(sql`SELECT DISTINCT month FROM spending_totals ORDER BY 1 DESC`)).flat()
}

/** The user's categories, the most used first. */
export async function knownCategories(db: Db, limit: number): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT ${spellingOf(sql`used.category_key`)}
    FROM (SELECT category_key, sum(count) AS uses FROM spending_totals GROUP BY 1 ORDER BY 2 DESC, 1 LIMIT ${limit}) AS used
    ORDER BY uses DESC, category_key`)
  return rows.map(([category]) => category)
}

export async function firstDay(db: Db, kinds: string[]): Promise<string | null> {
  const firsts = sql`SELECT min((SELECT min(date) FROM records WHERE kind = value)) FROM json_each(${JSON.stringify(kinds)})`
  return (await db.get<[string | null]>(firsts))[0]
}
