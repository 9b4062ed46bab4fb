import { levelFor, sum } from '@va/contract/lists'
import type { FastifyRequest } from 'fastify'
import { setTimeout as sleep } from 'node:timers/promises'
import PQueue from 'p-queue'
import {
  countUpTo,
  estimateTokens,
  fitting,
  lengthOf,
  slices,
  smallBytes,
  tokensIn,
  usualBytesPerToken,
  type Slice,
} from '../tools/tokens'
import type { Cut } from '../tools/toolDefinitions'
import type { AnswerPorts } from './answer'
import { askLimits } from './askLimits'
import type { ModelReply, Provider, Message, ModelRequest } from './provider'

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
function inputFitter(): (request: ModelRequest, room: number, signal: AbortSignal) => Promise<Fitted | undefined> {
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

/** One turn's part of the day's tokens. Each figure is the turn's total. */
type Budget = {
  account: string
  /** Charges `most` if `least` is left, and says whether it was. */
  afford: (least: number, most: number) => Promise<boolean>
  /** Brings the charge to what was spent. It never rejects, and waits out an outage. */
  settle: (spent: () => number) => Promise<void>
  /** Gives up the turn's place among its account's asks. */
  leave: () => void
}

/** Charges a deposit, or refuses the request. */
export type OpenBudget = (request: FastifyRequest, deposit: number) => Promise<Budget>

/** The ports as one turn may use them. Call `settle` when it ends. */
type Allowance = { ports: AnswerPorts; settle: () => Promise<void> }

/** Covers an ordinary turn and the longest reply, so that most turns need no second charge. */
const deposit = 12_000 + askLimits.outputTokens
/** An answer waits no longer than this for PostgreSQL, so that it finishes during an outage. */
const patienceMs = 1000
const downloadsAtOnce = 3

/** Keeps each turn to its account's share of the models, the code runner and the readers. */
export function allowances(
  ports: AnswerPorts,
  openBudget: OpenBudget,
): (request: FastifyRequest) => Promise<Allowance> {
  const { primary, alternate, runCode, extractText, fetchPage } = ports
  const runCodeFor = runCode && takingTurns(runCode)
  const extractTextFor = extractText && takingTurns(extractText)
  const fetchPageFor = fetchPage && takingTurns(fetchPage, downloadsAtOnce)
  return async (request) => {
    const budget = await openBudget(request, deposit)
    const { meter, settle } = meterTurn(budget)
    const own = {
      primary: meter(primary),
      alternate: alternate && meter(alternate),
      runCode: runCodeFor?.(budget.account),
      extractText: extractTextFor?.(budget.account),
      fetchPage: fetchPageFor?.(budget.account),
    }
    function end(): Promise<void> {
      budget.leave()
      return settle()
    }
    return { ports: { ...ports, ...own }, settle: end }
  }
}

/** An account's runs wait in a line of its own, so that it holds one place among the workers that all accounts share. */
function takingTurns<Input, Options extends { signal: AbortSignal }, Result>(
  run: (input: Input, options: Options) => Promise<Result>,
  concurrency = 1,
): (account: string) => typeof run {
  const lines = new Map<string, PQueue>()
  return (account) => (input, options) => {
    const line = lines.get(account) ?? new PQueue({ concurrency }).once('idle', () => lines.delete(account))
    lines.set(account, line)
    return line.add(() => run(input, options), { signal: options.signal, throwOnTimeout: true })
  }
}

/** One call of a model. It has no `reply` while it runs, or if it was cancelled. */
type Call = { input: number; atMost: number; bytes: number; began: number; ended?: number; reply?: ModelReply }

/** Thinking may be billed and never shown, so a call with no report of its usage is also charged for its time. */
const thinkingTokensPerMs = 0.1

function costOf(call: Call): { input: number; output: number } {
  const { input, atMost, bytes, began, ended = performance.now(), reply } = call
  if (reply?.tokens?.input && reply.tokens.output) return reply.tokens
  if (bytes === 0 && (reply?.stop === 'unavailable' || reply?.stop === 'failed')) return { input: 0, output: 0 }
  const thought = Math.min(askLimits.outputTokens, Math.ceil((ended - began) * thinkingTokensPerMs))
  // Whoever cancels also chose the text, so each byte of it counts as a token, and cancelling is never the cheaper way.
  if (!reply) return { input: atMost, output: Math.max(Math.min(askLimits.outputTokens, bytes), thought) }
  const written = (bytes + Buffer.byteLength(JSON.stringify(reply.toolCalls ?? []))) / usualBytesPerToken
  return { input: reply.tokens?.input || input, output: Math.max(written, thought) }
}

/** `meter` gives the same model, kept to the turn's bound on input and to its budget. */
function meterTurn(budget: Budget): { meter: (provider: Provider) => Provider; settle: Allowance['settle'] } {
  const fit = inputFitter()
  const calls: Call[] = []
  const spentOn = (kind: 'input' | 'output'): number => calls.reduce((sum, call) => sum + costOf(call)[kind], 0)
  const spent = (): number => Math.ceil(spentOn('input') + spentOn('output'))
  const settle = (): Promise<void> => budget.settle(spent)

  const meter = (provider: Provider): Provider => ({
    ...provider,
    async complete(whole, listener) {
      const left = inputLimits.perTurn - spentOn('input')
      const fitted = await fit(whole, Math.min(left, inputLimits.perCall), listener.signal)
      if (!fitted) return { stop: 'cut_off' }
      const { request, tokens: input, atMost = input, cuts } = fitted
      const least = spent() + input
      if (!(await budget.afford(least, least + askLimits.outputTokens))) return { stop: 'over_budget' }

      const call: Call = { input, atMost, bytes: 0, began: performance.now() }
      try {
        listener.signal.throwIfAborted()
        calls.push(call)
        call.reply = await provider.complete(
          // A round of tools means sending all of this again.
          { ...request, mayCallTools: request.mayCallTools && 2 * input <= left },
          {
            ...listener,
            onText(text) {
              call.bytes += Buffer.byteLength(text)
              listener.onText(text)
            },
          },
        )
        return { ...call.reply, cuts }
      } finally {
        call.ended = performance.now()
        // Before the answer ends, so that the next question finds the refund made.
        if (call.reply?.stop !== 'tool_calls')
          await Promise.race([settle(), sleep(patienceMs, undefined, { ref: false })])
      }
    },
  })

  return { meter, settle }
}
