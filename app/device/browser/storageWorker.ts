import initSqlite, { type Database, type SAHPoolUtil, type Sqlite3Static } from '@sqlite.org/sqlite-wasm'
import type { SqlValue } from '../../ports'
import { renewJournal } from './keptJournal'

// SQLite reads `import.meta.url`, which Expo provides only to the page.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } })
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro gives an asset's address this way.
const wasmUrl: string = require('@sqlite.org/sqlite-wasm/sqlite3.wasm')
const load: (options: { locateFile: () => string }) => Promise<Sqlite3Static> = initSqlite

let sqlite: Sqlite3Static | undefined
const databases = new Map<string, Database>()

const poolOptions = {
  // It names the folder that holds every account's database, so it must never change.
  name: 'opsqlite-opfs-sahpool',
  // By default, a start that finds a file still held by the page before deletes all of them.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
}

let loading: Promise<Sqlite3Static> | undefined

async function loaded(): Promise<Sqlite3Static> {
  sqlite ??= await (loading ??= load({ locateFile: () => wasmUrl }).finally(() => (loading = undefined)))
  return sqlite
}

async function openPool(): Promise<SAHPoolUtil> {
  const { installOpfsSAHPoolVfs } = await loaded()
  return installOpfsSAHPoolVfs(poolOptions).catch((error: Error) => {
    if (error.name !== 'QuotaExceededError') throw error
    skipTrialFile()
    return installOpfsSAHPoolVfs(poolOptions)
  })
}

/**
 * At each start SQLite tests the browser by making a file, and has no option not to. With no quota left, that would
 * lock the user out. A browser that holds a database has passed the test before.
 */
function skipTrialFile(): void {
  const isTrial = (name: string): boolean => name.startsWith('.opfs-sahpool-sync-check-')
  const trial = { createSyncAccessHandle: () => ({ close() {} }) }
  const { getFileHandle, removeEntry } = FileSystemDirectoryHandle.prototype
  Object.assign(FileSystemDirectoryHandle.prototype, {
    getFileHandle(name: string, options?: FileSystemGetFileOptions) {
      return isTrial(name) ? trial : getFileHandle.call(this, name, options)
    },
    removeEntry(name: string, options?: FileSystemRemoveOptions) {
      return isTrial(name) ? undefined : removeEntry.call(this, name, options)
    },
  })
}

/** TypeScript's library for pages leaves out what only workers have. */
type WorkerFile = FileSystemFileHandle & {
  createSyncAccessHandle: () => Promise<{
    truncate: (size: number) => void
    write: (bytes: Uint8Array) => number
    flush: () => void
    close: () => void
  }>
}

/** A `dbId` is the database's path in the pool. */
const jobs = {
  load: async (): Promise<void> => void (await loaded()),

  async open({ dbId }: { dbId: string }): Promise<void> {
    const pool = await openPool()
    // The pool never grows by itself, and each account keeps a file for its database and one for its journal.
    const missing = [dbId, `${dbId}-journal`].filter((path) => !pool.getFileNames().includes(path))
    await pool.reserveMinimumCapacity(pool.getFileCount() + missing.length).catch((error: unknown) => {
      // Without a journal a database can still be read.
      if (missing.includes(dbId)) throw error
    })
    databases.set(dbId, new pool.OpfsSAHPoolDb(dbId))
  },

  async query({ dbId, sql, bind }: { dbId: string; sql: string; bind?: SqlValue[] }): Promise<SqlValue[][]> {
    const database = databases.get(dbId)
    if (!sqlite || !database) throw new Error('The database is closed')
    // The app binds no blobs, so it reads none.
    const rows = database.exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' }) as SqlValue[][]
    if (sql === 'COMMIT' || sql === 'VACUUM') renewJournal(sqlite, database)
    return rows
  },

  async close({ dbId, erase }: { dbId: string; erase?: boolean }): Promise<void> {
    databases.get(dbId)?.close()
    databases.delete(dbId)
    if (erase) for (const path of [`${dbId}-journal`, dbId]) (await openPool()).unlink(path)
  },

  /** Safari before 26 can write a file only from a worker, and cannot post a folder's handle to it. */
  async write({ folder, name, bytes }: { folder: string; name: string; bytes: Uint8Array }): Promise<void> {
    const parent = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder)
    const file = await ((await parent.getFileHandle(name, { create: true })) as WorkerFile).createSyncAccessHandle()
    try {
      file.truncate(bytes.length)
      if (file.write(bytes) !== bytes.length) throw new DOMException('The disk is full', 'QuotaExceededError')
      file.flush()
      file.close()
    } catch (error) {
      file.close()
      await parent.removeEntry(name)
      throw error
    }
  },
}

export type Jobs = typeof jobs
export type Reply = { id: number; result?: unknown; failure?: Pick<Error, 'name' | 'message'> }

addEventListener('message', ({ data: { id, type, payload } }: MessageEvent) => {
  jobs[type as keyof Jobs](payload).then(
    (result) => postMessage({ id, result } satisfies Reply),
    ({ name, message }: Error) => postMessage({ id, failure: { name, message } } satisfies Reply),
  )
})
