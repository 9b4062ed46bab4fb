import { execFileSync } from 'node:child_process'
import { webRoots } from './webRoots'

const withoutSettings = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'))
const env = { ...Object.fromEntries(withoutSettings), EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

const commands = {
  app: ['run', 'build', '--workspace', 'app', '--', '--uncompressed'],
  dev: ['exec', '--workspace', 'dev', '--', 'expo', 'export', '--platform', 'web'],
}

/** The dev build has PostHog and map tiles on the page's own origin, where a test that wants them routes them. */
const services = {
  EXPO_PUBLIC_POSTHOG_KEY: 'phc_test',
  EXPO_PUBLIC_POSTHOG_HOST: '/posthog',
  EXPO_PUBLIC_TILE_URL: '/tiles/{z}/{x}/{y}.png',
}

const wanted = process.argv.slice(2)
for (const [name, command] of Object.entries(commands)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue
  execFileSync('npm', [...command, '--output-dir', webRoots[name]], {
    env: { ...env, ...(name === 'dev' && services) },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  })
  console.log(`Built the ${name} entry for the web`)
}
