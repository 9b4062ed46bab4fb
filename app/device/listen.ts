import { ExpoSpeechRecognitionModule as recognizer, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { Speech, SpeechEnd } from '../ports'

const reasons: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechEnd>> = {
  aborted: 'stopped',
  'no-speech': 'stopped',
  'speech-timeout': 'stopped',
  interrupted: 'interrupted',
  'not-allowed': 'not_allowed',
}

/** How long a stopped recogniser may take over its last words. Some Android services never finish. */
const lastWordsMs = 3000

export const listen: Speech['listen'] = ({ language, onDevice }, onEvent) => {
  // iOS starts in the background. A stop that overtakes the start is lost, and would leave the microphone on.
  let canStop = Platform.OS !== 'ios'
  let deadline: ReturnType<typeof setTimeout> | undefined
  const stopIfDue = (): void => {
    if (canStop && deadline !== undefined && isLive()) recognizer.stop()
  }
  const end = (reason: SpeechEnd): void => {
    clearTimeout(deadline)
    for (const subscription of subscriptions.splice(0)) subscription.remove()
    onEvent({ type: 'end', reason })
  }
  // In a browser the library goes on calling listeners that were removed.
  const isLive = (): boolean => subscriptions.length > 0
  const subscriptions = [
    recognizer.addListener('start', () => {
      canStop = true
      stopIfDue()
    }),
    recognizer.addListener('result', ({ results: [best], isFinal }) => {
      if (best && isLive()) onEvent({ type: 'text', text: best.transcript, isFinal })
    }),
    recognizer.addListener('error', ({ error }) => isLive() && end(reasons[error] ?? 'failed')),
    recognizer.addListener('end', () => isLive() && end('stopped')),
  ]
  recognizer.start({
    lang: language,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    // iOS takes this as a wish, and uses its server for a language that it does not hold.
    requiresOnDeviceRecognition: onDevice || Platform.OS === 'ios',
    iosTaskHint: 'dictation',
  })
  return {
    stop() {
      if (!isLive() || deadline !== undefined) return
      deadline = setTimeout(() => recognizer.abort(), lastWordsMs)
      stopIfDue()
    },
  }
}
