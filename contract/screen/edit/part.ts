import { isFields, isSameJson, type Fields } from '../../json'
import { definitionOf, type ComponentType } from '../../kit'
import { stringsWithMarkup } from '../../markup/component'
import { asWritten, computedKey, parseWritten, shortenComponent } from '../shorthand'
import { parseComponent, type KitComponent } from '../spec'
import { EditProblem, quoted } from './words'

export type Item = {
  value: unknown
  /** The place in its list of the item that it stands for, where a step has said so. `null` is for none. */
  was?: number | null
  /** Its place before the edit, unless the edit wrote it. */
  index?: number
  /** Its heading was removed. */
  isOrphan?: boolean
}

/** A component while steps change it: its shorthand, with each list taken apart into items. */
export type Part = {
  id: string
  type: ComponentType
  /** The shorthand's keys in their order. For a list, `lists` is what counts. */
  fields: Fields
  lists: Map<string, Item[]>
  /** The key that holds what code computed, which no step may search or add to. */
  computed?: string
  /** Strings that only look like markup, such as those that the user typed. */
  literal: Set<string>
}

export const listsIn = (written: Fields): [key: string, items: unknown[]][] =>
  Object.entries(written).filter((entry): entry is [string, unknown[]] => Array.isArray(entry[1]))

/** The strings and numbers of an item, in order. */
export function cellsOf(value: unknown): string[] {
  if (typeof value === 'string' || typeof value === 'number') return [String(value)]
  return Array.isArray(value) || isFields(value) ? Object.values(value).flatMap(cellsOf) : []
}

export const cellsRead = (type: ComponentType, value: unknown): string[] =>
  cellsOf(value).map((cell) => definitionOf(type).withoutBraces?.(cell) ?? cell)

export function partOf(id: string, type: ComponentType, fields: Fields): Part {
  const lists = listsIn(fields).map(([key, items]) => [key, items.map((value, index) => ({ value, index }))] as const)
  return { id, type, fields, lists: new Map(lists), literal: new Set() }
}

export const openComponent = (component: KitComponent): Part => ({
  ...partOf(component.id, component.type, asWritten(component)),
  computed: computedKey(component),
  literal: new Set(component.marked ? [] : stringsWithMarkup(component)),
})

export const remaining = (items: Item[]): Item[] => items.filter(({ isOrphan }) => !isOrphan)

export function toWritten({ fields, lists }: Part): Fields {
  const values = [...lists].map(([key, items]) => [key, remaining(items).map(({ value }) => value)])
  return { ...fields, ...Object.fromEntries(values) }
}

/** The list that a step means when it names none. A table's head is its columns, but its items are its rows. */
export const mainList = ({ lists }: Part): string | undefined => (lists.has('rows') ? 'rows' : [...lists.keys()][0])

export function setField(part: Part, key: string, value: unknown, same?: boolean): void {
  part.fields = { ...part.fields, [key]: value }
  if (key === part.computed) part.computed = undefined
  if (!Array.isArray(value)) return void part.lists.delete(key)
  const before = part.lists.get(key) ?? []
  const wasAt = (i: number): number | undefined =>
    same && before.length === value.length ? before[i]?.index : undefined
  part.lists.set(
    key,
    value.map((item: unknown, i) => ({ value: item, was: wasAt(i) })),
  )
}

/** Sets a key of the shorthand, or a prop that the shorthand writes in some other way, such as a chart's `kind`. */
export function setProp(part: Part, key: string, value: unknown, same?: boolean): void {
  if (key === 'type' || key === 'props') throw new EditProblem('To change its type, write the whole component.')
  const written = toWritten(part)
  const before = parseWritten(written)?.component
  const isShorthand =
    written[key] !== undefined || !isSameJson(parseWritten({ ...written, [key]: value })?.component, before)
  if (!before || isShorthand) return setField(part, key, value, same)

  const props: Fields = before.props
  if (isSameJson(props[key], value ?? undefined)) return
  if (Array.isArray(props[key]) && part.lists.has(part.type)) return setField(part, part.type, value, same)
  const long = parseComponent({ ...before, props: { ...props, [key]: value } })
  if (!long || long.trimmed) throw new EditProblem(`${quoted(value)} is not valid for "${key}".`)
  const after = shortenComponent(long.component)
  for (const name of Object.keys({ ...written, ...after }))
    if (!isSameJson(written[name], after[name])) setField(part, name, after[name])
}

export const isHeading = ({ type }: Part, item?: Item): boolean =>
  item !== undefined && (definitionOf(type).isHeading?.(item.value) ?? false)
