import type { AskRequest } from '@va/contract/ask'
import { AskEvent } from '@va/contract/events'
import { type } from 'arktype'
import { createParser } from 'eventsource-parser'
import type { FailureCode } from '../../../data/relay/failureWording'
import type { RelayClient } from '../../../data/relay/relayClient'

const EventLine = type('string.json.parse').to(AskEvent)

type Call = { body: AskRequest; token: string; signal: AbortSignal }

/**
 * Asks the relay, and hands on the events of each chunk together.
 * It gives the reason why the stream ended, which counts only if no final event came first.
 */
export async function readAnswerStream(
  relay: RelayClient,
  call: Call,
  onEvents: (events: AskEvent[]) => Promise<void>,
): Promise<FailureCode> {
  const sent = await relay.send('/v1/ask', call)
  if (sent.failure) return sent.failure
  const { headers, body } = sent.value
  // A Wi-Fi portal answers anything with a page.
  if (!body || !headers.get('content-type')?.startsWith('text/event-stream')) return 'network'

  const events: AskEvent[] = []
  const parser = createParser({
    onEvent({ data }) {
      // A newer relay may send events that this app does not know.
      const event = EventLine(data)
      if (!(event instanceof type.errors)) events.push(event)
    },
  })
  const reader = body.getReader()
  const decoder = new TextDecoder()
  while (!call.signal.aborted) {
    const chunk = await reader.read().catch(() => undefined)
    if (!chunk || chunk.done) break
    parser.feed(decoder.decode(chunk.value, { stream: true }))
    await onEvents(events.splice(0))
  }
  return 'interrupted'
}
