import { dayAt, dayNumber, startOf } from '@va/contract/day'
import { dueFrom, nextDue, repeats } from '@va/contract/plan'
import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { openRecords } from '../../../test/support/openRecords'
import { propertyRuns } from '../../../test/support/propertyRuns'
import type { Alert } from '../../ports'
import { typedTime } from '../ledger/form/typedDay'
import { deleteRecords } from '../ledger/records'
import { setAlerts, subjectOf } from './alerts'
import { scheduleReminders, syncReminders } from './reminders'

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'))
afterEach(() => void vi.unstubAllEnvs())

const plan = (date: string, more = {}) => ({
  kind: 'plan' as const,
  title: 'Pills',
  date,
  time: '09:00',
  ...more,
})
const inWords = ({ when: { day, time, every } }) => [day, time, every].filter(Boolean).join(' ')
const schedule = (now: string, ...plans) => scheduleReminders(plans, new Date(now)).map(inWords)

test('the next due day is the one that walking through the calendar finds', () => {
  const days = fc.integer({ min: dayNumber('2027-01-01'), max: dayNumber('2029-03-31') }).map(dayAt)
  const dates = fc.oneof(days, fc.constantFrom('2027-01-31', '2027-08-30', '2028-02-29'))
  fc.assert(
    fc.property(
      dates,
      fc.constantFrom(...repeats),
      fc.option(days, { nil: undefined }),
      days,
      (date, repeat, done, from) => {
        function falls(number: number) {
          const [first, day] = [startOf(date), startOf(dayAt(number))]
          const isSameDate =
            day.getDate() === first.getDate() || (dayAt(number + 1).endsWith('-01') && day.getDate() < first.getDate())
          return {
            daily: true,
            weekdays: day.getDay() % 6 > 0,
            weekly: day.getDay() === first.getDay(),
            monthly: isSameDate,
            yearly: isSameDate && day.getMonth() === first.getMonth(),
          }[repeat]
        }
        let number = dayNumber(from)
        while (dayAt(number) < date || dayAt(number) <= (done ?? '') || !falls(number)) number++
        expect(dueFrom({ date, repeat, done }, from)).toBe(dayAt(number))
      },
    ),
    propertyRuns(),
  )
})

test('a single plan stays due until it is done, and alerts only while its time is ahead', () => {
  expect(nextDue(plan('2027-03-01'), '2027-03-15')).toBe('2027-03-01')
  expect(nextDue(plan('2027-03-01', { done: '2027-03-01' }), '2027-03-15')).toBeUndefined()
  expect(schedule('2027-03-15T08:59', plan('2027-03-15'))).toEqual(['2027-03-15 09:00'])
  expect(schedule('2027-03-15T09:00', plan('2027-03-15'), plan('2027-03-16', { time: undefined }))).toEqual([])
})

test("a repeat is the system's own wherever that rings on just the right days", () => {
  const at = (repeat: string, date = '2027-03-10') => schedule('2027-03-12T10:00', plan(date, { repeat }))
  expect(at('daily')).toEqual(['2027-03-13 09:00 day'])
  expect(at('weekdays')).toEqual([15, 16, 17, 18, 19].map((day) => `2027-03-${day} 09:00 week`))
  expect(at('weekly', '2027-03-18')).toEqual(['2027-03-18 09:00 week'])
  expect(at('monthly')).toEqual(['2027-04-10 09:00 month'])
  expect(at('yearly', '2028-01-05')).toEqual(['2028-01-05 09:00 year'])
})

