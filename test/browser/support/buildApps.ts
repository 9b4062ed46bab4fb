import { execFileSync } from 'node:child_process'
import { webRoots } from './webRoots'

const withoutSettings = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'))
const env = { ...Object.fromEntries(withoutSettings), EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

const commands = {
  app: ['run', 'build', '--workspace', 'app', '--'],
  dev: ['exec', '--workspace', 'dev', '--', 'expo', 'export', '--platform', 'web'],
}

const wanted = process.argv.slice(2)
for (const [name, command] of Object.entries(commands)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue
  execFileSync('npm', [...command, '--output-dir', webRoots[name]], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  })
  console.log(`Built the ${name} entry for the web`)
}
