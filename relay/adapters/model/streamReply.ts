import { createParser } from 'eventsource-parser'
import type { ModelReply, ReplyListener } from '../../ask/provider'

/** Takes the data of each event, and gives the reply at the API's terminal event. */
export type ReplyReader = (onText: ReplyListener['onText']) => (data: string) => ModelReply | undefined

/** Room for thinking, tool calls and their framing. Text has a limit of its own, so it earns its framing back. */
const mostBytes = 8 * 1024 * 1024
const framingBytes = 512
const lingerMs = 1000

const unavailableStatuses = new Set([429, 500, 502, 503, 504, 529])

/** With no status, the connection failed. */
export const failureOf = (status: number | undefined): ModelReply => ({
  stop: status === undefined || unavailableStatuses.has(status) ? 'unavailable' : 'failed',
  status,
})

/** Reads the raw response, since the SDKs' own streams buffer without limit and end silently when cut. */
export async function streamReply(
  response: Promise<Response>,
  reader: ReplyReader,
  { signal, onText }: ReplyListener,
): Promise<ModelReply> {
  let body: ReadableStreamDefaultReader<Uint8Array> | undefined
  let reply: ModelReply | undefined
  let room = mostBytes

  const take = reader((text) => {
    if (text !== '') room += framingBytes
    onText(text)
  })
  const parser = createParser({ onEvent: ({ data }) => (reply ??= data === '' ? undefined : take(data)) })
  const decoder = new TextDecoder()

  try {
    body = (await response).body?.getReader()
    while (body && !reply) {
      const { value } = await body.read()
      if (!value) break
      room -= value.length
      if (room < 0) return { stop: 'cut_off' }
      parser.feed(decoder.decode(value, { stream: true }))
    }
    return reply ?? failureOf(undefined)
  } catch (error) {
    signal.throwIfAborted()
    if (error instanceof SyntaxError) return { stop: 'failed' }
    return failureOf((error as { status?: number }).status)
  } finally {
    if (body) void release(body)
  }
}

/** A response that is read to its end leaves its connection open for the next call. */
async function release(body: ReadableStreamDefaultReader<Uint8Array>): Promise<void> {
  const cancel = (): Promise<void> => body.cancel().catch(() => undefined)
  const timer = setTimeout(cancel, lingerMs)
  await body.read().then(cancel, cancel)
  clearTimeout(timer)
}
