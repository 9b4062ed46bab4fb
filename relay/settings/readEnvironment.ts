import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

/** The environment over the `.env` file. A blank value counts as not set, so it can switch off one in the file. */
export function readEnvironment(file: string | URL = '.env', real = process.env): Record<string, string> {
  const fromFile = existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {}
  const entries = Object.entries({ ...fromFile, ...real }).map(([name, value = '']) => [name, value.trim()])
  return Object.fromEntries(entries.filter(([, value]) => value))
}
