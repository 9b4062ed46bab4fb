import { useSyncExternalStore } from 'react'
import type { Host } from './host'

type Shape<State> = { allows: (stored: unknown) => stored is State }

const inShape = <State>(stored: unknown, shape: Shape<State>): Partial<State> => (shape.allows(stored) ? stored : {})

export const readViewState = <State extends object>(
  host: Pick<Host, 'viewState'>,
  id: string,
  shape: Shape<State>,
): Partial<State> => inShape(host.viewState.get(id), shape)

/** Like `useState`, but stored beside the screen. Every key is optional, and state of another shape is ignored. */
export function useViewState<State extends object>(
  host: Host,
  id: string,
  shape: Shape<State>,
): [Partial<State>, (change: Partial<State>) => void] {
  const { viewState } = host
  const stored = useSyncExternalStore(viewState.subscribe, () => viewState.get(id))
  return [inShape(stored, shape), (change) => viewState.set(id, { ...readViewState(host, id, shape), ...change })]
}
