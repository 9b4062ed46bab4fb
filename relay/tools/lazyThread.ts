import { Piscina } from 'piscina'

export type LazyThread<Job, Result> = {
  isRunning: () => boolean
  /** Rejects if the thread cannot start. Aborting a job kills the thread, and the next job starts another. */
  run: (job: Job, signal?: AbortSignal) => Promise<Result>
}

const idleMs = 10 * 60_000

/** One thread for a large library, which then holds up no stream, and takes memory only while it is in use. */
export function lazyThread<Job, Result>(filename: string): LazyThread<Job, Result> {
  type Pool = { piscina: Piscina<Job, Result>; waiting: Set<(error: unknown) => void> }
  let current: Pool | undefined

  function open(): Pool {
    const piscina = new Piscina<Job, Result>({
      filename,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: idleMs,
      resourceLimits: { maxOldGenerationSizeMb: 384 },
      recordTiming: false,
      env: {},
      execArgv: [],
    })
    const pool: Pool = { piscina, waiting: new Set() }
    // Piscina leaves jobs queued for ever behind a thread that died as it started.
    piscina.on('error', (error: unknown) => {
      for (const reject of pool.waiting) reject(error)
      void piscina.destroy()
      if (current === pool) current = undefined
    })
    return pool
  }

  return {
    isRunning: () => Boolean(current?.piscina.threads.length),
    run: (job, signal) =>
      new Promise((resolve, reject) => {
        const pool = (current ??= open())
        pool.waiting.add(reject)
        void pool.piscina
          .run(job, { signal })
          .finally(() => {
            pool.waiting.delete(reject)
            // A thread that is being killed may still run out of memory, and that error must not reach the next job.
            if (signal?.aborted && current === pool) current = undefined
          })
          .then(resolve, reject)
      }),
  }
}
