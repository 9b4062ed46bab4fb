import type { FastifyInstance } from 'fastify'
import { Kysely, PostgresDialect, sql, type Generated, type RawBuilder } from 'kysely'
import type { Pool } from 'pg'

/** All that the relay stores. No column holds a question, a readable answer, an e-mail address or a client's address. */
export type Tables = {
  users: { id: Generated<string>; auth_provider_id: string; apple_token: string | null; created_at: Generated<Date> }
  sessions: { id: Generated<string>; user_id: string; expires_at: Date }
  sign_in_mails: {
    link_hash: string
    email_hash: string
    code_hash: string
    /** A keyed hash of the client, for each code that was tried against this one. */
    guessers: Generated<string[]>
    is_used: Generated<boolean>
    sent_at: Generated<Date>
    expires_at: Date
  }
  token_usage: { spender: string; expires_at: Date; tokens: Generated<string> }
  apple_nonces: { nonce_hash: string; expires_at: Date }
  device_answers: { id_hash: string; sealed: string; expires_at: Date }
  /** `turns/turnStore.ts` has the SQL for this, and for the `turns` and `turn_events` that go with it. */
  turn_ids: { user_id: string; id: string; was_asked: boolean; expires_at: Date }
  referrals: { install_id: string; platform: string | null; code: string | null; created_at: Generated<Date> }
  rate_limits: { key: string; points: number; expire: number }
}

export type Database = Kysely<Tables>

export const database = (pool: Pool): Database => new Kysely({ dialect: new PostgresDialect({ pool }) })

/** Expiry goes by PostgreSQL's clock, which every relay shares. */
export const now = sql<Date>`now()`
export const anHourAgo = sql<Date>`now() - interval '1 hour'`
export const after = (interval: string): RawBuilder<Date> => sql`now() + ${interval}::interval`

const everyMs = 5 * 60_000

async function purge(db: Database): Promise<void> {
  for (const table of ['sessions', 'apple_nonces', 'token_usage', 'device_answers', 'turn_ids'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', now).execute()
  await db.deleteFrom('sign_in_mails').where('expires_at', '<=', now).where('sent_at', '<=', anHourAgo).execute()
  await db.deleteFrom('rate_limits').where('expire', '<=', Date.now()).execute()
}

/** Deletes expired rows at start-up and then regularly. It is safe for every relay to do so. */
export function keepPurging(app: FastifyInstance, db: Database): void {
  const run = (): Promise<void> => purge(db).catch((err: unknown) => app.log.warn({ err }, 'purge failed'))
  const timer = setInterval(run, everyMs).unref()
  app.addHook('onReady', run)
  app.addHook('onClose', async () => clearInterval(timer))
}
