import { skipToken, useQuery } from '@tanstack/react-query'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import { findOutdated } from '../data/query/resolve'
import { saveViewState } from '../data/screens/screens'
import { createKeyedState } from '../kit/viewState'
import { toast } from '../ui/toast'
import { usePorts, useStores } from './context'

export type StoredViewState = ReturnType<typeof createKeyedState<unknown>>

/**
 * The state of the turn or saved screen with this id. It stays in memory while the account is open,
 * so that it outlives a recycled list row, and only the first `initial` is used.
 */
export function useStoredViewState(id: string, initial: ScreenState): StoredViewState {
  const { database } = useStores()
  const { data } = useQuery({
    queryKey: ['viewState', id],
    queryFn: skipToken,
    initialData: () => storedViewState(initial, (values) => database.write([], (db) => saveViewState(db, id, values))),
    gcTime: Infinity,
  })
  return data as StoredViewState
}

function storedViewState(initial: ScreenState, save: (values: ScreenState) => Promise<void>): StoredViewState {
  const state = createKeyedState(initial)
  let isChanged = false
  let isSaving = false
  // Changes made during a write share the next one, so dragging a slider builds no backlog.
  state.subscribe(async () => {
    isChanged = true
    if (isSaving) return
    isSaving = true
    while (isChanged) {
      isChanged = false
      await save(state.values()).catch(() => toast.failed("Couldn't save that change. It stays until the app closes."))
    }
    isSaving = false
  })
  return state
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
