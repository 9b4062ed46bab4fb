import type { Session } from '@va/contract/account'
import type { AskEvent } from '@va/contract/events'
import { EventSourceParserStream } from 'eventsource-parser/stream'
import { randomBytes, randomUUID } from 'node:crypto'
import type { Inbox } from '../../dev/relay/startInbox'
import { plainRequest } from './plainRequest'

export const newEmail = () => `${randomUUID()}@example.com`

export const newTurn = () => ({ id: randomUUID(), key: randomBytes(32).toString('base64url') })

export const askBody = (fields: object = {}) => ({ ...plainRequest, ...fields })

/** A response to an ask, with ways to read its events. */
function withEvents(response: Response) {
  const seen: AskEvent[] = []
  let reader: ReadableStreamDefaultReader<{ data: string }> | undefined

  /** Reads as far as the next event of a type, or else to the end, and gives every event so far. */
  async function until(type?: AskEvent['type']) {
    reader ??= response
      .body!.pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream())
      .getReader()
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      seen.push(JSON.parse(next.value.data))
      if (seen.at(-1)!.type === type) break
    }
    return [...seen]
  }
  return Object.assign(response, { until, events: () => until() })
}

type Call = { body?: unknown; token?: string; headers?: Record<string, string>; signal?: AbortSignal }

/** Uses a relay over HTTP, as the app does. */
export function relayClient<Mails extends Pick<Inbox, 'latest'>>(url: string, inbox: Mails) {
  const call = (method: string, path: string, { body, token, headers, signal }: Call = {}) =>
    fetch(url + path, {
      method,
      signal,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
    })

  async function signIn(email = newEmail()) {
    await call('POST', '/v1/auth/email', { body: { email } })
    const response = await call('POST', '/v1/auth/email/verify', { body: { email, code: inbox.latest(email).code } })
    if (!response.ok) throw new Error(`Signing in gave ${response.status}`)
    return (await response.json()) as Session
  }

  const askAs = async (token: string, fields?: object, signal?: AbortSignal) =>
    withEvents(await call('POST', '/v1/ask', { body: askBody(fields), token, signal }))

  const resume = async (token: string, { id, key }: { id: string; key: string }, seen = 0) =>
    withEvents(
      await call('GET', `/v1/turns/${id}`, { token, headers: { 'turn-key': key, 'last-event-id': `${seen}` } }),
    )

  const erase = (token: string, { id }: { id: string }) => call('DELETE', `/v1/turns/${id}`, { token })

  let usual: Promise<Session> | undefined

  /** Asks as one account that signs in on first use. Resolves when the headers arrive. */
  const ask = async (fields?: object, signal?: AbortSignal) => askAs((await (usual ??= signIn())).token, fields, signal)

  return { url, inbox, call, signIn, askAs, ask, resume, erase }
}
