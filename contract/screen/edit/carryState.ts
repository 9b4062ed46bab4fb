import { isFields, isSameJson, type Fields } from '../../json'
import { definitionOf } from '../../kit'
import { groupBy } from '../../lists'
import { withoutMarkup } from '../../markup/component'
import { queryOf } from '../../query/meaning'
import { asWritten } from '../shorthand'
import type { KitComponent, ScreenSpec } from '../spec'
import { itemKeys, type ScreenState } from '../stored'
import { cellsRead, listsIn } from './part'
import { differing, type Lineage } from './patch'

/** An item as state knows it: by its component, and by the key that its first cell gives it. */
type Named = { id: string; type: string; list: string; index: number; key: string; name: string; whole: string }

/** The same item in two versions of a screen. */
type Pair = { from: Named; to: Named }

function itemsOf(component: KitComponent): Named[] {
  const { id, type } = component
  return listsIn(asWritten(withoutMarkup(component))).flatMap(([list, items]) => {
    const cells = items.map((item) => cellsRead(type, item))
    const names = cells.map(([name = '']) => name)
    return itemKeys(names).map((key, index) => {
      return { id, type, list, index, key, name: names[index] ?? '', whole: JSON.stringify(cells[index]) }
    })
  })
}

/** Beyond this many unpaired items, a list was replaced and not reworded. */
const mostReworded = 200

/** Pairs the items of the components that differ: as the edit said, then by equal words, then by like words. */
export function pairItems(before: ScreenSpec, after: ScreenSpec, lineage: Lineage): Pair[] {
  const old = new Set(differing(after, before).flatMap(itemsOf))
  const fresh = new Set(differing(before, after).flatMap(itemsOf))
  const pairs: Pair[] = []

  function pair(from: Named | undefined, to: Named): void {
    if (from && old.delete(from) && fresh.delete(to)) pairs.push({ from, to })
  }
  function pairBy(keyOf: (item: Named) => unknown[], newKeyOf = keyOf): void {
    const waiting = groupBy([...old].reverse(), (item) => JSON.stringify(keyOf(item)))
    for (const item of fresh) pair(waiting.get(JSON.stringify(newKeyOf(item)))?.pop(), item)
  }

  const said = new Map(lineage.map(({ id, list, index, was }) => [JSON.stringify([id, list, index]), was]))
  const placeOf = ({ id, list, index }: Named): unknown[] => [id, list, index]
  const wasOf = (item: Named): number | null | undefined => said.get(JSON.stringify(placeOf(item)))
  pairBy(placeOf, (item) => [item.id, item.list, wasOf(item)])
  for (const item of fresh) if (wasOf(item) === null) fresh.delete(item)
  pairBy(({ id, list, whole }) => [id, list, whole])
  pairBy(({ id, list, name }) => [id, list, name])
  pairBy(({ type, list, name }) => [type, list, name])

  if (Math.max(old.size, fresh.size) > mostReworded) return pairs
  const cores = new Map([...old, ...fresh].map((item) => [item, coreOf(item.name)]))
  const alike = (item: Named, others: Set<Named>): Named[] =>
    [...others].filter(
      (other) => other.id === item.id && other.list === item.list && isRewording(cores.get(item), cores.get(other)),
    )
  for (const item of fresh) {
    const [only, ...more] = alike(item, old)
    if (only && more.length === 0 && alike(only, fresh).length === 1) pair(only, item)
  }
  return pairs
}

