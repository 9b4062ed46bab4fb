import type { AskEvent } from '@va/contract/events'
import type { FastifyReply } from 'fastify'
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http'
import { askLimits } from './askLimits'

/** Where an answer's events go. */
export type EventSink = {
  /** Aborted when nobody wants the rest. */
  signal: AbortSignal
  send: (event: AskEvent) => void
  end: () => void
}

/** Its signal aborts when the client goes away, or is cut off. `sendLine` takes an event as JSON, and its number. */
export type EventStream = EventSink & { sendLine: (line: string, id: number) => void }

export const streamTo = (reply: FastifyReply): EventStream =>
  eventStream(reply.hijack().raw, reply.getHeaders() as OutgoingHttpHeaders)

/** Server-sent events on a raw response. */
export function eventStream(response: ServerResponse, headers: OutgoingHttpHeaders): EventStream {
  const gone = new AbortController()
  let queued = ''
  let stalled = false

  function flush(): void {
    if (queued === '' || response.destroyed) return
    if (response.writableLength > askLimits.unreadBytes) response.destroy()
    else response.write(queued)
    queued = ''
  }

  // This also cuts off a client that has read nothing for a whole beat, which is why it keeps running after `end`.
  const heartbeat = setInterval(() => {
    if (stalled && response.writableLength > 0) return response.destroy()
    stalled = response.writableLength > 0
    if (!stalled && !response.writableEnded) response.write(':\n\n')
  }, askLimits.heartbeatMs)

  function close(): void {
    clearInterval(heartbeat)
    if (!response.writableEnded) gone.abort()
  }

  response.on('drain', () => (stalled = false)).on('close', close)
  // The client may have left while its session and limits were being checked.
  if (response.destroyed) close()
  response.writeHead(200, {
    ...headers,
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  })

  // All that one provider chunk causes leaves in one write.
  function queue(frame: string): void {
    if (queued === '') process.nextTick(flush)
    queued += frame
  }

  return {
    signal: gone.signal,
    send: (event) => queue(`data: ${JSON.stringify(event)}\n\n`),
    sendLine: (line, id) => queue(`id: ${id}\ndata: ${line}\n\n`),
    end: () => {
      response.end(queued)
      queued = ''
    },
  }
}
