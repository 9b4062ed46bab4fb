import getPort from 'get-port'
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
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

/** Runs a built relay with these settings and no others. Rejects with its output if it does not start. */
export async function spawnRelay(file: string, settings: Record<string, string>) {
  const port = await getPort({ host: '127.0.0.1' })
  const child = spawn(process.execPath, [file], { cwd: dirname(file), env: { PORT: String(port), ...settings } })
  const exited = once(child, 'close').then(([code]) => code as number | null)
  let output = ''

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (data: Buffer) => {
        output += data
        if (data.includes('listening')) resolve()
      })
    void exited.then((code) => reject(new Error(`Exit ${code}: ${output}`)))
  })

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal)
      return exited
    },
  }
}
