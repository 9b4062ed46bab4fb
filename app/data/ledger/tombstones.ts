import { sha256 } from '@noble/hashes/sha2'
import { bytesToHex } from '@noble/hashes/utils'
import { batchesOf } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'
import { among } from './records'
import type { UserRecord } from './userRecord'

/** What keeps a deleted bank row from being imported again. It holds none of the row's text. */
export const tombstones = sqliteTable('tombstones', {
  /** Empty for a row that was imported without an account. */
  accountId: text('account_id').notNull(),
  salt: text().notNull(),
  /** The salted hash of the row's key. */
  id: text().notNull(),
})
export type Tombstone = typeof tombstones.$inferSelect

const hashOf = (salt: string, key: string): string => bytesToHex(sha256(`${salt}/${key}`).subarray(0, 16))

export async function putTombstones(db: Db, list: Tombstone[]): Promise<void> {
  for (const some of batchesOf(list, 2000)) await db.insert(tombstones).values(some).onConflictDoNothing()
}

export async function removeTombstones(db: Db, list: Tombstone[]): Promise<void> {
  if (list.length > 0) await db.delete(tombstones).where(sql`id IN ${among(list.map(({ id }) => id))}`)
}

/** Leaves one for each of these records that came from a bank. */
export async function leaveTombstones(db: Db, deleted: UserRecord[]): Promise<Tombstone[]> {
  const salts = new Map(await db.values<[string, string]>(sql`SELECT account_id, min(salt) FROM tombstones GROUP BY 1`))
  const left: Tombstone[] = []
  for (const { accountId = '', rowKey, importKey } of deleted) {
    const [owner, key] = rowKey ? [accountId, rowKey] : ['', importKey]
    if (!key) continue
    const salt = salts.get(owner) ?? (await db.get<[string]>(sql`SELECT hex(randomblob(16))`))[0]
    salts.set(owner, salt)
    left.push({ accountId: owner, salt, id: hashOf(salt, key) })
  }
  await putTombstones(db, left)
  return left
}

export type TombstoneFinder = (accountId: string, key: string) => Tombstone | undefined

export async function tombstoneFinder(db: Db): Promise<TombstoneFinder> {
  const all = await db.select().from(tombstones)
  const byHash = new Map(all.map((tombstone) => [tombstone.id, tombstone]))
  // An account has one salt, and one more for each device whose backup was restored here.
  const salts = new Map<string, Set<string>>()
  for (const { accountId, salt } of all) salts.set(accountId, (salts.get(accountId) ?? new Set<string>()).add(salt))
  return (accountId, key) =>
    [...(salts.get(accountId) ?? [])].map((salt) => byHash.get(hashOf(salt, key))).find(Boolean)
}
