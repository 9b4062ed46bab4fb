import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import { expoEnvironment } from '../../support/expoEnvironment'
import { webRoots } from './webRoots'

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
  rmSync(webRoots[name], { recursive: true, force: true })
  execFileSync('npm', [...command, '--output-dir', webRoots[name]], {
    env: expoEnvironment(name === 'dev' ? { ...services, REUSE_APP_BUILD: '1' } : {}),
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  })
  console.log(`Built the ${name} entry for the web`)
}
