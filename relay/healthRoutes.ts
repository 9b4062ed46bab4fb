import type { FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import type { Database } from './database/database'

/** A probe every few seconds would drown the log. */
const quiet = { logLevel: 'warn' } as const

export async function healthRoutes(app: FastifyInstance, { db }: { db: Database }): Promise<void> {
  app.get('/healthz', quiet, async () => ({ status: 'ok' }))
  app.get('/readyz', quiet, async () => {
    await sql`select`.execute(db)
    return { status: 'ok' }
  })
}
