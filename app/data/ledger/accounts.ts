import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'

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
