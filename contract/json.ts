import { limits } from './limits'

/** Gives nothing for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** A JSON object whose content has not been checked. */
export type Fields = Record<string, unknown>

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

export const isText = (value: unknown): value is string => typeof value === 'string'

/** Whether these fields are text, as those in `optional` are if present. It serves where arktype is not yet loaded. */
export const hasTexts = <Key extends string>(
  value: unknown,
  required: Key[],
  optional: string[] = [],
): value is Fields & Record<Key, string> =>
  isFields(value) &&
  required.every((key) => isText(value[key])) &&
  optional.every((key) => value[key] === undefined || isText(value[key]))

export const omit = (fields: Fields, ...keys: string[]): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([key]) => !keys.includes(key)))

/** Maps a list, and leaves anything else for validation to refuse. */
export const mapItems = (list: unknown, expand: (item: unknown) => unknown): unknown =>
  Array.isArray(list) ? list.map(expand) : list

/** Models and clients write `null` for a field that they mean to leave out. */
export function withoutNulls(value: unknown, depth = 0): unknown {
  if (depth > limits.nesting) return undefined
  if (Array.isArray(value)) return value.map((item) => withoutNulls(item, depth + 1))
  if (!isFields(value)) return value
  const present = Object.entries(value).filter(([, field]) => field !== null && field !== undefined)
  return Object.fromEntries(present.map(([key, field]) => [key, withoutNulls(field, depth + 1)]))
}

const inKeyOrder = (_: string, value: unknown): unknown =>
  isFields(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value

/** Whether two values would be the same once stored, whatever the order of their keys. */
export const isSameJson = (one: unknown, other: unknown): boolean =>
  one === other || JSON.stringify(one, inKeyOrder) === JSON.stringify(other, inKeyOrder)
