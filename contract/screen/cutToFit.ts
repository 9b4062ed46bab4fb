import { isFields } from '../json'
import { levelFor } from '../lists'
import { truncate } from '../text'
import type { KitComponent, ScreenSpec } from './spec'

const sizeOf = (value: unknown): number => JSON.stringify(value)?.length ?? 0

/** Takes about `excess` characters off the end of the largest list or text in a value. */
function shorten(value: unknown, excess: number): unknown {
  if (typeof value === 'string') return truncate(value, Math.max(1, value.length - excess - 1))
  if (!Array.isArray(value) && !isFields(value)) return value
  const parts = Object.entries(value).map(([key, inner]) => ({ key, inner, size: sizeOf(inner) }))
  const total = parts.reduce((sum, { size }) => sum + size, 0)
  const [largest] = parts.sort((a, b) => b.size - a.size)
  if (!largest) return value
  if (Array.isArray(value) && largest.size <= total / 2)
    return value.slice(0, Math.max(1, Math.floor(value.length * (1 - excess / total))))
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [largest.key]: shorten(largest.inner, excess) })
}

function cutComponent(component: KitComponent, room: number): KitComponent {
  let props: unknown = component.props
  // By halves at most, so that two large lists are cut alike.
  for (let size = sizeOf(props), last = Infinity; size > room && size < last; last = size, size = sizeOf(props))
    props = shorten(props, Math.min(size - room, Math.ceil(size / 2)))
  return { ...component, props } as KitComponent
}

/** Shortens a screen's largest components until its props take about `room` characters, and names them. */
export function cutToFit(screen: ScreenSpec, room: number): { screen: ScreenSpec; cut: string[] } {
  const sizes = new Map(screen.components.map((component) => [component, sizeOf(component.props)]))
  const share = levelFor([...sizes.values()], room)
  const long = screen.components.filter((component) => (sizes.get(component) ?? 0) > share)
  const components = screen.components.map((each) => (long.includes(each) ? cutComponent(each, share) : each))
  return { screen: { ...screen, components }, cut: long.map(({ id }) => id) }
}
