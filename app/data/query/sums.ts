import type { Day, DayRange } from '@va/contract/day'
import { roundAmount, toAmount, type Amount } from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import { sql, type SQL } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'
import type { CurrencyTotal } from '../ledger/spendingTotals'
import type { MoneyKind } from '../ledger/userRecord'
import { groupKeys, type Grouping } from './groupings'
import { compile, type Compiled, type RecordFilter } from './select'

/** The records that each measure counts. A transfer is in none. */
export const kindsOf: Record<NonNullable<SpendingQuery['of']>, MoneyKind[]> = {
  spending: ['spending', 'refund'],
  income: ['income'],
  net: ['spending', 'refund', 'income'],
}

/** Spending is purchases less refunds. Beside income, it is what is taken away. */
export const signOf = (kind: string, counted: string[]): number =>
  kind === (counted.includes('income') ? 'spending' : 'refund') ? -1 : 1

/** `refunds` and `income` are the parts of `amount` that came in, where there are any. */
export type Tally = { amount: Amount; count: number; refunds?: Amount; income?: Amount }

/** The money of one group, or of its `part` in one series, in one currency. Converted amounts are not yet rounded. */
export type Sum = DayRange & {
  key: string
  part: string
  currency: string
  amount: number
  count: number
  refunds: number
  income: number
  /** The `seq` of its last entry. */
  newest: number
  largest: number
}

export function totalOf(sums: Partial<Record<keyof Tally, number>>[], currency = ''): Tally {
  const all = { amount: 0, count: 0, refunds: 0, income: 0 }
  for (const { amount = 0, count = 0, refunds = 0, income = 0 } of sums) {
    all.amount += amount
    all.count += count
    all.refunds += refunds
    all.income += income
  }
  const rounded = (sum: number): Amount => (Number.isInteger(sum) ? toAmount(sum) : roundAmount(sum, currency))
  const total: Tally = { amount: rounded(all.amount), count: all.count }
  if (rounded(all.refunds) > 0) total.refunds = rounded(all.refunds)
  if (rounded(all.income) > 0) total.income = rounded(all.income)
  return total
}

/** Adds up the sums that share a name, which becomes their key. */
export function merged(sums: Sum[], nameOf: (sum: Sum) => string): Sum[] {
  const all = new Map<string, Sum>()
  for (const sum of sums) {
    const key = nameOf(sum)
    const into = all.get(key)
    if (!into) all.set(key, { ...sum, key })
    else {
      into.amount += sum.amount
      into.count += sum.count
      into.refunds += sum.refunds
      into.income += sum.income
      into.newest = Math.max(into.newest, sum.newest)
      into.largest = Math.max(into.largest, sum.largest)
      if (sum.from < into.from) into.from = sum.from
      if (sum.to > into.to) into.to = sum.to
    }
  }
  return [...all.values()]
}

const month = 'substr(date, 1, 7)'

/** Each index holds all that a sum needs. Grouped by its first columns, a sum neither reads the table nor sorts. */
const indexes = {
  category: ['kind', 'category_key', 'currency', month],
  date: ['kind', 'date', 'currency', 'category_key'],
  account: ['kind', 'account_id', 'currency', month, 'date'],
  account_category: ['kind', 'account_id', 'currency', 'category_key'],
  payee: ['payee_key', 'currency', 'kind', 'date', 'category_key', 'account_id'],
}

/** Any one of these columns tells a record's group. For the other groupings it is the date. */
const columnsOf: Partial<Record<Grouping, string[]>> = {
  category: ['category_key'],
  payee: ['payee_key'],
  account: ['account_id'],
  kind: ['kind'],
  month: [month, 'date'],
  monthOfYear: [month, 'date'],
  year: [month, 'date'],
}

/** The index that tells kinds, currencies and these groups apart by the fewest of its first columns. */
function indexFor(groupings: Grouping[]): { index: string; first: string[] } {
  const needed = [['kind'], ['currency'], ...groupings.map((each) => columnsOf[each] ?? ['date'])]
  return Object.entries(indexes)
    .flatMap(([index, columns]) => {
      const places = needed.map((any) => columns.findIndex((column) => any.includes(column)))
      return places.includes(-1) ? [] : { index, first: columns.slice(0, Math.max(...places) + 1) }
    })
    .reduce((best, each) => (each.first.length < best.first.length ? each : best))
}

