import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition'
import type { Permission, Speech } from '../../ports'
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
