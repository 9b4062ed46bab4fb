import { Children, lazy, startTransition, Suspense, useEffect, useLayoutEffect, useState, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { whileIdle } from './later'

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
