import { Platform, Share } from 'react-native'
import type { Ports } from '../ports'
import { commonPorts, unavailable } from './commonPorts'
import { appleSignIn } from './phone/appleSignIn'
import { bell } from './phone/bell'
import { calendar, calendarForm } from './phone/calendar'
import { DatePicker } from './phone/DatePicker'
import { hasMaps, NativeMap } from './phone/NativeMap'
import { notifications } from './phone/notifications'
import { camera, documents } from './phone/pickers'
import { speech, voiceFor } from './phone/speech'
import { openStorage, secureStore } from './phone/storage'
import { composeMail, haptic, links, tracking } from './phone/system'

const isIos = Platform.OS === 'ios'

export function phonePorts(relayUrl: string | undefined): Ports {
  if (!relayUrl) throw new Error("The app was built without EXPO_PUBLIC_RELAY_URL, the relay's address")
  return {
    ...commonPorts(relayUrl),
    openStorage,
    secureStore,
    speech,
    voiceFor,
    calendar,
    toCalendar: calendarForm,
    notifications,
    bell,
    camera,
    // On Android the library answers "granted" without asking anyone.
    tracking: isIos ? tracking : unavailable,
    appleSignIn: isIos ? appleSignIn : undefined,
    Map: hasMaps() ? NativeMap : undefined,
    DatePicker,
    documents,
    links,
    composeMail,
    shareText: async (message) => void (await Share.share({ message })),
    haptic,
  }
}
