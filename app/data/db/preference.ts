import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Database, Db } from './database'

const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).$type<object>().notNull(),
})

/** A small object that lives in memory and survives restarts. In a component, read it with zustand's `useStore`. */
export type Preference<Value> = Omit<StoreApi<Value>, 'setState'> & {
  /** Takes effect at once, and rejects if it could not also be stored. A deletion passes `erase`. */
  update: (change: Partial<Value>, how?: 'erase') => Promise<void>
  /** Stores a change as part of a larger transaction. Call the result once that is committed. */
  stage: (db: Db, change: Partial<Value>) => Promise<() => void>
}

const reading = new WeakMap<Database, Promise<(typeof preferences.$inferSelect)[]>>()

/** Preferences that are opened together share one read. */
function readAll(database: Database): Promise<(typeof preferences.$inferSelect)[]> {
  const rows =
    reading.get(database) ??
    database.read((db) => {
      reading.delete(database)
      return db.select().from(preferences)
    })
  reading.set(database, rows)
  return rows
}

export async function openPreference<Value extends object>(
  database: Database,
  key: string,
  initial: Value,
): Promise<Preference<Value>> {
  const stored = (await readAll(database)).find((row) => row.key === key)
  const { setState, ...store } = createStore<Value>(() => ({ ...initial, ...stored?.value }))
  // Changes made while a write waits its turn share that write, so typing never builds a backlog.
  let waiting: Promise<void> | undefined

  async function put(db: Db, value: Value): Promise<void> {
    await db.insert(preferences).values({ key, value }).onConflictDoUpdate({ target: preferences.key, set: { value } })
  }

  function persist(how: 'write' | 'erase'): Promise<void> {
    const write = database[how]([], async (db) => {
      waiting = undefined
      await put(db, store.getState())
    }).finally(() => {
      if (waiting === write) waiting = undefined
    })
    return write
  }

  return {
    ...store,
    async stage(db, change) {
      await put(db, { ...store.getState(), ...change })
      return () => setState(change)
    },
    update(change, how) {
      setState(change)
      return how ? persist(how) : (waiting ??= persist('write'))
    },
  }
}
