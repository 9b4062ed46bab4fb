import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { setTimeout } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
const quietly = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }

/** Runs Metro for as long as this process lives, and resolves once the browser's scripts are built. */
export async function startMetro(url: URL, { lan = false }): Promise<void> {
  const metro = spawn(
    process.execPath,
    [expo, 'start', '--dev-client', '--port', url.port, lan ? '--lan' : '--localhost'],
    {
      cwd: fileURLToPath(new URL('..', import.meta.url)),
      env: { ...process.env, ...quietly },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  )
  process.once('exit', () => metro.kill())
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit())
  metro.once('exit', (code) => process.exit(code ?? 1))

  // Its greeting names its own address, where the app has no relay.
  metro.stdout.resume()
  const bundle = /<script src="([^"]+)"/.exec(await firstPage(url))?.[1] ?? ''
  await buildAll(bundle, url)
  metro.stdout.pipe(process.stdout)
}

/** Metro builds a lazy script when it is first fetched, which would leave the page blank for a minute after sign-in. */
async function buildAll(entry: string, metro: URL): Promise<void> {
  const scripts = new Set([entry])
  for (const script of scripts) {
    const code = await (await fetch(new URL(script, metro))).text()
    for (const [lazy] of code.matchAll(/(?<=")\/app\/[\w/]+\.bundle\?[^"]+/g)) scripts.add(lazy)
  }
}

async function firstPage(url: URL): Promise<string> {
  for (;;) {
    const page = await fetch(url).catch(() => setTimeout(250))
    if (page) return page.text()
  }
}
