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

/** A native search costs more to start than this many bytes do to read. */
const longRun = 256

/** Where the string whose first byte is at `from` ends. A long run with no escapes, such as a file, is skipped natively. */
function endOfString(bytes: Buffer, from: number): number {
  let run = 0
  for (let at = from; at < bytes.length; at++) {
    if (bytes[at] === quote) return at
    if (bytes[at] === backslash) {
      at++
      run = 0
    } else if (++run === longRun) {
      const next = bytes.indexOf('"', at)
      if (next < 0) break
      // Any backslashes straight before that quote are read again, since they may escape it.
      at = next - 1
      while (bytes[at] === backslash) at--
    }
  }
  return bytes.length
}

/** Whether JSON is shallow and sparse enough to parse. One pass that allocates nothing; it does not check syntax. */
export function isModestJson(bytes: Buffer): boolean {
  let depth = 0
  let values = 0
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]
    if (byte === quote) at = endOfString(bytes, at + 1)
    else if (byte === openList || byte === openObject) {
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
