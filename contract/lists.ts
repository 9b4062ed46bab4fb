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
