import { Migrator, sql, type Migration } from 'kysely'
import type { Pool } from 'pg'
import { database } from './database'
import { migrations } from './migrations'

const toMigration = (script: string): Migration => ({ up: async (db) => void (await sql.raw(script).execute(db)) })

/** Runs in one transaction under a lock, so any number of relays may start at once. */
export async function migrate(pool: Pool): Promise<void> {
  const all = Object.fromEntries(Object.entries(migrations).map(([name, script]) => [name, toMigration(script)]))
  const migrator = new Migrator({ db: database(pool), provider: { getMigrations: async () => all } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
