import type { RecordKind } from '@va/contract/ask'
import { batchesOf } from '@va/contract/lists'
import type { Amount } from '@va/contract/money'
import { getTableColumns, gt, sql, type SQL } from 'drizzle-orm'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { eachPage, type Db } from '../db/database'
import { indexedWords } from './searchIndex'
import { categoryKey, type RecordFields, type UserRecord } from './userRecord'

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
  categoryKey: text('category_key').notNull(),
  words: text().notNull(),
  body: text(),
})

export type RecordRow = typeof records.$inferSelect
type Content = Omit<RecordRow, 'seq' | 'id' | 'createdAt' | 'updatedAt' | 'importKey'>

/** SQLite folds only ASCII, so the columns that compare text are worked out here. */
export const toColumns = ({ kind, title, amount, currency, category, date, body }: RecordFields): Content => ({
  kind,
  title,
  amount: amount ?? null,
  currency: currency ?? null,
  category: category ?? null,
  date,
  body: body ?? null,
  categoryKey: categoryKey(category),
  words: indexedWords(`${title} ${category ?? ''} ${body ?? ''}`),
})

export function toUserRecord({ seq, categoryKey, words, ...row }: RecordRow): UserRecord {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)) as UserRecord
}

const { seq, categoryKey: _key, words: _words, ...shown } = getTableColumns(records)
const shownKeys = Object.keys(shown)

/** The columns that make a `UserRecord`, for reading many as one JSON text. */
export const userColumns = sql.join(Object.values(shown), sql`, `)

export function fromUserColumns(row: unknown[]): UserRecord {
  const record: Record<string, unknown> = {}
  for (const [i, key] of shownKeys.entries()) if (row[i] !== null) record[key] = row[i]
  return record as UserRecord
}

// These take `db`, so that they can be one step of a larger transaction.

const batch = 2000

const { seq: _seq, ...written } = getTableColumns(records)
const keys = Object.keys(written) as (keyof typeof written)[]
const names = keys.map((key) => written[key].name)
const columns = sql.raw(names.join())
const values = sql.raw(names.map((_, i) => `value ->> ${i}`).join())
const changes = sql.raw(
  names
    .filter((name) => name !== 'id' && name !== 'import_key')
    .map((name) => `${name} = excluded.${name}`)
    .join(),
)

function toTuple(record: UserRecord): unknown[] {
  const { id, createdAt, updatedAt, importKey = null } = record
  const row: Omit<RecordRow, 'seq'> = Object.assign(toColumns(record), { id, createdAt, updatedAt, importKey })
  return keys.map((key) => row[key])
}

/**
 * Stores many records, and says how many were added or changed.
 * Of two with one id the newer stays, and one whose `importKey` is taken is skipped.
 */
export async function putRecords(db: Db, list: UserRecord[]): Promise<number> {
  let stored = 0
  for (const some of batchesOf(list, batch)) {
    const json = JSON.stringify(some.map(toTuple))
    await db.run(sql`
      INSERT INTO records (${columns}) SELECT ${values} FROM json_each(${json}) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${changes} WHERE excluded.updated_at > updated_at
      ON CONFLICT DO NOTHING`)
    stored += (await db.get<[number]>(sql`SELECT changes()`))[0]
  }
  return stored
}

/** Hands over every record in the order of entry, a batch at a time. */
export async function eachRecordBatch(db: Db, take: (list: UserRecord[]) => void | Promise<void>): Promise<void> {
  await eachPage<RecordRow>(
    (last) =>
      db
        .select()
        .from(records)
        .where(last && gt(records.seq, last.seq))
        .orderBy(records.seq)
        .limit(batch),
    (rows) => take(rows.map(toUserRecord)),
  )
}

/** Deletes the records with these ids, or all of them. Scrub the database once the transaction is over. */
export async function deleteRecords(db: Db, ids: string[] | 'all'): Promise<void> {
  // Building the search index anew is far quicker than erasing the words of many records one by one.
  await db.run(sql`INSERT INTO record_words (record_words, rank) VALUES ('secure-delete', 0)`)
  await db.delete(records).where(ids === 'all' ? undefined : sql`id IN ${among(ids)}`)
  await db.run(sql`INSERT INTO record_words (record_words) VALUES ('rebuild')`)
  await db.run(sql`INSERT INTO record_words (record_words, rank) VALUES ('secure-delete', 1)`)
}

/** A list for `IN` as one parameter, however long it is. */
export const among = (values: string[]): SQL => sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`

/** A number that changes whenever any record does. */
export const recordsRevision = async (db: Db): Promise<number> =>
  (await db.get<[number]>(sql`SELECT revision FROM records_revision`))[0]
