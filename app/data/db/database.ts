import type { SQL } from 'drizzle-orm'
import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type { SqlConnection, SqlValue, Unsubscribe } from '../../ports'
import { migrations } from './migrations'
import { dropOrphanedVersions } from './migrations/createVersions'
import { traceDeletion } from './traceDeletion'

export type Db = SqliteRemoteDatabase

/** What a write changed, so that whatever shows it reads again. An open `thread` does so only after a restore. */
export type Topic = 'records' | 'threads' | 'thread' | 'saved' | 'pins'

/** Work runs one piece at a time, so never call `read` or `write` from inside either: pass `db` along. */
export type Database = {
  read: <Result>(work: (db: Db) => PromiseLike<Result>) => Promise<Result>
  /** One transaction. If it rejects, nothing changed. */
  write: <Result>(topics: Topic[], work: (db: Db) => PromiseLike<Result>) => Promise<Result>
  /** A write that deletes, and so must work on a full disk too. There, `work` runs a second time. */
  erase: Database['write']
  /** Removes deleted text from the versions, the free pages and the log. */
  scrub: () => Promise<void>
  /** Scrubbing rewrites the whole file, so deletions in a row share a later one, and no list or Undo waits for it. */
  scrubSoon: () => void
  /** Settles once all the work asked for so far is over. */
  idle: () => Promise<void>
  onChange: (listener: (topic: Topic) => void) => Unsubscribe
}

/** A newer version of the app wrote the database. */
export class NewerDatabase extends Error {}

/** A phone's SQLite says "database or disk is full". A browser's reports a used-up quota as "disk I/O error". */
export const isOutOfRoom = (error: unknown): boolean =>
  error instanceof Error &&
  (/disk is full|disk I\/O error|QuotaExceeded/.test(String(error)) || isOutOfRoom(error.cause))

const scrubAfterMs = 10_000

export async function openDatabase({ query, withReserve }: SqlConnection): Promise<Database> {
  // There is one connection, so anything that ran during a transaction would become part of it.
  const queue = new Mutex()
  const listeners = new Set<(topic: Topic) => void>()
  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await query(sql, params)
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows }
  })

  // After a full disk SQLite has rolled back already, and refuses to do so again.
  const rollBack = (): Promise<unknown> => query('ROLLBACK').catch(() => {})

  async function inTransaction<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    await query('BEGIN IMMEDIATE')
    try {
      const result = await work()
      await query('COMMIT')
      return result
    } catch (error) {
      await rollBack()
      throw error
    }
  }

  const pragma = async (text: string): Promise<SqlValue | undefined> => (await query(`PRAGMA ${text}`))[0]?.[0]
  const [journalMode, version] = await Promise.all([
    pragma('journal_mode'),
    pragma('user_version').then(Number),
    pragma('foreign_keys = ON'),
    pragma('secure_delete = ON'),
    // A large import or its Undo touches every index all over. With less than 64 MB, the same pages are written many times.
    pragma('cache_size = -65536'),
  ])

  /** In memory, a transaction needs no room and leaves the file alone. It must never commit, since a crash could not be undone. */
  async function keepJournal(where: 'in memory' | 'on disk'): Promise<void> {
    const locking = (await query('PRAGMA locking_mode'))[0]?.[0]
    // Under any other lock, SQLite would delete a browser's blank journal, which a deletion needs.
    await query('PRAGMA locking_mode = EXCLUSIVE')
    await query(`PRAGMA journal_mode = ${where === 'on disk' ? journalMode : 'MEMORY'}`)
    await query(`PRAGMA locking_mode = ${locking}`)
    await query(`PRAGMA cache_spill = ${where === 'on disk' ? 'ON' : 'OFF'}`)
  }

  async function evenWithNoRoom<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work()
    } catch (error) {
      if (!isOutOfRoom(error) || !withReserve) throw error
      return withReserve(work)
    }
  }

  if (version > migrations.length) throw new NewerDatabase('A newer version of the app wrote this database.')

  async function migrate(): Promise<void> {
    for (const step of migrations.slice(version).flat()) await (typeof step === 'string' ? query(step) : step(query))
    await query(`PRAGMA user_version = ${migrations.length}`)
  }

  /**
   * All pending migrations are stored, or none. With no room they run in a transaction that stays open, in memory,
   * so that the data can be read and backed up. Each write then tries to store them first.
   */
  let isUpgradeUnstored = false
  async function upgrade(): Promise<void> {
    if (isUpgradeUnstored) {
      await rollBack()
      await keepJournal('on disk')
    }
    try {
      await inTransaction(migrate)
      isUpgradeUnstored = false
    } catch (error) {
      if (version === 0 || !isOutOfRoom(error)) throw error
      await keepJournal('in memory')
      await query('BEGIN')
      await migrate().catch(async (failure: unknown) => {
        await rollBack()
        throw failure
      })
      isUpgradeUnstored = true
    }
  }
  if (version < migrations.length) await upgrade()

  /** The stored tables need no more room than they have, and the deletion may make enough for the upgrade. */
  async function eraseBeforeUpgrade<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    let isUnchanged = false
    try {
      const { result, repeat } = await traceDeletion(query, work)
      isUnchanged = !repeat
      if (!repeat) return result
      await rollBack()
      await keepJournal('on disk')
      await evenWithNoRoom(() => inTransaction(repeat))
      return result
    } finally {
      if (!isUnchanged) await upgrade()
    }
  }

  async function change<Result>(
    topics: Topic[],
    work: () => Promise<Result>,
    beforeUpgrade = (): Promise<Result> => Promise.reject(new Error('The disk is full')),
  ): Promise<Result> {
    const result = await queue.runExclusive(async () => {
      if (isUpgradeUnstored) await upgrade()
      return isUpgradeUnstored ? beforeUpgrade() : work()
    })
    for (const topic of topics) listeners.forEach((listener) => listener(topic))
    return result
  }

  async function rewrite(): Promise<void> {
    for (const step of [dropOrphanedVersions, 'VACUUM'])
      await evenWithNoRoom(() => query(step)).catch((error: unknown) => {
        // The rows are gone, and `secure_delete` has blanked them, so the deletion has not failed.
        if (!isOutOfRoom(error)) throw error
      })
    await query('PRAGMA wal_checkpoint(TRUNCATE)')
  }

  const scrub = (): Promise<void> => change([], rewrite, async () => {})
  let pendingScrub: ReturnType<typeof setTimeout> | undefined

  return {
    read: (work) => queue.runExclusive(async () => work(db)),
    write: (topics, work) => change(topics, () => inTransaction(() => work(db))),
    erase: (topics, work) =>
      change(
        topics,
        () => evenWithNoRoom(() => inTransaction(() => work(db))),
        () => eraseBeforeUpgrade(() => work(db)),
      ),
    scrub,
    scrubSoon() {
      clearTimeout(pendingScrub)
      // SQLite has overwritten the rows themselves already. Only stray copies wait for the next scrub if this one fails.
      pendingScrub = setTimeout(() => scrub().catch(() => {}), scrubAfterMs)
    },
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

/** Runs a query that gives one JSON array. Thousands of rows cross from the database much faster as one text. */
export const readJson = async <Row>(db: Db, query: SQL): Promise<Row[]> =>
  JSON.parse((await db.get<[string]>(query))[0])
