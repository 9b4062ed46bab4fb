import {
  countUpTo,
  estimateTokens,
  fitting,
  lengthOf,
  slices,
  smallBytes,
  sum,
  tokensIn,
  type Slice,
} from '../tools/tokens'
import type { Cut } from '../tools/toolDefinitions'
import type { Message, ModelRequest } from './provider'

/** In tokens. A call holds a document of 100 pages within a context of 128,000, and a turn sends it three times. */
export const inputLimits = { perCall: 100_000, perTurn: 300_000 } as const

export const cutMark = '\n[Truncated: part of this was cut, because it was too long. Say so if it matters.]\n'
const cutMarkTokens = 30

/** Providers scale a photo down until it costs about this at most. */
const photoTokens = 3000

async function countSlices(whole: string, signal: AbortSignal): Promise<Slice[]> {
  const all = whole.match(slices) ?? []
  const head = await countUpTo(all, inputLimits.perCall / 2, signal)
  const tail = (await countUpTo(all.slice(head.length).reverse(), inputLimits.perCall / 2, signal)).reverse()
  const uncounted = all.slice(head.length, all.length - tail.length)
  // If the ends fill a call, what lies between them will be cut, and is not worth counting.
  const middle = uncounted.length > 0 ? [{ text: uncounted.join(''), tokens: inputLimits.perCall }] : []
  return [...head, ...middle, ...tail]
}

/** Keeps both ends: a message opens with its context and closes with the question. */
function cutMiddle(counted: Slice[], room: number): Slice[] {
  if (tokensIn(counted) <= room) return counted
  const tail = fitting([...counted].reverse(), (room - cutMarkTokens) / 2).reverse()
  const head = fitting(counted, room - cutMarkTokens - tokensIn(tail))
  return [...head, { text: cutMark, tokens: cutMarkTokens }, ...tail]
}

/** The greatest size to which the largest can be cut so that all fit. Whatever is smaller stays whole. */
function levelFor(sizes: number[], room: number): number {
  for (const [index, size] of [...sizes].sort((a, b) => a - b).entries()) {
    const level = room / (sizes.length - index)
    if (size > level) return level
    room -= size
  }
  return Infinity
}

const textsOf = (message: Message): string[] =>
  message.role === 'tool' ? message.results.map(({ content }) => content) : [message.text]

const withTexts = (message: Message, change: (text: string) => string): Message =>
  message.role === 'tool'
    ? { ...message, results: message.results.map((result) => ({ ...result, content: change(result.content) })) }
    : { ...message, text: change(message.text) }

/** Where `tokens` is an estimate, `atMost` is what text that was made to defeat it could come to. */
type Fitted = { request: ModelRequest; tokens: number; atMost?: number; cuts?: Cut[] }

/**
 * Cuts the requests of one turn to `room` tokens. It gives nothing if what cannot be cut, which is the prompt and the
 * model's own tool calls, leaves no room.
 */
export function inputFitter(): (
  request: ModelRequest,
  room: number,
  signal: AbortSignal,
) => Promise<Fitted | undefined> {
  const counts = new Map<string, Slice[]>()
  const slicesOf = (text: string): Slice[] => counts.get(text) ?? []
  const sizeOf = (text: string): number => tokensIn(slicesOf(text))

  return async (request, room, signal) => {
    const { system, tools, messages } = request
    const ours = [system, JSON.stringify(tools)]
    const uncut = [...ours, JSON.stringify(messages.map((each) => 'toolCalls' in each && each.toolCalls))]
    const photos = photoTokens * messages.filter((each) => each.role === 'user' && each.photo).length
    const texts = [...uncut, ...messages.flatMap(textsOf)]
    // No token is shorter than a byte.
    const bytes = sum(texts.map((text) => Buffer.byteLength(text)))
    if (bytes <= Math.min(smallBytes, room - photos)) {
      const atMost = photos + bytes - sum(ours.map((text) => Buffer.byteLength(text) - estimateTokens(text)))
      return { request, tokens: photos + sum(texts.map(estimateTokens)), atMost }
    }

    for (const text of texts) if (!counts.has(text)) counts.set(text, await countSlices(text, signal))
    let tokens = photos + sum(uncut.map(sizeOf))
    const free = room - tokens

    // The question, with what is attached to it, may take three quarters before history and tools' results get any.
    const question = messages.findLast(({ role }) => role === 'user')
    const others = messages
      .filter((each) => each !== question)
      .flatMap(textsOf)
      .map(sizeOf)
    const asked = question ? sum(textsOf(question).map(sizeOf)) : 0
    const forQuestion = Math.min(asked, Math.max(0.75 * free, free - sum(others)))
    const forEachOther = levelFor(others, free - forQuestion)

    const cuts: Cut[] = []
    const cut = messages.map((message) =>
      withTexts(message, (text) => {
        const kept = cutMiddle(slicesOf(text), message === question ? forQuestion : forEachOther)
        tokens += tokensIn(kept)
        const mark = kept.findIndex((slice) => slice.text === cutMark)
        if (mark >= 0)
          cuts.push({ text, from: lengthOf(kept.slice(0, mark)), to: text.length - lengthOf(kept.slice(mark + 1)) })
        return kept.map((slice) => slice.text).join('')
      }),
    )
    return tokens <= room ? { request: { ...request, messages: cut }, tokens, cuts } : undefined
  }
}
