import { spaced, wordsOf } from '../../../format/words'
import type { Recognizer, Speech, SpeechEnd } from '../../../ports'

type Transcript = {
  /** What was typed, and the utterances that have ended. */
  settled: string
  /** An utterance that seems to have ended, though the recogniser has not said so. */
  paused?: string
  /** The recogniser may still revise this. */
  current: string
}

export type Heard = { text: string; isFinal: boolean; afterPause: boolean }

/** Thai, Lao, Japanese and Chinese, which put no space between words. */
const unspaced = /[\u0E00-\u0EFF\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/

/** Words that a recogniser may rewrite as figures: "one hundred and five", or the "for" that begins "forty". */
const numberWord =
  /^(\d+|a|and|point|oh|zero|one|won|two|too?|three|for|five|ate|ten|eleven|twelve|(twen|thir|fou?r|fif|six|seven|eight?|nine)(teen|ty)?|hundred|thousand|[mb]illion|percent|(dollar|euro|pound|cent)s?)$/

function joined(left: string, right: string): string {
  const seam = left.slice(-1) + right.slice(0, 1)
  return seam.length < 2 || /\s/.test(seam) || unspaced.test(seam) ? left + right : `${left} ${right}`
}

export const textOf = ({ settled, paused = '', current }: Transcript): string =>
  joined(joined(settled, paused), current)

/** The share of `before`'s pairs of letters that `after` still has. */
function shareKept(before: string, after: string): number {
  const pairs = Array.from({ length: Math.max(1, before.length - 1) }, (_, i) => before.slice(i, i + 2))
  return pairs.filter((pair) => after.includes(pair)).length / pairs.length
}

/** Roughly how a word sounds: "eye" as "I", "whether" as "weather". */
const soundOf = (word: string): string =>
  word
    .replace(/^[aeiouy]+/, '*')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1')

const partsOf = (text: string): string[] => wordsOf(spaced(text))
const isFigure = (word: string): boolean => /^\d/.test(word)

/** In a long utterance, a recogniser may change its mind about one word in this many. */
const wordsPerRevision = 8

/** Whether `after` still has the words of `before`, by their sound or as figures. */
function keepsWords(before: string[], after: string[]): boolean {
  const sounds = after.map(soundOf)
  const hasNewFigure = after.some((word) => isFigure(word) && !before.includes(word))
  const lost = before.filter((word, i) => {
    if (isFigure(word)) return !after.some((figure) => figure.startsWith(word))
    if (hasNewFigure && numberWord.test(word)) return false
    // The last word may have been cut short.
    return !sounds.some((sound) => (i < before.length - 1 ? sound === soundOf(word) : sound.startsWith(soundOf(word))))
  })
  return lost.length <= before.length / wordsPerRevision
}

/**
 * Tells a new utterance from a revision of the last one. The library marks an utterance's end on Android and from
 * iOS 18, but earlier iPhones start afresh in silence, and in a browser it leaves out words that have not changed.
 * In doubt both are kept: a doubled word is easier to mend than a lost one.
 */
function startsAfresh(before: string, after: string, { isFinal, afterPause }: Heard): boolean {
  const [was, is] = [partsOf(before), partsOf(after)]
  const [first] = was
  if (!first || after.startsWith(before)) return false
  if (
    isFigure(is[0] ?? '') &&
    was.every((word) => numberWord.test(word)) &&
    !(afterPause && !isFinal && isFigure(first))
  )
    return false
  // A first word is often replaced whole, by what sounds like it: "ice", then "I spent".
  if (was.length === 1) return !soundOf(is.join('')).startsWith(soundOf(first))
  // A final result always comes after a pause, so there the pause says nothing.
  return afterPause && !isFinal ? !keepsWords(was, is) : shareKept(before, after) <= 0.5
}

export function hear(transcript: Transcript, heard: Heard): Transcript {
  const text = heard.text.trim()
  if (!text) return transcript
  const { settled, paused = '', current } = transcript
  let next = { settled, paused, current: text }
  // Words that come back had only been held back.
  if (paused && text.toLowerCase().startsWith(paused.toLowerCase())) next.paused = ''
  // Chrome ends the first words of a guess by themselves, and sends the rest again.
  else if (
    !(heard.isFinal && current.startsWith(text)) &&
    startsAfresh(current.toLowerCase(), text.toLowerCase(), heard)
  )
    next = { settled: joined(settled, paused), paused: current, current: text }
  return heard.isFinal ? { settled: textOf(next), current: '' } : next
}

export type Ending = SpeechEnd | 'nothing_heard'

export type Dictation = {
  /** The last words may still arrive. */
  stop: () => void
  /** Tells it what the field holds. Once the user edits or sends the text, late words must not bring it back. */
  fieldChanged: (text: string) => void
}

type Options = { typed: string; onText: (text: string) => void; onEnd: (ending: Ending) => void }

/** While someone speaks, results come more often than this. */
const pauseMs = 600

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
