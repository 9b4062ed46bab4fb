import { AskRequest, type TurnTicket } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import { type } from 'arktype'
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify'
import type { Caller } from '../http/caller'
import { parseBody } from '../http/jsonBody'
import { refusal } from '../http/refusal'
import { allowances, type OpenBudget } from './allowance'
import { answer, type AnswerObserver, type AnswerPorts } from './answer'
import { streamTo, type EventSink } from './eventStream'
import { typesetterFaults } from './math/typeset'
import { payeeRoutes } from './payeeRoutes'

/** This is slow to build, so it is not in the contract, which the app loads too. */
const KnownRequest = AskRequest.onDeepUndeclaredKey('delete')

/**
 * Answers an ask that names a turn. Only the first to name it calls `admit`, and gets where to send its events. A
 * repeat joins that answer, and gets nothing.
 */
export type OpenTurn = <Admitted>(
  ask: { caller: Caller; ticket: TurnTicket; reply: FastifyReply },
  admit: () => Promise<Admitted>,
) => Promise<[Admitted, EventSink] | undefined>

type AskOptions = AnswerPorts & {
  callerOf: (request: FastifyRequest) => Caller
  openTurn: OpenTurn
  openBudget: OpenBudget
  observer?: AnswerObserver
}

const WithOversizedPhoto = type({ photo: { base64: type('string').moreThanLength(limits.photoBase64Bytes) } })

const WithAttachments = type({ attachments: type({ base64: 'string' }).array() })

/** Files have an allowance of their own, beside that of the rest of the request. */
function isTooLarge({ body, headers }: FastifyRequest): boolean {
  const files = WithAttachments.allows(body) ? body.attachments.map(({ base64 }) => base64) : []
  const fileBytes = files.reduce((sum, file) => sum + Buffer.byteLength(file, 'base64'), 0)
  const otherBytes = files.reduce((rest, { length }) => rest - length, Number(headers['content-length']))
  return fileBytes > limits.attachmentBytes || otherBytes > limits.requestBytes || WithOversizedPhoto.allows(body)
}

const bodyLimit = limits.requestBytes + (limits.attachmentBytes * 4) / 3

export const askRoutes: FastifyPluginAsync<AskOptions> = async (app, options) => {
  const { callerOf, openTurn, openBudget, observer, ...shared } = options
  const allow = allowances(shared, openBudget)
  app.register(payeeRoutes, { allow })

  const logFault = (err: unknown): void => app.log.error({ err }, 'MathJax cannot start, so formulas show as TeX')
  typesetterFaults.on('fault', logFault)
  app.addHook('onClose', async () => void typesetterFaults.off('fault', logFault))

  app.post('/v1/ask', { bodyLimit }, async (request, reply) => {
    if (isTooLarge(request)) throw refusal('too_large')
    const asked = parseBody(KnownRequest, request)
    const opened = asked.turn
      ? await openTurn({ caller: callerOf(request), ticket: asked.turn, reply }, () => allow(request))
      : ([await allow(request), streamTo(reply)] as const)
    if (!opened) return
    const [{ ports, settle }, stream] = opened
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
