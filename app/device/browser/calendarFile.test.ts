import { expect, test } from 'vitest'
import { planEntry } from '../../data/calendar/planEntry'
import { toEntry } from '../../kit/agenda/agendaDays'
import type { CalendarEntry } from '../../ports'
import { calendarFile } from './calendarFile'

const linesOf = (entry: CalendarEntry, names: RegExp) =>
  calendarFile([entry])
    .replaceAll('\r\n ', '')
    .split('\r\n')
    .filter((line) => names.test(line))
const timing = /^(DTSTART|DTEND|RRULE|TRIGGER)/

test.each([
  ['2027-03-31', '2027-03-31', ['DTSTART;VALUE=DATE:20270331', 'DTEND;VALUE=DATE:20270401']],
  ['2027-12-30', '2028-01-01', ['DTSTART;VALUE=DATE:20271230', 'DTEND;VALUE=DATE:20280102']],
  ['2027-03-27T21:40:00', '2027-03-28T07:00:00', ['DTSTART:20270327T214000', 'DTEND:20270328T070000']],
  ['2027-03-20T09:00:00', '2027-03-20T09:00:00', ['DTSTART:20270320T090000']],
])('an agenda item from %s to %s', (start, end, lines) => {
  expect(linesOf(toEntry({ title: 'Trip', start, end }), timing)).toEqual(lines)
})

test.each([
  ['daily', '2027-01-05', '20270206', 'FREQ=DAILY'],
  ['weekdays', '2027-01-05', '20270208', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['weekly', '2027-01-05', '20270209', 'FREQ=WEEKLY'],
  ['monthly', '2027-01-28', '20270228', 'FREQ=MONTHLY'],
  ['monthly', '2027-01-30', '20270228', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
  ['monthly', '2027-01-31', '20270228', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['yearly', '2024-02-29', '20270228', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1'],
] as const)('a %s reminder from %s alerts on the days that the app would', (repeat, date, first, rule) => {
  const entry = planEntry({ title: 'Rent', date, time: '08:30', repeat }, '2027-02-06')
  expect(linesOf(entry, timing)).toEqual([`DTSTART:${first}T083000`, `RRULE:${rule}`, 'TRIGGER:PT0S'])
})

test('text stays text, in lines of at most 75 bytes', () => {
  const long = 'Grüße 🎉 '.repeat(30).trim()
  const entry = planEntry({ title: 'Tea; milk, a\\b\r\nEND:VEVENT', body: long, date: '2027-03-20' }, '2027-03-01')
  expect(linesOf(entry, /^(SUMMARY|DESCRIPTION|END:VEVENT)/)).toEqual([
    'SUMMARY:Tea\\; milk\\, a\\\\b\\nEND:VEVENT',
    `DESCRIPTION:${long}`,
    'END:VEVENT',
  ])
  const file = calendarFile([entry])
  expect(file).toMatch(/^BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:[^]*\r\nEND:VCALENDAR\r\n$/)
  expect(Buffer.from(file).toString()).toBe(file)
  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([])
})

test('an event has the same id in each file, and no other has it', () => {
  const idOf = (title: string) => linesOf({ title, start: '2027-03-20', end: '2027-03-20' }, /^UID/)
  expect(idOf('Lunch')).toEqual(idOf('Lunch'))
  expect(idOf('Lunch')).not.toEqual(idOf('Dinner'))
})
