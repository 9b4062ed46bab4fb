import type { TimerStore } from '../data/screens/timers'
import type { Host } from '../kit/host'
import { toast } from '../ui/toast'

/** One screen's share of the account's timers. */
export function screenTimers(store: TimerStore, screenId: string): Host['timers'] {
  const keyOf = (name: string): string => `${screenId}/${name}`
  return {
    subscribe: store.subscribe,
    get: (name) => store.getState().timers.find(({ key }) => key === keyOf(name)),
    set(name, timer) {
      if (timer) toast.done('Timer started. It can alert you only while the app is open.')
      const others = store.getState().timers.filter(({ key }) => key !== keyOf(name))
      store
        .update({ timers: timer ? [...others, { ...timer, key: keyOf(name) }] : others })
        .catch(() => toast.failed("Couldn't save the timer. It works until the app closes."))
    },
  }
}
