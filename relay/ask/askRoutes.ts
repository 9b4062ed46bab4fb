import { AskRequest } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import { type } from 'arktype'
import type { FastifyPluginAsync } from 'fastify'
import type { OutgoingHttpHeaders } from 'node:http'
import { parseBody } from '../http/jsonBody'
import { refusal } from '../http/refusal'
import { allowances, type OpenBudget } from './allowance'
import { answer, type AnswerPorts } from './answer'
import type { AnswerObserver } from './answerFacts'
import { eventStream } from './eventStream'

type AskOptions = AnswerPorts & { openBudget: OpenBudget; observer?: AnswerObserver }

const WithOversizedPhoto = type({ photo: { base64: type('string').moreThanLength(limits.photoBase64Bytes) } })

export const askRoutes: FastifyPluginAsync<AskOptions> = async (app, { openBudget, observer, ...shared }) => {
  const allow = allowances(shared, openBudget)

  app.post('/v1/ask', async (request, reply) => {
    if (WithOversizedPhoto.allows(request.body)) throw refusal('too_large')
    const asked = parseBody(AskRequest, request)
    const { ports, settle } = await allow(request)
    reply.hijack()
    const stream = eventStream(reply.raw, reply.getHeaders() as OutgoingHttpHeaders)
    const facts = await answer(asked, ports, {
      signal: stream.signal,
      onEvent: stream.send,
      onFault: (err) => request.log.error({ err }, 'An answer failed inside the relay'),
    })
    void settle()
    stream.end()
    request.log[facts.providerStatus || facts.providerError ? 'warn' : 'info'](facts, 'answer')
    observer?.(facts)
  })
}
