import type { Day, DayRange } from '@va/contract/day'
import type { TimeUnit } from '@va/contract/query/period'
import { sql, type SQL } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'
import type { CurrencyTotal } from '../ledger/spendingTotals'
import type { MoneyKind } from '../ledger/userRecord'
import { groupKeys, type Grouping } from './groupings'
import { countUnits, cutInto, spanOf } from './periods'
import { compile, type Compiled, type RecordFilter } from './select'
import { kindsOf, perCurrency, signOf, type Sum } from './tallies'

// A sum's time goes to what SQLite reads and compares for each record, and GROUP BY compares the most. So wherever groups
// are few, each is sought as a range of an index that holds all that a sum needs.

export type Shape = {
  by?: Grouping
  split?: Grouping
  /** Only the payees with these keys. */
  payees?: string[]
  /** Finds each sum's `largest` record, or the day of its latest as its `to`. */
  finds?: 'largest' | 'latest'
  /** The sums in every other currency than this are kept apart by day, for converting. */
  dailyUnless?: string
}

/** The matching records of one kind and currency, from the day of the first to that of the last. */
type Stretch = DayRange & { kind: MoneyKind; currency: string; sign: number }

/** Each `name` that a column has beside each `own_kind`. It leaps from one to the next in the index, past all their records. */
const namesIn = (column: SQL, kinds: string[]): SQL => sql`WITH names (own_kind, name) AS (
  SELECT value, (SELECT min(${column}) FROM records WHERE kind = value) FROM json_each(${JSON.stringify(kinds)}) UNION ALL
  SELECT own_kind, (SELECT min(${column}) FROM records WHERE kind = own_kind AND ${column} > name) FROM names WHERE name NOT NULL)`

async function findStretches(db: Db, { kinds, where }: Compiled): Promise<Stretch[]> {
  const end = (order: SQL): SQL => sql`(SELECT date FROM records INDEXED BY records_by_currency
    WHERE kind = own_kind AND currency = name AND ${where} ORDER BY date ${order} LIMIT 1)`
  const found = await readJson<[MoneyKind, string, Day, Day]>(
    db,
    sql`${namesIn(sql`currency`, kinds)}, begun AS MATERIALIZED (SELECT *, ${end(sql`ASC`)} AS first FROM names)
      SELECT json_group_array(json_array(own_kind, name, first, ${end(sql`DESC`)})) FROM begun WHERE first NOT NULL`,
  )
  return found.map(([kind, currency, from, to]) => ({ kind, currency, sign: signOf(kind, kinds), from, to }))
}

/** The groupings that have an index, with their column in it. */
const indexed = new Map<Grouping, SQL>([
  ['payee', sql`payee_key`],
  ['account', sql`account_id`],
  ['category', sql`category_key`],
])

/** The longest period that lies within one group. */
const units: Partial<Record<Grouping, TimeUnit>> = {
  day: 'day',
  weekday: 'day',
  dayOfMonth: 'day',
  week: 'week',
  month: 'month',
  monthOfYear: 'month',
  year: 'year',
}

function unitOf(groupings: Shape['by'][]): TimeUnit | undefined {
  const [unit, other = unit] = groupings.flatMap((each) => (each && units[each]) ?? []).sort()
  return unit === other || (unit === 'month' && other === 'year') ? unit : 'day'
}

/** `days` is the row's one day, or the day and amount of each of its records. */
type Row = [
  key: string,
  size: number,
  count: number,
  newest: number,
  part?: string,
  days?: string,
  found?: number | Day,
]

/** A `Row` that ends with the last value that is needed. */
function rowOf([key, part]: (SQL | undefined)[], days: SQL | undefined, finds: Shape['finds']): SQL {
  const found = finds && (finds === 'largest' ? sql`max(amount)` : sql`max(date)`)
  const values = [key, sql`sum(amount), count(*), max(seq)`, part, days, found]
  while (!values.at(-1)) values.pop()
  return sql.join(
    values.map((value) => value ?? sql`''`),
    sql`, `,
  )
}

/** A group has about a record a day, and a list of those is far quicker than a sum for each day. */
const listed = sql`group_concat(date || amount)`
const dayLength = 10

function sumOf(row: Row, { kind, currency, sign, from, to }: Stretch, day?: Day, single?: number): Sum {
  const size = single ?? row[1]
  const found = single ?? row[6]
  return {
    key: row[0],
    part: row[4] ?? '',
    currency,
    amount: size * sign,
    count: single === undefined ? row[2] : 1,
    refunds: kind === 'refund' ? size : 0,
    income: kind === 'income' ? size : 0,
    newest: row[3],
    largest: kind !== 'refund' && typeof found === 'number' ? found : 0,
    from: day || from,
    to: day || (typeof found === 'string' ? found : to),
  }
}

