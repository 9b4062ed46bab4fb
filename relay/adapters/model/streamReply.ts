import { isFields, parseJson, type Fields } from '@va/contract/json'
import { createParser } from 'eventsource-parser'
import { request as http, type IncomingMessage } from 'node:http'
import { request as https } from 'node:https'
import { finished, type Readable } from 'node:stream'
import type { ModelReply, ProviderError, ReplyListener } from '../../ask/provider'

export type Effort = 'none' | 'minimal' | 'low' | 'medium' | 'high' | 'xhigh' | 'max'
export type ModelSettings = { model: string; apiKey?: string; baseUrl?: string; effort?: Effort }

/** Names whoever really receives the data, which for another base URL is not the vendor. */
export function providerName({ model, baseUrl }: ModelSettings, vendor: { name: string; baseUrl: string }): string {
  const { host } = new URL(baseUrl ?? vendor.baseUrl)
  return `${host === new URL(vendor.baseUrl).host ? vendor.name : host} (${model})`
}

export type ReplyReader = (onText: ReplyListener['onText']) => {
  /** Takes the data of each event, and gives the reply at the API's terminal event. */
  take: (data: string) => ModelReply | undefined
  /** Gives the reply once the model has stopped, for servers that leave the terminal event out. */
  whole?: () => ModelReply | undefined
}

export type ModelCall = {
  url: URL
  apiKey?: string
  headers?: Record<string, string>
  body: object
  reader: ReplyReader
}

/** Bounds thinking and tool calls. Text has a limit of its own, so each piece of it adds room for its event. */
const mostCharacters = 8 * 1024 * 1024
const framingCharacters = 512
const mostErrorCharacters = 16 * 1024
/** How long to wait for the end of a response that has said what matters. */
const lingerMs = 1000

const unavailableStatuses = new Set([429, 500, 502, 503, 504, 529])

export const failureOf = (status: number): ModelReply => ({
  stop: unavailableStatuses.has(status) ? 'unavailable' : 'failed',
  status,
})

/** Makes one call. Failures are replies too; only an abort rejects. */
export async function streamReply(call: ModelCall, { signal, onText }: ReplyListener): Promise<ModelReply> {
  try {
    const response = await post(call, signal)
    const { statusCode: status = 0, headers } = response
    const reply =
      status < 300
        ? await readReply(response, call.reader, onText, headers['content-type'])
        : { ...failureOf(status), errorText: await readError(response) }
    signal.throwIfAborted()
    return reply.errorText ? { ...reply, error: identifiersIn(reply.errorText, call.apiKey) } : reply
  } catch (error) {
    signal.throwIfAborted()
    if (error instanceof SyntaxError) return { stop: 'failed', error: { code: 'malformed_stream' } }
    return { stop: 'unavailable', error: { code: (error as NodeJS.ErrnoException).code ?? 'incomplete_stream' } }
  }
}

/**
 * `fetch` passes every token through several web streams, which cost more CPU and memory than reading the reply, and
 * the vendors' SDKs buffer without limit and end silently when cut. This follows no redirect either, which would take
 * the question to someone whom the consent sheet does not name.
 */
function post({ url, apiKey, headers: own, body }: ModelCall, signal: AbortSignal): Promise<IncomingMessage> {
  const request = url.protocol === 'https:' ? https : http
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'visual-assistant-relay',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    ...own,
  }
  return new Promise((resolve, reject) =>
    request(url, { method: 'POST', headers, signal }, resolve)
      // The turn has its own time limits. The agent's would only be set anew at every token.
      .setTimeout(0)
      .on('error', reject)
      // As text, the whole prompt would be copied twice more on the heap.
      .end(Buffer.from(JSON.stringify(body))),
  )
}

/** Between these shares of its time at work, a relay lets text wait longer and longer. */
const busy = { from: 0.4, to: 0.75, longestWaitMs: 300, sampleMs: 250 }
/** About ten streams' worth in a sample. With fewer, the relay is busy with something else, such as a large upload. */
const fewestTokens = 200
let tokens = 0
let load = { at: -Infinity, waitMs: 0, usage: performance.eventLoopUtilization() }

function waitAtThisLoad(): number {
  const at = performance.now()
  tokens++
  if (at - load.at < busy.sampleMs) return load.waitMs
  const usage = performance.eventLoopUtilization()
  const share = tokens < fewestTokens ? 0 : performance.eventLoopUtilization(usage, load.usage).utilization
  tokens = 0
  const excess = Math.min(1, Math.max(0, share - busy.from) / (busy.to - busy.from))
  load = { at, usage, waitMs: Math.round(excess * busy.longestWaitMs) }
  return load.waitMs
}

