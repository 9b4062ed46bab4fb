import { shiftDay, startOf } from '@va/contract/day'
import { formatDuration, formatPeriod } from '../../format/time'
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
  /** The earlier event that is still going on when it starts. */
  clash?: string
  isClashing?: boolean
}

export type Clock = Pick<Intl.DateTimeFormat, 'format'>

export const clockFor = (locale: string): Clock => new Intl.DateTimeFormat(locale, { timeStyle: 'short' })

const minute = 60_000
const shortestGap = 15 * minute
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

  let busy: { until: number; slot: Slot } | undefined
  const slots = events.map((event) => {
    const { title, location, start, end, firstDay, lastDay } = event
    const period = firstDay === lastDay ? undefined : formatPeriod({ from: firstDay, to: lastDay }, now)
    const slot: Slot = { title, location, period, ...timesOf(event) }
    if (slot.isAllDay) return slot

    if (busy && start - busy.until >= shortestGap) slot.gap = `Free for ${lengthOf(start - busy.until)}`
    const overlap = busy ? Math.min(busy.until, end) - start : 0
    if (busy && overlap >= minute) {
      slot.clash = `Overlaps ${busy.slot.title} by ${lengthOf(overlap)}`
      slot.isClashing = busy.slot.isClashing = true
    }
    if (!busy || end > busy.until) busy = { until: end, slot }
    return slot
  })
  return [...slots.filter(({ isAllDay }) => isAllDay), ...slots.filter(({ isAllDay }) => !isAllDay)]
}
