import { secondsLeft } from '@va/contract/kit/timer'
import { alertSlots, setAlerts } from '../../data/reminders/alerts'
import { phaseChanges, timerAlerts } from '../../data/reminders/timers'
import type { StoredTimer, TimerStore } from '../../data/screens/screens'
import type { Host } from '../../kit/host'
import type { Ports } from '../../ports'
import { offerBriefUndo, toast } from '../../ui/toast'

/** Has the system ring for exactly the timers that are running. */
export function syncAlarms(store: TimerStore, { notifications, now }: Ports): void {
  setAlerts(notifications, 'timers', timerAlerts(store.getState().timers, now())).catch(() =>
    toast.failed("Couldn't set the timer's alarm. It rings only while the app is open."),
  )
}

async function askToRing(timer: StoredTimer, store: TimerStore, ports: Ports): Promise<void> {
  const permission = await ports.notifications.requestPermission().catch(() => 'denied')
  const { openSystemSettings } = ports.links
  if (permission === 'granted') {
    syncAlarms(store, ports)
    if (phaseChanges(timer).length >= alertSlots.timers) toast.done('Keep the app open to hear every round.')
  } else if (permission === 'unavailable') toast.done('Timer started. It can alert you only while the app is open.')
  else
    toast.failed(
      'Notifications are off, so this timer rings only while the app is open.',
      openSystemSettings && { label: 'Allow', onPress: () => void openSystemSettings() },
    )
}

/** Sets the timer with this key, or with none removes it. */
export function putTimer(store: TimerStore, key: string, timer?: StoredTimer): Promise<void> {
  const others = store.getState().timers.filter((other) => other.key !== key)
  return store
    .update({ timers: timer ? [...others, timer] : others }, timer ? undefined : 'erase')
    .catch(() => toast.failed("Couldn't save the timer. It works until the app closes."))
}

/** One screen's share of the account's timers. */
export function screenTimers(store: TimerStore, ports: Ports, screenId: string, isInThread: boolean): Host['timers'] {
  const keyOf = (name: string): string => `${screenId}/${name}`
  const get = (name: string): StoredTimer | undefined => store.getState().timers.find(({ key }) => key === keyOf(name))
  return {
    subscribe: store.subscribe,
    get,
    values() {
      const own = store.getState().timers.filter(({ key }) => key.startsWith(keyOf('')))
      return Object.fromEntries(own.map((timer) => [timer.key.slice(keyOf('').length), timer]))
    },
    set(name, changed) {
      const [key, before] = [keyOf(name), get(name)]
      const timer = changed && { ...changed, key, isInThread }
      void putTimer(store, key, timer)
      if (timer) ports.bell.prepare?.()
      if (timer && !before) void askToRing(timer, store, ports)
      if (!timer && before && secondsLeft(before, +ports.now()) > 0)
        offerBriefUndo('Timer stopped', () => putTimer(store, key, before))
    },
  }
}
