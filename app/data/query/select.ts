import type { RecordKind } from '@va/contract/ask'
import { type Day } from '@va/contract/day'
import {
  moneyKinds,
  currencies,
  parseAmount,
  parseCurrency,
  placesOf,
  toAsciiNumeral,
  toUnits,
} from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import { alternativesOf } from '@va/contract/text'
import { and, or, sql, type SQL } from 'drizzle-orm'
import { categoryKey, wordsOf } from '../../format/words'
import { readJson, type Db } from '../db/database'
import { among, fromUserColumns, userColumns } from '../ledger/records'
import { formsOf, startingWith } from '../ledger/searchIndex'
import type { UserRecord } from '../ledger/userRecord'
import { payeeKey } from '../payees/payees'
import { groupKeys, isTimeUnit, keysOf, type Grouping } from './groupings'
import { accountsCalled, payeesCalled, trackersCalled } from './names'
import { periodCalled } from './periods'

const dinars = currencies.filter((code) => placesOf(code) === 3)
const inUnits = sql`amount / iif(currency IN ${dinars}, 1000.0, 100.0)`
/** It has both three decimals and the higher limit, so any record's amount can be read in it. */
const widestCurrency = 'IQD'

type Groups = { by: Grouping; labels: string[] }

/** The keys of a query that say what to make of the records. Every other is a filter. */
type Shaping = 'by' | 'split' | 'sort' | 'top' | 'per' | 'vs' | 'of' | 'recurring' | 'budget' | 'in'

/** Which records. The period's ends are days. */
export type RecordFilter = Omit<SpendingQuery, Shaping> & {
  kind: RecordKind | readonly RecordKind[]
  /** Words that are still being typed, or an amount. */
  search?: string
  /** Only the records in these groups of a chart, and in these of its series. */
  groups?: Groups
  series?: Groups
  /** The empty id stands for records without an account. */
  accountId?: string
  /** The name of a measurement. */
  tracker?: string
  days?: Day[]
  /** Leaves out a currency on some days: `RUB2023-01-05`. */
  notOn?: string[]
  /** Only plans that repeat, or only records that do not. */
  repeats?: boolean
  ids?: string[]
  seqs?: number[]
}

/** The names in a filter that name nothing, by their key. */
export type Unknown = Record<'except' | 'payee' | 'account', string[]>

type Compiling = { db: Db; unknown: Unknown }
type Filters = Required<Omit<RecordFilter, 'kind'>>
type Condition = SQL | undefined

/** A key added to the query does not compile until it has its line here. */
const conditions: { [Key in keyof Filters]: (value: Filters[Key], at: Compiling) => Condition | Promise<Condition> } = {
  from: (day) => sql`date >= ${day}`,
  to: (day) => sql`date <= ${day}`,
  currency: (code) => sql`currency = ${code}`,
  category: (name) => (name.trim() ? sql`category_key = ${categoryKey(name)}` : undefined),
  // Dividing gives the very float that the bound was read as, where 19.99 × 100 is not 1999.
  // Most amounts pass in any currency, which spares looking theirs up.
  min: (bound) => sql`(amount / 1000.0 >= ${bound} OR ${inUnits} >= ${bound})`,
  max: (bound) => sql`(amount / 100.0 <= ${bound} OR ${inUnits} <= ${bound})`,
  match: (words, { db }) => holdsAny(db, alternativesOf(words), formsOf),
  except: (names, at) => isNoneOf(alternativesOf(names), at),
  search: (text, { db }) => (text.trim() ? searchedFor(db, text.trim()) : undefined),
  payee: (names, at) => isCalled('payee', alternativesOf(names), at),
  account: (names, at) => isCalled('account', alternativesOf(names), at),
  groups: async ({ by, labels }, { db }) => isInGroups(db, by, await keysOf(db, by, labels)),
  series: (series, at) => conditions.groups(series, at),
  accountId: (id, { db }) => isInGroups(db, 'account', [id]),
  tracker: async (name, { db }) => sql`category_key IN ${among(await trackersCalled(db, name))}`,
  notOn: (days) => sql`currency || date NOT IN ${among(days)}`,
  seqs: isAmong,
  repeats: (isWanted) => (isWanted ? sql`repeat IS NOT NULL` : sql`repeat IS NULL`),
  days: (days) => sql`date IN ${among(days)}`,
  ids: (ids) => sql`+seq IN (SELECT seq FROM records WHERE id IN ${among(ids)})`,
}

