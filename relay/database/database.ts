import { Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely'
import type { Pool } from 'pg'
import type { Tables } from './tables'

export type Database = Kysely<Tables>

export const database = (pool: Pool): Database => new Kysely({ dialect: new PostgresDialect({ pool }) })

/** Expiry goes by PostgreSQL's clock, which every relay shares. */
export const now = sql<Date>`now()`
export const after = (interval: string): RawBuilder<Date> => sql`now() + ${interval}::interval`
