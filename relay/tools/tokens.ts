import { sum } from '@va/contract/lists'
import { createRequire } from 'node:module'
import { lazyThread } from './lazyThread'

/** An ordinary question is smaller, and is estimated: the tokenizer's time and memory are spent only on large ones. */
export const smallBytes = 32 * 1024

/** A little low for prose and JSON, so that an estimate is a little high. */
export const usualBytesPerToken = 3

export const estimateTokens = (text: string): number => Math.ceil(Buffer.byteLength(text) / usualBytesPerToken)

/** Text is counted and cut in slices, since the tokenizer's time grows faster than a word's length. */
export const slices = /.{1,400}/gsu
export type Slice = { text: string; tokens: number }
export const lengthOf = (counted: Slice[]): number => sum(counted.map(({ text }) => text.length))
export const tokensIn = (counted: Slice[]): number => sum(counted.map(({ tokens }) => tokens))

// Resolved through the package's `imports`, so that it is the same from the source and from the bundle.
const tokenizer = lazyThread<string[], number[]>(createRequire(import.meta.url).resolve('#token-worker'))
/** Few, so that answers take turns at the tokenizer. */
const slicesPerJob = 25

/** Counts slices until they run out, or come to more than `most` tokens. */
export async function countUpTo(texts: string[], most: number, signal: AbortSignal): Promise<Slice[]> {
  const counted: Slice[] = []
  const counts: number[] = []
  let total = 0
  for (const [i, text] of texts.entries()) {
    if (total > most) break
    signal.throwIfAborted()
    if (i === counts.length) counts.push(...(await tokenizer.run(texts.slice(i, i + slicesPerJob))))
    const tokens = counts[i] ?? 0
    total += tokens
    counted.push({ text, tokens })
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
  const kept = fitting(await countUpTo(text.match(slices) ?? [], most, signal), most)
  return { length: lengthOf(kept), tokens: tokensIn(kept) }
}
