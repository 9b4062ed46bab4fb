import type { ScreenSpec } from '@va/contract/screen/spec'
import { deviceSourceOf } from '../data/fill/fillComponent'
import type { Reads } from '../data/sharing/reads'
import type { Offer } from '../data/threads/openDrafts'

/** Words from a screen may hold whatever its model could read, or an event that the device filled in. */
export function offerFrom({ components }: ScreenSpec, reads: Reads | null, words: string): Offer {
  const hasEvents = components.some((component) => deviceSourceOf(component) === 'calendar')
  return { words, reads: { ...reads, ...(hasEvents && { calendar: true }) } }
}
