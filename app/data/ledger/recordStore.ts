import { batchesOf } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database } from '../db/database'
import { countRecords, listRecords, type RecordFilter, type Slice } from '../query/select'
import { currencyTotals } from '../query/sums'
import { listAccounts } from './accounts'
import { idsMatching, moneyMonths, readPage, type Cursor, type Listing, type RecordPage } from './browsing'
import { changedFields, revertChanges, storeChanges, type Change, type Undoable } from './changes'
import { among, records, recordsById, putRecords } from './records'
import { readRules, withRules, type Rules } from './rules'
import { knownCategories, type CurrencyTotal } from './spendingTotals'
import { leaveTombstones, removeTombstones } from './tombstones'
import {
  keepingBooked,
  setByUser,
  settableFields,
  type RecordFields,
  type SettableField,
  type UserRecord,
} from './userRecord'

/** A field that is given as `undefined` is cleared. */
export type RecordEdit = Partial<Pick<RecordFields, 'kind' | 'payee' | 'category' | 'done'>>

export type RecordStore = {
  get: (id: string) => Promise<UserRecord | undefined>
  list: (filter: RecordFilter, slice: Slice) => Promise<UserRecord[]>
  browse: (listing: Listing, cursor?: Cursor) => Promise<RecordPage>
  ids: (filter: RecordFilter) => Promise<string[]>
  count: (filter?: RecordFilter) => Promise<number>
  /** Purchases less refunds, unless the filter names other kinds. */
  totals: (filter: Partial<RecordFilter>) => Promise<CurrencyTotal[]>
  months: () => Promise<string[]>
  categories: () => Promise<string[]>
  /** The currencies of the latest entries, the last used first. */
  currencies: () => Promise<string[]>
  /** Adds the record or replaces its fields, so saving twice stores one copy. An absent payee or account stays. */
  save: (id: string, fields: RecordFields) => Promise<void>
  /** Sets these fields of several records, as the user's own choice. `done` ticks a plan off. */
  edit: (ids: string[], fields: RecordEdit) => Promise<Undoable>
  /** Deletes at once, and no import brings them back. Gives nothing if they were gone already. */
  remove: (ids: string | string[]) => Promise<Undoable | undefined>
}

const cleared: Partial<RecordFields> = Object.fromEntries(
  ['amount', 'currency', 'category', 'body', 'time', 'repeat', 'done', 'value', 'unit'].map((field) => [
    field,
    undefined,
  ]),
)

const offered = 500

export function recordStore({ read, write, erase, scrubSoon }: Database, now: Ports['now']): RecordStore {
  return {
    get: async (id) => (await read((db) => recordsById(db, [id]))).get(id),
    list: (filter, slice) => read((db) => listRecords(db, filter, slice)),
    browse: (listing, cursor) => read((db) => readPage(db, listing, cursor)),
    ids: (filter) => read((db) => idsMatching(db, filter)),
    count: (filter) => read((db) => countRecords(db, filter)),
    totals: (filter) => read((db) => currencyTotals(db, filter)),
    months: () => read(moneyMonths),
    categories: () => read((db) => knownCategories(db, offered)),
    async currencies() {
      const latest = sql`SELECT currency, seq FROM records WHERE currency IS NOT NULL ORDER BY seq DESC LIMIT ${offered}`
      const used = sql`SELECT currency FROM (${latest}) GROUP BY 1 ORDER BY max(seq) DESC`
      return (await read((db) => db.values<[string]>(used))).flat()
    },
    save: (id, fields) =>
      write(['records'], async (db) => {
        const stored = (await recordsById(db, [id])).get(id)
        const rules = await readRules(db)
        if (stored) {
          const whole = { ...cleared, ...fields }
          const changed = changedFields({ before: stored, after: { ...stored, ...whole } })
          await storeChanges(db, [edited(stored, whole, changed, rules)], now())
          return
        }
        await putRecords(db, [typedRecord(id, fields, rules, now())])
      }),
    async edit(ids, fields) {
      const changes = await write(['records'], async (db) => {
        const rules = await readRules(db)
        const stored = [...(await recordsById(db, ids)).values()]
        return storeChanges(
          db,
          stored.map((record) => edited(record, fields, Object.keys(fields), rules)),
          now(),
        )
      })
      return { count: changes.length, undo: () => write(['records'], (db) => revertChanges(db, changes, now())) }
    },
    async remove(idOrIds) {
      const ids = [idOrIds].flat()
      const { rows, left } = await erase(['records'], async (db) => {
        const deleted = [...(await recordsById(db, ids)).values()]
        const rows = await db
          .delete(records)
          .where(sql`id IN ${among(ids)}`)
          .returning()
        return { rows, left: await leaveTombstones(db, deleted) }
      })
      if (rows.length === 0) return undefined
      scrubSoon()
      const undo = (): Promise<void> =>
        write(['records'], async (db) => {
          await removeTombstones(db, left)
          // Their account may have gone since, with its import or with all records.
          const accountIds = new Set((await listAccounts(db)).map(({ id }) => id))
          const back = rows.flatMap((row) =>
            !row.accountId || accountIds.has(row.accountId) ? row : row.rowKey ? [] : { ...row, accountId: null },
          )
          for (const some of batchesOf(back, 500)) await db.insert(records).values(some).onConflictDoNothing()
        })
      return { count: rows.length, undo }
    },
  }
}

/** A new record as it is stored, with what the rules make of it. */
export function typedRecord(id: string, fields: RecordFields, rules: Rules, now: Date): UserRecord {
  const at = now.toISOString()
  const typed = { ...fields, id, createdAt: at, updatedAt: at }
  const ruled = withRules(typed, rules)
  const isRuled = ruled.category !== typed.category || ruled.payee !== typed.payee
  return isRuled ? { ...ruled, userSet: setByUser(typed) } : typed
}

function edited(before: UserRecord, fields: Partial<RecordFields>, chosen: string[], rules: Rules): Change {
  const isOwn = (field: SettableField): boolean => chosen.includes(field) || setByUser(before).includes(field)
  const after: UserRecord = { ...before, ...fields }
  // Of a typed record, all that is filled in is the user's anyway.
  if (before.userSet ?? before.rowKey ?? before.importKey) after.userSet = settableFields.filter(isOwn)
  // The first release kept the bank's text only as the title.
  if (before.importKey && after.title !== before.title && !setByUser(before).includes('title'))
    after.bankText ??= before.title
  // The account is part of what identifies a bank's row.
  if (before.rowKey) after.accountId = before.accountId
  return { before, after: after.bank ? withRules(keepingBooked(before, after), rules) : after }
}
