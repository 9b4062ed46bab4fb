import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'

export type ServiceRequest = { method?: string; url: URL; headers: IncomingHttpHeaders; body: string; closed: boolean }

/** What it returns is sent as JSON. If it returns nothing, the response is its own to write. */
export type ServiceHandler = (request: ServiceRequest, response: ServerResponse) => unknown

/** An outside service on loopback, for the length of one test. */
export async function startService(handle: ServiceHandler) {
  const requests: ServiceRequest[] = []
  const server = createServer(async (incoming, response) => {
    const { method, headers } = incoming
    const request = { method, headers, url: new URL(incoming.url!, url), body: await text(incoming), closed: false }
    response.on('close', () => (request.closed = true))
    requests.push(request)
    const reply = await handle(request, response)
    if (reply !== undefined && reply !== response)
      response.setHeader('content-type', 'application/json').end(JSON.stringify(reply))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const close = () => server.close().closeAllConnections()
  onTestFinished(close)
  return { url, requests, close }
}
