import { ExpoSpeechRecognitionModule as recognizer, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { Speech, SpeechEvent } from '../ports'

type Reason = Extract<SpeechEvent, { type: 'end' }>['reason']

const reasons: Partial<Record<ExpoSpeechRecognitionErrorCode, Reason>> = {
  aborted: 'stopped',
  'no-speech': 'stopped',
  'speech-timeout': 'stopped',
  interrupted: 'interrupted',
  'not-allowed': 'not_allowed',
}

export const listen: Speech['listen'] = ({ language, onDevice }, onEvent) => {
  // iOS starts in the background. A stop that overtakes the start is lost, and would leave the microphone on.
  let canStop = Platform.OS !== 'ios'
  let wantsStop = false
  const stopIfDue = (): void => {
    if (canStop && wantsStop && isLive()) recognizer.stop()
  }
  const end = (reason: Reason): void => {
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
    requiresOnDeviceRecognition: onDevice,
    iosTaskHint: 'dictation',
  })
  return {
    stop() {
      wantsStop = true
      stopIfDue()
    },
  }
}
