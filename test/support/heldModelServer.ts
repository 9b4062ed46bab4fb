import type { ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { serve } from './serve'

const chunk = (content: string, finish_reason: string | null) =>
  `data: ${JSON.stringify({ choices: [{ index: 0, delta: { content }, finish_reason }] })}\n\n`

/** A Chat Completions server. A question that says `HOLD` gets one component, and the rest after `release`. */
export async function heldModelServer() {
  const held = new Set<ServerResponse>()
  const finish = (response: ServerResponse) => response.end(`${chunk('{"text":"Two"}]}', 'stop')}data: [DONE]\n\n`)

  const { url, close } = await serve(async (request, response) => {
    const body = await text(request)
    response.writeHead(200, { 'content-type': 'text/event-stream' })
    response.write(chunk('{"title":"Held","ui":[{"text":"One"},', null))
    if (body.includes('HOLD')) held.add(response.on('close', () => held.delete(response)))
    else finish(response)
  })
  return { url: `${url}/v1`, held, release: () => held.forEach(finish), close }
}
