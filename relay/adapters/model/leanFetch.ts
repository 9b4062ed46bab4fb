import { request as http, type IncomingMessage } from 'node:http'
import { request as https } from 'node:https'
import type { Readable } from 'node:stream'

class LeanResponse extends Response {
  constructor(readonly incoming: IncomingMessage) {
    super(null, { status: incoming.statusCode })
    // An error's text may quote the question, and only its status is used.
    if (!this.ok) incoming.destroy()
  }
}

/**
 * The SDKs' `fetch`, with the body left as a Node stream for `bodyOf`. The built-in one passes every token through
 * several web streams, which cost more CPU and memory than reading the reply. This one follows no redirect, which
 * would take the question to someone whom the consent sheet does not name.
 */
export const leanFetch: typeof fetch = async (url, { method, headers, body, signal } = {}) => {
  const request = String(url).startsWith('https:') ? https : http
  const options = { method, headers: Object.fromEntries(new Headers(headers)), signal: signal ?? undefined }
  return new LeanResponse(
    await new Promise((resolve, reject) => request(String(url), options, resolve).on('error', reject).end(body)),
  )
}

export const bodyOf = (response: Response): Readable => (response as LeanResponse).incoming
