import { type } from 'arktype'
import { isIPv6 } from 'node:net'
import { isLoopback } from '../http/isLoopback'
import { PublicUrl } from './kinds'
import { missingCompanions } from './missingCompanions'
import { Settings } from './settings'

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
