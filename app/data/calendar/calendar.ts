import { dayMs, dayOf, shiftDay, startOf, type Day, type DayRange } from '@va/contract/day'
import type { AgendaItem } from '@va/contract/kit/agenda'
import { truncate } from '@va/contract/text'
import { formatISO } from 'date-fns/formatISO'
import type { Ports, Calendar, DeviceEvent } from '../../ports'
import type { Stores } from '../account/openStores'

export type CalendarSources = { stores: Pick<Stores, 'settings'>; ports: Pick<Ports, 'calendar' | 'now'> }

/** It takes both the user's Connect and the system's permission, which can be withdrawn at any time. */
export const isCalendarConnected = async ({ stores, ports }: CalendarSources): Promise<boolean> =>
  stores.settings.getState().calendarConnected && (await ports.calendar.permission()) === 'granted'

/** Asks for permission or, once the system will no longer ask, opens its settings. Rejects if the choice is not stored. */
export async function connectCalendar({
  stores,
  ports: { calendar, links },
}: CalendarSources & { ports: Pick<Ports, 'links'> }): Promise<'connected' | 'denied' | 'unavailable'> {
  const before = await calendar.permission()
  if (before === 'unavailable') return 'unavailable'
  if (before === 'blocked') {
    // Allowing it there then completes the connection, with no second press.
    await stores.settings.update({ calendarConnected: true })
    await links.openSystemSettings?.()
    return 'denied'
  }
  if (before !== 'granted' && (await calendar.requestPermission()) !== 'granted') return 'denied'
  await stores.settings.update({ calendarConnected: true })
  return 'connected'
}

const longestText = 300

const utcDayOf = (moment: Date): Day => moment.toISOString().slice(0, 10)

/** The first and last day that an event touches. One that ends at midnight does not touch the day that starts then. */
function daysOf({ start, end, allDay }: DeviceEvent): DayRange {
  const toDay = allDay && start.getTime() % dayMs === 0 ? utcDayOf : dayOf
  return { from: toDay(start), to: toDay(new Date(Math.max(start.getTime(), end.getTime() - 1))) }
}

function toItem({ title, start, end, allDay, location, from, to }: DeviceEvent & DayRange): AgendaItem {
  return {
    title: truncate(title.trim(), longestText) || 'Untitled event',
    // Each time carries its own offset, so an event across a clock change keeps its length.
    ...(allDay ? { start: from, end: to, allDay } : { start: formatISO(start), end: formatISO(end) }),
    ...(location?.trim() && { location: truncate(location.trim(), longestText) }),
  }
}

/** The events that touch these local days: day by day, all-day ones first. */
export async function eventsIn(calendar: Calendar, range: DayRange): Promise<AgendaItem[]> {
  // An all-day event kept at UTC midnight can lie up to a day outside its local day.
  const events = await calendar.events(startOf(shiftDay(range.from, -1)), startOf(shiftDay(range.to, 2)))
  return events
    .map((event) => ({ ...event, ...daysOf(event) }))
    .filter(({ from, to }) => from <= range.to && to >= range.from)
    .sort((a, b) => a.from.localeCompare(b.from) || +b.allDay - +a.allDay || +a.start - +b.start || +a.end - +b.end)
    .map(toItem)
}
