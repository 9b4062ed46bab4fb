import { dayOf, isDay, shiftDay, type Day } from '@va/contract/day'
import type { AgendaItem } from '@va/contract/kit/agenda'
import type { Coverage } from '@va/contract/screen/spec'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import type { CalendarEntry } from '../../ports'

/** An item in local time, with the first and last day that it touches. */
export type AgendaEvent = Pick<AgendaItem, 'title' | 'location'> & {
  start: number
  end: number
  allDay: boolean
  firstDay: Day
  lastDay: Day
}

export type AgendaDay = { day: Day; events: AgendaEvent[] }

/** A longer event is listed on this many days, each of which says when it ends. */
const longestRun = 31

function toEvent({ title, location, ...item }: AgendaItem): AgendaEvent {
  const allDay = item.allDay === true || isDay(item.start)
  const read = (moment: string): number => parseISO(allDay ? moment.slice(0, 10) : moment).getTime()
  const start = read(item.start)
  const end = Math.max(start, read(item.end))
  // An event that ends at midnight does not touch the day that starts then.
  const lastMoment = allDay ? end : Math.max(start, end - 1)
  return { title, location, start, end, allDay, firstDay: dayOf(new Date(start)), lastDay: dayOf(new Date(lastMoment)) }
}

/** An item as a calendar takes it, at the times that the agenda shows. */
export function toEntry(item: AgendaItem): CalendarEntry {
  const { title, location, start, end, allDay } = toEvent(item)
  const pattern = allDay ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"
  return { title, location, start: lightFormat(start, pattern), end: lightFormat(end, pattern) }
}

function run(from: Day, to: Day): Day[] {
  const days = [from]
  for (let day = from; day < to && days.length < longestRun; days.push(day)) day = shiftDay(day, 1)
  return days
}

/** Events by local day. A day with none is listed only where the calendar was read in full, and so is known to be free. */
export function agendaDays(items: AgendaItem[], { from = '', to = '', of }: Coverage = {}): AgendaDay[] {
  const hasWindow = isDay(from) && isDay(to)
  const known = hasWindow && of === undefined ? run(from, to) : []
  const days = new Map<Day, AgendaEvent[]>(known.at(-1) === to ? known.map((day) => [day, []]) : [])

  for (const event of items.map(toEvent).sort((a, b) => a.start - b.start || a.end - b.end)) {
    const first = hasWindow && event.firstDay < from && from <= event.lastDay ? from : event.firstDay
    const last = hasWindow && event.lastDay > to ? to : event.lastDay
    for (const day of run(first, last)) {
      if (!days.has(day)) days.set(day, [])
      days.get(day)?.push(event)
    }
  }
  return [...days].map(([day, events]) => ({ day, events })).sort((a, b) => (a.day < b.day ? -1 : 1))
}
