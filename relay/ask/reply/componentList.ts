import type { Fields } from '@va/contract/json'
import {
  extend,
  isEnvelope,
  isFirstHalf,
  isWord,
  jsonTokenizer,
  openElement,
  openFragment,
  parseElement,
  textAwaited,
  type Element,
} from './element'
import { partReader, type PartListener, type PartReader } from './partReader'
import { draftWords } from './strings'

export type ListListener = {
  onDraft: (words: string, isShorthand: boolean) => void
  onComponent: (written: Fields) => void
  /** Something that was meant as a component cannot be read. */
  onLost: () => void
  /** What follows the last component shows that an extra `}` closed it early. */
  onRetract: () => void
  parts?: PartListener
}

export type ComponentList = {
  /** Gives back the text after the list, once prose has ended it. */
  write: (text: string) => string | undefined
  /** Gives the quoted title, if one came after the list, and whether the reply stopped before the list did. */
  finish: () => { title?: string; unfinished: boolean }
}

/** What has been seen since the last element. */
type Gap = {
  /** That element, if it was whole. */
  after?: Element
  /** What stray text here costs. It is due only if the list goes on, since the same text may just be its end. */
  cost?: () => void
  closers: number
  /** Keys of the screen itself followed, and closed it. */
  isEnd?: boolean
}

const gapAfter = (after?: Element): Gap => ({ after, closers: 0 })
const isCloser = (token: string): boolean => token === '}' || token === ']'
const isValue = (token: string): boolean => /^("|[-.]?\d|(null|true|false)$)/.test(token)

/**
 * Reads what follows `"ui":`. It never trusts the list's own brackets, only those inside each component, so that a
 * slip stays where it happened.
 */
export function componentList({ onDraft, onComponent, onLost, onRetract, parts }: ListListener): ComponentList {
  /** `recovering` skips what remains of a damaged component; `past` is among the keys that follow the list. */
  let phase: 'reading' | 'recovering' | 'past' | 'ended' = 'reading'
  let element: Element | undefined
  let reader: PartReader | undefined
  let gap = gapAfter()
  /** Reads the open string, unless that is known not to be a text's. */
  let draft: ((piece: string) => string) | false | undefined
  let title: string | undefined
  let isLongForm = false
  let previous = ''
  let beforePrevious = ''

  function take(token: string): boolean {
    const isTitle = previous === ':' && beforePrevious === '"title"' && !element?.named
    if (isTitle && !(phase === 'past' && title)) title = token
    if (element) within(element, token)
    else if (phase === 'reading') between(token)
    else if (phase === 'recovering' && token === '{' && previous === ',' && isCloser(beforePrevious))
      element = openElement()
    beforePrevious = previous
    previous = token
    draft = undefined
    return phase !== 'ended'
  }

  function between(token: string): void {
    if (token === ',' || token === ']') {
      gap.cost?.()
      gap.cost = undefined
    } else if (token === '{') {
      if (previous === '}' && gap.closers > 1) phase = 'ended'
      else element = openElement()
    } else if (token === ':' && previous.startsWith('"')) {
      element = openFragment(previous)
      within(element, token)
    } else if (token.startsWith('"') && previous === ',' && beforePrevious === ']') {
      phase = 'past'
    } else if (isWord(token) && (previous === '' || (isCloser(previous) && gap.closers > 0))) {
      phase = 'ended'
    } else if (isValue(token)) {
      gap.cost = previous === '}' ? retract : onLost
    } else if (token === '}' && previous === '}' && gap.closers === 0 && gap.after?.fragile) {
      gap.cost = retract
    }
    if (isCloser(token)) gap.closers += 1
  }

  function within(current: Element, token: string): void {
    const state = extend(current, token, previous)
    if (state === 'open') {
      if (parts && phase === 'reading' && !current.headless) reader ??= partReader(current, parts)
      return reader?.take(token, previous)
    }
    element = reader = undefined
    const startsAnother = token === '{' && previous === ','
    if (startsAnother && phase === 'reading' && isFirstHalf(current)) {
      // An extra `{` has split a component before it named its type, and the second half would look whole.
      settle(current, undefined)
      gap.after = current
      element = openFragment()
    } else if (isEnvelope(current)) {
      gap.cost = current.headless ? retract : current.source === '{}' ? onLost : undefined
      if (state === 'broken' && phase === 'reading') between(token)
      else if (current.headless) gap.isEnd = true
    } else {
      settle(current, state === 'closed' ? parseElement(current) : undefined)
      if (startsAnother) element = openElement()
    }
  }

  function settle(current: Element, written: Fields | undefined): void {
    const { named, headless } = current
    // Inside a damaged long form, an item such as a draft's `{"text":…}` looks like a component in shorthand.
    if (phase === 'recovering' && (!named || (isLongForm && !current.source.includes('"type":')))) return
    if (written && named) isLongForm = 'type' in written
    if (written && named && !headless) onComponent(written)
    else if (headless && gap.after && !(named && gap.after.named)) retract()
    else onLost()
    if (named) title = undefined
    gap = gapAfter(written && !headless ? current : undefined)
    phase = written && (named || !headless) ? 'reading' : 'recovering'
  }

  /** The stray text was the end of the last element. One that is not `named` is already counted as lost. */
  function retract(): void {
    if (!gap.after?.named) return
    onRetract()
    gap.after.named = false
  }

  const tokenizer = jsonTokenizer(take, (piece) => {
    reader?.takeOpenString(piece, previous)
    const heading = draft === undefined && element && !element.headless ? textAwaited(element) : undefined
    draft ??= heading !== undefined && draftWords(parts !== undefined)
    const words = draft && (heading ?? '') + draft(piece)
    if (words) onDraft(words, !element?.source.includes('"type":'))
  })

  return {
    write: (text) => {
      const rest = tokenizer.write(text)
      // Items wait for the end of the piece, so a component that closes in the same piece costs no part.
      reader?.flush()
      return phase === 'ended' ? rest : undefined
    },
    finish: () => {
      const unfinished = Boolean(element?.named) || (phase === 'reading' && gap.closers === 0 && !gap.isEnd)
      if (element && !isEnvelope(element)) settle(element, undefined)
      return { title, unfinished }
    },
  }
}
