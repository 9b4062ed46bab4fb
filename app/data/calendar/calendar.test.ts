import { afterEach, expect, test, vi } from 'vitest'
import { openRecords } from '../../../test/support/openRecords'
import { readCalendar } from '../sharing/buildRequest'
import { connectCalendar } from './calendar'

afterEach(() => void vi.unstubAllEnvs())

const event = (title: string, start: string, end: string, allDay = false) => ({
  title,
  allDay,
  start: new Date(start),
  end: new Date(end),
})

async function openCalendar(timeZone: string, events, permission = 'granted') {
  vi.stubEnv('TZ', timeZone)
  const calendar = {
    permission: vi.fn(async () => permission),
    requestPermission: vi.fn(async () => permission),
    events: vi.fn(async (from, to) => events.filter(({ start, end }) => start < to && end > from)),
  }
  const account = await openRecords([], calendar)
  const sources = { ...account, ports: { ...account.ports, links: { openSystemSettings: vi.fn() } } }
  return { ...sources, calendar, outcome: await connectCalendar(sources) }
}

test.each([
  ['America/Chicago', '2027-04-02T00:00Z', '2027-04-03T00:00Z'],
  ['America/Chicago', '2027-04-02T00:00-05:00', '2027-04-02T23:59:59-05:00'],
  ['America/Chicago', '2027-04-02T00:00-05:00', '2027-04-03T00:00-05:00'],
  ['Pacific/Auckland', '2027-04-02T00:00Z', '2027-04-03T00:00Z'],
  ['Pacific/Auckland', '2027-04-02T00:00+13:00', '2027-04-02T23:59:59+13:00'],
])('in %s, an all-day event from %s to %s is on 2 April alone', async (zone, start, end) => {
  const { fill } = await openCalendar(zone, [event('Holiday', start, end, true)])
  const itemsOn = async (day: string) => (await fill('agenda', { calendar: { from: day, to: day } }))[0].props.items
  expect(await itemsOn('2027-04-01')).toEqual([])
  expect(await itemsOn('2027-04-02')).toEqual([
    { title: 'Holiday', start: '2027-04-02', end: '2027-04-02', allDay: true },
  ])
  expect(await itemsOn('2027-04-03')).toEqual([])
})

test('the snapshot runs from today through seven days ahead, across a clock change', async () => {
  const account = await openCalendar('Europe/Berlin', [
    event('Too late', '2027-04-04T00:00+02:00', '2027-04-04T01:00+02:00'),
    event('Last', '2027-04-03T23:30+02:00', '2027-04-04T00:30+02:00'),
    event('Night train', '2027-03-27T22:00Z', '2027-03-28T05:00Z'),
    event('Call', '2027-03-27T09:30+01:00', '2027-03-27T10:30+01:00'),
    event('Breakfast', '2027-03-27T09:00+01:00', '2027-03-27T10:00+01:00'),
    event('Fair', '2027-03-25T00:00Z', '2027-03-30T00:00Z', true),
    event('Ended at midnight', '2027-03-26T22:00+01:00', '2027-03-27T00:00+01:00'),
  ])
  expect((await readCalendar(account)).events).toEqual([
    { title: 'Fair', start: '2027-03-25', end: '2027-03-29', allDay: true },
    { title: 'Breakfast', start: '2027-03-27T09:00:00+01:00', end: '2027-03-27T10:00:00+01:00' },
    { title: 'Call', start: '2027-03-27T09:30:00+01:00', end: '2027-03-27T10:30:00+01:00' },
    { title: 'Night train', start: '2027-03-27T23:00:00+01:00', end: '2027-03-28T07:00:00+02:00' },
    { title: 'Last', start: '2027-04-03T23:30:00+02:00', end: '2027-04-04T00:30:00+02:00' },
  ])
})

test('a calendar that is refused or unreadable never passes for a free week', async () => {
  const refused = await openCalendar('UTC', [], 'denied')
  expect(refused.outcome).toBe('denied')
  expect(await readCalendar(refused)).toEqual({ status: 'not_connected' })
  expect(await refused.fill('agenda', { calendar: {} })).toMatchObject([{ coverage: { gap: 'not_connected' } }])
  expect(refused.calendar.events).not.toHaveBeenCalled()

  const broken = await openCalendar('UTC', [])
  broken.calendar.events.mockRejectedValue(new Error('The provider stopped'))
  expect(await readCalendar(broken)).toEqual({ status: 'not_connected' })
  expect(await broken.fill('agenda', { calendar: {} })).toMatchObject([{ coverage: { gap: 'unreadable' } }])
})

test('after a hard denial Connect opens the system settings, and allowing it there is enough', async () => {
  const account = await openCalendar('UTC', [], 'blocked')
  expect(account.ports.links.openSystemSettings).toHaveBeenCalledOnce()
  expect(await readCalendar(account)).toEqual({ status: 'not_connected' })
  account.calendar.permission.mockResolvedValue('granted')
  expect(await readCalendar(account)).toEqual({ status: 'empty' })
})
