import { isDay, shiftDay } from '@va/contract/day'
import CRC32 from 'crc-32'
import { ICalAlarmType, ICalCalendar, type ICalEventData } from 'ical-generator'
import type { CalendarEntry, Recurrence } from '../../ports'

/** The library's own options allow BYSETPOS only with weekdays. */
const toRule = ({ frequency, onWeekdays, lastOf }: Recurrence): string =>
  [
    `FREQ=${frequency.toUpperCase()}`,
    onWeekdays && 'BYDAY=MO,TU,WE,TH,FR',
    lastOf && frequency === 'yearly' && 'BYMONTH=2',
    lastOf && (lastOf.includes(31) ? 'BYMONTHDAY=-1' : `BYMONTHDAY=${lastOf.join()};BYSETPOS=-1`),
  ]
    .filter(Boolean)
    .join(';')

/** The library writes a floating time, which is the same on any zone's clock, from a date's UTC fields. */
const toDate = (moment: string): Date => new Date(isDay(moment) ? moment : `${moment}Z`)

function toEvent({ title, start, end, location, notes, repeat, alerts }: CalendarEntry): ICalEventData {
  return {
    // With the same id, a calendar that is given the file twice keeps one event.
    id: `${start.replace(/\D/g, '')}-${CRC32.str(JSON.stringify([title, end, location])) >>> 0}@visual-assistant`,
    summary: title,
    location,
    description: notes,
    allDay: isDay(start),
    floating: true,
    start: toDate(start),
    // The format's end is exclusive, and must be later than the start.
    end: isDay(end) ? toDate(shiftDay(end, 1)) : end > start ? toDate(end) : undefined,
    repeating: repeat && toRule(repeat),
    alarms: alerts ? [{ type: ICalAlarmType.display, trigger: 0 }] : [],
  }
}

/** An iCalendar file (RFC 5545), whose last line must end as the others do. */
export const calendarFile = (entries: CalendarEntry[]): string =>
  `${new ICalCalendar({ prodId: '//Visual Assistant//App//EN', events: entries.map(toEvent) }).toString()}\r\n`
