import type { FastifyInstance } from 'fastify'
import { portsFrom } from './adapters/portsFrom'
import { postgresPool } from './adapters/postgresPool'
import { prometheusMetrics } from './adapters/prometheusMetrics'
import { createRelay, type RelayOptions } from './createRelay'
import { migrate } from './database/migrate'
import { optionsFrom } from './settings/optionsFrom'
import type { Settings } from './settings/settings'

async function migrateDatabase(url: string): Promise<void> {
  const pool = postgresPool(url, { timeoutMs: 0 })
  try {
    await migrate(pool)
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw new Error(`The database at DATABASE_URL cannot be used: ${message || code}`)
  } finally {
    await pool.end()
  }
}

/** What every entry point shares: migrates, and builds the relay that the settings describe, ready to listen. */
export async function openRelay(settings: Settings, own: Partial<RelayOptions> = {}): Promise<FastifyInstance> {
  await migrateDatabase(settings.DATABASE_URL)
  const { ports, close } = await portsFrom(settings)
  const { METRICS_HOST: host, METRICS_PORT: port } = settings
  const metrics = port === undefined ? undefined : await prometheusMetrics({ host, port })

  return createRelay({
    ...optionsFrom(settings),
    ...ports,
    metrics,
    onClosed: async () => void (await Promise.all([close(), metrics?.close()])),
    ...own,
  })
}
