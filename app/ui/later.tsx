import {
  Children,
  lazy,
  startTransition,
  Suspense,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { ErrorBoundary } from 'react-error-boundary'

/** Changes state once what is on its way has been painted, in a render that gives way to a touch. */
export function afterPaint(change: () => void): () => void {
  const frame = requestAnimationFrame(() => startTransition(change))
  return () => cancelAnimationFrame(frame)
}

/**
 * Draws its `first` children at once, and `step` more after each paint. Once all are drawn, so is any that is added.
 * Those that come first must fill a tall phone, so that nothing in view moves.
 */
export function Gradual({
  first,
  step = first,
  children,
}: PropsWithChildren<{ first: number; step?: number }>): ReactNode {
  const all = Children.toArray(children)
  const total = all.length
  const [most, setMost] = useState(total <= first ? Infinity : first)
  useEffect(
    () => (most < total ? afterPaint(() => setMost(most + step < total ? most + step : Infinity)) : undefined),
    [most, total, step],
  )
  return all.slice(0, most)
}

/** Safari has no `requestIdleCallback`. */
const whenIdle = (job: () => void): unknown =>
  typeof requestIdleCallback === 'function' ? requestIdleCallback(job) : setTimeout(job, 50)

/** By then the first screen has read what it shows. */
const settledMs = 1000
const waiting = new Set<() => unknown>()
let isWorking = false

function work(): void {
  const [job] = waiting
  isWorking = job !== undefined
  if (!job) return
  waiting.delete(job)
  whenIdle(work)
  job()
}

/** Does each job in an idle moment of its own, after those that wait already. Gives the function that drops the rest. */
export function whileIdle(jobs: (() => unknown)[]): () => void {
  const timer = setTimeout(() => {
    jobs.forEach((job) => waiting.add(job))
    if (!isWorking) whenIdle(work)
    isWorking = true
  }, settledMs)
  return () => {
    clearTimeout(timer)
    jobs.forEach((job) => waiting.delete(job))
  }
}

/** React renders what stands before this in a `Suspense`, and then mounts none of it. */
const Unready = lazy<() => null>(() => new Promise(() => {}))

function Over({ onOver }: { onOver: () => void }): null {
  useLayoutEffect(onOver, [onOver])
  return null
}

/**
 * Renders each child once while the app is idle, and throws the result away, so no view or effect comes of it.
 * Code takes two or three times as long on its first run, and this spares the user that run.
 */
export function Rehearsal({ children }: { children: ReactNode }): ReactNode {
  const scenes = Children.toArray(children)
  const { length } = scenes
  const [at, setAt] = useState<number>()
  useEffect(() => whileIdle(Array.from({ length }, (_, i) => () => startTransition(() => setAt(i)))), [length])
  if (at === undefined) return null
  return (
    <ErrorBoundary key={at} fallback={null}>
      <Suspense fallback={<Over onOver={() => setAt(undefined)} />}>
        {scenes[at]}
        <Unready />
      </Suspense>
    </ErrorBoundary>
  )
}
