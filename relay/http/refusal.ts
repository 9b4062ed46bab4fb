import {
  limitHeader,
  reasonHeader,
  refusalStatus,
  type LimitName,
  type Reason,
  type RefusalCode,
} from '@va/contract/refusal'
import type { FastifyReply, FastifyRequest } from 'fastify'

type Details = { retryAfterSeconds?: number; limit?: LimitName; reason?: Reason }
type Failure = Error & Details & { refusal?: RefusalCode; code?: unknown; statusCode?: number; expose?: boolean }

/** Throw it from a hook or a route to turn the request down. */
export const refusal = (code: RefusalCode, details: Details = {}): Error =>
  Object.assign(new Error(code), { refusal: code, statusCode: refusalStatus[code], ...details })

function codeOf({ refusal, code, statusCode = 500, expose }: Failure): RefusalCode {
  if (refusal) return refusal
  // An outside service's error may carry a status too, which says nothing about this request.
  const isClientsFault = statusCode < 500 && (expose || String(code).startsWith('FST_') || code === 'ECONNRESET')
  if (!isClientsFault) return 'unavailable'
  return statusCode === refusalStatus.too_large ? 'too_large' : 'bad_request'
}

/** The one error handler. A body is only ever `{error}`, since an error's own message may quote the request. */
export function sendRefusal(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const code = codeOf(error)
  if (code === 'unavailable' && !error.refusal) request.log.error({ err: error }, 'request failed')
  if (error.retryAfterSeconds !== undefined)
    reply.header('retry-after', Math.max(1, Math.ceil(error.retryAfterSeconds)))
  if (error.limit) reply.header(limitHeader, error.limit)
  if (error.refusal && error.reason) reply.header(reasonHeader, error.reason)
  // Fastify would hang up on a body that it refuses, and a client still sending it would never see why.
  reply.removeHeader('connection')
  reply.code(refusalStatus[code]).send({ error: code })
}

export const sendNotFound = (_request: FastifyRequest, reply: FastifyReply): FastifyReply =>
  reply.code(404).send({ error: 'not_found' })
