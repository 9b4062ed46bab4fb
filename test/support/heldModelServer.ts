import type { ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { serve } from './serve'

const chunk = (content: string, finish_reason: string | null) =>
  `data: ${JSON.stringify({ choices: [{ index: 0, delta: { content }, finish_reason }] })}\n\n`

async function drip(response: ServerResponse) {
  for (const piece of ['{"title":"Café","ui":[', '{"card":"Lisboa"},{"list":["Porto"', ',"東京"', ']},{"card":"🌍"}']) {
    response.write(chunk(piece, null))
    await sleep(80)
  }
  response.end(`${chunk(']}', 'stop')}data: [DONE]\n\n`)
}

/**
 * A Chat Completions server. A question that says `HOLD` gets one component, and the rest after `release`. One that
 * says `DRIP` gets them one by one.
 */
export async function heldModelServer() {
  const held = new Set<ServerResponse>()
  let calls = 0
  const finish = (response: ServerResponse) => response.end(`${chunk('{"text":"Two"}]}', 'stop')}data: [DONE]\n\n`)

  const { url, close } = await serve(async (request, response) => {
    const body = await text(request)
    response.writeHead(200, { 'content-type': 'text/event-stream' })
    calls += 1
    if (body.includes('DRIP')) return drip(response)
    response.write(chunk('{"title":"Held","ui":[{"text":"One"},', null))
    if (body.includes('HOLD')) held.add(response.on('close', () => held.delete(response)))
    else finish(response)
  })
  return { url: `${url}/v1`, held, calls: () => calls, release: () => held.forEach(finish), close }
}
