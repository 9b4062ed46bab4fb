import { waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { planEntry } from '../../app/data/calendar/planEntry'
import { setAlerts } from '../../app/data/reminders/alerts'
import { timerAlerts } from '../../app/data/reminders/timers'
import { bell } from '../../app/device/phone/bell'
import { calendarForm as form } from '../../app/device/phone/calendar'
import { notifications } from '../../app/device/phone/notifications'
import { composeMail } from '../../app/device/phone/system'
import { audio, calendarForm, mailComposer } from './support/fakeLibraries'
import { phone } from './support/phone'

const isIos = Platform.OS === 'ios'
const lastEvent = () => calendarForm.createEventInCalendarAsync.mock.lastCall?.[0]

test("a reminder opens the calendar's form with its repeat and an alert, and nothing is asked for", async () => {
  const before = phone.permissions.calendar
  const plan = { title: 'Pills', date: '2027-03-15', time: '08:30', repeat: 'weekdays' } as const
  expect(await form.openForm(planEntry(plan, '2027-03-20'))).toBe('saved')
  expect(lastEvent()).toMatchObject({
    title: 'Pills',
    allDay: false,
    startDate: new Date(2027, 2, 22, 8, 30),
    alarms: [{ relativeOffset: 0 }],
    recurrenceRule: { frequency: 'weekly', daysOfTheWeek: { length: 5 } },
    notes: isIos ? '' : expect.stringMatching(/^Set the repeat to: .*weekday/i),
  })
  expect(phone.permissions.calendar).toBe(before)
})

test('an all-day event ends within its last day, and a closed form adds nothing', async () => {
  calendarForm.createEventInCalendarAsync.mockResolvedValueOnce({ action: 'canceled' })
  expect(await form.openForm({ title: 'Trip', start: '2027-03-27', end: '2027-03-28' })).toBe('cancelled')
  expect(lastEvent()).toMatchObject({
    allDay: true,
    startDate: new Date(2027, 2, 27),
    endDate: new Date(2027, 2, 28, 23, 59),
  })
})

test('a long draft reaches Mail whole, where there is one', async () => {
  const mail = { subject: 'Notice', body: 'Dear Sam,\n'.repeat(2000) }
  expect(await composeMail(mail)).toBe('opened')
  mailComposer.isAvailableAsync.mockResolvedValueOnce(false)
  expect(await composeMail(mail)).toBe('no_app')
  expect(mailComposer.composeAsync.mock.calls).toEqual([[mail]])
})

test("the bell loops past an iPhone's silent switch until it is stopped", async () => {
  const stop = bell.ring()
  const player = audio.createAudioPlayer.mock.results[0]!.value
  await waitFor(() => expect(player.play).toHaveBeenCalled())
  expect([player.loop, player.release.mock.calls.length]).toEqual([true, 0])
  expect(audio.setAudioModeAsync.mock.calls).toMatchObject(isIos ? [[{ playsInSilentMode: true }]] : [])
  stop()
  await waitFor(() => expect(player.release).toHaveBeenCalled())
})

test("a timer's notifications carry its own sounds", async () => {
  const timer = { key: 'a/1', label: 'Legs', endsAt: Date.now() + 120_000, intervals: { seconds: 60, rounds: 2 } }
  await notifications.requestPermission()
  await setAlerts(notifications, 'timers', timerAlerts([timer], new Date()))
  expect([...phone.notifications.values()].slice(0, 2)).toMatchObject([
    { content: { title: 'Timer finished: Legs', sound: 'timer.wav' }, trigger: { channelId: 'timers' } },
    { content: { title: 'Round 2 of 2', sound: 'chime.wav' }, trigger: { channelId: 'rounds' } },
  ])
})
