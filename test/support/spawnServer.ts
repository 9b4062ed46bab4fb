import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { dirname } from 'node:path'
import { freePort } from './freePort'

/** Runs a server, such as a built relay, with these settings and no others. Rejects with its output if it does not start. */
export async function spawnServer(file: string, settings: Record<string, string>) {
  const port = await freePort()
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
