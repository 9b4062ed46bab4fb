import { expect } from 'vitest'

/** `expect.poll`, with patience enough for a busy machine. */
export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 20_000 })
