import type { PermissionResponse } from 'expo'
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics'
import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { getTrackingPermissionsAsync, requestTrackingPermissionsAsync } from 'expo-tracking-transparency'
import { Linking, Platform } from 'react-native'
import type { Links, Ports, Permission, Tracking } from '../../ports'

export const links: Links = {
  onOpened(listener) {
    let isListening = true
    void Linking.getInitialURL().then((url) => url && isListening && listener(url))
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => {
      isListening = false
      subscription.remove()
    }
  },
  open: (url) => Linking.openURL(url),
  async openPlace({ lat, lng, label }) {
    // Android reads the name from between brackets, so it may hold none.
    const name = encodeURIComponent(label.replace(/[()]/g, ''))
    const place = `${lat},${lng}`
    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${place}&q=${name}` : `geo:${place}?q=${place}(${name})`,
    )
  },
  openSystemSettings: () => Linking.openSettings(),
}

/** On iOS it takes an account in Apple's own Mail. */
export const composeMail: Ports['composeMail'] = async (mail) => {
  if (!(await isAvailableAsync())) return 'no_app'
  await composeAsync(mail)
  return 'opened'
}

const ios = {
  select: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
}

/** These follow the user's touch-feedback setting and need no permission, unlike the vibrator. */
const android = { select: AndroidHaptics.Clock_Tick, success: AndroidHaptics.Confirm, warning: AndroidHaptics.Reject }

/** A phone that lacks an effect rejects, and stays still. */
export const haptic: Ports['haptic'] = (kind) =>
  void Promise.allSettled([Platform.OS === 'ios' ? ios[kind]() : performAndroidHapticsAsync(android[kind])])

export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status
}

export const tracking: Tracking = {
  permission: () => getTrackingPermissionsAsync().then(toPermission),
  requestPermission: () => requestTrackingPermissionsAsync().then(toPermission),
}
