import { withoutNulls } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { type, type ArkErrors } from 'arktype'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { refusal } from './refusal'

/** An ask wraps the screens of its history, which may be nested up to the limit themselves. */
const deepest = limits.nesting + 8

/** Parsing makes some 60 bytes of each `{}`, so size alone does not bound its memory. */
const mostValues = 500_000

const [quote, backslash, comma, openList, closeList, openObject, closeObject] = Buffer.from('"\\,[]{}')

/** Whether JSON is shallow and sparse enough to parse. One pass that allocates nothing; it does not check syntax. */
export function isModestJson(bytes: Uint8Array): boolean {
  let depth = 0
  let values = 0
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]
    if (byte === quote) {
      for (at++; at < bytes.length && bytes[at] !== quote; at++) if (bytes[at] === backslash) at++
    } else if (byte === openList || byte === openObject) {
      if (++depth > deepest || ++values > mostValues) return false
    } else if (byte === closeList || byte === closeObject) depth--
    else if (byte === comma && ++values > mostValues) return false
  }
  return true
}

/** JSON is the only kind of body, which also means that no other site's form can post to the relay. */
export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    // Many clients name a type on every request, a DELETE included.
    if (bytes.length === 0) done(null)
    else if (isModestJson(bytes)) parse(request, bytes.toString(), done)
    else done(refusal('bad_request'))
  })
}

export function parseBody<Body>(schema: (data: unknown) => Body | ArkErrors, request: FastifyRequest): Body {
  const body = schema(withoutNulls(request.body ?? {}))
  if (body instanceof type.errors) throw refusal('bad_request')
  return body
}
