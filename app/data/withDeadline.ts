/** Aborts the signal when the time is up, and leaves no timer behind. */
export async function withDeadline<Result>(
  milliseconds: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), milliseconds)
  return work(deadline.signal).finally(() => clearTimeout(timer))
}
