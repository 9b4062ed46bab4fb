import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const relayFolder = fileURLToPath(new URL('../../relay', import.meta.url))

/** The production build, in a folder of its own so that it replaces nobody's `dist`. */
export function buildRelay() {
  mkdirSync(join(relayFolder, '.cache'), { recursive: true })
  const file = join(mkdtempSync(join(relayFolder, '.cache', 'build-')), 'main.js')
  execFileSync(process.execPath, [join(relayFolder, 'build.js'), file])
  return { file, remove: () => rmSync(dirname(file), { recursive: true }) }
}
