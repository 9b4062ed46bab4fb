import { startOf } from '@va/contract/day'
import {
  addNotificationResponseReceivedListener,
  AndroidAudioUsage,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  SchedulableTriggerInputTypes as Trigger,
  type NotificationResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { Alert, Notifications } from '../../ports'
import { toPermission } from './system'

const asAlarm = { importance: AndroidImportance.HIGH, audioAttributes: { usage: AndroidAudioUsage.ALARM } }

/** On Android a sound belongs to a channel, and on iOS to a notification. */
const channels = {
  reminders: { name: 'Reminders', importance: AndroidImportance.HIGH },
  timers: { name: 'Timers', sound: 'timer.wav', ...asAlarm },
  rounds: { name: 'Timer rounds', sound: 'chime.wav', ...asAlarm },
}

// Without a handler, nothing shows while the app is open. A timer then rings in the app itself.
setNotificationHandler({
  async handleNotification({ request }) {
    const shows = request.content.data?.channel !== 'timers'
    return { shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false }
  },
})

function toTrigger(when: Alert['when']): SchedulableNotificationTriggerInput {
  if (when instanceof Date) return { type: Trigger.DATE, date: when }
  const date = startOf(when.day)
  const [month, day] = [date.getMonth(), date.getDate()]
  const clock = { hour: Number(when.time.slice(0, 2)), minute: Number(when.time.slice(3)) }
  switch (when.every) {
    case 'day':
      return { type: Trigger.DAILY, ...clock }
    case 'week':
      return { type: Trigger.WEEKLY, weekday: date.getDay() + 1, ...clock }
    case 'month':
      return { type: Trigger.MONTHLY, day, ...clock }
    case 'year':
      return { type: Trigger.YEARLY, month, day, ...clock }
    case undefined:
      // Only iOS has a trigger that follows the clock into another zone. Its months start at 1, unlike the yearly one's.
      return Platform.OS === 'ios'
        ? { type: Trigger.CALENDAR, year: date.getFullYear(), month: month + 1, day, ...clock }
        : { type: Trigger.DATE, date: new Date(`${when.day}T${when.time}`) }
  }
}

/** From this API level, a new install starts without exact alarms. */
const android14 = 34
const openAlarmSettings = (): Promise<void> => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')

export const notifications: Notifications = {
  permission: () => getPermissionsAsync().then(toPermission),
  async requestPermission() {
    // Android shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') await setNotificationChannelAsync('reminders', channels.reminders)
    return toPermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
  },
  async schedule({ id, channel, title, body, when, isBrief }) {
    const channelId = isBrief ? 'rounds' : channel
    if (Platform.OS === 'android') await setNotificationChannelAsync(channelId, channels[channelId])
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: channelId === 'reminders' || channels[channelId].sound, data: { channel } },
      trigger: { ...toTrigger(when), channelId },
    })
  },
  pending: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancel: cancelScheduledNotificationAsync,
  shown: async () => (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  dismiss: dismissNotificationAsync,
  onPressed(channel, listener) {
    function take(response: NotificationResponse | null): void {
      const request = response?.notification.request
      if (request?.content.data?.channel !== channel) return
      // Otherwise the next account to sign in would be handed the same press.
      clearLastNotificationResponse()
      listener(request.identifier)
    }
    take(getLastNotificationResponse())
    const subscription = addNotificationResponseReceivedListener(take)
    return () => subscription.remove()
  },
  get openAlarmSettings() {
    return Platform.OS === 'android' && Platform.Version >= android14 ? openAlarmSettings : undefined
  },
}
