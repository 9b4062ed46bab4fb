import { Piscina } from 'piscina'

export type LazyThread<Job, Result> = {
  isRunning: () => boolean
  /** Rejects if the thread cannot start. Aborting a job kills the thread, and the next job starts another. */
  run: (job: Job, signal?: AbortSignal) => Promise<Result>
}

const idleMs = 10 * 60_000

/** One thread for a large library, which then holds up no stream, and takes memory only while it is in use. */
export function lazyThread<Job, Result>(filename: string): LazyThread<Job, Result> {
  const waiting = new Set<(error: unknown) => void>()
  let pool: Piscina<Job, Result> | undefined

  const open = (): Piscina<Job, Result> =>
    new Piscina<Job, Result>({
      filename,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: idleMs,
      resourceLimits: { maxOldGenerationSizeMb: 384 },
      recordTiming: false,
      env: {},
      execArgv: [],
    }).on('error', giveUp)

  /** Piscina leaves jobs queued for ever behind a thread that died as it started. */
  function giveUp(error: unknown): void {
    for (const reject of waiting) reject(error)
    void pool?.destroy()
    pool = undefined
  }

  return {
    isRunning: () => Boolean(pool?.threads.length),
    run: (job, signal) =>
      new Promise((resolve, reject) => {
        pool ??= open()
        waiting.add(reject)
        void pool
          .run(job, { signal })
          .then(resolve, reject)
          .finally(() => waiting.delete(reject))
      }),
  }
}
