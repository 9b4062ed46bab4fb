import { dayOf } from '@va/contract/day'
import { desc, eq, isNotNull, max } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database } from '../db/database'
import {
  browseRecords,
  countRecords,
  listRecords,
  perCurrency,
  sumSpending,
  type RecordFilter,
  type Slice,
} from '../query/select'
import { records, toColumns, toUserRecord } from './records'
import { knownCategories, monthTotals, spendingMonths, type CurrencyTotal } from './spendingTotals'
import type { RecordFields, UserRecord } from './userRecord'

export type RecordStore = {
  get: (id: string) => Promise<UserRecord | undefined>
  list: (filter: RecordFilter, slice: Slice) => Promise<UserRecord[]>
  browse: (filter: RecordFilter, slice: Slice) => Promise<UserRecord[]>
  count: (filter?: RecordFilter) => Promise<number>
  monthTotals: (month: string) => Promise<CurrencyTotal[]>
  totals: (filter: Omit<RecordFilter, 'kind'>) => Promise<CurrencyTotal[]>
  months: () => Promise<string[]>
  categories: () => Promise<string[]>
  /** The currencies of the latest entries, the last used first. */
  currencies: () => Promise<string[]>
  /** Adds the record or replaces its fields, so saving twice stores one copy. */
  save: (id: string, fields: RecordFields) => Promise<void>
  /** Deletes at once. Only memory holds what `undo` puts back. Gives nothing if the record was gone already. */
  remove: (id: string) => Promise<{ undo: () => Promise<void> } | undefined>
}

const offered = 500
const scrubAfterMs = 10_000

export function recordStore({ read, write, erase, scrub }: Database, now: Ports['now']): RecordStore {
  // Scrubbing rewrites the whole file, so deletions in a row share one, and neither the list nor Undo waits for it.
  let pending: ReturnType<typeof setTimeout> | undefined
  function scrubSoon(): void {
    clearTimeout(pending)
    // SQLite has overwritten the record itself already. Only stray copies wait for the next scrub if this one fails.
    pending = setTimeout(() => scrub().catch(() => {}), scrubAfterMs)
  }

  return {
    get: (id) =>
      read((db) => db.select().from(records).where(eq(records.id, id))).then(([row]) => row && toUserRecord(row)),
    list: (filter, slice) => read((db) => listRecords(db, filter, slice)),
    browse: (filter, slice) => read((db) => browseRecords(db, filter, slice, dayOf(now()))),
    count: (filter) => read((db) => countRecords(db, filter)),
    monthTotals: (month) => read((db) => monthTotals(db, month)),
    totals: (filter) => read((db) => sumSpending(db, { ...filter, kind: 'spending' }, 'category')).then(perCurrency),
    months: () => read(spendingMonths),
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
        // An edit is dated after every other change, whatever the clock says, so that sharing and restoring notice it.
        const [latest] = await db.select({ at: max(records.updatedAt) }).from(records)
        const updatedAt = new Date(Math.max(+now(), Date.parse(latest?.at ?? content.updatedAt) + 1)).toISOString()
        const edited = await db
          .update(records)
          .set({ ...content, updatedAt })
          .where(eq(records.id, id))
          .returning({ id: records.id })
        if (edited.length === 0) await db.insert(records).values({ ...content, id, createdAt: content.updatedAt })
      }),
    async remove(id) {
      const [row] = await erase(['records'], (db) => db.delete(records).where(eq(records.id, id)).returning())
      if (!row) return undefined
      scrubSoon()
      return {
        undo: () => write(['records'], async (db) => void (await db.insert(records).values(row).onConflictDoNothing())),
      }
    },
  }
}
