import { dayOf, shiftDay } from '@va/contract/day'
import type { Ports, DeviceEvent } from '../../app/ports'
import { simulatedNotifications } from './simulatedNotifications'
import { guard, record, type SimulatedPhone } from './simulatedPhone'

/** A model-written week around today, with an all-day event, a clash, a night train and a trip of several days. */
function sampleEvents(now: Date): DeviceEvent[] {
  const at = (days: number, time = '00:00'): Date => new Date(`${shiftDay(dayOf(now), days)}T${time}`)
  const events = [
    { title: 'Book club', start: at(-1, '19:00'), end: at(-1, '21:00') },
    { title: 'Recycling day', start: at(0), end: at(1), allDay: true },
    { title: 'Team stand-up', start: at(0, '09:00'), end: at(0, '09:30') },
    { title: 'Design review', start: at(0, '11:00'), end: at(0, '12:30'), location: 'Room 4' },
    { title: 'Dentist', start: at(0, '12:00'), end: at(0, '12:45'), location: 'High Street' },
    { title: 'Climbing', start: at(0, '18:30'), end: at(0, '20:00') },
    { title: 'Budget planning', start: at(1, '10:00'), end: at(1, '11:00') },
    { title: 'Night train to Vienna', start: at(2, '21:40'), end: at(3, '07:00'), location: 'Central station' },
    { title: 'Vienna trip', start: at(3), end: at(6), allDay: true },
    { title: 'Haircut', start: at(7, '16:00'), end: at(7, '16:30') },
    { title: 'Car service', start: at(10, '08:00'), end: at(10, '09:00') },
  ]
  return events.map((event) => ({ allDay: false, ...event }))
}

/** Gives a browser what only a phone has. */
export const withStandIns = (real: Ports, phone: SimulatedPhone): Ports => ({
  ...real,
  calendar: {
    ...guard(phone, 'Calendar'),
    async events(from, to) {
      if (phone.getState().Calendar !== 'granted') throw new Error('Calendar permission is missing')
      return sampleEvents(real.now()).filter(({ start, end }) => start < to && end > from)
    },
  },
  toCalendar: {
    async openForm({ title, start, end, repeat }) {
      record(phone, `calendar form: ${title}, ${start} to ${end}${repeat ? `, ${repeat.words}` : ''}`)
      return 'saved'
    },
  },
  async composeMail({ subject = 'no subject', body }) {
    record(phone, `mail: ${subject}, ${body.length} characters`)
    return 'opened'
  },
  shareText: async (text) => record(phone, `share sheet: ${text.length} characters`),
  camera: {
    async photo(source) {
      const isAllowed = source === 'library' || (await guard(phone, 'Camera').requestPermission()) === 'granted'
      return isAllowed ? real.camera.photo(source) : 'denied'
    },
  },
  notifications: simulatedNotifications(phone),
  tracking: guard(phone, 'Tracking'),
  analytics: recordedAnalytics(real.analytics, phone),
  referral: async ({ code }) => record(phone, `referral ${code ?? 'with no code'}`),
})

/** Shows each event in the panel, and still sends it if PostHog is configured. */
function recordedAnalytics(real: Ports['analytics'], phone: SimulatedPhone): Ports['analytics'] {
  let isEnabled = false
  return {
    setEnabled(enabled) {
      isEnabled = enabled
      real.setEnabled(enabled)
    },
    track(event) {
      if (isEnabled) record(phone, Object.values(event).join(' '))
      real.track(event)
    },
  }
}
