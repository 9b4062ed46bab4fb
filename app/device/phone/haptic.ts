import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'
import type { Ports } from '../../ports'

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
