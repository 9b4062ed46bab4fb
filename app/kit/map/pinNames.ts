import type { Pin } from '@va/contract/kit/map'
import { truncate } from '@va/contract/text'
import type { Point, Size } from './plotView'

type Box = { left: number; top: number } & Size
export type PinName = { text: string; box: Box & { textAlign: 'left' | 'center' | 'right' } }

const pinRadius = 15
const fromPin = 21
const lineHeight = 16
const letterWidth = 7.5
const scaleBarHeight = 12

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height

/** Names next to their pins. One that would cover something is left to the list. */
export function pinNames(pins: Pin[], spots: Point[], plot: Size): PinName[] {
  const taken = spots.map(([x, y]): Box => ({
    left: x - pinRadius,
    top: y - pinRadius,
    width: 2 * pinRadius,
    height: 2 * pinRadius,
  }))
  const isFree = (box: Box): boolean =>
    Math.min(
      box.left,
      box.top,
      plot.width - box.left - box.width,
      plot.height - scaleBarHeight - box.top - box.height,
    ) >= 0 && !taken.some((other) => overlap(box, other))

  return spots.flatMap(([x, y], i): PinName | [] => {
    const text = truncate(pins[i]?.label ?? '', 22)
    // An ideograph is as wide as two letters.
    const width = (text.replace(/[\u2E80-\uD7FF]/g, '__').length + 1) * letterWidth
    const centred = Math.max(0, Math.min(plot.width - width, x - width / 2))
    const box = [
      { left: x + fromPin, top: y - lineHeight / 2 },
      { left: x - fromPin - width, top: y - lineHeight / 2 },
      { left: centred, top: y + fromPin },
      { left: centred, top: y - fromPin - lineHeight },
    ]
      .map((corner) => ({ ...corner, width, height: lineHeight }))
      .find(isFree)
    if (!box) return []
    taken.push(box)
    const beside = box.left > x ? 'left' : 'right'
    return { text, box: { ...box, textAlign: box.left === centred ? 'center' : beside } }
  })
}
