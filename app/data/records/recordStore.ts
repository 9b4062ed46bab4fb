import { dayOf } from '@va/contract/day'
import { desc, eq, isNotNull } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database, Db } from '../database'
import { deleteRecords, dropDeletedWords } from './bulkRecords'
import { countRecords, listRecords, type Slice } from './listRecords'
import { pickContext, type ContextQuestion, type PickedContext } from './pickContext'
import type { RecordFilter } from './recordFilter'
import { anyDeleted, type RecordsRead } from './recordsRead'
import { knownCategories, monthTotals, type CurrencyTotal } from './spendingTotals'
import { records, toColumns, toUserRecord, type RecordRow } from './tables'
import type { RecordFields, UserRecord } from './userRecord'

export type RecordStore = {
  get: (id: string) => Promise<UserRecord | undefined>
  list: (filter: RecordFilter, slice: Slice) => Promise<UserRecord[]>
  count: (filter?: RecordFilter) => Promise<number>
  monthTotals: (month: string) => Promise<CurrencyTotal[]>
  categories: () => Promise<string[]>
  /** The currencies of the latest entries, the last used first. */
  currencies: () => Promise<string[]>
  /** Adds the record or replaces its fields, so saving twice stores one copy. */
  save: (id: string, fields: RecordFields) => Promise<void>
  /** Deletes at once. Only memory holds what `undo` puts back. Scrub the database when the offer ends. */
  remove: (id: string) => Promise<{ undo: () => Promise<void> }>
  deleteAll: () => Promise<void>
  pickContext: (question: ContextQuestion) => Promise<PickedContext>
  anyDeleted: (read: RecordsRead) => Promise<boolean>
}

const offered = 500

const rowOf = async (db: Db, id: string): Promise<RecordRow | undefined> =>
  (await db.select().from(records).where(eq(records.id, id)))[0]

export function recordStore({ read, write, scrub }: Database, now: Ports['now']): RecordStore {
  return {
    get: (id) => read((db) => rowOf(db, id)).then((row) => row && toUserRecord(row)),
    list: (filter, slice) => read((db) => listRecords(db, filter, slice)),
    count: (filter) => read((db) => countRecords(db, filter)),
    monthTotals: (month) => read((db) => monthTotals(db, month)),
    categories: () => read((db) => knownCategories(db, offered)),
    async currencies() {
      const { currency, seq } = records
      const latest = await read((db) =>
        db.select({ currency }).from(records).where(isNotNull(currency)).orderBy(desc(seq)).limit(offered),
      )
      return [...new Set(latest.flatMap((row) => row.currency ?? []))]
    },
    save: (id, fields) =>
      write(['records'], async (db) => {
        const content = { ...toColumns(fields), updatedAt: now().toISOString() }
        const edited = await db.update(records).set(content).where(eq(records.id, id)).returning({ id: records.id })
        if (edited.length > 0) await dropDeletedWords(db)
        else await db.insert(records).values({ ...content, id, createdAt: content.updatedAt })
      }),
    remove: (id) =>
      write(['records'], async (db) => {
        const row = await rowOf(db, id)
        await deleteRecords(db, [id])
        const putBack = async (later: Db): Promise<void> => {
          if (row) await later.insert(records).values(row).onConflictDoNothing()
        }
        return { undo: () => write(['records'], putBack) }
      }),
    async deleteAll() {
      await write(['records'], (db) => deleteRecords(db, 'all'))
      await scrub()
    },
    pickContext: (question) => read((db) => pickContext(db, question, dayOf(now()))),
    anyDeleted: (recordsRead) => read((db) => anyDeleted(db, recordsRead)),
  }
}
