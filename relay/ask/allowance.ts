import type { FastifyRequest } from 'fastify'
import { setTimeout as sleep } from 'node:timers/promises'
import PQueue from 'p-queue'
import { usualBytesPerToken } from '../tools/tokens'
import type { AnswerPorts } from './answer'
import { askLimits } from './askLimits'
import { inputFitter, inputLimits } from './inputBound'
import type { ModelReply, Provider } from './provider'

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
