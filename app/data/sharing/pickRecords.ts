import type { SharedRecord, SharedRecords } from '@va/contract/ask'
import { shiftDay, type Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { plainAmount, type Amount } from '@va/contract/money'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'
import { spellingOf } from '../ledger/spendingTotals'
import type { UserRecord } from '../ledger/userRecord'
import { countRecords, listRecords } from '../query/select'
import { keywordMatches } from './keywordMatches'
import { allSpendingSoFar, type RecordsRead } from './recordsRead'

type SharedTotal = { currency: string; amount: string; count: number; month?: string; category?: string }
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
async function sharedTotals(db: Db): Promise<SharedTotal[]> {
  const broad = [
    ...(await totalsBy(db, all, all, quarter)),
    ...(await totalsBy(db, eachMonth, all, quarter)),
    ...(await totalsBy(db, all, eachCategory, quarter)),
  ]
  return [...broad, ...(await totalsBy(db, eachMonth, eachCategory, limits.sharedTotals - broad.length))]
}

export type ContextQuestion = { question: string; isSpending: boolean }
export type PickedContext = RecordsRead & { shared: SharedRecords }

const recentDays = 90
const limit = limits.sharedRecords

const toShared = ({ kind, title, date, amount, currency, category, body }: UserRecord): SharedRecord => ({
  kind,
  title,
  date,
  ...(amount && currency && { amount: plainAmount(amount, currency), currency }),
  ...(category && { category }),
  ...(body && { body }),
})

/** What a model may read of the records for one question. Consent is the caller's to check. */
export async function pickContext(
  db: Db,
  { question, isSpending }: ContextQuestion,
  today: Day,
): Promise<PickedContext> {
  const stored = await countRecords(db)
  if (stored === 0) return { shared: { status: 'empty' }, ids: [] }

  const matches = await keywordMatches(db, question, limit)
  const recent = isSpending
    ? await listRecords(db, { kind: 'spending', from: shiftDay(today, -recentDays), to: today }, { limit })
    : []
  const picked = [...new Map([...matches, ...recent].map((record) => [record.id, record])).values()].slice(0, limit)
  return {
    shared: {
      status: 'included',
      items: picked.map(toShared),
      omitted: stored - picked.length,
      ...(isSpending && { totals: await sharedTotals(db) }),
    },
    ids: picked.map(({ id }) => id),
    ...(isSpending && { summed: await allSpendingSoFar(db) }),
  }
}
