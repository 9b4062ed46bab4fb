/** How often each value occurs, the commonest first. */
export function tally<Value>(values: Value[]): [value: Value, count: number][] {
  const counts = new Map<Value, number>()
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)
  return [...counts].sort(([, a], [, b]) => b - a)
}

/** The part of the items, from 0 to 1, that pass the test. */
export const shareOf = <Item>(items: Item[], test: (item: Item) => unknown): number =>
  items.length === 0 ? 0 : items.filter(test).length / items.length

/** The items from the highest score down. Equals keep their order. */
export const ranked = <Item>(items: readonly Item[], score: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item)

/** The best guess at one of a file's conventions, and the readings to ask about if the file leaves it open. */
export type Decision<Value> = {
  guess: Value
  options?: Value[]
  /** The file says so outright, which counts for more than an account's habit. */
  isStated?: true
}
