import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition'
import type { Permission, Speech, Voice } from '../../ports'
import { closestLocale, voiceOf } from '../commonPorts'
import { listen } from '../listen'

const permissions = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' } as const

const microphone = (): Promise<PermissionStatus> => navigator.permissions.query({ name: 'microphone' })

/** Read from the browser, because the library's web build always answers "granted". */
async function permission(): Promise<Permission> {
  if (!recognizer.isRecognitionAvailable()) return 'unavailable'
  return permissions[(await microphone()).state]
}

export const speech: Speech = {
  permission,
  async requestPermission() {
    const current = await permission()
    // The browser asks by itself when listening starts, and a refusal ends it with `not_allowed`.
    return current === 'undetermined' ? 'granted' : current
  },
  watchPermission(listener) {
    const watched = microphone()
    void watched.then((status) => status.addEventListener('change', listener))
    return () => void watched.then((status) => status.removeEventListener('change', listener))
  },
  recognizerFor: async (language) => ({ language, onDevice: false }),
  listen,
}

export async function voiceFor(wanted: string): Promise<Voice | undefined> {
  if (!('speechSynthesis' in window)) return undefined
  // Chrome lists its voices some time after it is first asked for them.
  if (speechSynthesis.getVoices().length === 0)
    await new Promise((resolve) => speechSynthesis.addEventListener('voiceschanged', resolve, { once: true }))
  const voices = speechSynthesis.getVoices().filter(({ localService }) => localService)
  const tagOf = ({ lang }: SpeechSynthesisVoice): string => lang.replaceAll('_', '-')
  const lang = closestLocale(wanted, voices.map(tagOf))
  const suited = voices.filter((each) => tagOf(each) === lang)
  const voice = suited.find((each) => each.default) ?? suited[0]
  if (!voice) return undefined
  const say = (text: string, end: () => void): void =>
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice, lang, onend: end, onerror: end }))
  return voiceOf(say, () => speechSynthesis.cancel())
}
