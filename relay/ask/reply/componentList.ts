import type { Fields } from '@va/contract/kit/fields'
import { draftWords } from './draftWords'
import { awaitsText, extend, isWord, openElement, parseElement, type Element } from './element'
import { jsonTokenizer } from './jsonTokenizer'

export type ListListener = {
  onDraft: (words: string) => void
  onComponent: (written: Fields) => void
  /** Something that was meant as a component cannot be read. */
  onLost: () => void
  /** What follows the last component shows that an extra `}` closed it early. */
  onRetract: () => void
}

export type ComponentList = {
  /** Gives back the text after the list, once prose has ended it. */
  write: (text: string) => string | undefined
  /** Gives the quoted title, if one came after the list. */
  finish: () => string | undefined
}

const isCloser = (token: string): boolean => token === '}' || token === ']'
const isValue = (token: string): boolean => /^(["\d-]|(null|true|false)$)/.test(token)

/**
 * Reads what follows `"ui":`. It never trusts the list's own brackets, only those inside each component, so that a
 * slip stays where it happened.
 */
export function componentList({ onDraft, onComponent, onLost, onRetract }: ListListener): ComponentList {
  /** `recovering` skips what remains of a damaged component; `after` is among the keys that follow the list. */
  let phase: 'reading' | 'recovering' | 'after' | 'ended' = 'reading'
  let element: Element | undefined
  let draft: ((piece: string) => string) | undefined
  /** The last whole object, until something shows that it really ended there. */
  let last: Element | undefined
  /** What came after `last` is harmless if the reply ends here, and part of `last` if the list goes on. */
  let doubt = false
  /** The open element is the second half of a component that an extra `{` split. */
  let remainder = false
  let title: string | undefined
  let previous = ''
  let beforePrevious = ''

  function take(token: string): boolean {
    const isOutside = !element || element.headless
    if (isOutside && beforePrevious === '"title"' && previous === ':' && !(phase === 'after' && title)) title = token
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
    const followsLast = last !== undefined && previous === '}' && !doubt && closers === 0
    if (doubt && ',]'.includes(token)) retract()
    if (token === '{') {
      if (previous === '}' && closers > 1) phase = 'ended'
      else element = openElement()
    } else if (token === ':' && previous.startsWith('"')) {
      if (listClosed) phase = 'after'
      else within((element = openElement(previous)), token)
    } else if (isWord(token) && (previous === '' || (isCloser(previous) && closers > 0))) {
      phase = 'ended'
    } else if (followsLast && (token === '}' ? last?.fragile : /^[\d.eE+-]/.test(token))) {
      doubt = true
    } else if (',]'.includes(token) && isValue(previous) && beforePrevious !== '}') {
      last = undefined
      onLost()
    }
    if (isCloser(token)) closers += 1
    if (token === ']') listClosed = true
  }
  /** The list's own closing brackets since the last element. */
  let closers = 0
  let listClosed = false

  function within(current: Element, token: string): void {
    const state = extend(current, token, previous)
    if (state === 'open') return
    settle(current, state === 'closed' ? parseElement(current) : undefined)
    const wasEmpty = current.source === '{'
    if (token === '{' && (previous === ',' || wasEmpty)) {
      element = openElement()
      remainder = !current.named && !wasEmpty && justDamaged
    }
  }
  let justDamaged = false

  function settle(current: Element, written: Fields | undefined): void {
    const wasRemainder = remainder
    element = undefined
    remainder = listClosed = justDamaged = false
    closers = 0
    if (wasRemainder || (phase === 'recovering' && !current.named)) return
    if (!written && !current.source.includes('"')) return

    if (current.headless && !current.named) {
      if (/^\{"(title|version)"/.test(current.source) && written) doubt = true
      else if (last) retract()
      else onLost()
    } else if (written && current.named && !current.headless) {
      title = undefined
      onComponent(written)
    } else if (!(current.headless && last && !last.named)) onLost()

    if (!current.headless || current.named) [last, doubt] = [written && !current.headless ? current : undefined, false]
    justDamaged = !written
    phase = written ? 'reading' : 'recovering'
  }

  function retract(): void {
    if (last?.named) onRetract()
    last = undefined
    doubt = false
  }

  const tokenizer = jsonTokenizer(take, (piece) => {
    if (!draft && element && !element.headless && awaitsText(element)) draft = draftWords()
    const words = draft?.(piece)
    if (words) onDraft(words)
  })

  return {
    write: (text) => {
      const rest = tokenizer.write(text)
      return phase === 'ended' ? rest : undefined
    },
    finish: () => {
      if (element) settle(element, undefined)
      return title
    },
  }
}
