import type { FastifyReply } from 'fastify'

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
