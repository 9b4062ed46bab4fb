import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

const chunk = (content: string, finish_reason: string | null) =>
  `data: ${JSON.stringify({ choices: [{ index: 0, delta: { content }, finish_reason }] })}\n\n`

/** A Chat Completions server. A question that says `HOLD` gets one component, and the rest after `release`. */
export async function heldModelServer() {
  const held = new Set<ServerResponse>()
  const finish = (response: ServerResponse) => response.end(`${chunk('{"text":"Two"}]}', 'stop')}data: [DONE]\n\n`)

  const server = createServer(async (request, response) => {
    const body = await text(request)
    response.writeHead(200, { 'content-type': 'text/event-stream' })
    response.write(chunk('{"title":"Held","ui":[{"text":"One"},', null))
    if (body.includes('HOLD')) held.add(response.on('close', () => held.delete(response)))
    else finish(response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    held,
    release: () => held.forEach(finish),
    close: () => server.close().closeAllConnections(),
  }
}
