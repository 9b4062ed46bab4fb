import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { shiftDay, startOf, type Day } from '@va/contract/day'
import { secondsLeft } from '@va/contract/kit/timer'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { eventsIn, isCalendarConnected } from '../../../data/calendar/calendar'
import { useStored } from '../../../data/db/useStored'
import type { StoredTimer } from '../../../data/screens/screens'
import { dueReading } from '../../../data/today/homeReadings'
import type { PinnedScreen } from '../../../data/today/pins'
import type { DuePlan } from '../../../data/today/readDue'
import { usePorts, useStores, useToday, watchClock } from '../../../host/context'
import { agendaDays, type AgendaEvent } from '../../../kit/agenda/agendaDays'
import { budgetLine, type MoneyLine } from '../../../kit/results/rows'
import { usePins, useShownAt } from './usePinned'

/** A plan or an event. `at` orders them. */
export type Entry = { day: Day; at: number } & (DuePlan | { event: AgendaEvent })

export type UserDay = {
  entries: Entry[]
  timers: StoredTimer[]
  budgets: MoneyLine[]
  pins: PinnedScreen[]
  shownAt?: number
  isEmpty: boolean
  isLoading: boolean
  /** Set when something could not be read. */
  retry?: () => void
}

const minuteMs = 60_000
const most = { events: 3, budgets: 2, tomorrow: 3 }

/** All that Today shows. It is read on the device, and none of it is shared. */
export function useDay(): UserDay {
  const sources = { stores: useStores(), ports: usePorts() }
  const { stores, ports } = sources
  const today = useToday()
  const shownAt = useShownAt()
  const minute = useSyncExternalStore(watchClock, () => Math.floor(+ports.now() / minuteMs) * minuteMs)
  const { timers } = useStore(stores.timers)
  const hasCalendar = useStore(stores.settings, ({ calendarConnected }) => calendarConnected)
  const pins = usePins()
  const [dueKey, readDue] = dueReading(stores, today)
  const due = useStored(dueKey, readDue)
  const range = { from: today, to: shiftDay(today, 1) }
  const calendar = useQuery({
    queryKey: ['events', range, shownAt],
    enabled: hasCalendar,
    placeholderData: keepPreviousData,
    queryFn: async () => ((await isCalendarConnected(sources)) ? eventsIn(ports.calendar, range) : []),
  })

  const events = agendaDays((hasCalendar && calendar.data) || [], range).flatMap(({ day, events }) =>
    events
      .filter(({ allDay, end, firstDay }) => (allDay || end >= minute) && (day === today || firstDay === day))
      .map((event) => ({ day, at: event.allDay ? +startOf(day) : event.start, event })),
  )
  // Birthdays and holidays must not crowd out an appointment.
  const next = [true, false].flatMap((allDay) =>
    events.filter(({ event }) => event.allDay === allDay).slice(0, most.events),
  )
  const plans = (due.data?.plans ?? []).map((each) => ({
    ...each,
    at: +new Date(`${each.day}T${each.plan.time ?? '23:59:59'}`),
  }))
  const all: Entry[] = [...next, ...plans].sort((a, b) => a.day.localeCompare(b.day) || a.at - b.at)
  const own = [...all.filter(({ day }) => day === today), ...all.filter(({ day }) => day < today)]
  // Tomorrow shows only as far as today leaves room.
  const entries = [...own, ...all.filter(({ day }) => day > today).slice(0, Math.max(0, most.tomorrow - own.length))]
  const budgets = (due.data?.budgets ?? [])
    .map(({ line, currency }) => budgetLine(line, { currency }))
    .filter(({ status }) => status?.tone === 'caution' || status?.tone === 'danger')
    .sort((a, b) => (b.share ?? 0) - (a.share ?? 0))
    .slice(0, most.budgets)
  const running = timers.filter((timer) => secondsLeft(timer, minute) > 0)
  const shown = { entries, timers: running, budgets, pins: pins.data ?? [] }
  const failed = [pins, due, calendar].filter(({ isError }) => isError)
  return {
    ...shown,
    shownAt,
    isEmpty: Object.values(shown).every(({ length }) => length === 0),
    isLoading: pins.isPending || due.isPending,
    ...(failed.length > 0 && { retry: () => failed.forEach(({ refetch }) => void refetch()) }),
  }
}
