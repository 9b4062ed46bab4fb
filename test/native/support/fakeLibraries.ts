import { File, Paths } from 'expo-file-system'
import { createHash, getRandomValues, randomUUID } from 'node:crypto'
import { permission, phone, request } from './phone'

// Stand-ins for the libraries whose native half cannot run here, written from their types and sources.

function subscribe(event: string, listener: (event: unknown) => void) {
  const { emitter } = phone
  emitter.on(event, listener)
  return { remove: () => emitter.off(event, listener) }
}

function cached(path: string, content: string) {
  const file = new File(Paths.cache, path)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return { uri: file.uri, name: file.name }
}

export const sqlite = {
  async openAsync({ name }: { name: string }) {
    if (!phone.databases.has(name)) phone.databases.set(name, outside.memoryStorage())
    const { query } = (await phone.databases.get(name)!).sql
    return {
      execute: query,
      executeRaw: async (...statement: Parameters<typeof query>) => ({ rawRows: await query(...statement) }),
      closeAsync: async () => {},
      delete: () => phone.databases.delete(name),
    }
  },
}

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
  getRandomValues,
  randomUUID,
}

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  async setItemAsync(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore')
    phone.keychain.set(key, value)
  },
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
}

export const streamingFetch = { fetch: outside.fetch }

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: false }),
  addNetworkStateListener: (listener: () => void) => subscribe('network', listener),
}

export const recognizer = {
  getPermissionsAsync: () => permission('microphone'),
  requestPermissionsAsync: () => request('microphone'),
  isRecognitionAvailable: () => true,
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => phone.languages,
  addListener: subscribe,
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(() => phone.emitter.emit('error', { error: 'aborted' })),
}

export const calendar = {
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: () => permission('calendar'),
  requestCalendarPermissions: () => request('calendar'),
  async getCalendars(type?: string) {
    if (type !== 'event' || phone.permissions.calendar !== 'granted') throw new Error('A permission is missing')
    return [{ id: '1' }]
  },
  listEvents: async () => phone.events,
}

export const calendarForm = {
  Frequency: { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly' },
  createEventInCalendarAsync: jest.fn(async (_event: object) => ({ action: 'saved' })),
}

export const audio = {
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ loop: false, play: jest.fn(), pause() {}, remove() {}, release: jest.fn() })),
}

export const mailComposer = { isAvailableAsync: jest.fn(async () => true), composeAsync: jest.fn() }

export const pickPhoto = async () => ({
  canceled: false,
  assets: [{ ...cached('ImagePicker/taken.heic', 'with GPS'), width: 4032, height: 3024 }],
})

export const imagePicker = {
  requestCameraPermissionsAsync: () => request('camera'),
  launchCameraAsync: jest.fn<Promise<object>, []>(pickPhoto),
  launchImageLibraryAsync: jest.fn<Promise<object>, []>(pickPhoto),
  getPendingResultAsync: jest.fn<Promise<object | null>, []>(async () => null),
}

/** The picked photo lies on its side, so it loads as a portrait. A saved file holds its own format and size as text. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = { width: 3024, height: 4032 }
      const saveAsync = async ({ format = '' }) =>
        cached('ImageManipulator/saved', `${format} ${size.width}x${size.height}`)
      const context = {
        resize(to: typeof size) {
          size = to
          return context
        },
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
        release() {},
      }
      return context
    },
  },
}

export const tracking = {
  getTrackingPermissionsAsync: () => permission('tracking'),
  requestTrackingPermissionsAsync: () => request('tracking'),
}

export const apple = {
  AppleAuthenticationButton: 'AppleButton',
  AppleAuthenticationButtonStyle: {},
  AppleAuthenticationButtonType: {},
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}

export const datePicker = { __esModule: true, default: 'DatePicker', DateTimePickerAndroid: { open: jest.fn() } }

export const maps = { __esModule: true, default: 'NativeMap', Marker: 'NativeMarker' }

export const documentPicker = {
  getDocumentAsync: async () => ({ canceled: false, assets: [cached('DocumentPicker/bank.csv', 'date,amount')] }),
}

export const synthesizer = {
  getAvailableVoicesAsync: async () => [
    { identifier: 'fr-fr-x-frb-network', language: 'fr-FR' },
    { identifier: 'fr-ca-x-caa-local', language: 'fr-CA' },
    { identifier: 'fr-fr-x-frb-local', language: 'fr-FR' },
    { identifier: 'sw-ke-x-swm-network', language: 'sw-KE' },
  ],
  speak: jest.fn(),
  stop: jest.fn(),
}

export const sharing = { shareAsync: jest.fn((uri: string) => new File(uri).text()) }

export const notifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: () => permission('notifications'),
  requestPermissionsAsync: () => request('notifications'),
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id: string) => void phone.channels.add(id),
  async scheduleNotificationAsync(asked: { identifier: string; content: object; trigger: object }) {
    // The library's own check of a trigger, which gives what its native half receives.
    const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync')
    phone.notifications.set(asked.identifier, { ...asked, trigger: parseTrigger(asked.trigger) })
  },
  getAllScheduledNotificationsAsync: async () => [...phone.notifications.values()],
  cancelScheduledNotificationAsync: async (id: string) => void phone.notifications.delete(id),
  getPresentedNotificationsAsync: async () => [...phone.presented].map((identifier) => ({ request: { identifier } })),
  dismissNotificationAsync: async (id: string) => void phone.presented.delete(id),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener: (listener: () => void) => subscribe('notificationPressed', listener),
}
