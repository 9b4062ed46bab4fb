import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Speech, SpeechEnd } from '../../app/ports'
import { guard, type SimulatedPhone } from './simulatedPhone'

type Script = {
  /** Said a word at a time while the mic is held. `|` is a pause, after which the text starts afresh. */
  words: string
  /** What happens after the last word. One pointer cannot hold the mic and work the panel too. */
  ending: 'wait' | 'interrupt' | 'revoke'
  isListening: boolean
}

export type TypedSpeech = Speech & { script: StoreApi<Script> }

const wordMs = 120

const partialResults = (words: string): string[] =>
  words
    .split('|')
    .flatMap((utterance) => (utterance.match(/\S+/g) ?? []).map((_, i, said) => said.slice(0, i + 1).join(' ')))

export function typedSpeech(phone: SimulatedPhone): TypedSpeech {
  const script = createStore<Script>(() => ({
    words: 'plan three days | in Kyoto',
    ending: 'wait',
    isListening: false,
  }))

  const watchPermission: Speech['watchPermission'] = (listener) =>
    phone.subscribe((now, before) => now.Microphone !== before.Microphone && listener())

  const listen: Speech['listen'] = (_recognizer, onEvent) => {
    const results = partialResults(script.getState().words)
    const unwatch = watchPermission(() => end('not_allowed'))
    const timer = setInterval(() => {
      const text = results.shift()
      const { ending } = script.getState()
      if (text) onEvent({ type: 'text', text, isFinal: false })
      else if (ending === 'interrupt') end('interrupted')
      else if (ending === 'revoke') phone.setState({ Microphone: 'blocked' })
    }, wordMs)

    function end(reason: SpeechEnd): void {
      if (!script.getState().isListening) return
      clearInterval(timer)
      unwatch()
      script.setState({ isListening: false })
      onEvent({ type: 'end', reason })
    }

    script.setState({ isListening: true })
    return { stop: () => end('stopped') }
  }

  return {
    ...guard(phone, 'Microphone'),
    watchPermission,
    recognizerFor: async (language) => ({ language, onDevice: phone.getState().recognisesOnDevice }),
    listen,
    script,
  }
}
