import type { FastifyInstance } from 'fastify'
import { readFileSync } from 'node:fs'
import { portsFrom } from './adapters/portsFrom'
import { postgresPool } from './adapters/postgresPool'
import { prometheusMetrics } from './adapters/prometheusMetrics'
import { createRelay, type RelayOptions, type RelayPorts } from './createRelay'
import { migrate } from './database/migrate'
import type { Settings } from './settings/settings'

const defaultPostHog = 'https://us.i.posthog.com'

/** A tile address may spread over subdomains: `https://{s}.tiles.example/{z}/{x}/{y}.png`. */
const originOf = (url?: string): string | undefined => url && new URL(url).origin.replace(/\/\/[^.]*\{s\}[^.]*/, '//*')

export function optionsFrom(settings: Settings): Omit<RelayOptions, keyof RelayPorts> {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings
  return {
    publicUrl: settings.PUBLIC_URL,
    sessionSecret: settings.SESSION_SECRET,
    // Only a relay on loopback starts without it.
    signUp: settings.SIGN_UP ?? 'anyone',
    tls: cert && key ? { cert: readFileSync(cert), key: readFileSync(key) } : undefined,
    trustProxy: settings.TRUST_PROXY,
    privacyUrl: settings.PRIVACY_URL,
    log: { level: settings.LOG_LEVEL },
    outsideOrigins: {
      tiles: originOf(settings.EXPO_PUBLIC_TILE_URL),
      analytics: originOf(settings.EXPO_PUBLIC_POSTHOG_HOST ?? (settings.EXPO_PUBLIC_POSTHOG_KEY && defaultPostHog)),
    },
    phoneApp: {
      id: settings.EXPO_PUBLIC_APP_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidFingerprints: settings.ANDROID_FINGERPRINTS,
    },
    limits: {
      asksPerMinute: settings.ASKS_PER_MINUTE,
      asksPerDay: settings.ASKS_PER_DAY,
      asksAtOnce: settings.ASKS_AT_ONCE,
      tokensPerDay: settings.TOKENS_PER_DAY,
      silenceSeconds: settings.SILENCE_SECONDS,
      turnSeconds: settings.TURN_SECONDS,
      mailsPerAddress: settings.MAILS_PER_ADDRESS,
      mailsPerClient: settings.MAILS_PER_CLIENT,
      attemptsPerAddress: settings.ATTEMPTS_PER_ADDRESS,
      attemptsPerClient: settings.ATTEMPTS_PER_CLIENT,
      forecastsPerAccount: settings.FORECASTS_PER_ACCOUNT,
      referralsPerClient: settings.REFERRALS_PER_CLIENT,
      bodyMemoryMb: settings.BODY_MEMORY_MB,
    },
  }
}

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
