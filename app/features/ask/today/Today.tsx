import { dayOf, formatDay, shiftDay, type Day } from '@va/contract/day'
import { capitalised } from '@va/contract/text'
import Check from 'lucide-react-native/icons/check'
import Timer from 'lucide-react-native/icons/timer'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import type { StoredTimer } from '../../../data/screens/screens'
import type { DuePlan } from '../../../data/today/readDue'
import { countdown, describeRepeat } from '../../../format/time'
import { usePorts, useStores, useToday } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import type { AgendaEvent } from '../../../kit/agenda/agendaDays'
import { clockFor } from '../../../kit/agenda/daySlots'
import { MoneyRow } from '../../../kit/results/rows'
import { useSecondsLeft } from '../../../kit/timer/clock'
import { Icon } from '../../../ui/Icon'
import { useIsLargeText } from '../../../ui/layout'
import { Unreadable } from '../../../ui/Notice'
import { Press } from '../../../ui/Press'
import { Group } from '../../../ui/Row'
import { ShowAll, useFold } from '../../../ui/ShowAll'
import { Text } from '../../../ui/Text'
import { radius, space, themedStyles, type Tone } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'
import { PinTiles } from './PinTiles'
import type { Entry, UserDay } from './useDay'

/** The top of Home. On a day with nothing in it, it draws nothing. */
export function Today({ day }: { day: UserDay }): ReactElement | null {
  const { entries, timers, budgets, pins, shownAt, isEmpty, retry } = day
  const styles = useStyles()
  const navigator = useNavigator()
  const fold = useFold(entries.length, 5, 6)
  if (isEmpty && !retry) return null
  return (
    <View testID="today" style={styles.today}>
      {retry && <Unreadable what="all of your day" onRetry={retry} />}
      {timers.length + entries.length > 0 && (
        <Group>
          {timers.map((timer) => (
            <TimerRow key={timer.key} timer={timer} />
          ))}
          {entries
            .slice(0, fold.shown)
            .map((entry, i) =>
              'plan' in entry ? <PlanRow key={entry.plan.id} {...entry} /> : <EventRow key={i} {...entry} />,
            )}
          {fold.next && <ShowAll fold={fold} />}
        </Group>
      )}
      {budgets.length > 0 && (
        <Group>
          {budgets.map((line, i) => (
            <MoneyRow key={i} inGroup line={line} onPress={() => navigator.navigate('Budgets')} />
          ))}
        </Group>
      )}
      {pins.length > 0 && (
        <View style={styles.tiles}>
          {pins.map((pin) => (
            <PinTiles key={pin.id} pin={pin} shownAt={shownAt} />
          ))}
        </View>
      )}
    </View>
  )
}

type LineProps = { mark: ReactNode; title: string; detail?: string; when?: string; tone?: Tone; isDone?: boolean }

function Line({ mark, title, detail, when, tone = 'muted', isDone }: LineProps): ReactElement {
  const styles = useStyles()
  const isStacked = useIsLargeText()
  return (
    <View style={styles.line}>
      <View style={styles.mark}>{mark}</View>
      <View style={[styles.words, !isStacked && styles.beside]}>
        <View style={!isStacked && styles.words}>
          <Text numberOfLines={2} tone={isDone ? 'muted' : 'text'} style={isDone && styles.struck}>
            {title}
          </Text>
          {detail ? (
            <Text variant="footnote" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
        {when ? (
          <Text variant="secondary" tabular strong={tone !== 'muted'} tone={tone}>
            {when}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const joined = (joint: string, ...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(joint)

const pastDay = (day: Day, today: Day): string =>
  day === shiftDay(today, -1) ? 'Yesterday' : formatDay(day, 'EEE d MMM')

function PlanRow({ plan: { id, title, time, ...plan }, day, at, ...stored }: Entry & DuePlan): ReactElement {
  const styles = useStyles()
  const { records } = useStores()
  const { haptic, region } = usePorts()
  const today = useToday()
  // The tick shows at once, since the database may be busy with the pins.
  const [wanted, setWanted] = useState<boolean>()
  if (wanted === stored.isDone) setWanted(undefined)
  const isDone = wanted ?? stored.isDone
  function toggle(): void {
    haptic('select')
    setWanted(!isDone)
    records.edit([id], { done: isDone ? undefined : day }).catch(() => {
      setWanted(undefined)
      toast.failed(storageFailure('save that'))
    })
  }
  const detail = joined(' · ', day > today && 'Tomorrow', day < today && !isDone && 'Overdue', describeRepeat(plan))
  const when = day < today ? pastDay(day, today) : time && clockFor(region().locale).format(at)
  const mark = (
    <View style={[styles.ring, isDone && styles.ticked]}>
      {isDone && <Icon of={Check} size={14} tone="onAccent" />}
    </View>
  )
  return (
    <Press role="checkbox" aria-checked={isDone} label={joined(', ', title, detail, when)} onPress={toggle}>
      <Line {...{ mark, title, detail, when, isDone }} tone={day < today && !isDone ? 'danger' : 'muted'} />
    </Press>
  )
}

function EventRow({ event: { title, location, allDay, start }, day }: Entry & { event: AgendaEvent }): ReactElement {
  const styles = useStyles()
  const { now, region } = usePorts()
  const isOn = !allDay && start <= +now()
  const when = allDay ? 'All day' : isOn ? 'Now' : clockFor(region().locale).format(start)
  const detail = joined(' · ', day > dayOf(now()) && 'Tomorrow', location)
  return (
    <View accessible>
      <Line {...{ title, detail, when }} mark={<View style={styles.bar} />} tone={isOn ? 'accent' : 'muted'} />
    </View>
  )
}

/** It opens the screen that it was started on. */
function TimerRow({ timer }: { timer: StoredTimer }): ReactElement {
  const { key, label, pausedAt } = timer
  const { now } = usePorts()
  const { threads, saved } = useStores()
  const navigator = useNavigator()
  const [screenId = ''] = key.split('/')
  const left = useSecondsLeft(timer, now) ?? 0
  const { data: { thread, savedId } = {} } = useStored(['threads', 'ofScreen', screenId], async () => ({
    thread: await threads.ofTurn(screenId),
    savedId: await saved.idOfTurn(screenId),
  }))
  const title = capitalised(label)
  const when = pausedAt ? 'Paused' : left > 0 ? countdown(left) : 'Time is up'
  const line = (
    <Line
      mark={<Icon of={Timer} tone="accent" size={22} />}
      {...{ title, when }}
      detail={thread?.title}
      tone="accent"
    />
  )
  const open =
    thread && (timer.isInThread || !savedId)
      ? (): void => navigator.navigate('Answer', { threadId: thread.id })
      : savedId && ((): void => navigator.navigate('SavedScreen', { id: savedId }))
  return open ? (
    <Press label={joined(', ', title, thread?.title, when)} accessibilityHint="Timer" onPress={open}>
      {line}
    </Press>
  ) : (
    line
  )
}

const useStyles = themedStyles((colors) => ({
  today: { gap: space.m, paddingBottom: space.l },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  line: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: 14,
    paddingVertical: space.s,
  },
  mark: { width: 22, alignItems: 'center' },
  words: { flex: 1 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  struck: { textDecorationLine: 'line-through' },
  bar: { width: 4, height: 28, borderRadius: 2, backgroundColor: colors.accent },
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}))
