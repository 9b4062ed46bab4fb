import type { Timer } from '@va/contract/kit/timer'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import type { Working } from '@va/contract/working'
import { eq, sql } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { createStore } from 'zustand/vanilla'
import type { Unsubscribe } from '../../ports'
import type { Database, Db } from '../db/database'
import { openPreference, type Preference } from '../db/preference'
import type { Reads } from '../sharing/reads'
import type { Change } from './versions'

const json = { mode: 'json' } as const

/** Each turn and each saved screen has one row here, under its own id. A trigger deletes the row with its owner. */
export const screens = sqliteTable('screens', {
  id: text().primaryKey(),
  viewState: text('state', json).$type<ScreenState>().notNull(),
  results: text(json).$type<Results>().notNull(),
  /** A turn has none until it is answered. */
  screen: text('spec', json).$type<ScreenSpec>(),
  changes: text(json).$type<Change[]>().notNull().default([]),
})

export const savedScreens = sqliteTable('saved_screens', {
  id: text().primaryKey(),
  turnId: text('turn_id').notNull(),
  savedAt: text('saved_at').notNull(),
  title: text().notNull(),
  /** File names by `posterUrl`. */
  posters: text(json).$type<Record<string, string>>().notNull(),
  /** What the model could read when it wrote the screen, for the consent gate. */
  reads: text(json).$type<Reads>(),
  working: text(json).$type<Working>(),
  /** What a search reads. It is made at the next search after each change. */
  words: text(),
})

/** What to select beside a screen's owner. */
export const screenColumns = {
  screen: screens.screen,
  results: screens.results,
  viewState: screens.viewState,
  changes: screens.changes,
}

/** Tells one version of a screen from the others. */
export const versionName = (id: string, { changes }: { changes: Change[] }): string =>
  `${id}:${changes.at(-1)?.id ?? ''}`

/** Stores each screen whole, over any that has its id. */
export async function putScreens(db: Db, rows: (typeof screens.$inferSelect)[]): Promise<void> {
  await db
    .insert(screens)
    .values(rows)
    .onConflictDoUpdate({
      target: screens.id,
      set: {
        screen: sql`excluded.spec`,
        results: sql`excluded.results`,
        viewState: sql`excluded.state`,
        changes: sql`excluded.changes`,
      },
    })
}

/** The state of each screen that the user has touched since the account was opened. It is ahead of the database. */
export type ViewStates = {
  get: (id: string) => ScreenState | undefined
  /** Shows at once, and rejects if it could not also be stored. */
  set: (id: string, state: ScreenState) => Promise<void>
  subscribe: (listener: () => void) => Unsubscribe
  forget: () => void
}

export function createViewStates(database: Database): ViewStates {
  const { getState, setState, subscribe } = createStore<Record<string, ScreenState>>(() => ({}))
  const unstored = new Set<string>()
  let isStoring = false

  // Changes made during a write share the next one, so dragging a slider builds no backlog.
  async function set(id: string, state: ScreenState): Promise<void> {
    setState({ [id]: state })
    unstored.add(id)
    if (isStoring) return
    isStoring = true
    const failures: unknown[] = []
    for (const next of unstored) {
      unstored.delete(next)
      const latest = getState()[next] ?? {}
      await database.write([], (db) => saveViewState(db, next, latest)).catch((error) => failures.push(error))
    }
    isStoring = false
    if (failures.length > 0) throw failures[0]
  }

  function forget(): void {
    unstored.clear()
    setState({}, true)
  }

  return { get: (id) => getState()[id], set, subscribe, forget }
}

export async function saveViewState(db: Db, id: string, viewState: ScreenState): Promise<void> {
  await db.update(screens).set({ viewState }).where(eq(screens.id, id))
}

/** `key` begins with its screen's id. One started in a thread ends with that thread, even if the screen is saved. */
export type StoredTimer = Timer & { key: string; isInThread?: boolean }

export type TimerStore = Preference<{ timers: StoredTimer[] }>

export const openTimers = (database: Database): Promise<TimerStore> =>
  openPreference<{ timers: StoredTimer[] }>(database, 'timers', { timers: [] })
