import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar'
import type { Calendar } from '../../ports'
import { toPermission } from './system'

/** The zeros of Arabic, Persian, Devanagari, Bengali, Tibetan, Burmese and Ol Chiki. */
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040, 0x1c50]

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0)
  const zero = zeros.find((first) => code >= first && code <= first + 9)
  return zero ? String(code - zero) : character
}

/** On Android the library writes its ISO dates in the digits of the phone's language. */
const toDate = (date: string | Date): Date =>
  typeof date === 'string' ? new Date(date.replace(/./g, toAsciiDigit)) : date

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
        start: toDate(startDate),
        end: toDate(endDate),
        allDay,
        location: location || undefined,
      }))
  },
}