/** `where` leaves the kinds out, since each kind is a range of its own in an index. `undated` leaves the period out too. */
export type Compiled = { kinds: RecordKind[]; where: SQL; undated: SQL; unknown: Unknown }

/** The one place where a filter becomes SQL. `within` is one compiled before, whose words need not be looked up again. */
export async function compile(db: Db, { kind, ...terms }: Partial<RecordFilter>, within?: Compiled): Promise<Compiled> {
  const filter: Partial<Filters> = terms
  const at: Compiling = { db, unknown: within?.unknown ?? { except: [], payee: [], account: [] } }
  function conditionOf<Key extends keyof Filters>(key: Key): Condition | Promise<Condition> {
    const value = filter[key]
    return value === undefined ? undefined : conditions[key](value, at)
  }
  let { where = sql`true`, undated = where }: Partial<Compiled> = within ?? {}
  for (const key of Object.keys(conditions)) {
    const condition = await conditionOf(key as keyof Filters)
    if (!condition) continue
    where = sql`${where} AND ${condition}`
    if (key !== 'from' && key !== 'to') undated = sql`${undated} AND ${condition}`
  }
  return { kinds: [kind ?? within?.kinds ?? []].flat(), where, undated, unknown: at.unknown }
}

const [no, yes] = ['0'.charCodeAt(0), '1'.charCodeAt(0)]
const codesAtOnce = 8192

/** A byte for each record says whether it is among these. With many, `IN` takes several times as long. */
function isAmong(seqs: number[]): SQL {
  const codes = new Uint8Array(seqs.reduce((last, seq) => Math.max(last, seq), 0)).fill(no)
  for (const seq of seqs) codes[seq - 1] = yes
  let marks = ''
  for (let at = 0; at < codes.length; at += codesAtOnce)
    marks += Reflect.apply(String.fromCharCode, String, codes.subarray(at, at + codesAtOnce))
  return sql`substr(CAST(${marks} AS BLOB), seq, 1) IS CAST('1' AS BLOB)`
}

/** The records that hold all the words of one of these texts. Punctuation is not in the index. */
async function holdsAny(db: Db, texts: string[], toQuery: (word: string) => string): Promise<Condition> {
  const queries = texts.map((text) => wordsOf(text).map(toQuery).join(' AND '))
  const any = texts.filter((_, i) => !queries[i]).map((text) => sql`instr(title, ${text})`)
  const sought = queries.filter(Boolean).join(' OR ')
  const hits = sql`SELECT json_group_array(rowid) FROM record_words(${sought})`
  if (sought) any.push(isAmong(await readJson(db, hits)))
  return any.length > 0 ? sql`(${sql.join(any, sql` OR `)})` : undefined
}

