import { Platform } from 'react-native'
import { setAlerts } from '../../app/data/reminders/alerts'
import { notifications } from '../../app/device/phone/notifications'
import { phone } from './support/phone'

const isIos = Platform.OS === 'ios'

test("each alert becomes the trigger that the library's native half expects", async () => {
  const sunday = { day: '2027-12-05', time: '07:05' }
  const moment = new Date('2027-12-05T07:05')
  const whens = [moment, sunday, ...(['day', 'week', 'month', 'year'] as const).map((every) => ({ ...sunday, every }))]
  const alerts = whens.map((when) => ({ subject: 'plan', title: 'Run', when }))
  await setAlerts(notifications, 'reminders', alerts)
  expect([await notifications.permission(), phone.notifications.size]).toEqual(['undetermined', 0])

  expect(await notifications.requestPermission()).toBe('granted')
  await setAlerts(notifications, 'reminders', alerts)
  const clock = { hour: 7, minute: 5, channelId: 'reminders' }
  const instant = { type: 'date', timestamp: +moment, channelId: 'reminders' }
  expect([...phone.notifications.values()].map(({ trigger }) => trigger)).toEqual([
    instant,
    isIos ? { type: 'calendar', year: 2027, month: 12, day: 5, repeats: false, ...clock } : instant,
    { type: 'daily', ...clock },
    { type: 'weekly', weekday: 1, ...clock },
    { type: 'monthly', day: 5, ...clock },
    { type: 'yearly', month: 11, day: 5, ...clock },
  ])
  expect([...phone.channels]).toEqual(isIos ? [] : ['reminders'])

  await setAlerts(notifications, 'reminders', [])
  expect(phone.notifications.size).toBe(0)
})

test('a press reaches its own channel once, also when it launched the app', () => {
  const press = (identifier: string) => ({
    notification: { request: { identifier, content: { data: { channel: 'reminders' } } } },
  })
  const [timers, first, second] = [jest.fn(), jest.fn(), jest.fn()]
  phone.lastResponse = press('launch')
  notifications.onPressed('timers', timers)
  notifications.onPressed('reminders', first)()
  notifications.onPressed('reminders', second)
  phone.emitter.emit('notificationPressed', press('later'))
  expect([timers, first, second].map(({ mock }) => mock.calls.flat())).toEqual([[], ['launch'], ['later']])
})

test("an alert that has rung is taken off the system's list by its id", async () => {
  phone.presented.add('pasta').add('rice')
  await notifications.dismiss('pasta')
  expect(await notifications.shown()).toEqual(['rice'])
})
