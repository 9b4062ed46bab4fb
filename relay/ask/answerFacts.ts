import type { ProviderRole, StreamError } from '@va/contract/events'
import type { ModelReply, Tokens } from './provider'

/** What metrics and logs may know of an answer: figures and codes, never content. */
export type AnswerFacts = {
  outcome: 'done' | 'cancelled' | StreamError
  /** Who was asked last. `alternate` means that the fallback happened. */
  provider: ProviderRole
  /** The HTTP status with which a provider last failed. */
  providerStatus?: number
  providerError?: ModelReply['error']
  durationMs: number
  firstComponentMs?: number
  lastComponentMs?: number
  modelCalls: number
  tokens: Tokens
  components: number
  dropped: number
  toolCalls: number
  failedToolCalls: number
}

export type AnswerObserver = (facts: AnswerFacts) => void

export const noFactsYet = (): AnswerFacts => ({
  outcome: 'cancelled',
  provider: 'primary',
  durationMs: 0,
  modelCalls: 0,
  tokens: { input: 0, cached: 0, output: 0 },
  components: 0,
  dropped: 0,
  toolCalls: 0,
  failedToolCalls: 0,
})

export function countReply(facts: AnswerFacts, { tokens, status, error }: ModelReply): void {
  facts.modelCalls += 1
  if (status) facts.providerStatus = status
  if (error) facts.providerError = error
  for (const kind of ['input', 'cached', 'output'] as const) facts.tokens[kind] += tokens?.[kind] ?? 0
}
