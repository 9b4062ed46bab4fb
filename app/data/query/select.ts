import type { RecordKind } from '@va/contract/ask'
import { shiftDay, type Day, type DayRange } from '@va/contract/day'
import { currencies, parseAmount, placesOf, toAmount, toUnits, type Amount } from '@va/contract/money'
import { alternativesOf, type SpendingQuery } from '@va/contract/query/query'
import { sql, type SQL } from 'drizzle-orm'
import { wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { among, fromUserColumns, userColumns } from '../ledger/records'
import { formsOf, holdingAll, indexedWords, startingWith } from '../ledger/searchIndex'
import { spellingOf, type CurrencyTotal } from '../ledger/spendingTotals'
import { categoryKey, type UserRecord } from '../ledger/userRecord'

const dinars = currencies.filter((code) => placesOf(code) === 3)
const inUnits = sql`amount / iif(currency IN ${dinars}, 1000.0, 100.0)`
/** It has both three decimals and the higher limit, so any record's amount can be read in it. */
const widestCurrency = 'IQD'

export type Grouping = NonNullable<SpendingQuery['by']>

/** Which records. Every key of a query that is not listed here as its shape is a filter. The period's ends are days. */
export type RecordFilter = Omit<SpendingQuery, 'by' | 'sort' | 'top' | 'per' | 'vs'> & {
  kind: RecordKind
  /** Words that are still being typed, or an amount. */
  search?: string
  /** Only the records in these groups of a chart. */
  groups?: { by: Grouping; labels: string[] }
  days?: Day[]
  ids?: string[]
}

const groupKeys: Record<Grouping, SQL> = {
  category: sql`category_key`,
  day: sql`date`,
  week: sql`date(date, '-6 days', 'weekday 1')`,
  month: sql`substr(date, 1, 7)`,
}

type Compiling = { db: Db; unknown: string[] }
type Filters = Required<RecordFilter>
type Condition = SQL | undefined

/** A key added to the query does not compile until it has its line here. */
const conditions: { [Key in keyof Filters]: (value: Filters[Key], at: Compiling) => Condition | Promise<Condition> } = {
  kind: (kind) => sql`kind = ${kind}`,
  from: (day) => sql`date >= ${day}`,
  to: (day) => sql`date <= ${day}`,
  currency: (code) => sql`currency = ${code}`,
  category: (name) => (name.trim() ? sql`category_key = ${categoryKey(name)}` : undefined),
  // Dividing gives the very float that the bound was read as, where 19.99 × 100 is not 1999.
  min: (bound) => sql`${inUnits} >= ${bound}`,
  max: (bound) => sql`${inUnits} <= ${bound}`,
  match: (words, { db }) => holdsAny(db, alternativesOf(words), formsOf),
  except: (names, at) => isNoneOf(alternativesOf(names), at),
  search: (text, { db }) => (text.trim() ? searchedFor(db, text.trim()) : undefined),
  groups: ({ by, labels }) =>
    sql`+${groupKeys[by]} IN ${among(by === 'category' ? labels.map((label) => categoryKey(label)) : labels)}`,
  days: (days) => sql`date IN ${among(days)}`,
  ids: (ids) => sql`+seq IN (SELECT seq FROM records WHERE id IN ${among(ids)})`,
}

/** `unknown` holds the exceptions that name nothing. */
export type Compiled = { where: SQL; unknown: string[] }

/** The one place where a filter becomes SQL. `within` is one compiled before, whose words need not be looked up again. */
export async function compile(db: Db, filter: Partial<Filters>, within?: Compiled): Promise<Compiled> {
  const at: Compiling = { db, unknown: [] }
  function conditionOf<Key extends keyof Filters>(key: Key): Condition | Promise<Condition> {
    const value = filter[key]
    return value === undefined ? undefined : conditions[key](value, at)
  }
  const all: Condition[] = []
  for (const key of Object.keys(conditions)) all.push(await conditionOf(key as keyof Filters))
  return { where: sql.join([...all, within?.where].filter(Boolean), sql` AND `), unknown: at.unknown }
}

/** A byte for each record says whether it is among these, which are in order. With many, `IN` takes several times as long. */
function isAmong(seqs: number[]): SQL {
  let marks = ''
  for (const seq of seqs) marks += '1'.padStart(seq - marks.length, '0')
  return sql`substr(CAST(${marks} AS BLOB), seq, 1) IS CAST('1' AS BLOB)`
}

/** Thousands of rows cross from the database much faster as one text. */
const readJson = async <Row>(db: Db, query: SQL): Promise<Row[]> => JSON.parse((await db.get<[string]>(query))[0])

/** The records that hold all the words of one of these texts. Punctuation is not in the index. */
async function holdsAny(db: Db, texts: string[], toQuery: (word: string) => string): Promise<Condition> {
  const queries = texts.map((text) => wordsOf(text).map(toQuery).join(' AND '))
  const any = texts.filter((_, i) => !queries[i]).map((text) => sql`instr(title, ${text})`)
  const sought = queries.filter(Boolean).join(' OR ')
  const hits = sql`SELECT json_group_array(rowid) FROM (SELECT rowid FROM record_words(${sought}) ORDER BY rowid)`
  if (sought) any.push(isAmong(await readJson(db, hits)))
  return any.length > 0 ? sql`(${sql.join(any, sql` OR `)})` : undefined
}

async function searchedFor(db: Db, search: string): Promise<Condition> {
  const byWords = await holdsAny(db, [search], startingWith)
  // Lists group thousands with commas in every locale.
  const numeral = search.trim().replace(/^(\d{1,3}),(\d{3})$/, '$1$2')
  const reading = parseAmount(numeral, { currency: widestCurrency })
  return 'amount' in reading ? sql`(${byWords} OR ${inUnits} = ${toUnits(reading.amount, widestCurrency)})` : byWords
}

/** Leaves out categories and payees. A category's name takes only titles that are just that: Coffee spares a coffee table. */
async function isNoneOf(names: string[], { db, unknown }: Compiling): Promise<Condition> {
  const none: SQL[] = []
  const paid = new Set<number>()
  for (const name of names) {
    const key = categoryKey(name)
    const [isCategory] = await db.get<[number]>(
      sql`SELECT EXISTS (SELECT 1 FROM records WHERE kind = 'spending' AND category_key = ${key})`,
    )
    if (isCategory) none.push(sql`category_key <> ${key}`)
    const opening = `^"${indexedWords(name)}"`
    const elsewhere = `(${wordsOf(name).map(formsOf).join(' AND ') || '""'}) NOT ${opening}`
    // The index holds the title first and then the note, and "cheaper than Tesco" was not paid to Tesco.
    const payments = isCategory
      ? await titled(db, opening, (title) => categoryKey(title) === key)
      : [
          ...(await readJson<number>(db, sql`SELECT json_group_array(seq) ${spendingFoundBy(opening)}`)),
          ...(await titled(db, elsewhere, holdingAll(name))),
        ]
    for (const seq of payments) paid.add(seq)
    if (!isCategory && payments.length === 0) unknown.push(name)
  }
  if (paid.size > 0) none.push(sql`NOT ${isAmong([...paid].sort((a, b) => a - b))}`)
  return none.length > 0 ? sql.join(none, sql` AND `) : undefined
}

const spendingFoundBy = (sought: string): SQL => sql`FROM record_words(${sought}) AS hit
  CROSS JOIN records INDEXED BY spending_titles ON seq = hit.rowid WHERE kind = 'spending'`

async function titled(db: Db, sought: string, isWanted: (title: string) => boolean): Promise<number[]> {
  const found = sql`SELECT json_group_array(json_array(seq, title)) ${spendingFoundBy(sought)}`
  return (await readJson<[number, string]>(db, found)).flatMap(([seq, title]) => (isWanted(title) ? seq : []))
}

const whereOf = async (db: Db, filter: RecordFilter | Compiled): Promise<SQL> =>
  ('where' in filter ? filter : await compile(db, filter)).where

const orders = {
  latest: sql`date DESC, seq DESC`,
  earliest: sql`date, seq`,
  largest: sql`amount DESC, date DESC, seq DESC`,
}

export type Slice = { order?: keyof typeof orders; limit: number; offset?: number }

export async function listRecords(
  db: Db,
  filter: RecordFilter | Compiled,
  { order = 'latest', limit, offset = 0 }: Slice,
): Promise<UserRecord[]> {
  const chosen = sql`SELECT seq FROM records INDEXED BY records_by_date WHERE ${await whereOf(db, filter)}
    ORDER BY ${orders[order]} LIMIT ${limit} OFFSET ${offset}`
  const rows = await readJson<unknown[]>(
    db,
    sql`
    SELECT json_group_array(json_array(${userColumns}) ORDER BY ${orders[order]}) FROM records WHERE seq IN (${chosen})`,
  )
  return rows.map(fromUserColumns)
}

/** The order in which people look for records: the latest first, but for plans what is still to come, and then the past. */
export async function browseRecords(db: Db, filter: RecordFilter, slice: Slice, today: Day): Promise<UserRecord[]> {
  if (filter.kind !== 'plan') return listRecords(db, filter, slice)
  const upcoming = { ...filter, from: today }
  const ahead = await listRecords(db, upcoming, { ...slice, order: 'earliest' })
  if (ahead.length === slice.limit) return ahead
  const offset = Math.max(0, (slice.offset ?? 0) - (await countRecords(db, upcoming)))
  const past = { ...filter, to: shiftDay(today, -1) }
  return [...ahead, ...(await listRecords(db, past, { limit: slice.limit - ahead.length, offset }))]
}

export async function countRecords(db: Db, filter?: RecordFilter | Compiled): Promise<number> {
  const where = filter && sql`WHERE ${await whereOf(db, filter)}`
  const [count] = await db.get<[number]>(sql`SELECT count(*) FROM records ${where}`)
  return count
}

export type Tally = { amount: Amount; count: number }

/** The spending of one category or period in one currency. `newest` is the `seq` of its last entry. */
export type SpendingGroup = Tally & DayRange & { label: string; currency: string; newest: number; largest: number }

function groupsOf(where: SQL, by: Grouping): SQL {
  if (by === 'category')
    return sql`SELECT ${spellingOf(sql`records.category_key`)}, currency, sum(amount), count(*), max(seq), max(amount), min(date), max(date)
      FROM records INDEXED BY records_by_category WHERE ${where} GROUP BY category_key, currency`
  const days = sql`
    SELECT date, currency, sum(amount) AS amount, count(*) AS count, max(seq) AS newest, max(amount) AS largest, NULL, NULL
    FROM records INDEXED BY records_by_date WHERE ${where} GROUP BY date, currency`
  if (by === 'day') return days
  return sql`SELECT ${groupKeys[by]}, currency, sum(amount), sum(count), max(newest), max(largest), min(date), max(date)
    FROM (${days}) GROUP BY 1, 2`
}

export async function sumSpending(db: Db, filter: RecordFilter | Compiled, by: Grouping): Promise<SpendingGroup[]> {
  const rows = await readJson<[string, string, Amount, number, number, number, Day | null, Day | null]>(
    db,
    sql`WITH summed (label, currency, amount, count, newest, largest, first, last)
      AS (${groupsOf(await whereOf(db, filter), by)})
      SELECT json_group_array(json_array(label, currency, amount, count, newest, largest, first, last)) FROM summed`,
  )
  return rows.map(([label, currency, amount, count, newest, largest, from, to]) => {
    // A day's label is its own first and last day.
    return { label, currency, amount, count, newest, largest, from: from ?? label, to: to ?? label }
  })
}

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
