import { skipToken, useQuery } from '@tanstack/react-query'
import { createKeyedState } from '../kit/viewState'
import { toast } from '../ui/toast'

export type ViewValues = Record<string, unknown>
export type StoredViewState = ReturnType<typeof createKeyedState<unknown>>

type Save = (values: ViewValues) => Promise<void>

function storedViewState(initial: ViewValues, save: Save): StoredViewState {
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

/**
 * A screen's view state, kept under `key` while the account is open, so that it outlives a recycled list row.
 * Only the first `initial` and `save` for a key are used.
 */
export function useStoredViewState(key: string, initial: ViewValues, save: Save): StoredViewState {
  const { data } = useQuery({
    queryKey: ['viewState', key],
    queryFn: skipToken,
    initialData: () => storedViewState(initial, save),
    gcTime: Infinity,
  })
  return data as StoredViewState
}
