import { useEffect } from 'react'
import { useStore } from 'zustand'
import type { TimerStore } from '../data/screens/screens'
import type { Host } from '../kit/host'
import { toast } from '../ui/toast'
import { usePorts, useStores } from './context'

/** One screen's share of the account's timers. */
export function screenTimers(store: TimerStore, screenId: string): Host['timers'] {
  const keyOf = (name: string): string => `${screenId}/${name}`
  return {
    subscribe: store.subscribe,
    get: (name) => store.getState().timers.find(({ key }) => key === keyOf(name)),
    values() {
      const own = store.getState().timers.filter(({ key }) => key.startsWith(keyOf('')))
      return Object.fromEntries(own.map((timer) => [timer.key.slice(keyOf('').length), timer]))
    },
    set(name, timer) {
      if (timer) toast.done('Timer started. It can alert you only while the app is open.')
      const others = store.getState().timers.filter(({ key }) => key !== keyOf(name))
      store
        .update({ timers: timer ? [...others, { ...timer, key: keyOf(name) }] : others })
        .catch(() => toast.failed("Couldn't save the timer. It works until the app closes."))
    },
  }
}

const keptAfterEndMs = 60 * 60 * 1000

/** Tells the user when a kitchen timer ends, whichever screen they are on. */
export function TimerAlerts(): null {
  const { now, haptic } = usePorts()
  const store = useStores().timers
  const { timers } = useStore(store)

  useEffect(() => {
    if (timers.length === 0) return undefined
    function check(): void {
      const time = now().getTime()
      const recent = timers.filter(({ endsAt }) => time < endsAt + keptAfterEndMs)
      const due = recent.filter(({ endsAt, hasRung }) => endsAt <= time && !hasRung)
      if (due.length > 0) {
        haptic('warning')
        toast.done(`Timer finished: ${due.map(({ label }) => label).join('; ')}`, { label: 'OK', onPress: () => {} })
      }
      if (due.length === 0 && recent.length === timers.length) return
      // If this is not stored, the worst that happens is a second alert after a restart.
      store
        .update({ timers: recent.map((timer) => (due.includes(timer) ? { ...timer, hasRung: true } : timer)) })
        .catch(() => {})
    }
    // One long timeout would stand still while the device sleeps.
    const interval = setInterval(check, 500)
    return () => clearInterval(interval)
  }, [timers, store, now, haptic])

  return null
}
