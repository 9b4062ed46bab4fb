import { setImmediate as letOthersRun } from 'node:timers/promises'

/** An ordinary question is smaller, and is estimated: the tokenizer's time and memory are spent only on large ones. */
export const smallBytes = 32 * 1024

/** A little high for prose and JSON. */
export const estimateTokens = (text: string): number => Math.ceil(Buffer.byteLength(text) / 3)

/** Text is counted and cut in slices, since the tokenizer blocks, and for a time that grows faster than a word's length. */
export const slices = /.{1,400}/gsu
export type Slice = { text: string; tokens: number }

export const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0)
export const lengthOf = (counted: Slice[]): number => sum(counted.map(({ text }) => text.length))
export const tokensIn = (counted: Slice[]): number => sum(counted.map(({ tokens }) => tokens))

/** Counts slices until they run out, or come to more than `most` tokens. */
export async function countFrom(take: () => string | undefined, most: number, signal: AbortSignal): Promise<Slice[]> {
  const { countTokens, setMergeCacheSize } = await import('gpt-tokenizer/encoding/o200k_base')
  // Its cache would keep users' words in memory after their answer.
  setMergeCacheSize(0)
  const counted: Slice[] = []
  for (let total = 0; total <= most;) {
    const text = take()
    if (text === undefined) break
    const tokens = countTokens(text, { disallowedSpecial: new Set() })
    total += tokens
    if (counted.push({ text, tokens }) % 10 === 0) await letOthersRun(undefined, { signal })
  }
  return counted
}

export const fitting = (from: Slice[], left: number): Slice[] => from.filter(({ tokens }) => (left -= tokens) >= 0)

/** How much of a text's start fits in `most` tokens. */
export async function measureStart(
  text: string,
  most: number,
  signal: AbortSignal,
): Promise<{ length: number; tokens: number }> {
  if (Buffer.byteLength(text) <= Math.min(smallBytes, most))
    return { length: text.length, tokens: estimateTokens(text) }
  const uncounted = text.matchAll(slices)
  const kept = fitting(await countFrom(() => uncounted.next().value?.[0], most, signal), most)
  return { length: lengthOf(kept), tokens: tokensIn(kept) }
}
