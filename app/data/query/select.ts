import type { RecordKind } from '@va/contract/ask'
import { shiftDay, type Day } from '@va/contract/day'
import { parseAmount, toAmount, type Amount } from '@va/contract/money'
import { alternativesOf, type SpendingQuery } from '@va/contract/query/query'
import { sql, type SQL } from 'drizzle-orm'
import { wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { among, records, toUserRecord } from '../ledger/records'
import { formsAndCompoundsOf, startingWith } from '../ledger/searchIndex'
import { spellingOf, type CurrencyTotal } from '../ledger/spendingTotals'
import { categoryKey, type UserRecord } from '../ledger/userRecord'

export type Grouping = NonNullable<SpendingQuery['by']>

export type RecordFilter = Pick<SpendingQuery, 'from' | 'to' | 'category' | 'match' | 'currency'> & {
  kind: RecordKind
  /** Words that are still being typed, or an amount. */
  search?: string
  /** Only the records in these groups of a chart. */
  groups?: { by: Grouping; labels: string[] }
  ids?: string[]
}

const groupKeys: Record<Grouping, SQL> = {
  category: sql`category_key`,
  day: sql`date`,
  week: sql`date(date, '-6 days', 'weekday 1')`,
  month: sql`substr(date, 1, 7)`,
}

async function foundBy(db: Db, indexQuery: string): Promise<SQL> {
  const [hits] = await db.get<[string]>(
    sql`SELECT json_group_array(rowid) FROM (SELECT rowid FROM record_words(${indexQuery}) ORDER BY rowid)`,
  )
  // A byte for each record says whether it matched. With a common word, `IN` takes several times as long.
  let marks = ''
  for (const seq of JSON.parse(hits) as number[]) marks += '1'.padStart(seq - marks.length, '0')
  return sql`substr(CAST(${marks} AS BLOB), seq, 1) = CAST('1' AS BLOB)`
}

/** The records that hold all the words of one of these texts. Punctuation is not in the index. */
async function holdsAny(db: Db, texts: string[], toQuery: (word: string) => string): Promise<SQL> {
  const queries = texts.map((text) => wordsOf(text).map(toQuery).join(' AND '))
  const conditions = texts.filter((_, i) => !queries[i]).map((text) => sql`instr(title, ${text})`)
  if (queries.some(Boolean)) conditions.push(await foundBy(db, queries.filter(Boolean).join(' OR ')))
  return sql`(${sql.join(conditions, sql` OR `)})`
}

async function searchedFor(db: Db, search: string): Promise<SQL> {
  const byWords = await holdsAny(db, [search], startingWith)
  // Lists group thousands with commas in every locale.
  const reading = parseAmount(search, { groupMark: ',' })
  return 'amount' in reading ? sql`(${byWords} OR amount = ${reading.amount})` : byWords
}

function inGroups({ by, labels }: NonNullable<RecordFilter['groups']>): SQL {
  const keys = by === 'category' ? labels.map((label) => categoryKey(label)) : labels
  return sql`+${groupKeys[by]} IN ${among(keys)}`
}

async function matching(db: Db, filter: RecordFilter): Promise<SQL> {
  const { kind, from, to, currency, category, match, search, groups, ids } = filter
  const sought = alternativesOf(match)
  const conditions = [sql`kind = ${kind}`]
  if (from) conditions.push(sql`date >= ${from}`)
  if (to) conditions.push(sql`date <= ${to}`)
  if (currency) conditions.push(sql`currency = ${currency}`)
  if (category?.trim()) conditions.push(sql`category_key = ${categoryKey(category)}`)
  if (sought.length > 0) conditions.push(await holdsAny(db, sought, formsAndCompoundsOf))
  if (search?.trim()) conditions.push(await searchedFor(db, search.trim()))
  if (groups) conditions.push(inGroups(groups))
  if (ids) conditions.push(sql`+seq IN (SELECT seq FROM records WHERE id IN ${among(ids)})`)
  return sql.join(conditions, sql` AND `)
}

const orders = {
  latest: sql`date DESC, seq DESC`,
  earliest: sql`date, seq`,
  largest: sql`amount DESC, date DESC, seq DESC`,
}

export type RecordOrder = keyof typeof orders
export type Slice = { order?: RecordOrder; limit: number; offset?: number }

export async function listRecords(
  db: Db,
  filter: RecordFilter,
  { order = 'latest', limit, offset = 0 }: Slice,
): Promise<UserRecord[]> {
  const chosen = sql`SELECT seq FROM records INDEXED BY records_by_date WHERE ${await matching(db, filter)}
    ORDER BY ${orders[order]} LIMIT ${limit} OFFSET ${offset}`
  const rows = await db
    .select()
    .from(records)
    .where(sql`seq IN (${chosen})`)
    .orderBy(orders[order])
  return rows.map(toUserRecord)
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

export async function countRecords(db: Db, filter?: RecordFilter): Promise<number> {
  const where = filter && sql`WHERE ${await matching(db, filter)}`
  const [count] = await db.get<[number]>(sql`SELECT count(*) FROM records ${where}`)
  return count
}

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
