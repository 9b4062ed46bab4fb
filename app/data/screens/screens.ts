import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import { eq, sql } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Database, Db } from '../db/database'
import { openPreference, type Preference } from '../db/preference'

const json = { mode: 'json' } as const

/** Each turn and each saved screen has one row here, under its own id. A trigger deletes the row with its owner. */
export const screens = sqliteTable('screens', {
  id: text().primaryKey(),
  viewState: text('state', json).$type<ScreenState>().notNull(),
  results: text(json).$type<Results>().notNull(),
  /** A turn has none until it is answered. */
  screen: text('spec', json).$type<ScreenSpec>(),
})

/** What to select beside a screen's owner. */
export const screenColumns = { screen: screens.screen, results: screens.results, viewState: screens.viewState }

/** Stores each screen whole, over any that has its id. */
export async function putScreens(db: Db, rows: (typeof screens.$inferSelect)[]): Promise<void> {
  await db
    .insert(screens)
    .values(rows)
    .onConflictDoUpdate({
      target: screens.id,
      set: { screen: sql`excluded.spec`, results: sql`excluded.results`, viewState: sql`excluded.state` },
    })
}

export async function saveViewState(db: Db, id: string, viewState: ScreenState): Promise<void> {
  await db.update(screens).set({ viewState }).where(eq(screens.id, id))
}

/** A label names a step and a length, never a recipe, so a deleted conversation leaves nothing of itself here. */
export type StoredTimer = { key: string; label: string; endsAt: number; hasRung?: boolean }

export type TimerStore = Preference<{ timers: StoredTimer[] }>

export const openTimers = (database: Database): Promise<TimerStore> =>
  openPreference<{ timers: StoredTimer[] }>(database, 'timers', { timers: [] })
