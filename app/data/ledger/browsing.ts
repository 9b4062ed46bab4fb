import type { Day } from '@va/contract/day'
import type { Amount } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'
import { browsePlans } from '../query/plans'
import { compile, listRecords, type RecordFilter, type Slice } from '../query/select'
import { sumMoney } from '../query/sums'
import { perCurrency } from '../query/tallies'
import { spendingMonths, type CurrencyTotal } from './spendingTotals'
import { isMoney, type MoneyKind, type UserRecord } from './userRecord'

/** Where a page starts: so many records into the list or, with `to`, into that day. */
export type Cursor = { to?: Day; offset: number }

/** `days` holds each day's whole total, for money that is listed by date. */
export type RecordPage = { records: UserRecord[]; days?: Record<Day, CurrencyTotal[]>; next?: Cursor }

export type Listing = { filter: RecordFilter; order?: Slice['order']; today: Day }

const limit = 100

/** A list of several kinds adds up only its spending, so that its days come to the month's total. */
export function summedKinds({ kind }: RecordFilter): MoneyKind[] {
  const listed = [kind].flat().filter(isMoney)
  const spent = listed.filter((each) => each === 'spending' || each === 'refund')
  return spent.length > 0 ? spent : listed.filter((each) => each === 'income')
}

export async function readPage(
  db: Db,
  { filter, order = 'latest', today }: Listing,
  cursor?: Cursor,
): Promise<RecordPage> {
  const { to, offset = 0 } = cursor ?? {}
  if (order !== 'latest' || ![filter.kind].flat().every(isMoney)) {
    const slice = { order, limit, offset }
    const records = await (filter.kind === 'plan'
      ? browsePlans(db, filter, slice, today)
      : listRecords(db, filter, slice))
    return { records, next: records.length < limit ? undefined : { offset: offset + limit } }
  }
  // Starting from a day, the thousandth page costs no more than the first.
  const terms = await compile(db, { ...filter, to: to ?? filter.to })
  const records = await listRecords(db, terms, { limit, offset })
  const [first, last] = [records[0]?.date, records.at(-1)?.date]
  if (!first || !last) return { records }

  const kind = summedKinds(filter)
  const span = await compile(db, { kind, from: last, to: first }, terms)
  const sums = kind.length > 0 ? await sumMoney(db, span, { by: 'day' }) : []
  const totalsOn = (day: Day): CurrencyTotal[] =>
    perCurrency(sums.filter(({ key }) => key === day)).map(({ currency, amount, count }) => ({
      currency,
      amount,
      count,
    }))
  const seen = records.filter(({ date }) => date === last).length + (last === to ? offset : 0)
  return {
    records,
    days: Object.fromEntries(sums.map(({ key }) => [key, totalsOn(key)])),
    next: records.length < limit ? undefined : { to: last, offset: seen },
  }
}

export async function idsMatching(db: Db, filter: RecordFilter): Promise<string[]> {
  const { kinds, where } = await compile(db, filter)
  return readJson(db, sql`SELECT json_group_array(id) FROM records WHERE kind IN ${kinds} AND ${where}`)
}

/** The two sides of a transfer are the same money, so where money went both ways, what was `received` is kept apart. */
export type TransferTotal = CurrencyTotal & { received?: Amount }

export async function transferTotals(db: Db, filter: RecordFilter): Promise<TransferTotal[]> {
  const { where } = await compile(db, filter)
  const rows = await db.values<[string, Amount, Amount, number]>(sql`
    SELECT currency, sum(iif(direction = 'in', 0, amount)), sum(iif(direction = 'in', amount, 0)), count(*)
    FROM records WHERE kind = 'transfer' AND ${where} GROUP BY 1 ORDER BY 4 DESC, 1`)
  return rows.map(([currency, amount, received, count]) =>
    amount && received ? { currency, amount, received, count } : { currency, amount: amount || received, count },
  )
}

/** The months in which any money moved, the latest first. */
export async function moneyMonths(db: Db): Promise<string[]> {
  const others = await db.values<[string]>(
    sql`SELECT DISTINCT substr(date, 1, 7) FROM records WHERE kind IN ('income', 'transfer')`,
  )
  return [...new Set([...(await spendingMonths(db)), ...others.flat()])].sort().reverse()
}
