import { dayNumber, type Day } from '@va/contract/day'
import { batchesOf, groupBy } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'
import { inSlices } from '../files/files'
import { likenessOf, readLikenesses, type Resemblance } from './likeness'
import { among } from './records'
import { saltedHash } from './saltedHash'
import { asBooked, type UserRecord } from './userRecord'

/** What keeps a deleted bank row from being imported again. It holds none of the row's text. */
export const tombstones = sqliteTable('tombstones', {
  /** Empty for a row that was imported without an account. */
  accountId: text('account_id').notNull(),
  salt: text().notNull(),
  /** The salted hash of one of the row's keys, or its likeness. */
  id: text().notNull(),
})
export type Tombstone = typeof tombstones.$inferSelect

/** `content` finds the row in another format. `inLayout` tells that a file is not of another format. */
function keysOf(record: UserRecord): { exact: string[]; content: string; inLayout: string } {
  const { rowKey, importKey, bank, date, amount, direction } = asBooked(record)
  const content = `${date}/${amount}/${direction}/${bank?.payee}`
  const exact = [rowKey ?? importKey ?? [], bank?.id ? `${date}/${bank.id}` : []].flat()
  return { exact, content, inLayout: `${content}/${bank?.layout}` }
}

const keyWithoutNotes = (row: UserRecord): string => `${keysOf(row).inLayout}/${row.bank?.balance}/${row.bank?.id}`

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
    const hash = saltedHash(salt)
    const ids = record.bank?.layout
      ? [...[...exact, content, inLayout, keyWithoutNotes(record)].map(hash), likenessOf(hash, record)]
      : exact.map(hash)
    for (const id of ids) left.push({ accountId, salt, id })
  }
  return putTombstones(db, left)
}

/** Gives the tombstones of a file's rows, each once. Try all rows in each way before the next, since twins differ in little. */
type Search = {
  /** `keys` stand in for the row's own. */
  same: (row: UserRecord, keys?: string[]) => Tombstone[]
  /** Its note or category has changed since. */
  withOtherNotes: (row: UserRecord) => Tombstone[]
  /** Payments that were deleted while pending, or the other way round. `since` is the file's first day. */
  inOtherState: (rows: UserRecord[], since: Day) => Promise<Map<UserRecord, Tombstone[]>>
}

/** Starts a search, for an account that has any. */
export type TombstoneFinder = (accountId: string) => Search | undefined

export async function tombstoneFinder(db: Db): Promise<TombstoneFinder> {
  const byAccount = groupBy(await db.select().from(tombstones), ({ accountId }) => accountId)
  return (accountId) => {
    const all = byAccount.get(accountId)
    return all && searchAmong(all)
  }
}

function searchAmong(all: Tombstone[]): Search {
  const unused = new Map(all.map((tombstone) => [tombstone.id, tombstone]))
  // An account has one salt, and one more for each device whose backup was restored here.
  const salted = [...groupBy(all, ({ salt }) => salt)].map(([salt, some]) => {
    const hash = saltedHash(salt)
    return {
      hash,
      ...readLikenesses(
        hash,
        some.map(({ id }) => id),
      ),
    }
  })
  const find = (key: string): Tombstone[] => salted.flatMap(({ hash }) => unused.get(hash(key)) ?? [])

  function same(row: UserRecord, keys?: string[]): Tombstone[] {
    const { exact, content, inLayout } = keysOf(row)
    const [byKey, byContent] = [(keys ?? exact).flatMap(find), find(content)]
    if (byKey.length === 0 && (byContent.length === 0 || find(inLayout).length > 0)) return []
    const likenesses = salted.flatMap(({ own }) =>
      own(row)
        .flatMap((id) => unused.get(id) ?? [])
        .slice(0, 1),
    )
    const found = [...new Set([...byKey, ...byContent, ...find(keyWithoutNotes(row)), ...likenesses])]
    for (const { id } of found) unused.delete(id)
    return found
  }

  return {
    same,
    withOtherNotes: (row) => (find(keysOf(row).content).length > 0 ? same(row, [keyWithoutNotes(row)]) : []),
    async inOtherState(rows, since) {
      const first = dayNumber(since)
      const candidates: (Resemblance & { row: UserRecord })[] = []
      await inSlices(rows, (row) => {
        for (const { inOtherState } of salted)
          for (const each of inOtherState(row, first)) candidates.push({ ...each, row })
      })
      const found = new Map<UserRecord, Tombstone[]>()
      for (const { id, row } of candidates.sort((a, b) => a.cost - b.cost)) {
        const tombstone = unused.get(id)
        // Two devices may each have deleted the same row.
        const taken = found.get(row) ?? []
        if (!tombstone || taken.some(({ salt }) => salt === tombstone.salt)) continue
        unused.delete(id)
        found.set(row, [...taken, tombstone])
      }
      return found
    },
  }
}