function addRow(sums: Sum[], row: Row, stretch: Stretch, days = row[5]): void {
  if (!days || days.length === dayLength) sums.push(sumOf(row, stretch, days))
  else
    for (const record of days.split(','))
      sums.push(sumOf(row, stretch, record.slice(0, dayLength), Number(record.slice(dayLength))))
}

/** Payees are too many to seek, so this is one pass over their index. */
async function sumEachPayee(db: Db, { kinds, where }: Compiled, shape: Shape, stretches: Stretch[]): Promise<Sum[]> {
  const days = shape.dailyUnless ? sql`${listed} FILTER (WHERE currency <> ${shape.dailyUnless})` : undefined
  const rows = await readJson<Row>(
    db,
    sql`SELECT '[' || group_concat(sums) || ']' FROM (
      SELECT json_array(${rowOf([groupKeys.payee], days, shape.finds)}, kind || currency) AS sums
      FROM records INDEXED BY records_by_payee WHERE ${where} AND kind IN ${kinds} GROUP BY payee_key, currency, kind)`,
  )
  const named = new Map<unknown, Stretch>(stretches.map((each) => [each.kind + each.currency, each]))
  const sums: Sum[] = []
  for (const row of rows) addRow(sums, row, named.get(row.pop()) as Stretch)
  return sums
}

/** Up to this many days, it is quicker to read the records than the whole index of payees. */
const fewDays = 35
/** Past this many in a stretch, seeking each period of each group costs more than summing every day. */
const mostSeeks = 8000

/** Each kind of record has sums of its own, with the sign that it counts with. A group may have several. */
export async function sumMoney(db: Db, filter: Compiled, shape: Shape): Promise<Sum[]> {
  const { by, split, payees, finds, dailyUnless } = shape
  const stretches = await findStretches(db, filter)
  if (stretches.length === 0) return []
  const span = spanOf(stretches)
  const isEachPayee = by === 'payee' && !payees
  if (isEachPayee && !split && countUnits(span, 'day') > fewDays) return sumEachPayee(db, filter, shape, stretches)

  const columns = [...indexed].filter(([each]) => each === by || each === split)
  const [index = 'currency', sought] = (isEachPayee ? undefined : columns.shift()) ?? []
  // The last leap gives null, which is also the account of the records that have none.
  const names = sought && sql`${namesIn(sought, filter.kinds)} SELECT json_group_array(DISTINCT name) FROM names`
  const keys = names ? (payees ?? (await readJson<string | null>(db, names))) : [null]
  const groups = [by, split].map((each) => each && (each === index ? sql`ifnull(sought.value, '')` : groupKeys[each]))
  const unit = unitOf([by, split])
  const periods = unit && unit !== 'day' && countUnits(span, unit) * keys.length <= mostSeeks && cutInto(span, unit)

  async function sumStretch(stretch: Stretch): Promise<Sum[]> {
    const { kind, currency, from, to } = stretch
    const isForeign = currency !== (dailyUnless ?? currency)
    const isDaily = periods === false || (isForeign && !sought)
    const ranges = periods && !isDaily ? periods.filter((each) => each.from <= to && each.to >= from) : [stretch]
    const grouped = columns.map(([, column]) => column).concat(isDaily ? sql`date` : [])
    const days = by === 'day' ? undefined : isDaily ? sql`date` : isForeign ? listed : undefined
    const inRange = sql`SELECT json_array(${rowOf(groups, days, finds)}) AS sums
      FROM records INDEXED BY ${sql.raw(`records_by_${index}`)}
      WHERE kind = ${kind} AND currency = ${currency} ${sought && sql`AND ${sought} IS sought.value`}
        AND date BETWEEN ranges.key AND ranges.value AND ${filter.undated}
      ${grouped.length > 0 ? sql`GROUP BY ${sql.join(grouped, sql`, `)}` : sql`HAVING count(*)`}`
    const lastByFirst = Object.fromEntries(ranges.map((each) => [each.from, each.to]))
    const rows = await readJson<Row>(
      db,
      sql`SELECT '[' || ifnull(group_concat((SELECT group_concat(sums) FROM (${inRange}))), '') || ']'
        FROM json_each(${JSON.stringify(keys)}) AS sought CROSS JOIN json_each(${JSON.stringify(lastByFirst)}) AS ranges`,
    )
    const sums: Sum[] = []
    for (const row of rows) addRow(sums, row, stretch, by === 'day' ? row[0] : row[5])
    return sums
  }
  // Asked together, one is read here while SQLite sums the next.
  return ([] as Sum[]).concat(...(await Promise.all(stretches.map(sumStretch))))
}

/** The total in each currency: of spending, unless the filter names its kinds. */
export async function currencyTotals(db: Db, filter: Partial<RecordFilter>): Promise<CurrencyTotal[]> {
  const kind = !filter.kind || filter.kind === 'spending' ? kindsOf.spending : filter.kind
  const sums = await sumMoney(db, await compile(db, { ...filter, kind }), {})
  return perCurrency(sums).map(({ sums, ...total }) => total)
}