/** With `dailyUnless`, the sums in every other currency than that are kept apart by day, for converting. */
export type Shape = { by: Grouping; split?: Grouping; dailyUnless?: string }

function summed({ where, kinds }: Compiled, { by, split, dailyUnless }: Shape): SQL {
  const { index, first } = indexFor(split ? [by, split] : [by])
  const grouped = sql.raw(first.join())
  const fine = (more?: SQL): SQL =>
    sql`(SELECT ${grouped}, sum(amount) AS amount, count(*) AS count, max(seq) AS newest, max(amount) AS largest ${more}
      FROM records INDEXED BY ${sql.raw(`records_by_${index}`)} WHERE kind IN ${kinds} AND ${where} GROUP BY ${grouped})`
  const names = sql`kind, ${groupKeys[by]}, ${split ? groupKeys[split] : sql`''`}, currency`
  if (!first.includes('date')) {
    // A group has about a record a day, and a list of those is far quicker than a sum for each day.
    const listed = dailyUnless ? sql`group_concat(date || amount) FILTER (WHERE currency <> ${dailyUnless})` : null
    return sql`SELECT ${names}, amount, count, newest, largest, date, last, listed
      FROM ${fine(sql`, min(date) AS date, max(date) AS last, ${listed} AS listed`)}`
  }
  if (by === 'day' || dailyUnless)
    return sql`SELECT ${names}, amount, count, newest, largest, date, NULL, NULL FROM ${fine()}`
  return sql`SELECT ${names}, sum(amount), sum(count), max(newest), max(largest), min(date), max(date), NULL
    FROM ${fine()} GROUP BY 2, 3, 4, 1`
}

type Row = [MoneyKind, string, string, string, number, number, number, number, Day, Day | null, string | null]

/** Each kind of record has sums of its own, with the sign that it counts with. A group may have several. */
export async function sumMoney(db: Db, filter: Compiled, shape: Shape): Promise<Sum[]> {
  const columns = sql`kind, name, part, currency, amount, count, newest, largest, first, last, listed`
  const rows = await readJson<Row>(
    db,
    sql`WITH sums (${columns}) AS (${summed(filter, shape)}) SELECT json_group_array(json_array(${columns})) FROM sums`,
  )
  const sums: Sum[] = []
  for (const [kind, key, part, currency, size, count, newest, largest, from, to, listed] of rows) {
    const sign = signOf(kind, filter.kinds)
    const add = (size: number, from: Day, to = from, count = 1, largest = size): number =>
      sums.push({
        key,
        part,
        currency,
        amount: size * sign,
        count,
        refunds: kind === 'refund' ? size : 0,
        income: kind === 'income' ? size : 0,
        newest,
        largest: kind === 'refund' ? 0 : largest,
        from,
        to,
      })
    if (listed) for (const record of listed.split(',')) add(Number(record.slice(10)), record.slice(0, 10))
    else add(size, from, to ?? from, count, largest)
  }
  return sums
}

/** Keeps currencies apart, the most used first. */
export function perCurrency(all: Sum[]): (CurrencyTotal & Tally & { sums: Sum[] })[] {
  return [...new Set(all.map(({ currency }) => currency))]
    .map((currency) => {
      const sums = all.filter((sum) => sum.currency === currency)
      return { currency, sums, ...totalOf(sums, currency) }
    })
    .sort((a, b) => b.count - a.count || a.currency.localeCompare(b.currency))
}

/** The total in each currency: of spending, unless the filter names its kinds. */
export async function currencyTotals(db: Db, filter: Partial<RecordFilter>): Promise<CurrencyTotal[]> {
  const kind = !filter.kind || filter.kind === 'spending' ? kindsOf.spending : filter.kind
  const sums = await sumMoney(db, await compile(db, { ...filter, kind }), { by: filter.from ? 'year' : 'category' })
  return perCurrency(sums).map(({ sums, ...total }) => total)
}
