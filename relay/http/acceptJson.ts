import type { FastifyInstance } from 'fastify'
import { isModestJson } from './isModestJson'
import { refusal } from './refusal'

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
