import type { RecordKind } from '@va/contract/ask'
import { batchesOf } from '@va/contract/lists'
import type { Amount } from '@va/contract/money'
import type { Repeat } from '@va/contract/plan'
import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { readJson, type Db } from '../db/database'
import { revise } from '../db/migrations/prepareQueries'
import { inSlices, pause } from '../files/files'
import { payeeKey } from '../payees/payees'
import { indexedWords } from './searchIndex'
import { isMoney, payeeOf, type FromBank, type SettableField, type UserRecord } from './userRecord'
import { categoryKey } from '../../format/words'

export const records = sqliteTable('records', {
  /** The order of entry. A number is never used twice. */
  seq: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  kind: text().$type<RecordKind>().notNull(),
  title: text().notNull(),
  amount: integer().$type<Amount>(),
  currency: text(),
  category: text(),
  date: text().notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  importKey: text('import_key'),
  /** Of a measurement, it is that of its name. */
  categoryKey: text('category_key').notNull(),
  words: text().notNull(),
  body: text(),
  /** Empty for plans, notes and bank rows with no words, which must not be grouped by it. */
  payeeKey: text('payee_key').notNull(),
  payee: text(),
  accountId: text('account_id'),
  direction: text().$type<'out' | 'in'>(),
  rowKey: text('row_key'),
  keptApart: integer('kept_apart', { mode: 'boolean' }),
  userSet: text('user_set', { mode: 'json' }).$type<SettableField[]>(),
  bankText: text('bank_text'),
  bank: text({ mode: 'json' }).$type<FromBank>(),
  time: text(),
  repeat: text().$type<Repeat>(),
  done: text(),
  value: text('measured'),
  unit: text(),
})

const { seq: _seq, categoryKey: _category, payeeKey: _payee, words: _words, ...shown } = getTableColumns(records)
const fields = Object.keys(shown) as (keyof typeof shown)[]

/** The columns that make a `UserRecord`, for reading many as one JSON text. */
export const userColumns = sql.join(Object.values(shown), sql`, `)

export function fromUserColumns(row: unknown[]): UserRecord {
  const record: Record<string, unknown> = {}
  fields.forEach((field, i) => row[i] !== null && (record[field] = shown[field].mapFromDriverValue(row[i])))
  return record as UserRecord
}

// These take `db`, so that they can be one step of a larger transaction.

const batch = 2000

async function readRecords(db: Db, where: SQL): Promise<UserRecord[]> {
  const query = sql`SELECT json_group_array(json_array(${userColumns})) FROM records WHERE ${where}`
  return (await readJson<unknown[]>(db, query)).map(fromUserColumns)
}

/** Hands over the records in the order of entry, a batch at a time. */
export async function eachRecordBatch(
  db: Db,
  take: (list: UserRecord[]) => unknown,
  where: SQL = sql`true`,
): Promise<void> {
  const seqs = await readJson<number>(db, sql`SELECT json_group_array(seq) FROM records WHERE ${where}`)
  for (const some of batchesOf(
    seqs.sort((a, b) => a - b),
    batch,
  )) {
    await take(await readRecords(db, sql`seq IN ${among(some)}`))
  }
}

export async function recordsWhere(db: Db, where: SQL): Promise<UserRecord[]> {
  const found: UserRecord[] = []
  await eachRecordBatch(db, (some) => found.push(...some), where)
  return found
}

/** In the order of entry. A few take one trip to the database. */
export async function recordsById(db: Db, ids: string[]): Promise<Map<string, UserRecord>> {
  const where = sql`id IN ${among(ids)}`
  const found = await (ids.length > batch
    ? recordsWhere(db, where)
    : readRecords(db, sql`seq IN (SELECT seq FROM records WHERE ${where})`))
  return new Map(found.map((record) => [record.id, record]))
}

const names = [...Object.values(shown), records.categoryKey, records.payeeKey, records.words].map(({ name }) => name)
const columns = sql.raw(names.join())
const values = sql.raw(names.map((_, i) => `value ->> ${i}`).join())
const replacing = sql.raw(names.flatMap((name) => (name === 'id' ? [] : `${name} = excluded.${name}`)).join())

