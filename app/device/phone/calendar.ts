import { isDay } from '@va/contract/day'
import { joinLines } from '@va/contract/text'
import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar'
import { createEventInCalendarAsync, Frequency, type RecurrenceRule } from 'expo-calendar/legacy'
import { Platform } from 'react-native'
import type { Calendar, CalendarForm, FormOutcome, Recurrence } from '../../ports'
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

const frequencies = {
  daily: Frequency.DAILY,
  weekly: Frequency.WEEKLY,
  monthly: Frequency.MONTHLY,
  yearly: Frequency.YEARLY,
}

const toRule = ({ frequency, onWeekdays, lastOf }: Recurrence): RecurrenceRule => ({
  frequency: frequencies[frequency],
  // Sunday is 1.
  ...(onWeekdays && { daysOfTheWeek: [2, 3, 4, 5, 6].map((dayOfTheWeek) => ({ dayOfTheWeek })) }),
  ...(lastOf && frequency === 'monthly' && { daysOfTheMonth: lastOf, setPositions: [-1] }),
})

const outcomes: Record<string, FormOutcome> = { saved: 'saved', done: 'unknown' }

/** The library's newer `addEventWithForm` belongs to a calendar, which it takes permission to get. */
export const calendarForm: CalendarForm = {
  async openForm({ title, start, end, location, notes, repeat, alerts }) {
    const isIos = Platform.OS === 'ios'
    // Before iOS 17 the form runs inside the app, and needs the same access as reading does.
    if (isIos && parseInt(String(Platform.Version)) < 17) await requestCalendarPermissions()
    // On Android the library passes on only a rule's frequency, so the form itself says what is left to choose.
    const isRuleCut = !isIos && repeat && (repeat.onWeekdays ?? repeat.lastOf)
    const allDay = isDay(start)
    const { action } = await createEventInCalendarAsync(
      {
        title,
        allDay,
        location: location ?? '',
        notes: joinLines(isRuleCut ? `Set the repeat to: ${repeat.words}` : undefined, notes),
        startDate: new Date(allDay ? `${start}T00:00` : start),
        endDate: new Date(allDay ? `${end}T23:59` : end),
        alarms: alerts ? [{ relativeOffset: 0 }] : [],
        ...(repeat && { recurrenceRule: toRule(repeat) }),
      },
      { startNewActivityTask: false },
    )
    return outcomes[action] ?? 'cancelled'
  },
}
