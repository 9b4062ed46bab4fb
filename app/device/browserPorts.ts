import type { Ports } from '../ports'
import { createBell } from './browser/bell'
import { DatePicker } from './browser/DatePicker'
import { composeMail, guardPage, links, shareText } from './browser/page'
import { camera, documents } from './browser/pickers'
import { speech, voiceFor } from './browser/speech'
import { canStore, mayEvict, openStorage, secureStore } from './browser/storage'
import { tileMap } from './browser/tileMap'
import { commonPorts, unavailable } from './commonPorts'

export const browserPorts: Ports = {
  ...commonPorts(location.origin),
  openStorage,
  canStore,
  mayEvict,
  secureStore,
  speech,
  voiceFor,
  calendar: { ...unavailable, events: () => Promise.reject(new Error('A browser has no calendar')) },
  toCalendar: { writeFile: async (entries) => (await import('./browser/calendarFile')).calendarFile(entries) },
  // A page that is closed can be woken only by a push service.
  notifications: {
    ...unavailable,
    schedule: () => Promise.reject(new Error('A browser cannot schedule a notification')),
    pending: async () => [],
    async cancel() {},
    shown: async () => [],
    async dismiss() {},
    onPressed: () => () => {},
  },
  bell: createBell(),
  camera,
  tracking: unavailable,
  Map: tileMap({ url: process.env.EXPO_PUBLIC_TILE_URL, credit: process.env.EXPO_PUBLIC_TILE_CREDIT }),
  DatePicker,
  documents,
  guardPage,
  links: links(),
  composeMail,
  shareText: 'share' in navigator ? shareText : undefined,
  // A browser offers only a buzz, too coarse for a tap's feedback.
  haptic() {},
}
