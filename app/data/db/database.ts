import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type { SqlConnection, SqlValue, Unsubscribe } from '../../ports'
import { migrations } from './migrations'

export type Db = SqliteRemoteDatabase

/** What a write changed, so that whatever shows it reads again. */
export type Topic = 'records' | 'threads' | 'saved'

/** Work runs one piece at a time, so never call `read` or `write` from inside either: pass `db` along. */
export type Database = {
  read: <Result>(work: (db: Db) => PromiseLike<Result>) => Promise<Result>
  /** One transaction. If it rejects, nothing changed. */
  write: <Result>(topics: Topic[], work: (db: Db) => PromiseLike<Result>) => Promise<Result>
  /** Removes deleted text from the free pages and the log. */
  scrub: () => Promise<void>
  /** Settles once all the work asked for so far is over. */
  idle: () => Promise<void>
  onChange: (listener: (topic: Topic) => void) => Unsubscribe
}

export async function openDatabase({ query }: SqlConnection): Promise<Database> {
  // There is one connection, so anything that ran during a transaction would become part of it.
  const queue = new Mutex()
  const listeners = new Set<(topic: Topic) => void>()
  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await query(sql, params)
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows }
  })

  async function inTransaction<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    await query('BEGIN IMMEDIATE')
    try {
      const result = await work()
      await query('COMMIT')
      return result
    } catch (error) {
      // After a full disk SQLite has rolled back already, and refuses to do so again.
      await query('ROLLBACK').catch(() => {})
      throw error
    }
  }

  await query('PRAGMA foreign_keys = ON')
  await query('PRAGMA secure_delete = ON')
  const version = Number((await query('PRAGMA user_version'))[0]?.[0])
  if (version > migrations.length) throw new Error('A newer version of the app wrote this database.')
  for (const [done, steps] of migrations.slice(version).entries()) {
    await inTransaction(async () => {
      for (const step of steps) await (typeof step === 'string' ? query(step) : step(query))
      await query(`PRAGMA user_version = ${version + done + 1}`)
    })
  }

  return {
    read: (work) => queue.runExclusive(async () => work(db)),
    async write(topics, work) {
      const result = await queue.runExclusive(() => inTransaction(() => work(db)))
      for (const topic of topics) listeners.forEach((listener) => listener(topic))
      return result
    },
    scrub: () =>
      queue.runExclusive(async () => {
        await query('VACUUM')
        await query('PRAGMA wal_checkpoint(TRUNCATE)')
      }),
    idle: () => queue.runExclusive(() => {}),
    onChange(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** Hands over page after page, each read from where the last one ended. */
export async function eachPage<Row>(
  read: (last?: Row) => PromiseLike<Row[]>,
  take: (rows: Row[]) => unknown,
): Promise<void> {
  for (let rows = await read(); rows.length > 0; rows = await read(rows.at(-1))) await take(rows)
}
