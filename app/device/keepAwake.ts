import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import type { Unsubscribe } from '../ports'

/** A system may refuse, on a low battery for example. The screen then dims as usual. */
export function keepAwake(): Unsubscribe {
  const tag = randomUUID()
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)])
  return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]))
}
