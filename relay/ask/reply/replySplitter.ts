import { componentList, type ComponentList, type ListListener } from './componentList'
import { unquote } from './strings'

export type SplitListener = ListListener & {
  onTitle: (title: string) => void
  /** All that came so far was reasoning. */
  onDiscard: () => void
}

export type ReplySplitter = {
  write: (text: string) => void
  /** `answer` is the reply without its reasoning. `unfinished` means that the model stopped in mid-screen. */
  finish: () => { answer: string; unfinished: boolean }
}

/** One short sentence with JSON or a fence after it, as in "Here is your plan:\n```json". */
const leadIn = /^\s*[^\s<{`][^\n{`]{0,200}(:|[.!：。] *\r?\n)\s*[{`]/
const longestLeadIn = 256
/** How a model begins to think aloud, as in "Okay, the user wants" or "Let me draft it". */
const thinkingAloud = /^\s*(ok|okay|alright|hmm+|so|first|wait|let|we|i|the user|perhaps|maybe|try|draft|thinking)\b/i

/**
 * Reads a streaming reply. Some servers pass a model's reasoning on as text, often with a draft screen that it went on
 * to reject, and some mark only where that ends. So a reply that opens with anything but JSON, a fence or a
 * lead-in to them is held back until `</think>` or its end.
 */
export function replySplitter(listener: SplitListener): ReplySplitter {
  const afterReasoning = reasoningFinder()
  let screen = screenFinder(listener)
  let answer = ''
  let isHeld: boolean | undefined

  function write(piece: string): void {
    const rest = afterReasoning(piece)
    if (rest !== undefined) {
      if (isHeld === false) listener.onDiscard()
      screen = screenFinder(listener)
      answer = ''
      isHeld = false
    }
    if (piece.trim() !== '') isHeld ??= !/^\s*[{`]/.test(piece)
    const opening = isHeld && answer.length < longestLeadIn ? (answer + piece).slice(0, longestLeadIn) : ''
    answer += rest ?? piece
    if (isHeld === false) screen.write(rest ?? piece)
    else if (leadIn.test(opening) && !thinkingAloud.test(opening)) {
      isHeld = false
      screen.write(answer)
    }
  }

  function finish(): ReturnType<ReplySplitter['finish']> {
    if (isHeld && answer.trimStart().startsWith('<think')) return { answer: '', unfinished: true }
    if (isHeld) screen.write(answer)
    const stopsBeforeList = answer.trimStart().startsWith('{') && !answer.includes('}')
    return { answer, unfinished: screen.finish() ?? stopsBeforeList }
  }

  return { write, finish }
}

const longestTag = '</thinking>'.length

/** Gives the rest of a piece in which reasoning ends. A tag inside a JSON string is only being talked about. */
function reasoningFinder(): (piece: string) => string | undefined {
  let tag = ''
  let previous = ''
  let inString = false

  return (piece) => {
    let end: number | undefined
    for (let at = 0; at < piece.length; at++) {
      const character = piece.charAt(at)
      if (character === '\n') inString = false
      else if (character === '"') inString = inString ? previous === '\\' : /[{[:,]/.test(previous)
      if (character === '<' && !inString) tag = character
      else if (tag !== '') {
        tag = tag.length < longestTag ? tag + character : ''
        if (tag === '</think>' || tag === '</thinking>') end = at + 1
      }
      if (character > ' ') previous = previous === '\\' ? '' : character
    }
    return end === undefined ? undefined : piece.slice(end)
  }
}

/** `finish` says whether the list was left open, if there was one. */
type ScreenFinder = { write: (text: string) => void; finish: () => boolean | undefined }

const listKey = /"(?:ui|components)"[\s{}[\]]{0,16}:/
const longestListKey = 32
const titleField = /"title"\s*:\s*("(?:[^"\\]|\\.)*")[\s{}[\]]{0,16},/g

/** Finds the title and the component list in a streaming reply, whatever prose or fence is around them. */
function screenFinder(listener: SplitListener): ScreenFinder {
  let head = ''
  let recent = ''
  let list: ComponentList | undefined
  let hasTitle = false
  let hasComponent = false

  function setTitle(quoted: string | undefined): void {
    const title = quoted && unquote(quoted)
    hasTitle = Boolean(title)
    if (title) listener.onTitle(title)
  }

  function seekList(text: string): string {
    const window = recent + text
    const found = listKey.exec(window)
    if (!found) {
      head += text
      recent = window.slice(-longestListKey)
      return ''
    }
    const end = found.index + found[0].length - recent.length
    setTitle([...(head + text.slice(0, end)).matchAll(titleField)].at(-1)?.[1])
    head = recent = ''
    list = componentList({
      ...listener,
      onComponent: (written) => {
        hasComponent = true
        listener.onComponent(written)
      },
    })
    return text.slice(end)
  }

  function finish(): boolean | undefined {
    const end = list?.finish()
    if (!hasTitle) setTitle(end?.title)
    list = undefined
    return end?.unfinished
  }

  function write(piece: string): void {
    let text = piece
    // A list that held nothing was only prose that mentioned one, so the search goes on after it.
    while (text !== '' && (list || !hasComponent)) {
      if (!list) text = seekList(text)
      const rest = list?.write(text)
      if (rest === undefined) return
      finish()
      text = rest
    }
  }

  return { write, finish }
}
