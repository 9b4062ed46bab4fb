export const batchesOf = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size))

/** The list without the item if it was there, and with it otherwise. */
export const toggled = <Item>(items: Item[] = [], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item]
