import { useEffect, useState } from 'react'

const loaded = new Map<() => Promise<unknown>, unknown>()

/** Gives nothing if it cannot be fetched. */
export async function loadLibrary<Library>(load: () => Promise<Library>): Promise<Library | undefined> {
  const library = await load().catch(() => undefined)
  if (library) loaded.set(load, library)
  return library
}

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
    if (isLoading) void loadLibrary(load).then((module) => setOutcome({ library: module }))
  }, [isLoading, load])
  return { library, isLoading }
}