test.each([
  ['starts later', plan('2027-02-03', { repeat: 'weekly' }), ['2027-02-03', '2027-02-10', '2027-02-17']],
  [
    'was ticked early',
    plan('2027-01-01', { repeat: 'daily', done: '2027-01-20' }),
    ['2027-01-21', '2027-01-22', '2027-01-23'],
  ],
  ['is on the 31st', plan('2026-12-31', { repeat: 'monthly' }), ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['is on 29 February', plan('2024-02-29', { repeat: 'yearly' }), ['2027-02-28', '2028-02-29', '2029-02-28']],
])('a repeat that %s gets an alert for each day', (_, each, days) => {
  const alerts = schedule('2027-01-20T08:00', each)
  expect([alerts.slice(0, 3), alerts.length]).toEqual([days.map((day) => `${day} 09:00`), 48])
})

test("within iOS's limit a distant plan keeps its slot, and the last alert asks for the app", () => {
  const daily = plan('2027-04-01', { repeat: 'daily' })
  const alerts = scheduleReminders([daily, plan('2028-06-01', { id: 'passport' })], new Date('2027-03-15T10:00'))
  expect(alerts).toHaveLength(48)
  expect(alerts.filter(({ subject }) => subject === 'passport')).toHaveLength(1)
  expect(alerts.at(-1)).toMatchObject({ body: expect.stringContaining('Open the app'), when: { day: '2027-05-17' } })
})

async function openPhone() {
  const device = await openLedger()
  const [pending, shown] = [new Map<string, Alert>(), new Set<string>()]
  const notifications = {
    permission: vi.fn(async () => 'granted'),
    schedule: vi.fn(async (alert: Alert) => void pending.set(alert.id, alert)),
    pending: async () => [...pending.keys()],
    cancel: async (id: string) => void pending.delete(id),
    shown: async () => [...shown],
    dismiss: async (id: string) => void shown.delete(id),
  }
  async function alerts(now = '2027-03-15T08:00') {
    await syncReminders(device.database, { notifications, now: () => new Date(now) })
    return [...pending.values()].flatMap((alert) =>
      alert.channel === 'reminders' ? `${alert.title} ${inWords(alert)}` : [],
    )
  }
  const instants = () => [...pending.keys()].map((id) => new Date(Number(id.split('/')[2])).toISOString().slice(5, 16))
  return { ...device, notifications, pending, shown, alerts, instants }
}

test('alerts follow edits, ticks, deletion, Undo, a restore and a CSV export', async () => {
  const phone = await openPhone()
  await setAlerts(phone.notifications, 'timers', [{ subject: 'eggs', title: 'Eggs', when: new Date() }])
  await phone.records.save('a/b', plan('2027-03-16'))
  phone.notifications.permission.mockResolvedValueOnce('blocked')
  expect(await phone.alerts()).toEqual([])
  expect(await phone.alerts()).toEqual(['Pills 2027-03-16 09:00'])
  await phone.alerts()
  expect(phone.notifications.schedule).toHaveBeenCalledTimes(2)
  expect([...phone.pending.keys()].map(subjectOf)).toEqual(['eggs', 'a/b'])

  phone.shown.add([...phone.pending.keys()][1])
  await phone.alerts()
  expect(phone.shown.size).toBe(1)
  await phone.records.edit(['a/b'], { done: '2027-03-16' })
  expect([await phone.alerts(), phone.shown.size]).toEqual([[], 0])

  await phone.records.save(
    'a/b',
    plan('2027-03-09', { title: 'Bins', time: '19:30', repeat: 'weekly', done: '2027-03-09' }),
  )
  const weekly = ['Bins 2027-03-16 19:30 week']
  const removed = await phone.records.remove('a/b')
  expect(await phone.alerts()).toEqual([])
  await removed!.undo()
  expect(await phone.alerts()).toEqual(weekly)

  const [stored, backup, csv] = [await phone.all(), await phone.backup(), await phone.exported()]
  for (const bringBack of [() => phone.restore(backup), () => phone.take(csv)]) {
    await phone.database.erase([], (db) => deleteRecords(db, 'all'))
    expect([await phone.alerts(), phone.pending.size]).toEqual([[], 1])
    await bringBack()
    expect([await phone.alerts(), await phone.all()]).toEqual([weekly, stored])
  }
})

test('a reminder keeps its time on the clock through summer time, another zone and a clock that is put right', async () => {
  const phone = await openPhone()
  await phone.records.save('winter', plan('2027-03-27'))
  await phone.records.save('skipped', plan('2027-03-28', { time: '02:30' }))
  await phone.records.save('summer', plan('2027-03-28'))
  await phone.records.save('twice', plan('2027-10-31', { time: '02:30' }))
  await phone.alerts()
  expect(phone.instants()).toEqual(['03-27T08:00', '03-28T01:30', '03-28T07:00', '10-31T00:30'])
  expect(await phone.alerts('2027-10-31T01:15Z')).toEqual([])
  expect(await phone.alerts()).toHaveLength(4)

  vi.stubEnv('TZ', 'America/New_York')
  await phone.alerts()
  expect(phone.instants()).toEqual(['03-27T13:00', '03-28T06:30', '03-28T13:00', '10-31T06:30'])
})

test('a repeating plan is listed on its next day, in the Plans tab and in an answer', async () => {
  const { records, show } = await openRecords([
    plan('2027-01-31', { id: 'rent', title: 'Rent', repeat: 'monthly' }),
    plan('2027-03-31', { id: 'late', title: 'Dinner', time: '19:00' }),
    plan('2027-03-31', { id: 'early', title: 'Dentist', time: '08:00', done: '2027-03-31' }),
    plan('2027-02-02', { id: 'past', title: 'Haircut' }),
  ])
  const page = await records.browse({ filter: { kind: 'plan' }, today: '2027-03-27' })
  expect(page.records.map(({ title }) => title)).toEqual(['Dentist', 'Rent', 'Dinner', 'Haircut'])
  expect((await show({ list: 'plans', when: 'next-week', as: 'points' }))[0].props.items).toEqual([
    'Dentist · 31 Mar 2027 · 08:00 · Done',
    'Rent · 31 Mar 2027 · 09:00 · Monthly on the 31st or the last day',
    'Dinner · 31 Mar 2027 · 19:00',
  ])
  expect((await show({ list: 'plans', when: 'next-month' }))[0].coverage).toMatchObject({
    count: 1,
    plans: [{ id: 'rent', day: '2027-04-30' }],
  })
})

test('a time is read as people type it', () => {
  const typed = ['9', '930', '09:30:00', '6.30 PM', '18h30', '12am', '12 p.m.', '２１：０５']
  expect(typed.map((text) => typedTime(text).time)).toEqual([
    '09:00',
    '09:30',
    '09:30',
    '18:30',
    '18:30',
    '00:00',
    '12:00',
    '21:05',
  ])
  for (const text of ['24:00', '9:60', '13pm', 'soon', '9:5']) expect(typedTime(text).problem).toBeDefined()
})
