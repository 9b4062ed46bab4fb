import { createParser } from 'eventsource-parser'
import { addAbortSignal, finished, type Readable } from 'node:stream'
import type { ModelReply, ReplyListener } from '../../ask/provider'

/** Takes the data of each event, and gives the reply at the API's terminal event. */
export type ReplyReader = (onText: ReplyListener['onText']) => (data: string) => ModelReply | undefined

/** Bounds thinking and tool calls. Text has a limit of its own, so each piece of it adds room for its event. */
const mostCharacters = 8 * 1024 * 1024
const framingCharacters = 512
const lingerMs = 1000

const unavailableStatuses = new Set([429, 500, 502, 503, 504, 529])

/** With no status, the connection failed. */
export const failureOf = (status: number | undefined): ModelReply => ({
  stop: status === undefined || unavailableStatuses.has(status) ? 'unavailable' : 'failed',
  status,
})

/** Reads the raw response, since the SDKs' own streams buffer without limit and end silently when cut. */
export async function streamReply(
  body: Promise<Readable>,
  reader: ReplyReader,
  { signal, onText }: ReplyListener,
): Promise<ModelReply> {
  try {
    // An SDK stops passing the signal on once its response has been garbage-collected.
    return await readReply(addAbortSignal(signal, await body), reader, onText)
  } catch (error) {
    signal.throwIfAborted()
    if (error instanceof SyntaxError) return { stop: 'failed' }
    return failureOf((error as { status?: number }).status)
  }
}

const readReply = (body: Readable, reader: ReplyReader, onText: ReplyListener['onText']): Promise<ModelReply> =>
  new Promise((resolve, reject) => {
    let reply: ModelReply | undefined
    let lingering: NodeJS.Timeout | undefined
    let room = mostCharacters

    const take = reader((text) => {
      if (text !== '') room += framingCharacters
      onText(text)
    })
    const parser = createParser({ onEvent: ({ data }) => (reply ??= data === '' ? undefined : take(data)) })

    function onData(text: string): void {
      try {
        room -= text.length
        if (room < 0) reply = { stop: 'cut_off' }
        else parser.feed(text)
        if (!reply) return
        resolve(reply)
      } catch (error) {
        reject(error)
      }
      // A response that is read to its end leaves its connection open for the next call.
      const hangUp = (): void => void body.destroy()
      body.off('data', onData).on('data', hangUp)
      lingering = setTimeout(hangUp, lingerMs)
    }

    finished(body.setEncoding('utf8').on('data', onData), () => {
      clearTimeout(lingering)
      if (!reply) reject(new Error('The stream ended early'))
    })
  })
