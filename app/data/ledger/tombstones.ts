import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { shiftDay, type Day } from '@va/contract/day'
import { batchesOf, groupBy } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'
import { among } from './records'
import { bookingDays } from './sameRow'
import { asBooked, type UserRecord } from './userRecord'

/** What keeps a deleted bank row from being imported again. It holds none of the row's text. */
export const tombstones = sqliteTable('tombstones', {
  /** Empty for a row that was imported without an account. */
  accountId: text('account_id').notNull(),
  salt: text().notNull(),
  /** The salted hash of one of the row's keys. */
  id: text().notNull(),
})
export type Tombstone = typeof tombstones.$inferSelect

const hashOf = (salt: string, key: string): string => bytesToHex(sha256(utf8ToBytes(`${salt}/${key}`)).subarray(0, 16))

/** `content` finds the row in another format. `inLayout` tells that a file is not of another format. */
function keysOf(record: UserRecord): { exact: string[]; content: string; inLayout: string } {
  const { rowKey, importKey, bank, date, amount, direction } = asBooked(record)
  const content = `${date}/${amount}/${direction}/${bank?.payee}`
  const exact = [rowKey ?? importKey ?? [], bank?.id ? `${date}/${bank.id}` : []].flat()
  if (bank?.isPending) exact.push(`${content}/held`)
  return { exact, content, inLayout: `${content}/${bank?.layout}` }
}

/** Finds a row whose note or category has changed since. A twin has the same, so try all rows' own keys first. */
export const keyWithoutNotes = (row: UserRecord): string =>
  `${keysOf(row).inLayout}/${row.bank?.balance}/${row.bank?.id}`

/**
 * Finds a payment that was deleted while pending and has cleared on a later day, or the other way round. `since` is
 * the file's first day: of a hold before that, the file cannot show that this row is its payment.
 */
export function keysOnOtherDays(row: UserRecord, since: Day): string[] {
  const isPending = row.bank?.isPending
  return Array.from({ length: bookingDays }, (_, i) => shiftDay(row.date, isPending ? i + 1 : -i - 1))
    .filter((date) => date >= since)
    .map((date) => keysOf({ ...row, date }).content + (isPending ? '' : '/held'))
}

/** Gives those that were not here yet. */
export async function putTombstones(db: Db, list: Tombstone[]): Promise<Tombstone[]> {
  const added: Tombstone[] = []
  for (const some of batchesOf(list, 2000))
    added.push(...(await db.insert(tombstones).values(some).onConflictDoNothing().returning()))
  return added
}

export async function removeTombstones(db: Db, list: Tombstone[]): Promise<void> {
  if (list.length > 0) await db.delete(tombstones).where(sql`id IN ${among(list.map(({ id }) => id))}`)
}

/** Marks those of the records that came from a bank. */
export async function leaveTombstones(db: Db, deleted: UserRecord[]): Promise<Tombstone[]> {
  const salts = new Map(await db.values<[string, string]>(sql`SELECT account_id, min(salt) FROM tombstones GROUP BY 1`))
  const left: Tombstone[] = []
  for (const record of deleted) {
    const { exact, content, inLayout } = keysOf(record)
    const accountId = (record.rowKey && record.accountId) || ''
    const salt = salts.get(accountId) ?? (await db.get<[string]>(sql`SELECT hex(randomblob(16))`))[0]
    salts.set(accountId, salt)
    for (const key of record.bank?.layout ? [...exact, content, inLayout, keyWithoutNotes(record)] : exact)
      left.push({ accountId, salt, id: hashOf(salt, key) })
  }
  return putTombstones(db, left)
}

/** For an account that has any: takes a file's rows, and gives the tombstones of each. `keys` stand in for the row's own. */
export type TombstoneFinder = (accountId: string) => ((row: UserRecord, keys?: string[]) => Tombstone[]) | undefined

export async function tombstoneFinder(db: Db): Promise<TombstoneFinder> {
  const byAccount = groupBy(await db.select().from(tombstones), ({ accountId }) => accountId)
  return (accountId) => {
    const all = byAccount.get(accountId)
    if (!all) return undefined
    const unused = new Map(all.map((tombstone) => [tombstone.id, tombstone]))
    // An account has one salt, and one more for each device whose backup was restored here.
    const salts = [...new Set(all.map(({ salt }) => salt))]
    const find = (key: string): Tombstone[] => salts.flatMap((salt) => unused.get(hashOf(salt, key)) ?? [])
    return (row, keys) => {
      const { exact, content, inLayout } = keysOf(row)
      const [byKey, byContent] = [(keys ?? exact).flatMap(find), find(content)]
      if (byKey.length === 0 && (byContent.length === 0 || find(inLayout).length > 0)) return []
      const found = [...new Set([...byKey, ...byContent, ...find(keyWithoutNotes(row)), ...find(`${content}/held`)])]
      for (const { id } of found) unused.delete(id)
      return found
    }
  }
}
