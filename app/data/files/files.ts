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

/** A file that cannot be used. The message tells the user why, and what to do. */
export class RefusedFile extends Error {}

export function joinBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(chunks.reduce((size, { length }) => size + length, 0))
  let offset = 0
  for (const chunk of chunks) {
    whole.set(chunk, offset)
    offset += chunk.length
  }
  return whole
}

/** A name that any system takes, from a title that may hold anything. */
export function fileName(title: string, otherwise: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join(' ') ?? otherwise
  return `${[...words].slice(0, 60).join('').trim()}.${extension}`
}