/**
 * All the tokens that have arrived go on as one text. A busy relay also lets them gather for `waitMs`, and so builds
 * and sends far fewer drafts and parts. A `}`, which may close a component, never waits.
 */
export const readReply = (
  body: Readable,
  reader: ReplyReader,
  onText: ReplyListener['onText'],
  contentType = '',
  waitMs = waitAtThisLoad,
): Promise<ModelReply> =>
  new Promise((resolve, reject) => {
    let reply: ModelReply | undefined
    let lingering: NodeJS.Timeout | undefined
    let gathering: NodeJS.Timeout | undefined
    let mayClose = false
    let room = mostCharacters
    const pieces: string[] = []

    const { take, whole } = reader((text) => {
      if (text !== '') room += framingCharacters
      mayClose ||= text.includes('}')
      pieces.push(text)
    })
    const feed = eventSplitter(contentType, (data) => (reply ??= data === '' ? undefined : take(data)))
    const hangUp = (): void => void body.destroy()

    function fail(error: unknown): void {
      reject(error)
      hangUp()
    }

    function passOn(): void {
      clearTimeout(gathering)
      gathering = undefined
      mayClose = false
      try {
        if (pieces.length > 0) onText(pieces.splice(0).join(''))
      } catch (error) {
        fail(error)
      }
    }

    function onReadable(): void {
      const text: string | null = body.read()
      if (text === null) return
      if (reply) return hangUp()
      try {
        room -= text.length
        if (room < 0) reply = { stop: 'cut_off' }
        else feed(text)
      } catch (error) {
        passOn()
        return fail(error)
      }
      const wait = waitMs()
      if (reply || mayClose || (!gathering && wait === 0)) passOn()
      else gathering ??= setTimeout(passOn, wait)
      // A response that is read to its end leaves its connection open for the next call.
      if (reply ?? whole?.()) lingering ??= setTimeout(hangUp, lingerMs)
      if (reply) resolve(reply)
    }

    finished(body.setEncoding('utf8').on('readable', onReadable), () => {
      clearTimeout(lingering)
      passOn()
      reply ??= whole?.()
      if (reply) resolve(reply)
      else reject(new Error('The stream ended early'))
    })
  })

/** Cuts a stream into server-sent events, or into Ollama's lines of JSON. */
function eventSplitter(contentType: string, onData: (data: string) => void): (text: string) => void {
  if (!contentType.includes('ndjson')) return createParser({ onEvent: ({ data }) => onData(data) }).feed
  let open = ''
  return (text) => {
    const lines = text.split('\n')
    lines[0] = open + lines[0]
    open = lines.pop() ?? ''
    for (const line of lines) onData(line)
  }
}

/** As much of an error's body as comes at once, so that a stalled one does not delay the fallback. */
const readError = (body: Readable): Promise<string> =>
  new Promise((resolve) => {
    let text = ''
    const waiting = setTimeout(() => body.destroy(), lingerMs)
    body.setEncoding('utf8').on('data', (piece: string) => {
      text += piece
      if (text.length > mostErrorCharacters) body.destroy()
    })
    finished(body, () => {
      clearTimeout(waiting)
      resolve(text)
    })
  })

/** Such as `invalid_request_error` or `messages[2].content`. A sentence could be the question. */
const identifier = /^[\w.[\]]{1,64}$/

const firstOf = (value: unknown): Fields => [value].flat().find(isFields) ?? {}

/** Gemini puts its error in a list, vLLM and Mistral at the top, and Mistral names the parameter in a `detail`. */
function identifiersIn(errorText: string, apiKey?: string): ProviderError {
  const body = firstOf(parseJson(errorText))
  const { type, status, code, param, message, detail } = isFields(body.error) ? body.error : body
  const { loc, type: fault } = firstOf(firstOf(message).detail ?? detail)
  const found = { type: type ?? status, code: code ?? fault, param: param ?? [loc].flat().slice(1).join('.') }
  return Object.fromEntries(
    Object.entries(found)
      .map(
        ([name, value]) => [name, typeof value === 'string' || typeof value === 'number' ? String(value) : ''] as const,
      )
      .filter(([, value]) => identifier.test(value) && value !== apiKey),
  )
}
