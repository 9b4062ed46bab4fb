import { ExpoSpeechRecognitionModule as recognizer, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition'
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
  const end = (reason: Reason): void => {
    for (const subscription of subscriptions.splice(0)) subscription.remove()
    onEvent({ type: 'end', reason })
  }
  // In a browser the library goes on calling listeners that were removed.
  const isLive = (): boolean => subscriptions.length > 0
  const subscriptions = [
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
  return { stop: () => isLive() && recognizer.stop() }
}
