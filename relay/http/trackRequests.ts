import type { FastifyInstance, FastifyReply } from 'fastify'
import { setTimeout as sleep } from 'node:timers/promises'
import { refusal } from './refusal'

/** Settles when a response has ended or its client has gone, even if that has already happened. */
export function whenClosed({ raw, request }: FastifyReply): Promise<void> {
  const { socket } = request.raw
  return new Promise((resolve) => {
    if (raw.closed || socket.destroyed) return resolve()
    const settle = (): void => {
      socket.off('close', settle)
      resolve()
    }
    raw.once('close', settle)
    // A pipelined response that is still waiting its turn never hears that the connection has gone.
    socket.once('close', settle)
  })
}

export type RequestFacts = { method: string; route: string; status: number; durationMs: number }

/** What nginx logs for a client that left before any answer. */
const clientLeft = 499

/** Reports each request when it ends. Closing the app refuses new ones and waits for those in progress. */
export function trackRequests(app: FastifyInstance, drainMs: number, onEnd?: (facts: RequestFacts) => void): void {
  const inProgress = new Set<Promise<void>>()
  let isDraining = false

  app.addHook('onRequest', async (request, reply) => {
    const began = performance.now()
    reply.header('x-request-id', request.id)
    const ended = whenClosed(reply).then(() => {
      inProgress.delete(ended)
      const facts = {
        method: request.method,
        // The route's pattern, never the address, which is the client's to fill.
        route: request.routeOptions.url ?? 'none',
        status: reply.raw.headersSent ? reply.statusCode : clientLeft,
        durationMs: Math.round(performance.now() - began),
      }
      request.log.info(facts, 'request')
      onEnd?.(facts)
    })
    inProgress.add(ended)
  })

  // Later than the hooks that add headers, so that a browser may read the refusal.
  app.addHook('preParsing', async ({ routeOptions }) => {
    if (isDraining && !('finishesAnAnswer' in routeOptions.config))
      throw refusal('unavailable', { retryAfterSeconds: 1 })
  })

  app.addHook('preClose', async () => {
    isDraining = true
    await Promise.race([Promise.all(inProgress), sleep(drainMs, undefined, { ref: false })])
  })
}
