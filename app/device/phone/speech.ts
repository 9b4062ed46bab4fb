import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition'
import { AppState, Platform } from 'react-native'
import type { Speech } from '../../ports'
import { listen } from '../listen'
import { toPermission } from './system'

/**
 * A phone set to English in Germany says `en-DE`, which no recogniser offers. This finds the same language and region
 * whatever the script, then the language where it is at home, then the language anywhere.
 */
function closestLocale(wanted: string, offered: string[]): string | undefined {
  const [language = '', ...rest] = wanted.split('-')
  const region = rest.find((part) => /^([A-Z]{2}|\d{3})$/.test(part))
  const homes: Record<string, string> = { en: 'US', zh: rest.includes('Hant') ? 'TW' : 'CN' }
  const closest = [wanted, `${language}-${region}`, `${language}-${homes[language] ?? language.toUpperCase()}`]
  return closest.find((tag) => offered.includes(tag)) ?? offered.find((tag) => tag.startsWith(`${language}-`))
}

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
