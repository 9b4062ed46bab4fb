import { useSyncExternalStore } from 'react'
import type { Host } from './host'

type Shape<State> = { allows: (stored: unknown) => stored is State }

/** Like `useState`, but stored beside the screen. Every key is optional, and state of another shape is ignored. */
export function useViewState<State extends object>(
  { viewState }: Host,
  id: string,
  shape: Shape<State>,
): [Partial<State>, (change: Partial<State>) => void] {
  const read = (stored: unknown): Partial<State> => (shape.allows(stored) ? stored : {})
  const stored = useSyncExternalStore(viewState.subscribe, () => viewState.get(id))
  return [read(stored), (change) => viewState.set(id, { ...read(viewState.get(id)), ...change })]
}
