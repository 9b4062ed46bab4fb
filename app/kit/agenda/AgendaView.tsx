import { toggled } from '@va/contract/lists'
import type { Coverage } from '@va/contract/screen/spec'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import { Fragment, startTransition, useActionState, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { nameDay } from '../../format/time'
import { Button } from '../../ui/Button'
import { Divider, EmptyNote } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import { ShowAll } from '../../ui/ShowAll'
import { space } from '../../ui/theme'
import { useGrowingFold, useHasGrown, useIsGrowing } from '../growth'
import type { Handed, Host, Shown, ViewProps } from '../host'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { readViewState, useViewState } from '../viewState'
import { agendaDays, toEntry, type AgendaDay } from './agendaDays'
import { DaySection } from './DaySection'
import { clockFor, daySlots } from './daySlots'

/** The days that the user opened or folded, and the events that they gave to their calendar. */
const State = type({ 'flipped?': 'string[]', 'handed?': { '[string]': "'saved' | 'unknown'" } })

const eventsAtFirst = 8
const noEvents = 'Nothing is scheduled on these days.'

/** The first day with events starts open, and so do later ones while they fit on a screen. One that `hasGrown` opened at its first. */
function countOpen(days: AgendaDay[], hasGrown: boolean): number {
  let seen = 0
  const firstFolded = days.findIndex(({ events }) => {
    const before = seen
    seen += events.length
    return before > 0 && (hasGrown ? before + 1 : seen) > eventsAtFirst
  })
  return firstFolded < 0 ? days.length : firstFolded
}

const isUnread = ({ props, coverage }: Pick<Shown<'agenda'>, 'props' | 'coverage'>): boolean =>
  props.items.length === 0 && (!coverage || coverage.gap !== undefined)

export function AgendaView({ id, props, origin, coverage, host }: ViewProps<'agenda'>): ReactElement {
  const [{ flipped = [], handed }, change] = useViewState(host, id, State)
  const days = agendaDays(props.items, coverage)
  const open = countOpen(days, useHasGrown())
  const isGrowing = useIsGrowing()
  const clock = clockFor(host.locale)
  const fold = useGrowingFold(days.length)
  if (isUnread({ props, coverage })) return <CalendarGap gap={coverage?.gap} host={host} />

  const flip = (day: string): void => change({ flipped: toggled(readViewState(host, id, State).flipped, day) })
  const add = (more: Handed): void => change({ handed: { ...readViewState(host, id, State).handed, ...more } })
  return (
    <Panel title={props.title}>
      {days.length === 0 && <EmptyNote icon={CalendarCheck} text={noEvents} />}
      {days.slice(0, fold.shown).map((agendaDay, i) => (
        <Fragment key={agendaDay.day}>
          {i > 0 && <Divider />}
          <DaySection
            agendaDay={agendaDay}
            clock={clock}
            isGrowing={isGrowing && i === days.length - 1}
            host={host}
            isOpen={days.length === 1 || (flipped.includes(agendaDay.day) ? i >= open : i < open)}
            onToggle={days.length > 1 ? flip : undefined}
          />
        </Fragment>
      ))}
      <ShowAll fold={fold} />
      <OriginMark origin={origin} coverage={coverage} host={host} />
      {!props.calendar && !isGrowing && (
        <host.AddToCalendar
          entries={props.items.map(toEntry)}
          title={props.title}
          style={styles.last}
          stored={{ handed, add }}
        />
      )}
    </Panel>
  )
}

AgendaView.toText = ({ props, coverage, host }: Shown<'agenda'>): string => {
  if (isUnread({ props, coverage })) return describeCalendarGap(coverage?.gap)
  const clock = clockFor(host.locale)
  const lines = agendaDays(props.items, coverage)
    .filter(({ events }) => events.length > 0)
    .flatMap((agendaDay) => [
      nameDay(agendaDay.day),
      ...daySlots(agendaDay, clock).map(
        ({ when, title, location }) => `• ${when}: ${title}${location ? ` (${location})` : ''}`,
      ),
    ])
  return joinLines(props.title, lines.join('\n') || noEvents)
}

/** Never "free": what was not read is unknown. */
function describeCalendarGap(gap: Coverage['gap']): string {
  if (gap === 'not_connected') return 'Your calendar is not connected.'
  if (gap === 'outside_window') return 'Those days lie outside what was read from your calendar, so they are unknown.'
  return 'Your calendar could not be read, so your events are unknown. Ask again to see them.'
}

const refusals = {
  denied: 'Calendar access is off. Allow it when asked, or in the system settings.',
  unavailable: 'A browser cannot read your events. Ask this on your phone.',
}

/** Stands in for an agenda whose calendar was not read. */
function CalendarGap({ gap, host }: { gap: Coverage['gap']; host: Host }): ReactElement {
  return (
    <Panel>
      {gap === 'not_connected' ? (
        <Connect host={host} />
      ) : (
        <EmptyNote icon={CalendarOff} text={describeCalendarGap(gap)} />
      )}
    </Panel>
  )
}

function Connect({ host }: { host: Host }): ReactElement {
  const [canConnect, setCanConnect] = useState(true)
  const [outcome, connect, isConnecting] = useActionState<keyof typeof refusals | 'connected' | undefined>(
    () => host.connectCalendar(),
    undefined,
  )
  useEffect(() => void host.canConnectCalendar().then(setCanConnect), [host])

  const next = canConnect ? 'Once it is, your events show here.' : 'Connecting it needs the phone app.'
  return (
    <>
      <EmptyNote icon={CalendarOff} text={`${describeCalendarGap('not_connected')} ${next}`} />
      <Button label="Connect" small kind="tinted" busy={isConnecting} onPress={() => startTransition(connect)} />
      {outcome && outcome !== 'connected' && <Notice tone="danger" text={refusals[outcome]} />}
    </>
  )
}

const styles = StyleSheet.create({ last: { marginTop: -space.s, marginBottom: -space.m } })
