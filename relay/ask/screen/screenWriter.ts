import type { AskEvent } from '@va/contract/events'
import type { Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import { limits } from '@va/contract/limits'
import { hasMarkup, type CitedSource } from '@va/contract/markup/plainText'
import { lacksNames } from '@va/contract/screen/curves'
import { unusedId, type KitComponent } from '@va/contract/screen/spec'
import { truncate } from '@va/contract/text'
import { askLimits } from '../askLimits'
import { replySplitter, type ReplySplitter } from '../reply/replySplitter'
import type { BuildComponent } from './componentBuilder'
import { markedDraft } from './markedDraft'
import { citedDraft, plainTitle, uncitedDraft, verbatim, type Cite } from './markup'
import { draftBatcher, partWriter, type Draft } from './partWriter'

export type ScreenOutput = {
  emit: (event: AskEvent) => void
  /** Has the app discard all that it was shown. */
  restart: () => void
  signal: AbortSignal
  drawsMarkup?: boolean
  drawsParts?: boolean
  /** Given once the turn has sources. */
  cite?: Cite
}

export type ScreenWriter = {
  write: (text: string) => void
  /** Waits for the components that are still being filled. */
  filled: () => Promise<unknown>
  /** Reads the end of the reply, and waits likewise. */
  finish: () => Promise<{ components: number; dropped: number } & ReturnType<ReplySplitter['finish']>>
  /** Sends nothing more, and says whether anything had been sent. */
  abandon: () => boolean
}

/** A chart `isHeld` until the calculator whose names it uses has come. */
type Slot = { index: number; trimmed: boolean; component?: KitComponent; isHeld?: boolean }

/** Turns the text of one model call into `title`, `draft`, `part` and `component` events. */
export function screenWriter(build: BuildComponent, output: ScreenOutput): ScreenWriter {
  const slots = new Set<Slot>()
  const ids = new Set<string>()
  const fills: Promise<void>[] = []
  const drafts = draftBatcher(output.emit)
  let title: string | undefined
  /** A title with markup waits for the first component, which shows whether the reply is in shorthand. */
  let heldTitle: string | undefined
  let comingTitle: Promise<string> | undefined
  let isShorthand: boolean | undefined
  let last: Slot | undefined
  let index = 0
  let drafted = false
  let draft: Draft | undefined
  let dropped = 0
  let sent = false

  function emit(event: AskEvent): void {
    sent = true
    if (event.type === 'draft' && output.drawsParts) return drafts.add(event)
    if (event.type === 'part') drafts.reset()
    output.emit(event)
  }

  function show(slot: Slot, component: KitComponent | undefined): void {
    slot.component = component
    if (!component || !slots.has(slot)) return
    slot.isHeld = lacksNames(
      component,
      [...slots].flatMap((each) => each.component ?? []),
    )
    if (!slot.isHeld) emit({ type: 'component', index: slot.index, component })
    if (component.type === 'calculator') for (const held of slots) if (held.isHeld) show(held, held.component)
  }

  function showTitle(text: string): void {
    title = truncate(text.trim(), askLimits.titleCharacters)
    if (title) emit({ type: 'title', title })
  }

  function onTitle(text: string): void {
    heldTitle = isShorthand === undefined && hasMarkup(text) ? text : undefined
    if (heldTitle) return
    const plain = isShorthand ? plainTitle(text, output.signal) : text
    if (typeof plain === 'string') return showTitle(plain)
    comingTitle = plain
    fills.push(plain.then((typed) => (comingTitle === plain ? showTitle(typed) : undefined)))
  }

  function noteForm(isShort: boolean): void {
    isShorthand ??= isShort
    if (heldTitle) onTitle(heldTitle)
  }

  function onComponent(written: Fields): void {
    noteForm(!('type' in written))
    const id = unusedId(written.id, ids)
    const built = ids.size < limits.components ? build(written, id) : undefined
    if (!built) return onLost()
    const slot = { index: index++, trimmed: built.trimmed }
    ids.add(id)
    slots.add(slot)
    last = slot
    endComponent()
    if (built.trimmed) dropped += 1
    if (built.component instanceof Promise) fills.push(built.component.then((filled) => show(slot, filled)))
    else show(slot, built.component)
  }

  /** Says whether any of the component that was being written has been sent. */
  function endComponent(): boolean {
    const wasSent = parts?.end() || drafted
    drafts.reset()
    drafted = false
    draft = undefined
    return wasSent
  }

  function onLost(): void {
    if (endComponent()) {
      if (parts) emit({ type: 'withdraw', index })
      // The app appends drafts by index, so one that came to nothing keeps its index to itself.
      index += 1
    }
    last = undefined
    dropped += 1
  }

  function onRetract(): void {
    if (!last) return
    slots.delete(last)
    if (!last.trimmed) dropped += 1
    output.restart()
    if (title) emit({ type: 'title', title })
    for (const slot of slots) show(slot, slot.component)
    // The app draws in order, so it must know which places will stay empty.
    const kept = new Set([...slots].map((slot) => slot.index))
    for (let place = 0; parts && place < index; place++) if (!kept.has(place)) emit({ type: 'withdraw', index: place })
  }

  function onDiscard(): void {
    slots.clear()
    ids.clear()
    title = heldTitle = comingTitle = isShorthand = last = undefined
    index = dropped = 0
    endComponent()
    if (sent) output.restart()
    sent = false
  }

  function startDraft(type: ComponentType = 'text'): Draft {
    const marked = markedDraft(!output.drawsMarkup)
    if (!output.cite || verbatim.includes(type)) return marked
    if (!parts) {
      const uncited = uncitedDraft()
      return (words) => marked(uncited(words))
    }
    const cited = citedDraft(output.cite)
    const unsent: CitedSource[] = []
    return (words) => {
      const { text, sources } = cited(words)
      const piece = marked(text)
      unsent.push(...sources)
      return piece.text && unsent.length > 0 ? { ...piece, marked: true, sources: unsent.splice(0) } : piece
    }
  }

  function placeOf(written: Fields): { index: number; id: string } | undefined {
    noteForm(true)
    return ids.size < limits.components ? { index, id: unusedId(written.id, ids) } : undefined
  }

  const parts = output.drawsParts && output.drawsMarkup ? partWriter(build, { emit, placeOf, startDraft }) : undefined
  const splitter = replySplitter({
    parts,
    onDiscard,
    onComponent,
    onLost,
    onRetract,
    onTitle,
    onDraft: (words, isShort) => {
      if (parts?.hasBegun()) return
      noteForm(isShort)
      const piece = isShort ? (draft ??= startDraft())(words) : { text: words }
      if (index >= limits.components || !piece.text) return
      drafted = true
      const send = parts?.sendWords ?? emit
      send({ type: 'draft', index, ...piece })
    },
  })

  return {
    write: splitter.write,
    filled: () => Promise.all(fills),
    finish: async () => {
      const ending = splitter.finish()
      await Promise.all(fills)
      const held = [...slots].filter(({ isHeld }) => isHeld).length
      return { components: slots.size - held, dropped: dropped + held, ...ending }
    },
    abandon: () => {
      slots.clear()
      endComponent()
      comingTitle = undefined
      return sent
    },
  }
}
