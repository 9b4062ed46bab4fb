import type { RecordKind } from '@va/contract/ask'
import type { Amount } from '@va/contract/money'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { categoryKey } from './categoryKey'
import { indexedWords } from './searchIndex'
import type { RecordFields, UserRecord } from './userRecord'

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
