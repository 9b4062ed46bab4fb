import { secondsLeft, type Timer } from '@va/contract/kit/timer'
import { useSyncExternalStore } from 'react'

function everyMoment(listener: () => void): () => void {
  const interval = setInterval(listener, 250)
  return () => clearInterval(interval)
}
const never = (): (() => void) => () => {}

/** Draws its caller again each second while the timer runs. */
export const useSecondsLeft = (timer: Timer | undefined, now: () => Date): number | undefined =>
  useSyncExternalStore(timer && !timer.pausedAt ? everyMoment : never, () => timer && secondsLeft(timer, +now()))
