const sliceMs = 24

/** Lets the screen draw and take taps. */
export const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0))

/** Goes through a long list, with a pause every few frames' worth of work. */
export async function inSlices<Item>(items: Iterable<Item>, take: (item: Item, index: number) => void): Promise<void> {
  let index = 0
  let until = Date.now() + sliceMs
  for (const item of items) {
    take(item, index++)
    if (Date.now() < until) continue
    await pause()
    until = Date.now() + sliceMs
  }
}
