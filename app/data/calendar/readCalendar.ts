import type { AskRequest } from '@va/contract/ask'
import { calendarWindow, dayOf } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { eventsIn, isCalendarConnected, type CalendarSources } from './calendar'

/** The snapshot for a request, from today through seven days ahead. Consent is the caller's to check. */
export async function readCalendar(sources: CalendarSources): Promise<NonNullable<AskRequest['calendar']>> {
  const { calendar, now } = sources.ports
  try {
    if (!(await isCalendarConnected(sources))) return { status: 'not_connected' }
    const events = await eventsIn(calendar, calendarWindow(dayOf(now())))
    return events.length > 0
      ? { status: 'included', events: events.slice(0, limits.sharedEvents) }
      : { status: 'empty' }
  } catch {
    // A calendar that cannot be read must neither stop the question nor pass for a free week.
    return { status: 'not_connected' }
  }
}
