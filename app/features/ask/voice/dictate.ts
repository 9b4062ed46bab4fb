import type { Recognizer, Speech, SpeechEnd } from '../../../ports'

/** `settled` is what was typed, and the utterances that have ended. The recogniser may still revise `current`. */
export type Transcript = { settled: string; current: string }

export type Heard = { text: string; isFinal: boolean; afterPause: boolean }

/** Thai, Lao, Japanese and Chinese, which put no space between words. */
const unspaced = /[\u0E00-\u0EFF\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/

/** The first word or two of a guess are often replaced whole. */
const firstGuessLength = 8

export function textOf({ settled, current }: Transcript): string {
  const seam = settled.slice(-1) + current.slice(0, 1)
  return seam.length < 2 || /\s/.test(seam) || unspaced.test(seam) ? settled + current : `${settled} ${current}`
}

/** The share of `before`'s pairs of letters that `after` still has. */
function shareKept(before: string, after: string): number {
  const pairs = Array.from({ length: Math.max(1, before.length - 1) }, (_, i) => before.slice(i, i + 2))
  return pairs.filter((pair) => after.includes(pair)).length / pairs.length
}

/** After a pause some systems start afresh without saying so. That has to be told from a revision of the same words. */
function startsAfresh(current: string, { text, isFinal, afterPause }: Heard): boolean {
  const [before, after] = [current.toLowerCase(), text.toLowerCase()]
  if (shareKept(before, after) >= 0.5) return false
  // A final result always comes after a pause, so there the pause says nothing.
  if (afterPause && !isFinal) return true
  const mayBeSameNumber = /^\W?\d/.test(after)
  return before.length > firstGuessLength && !before.startsWith(after) && !mayBeSameNumber
}

export function hear(transcript: Transcript, heard: Heard): Transcript {
  const text = heard.text.trim()
  if (!text) return transcript
  const settled = startsAfresh(transcript.current, { ...heard, text }) ? textOf(transcript) : transcript.settled
  return heard.isFinal ? { settled: textOf({ settled, current: text }), current: '' } : { settled, current: text }
}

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
