import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'
import { expoEnvironment } from '../support/expoEnvironment'

export const appFolder = fileURLToPath(new URL('../../app', import.meta.url))

const cli = createRequire(import.meta.url).resolve('expo/bin/cli')

export function runExpo(cwd: string, ...command: string[]) {
  execFileSync(process.execPath, [cli, ...command], {
    cwd,
    env: expoEnvironment({ CI: '1', EXPO_PUBLIC_RELAY_URL: 'https://relay.example' }),
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  })
}
