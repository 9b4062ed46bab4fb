import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar'
import type { Calendar } from '../../ports'
import { toPermission } from './toPermission'

export const calendar: Calendar = {
  permission: () => getCalendarPermissions().then(toPermission),
  requestPermission: () => requestCalendarPermissions().then(toPermission),
  async events(from, to) {
    // With no type named, iOS would also want access to reminders.
    const calendars = await getCalendars(EntityTypes.EVENT)
    const events = calendars.length > 0 ? await listEvents(calendars, from, to) : []
    return events
      .filter(({ status }) => status !== EventStatus.CANCELED)
      .map(({ title, startDate, endDate, allDay, location }) => ({
        // Both systems give null for an event with no title, whatever the types say.
        title: title ?? '',
        start: new Date(startDate),
        end: new Date(endDate),
        allDay,
        location: location || undefined,
      }))
  },
}
