import { clamp } from '@va/contract/numbers'

/** What a layout places: a node, an arrow's label, or, in an outline, a second mention of the node that an arrow ends at. */
export type Item = { kind: 'node' | 'label' | 'mention'; index: number }

/** Layouts know nothing of fonts. An item wraps to any width, though below `least` it breaks a word. */
export type Sizes = {
  widthOf: (item: Item) => { least: number; most: number }
  heightOf: (item: Item, width: number) => number
}

export type Point = [x: number, y: number]
export type Box = Item & { x: number; y: number; width: number; height: number }

/** Each arrow is a line through its points, with its head at the last. */
export type Layout = { boxes: Box[]; arrows: Point[][]; height: number; isOutline?: boolean }

export const nodeItem = (index: number): Item => ({ kind: 'node', index })
export const labelItem = (index: number): Item => ({ kind: 'label', index })

export const boxAt = (item: Item, x: number, y: number, width: number, sizes: Sizes): Box => ({
  ...item,
  x,
  y,
  width,
  height: sizes.heightOf(item, width),
})

/** Points along a curve, after its start. */
export const along = (steps: number, pointAt: (share: number) => Point): Point[] =>
  Array.from({ length: steps }, (_, i) => pointAt((i + 1) / steps))

/** From one point to another by way of a rounded corner. */
export function roundCorner(from: Point, [x, y]: Point, to: Point): Point[] {
  const near = ([otherX, otherY]: Point): Point => [clamp(otherX - x, -8, 8), clamp(otherY - y, -8, 8)]
  const [before, after] = [near(from), near(to)]
  const pointAt = (t: number): Point => [
    x + before[0] * (1 - t) ** 2 + after[0] * t ** 2,
    y + before[1] * (1 - t) ** 2 + after[1] * t ** 2,
  ]
  return [from, pointAt(0), ...along(5, pointAt), to]
}

export type Wish = { x: number; width: number; weight: number }

/** Centres for a row of things, in order, `gap` apart and within the span, each as near its wish as its weight can bring it. */
export function spread(wishes: Wish[], gap: number, left: number, right: number): number[] {
  let taken = 0
  const offsets = wishes.map(({ width }) => (taken += width + gap) - gap - width / 2)
  // Neighbours that would overlap join in a block, which moves as one.
  const blocks: { shift: number; weight: number; count: number }[] = []
  wishes.forEach(({ x, weight }, i) => {
    let block = { shift: x - (offsets[i] ?? 0), weight, count: 1 }
    for (let last = blocks.at(-1); last && last.shift > block.shift; last = blocks.at(-1)) {
      blocks.pop()
      const joint = last.weight + block.weight
      const shift = (last.shift * last.weight + block.shift * block.weight) / joint
      block = { shift, weight: joint, count: last.count + block.count }
    }
    blocks.push(block)
  })
  const shifts = blocks.flatMap(({ shift, count }) =>
    Array<number>(count).fill(clamp(shift, left, right - taken + gap)),
  )
  return offsets.map((offset, i) => offset + (shifts[i] ?? 0))
}
