import type { Ports } from '../ports'
import { camera } from './browser/camera'
import { DatePicker } from './browser/DatePicker'
import { documents } from './browser/documents'
import { guardPage } from './browser/guardPage'
import { links } from './browser/links'
import { openStorage } from './browser/openStorage'
import { secureStore } from './browser/secureStore'
import { shareText } from './browser/shareText'
import { speech } from './browser/speech'
import { tileMap } from './browser/tileMap'
import { commonPorts } from './commonPorts'
import { unavailable } from './unavailable'

export const browserPorts: Ports = {
  ...commonPorts(location.origin),
  openStorage,
  secureStore,
  speech,
  calendar: { ...unavailable, events: () => Promise.reject(new Error('A browser has no calendar')) },
  camera,
  tracking: unavailable,
  Map: tileMap({ url: process.env.EXPO_PUBLIC_TILE_URL, credit: process.env.EXPO_PUBLIC_TILE_CREDIT }),
  DatePicker,
  documents,
  guardPage,
  links: links(),
  shareText: 'share' in navigator ? shareText : undefined,
  // A browser offers only a buzz, too coarse for a tap's feedback.
  haptic() {},
}
