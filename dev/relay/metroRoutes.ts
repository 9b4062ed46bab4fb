import proxy from '@fastify/http-proxy'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { sendNotFound } from '../../relay/http/refusal'
import { sendPage } from './sendPage'
import { thisComputerOnly } from './thisComputerOnly'

const starting = {
  title: 'Starting…',
  body: '<p>The app opens here as soon as Metro is ready. If it does not, look in the terminal.</p>',
  waiting: true,
}

/** Passes all that is not the relay's own to Metro, so that the app and its API share one origin, as in production. */
export async function metroRoutes(app: FastifyInstance, { url }: { url: string }): Promise<void> {
  // Metro trusts connections from this computer, and through here all of them are. A phone reaches Metro directly.
  app.addHook('onRequest', thisComputerOnly)
  app.addHook('onRequest', async (request, reply) => {
    // Fast Refresh evaluates code, and a first bundle can take minutes.
    reply.raw.removeHeader('content-security-policy')
    request.socket.setTimeout(0)
  })
  app.all('/v1/*', sendNotFound)
  app.removeAllContentTypeParsers()
  await app.register(proxy, {
    upstream: url,
    websocket: true,
    httpMethods: ['GET', 'POST'],
    replyOptions: {
      // Metro writes this host into the addresses that it gives out.
      rewriteRequestHeaders: ({ host }, headers) => ({ ...headers, host }),
      onError: (reply) => void sendPage(reply.code(503) as FastifyReply, starting),
    },
  })
}
