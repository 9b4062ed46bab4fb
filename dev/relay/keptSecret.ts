import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'

const file = new URL('../../.cache/dev-session-secret', import.meta.url)

/** Made once for this checkout, so that sessions survive a restart and nobody else can sign one. */
export function keptSecret(): string {
  if (!existsSync(file)) {
    mkdirSync(new URL('.', file), { recursive: true })
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 })
  }
  return readFileSync(file, 'utf8')
}
