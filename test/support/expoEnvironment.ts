import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const withoutSettings = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'))

/** Runs Expo's commands with none of the user's settings, and with no network. */
export const expoEnvironment = (settings: Record<string, string> = {}) => ({
  ...Object.fromEntries(withoutSettings),
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...settings,
})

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
