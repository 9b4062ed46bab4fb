import { secondsLeft, type Timer } from '@va/contract/kit/timer'
import { useSyncExternalStore } from 'react'

/** `6:30`, or `1:06:30`. */
export function countdown(seconds: number): string {
  const [hours, ...rest] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
  const [first, ...padded] = hours ? [hours, ...rest] : rest
  return [first, ...padded.map((part) => String(part).padStart(2, '0'))].join(':')
}

function everyMoment(listener: () => void): () => void {
  const interval = setInterval(listener, 250)
  return () => clearInterval(interval)
}
const never = (): (() => void) => () => {}

/** Draws its caller again each second while the timer runs. */
export const useSecondsLeft = (timer: Timer | undefined, now: () => Date): number | undefined =>
  useSyncExternalStore(timer && !timer.pausedAt ? everyMoment : never, () => timer && secondsLeft(timer, +now()))
