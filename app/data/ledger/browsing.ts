import type { Day } from '@va/contract/day'
import { groupBy } from '@va/contract/lists'
import { toAmount, type Amount } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'
import { browsePlans } from '../query/plans'
import { compile, listRecords, type Compiled, type RecordFilter, type Slice } from '../query/select'
import { sumMoney } from '../query/sums'
import { perCurrency, signOf, type Sum } from '../query/tallies'
import { spendingMonths, type CurrencyTotal } from './spendingTotals'
import { isMoney, type MoneyKind, type UserRecord } from './userRecord'

/** Where a page starts: so many records into the list or, with `to`, into that day. */
export type Cursor = { to?: Day; offset: number }

export type RecordPage = {
  records: UserRecord[]
  /** Each day's whole total, for money that is listed by date. */
  days?: Record<Day, CurrencyTotal[]>
  /** What the whole list comes to, and its income. The first page has those that were asked for. */
  totals?: TransferTotal[]
  income?: CurrencyTotal[]
  next?: Cursor
}

export type Listing = {
  filter: RecordFilter
  order?: Slice['order']
  today: Day
  withTotals?: boolean
  withIncome?: boolean
}

const limit = 100

/** A list of several kinds adds up only its spending, so that its days come to the month's total. */
export function summedKinds({ kind }: RecordFilter): MoneyKind[] {
  const listed = [kind].flat().filter(isMoney)
  const spent = listed.filter((each) => each === 'spending' || each === 'refund')
  return spent.length > 0 ? spent : listed.filter((each) => each === 'income')
}

/** Records that are in hand are added up with no trip to the database. */
const asSums = (records: UserRecord[], kinds: string[]): Sum[] =>
  records
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ kind, amount = 0, currency = '', date }) => ({
      key: date,
      part: '',
      currency,
      amount: amount * signOf(kind, kinds),
      count: 1,
      refunds: kind === 'refund' ? amount : 0,
      income: kind === 'income' ? amount : 0,
      newest: 0,
      largest: 0,
      from: date,
      to: date,
    }))

const plainTotals = (sums: Sum[]): CurrencyTotal[] =>
  perCurrency(sums).map(({ currency, amount, count }) => ({ currency, amount, count }))

/** A page ends with a whole day, unless that would halve it. Only a day that is cut needs summing in the database. */
async function readDays(db: Db, terms: Compiled, kind: MoneyKind[], cursor?: Cursor): Promise<RecordPage> {
  const { to, offset = 0 } = cursor ?? {}
  const found = await listRecords(db, terms, { limit, offset })
  const [first, last] = [found[0]?.date, found.at(-1)?.date]
  if (!first || !last) return { records: found }

  const hasMore = found.length === limit
  const beforeLast = found.filter(({ date }) => date !== last)
  const records = hasMore && beforeLast.length >= limit / 2 ? beforeLast : found
  const seen = records.length - beforeLast.length + (last === to ? offset : 0)
  const isCut = offset > 0 || (hasMore && seen > 0)
  const sums =
    isCut && kind.length > 0
      ? await sumMoney(db, await compile(db, { kind, from: last, to: first }, terms), { by: 'day' })
      : asSums(records, kind)
  return {
    records,
    days: Object.fromEntries([...groupBy(sums, ({ key }) => key)].map(([day, own]) => [day, plainTotals(own)])),
    next: hasMore ? { to: last, offset: seen } : undefined,
  }
}

export async function readPage(db: Db, listing: Listing, cursor?: Cursor): Promise<RecordPage> {
  const { filter, order = 'latest', today, withTotals, withIncome } = listing
  if (order !== 'latest' || ![filter.kind].flat().every(isMoney)) {
    const slice = { order, limit, offset: cursor?.offset ?? 0 }
    const records = await (filter.kind === 'plan'
      ? browsePlans(db, filter, slice, today)
      : listRecords(db, filter, slice))
    return { records, next: records.length < limit ? undefined : { offset: slice.offset + limit } }
  }
  // Starting from a day, the thousandth page costs no more than the first.
  const terms = await compile(db, { ...filter, to: cursor?.to ?? filter.to })
  const summed = summedKinds(filter)
  const page = await readDays(db, terms, summed, cursor)
  if (cursor) return page

  const sumsOf = async (kinds: MoneyKind[]): Promise<Sum[]> =>
    page.next ? sumMoney(db, { ...terms, kinds }, {}) : asSums(page.records, kinds)
  async function readTotals(): Promise<TransferTotal[]> {
    if (summed.length === 0) return transferTotals(db, filter)
    const sums = await sumsOf(summed)
    if (summed.includes('spending')) return perCurrency(sums).map(({ sums, ...total }) => total)
    return plainTotals(sums).map((total) => ({ ...total, amount: toAmount(Math.abs(total.amount)) }))
  }
  const [totals, income] = await Promise.all([
    withTotals ? readTotals() : undefined,
    withIncome && terms.kinds.includes('income') ? sumsOf(['income']).then(plainTotals) : undefined,
  ])
  return { ...page, totals, income }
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
