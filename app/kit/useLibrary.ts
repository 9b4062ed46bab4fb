import { useEffect, useState } from 'react'

const loaded = new Map<() => Promise<unknown>, unknown>()

/**
 * A module that comes with the first screen that needs it. Until then, and if it never does, the view does without.
 * `load` must be a constant: `() => import('./heavy')`.
 */
export function useLibrary<Library>(
  load: () => Promise<Library>,
  isNeeded: boolean,
): { library?: Library; isLoading: boolean } {
  const [outcome, setOutcome] = useState<{ library?: Library }>()
  const library = isNeeded ? (outcome?.library ?? (loaded.get(load) as Library | undefined)) : undefined
  const isLoading = isNeeded && !library && !outcome
  useEffect(() => {
    if (!isLoading) return
    load().then(
      (module) => {
        loaded.set(load, module)
        setOutcome({ library: module })
      },
      () => setOutcome({}),
    )
  }, [isLoading, load])
  return { library, isLoading }
}
