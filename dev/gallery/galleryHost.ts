import type { Host } from '../../app/kit/host'
import { createKeyedState } from '../../app/kit/keyedState'

/** A host on a fixed day that does nothing but report what a view asked of it. */
export function galleryHost(report: (action: string) => void): Host {
  const reporting =
    (name: string) =>
    (...values: unknown[]): void =>
      report(`${name} ${values.map((value) => JSON.stringify(value)).join(' ')}`)
  return {
    now: () => new Date(2027, 2, 15, 9, 41),
    locale: 'en-GB',
    temperature: 'C',
    viewState: createKeyedState(),
    timers: createKeyedState(),
    haptic: () => {},
    keepAwake: () => () => {},
    ask: reporting('ask'),
    draft: reporting('draft'),
    openUrl: reporting('openUrl'),
    openPlace: reporting('openPlace'),
    saveRecord: reporting('saveRecord'),
    showRecords: reporting('showRecords'),
    chooseCategory: reporting('chooseCategory'),
    async connectCalendar() {
      report('connectCalendar')
      return 'denied'
    },
    canConnectCalendar: async () => true,
    posterUri: (posterUrl) => posterUrl,
  }
}
