import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js'
import { isUtf8 } from 'node:buffer'
import { fork } from 'node:child_process'
import { createRequire } from 'node:module'
import PQueue from 'p-queue'
import type { Extracted, ExtractText, RawDocument } from '../../tools/ports'

const defaultLimits = {
  timeMs: 20_000,
  memoryBytes: 320 * 1024 * 1024,
  // Reading stops at either of these, which are more than a model is given.
  characters: 1_000_000,
  pages: 2000,
  workers: 3,
  waiting: 64,
}

export type Job = RawDocument & { limits: typeof defaultLimits }
type Result = Awaited<ReturnType<ExtractText>>

function readPlainText({ bytes, charset = '', limits }: Job): Result {
  const text = legacyHookDecode(bytes, normalizeEncoding(charset) ?? 'utf-8')
  if (text.includes('\0') || (text.includes('\uFFFD') && !isUtf8(bytes))) return { fault: 'not_text' }
  return { unit: 'character', total: text.length, parts: [text.slice(0, limits.characters)], scanned: [] }
}

const readInWorker = (job: Job, signal: AbortSignal): Promise<Result> =>
  new Promise((resolve) => {
    // Resolved through the package's `imports`, so that it is the same from the source and from the bundle.
    const worker = fork(createRequire(import.meta.url).resolve('#reading-worker'), {
      serialization: 'advanced',
      // A parser's warnings may quote the file.
      stdio: 'ignore',
      env: {},
      execArgv: ['--disallow-code-generation-from-strings'],
      killSignal: 'SIGKILL',
      signal,
    })
    worker.once('message', (result: Result) => {
      resolve(result)
      worker.kill('SIGKILL')
    })
    worker.on('error', () => resolve({ fault: 'unavailable' }))
    worker.once('close', (_code, killedBy) => resolve({ fault: killedBy ? 'too_complex' : 'unavailable' }))
    worker.send(job)
  })

function unlessBlank(document: Extracted): Result {
  const { parts, scanned } = document
  const hasText = parts.some((part, i) => part.trim() !== '' && !scanned.includes(i + 1))
  return hasText ? document : { fault: scanned.length > 0 ? 'scanned' : 'empty' }
}

export function textExtractor(overrides: Partial<typeof defaultLimits> = {}): ExtractText {
  const limits = { ...defaultLimits, ...overrides }
  const queue = new PQueue({ concurrency: limits.workers })

  async function read(job: Job, signal: AbortSignal): Promise<Result> {
    if (job.bytes.length === 0) return { fault: 'empty' }
    if (job.format === 'text') return readPlainText(job)
    if (queue.size >= limits.waiting) return { fault: 'unavailable' }
    return queue.add(() => readInWorker(job, signal), { signal, throwOnTimeout: true })
  }

  return async (document, { signal }) => {
    const result = await read({ ...document, limits }, signal)
    signal.throwIfAborted()
    return 'fault' in result ? result : unlessBlank(result)
  }
}
