import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { isFields } from '@va/contract/json'
import type { ScreenState } from '@va/contract/screen/stored'

export const digest = (value: unknown): string => bytesToHex(sha256(utf8ToBytes(JSON.stringify(value))).subarray(0, 8))

/** What the user entered on a screen, as against how they last looked at it. */
const entered = new Set<unknown>(['entries', 'answers', 'servings', 'picked'])
export const isEntry = (field: string): boolean => field.startsWith('entry ')

/** A field's name outlasts its tick, so it must not hold the item's words. */
const stateField = (path: unknown[]): string => `${entered.has(path[1]) ? 'entry' : 'state'} ${digest(path)}`

/** The state with only some of its fields. Each tick in a list is a field, and so is each other value. */
export function filterState(state: ScreenState, isKept: (field: string, value: string) => boolean): ScreenState {
  function filter(value: unknown, path: unknown[]): unknown {
    if (value === undefined) return undefined
    if (!Array.isArray(value) && !isFields(value))
      return isKept(stateField(path), JSON.stringify(value)) ? value : undefined
    const kept = Array.isArray(value)
      ? value.filter((item) => isKept(stateField([...path, item]), ''))
      : Object.fromEntries(
          Object.entries(value)
            .map(([key, inner]) => [key, filter(inner, [...path, key])])
            .filter(([, inner]) => inner !== undefined),
        )
    return Object.keys(kept).length > 0 ? kept : undefined
  }
  return (filter(state, []) ?? {}) as ScreenState
}

export function stateValues(state: ScreenState): Record<string, string> {
  const values: Record<string, string> = {}
  filterState(state, (field, value) => {
    values[field] = value
    return false
  })
  return values
}

/**
 * A tick from before there were stamps has the same one on every device and in every older backup, so that an untick
 * replaces it wherever it comes from. Any other value gives none, since a stamp must not hold the user's words.
 */
export const stampOfOldTick = (field: string, value?: string): string | undefined =>
  value === '' || field === 'done' ? `tick${value}` : undefined
