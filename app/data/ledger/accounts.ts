import { sql } from 'drizzle-orm'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'
import { among } from './records'

export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** In capitals and without spaces. One `*` stands for a hidden part. */
  number: text(),
  currency: text().notNull(),
  isCard: integer('is_card', { mode: 'boolean' }).notNull(),
  isRenamed: integer('is_renamed', { mode: 'boolean' }).notNull(),
  /** What its files call it. */
  bankName: text('bank_name'),
  /** How its last file was read. */
  habits: text({ mode: 'json' }).$type<object>(),
})

/** A bank account, card or wallet. */
export type BankAccount = typeof accounts.$inferSelect

export const accountNameCharacters = 60

export const listAccounts = (db: Db): Promise<BankAccount[]> => db.select().from(accounts).orderBy(accounts.name)

export async function putAccounts(db: Db, list: BankAccount[]): Promise<void> {
  for (const account of list)
    await db.insert(accounts).values(account).onConflictDoUpdate({ target: accounts.id, set: account })
}

/** `*1234` is `4111*1234`, and an account's number is the end of its IBAN. */
export function isSameNumber(a: string, b: string): boolean {
  const [first, second] = [a.split('*'), b.split('*')]
  const [short = '', long = ''] = [first.at(-1) ?? '', second.at(-1) ?? ''].sort((x, y) => x.length - y.length)
  if (first.length === 1 && second.length === 1) return a === b || (short.length >= 7 && long.endsWith(short))
  const [start = '', otherStart = ''] = [first[0], second[0]]
  return (
    a === b ||
    (short.length >= 4 && long.endsWith(short) && (start.startsWith(otherStart) || otherStart.startsWith(start)))
  )
}

/** The name, with a number after it if another account has it. */
export function unusedName(name: string, others: BankAccount[]): string {
  const taken = new Set(others.map((account) => account.name))
  let free = name
  for (let n = 2; taken.has(free); n++) free = `${name} ${n}`
  return free
}

/** Moves all of one account into another, and gives the way back. */
export async function joinAccount(db: Db, part: BankAccount, wholeId: string): Promise<(db: Db) => Promise<void>> {
  const tables = [sql`records`, sql`tombstones`]
  const moved: string[][] = []
  for (const table of tables)
    moved.push(
      (
        await db.values<[string]>(
          sql`UPDATE OR IGNORE ${table} SET account_id = ${wholeId} WHERE account_id = ${part.id} RETURNING id`,
        )
      ).flat(),
    )
  await removeIfUnused(db, [part.id])
  return async (db) => {
    await putAccounts(db, [part])
    for (const [i, table] of tables.entries())
      await db.run(sql`UPDATE ${table} SET account_id = ${part.id} WHERE id IN ${among(moved[i] ?? [])}`)
  }
}

export async function removeIfUnused(db: Db, ids: string[]): Promise<void> {
  await db.run(
    sql`DELETE FROM accounts WHERE id IN ${among(ids)} AND NOT EXISTS (SELECT 1 FROM records WHERE account_id = accounts.id)`,
  )
  await db.run(
    sql`DELETE FROM tombstones WHERE account_id IN ${among(ids)} AND account_id NOT IN (SELECT id FROM accounts)`,
  )
}
