import type { AskEvent } from '@va/contract/events'
import { omit, type Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import { formulasIn } from '@va/contract/markup/plainText'
import { growthOf, isOneLiner, isTerm, joinWords } from '@va/contract/screen/parts'
import { expandComponent } from '@va/contract/screen/shorthand'
import type { KitComponent } from '@va/contract/screen/spec'
import type { OpenText, PartListener } from '../reply/partReader'
import { firstLine } from '../reply/strings'
import type { BuildComponent } from './componentBuilder'
import { stopsDraft } from './markedDraft'

type DraftEvent = Extract<AskEvent, { type: 'draft' }>
export type Draft = (words: string) => Omit<DraftEvent, 'type' | 'index'>

type PartOutput = {
  emit: (event: AskEvent) => void
  /** Where the component being written will stand, if the screen has room for it. */
  placeOf: (written: Fields) => { index: number; id: string } | undefined
  startDraft: (type: ComponentType) => Draft
}

export type PartWriter = PartListener & {
  /** The component has closed, or come to nothing. Sends no more of it, and says whether any had been sent. */
  end: () => boolean
  hasBegun: () => boolean
  sendWords: (draft: DraftEvent) => void
}

/** The component being written. `waiting` is a part whose formulas are being set, which nothing may overtake. */
type Growing = {
  index?: number
  wasSent?: true
  hasStopped?: boolean
  waiting?: Promise<void>
  shapes: string[]
  paragraphs?: string
}

/** Parts draw on the answer's allowance for formulas, most of which must be left for its components. */
const typesetCharacters = 192 * 1024

/** Sends the items and words of one component after another, each part built like a whole component. */
export function partWriter(build: BuildComponent, { emit, placeOf, startDraft }: PartOutput): PartWriter {
  let growing: Growing = { shapes: [] }
  /** `held` is the start of the text, until a part has opened it. */
  let open: { text: OpenText; draft: Draft; held?: string } | undefined
  let typesetSpent = 0

  function inOrder(event: AskEvent | Promise<AskEvent>): void {
    const owner = growing
    function send(ready: AskEvent): void {
      if (owner !== growing) return
      owner.wasSent = true
      emit(ready)
    }
    if (!owner.waiting && !(event instanceof Promise)) return send(event)
    owner.waiting = Promise.all([event, owner.waiting]).then(([ready]) => send(ready))
  }

  function withNewShapes(component: KitComponent, { shapes: sent }: Growing): KitComponent {
    if (!component.typeset) return component
    typesetSpent += JSON.stringify(component.typeset).length
    const shapes = omit(component.typeset.shapes, ...sent) as Record<string, string>
    sent.push(...Object.keys(shapes))
    return { ...component, typeset: { ...component.typeset, shapes } }
  }

  /** An `opening` is the start of a text, which may be markup that shows as such only later, as a first bullet does. */
  function sendPart(written: Fields | undefined, opening?: { marked?: true }): void {
    const owner = growing
    if (owner.hasStopped) return
    const place = written && typesetSpent < typesetCharacters ? placeOf(written) : undefined
    const built = written && place && build(written, place.id, { isPart: true })?.component
    if (!place || !built) {
      const type = expandComponent(written)?.type
      owner.hasStopped = !place || !type || Boolean(opening) || growthOf(type)?.needsAll
      return
    }
    const { index } = place
    const toEvent = (part: KitComponent): AskEvent => ({
      type: 'part',
      index,
      component: { ...withNewShapes(part, owner), ...opening },
      ...(opening && { open: true }),
    })
    owner.index = index
    inOrder(built instanceof Promise ? built.then(toEvent) : toEvent(built))
  }

  /** A formula goes with its outlines, since its source would take other room than they do. */
  function sendWords(draft: DraftEvent): void {
    const owner = growing
    const hasFormula = draft.marked && typesetSpent < typesetCharacters && formulasIn(draft.text).length > 0
    const built = hasFormula && build({ text: draft.text }, '', { isPart: true })?.component
    if (!built) return inOrder(draft)
    inOrder(Promise.resolve(built).then((set) => ({ ...draft, typeset: withNewShapes(set, owner).typeset })))
  }

  const hasBegun = (): boolean => growing.index !== undefined

  /** A text needs no part until its drafts stop. From there on it comes a paragraph at a time. */
  function onParagraphs(words: string, { partWith }: OpenText): void {
    if (hasBegun()) return sendPart({ text: words })
    growing.paragraphs = (growing.paragraphs ?? '') + words
    if (stopsDraft(words)) sendPart(partWith(growing.paragraphs))
  }

  function onWords(words: string, text: OpenText): void {
    if (growing.hasStopped) return
    if (text.kind === 'text') return onParagraphs(words, text)
    if (open?.text !== text)
      open = { text, held: '', draft: text.kind === 'code' ? (text) => ({ text }) : startDraft(text.type) }
    const piece = open.draft(words)
    if (!piece.text) return
    if (open.held === undefined) return sendWords({ type: 'draft', index: growing.index ?? 0, ...piece })
    open.held = joinWords(open.held, piece.text)
    // A one-liner has a layout of its own, so a likely one waits until it is whole or has outgrown that.
    if (!piece.text.trim() || (text.kind === 'bare' && isOneLiner(open.held))) return
    const written = text.partWith(open.held)
    // So has a term, but what has a subject is none.
    if (text.type === 'draft' && !written?.subject && isTerm(open.held.trim())) return
    sendPart(written, piece.marked ? { marked: true } : {})
    open.held = undefined
  }

  function end(): boolean {
    const { wasSent = false } = growing
    growing = { shapes: [] }
    return wasSent
  }

  return { onPart: sendPart, onWords, sendWords, end, hasBegun }
}

const batching = { together: 4, longestWaitMs: 100 }

/**
 * Each write costs the relay more than all the reading behind it. So once the screen has its first line, which is more
 * than anyone has read by then, the rest go a few at a time. `reset` forgets any that wait.
 */
export function draftBatcher(emit: (event: DraftEvent) => void): { add: typeof emit; reset: () => void } {
  let waiting: DraftEvent | undefined
  let timer: NodeJS.Timeout | undefined
  let count = 0
  let characters = 0

  function take(): DraftEvent | undefined {
    const taken = waiting
    clearTimeout(timer)
    waiting = timer = undefined
    return taken
  }

  function flush(): void {
    const event = take()
    if (event) emit(event)
  }

  return {
    add(event) {
      waiting = waiting ? { ...event, text: joinWords(waiting.text, event.text) } : event
      count += 1
      if (characters < firstLine || event.typeset || event.sources || count % batching.together === 0) flush()
      else timer ??= setTimeout(flush, batching.longestWaitMs)
      characters += event.text.replace(/[*~\u200B]/g, '').length
    },
    reset() {
      take()
      count = 0
    },
  }
}