/** A number that is no part of a word: the 19.99 of "taxi $19.99", or all of "1 234,56". */
const numeral = /(?<![\p{L}\d.,])\d(?:[\d.,']| (?=\d{3}\b))*/gu
const mostNumerals = 3

/** A number may be the amount. Each word beside it is then in the record's text, or is its currency. */
async function searchedFor(db: Db, search: string): Promise<Condition> {
  const text = toAsciiNumeral(search)
  const readings = [await holdsAny(db, [search], startingWith)]
  for (const { 0: written, index } of [...text.matchAll(numeral)].slice(-mostNumerals)) {
    // Lists group thousands with commas in every locale.
    const reading = parseAmount(written.replace(/^(\d{1,3}),(\d{3})$/, '$1$2'), { currency: widestCurrency })
    if (!('amount' in reading)) continue
    const { amount } = reading
    const isAmount = sql`amount IN ${[amount, amount / 10]} AND ${inUnits} = ${toUnits(amount, widestCurrency)}`
    const words = wordsOf(`${text.slice(0, index)} ${text.slice(index + written.length)}`)
    const holds = (all: string[]): Promise<Condition> =>
      holdsAny(db, all.length > 0 ? [all.join(' ')] : [], startingWith)
    readings.push(and(isAmount, await holds(words)))
    const code = words.findLast(parseCurrency)
    if (code)
      readings.push(
        and(isAmount, sql`currency = ${parseCurrency(code)}`, await holds(words.filter((word) => word !== code))),
      )
  }
  return or(...readings)
}

/** Other indexes do not hold payees or accounts, so their records are looked up in their own. */
async function isInGroups(db: Db, by: Grouping, keys: string[]): Promise<SQL> {
  if (isTimeUnit(by) && keys.length === 1) {
    // A stretch of time is sought by its days, which the index finds at once.
    const { from, to } = periodCalled(keys[0] ?? '', by)
    return sql`date BETWEEN ${from} AND ${to}`
  }
  if (by !== 'payee' && by !== 'account') return sql`+${groupKeys[by]} IN ${among(keys)}`
  const isTheirs =
    by === 'payee' ? sql`payee_key = value` : sql`kind IN ${[...moneyKinds]} AND account_id IS nullif(value, '')`
  const found = sql`SELECT json_group_array(seq) FROM json_each(${JSON.stringify(keys)})
    CROSS JOIN records INDEXED BY ${sql.raw(`records_by_${by}`)} WHERE ${isTheirs}`
  return isAmong(await readJson(db, found))
}

async function isCalled(by: 'payee' | 'account', names: string[], { db, unknown }: Compiling): Promise<Condition> {
  const keys: string[][] = []
  for (const name of names) {
    keys.push(await (by === 'payee' ? payeesCalled : accountsCalled)(db, name))
    if (keys.at(-1)?.length === 0) unknown[by].push(name)
  }
  return names.length > 0 ? isInGroups(db, by, keys.flat()) : undefined
}

/** Leaves out categories and payees. A category's name takes only payees that are just that: Coffee spares a coffee table. */
async function isNoneOf(names: string[], { db, unknown }: Compiling): Promise<Condition> {
  const none: SQL[] = []
  let payees: string[] = []
  for (const name of names) {
    const key = categoryKey(name)
    const [isCategory] = await db.get<[number]>(
      sql`SELECT EXISTS (SELECT 1 FROM records WHERE kind IN ${[...moneyKinds]} AND category_key = ${key})`,
    )
    const keys = isCategory ? [payeeKey(name)].filter(Boolean) : await payeesCalled(db, name)
    payees = payees.concat(keys)
    if (isCategory) none.push(sql`category_key <> ${key}`)
    else if (keys.length === 0) unknown.except.push(name)
  }
  if (payees.length > 0) none.push(sql`NOT ${await isInGroups(db, 'payee', payees)}`)
  return none.length > 0 ? sql.join(none, sql` AND `) : undefined
}

const compiled = async (db: Db, filter: RecordFilter | Compiled): Promise<Compiled> =>
  'where' in filter ? filter : compile(db, filter)

const orders = {
  latest: sql`date DESC, seq DESC`,
  earliest: sql`date, time, seq`,
  largest: sql`kind = 'refund', amount DESC, date DESC, seq DESC`,
}

export type Slice = { order?: keyof typeof orders; limit: number; offset?: number }

/** The `currency` index is for a filter that names one. */
export async function listRecords(
  db: Db,
  filter: RecordFilter | Compiled,
  { order = 'latest', limit, offset = 0 }: Slice,
  index: 'date' | 'currency' = 'date',
): Promise<UserRecord[]> {
  const { kinds, where } = await compiled(db, filter)
  // Each kind lies in order of date, so its first few are found without reading the rest.
  const firsts = kinds.map(
    (
      kind,
    ) => sql`SELECT * FROM (SELECT seq, kind, date, ${order === 'earliest' ? sql`time` : sql`amount`} FROM records INDEXED BY ${sql.raw(`records_by_${index}`)}
      WHERE kind = ${kind} AND ${where} ORDER BY ${orders[order]} LIMIT ${limit + offset})`,
  )
  const chosen = sql`SELECT seq FROM (${sql.join(firsts, sql` UNION ALL `)})
    ORDER BY ${orders[order]} LIMIT ${limit} OFFSET ${offset}`
  const rows = await readJson<unknown[]>(
    db,
    sql`
    SELECT json_group_array(json_array(${userColumns}) ORDER BY ${orders[order]}) FROM records WHERE seq IN (${chosen})`,
  )
  return rows.map(fromUserColumns)
}

export async function countRecords(db: Db, filter?: RecordFilter | Compiled): Promise<number> {
  const terms = filter && (await compiled(db, filter))
  const where = terms && sql`WHERE kind IN ${terms.kinds} AND ${terms.where}`
  const [count] = await db.get<[number]>(sql`SELECT count(*) FROM records ${where}`)
  return count
}
