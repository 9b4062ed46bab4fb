import initSqlite from '@sqlite.org/sqlite-wasm'
import type { AccountStorage, SqlValue } from '../../app/ports'

const sqlite = initSqlite()

/** An account's storage on the SQLite build that the browser runs, with everything in memory. */
export async function memoryStorage(): Promise<AccountStorage> {
  const database = new (await sqlite).oo1.DB(':memory:')
  const files = new Map<string, Uint8Array>()

  return {
    sql: {
      query: async (sql, bind) =>
        database.exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' }) as SqlValue[][],
    },
    files: {
      write: async (name, bytes) => void files.set(name, Uint8Array.from(bytes)),
      read: async (name) => files.get(name),
      uri: async (name) => (files.has(name) ? `memory:///${name}` : undefined),
      list: async () => [...files.keys()],
      remove: async (name) => void files.delete(name),
    },
    close: async () => database.close(),
    async erase() {
      database.close()
      files.clear()
    },
  }
}
