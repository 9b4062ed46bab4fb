import type { OutgoingHttpHeaders } from 'node:http'
import { AskRequest } from '@va/contract/ask'
import type { FastifyPluginAsync } from 'fastify'
import { parseBody } from '../http/parseBody'
import { answer } from './answer'
import type { AnswerPorts } from './converse'
import { eventStream } from './eventStream'
import type { AnswerObserver } from './observer'

export type AskOptions = AnswerPorts & { observer?: AnswerObserver }

export const askRoutes: FastifyPluginAsync<AskOptions> = async (app, { observer, ...ports }) => {
  app.post('/v1/ask', async (request, reply) => {
    const asked = parseBody(AskRequest, request)
    reply.hijack()
    const stream = eventStream(reply.raw, reply.getHeaders() as OutgoingHttpHeaders)
    const facts = await answer(asked, ports, {
      signal: stream.signal,
      onEvent: stream.send,
      onFault: (err) => request.log.error({ err }, 'An answer failed inside the relay'),
    })
    stream.end()
    observer?.(facts)
  })
}
