import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { agendaDays } from './agendaDays'
import { clockFor, daySlots } from './daySlots'

beforeEach(() => void vi.stubEnv('TZ', 'America/Chicago'))
afterEach(() => void vi.unstubAllEnvs())

const read = (items, coverage?) =>
  Object.fromEntries(
    agendaDays(items, coverage).map((each) => [
      each.day,
      daySlots(each, clockFor('en-GB')).flatMap(({ gap, when, title, clash }) =>
        [gap, `${when} ${title}`, clash].filter(Boolean),
      ),
    ]),
  )
const on = (day: string, from: string, to: string, title: string) => ({
  start: `${day}T${from}`,
  end: `${day}T${to}`,
  title,
})

test('time inside a long event is never called free, and events that only touch do not clash', () => {
  const day = '2027-04-02'
  const items = [
    on(day, '14:00', '14:30', 'Call'),
    on(day, '09:00', '17:00', 'Workshop'),
    on(day, '10:00', '11:00', 'Dentist'),
    on(day, '17:00', '18:00', 'Drinks'),
    on(day, '19:30', '20:00', 'Train'),
    { start: `${day}T00:00:00Z`, end: `${day}T00:00:00Z`, allDay: true, title: 'Holiday' },
  ]
  expect(read(items)).toEqual({
    [day]: [
      'All day Holiday',
      '09:00 – 17:00 Workshop',
      '10:00 – 11:00 Dentist',
      'Overlaps Workshop by 1 h',
      '14:00 – 14:30 Call',
      'Overlaps Workshop by 30 min',
      '17:00 – 18:00 Drinks',
      'Free for 1 h 30 min',
      '19:30 – 20:00 Train',
    ],
  })
})

test('an event shows on each local day that it touches', () => {
  const items = [
    { start: '2027-04-02T02:00:00Z', end: '2027-04-03T07:00', title: 'Ferry' },
    { start: '2027-04-03T22:00', end: '2027-04-04T00:00', title: 'Party' },
  ]
  expect(read(items)).toEqual({
    '2027-04-01': ['21:00 onward Ferry'],
    '2027-04-02': ['All day Ferry'],
    '2027-04-03': ['Until 07:00 Ferry', 'Free for 15 h', '22:00 – 00:00 Party'],
  })
})

test('a gap across a clock change has its real length', () => {
  const day = '2027-03-14'
  expect(read([on(day, '00:30', '01:00', 'Film'), on(day, '04:00', '05:00', 'Taxi')])[day]).toContain('Free for 2 h')
})

test('only days that were read in full are listed as free, and none outside the window is listed', () => {
  const window = { from: '2027-04-02', to: '2027-04-03' }
  const trip = [{ start: '2026-01-01', end: '2027-04-02', allDay: true, title: 'Trip' }]
  expect(read(trip, window)).toEqual({ '2027-04-02': ['All day Trip'], '2027-04-03': [] })
  expect(read(trip, { ...window, count: 1, of: 2 })).toEqual({ '2027-04-02': ['All day Trip'] })
  expect(agendaDays([{ start: '1900-01-01', end: '9999-12-31', title: 'Ages' }])).toHaveLength(31)
})

test('every two events that overlap are a clash', () => {
  const day = '2027-04-02'
  const items = [
    on(day, '09:00', '17:00', 'Workshop'),
    on(day, '10:00', '11:00', 'Dentist'),
    on(day, '10:30', '11:30', 'Interview'),
  ]
  expect(read(items)[day].at(-1)).toBe('Overlaps Workshop by 1 h and Dentist by 30 min')
  expect(daySlots(agendaDays(items)[0], clockFor('en-GB')).map(({ clashes }) => clashes)).toEqual([undefined, 1, 2])
})

test('an event of several days clashes on each, and one marked as all day on none', () => {
  const days = ['2027-04-02', '2027-04-03', '2027-04-04']
  const items = [
    { start: '2027-04-02T09:00', end: '2027-04-04T17:00', title: 'Conference' },
    { start: '2027-04-03', end: '2027-04-03', title: 'Birthday' },
    ...days.map((day) => on(day, '10:00', '11:00', 'Call')),
  ]
  expect(days.map((day) => read(items)[day].at(-1))).toEqual(days.map(() => 'Overlaps Conference by 1 h'))
})
