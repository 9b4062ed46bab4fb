import type { Unsubscribe } from '../../ports'

export function guardPage(): Unsubscribe {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault()
  addEventListener('beforeunload', ask)
  return () => removeEventListener('beforeunload', ask)
}
