import { truncate } from '@va/contract/characters'
import type { Pin } from '@va/contract/kit/map'
import type { Point, Size } from './plotView'

type Box = { left: number; top: number } & Size
export type PinName = { text: string; box: Box }

const pinRadius = 15
const fromPin = 19
const lineHeight = 16
const letterWidth = 7.5
const scaleBarHeight = 12

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height

/** Names under or over their pins. One that would cover something is left to the list. */
export function pinNames(pins: Pin[], spots: Point[], plot: Size): PinName[] {
  const taken = spots.map(([x, y]): Box => ({
    left: x - pinRadius,
    top: y - pinRadius,
    width: 2 * pinRadius,
    height: 2 * pinRadius,
  }))
  const isFree = (box: Box): boolean =>
    box.top >= 0 && box.top + lineHeight <= plot.height - scaleBarHeight && !taken.some((other) => overlap(box, other))

  return spots.flatMap(([x, y], i) => {
    const text = truncate(pins[i]?.label ?? '', 22)
    // An ideograph is as wide as two letters.
    const width = (text.replace(/[\u2E80-\uD7FF]/g, '__').length + 1) * letterWidth
    const left = Math.max(0, Math.min(plot.width - width, x - width / 2))
    const box = [y + fromPin, y - fromPin - lineHeight]
      .map((top) => ({ left, top, width, height: lineHeight }))
      .find(isFree)
    if (!box) return []
    taken.push(box)
    return { text, box }
  })
}
