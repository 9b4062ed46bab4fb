import type { ScreenSpec } from '@va/contract/screen/spec'
import type { Working } from '@va/contract/working'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Reads } from '../sharing/reads'

export const savedScreens = sqliteTable('saved_screens', {
  id: text().primaryKey(),
  turnId: text('turn_id').notNull(),
  savedAt: text('saved_at').notNull(),
  title: text().notNull(),
  viewState: text('view_state', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  /** File names by `posterUrl`. */
  posters: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  /** What the model could read when it wrote the screen, for the consent gate. */
  reads: text({ mode: 'json' }).$type<Reads>(),
  screen: text({ mode: 'json' }).$type<ScreenSpec>().notNull(),
  working: text({ mode: 'json' }).$type<Working>(),
})

export type SavedScreen = typeof savedScreens.$inferSelect
