import type { IncomingHttpHeaders, ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'
import { serve } from './serve'

export type ServiceRequest = { method?: string; url: URL; headers: IncomingHttpHeaders; body: string; closed: boolean }

/** What it returns is sent as JSON. If it returns nothing, the response is its own to write. */
export type ServiceHandler = (request: ServiceRequest, response: ServerResponse) => unknown

/** An outside service on loopback, for the length of one test. */
export async function startService(handle: ServiceHandler) {
  const requests: ServiceRequest[] = []
  const { url, close } = await serve(async (incoming, response) => {
    const { method, headers } = incoming
    const request = { method, headers, url: new URL(incoming.url!, url), body: await text(incoming), closed: false }
    response.on('close', () => (request.closed = true))
    requests.push(request)
    const reply = await handle(request, response)
    if (reply !== undefined && reply !== response)
      response.setHeader('content-type', 'application/json').end(JSON.stringify(reply))
  })
  onTestFinished(close)
  return { url, requests, close }
}
