import { useSyncExternalStore } from 'react'
import { createStore } from 'zustand/vanilla'
import type { Unsubscribe } from '../ports'

/** Values by key, outside React, so that a change redraws only the view that reads that key. */
export type KeyedState<Value> = {
  get: (key: string) => Value | undefined
  /** `undefined` removes the key. */
  set: (key: string, value: Value | undefined) => void
  subscribe: (listener: () => void) => Unsubscribe
}

export function createKeyedState<Value>(
  initial: Record<string, Value> = {},
): KeyedState<Value> & { values: () => Record<string, Value> } {
  // A Map, because the keys are ids that a model wrote, and "constructor" is a possible id.
  const store = createStore(() => new Map(Object.entries(initial)))
  return {
    get: (key) => store.getState().get(key),
    set(key, value) {
      const next = new Map(store.getState())
      if (value === undefined) next.delete(key)
      else next.set(key, value)
      store.setState(next, true)
    },
    subscribe: store.subscribe,
    values: () => Object.fromEntries(store.getState()),
  }
}

/** What the user did to a screen (ticks, servings, sort order, inputs), by component id. */
export type ViewState = KeyedState<unknown>

type Shape<State> = { allows: (stored: unknown) => stored is State }

const inShape = <State>(stored: unknown, shape: Shape<State>): Partial<State> => (shape.allows(stored) ? stored : {})

export const readViewState = <State extends object>(
  host: { viewState: ViewState },
  id: string,
  shape: Shape<State>,
): Partial<State> => inShape(host.viewState.get(id), shape)

/** Like `useState`, but stored beside the screen. Every key is optional, and state of another shape is ignored. */
export function useViewState<State extends object>(
  host: { viewState: ViewState },
  id: string,
  shape: Shape<State>,
): [Partial<State>, (change: Partial<State>) => void] {
  const { viewState } = host
  const stored = useSyncExternalStore(viewState.subscribe, () => viewState.get(id))
  return [inShape(stored, shape), (change) => viewState.set(id, { ...readViewState(host, id, shape), ...change })]
}

/** Where the item that state names is at present, if it is still there. */
export const indexOfKey = (keys: string[], key = ''): number | undefined =>
  keys.includes(key) ? keys.indexOf(key) : undefined
