/** Keeps the first of each address. */
export const uniqueByUrl = <Item extends { url: string }>(items: Item[]): Item[] => {
  const seen = new Set<string>()
  return items.filter(({ url }) => !seen.has(url) && seen.add(url))
}
