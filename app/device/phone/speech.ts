import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition'
import { AppState, Platform } from 'react-native'
import type { Speech } from '../../ports'
import { listen } from '../listen'
import { closestLocale } from './closestLocale'
import { toPermission } from './toPermission'

export const speech: Speech = {
  permission: async () =>
    recognizer.isRecognitionAvailable() || recognizer.supportsOnDeviceRecognition()
      ? toPermission(await recognizer.getPermissionsAsync())
      : 'unavailable',
  requestPermission: () => recognizer.requestPermissionsAsync().then(toPermission),
  watchPermission(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener())
    return () => subscription.remove()
  },
  async recognizerFor(locale) {
    // Some Android speech services fail to list their languages, and recognise them all the same.
    const { locales, installedLocales } = await recognizer
      .getSupportedLocales({})
      .catch(() => ({ locales: [], installedLocales: [] }))
    // iOS lists every language as installed, and vouches only for the phone's own.
    const held = Platform.OS === 'ios' ? installedLocales.filter((tag) => tag === locale) : installedLocales
    const installed = recognizer.supportsOnDeviceRecognition() ? closestLocale(locale, held) : undefined
    return { language: installed ?? closestLocale(locale, locales) ?? locale, onDevice: installed !== undefined }
  },
  listen,
}
