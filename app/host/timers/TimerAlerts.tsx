import { dayOf } from '@va/contract/day'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react'
import { AppState, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { dropOrphanedTimers, finishedTitle, phaseChanges } from '../../data/reminders/timers'
import type { StoredTimer } from '../../data/screens/screens'
import { nameDay } from '../../format/time'
import { clockFor } from '../../kit/agenda/daySlots'
import { announce } from '../../ui/announce'
import { Button } from '../../ui/Button'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { floating, radius, space, themedStyles } from '../../ui/theme'
import { usePorts, useStores } from '../context'
import { putTimer, syncAlarms } from './screenTimers'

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
export function TimerAlerts(): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { timers } = useStore(useStores().timers)
  const running = timers.filter(({ pausedAt }) => !pausedAt)
  const changes = running.flatMap((timer) => phaseChanges(timer).map(({ at }) => at))
  const time = useLatestMoment([...running.map(({ endsAt }) => endsAt), ...changes.flatMap((at) => [at, at + chimeMs])])
  useAlarms(timers, time)
  const ended = running.filter(({ endsAt }) => endsAt <= time).sort((a, b) => b.endsAt - a.endsAt)
  useBell(changes.some((at) => at <= time && time < at + chimeMs))
  return (
    <View style={[styles.region, { top: insets.top + space.s }]}>
      {ended.slice(0, mostInView).map((timer) => (
        <Finished key={timer.key} timer={timer} />
      ))}
    </View>
  )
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
  const styles = useStyles()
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
    <View style={styles.card}>
      <Icon of={BellRing} tone="accent" size={24} />
      <View role="alert" style={styles.words}>
        <Text variant="secondary" strong numberOfLines={3}>
          {title}
        </Text>
        <Text variant="footnote" tone="muted">
          {when}
        </Text>
      </View>
      <Button
        small
        label="Dismiss"
        aria-label={`Dismiss timer: ${timer.label}`}
        style={styles.dismiss}
        onPress={() => void putTimer(store, timer.key)}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  region: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110), minWidth: 0 },
  dismiss: { marginStart: 'auto' },
}))
