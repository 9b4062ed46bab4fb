import { dayOf } from '@va/contract/day'
import { secondsLeft } from '@va/contract/kit/timer'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { alertSlots, setAlerts } from '../data/reminders/alerts'
import { dropOrphanedTimers, finishedTitle, phaseChanges, timerAlerts } from '../data/reminders/timers'
import type { StoredTimer, TimerStore } from '../data/screens/screens'
import { nameDay } from '../format/time'
import { clockFor } from '../kit/agenda/daySlots'
import type { Host } from '../kit/host'
import type { Ports } from '../ports'
import { announce } from '../ui/announce'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { offerBriefUndo, toast } from '../ui/toast'
import { usePorts, useStores } from './context'

/** Has the system ring for exactly the timers that are running. */
function syncAlarms(store: TimerStore, { notifications, now }: Ports): void {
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
function putTimer(store: TimerStore, key: string, timer?: StoredTimer): Promise<void> {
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

const chimeMs = 1000
/** An end that is noticed later than this was not seen to happen. */
const awayMs = 5000
/** One that is noticed later than this is only told of: an alarm would help nobody. */
const staleMs = 10 * 60_000
const mostInView = 3

/** The latest of these moments that has come. */
function useLatestMoment(moments: number[]): number {
  const { now } = usePorts()
  function subscribe(check: () => void): () => void {
    if (moments.length === 0) return () => {}
    // A hidden tab's intervals slow to one a minute, and a timeout stands still while the device sleeps.
    const interval = setInterval(check, 500)
    const timeouts = moments.flatMap((moment) => (moment > +now() ? setTimeout(check, moment - +now() + 10) : []))
    return () => {
      clearInterval(interval)
      timeouts.forEach(clearTimeout)
    }
  }
  return useSyncExternalStore(subscribe, () => {
    const present = +now()
    return Math.max(0, ...moments.filter((moment) => moment <= present))
  })
}

/** Keeps the system's alarms in step with the timers, and the timers with their screens. */
function useAlarms(timers: StoredTimer[], time: number): void {
  const ports = usePorts()
  const { timers: store, database } = useStores()
  // Each round that passes frees a slot for a later one.
  useEffect(() => syncAlarms(store, ports), [store, ports, timers, time])
  useEffect(() => {
    // After a failure, the next change or launch tries again.
    const tidy = (): void => void dropOrphanedTimers(database, store).catch(() => {})
    const stop = database.onChange((topic) => topic !== 'records' && tidy())
    // Notifications may have been allowed while the app was away.
    const appState = AppState.addEventListener('change', (state) => state === 'active' && syncAlarms(store, ports))
    tidy()
    return () => {
      stop()
      appState.remove()
    }
  }, [database, store, ports])
}

/** Rings for each timer that has ended until it is dismissed, and chimes between rounds, on whichever screen. */
export function TimerAlerts(): ReactElement[] {
  const { timers } = useStore(useStores().timers)
  const running = timers.filter(({ pausedAt }) => !pausedAt)
  const changes = running.flatMap((timer) => phaseChanges(timer).map(({ at }) => at))
  const time = useLatestMoment([...running.map(({ endsAt }) => endsAt), ...changes.flatMap((at) => [at, at + chimeMs])])
  useAlarms(timers, time)
  const ended = running.filter(({ endsAt }) => endsAt <= time).sort((a, b) => b.endsAt - a.endsAt)
  useBell(changes.some((at) => at <= time && time < at + chimeMs))
  return ended.slice(0, mostInView).map((timer) => <Finished key={timer.key} timer={timer} />)
}

function useBell(isRinging: boolean): void {
  const { bell, haptic } = usePorts()
  useEffect(() => {
    if (!isRinging) return undefined
    haptic('warning')
    return bell.ring()
  }, [isRinging, bell, haptic])
}

function Finished({ timer }: { timer: StoredTimer }): ReactElement {
  const { now, region } = usePorts()
  const store = useStores().timers
  const [noticed] = useState(now)
  const lateMs = +noticed - timer.endsAt
  const day = dayOf(new Date(timer.endsAt))
  const title = finishedTitle(timer)
  const when = [
    `Ended at ${clockFor(region().locale).format(timer.endsAt)}`,
    day === dayOf(noticed) ? '' : ` on ${nameDay(day, noticed)}`,
    lateMs > awayMs ? ', while you were away' : '',
  ].join('')
  useBell(lateMs < staleMs)
  useEffect(() => announce(`${title}. ${when}`), [title, when])
  return (
    <Banner icon={BellRing} title={title} detail={when}>
      <Button
        small
        label="Dismiss"
        aria-label={`Dismiss timer: ${timer.label}`}
        onPress={() => void putTimer(store, timer.key)}
      />
    </Banner>
  )
}