/** "200 g ", "1½ cups of ", "3 × " */
const leadingAmount = /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞\s.,/–-]*(?:(k?g|[mcd]?l|oz|lbs?|tb?sp|cups?|pairs?|[x×])\s+)?(?:of )?/
/** " (wool)", ", chopped", " – the blue one", " ×3" */
const remark = /\s*(?:[(（,，:：;]|\s[-–—]\s|\s[x×]\s?\d).*/s

type Core = { words: string[]; isMeasured: boolean }

/** The words that say what an item is, without its amount, its remarks or its plural. */
function coreOf(name: string): Core {
  const text = name.toLowerCase()
  const [amount = '', unit = ''] = leadingAmount.exec(text) ?? []
  const words =
    text
      .slice(amount.length)
      .replace(remark, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  return { words: words.map((word) => word.replace(/(?<=...)e?s$|e$/, '')), isMeasured: /^[^px×]/.test(unit) }
}

/**
 * "Socks" is reworded as "5 pairs of wool socks", and "Book hotel" as "Book hotel in Rome". A wrong tick is worse than
 * a lost one, so one more noun makes another thing ("Phone charger"), and so does any word in an ingredient ("oat milk").
 */
function isRewording(one?: Core, other?: Core): boolean {
  if (!one || !other) return false
  const [short = '', long = ''] = [one, other]
    .map(({ words }) => ` ${words.join(' ')} `)
    .sort((a, b) => a.length - b.length)
  if (short.trim() === '' || !long.includes(short)) return false
  if (one.isMeasured || other.isMeasured) return short === long
  return !/^\S+ $/.test(long.slice(long.lastIndexOf(short) + short.length))
}

/** The part of some state that holds in the other version, and the part that does not. */
type Split<Value = unknown> = { kept: Value; lost: Value }

/** Moves state from one version of a screen to another. */
export function carryState(state: ScreenState, from: ScreenSpec, to: ScreenSpec, pairs: Pair[]): Split<ScreenState> {
  const changed = differing(to, from)
  const kept: ScreenState = {}
  const lost: ScreenState = {}
  const keep = (id: string, value: unknown): void => {
    if (value !== undefined) kept[id] = joinState(kept[id], value)
  }

  for (const [id, value] of Object.entries(state)) {
    // A further currency keeps its state under `id:CODE`.
    const before = changed.find((each) => id === each.id || (queryOf(each) && id.startsWith(`${each.id}:`)))
    if (!before) {
      keep(id, value)
      continue
    }
    const after = to.components.find((each) => each.id === before.id)
    const targets = new Map(
      pairs.flatMap(({ from: old, to: next }) => (old.id === before.id ? [[old.key, next] as const] : [])),
    )
    const keys = new Set(itemsOf(before).map(({ key }) => key))
    const rename = (key: string): string | undefined =>
      !keys.has(key) ? key : targets.get(key)?.id === before.id ? targets.get(key)?.key : undefined
    // The state of a query names filled values, which must never come to pass for a model's own.
    const isSame = after?.type === before.type && isSameJson(queryOf(after), queryOf(before))
    const split = isSame ? splitState(value, rename, defaultsOf(before), defaultsOf(after)) : { lost: value }
    keep(id, split.kept)
    if (split.lost !== undefined) lost[id] = split.lost

    // A tick follows its item into another component.
    for (const [field, held] of isFields(split.lost) ? listsIn(split.lost) : []) {
      const gone = held.filter((key) => {
        const target = typeof key === 'string' ? targets.get(key) : undefined
        if (target?.type === before.type) keep(target.id, { [field]: [target.key] })
        return target?.type !== before.type
      })
      lost[id] = { ...(lost[id] as Fields), [field]: gone }
    }
  }
  return { kept, lost }
}

const defaultsOf = ({ type, props }: KitComponent): Fields | undefined => definitionOf(type).defaults?.(props)

function splitState(
  value: unknown,
  rename: (key: string) => string | undefined,
  before?: unknown,
  after?: unknown,
): Partial<Split> {
  if (Array.isArray(value)) {
    const splits = value.map((each) => splitState(each, rename))
    const lost = splits.flatMap((each) => (each.lost === undefined ? [] : [each.lost]))
    return { kept: splits.flatMap(({ kept }) => (kept === undefined ? [] : [kept])), ...(lost.length > 0 && { lost }) }
  }
  if (!isFields(value)) {
    const kept = typeof value === 'string' ? rename(value) : value
    // An edit that sets the servings or an input overrules what the user had entered there.
    return kept === undefined || !isSameJson(before, after) ? { lost: value } : { kept }
  }
  const kept: [string, unknown][] = []
  const lost: [string, unknown][] = []
  for (const [key, inner] of Object.entries(value)) {
    const name = rename(key)
    const [was, is] = [before, after].map((defaults) => (isFields(defaults) ? defaults[key] : undefined))
    const split = name === undefined ? { lost: inner } : splitState(inner, rename, was, is)
    if (name !== undefined && split.kept !== undefined) kept.push([name, split.kept])
    if (split.lost !== undefined) lost.push([key, split.lost])
  }
  return { kept: Object.fromEntries(kept), ...(lost.length > 0 && { lost: Object.fromEntries(lost) }) }
}

/** Joins two parts of some state. Where both hold a value, the newer counts. */
export function joinState<State>(older: State, newer: State): State {
  if (Array.isArray(older) && Array.isArray(newer)) return [...new Set([...newer, ...older])] as State
  if (!isFields(older) || !isFields(newer)) return newer ?? older
  const [old, fresh] = [new Map(Object.entries(older)), new Map(Object.entries(newer))]
  const keys = new Set([...old.keys(), ...fresh.keys()])
  return Object.fromEntries([...keys].map((key) => [key, joinState(old.get(key), fresh.get(key))])) as State
}
