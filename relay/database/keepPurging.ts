import type { FastifyInstance } from 'fastify'
import { now, type Database } from './database'

const everyMs = 5 * 60_000

async function purge(db: Database): Promise<void> {
  for (const table of ['sessions', 'sign_in_codes', 'apple_nonces'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', now).execute()
  await db.deleteFrom('rate_limits').where('expire', '<=', Date.now()).execute()
}

/** Deletes expired rows at start-up and then regularly. It is safe for every relay to do so. */
export function keepPurging(app: FastifyInstance, db: Database): void {
  const run = (): Promise<void> => purge(db).catch((err: unknown) => app.log.warn({ err }, 'purge failed'))
  const timer = setInterval(run, everyMs).unref()
  app.addHook('onReady', run)
  app.addHook('onClose', async () => clearInterval(timer))
}
