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
  function total(field: keyof Tally): Amount {
    const sum = sums.reduce((all, each) => all + (each[field] ?? 0), 0)
    return Number.isInteger(sum) ? toAmount(sum) : roundAmount(sum, currency)
  }
  const [refunds, income] = [total('refunds'), total('income')]
  return {
    amount: total('amount'),
    count: total('count'),
    ...(refunds > 0 && { refunds }),
    ...(income > 0 && { income }),
  }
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

/** Each index holds all that a sum needs. Grouped by its first columns, a sum neither reads the table nor sorts. */
const indexes = {
  category: ['kind', 'category_key', 'currency'],
  date: ['kind', 'date', 'currency', 'category_key'],
  account: ['kind', 'account_id', 'currency', 'date', 'category_key'],
  payee: ['payee_key', 'currency', 'kind', 'date', 'category_key', 'account_id'],
}
const columnOf: Partial<Record<Grouping, string>> = {
  category: 'category_key',
  payee: 'payee_key',
  account: 'account_id',
  kind: 'kind',
}

type Row = [MoneyKind, string, string, string, number, number, number, number, Day, Day | null]

/** With `dailyUnless`, the sums in every other currency than that are kept apart by day, for converting. */
export type Shape = { by: Grouping; split?: Grouping; dailyUnless?: string }

function summed({ where, kinds }: Compiled, { by, split, dailyUnless }: Shape): SQL {
  const needed = [by, split, dailyUnless && ('day' as const)].flatMap((each) =>
    each ? (columnOf[each] ?? 'date') : [],
  )
  const [index, columns = []] =
    Object.entries(indexes).find(([, all]) => needed.every((each) => all.includes(each))) ?? []
  const first = columns.slice(0, Math.max(3, ...needed.map((each) => columns.indexOf(each) + 1)))
  const grouped = sql.raw(first.join())
  const days = first.includes('date') ? sql`date AS first, NULL AS last` : sql`min(date) AS first, max(date) AS last`
  const fine = sql`(SELECT ${grouped}, sum(amount) AS amount, count(*) AS count, max(seq) AS newest, max(amount) AS largest, ${days}
    FROM records INDEXED BY ${sql.raw(`records_by_${index}`)} WHERE kind IN ${kinds} AND ${where} GROUP BY ${grouped})`
  const names = sql`kind, ${groupKeys[by]}, ${split ? groupKeys[split] : sql`''`}, currency`
  if (first.length === 3 && (by === 'day' || columnOf[by]))
    return sql`SELECT ${names}, amount, count, newest, largest, first, last FROM ${fine}`
  return sql`SELECT ${names}, sum(amount), sum(count), max(newest), max(largest), min(first), max(ifnull(last, first))
    FROM ${fine} GROUP BY 2, 3, 4, 1 ${dailyUnless && sql`, iif(currency = ${dailyUnless}, '', date)`}`
}

/** Each kind of record has sums of its own, with the sign that it counts with. */
export async function sumMoney(db: Db, filter: Compiled, shape: Shape): Promise<Sum[]> {
  const columns = sql`kind, name, part, currency, amount, count, newest, largest, first, last`
  const rows = await readJson<Row>(
    db,
    sql`WITH sums (${columns}) AS (${summed(filter, shape)}) SELECT json_group_array(json_array(${columns})) FROM sums`,
  )
  return rows.map(([kind, key, part, currency, size, count, newest, largest, from, to]) => ({
    key,
    part,
    currency,
    amount: size * signOf(kind, filter.kinds),
    count,
    refunds: kind === 'refund' ? size : 0,
    income: kind === 'income' ? size : 0,
    newest,
    largest: kind === 'refund' ? 0 : largest,
    from,
    to: to ?? from,
  }))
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
