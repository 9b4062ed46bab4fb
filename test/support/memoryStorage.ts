import initSqlite from '@sqlite.org/sqlite-wasm'
import type { AccountStorage, SqlValue } from '../../app/ports'

const sqlite = initSqlite()

/** An account's storage in memory, on the SQLite build that the browser runs: empty, or a copy of a database file. */
export async function memoryStorage(file?: Uint8Array): Promise<AccountStorage> {
  const { oo1, capi, wasm } = await sqlite
  const database = new oo1.DB(':memory:')
  if (file) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(Uint8Array.from(file)),
        file.length,
        file.length,
        flags,
      ),
    )
  }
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
