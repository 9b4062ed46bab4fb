import * as synthesizer from 'expo-speech'
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition'
import { AppState, Platform } from 'react-native'
import type { Speech, Voice } from '../../ports'
import { closestLocale, voiceOf } from '../commonPorts'
import { listen } from '../listen'
import { toPermission } from './system'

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

/** Apple's voices all work on the phone. On Android the library tells only a voice's name, such as "fr-fr-x-frb-local". */
const isOnDevice = ({ identifier }: synthesizer.Voice): boolean =>
  Platform.OS === 'ios' || identifier.endsWith('-local')

/** Android refuses more than 4,000 characters at once, so a longer text is said in parts that end at a space. */
const utterance = /[^]{1,3900}(?:\s|$)|[^]{3900}/g

export async function voiceFor(wanted: string): Promise<Voice | undefined> {
  const voices = (await synthesizer.getAvailableVoicesAsync()).filter(isOnDevice)
  const language = closestLocale(
    wanted,
    voices.map((each) => each.language),
  )
  if (!language) return undefined
  // Given only a language, iOS takes the voice that the user chose for it, but Android might take one on a server.
  const voice = Platform.OS === 'ios' ? undefined : voices.find((each) => each.language === language)?.identifier
  const say = (text: string, end: () => void): void =>
    text.match(utterance)?.forEach((part, i, parts) => {
      const onDone = i === parts.length - 1 ? end : undefined
      synthesizer.speak(part, { language, voice, onDone, onStopped: end, onError: end })
    })
  return voiceOf(say, () => void synthesizer.stop())
}
