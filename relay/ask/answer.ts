import type { AskRequest } from '@va/contract/ask'
import type { AskEvent } from '@va/contract/events'
import { limits } from '@va/contract/limits'
import { noFactsYet, type AnswerFacts } from './answerFacts'
import { converse, type AnswerPorts, type FinalEvent } from './converse'

export type AnswerListener = {
  /** Aborted when the user cancels. */
  signal: AbortSignal
  onEvent: (event: AskEvent) => void
  /** A fault of the relay's own, which the user sees as `internal`. */
  onFault: (error: unknown) => void
}

/** Answers with events, the last of them `done` or `error` unless the user cancels. It never rejects. */
export async function answer(
  request: AskRequest,
  ports: AnswerPorts,
  { signal, onEvent, onFault }: AnswerListener,
): Promise<AnswerFacts> {
  const facts = noFactsYet()
  if (signal.aborted) return facts
  const began = performance.now()
  const work = new AbortController()

  function emit(event: AskEvent): void {
    if (work.signal.aborted || signal.aborted) return
    if (event.type === 'component') {
      facts.lastComponentMs = performance.now() - began
      facts.firstComponentMs ??= facts.lastComponentMs
    }
    onEvent(event)
  }

  // The turn ends on time even if a port ignores its signal.
  let timer: NodeJS.Timeout | undefined
  const last = await new Promise<FinalEvent | undefined>((resolve, reject) => {
    timer = setTimeout(resolve, limits.turnMs, { type: 'error', error: 'timeout' })
    signal.addEventListener('abort', () => resolve(undefined), { once: true })
    converse(request, ports, { signal: work.signal, emit, facts }).then(resolve, reject)
  }).catch((error: unknown): FinalEvent => {
    onFault(error)
    return { type: 'error', error: 'internal' }
  })
  clearTimeout(timer)

  if (last) {
    emit(last)
    facts.outcome = last.type === 'done' ? 'done' : last.error
  }
  if (last?.type !== 'done') work.abort()
  return { ...facts, durationMs: performance.now() - began }
}
