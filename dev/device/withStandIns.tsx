import type { Ports } from '../../app/ports'
import { sampleEvents } from './sampleEvents'
import { guard, record, type SimulatedPhone } from './simulatedPhone'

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
  camera: {
    async photo(source) {
      const isAllowed = source === 'library' || (await guard(phone, 'Camera').requestPermission()) === 'granted'
      return isAllowed ? real.camera.photo(source) : 'denied'
    },
  },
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