/** SQLite folds only ASCII, so the columns that compare text are worked out here. */
function toTuple(record: UserRecord): unknown[] {
  const { kind, title, payee, category, body, bankText } = record
  return [
    ...fields.map((field) => record[field] ?? null),
    categoryKey(kind === 'measurement' ? title : category),
    isMoney(kind) ? payeeKey(payeeOf(record)) : '',
    indexedWords([title, payee !== title && payee, category, body, bankText].filter(Boolean).join(' ')),
  ]
}

async function insertTuples(db: Db, json: string, onConflict?: SQL): Promise<number> {
  // Straight from `json_each`, a row would be written out and parsed again for each of its columns.
  await db.run(sql`
    WITH arriving AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${json}))
    INSERT INTO records (${columns}) SELECT ${values} FROM arriving WHERE true
    ${onConflict} ON CONFLICT DO NOTHING`)
  return (await db.get<[number]>(sql`SELECT changes()`))[0]
}

async function tuplesOf(list: UserRecord[] = []): Promise<string> {
  const tuples: unknown[][] = []
  await inSlices(list, (record) => tuples.push(toTuple(record)))
  return JSON.stringify(tuples)
}

type Progress = (done: number) => void

async function insertRecords(db: Db, list: UserRecord[], onConflict?: SQL, onProgress?: Progress): Promise<number> {
  const batches = batchesOf(list, batch)
  let stored = 0
  let json = await tuplesOf(batches[0])
  for (let next = 1; next <= batches.length; next++) {
    onProgress?.((next - 1) / batches.length)
    // The database has a thread of its own, so the next batch is made ready while it stores this one.
    const [count, ready] = await Promise.all([
      insertTuples(db, json, onConflict),
      batches[next] ? pause().then(() => tuplesOf(batches[next])) : '',
    ])
    stored += count
    json = ready
  }
  return stored
}

/** Adds those whose id and bank row are not here yet, and says how many those were. */
export const putRecords = (db: Db, list: UserRecord[], onProgress?: Progress): Promise<number> =>
  insertRecords(db, list, undefined, onProgress)

export const replaceRecords = (db: Db, list: UserRecord[]): Promise<number> =>
  insertRecords(db, list, sql`ON CONFLICT (id) DO UPDATE SET ${replacing}`)

/** Runs `work` without some of the records' triggers and indexes, and then makes those again. */
async function without(db: Db, isChosen: SQL, work: () => PromiseLike<unknown>): Promise<void> {
  const chosen = await db.values<[type: string, name: string, definition: string]>(
    sql`SELECT type, name, sql FROM sqlite_schema WHERE tbl_name = 'records' AND sql NOT NULL AND (${isChosen})`,
  )
  for (const [type, name] of chosen) await db.run(sql`DROP ${sql.raw(type)} ${sql.identifier(name)}`)
  await work()
  for (const [, , definition] of chosen) await db.run(sql.raw(definition))
}

const besideRecords = ['spending_totals', 'accounts', 'rules', 'budgets', 'tombstones', 'facts', 'proposal_receipts']

/** Deletes the records with these ids, or the whole ledger. Scrub the database once the transaction is over. */
export async function deleteRecords(db: Db, ids: string[] | 'all'): Promise<void> {
  if (ids === 'all') {
    // With no triggers, SQLite frees a table's pages without visiting its rows.
    await without(db, sql`type = 'trigger'`, () => db.delete(records))
    for (const table of besideRecords) await db.run(sql`DELETE FROM ${sql.identifier(table)}`)
    await db.run(sql.raw(revise))
  } else {
    // Where most records go, indexing those that stay is the quicker way.
    const isRebuilt = sql`name = 'words_removed' OR (type = 'index' AND (SELECT count(*) FROM records) < ${2 * ids.length})`
    await without(db, isRebuilt, () => db.delete(records).where(sql`id IN ${among(ids)}`))
  }
  // Building the search index anew is far quicker than erasing the words of many records one by one.
  await db.run(sql`INSERT INTO record_words (record_words) VALUES ('rebuild')`)
}

/** A list for `IN` as one parameter, however long it is. */
export const among = (values: (string | number)[]): SQL => sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`

/** A number that changes whenever any record does. */
export const recordsRevision = async (db: Db): Promise<number> =>
  (await db.get<[number]>(sql`SELECT revision FROM records_revision`))[0]
