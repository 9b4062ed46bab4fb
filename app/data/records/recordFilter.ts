import type { RecordKind } from '@va/contract/ask'
import { parseAmount } from '@va/contract/money'
import { alternativesOf, type SpendingQuery } from '@va/contract/query/query'
import { sql, type SQL } from 'drizzle-orm'
import { wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { categoryKey } from './categoryKey'
import { formsAndCompoundsOf, startingWith } from './searchIndex'

export type Grouping = NonNullable<SpendingQuery['by']>

export type RecordFilter = Pick<SpendingQuery, 'from' | 'to' | 'category' | 'match' | 'currency'> & {
  kind: RecordKind
  /** Words that are still being typed, or an amount. */
  search?: string
  /** Only the records in these groups of a chart. */
  groups?: { by: Grouping; labels: string[] }
  ids?: string[]
}

export const groupKeys: Record<Grouping, SQL> = {
  category: sql`category_key`,
  day: sql`date`,
  week: sql`date(date, '-6 days', 'weekday 1')`,
  month: sql`substr(date, 1, 7)`,
}

/** A list for `IN` as one parameter, however long it is. */
export const among = (values: string[]): SQL => sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`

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

export async function matching(db: Db, filter: RecordFilter): Promise<SQL> {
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
