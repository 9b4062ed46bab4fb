import { shiftDay, startOf } from '@va/contract/day'
import { formatDuration, formatPeriod, localFormat } from '../../format/time'
import type { AgendaDay, AgendaEvent } from './agendaDays'

/** An event as it reads on one day. */
export type Slot = Pick<AgendaEvent, 'title' | 'location'> & {
  /** The two lines of the time column, and the same in one phrase. */
  times: [string, string?]
  when: string
  isAllDay: boolean
  /** The days of an event that has several. */
  period?: string
  /** The free time before it. */
  gap?: string
  /** The earlier events that are still going on when it starts, and how many they are. */
  clash?: string
  clashes?: number
  isClashing?: boolean
}

export type Clock = Pick<Intl.DateTimeFormat, 'format'>

export const clockFor = (locale: string): Clock => localFormat(locale, { timeStyle: 'short' })

const minute = 60_000
const shortestGap = 15 * minute
const mostNamed = 2
const lengthOf = (milliseconds: number): string => formatDuration(Math.round(milliseconds / minute) * 60)

/** A day's events in order, all-day ones first, with the gaps and clashes between the others. */
export function daySlots({ day, events }: AgendaDay, clock: Clock, now?: Date): Slot[] {
  const dayStart = startOf(day).getTime()
  const dayEnd = startOf(shiftDay(day, 1)).getTime()

  function timesOf({ start, end, allDay }: AgendaEvent): Pick<Slot, 'times' | 'when' | 'isAllDay'> {
    if (allDay || (start <= dayStart && end >= dayEnd)) return { times: ['All day'], when: 'All day', isAllDay: true }
    const [from, to] = [clock.format(start), clock.format(end)]
    if (start < dayStart) return { times: ['Until', to], when: `Until ${to}`, isAllDay: false }
    if (end > dayEnd) return { times: [from, 'onward'], when: `${from} onward`, isAllDay: false }
    if (end === start) return { times: [from], when: from, isAllDay: false }
    return { times: [from, to], when: `${from} – ${to}`, isAllDay: false }
  }

  let busyUntil: number | undefined
  let running: { end: number; slot: Slot }[] = []
  const slots = events.map((event) => {
    const { title, location, start, end, firstDay, lastDay } = event
    const period = firstDay === lastDay ? undefined : formatPeriod({ from: firstDay, to: lastDay }, now)
    const slot: Slot = { title, location, period, ...timesOf(event) }
    // A birthday takes no time, but a conference that runs through the day does.
    if (event.allDay) return slot

    const from = Math.max(start, dayStart)
    if (busyUntil !== undefined && from - busyUntil >= shortestGap) slot.gap = `Free for ${lengthOf(from - busyUntil)}`
    busyUntil = Math.max(busyUntil ?? end, end)
    running = running.filter((other) => other.end - from >= minute)
    if (running.length > 0 && end - from >= minute) {
      const named = running
        .slice(0, mostNamed)
        .map((other) => `${other.slot.title} by ${lengthOf(Math.min(other.end, end, dayEnd) - from)}`)
      const others = running.length - named.length
      slot.clash = `Overlaps ${named.join(' and ')}${others > 0 ? `, and ${others} more` : ''}`
      slot.clashes = running.length
      for (const each of [{ slot }, ...running]) each.slot.isClashing = true
    }
    running.push({ end, slot })
    return slot
  })
  return [...slots.filter(({ isAllDay }) => isAllDay), ...slots.filter(({ isAllDay }) => !isAllDay)]
}
