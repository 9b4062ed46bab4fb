import { type, type ArkErrors, type Out, type Type } from 'arktype'
import { limits } from '../limits'

/** A JSON object whose content has not been checked. */
export type Fields = Record<string, unknown>

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

export const omit = (fields: Fields, ...keys: string[]): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([key]) => !keys.includes(key)))

/** Maps a list, and leaves anything else for validation to refuse. */
export const mapItems = (list: unknown, expand: (item: unknown) => unknown): unknown =>
  Array.isArray(list) ? list.map(expand) : list

/** Names the positions in a list of tuples: `[["Tea", 3]]` becomes `[{label: "Tea", value: 3}]`. */
export const nameTuples = (list: unknown, ...keys: string[]): unknown =>
  mapItems(list, (item) =>
    Array.isArray(item) && item.length === keys.length
      ? Object.fromEntries(keys.map((key, i) => [key, item[i]]))
      : item,
  )

/** A list for the shorthand, which leaves out an empty one. */
export const unlessEmpty = <Item>(items: Item[]): Item[] | undefined => (items.length > 0 ? items : undefined)

export const joinLines = (...lines: (string | undefined)[]): string => lines.filter(Boolean).join('\n')

/** Text, where a number means the same thing. */
export const Cell = type('string | number').pipe((cell) => String(cell))

export const Words = Cell.narrow((text) => text.trim() !== '')

/** Large enough for any real figure, and small enough that sums and scales stay finite. */
export const Figure = type('number').atLeast(-1e100).atMost(1e100)

/** A list whose items stand alone, so that one bad item costs only itself. */
export const validItems = <Item>(parse: (item: unknown) => Item | ArkErrors): Type<(In: unknown[]) => Out<Item[]>> =>
  type('unknown[]').pipe((items) =>
    items
      .slice(0, limits.rows)
      .map((item) => parse(item))
      .filter((item): item is Item => !(item instanceof type.errors)),
  ) as never

/** Models and clients write `null` for a field that they mean to leave out. */
export function withoutNulls(value: unknown, depth = 0): unknown {
  if (depth > limits.nesting) return undefined
  if (Array.isArray(value)) return value.map((item) => withoutNulls(item, depth + 1))
  if (!isFields(value)) return value
  const present = Object.entries(value).filter(([, field]) => field !== null && field !== undefined)
  return Object.fromEntries(present.map(([key, field]) => [key, withoutNulls(field, depth + 1)]))
}
