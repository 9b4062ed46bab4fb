import { calendarWindow, dayOf } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import type { Period } from '@va/contract/query/period'
import type { KitComponent } from '@va/contract/screen/spec'
import { eventsIn, isCalendarConnected, type CalendarSources } from '../calendar/calendar'

type Agenda = KitComponent<'agenda'>

export async function fillAgenda(agenda: Agenda, period: Period, sources: CalendarSources): Promise<Agenda> {
  const today = dayOf(sources.ports.now())
  const from = period.from ?? (period.to && period.to < today ? period.to : today)
  const range = { from, to: period.to ?? calendarWindow(from).to }
  if (!(await isCalendarConnected(sources))) return { ...agenda, coverage: { ...range, gap: 'not_connected' } }

  const events = await eventsIn(sources.ports.calendar, range)
  const items = events.slice(0, limits.rows)
  return {
    ...agenda,
    props: { ...agenda.props, items },
    coverage: { ...range, count: items.length, ...(items.length < events.length && { of: events.length }) },
  }
}
