import { type } from 'arktype'
import { isSameJson } from '../../json'
import { parseComponent, type KitComponent, type ScreenSpec } from '../spec'

const Index = type('number.integer >= 0')

/** For items whose words cannot tell: the place that each had in its list before, or `null` for a new one. */
export const Lineage = type({ id: 'string', list: 'string', index: Index, was: Index.or('null') }).array()
export type Lineage = typeof Lineage.infer

/** What turns one version of a screen into another. `components` are those that differ, each of them whole. */
export const Patch = type({ 'title?': 'string', order: 'string[]', removed: 'string[]', components: 'unknown[]' })
export type Patch = typeof Patch.infer

const byId = (components: KitComponent[]): Map<string, KitComponent> =>
  new Map(components.map((component) => [component.id, component]))

/** The components of `to` that `from` lacks, or has in another form. */
export function differing(from: ScreenSpec, to: ScreenSpec): KitComponent[] {
  const earlier = byId(from.components)
  return to.components.filter((component) => !isSameJson(component, earlier.get(component.id)))
}

export function patchBetween(from: ScreenSpec, to: ScreenSpec): Patch {
  const order = to.components.map(({ id }) => id)
  const removed = from.components.flatMap(({ id }) => (order.includes(id) ? [] : id))
  return { ...(to.title !== from.title && { title: to.title }), order, removed, components: differing(from, to) }
}

/** Gives nothing unless all of the patch is valid here. A component that the patch does not know of keeps its place. */
export function applyPatch(screen: ScreenSpec, { title, order, removed, components }: Patch): ScreenSpec | undefined {
  const parsed = components.map(parseComponent).flatMap((each) => (each && !each.trimmed ? each.component : []))
  const known = byId([...screen.components, ...parsed])
  const ids = [...new Set(order)].filter((id) => !(id in Object.prototype))
  const patched = ids.flatMap((id) => known.get(id) ?? [])
  if (parsed.length < components.length || patched.length < order.length) return undefined
  for (const [i, component] of screen.components.entries())
    if (!order.includes(component.id) && !removed.includes(component.id)) patched.splice(i, 0, component)
  return { ...screen, title: title ?? screen.title, components: patched }
}
