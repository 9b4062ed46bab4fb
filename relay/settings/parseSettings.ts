import { type } from 'arktype'
import { existsSync, readFileSync } from 'node:fs'
import { isIPv6 } from 'node:net'
import { parseEnv } from 'node:util'
import { isLoopback, PublicUrl } from './kinds'
import { Settings } from './settings'

type Name = keyof Settings
type Given = Partial<Record<Name, string>>

/** Any setting of a group calls for all that the group `needs`. */
const groups: { needs: Name[]; optional?: Name[] }[] = [
  { needs: ['ALTERNATE_API', 'ALTERNATE_MODEL'], optional: ['ALTERNATE_API_KEY', 'ALTERNATE_BASE_URL'] },
  { needs: ['SEARCH_API'], optional: ['SEARCH_URL', 'SEARCH_API_KEY'] },
  { needs: ['FORECAST_URL', 'GEOCODING_URL'], optional: ['FORECAST_API_KEY'] },
  { needs: ['TLS_CERT_FILE', 'TLS_KEY_FILE'] },
  { needs: ['APPLE_KEY_ID', 'APPLE_KEY_FILE'] },
  { needs: ['APPLE_TEAM_ID'], optional: ['APPLE_KEY_ID', 'APPLE_KEY_FILE'] },
]

/** Describes each setting that is missing only because of another one. */
function missingCompanions(given: Given): string[] {
  const faults: string[] = []
  const need = (name: Name, reason: string): void => {
    if (!given[name]) faults.push(`${name} is missing (${reason})`)
  }

  for (const { needs, optional = [] } of groups) {
    const present = [...needs, ...optional].find((name) => given[name])
    if (present) for (const name of needs) need(name, `it goes with ${present}`)
  }
  for (const role of ['PRIMARY', 'ALTERNATE'] as const) {
    const isUsed = role === 'PRIMARY' || given.ALTERNATE_API
    if (isUsed && !given[`${role}_BASE_URL`]) need(`${role}_API_KEY`, `or set ${role}_BASE_URL to a local server`)
  }
  if (given.SEARCH_API === 'searxng') need('SEARCH_URL', 'SearXNG needs it')
  if (given.SEARCH_API === 'tavily') need('SEARCH_API_KEY', 'Tavily needs it')
  return faults
}

const usualPort = 8080

const urlHost = (host: string): string => (isIPv6(host) ? `[${host}]` : host)

/** Throws one error that names every fault. It quotes no value, since any may be a secret. */
export function parseSettings(given: Record<string, string>): Settings {
  const settings = Settings(given)
  const faults = missingCompanions(given)

  const listening = `http://${urlHost(given.HOST ?? 'localhost')}`
  if (!given.PUBLIC_URL && URL.canParse(listening) && !isLoopback(listening))
    faults.push('PUBLIC_URL is missing (HOST is not loopback)')
  if (!given.SIGN_UP && given.PUBLIC_URL && PublicUrl.allows(given.PUBLIC_URL) && !isLoopback(given.PUBLIC_URL))
    faults.push('SIGN_UP is missing (a public relay must say who may make an account: addresses, @domains or "anyone")')

  if (settings instanceof type.errors || faults.length > 0) {
    const own = (settings instanceof type.errors ? settings.issues : []).map(({ path, expected }) => {
      const name = String(path[0])
      return name in given ? `${name} must be ${expected}` : `${name} is missing`
    })
    const lines = [...own, ...faults].sort().map((fault) => `  ${fault}`)
    throw new Error(['Mend these settings, in the environment or .env (see .env.example):', ...lines].join('\n'))
  }

  const protocol = settings.TLS_CERT_FILE ? 'https:' : 'http:'
  const reached = settings.PUBLIC_URL === undefined ? undefined : new URL(settings.PUBLIC_URL)
  // With no proxy in front, users reach the relay's own port.
  const reachedPort = reached?.protocol === protocol && !settings.TRUST_PROXY && reached.port
  const PORT = settings.PORT ?? Number(reachedPort || usualPort)
  const PUBLIC_URL = (reached ?? new URL(`${protocol}//${urlHost(settings.HOST)}:${PORT}`)).origin
  return { ...settings, PORT, PUBLIC_URL }
}

/** The environment over the `.env` file. A blank value counts as not set, so it can switch off one in the file. */
export function readEnvironment(file: string | URL = '.env', real = process.env): Record<string, string> {
  const fromFile = existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {}
  const entries = Object.entries({ ...fromFile, ...real }).map(([name, value = '']) => [name, value.trim()])
  return Object.fromEntries(entries.filter(([, value]) => value))
}
