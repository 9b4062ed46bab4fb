import { parseBlocks } from '@va/contract/markup/blocks'
import { cellsOf } from '@va/contract/screen/edit/part'
import { differing } from '@va/contract/screen/edit/patch'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { createContext } from 'react'

/** By the id of each component that an edit changed or moved, the strings that are new in it. */
export type Changed = ReadonlyMap<string, ReadonlySet<string>>

export const ChangedContext = createContext<Changed | undefined>(undefined)

/** Each string as a view may draw it: whole, or a block at a time. */
const stringsOf = (component?: KitComponent): string[] =>
  cellsOf(component?.props).flatMap((text) =>
    text.includes('\n') || component?.type === 'text' ? [text, ...cellsOf(parseBlocks(text))] : text,
  )

export function findChanged(before: ScreenSpec, after: ScreenSpec): Changed {
  const [oldOrder, newOrder] = [before, after].map(({ components }) => components.map(({ id }) => id))
  const stayed = oldOrder?.filter((id) => newOrder?.includes(id)) ?? []
  const moved = newOrder?.filter((id) => stayed.includes(id)).filter((id, i) => id !== stayed[i]) ?? []
  const changed = new Map(moved.map((id) => [id, new Set<string>()]))
  for (const component of differing(before, after)) {
    const old = new Set(stringsOf(before.components.find(({ id }) => id === component.id)))
    changed.set(component.id, new Set(stringsOf(component).filter((text) => !old.has(text))))
  }
  return changed
}
