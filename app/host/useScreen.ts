import { skipToken, useQuery } from '@tanstack/react-query'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import { useMemo } from 'react'
import { findOutdated } from '../data/query/resolve'
import type { ViewState } from '../kit/viewState'
import { toast } from '../ui/toast'
import { usePorts, useStores } from './context'

export type StoredViewState = ViewState & { values: () => ScreenState }

export const reportUnsavedChange = (): void => toast.failed("Couldn't save that change. It stays until the app closes.")

/** The state of the turn or saved screen with this id. `stored` counts until the user changes something. */
export function useStoredViewState(id: string, stored: ScreenState): StoredViewState {
  const { viewStates } = useStores()
  return useMemo(() => {
    const values = (): ScreenState => viewStates.get(id) ?? stored
    return {
      values,
      subscribe: viewStates.subscribe,
      get: (key) => (Object.hasOwn(values(), key) ? values()[key] : undefined),
      set: (key, value) => void viewStates.set(id, { ...values(), [key]: value }).catch(reportUnsavedChange),
    }
  }, [viewStates, id, stored])
}

/** The ids of the components whose figures no longer agree with the records. */
export function useOutdated(id: string, screen: ScreenSpec | null, results: Results): string[] {
  const sources = { stores: useStores(), ports: usePorts() }
  const readings = Object.values(results).flatMap(({ origin, at, revision }) =>
    origin === 'records' ? [at, revision] : [],
  )
  const { data = [] } = useQuery({
    queryKey: ['records', 'outdated', id, readings],
    queryFn: screen && readings.length > 0 ? () => findOutdated(screen, results, sources) : skipToken,
  })
  return data
}
