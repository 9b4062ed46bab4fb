import type { AnswerObserver } from './ask/observer'
import type { RequestFacts } from './http/trackRequests'

export type Metrics = { request: (facts: RequestFacts) => void; answer: AnswerObserver }
