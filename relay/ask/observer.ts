import type { ProviderRole, StreamError } from '@va/contract/events'
import type { Tokens } from './provider'

/** What metrics and logs may know of an answer: figures and codes, never content. */
export type AnswerFacts = {
  outcome: 'done' | 'cancelled' | StreamError
  /** Who was asked last. `alternate` means that the fallback happened. */
  provider: ProviderRole
  /** The HTTP status with which a provider last failed. */
  providerStatus?: number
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
