/** The list without the item if it was there, and with it otherwise. */
export const toggled = <Item>(items: Item[] = [], item: Item): Item[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item]
