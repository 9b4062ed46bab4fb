import type { Recognizer, Speech, SpeechEnd } from '../../../ports'
import { hear, textOf, type Transcript } from './transcript'

export type Ending = SpeechEnd | 'nothing_heard'

export type Dictation = {
  /** The last words may still arrive. */
  stop: () => void
  /** Tells it what the field holds. Once the user edits or sends the text, late words must not bring it back. */
  fieldChanged: (text: string) => void
}

type Options = { typed: string; onText: (text: string) => void; onEnd: (ending: Ending) => void }

const pauseMs = 1000

/** Listens once, and streams what is said after what was typed. */
export function dictate(speech: Speech, recognizer: Recognizer, { typed, onText, onEnd }: Options): Dictation {
  let transcript: Transcript = { settled: typed, current: '' }
  let heardAt = performance.now()
  let isOvertaken = false
  const written = new Set<string>()

  const { stop } = speech.listen(recognizer, (event) => {
    if (event.type === 'end') {
      const wasSilent = event.reason === 'stopped' && !isOvertaken && textOf(transcript) === typed
      return onEnd(wasSilent ? 'nothing_heard' : event.reason)
    }
    if (isOvertaken) return
    transcript = hear(transcript, { ...event, afterPause: performance.now() - heardAt >= pauseMs })
    heardAt = performance.now()
    written.add(textOf(transcript))
    onText(textOf(transcript))
  })

  return {
    stop,
    fieldChanged(text) {
      if (written.has(text)) return
      isOvertaken = true
      stop()
    },
  }
}
