import { isFields } from '@va/contract/json'
import { toggled } from '@va/contract/lists'
import type { Host } from '../host'
import { readViewState, useViewState } from '../viewState'

/** It is no schema, since a pinned checklist is drawn before arktype has loaded. */
export const Ticks = {
  allows: (stored: unknown): stored is { ticked: string[] } =>
    isFields(stored) && Array.isArray(stored.ticked) && stored.ticked.every((name) => typeof name === 'string'),
}

/** The ticked items of a checklist, by their `itemKeys`. */
export function useTicks(host: Host, id: string): [ticked: Set<string>, toggle: (name: string) => void] {
  const [state, change] = useViewState(host, id, Ticks)
  const toggle = (name: string): void => {
    host.haptic('select')
    change({ ticked: toggled(readViewState(host, id, Ticks).ticked, name) })
  }
  return [new Set(state.ticked), toggle]
}
