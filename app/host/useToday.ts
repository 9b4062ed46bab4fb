import { dayOf, type Day } from '@va/contract/day'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { usePorts } from './context'

const checkEveryMs = 30_000

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, checkEveryMs)
  const waking = AppState.addEventListener('change', check)
  return () => {
    clearInterval(timer)
    waking.remove()
  }
}

/** The local day, for a screen that may stay open past midnight. */
export function useToday(): Day {
  const { now } = usePorts()
  return useSyncExternalStore(subscribe, () => dayOf(now()))
}
