import type { AskEvent, ProviderRole, Step } from '@va/contract/events'
import { limits } from '@va/contract/limits'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import type { Working } from '@va/contract/working'
import type { Filling } from '../../../data/threads/turn'

/** One place on the screen, as the relay numbers them. */
export type Slot = {
  index: number
  /** One component, or one for each currency, or none if it could not be read. */
  shown: KitComponent[]
  filling?: Filling
  /** The words so far of a text that is still being written. */
  draft?: string
  /** Some or all of it could not be shown. */
  isDamaged?: boolean
  /** What arrived, if none of it could be read. */
  raw?: string
}

/** An answer as far as it has arrived. */
export type Progress = {
  provider: ProviderRole | null
  step: Step | 'sending'
  title: string
  slots: Slot[]
  working: Working | null
}

export type ProgressEvent =
  Exclude<AskEvent, { type: 'component' | 'done' | 'error' }> | { type: 'component'; slot: Slot }

export const noProgress: Progress = { provider: null, step: 'sending', title: '', slots: [], working: null }

/** A draft and the component that replaces it share an id, so the text is not drawn twice. */
export const slotId = (index: number): string => `c${index}`

/** The component with this id, and those that filling added to it for further currencies. */
export const inSlot = (id: string, components: KitComponent[]): KitComponent[] =>
  components.filter((each) => each.id.split(':')[0] === id)

export function advance(progress: Progress, event: ProgressEvent): Progress {
  switch (event.type) {
    case 'start':
      return { ...noProgress, provider: event.provider, step: 'thinking' }
    case 'status':
      return { ...progress, step: event.step }
    case 'title':
      return { ...progress, title: event.title }
    case 'working':
      return { ...progress, working: event.working }
    case 'component':
      return withSlot(progress, event.slot)
    case 'draft': {
      const { index } = event
      const before = progress.slots.find((slot) => slot.index === index)
      if (before && before.draft === undefined) return progress
      const text = (before?.draft ?? '') + event.text
      return withSlot(progress, { index, draft: text, shown: [{ type: 'text', id: slotId(index), props: { text } }] })
    }
  }
}

function withSlot(progress: Progress, slot: Slot): Progress {
  const others = progress.slots.filter(({ index }) => index !== slot.index)
  return { ...progress, slots: [...others, slot].sort((a, b) => a.index - b.index) }
}

export const screenSoFar = ({ title, slots }: Pick<Progress, 'title' | 'slots'>): ScreenSpec => ({
  version: 1,
  title,
  components: slots.flatMap(({ shown }) => shown).slice(0, limits.components),
})

/** The ids of the components that overtook the one before them. */
export const afterGaps = ({ slots }: Progress): string[] =>
  slots.flatMap(({ index, shown }, i) => (shown[0] && index > (slots[i - 1]?.index ?? -1) + 1 ? [shown[0].id] : []))
