export const batchesOf = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size))

/** The list without the item if it was there, and with it otherwise. */
export const toggled = <Item>(items: Item[] = [], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item]

/** Maps every item, or gives nothing as soon as one of them does. */
export function mapAll<Item, Result>(items: Item[], map: (item: Item) => Result | undefined): Result[] | undefined {
  const results: Result[] = []
  for (const item of items) {
    const result = map(item)
    if (result === undefined) return undefined
    results.push(result)
  }
  return results
}

/** Node 20 has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.get(key)?.push(item)) groups.set(key, [item])
  }
  return groups
}

export const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0)

/** The greatest size to which the largest can be cut so that all fit. Whatever is smaller stays whole. */
export function levelFor(sizes: number[], room: number): number {
  for (const [index, size] of [...sizes].sort((a, b) => a - b).entries()) {
    const level = room / (sizes.length - index)
    if (size > level) return level
    room -= size
  }
  return Infinity
}

type Point = { lead: string; detail?: string; mark?: string }

/** The items of a list component, which keeps `points` only where some have more than a lead. */
export const pointsOf = ({ points, items }: { points?: Point[]; items: string[] }): Point[] =>
  points ?? items.map((lead) => ({ lead }))
