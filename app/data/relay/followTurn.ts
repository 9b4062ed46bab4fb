import { lastEventHeader, turnKeyHeader, type AskRequest, type TurnTicket } from '@va/contract/ask'
import { AskEvent } from '@va/contract/events'
import { type } from 'arktype'
import { createParser } from 'eventsource-parser'
import type { StoreApi } from 'zustand/vanilla'
import type { FailureCode } from './failureWording'
import type { Outcome, RelayClient } from './relayClient'

/** Its listeners hear of every new chance to reach the relay. `isOnline` is absent until the device has said. */
export type Line = StoreApi<{ isOnline?: boolean }>

/**
 * How a turn in flight stands with the relay. Until the relay has the question it is `waiting`, or `overdue` if the user
 * must first say that they still want it. `lost` is `reconnecting` for so long, while online, that the relay may be down.
 */
export type Link = 'up' | 'waiting' | 'overdue' | 'reconnecting' | 'lost'

export type Followed = {
  ticket: TurnTicket
  /** The relay is known to have the question. */
  isAccepted: boolean
  /** The request, if it can leave at once. */
  ready?: AskRequest
  /** The request for any later try, or nothing if it must not leave. */
  request: () => Promise<AskRequest | undefined>
  /** `isKept` is false for a relay that ignores `turn`, whose answer lasts only as long as its connection. */
  onAccepted: (isKept: boolean) => void
  onLink: (link: Link) => void
  /** The events of each chunk come together, and each event once. */
  onEvents: (events: AskEvent[]) => Promise<void>
}

export type Reach = { relay: RelayClient; line: Line; token: () => string }

const patienceMs = {
  /** Two of the relay's heartbeats. */
  silence: 9000,
  /** For uploading a photo, and for a connection that cannot be made again. */
  long: 60_000,
  lost: 12_000,
}

const quickUploadCharacters = 64 * 1024
const slowBytesPerMs = 100
const EventLine = type('string.json.parse').to(AskEvent)

/** Waits longer after each failure, unless a new chance comes first. */
export function backOff(failures: number, line: Line): Promise<void> {
  const longestMs = failures < 20 ? 2000 : 15_000
  return new Promise((resolve) => {
    const timer = setTimeout(end, Math.min(100 * 2 ** failures, longestMs) * (0.5 + Math.random() / 2))
    const stop = line.subscribe(end)
    function end(): void {
      clearTimeout(timer)
      stop()
      resolve()
    }
  })
}

/**
 * Asks the relay, and connects again for as long as it takes. It ends when the signal aborts, as it does after the final
 * event, or with the reason why the answer cannot come.
 */
export async function followTurn(
  { relay, line, token }: Reach,
  turn: Followed,
  signal: AbortSignal,
): Promise<FailureCode | undefined> {
  const { id, key } = turn.ticket
  let { isAccepted, ready } = turn
  let isKept = true
  let seen = 0
  let failures = 0
  let connection = new AbortController()
  let silence: ReturnType<typeof setTimeout> | undefined
  let absence: ReturnType<typeof setTimeout> | undefined
  let link: Link | undefined
  const apart = (): Link => (isAccepted ? 'reconnecting' : 'waiting')
  const cut = (): void => connection.abort()

  function report(next: Link): void {
    if (next !== link) turn.onLink((link = next))
  }

  function cutAfter(milliseconds: number): void {
    clearTimeout(silence)
    silence = setTimeout(cut, milliseconds)
  }

  /** Time spent offline or in the background says nothing about the relay. */
  function countAbsenceAfresh(): void {
    clearTimeout(absence)
    if (link === 'lost') report('reconnecting')
    if (isAccepted && isKept && line.getState().isOnline !== false)
      absence = setTimeout(() => report('lost'), patienceMs.lost)
  }

  function connect(body?: AskRequest): Promise<Outcome<Response>> {
    connection = new AbortController()
    const call = { token: token(), signal: connection.signal }
    const isLarge = body && (body.photo || body.attachments || JSON.stringify(body).length > quickUploadCharacters)
    const fileBytes = body?.attachments?.reduce((sum, { base64 }) => sum + base64.length, 0) ?? 0
    cutAfter(isLarge ? patienceMs.long + fileBytes / slowBytesPerMs : patienceMs.silence)
    return body
      ? relay.send('/v1/ask', { ...call, body: { ...body, turn: { id, key } } })
      : relay.send(`/v1/turns/${id}`, { ...call, headers: { [turnKeyHeader]: key, [lastEventHeader]: String(seen) } })
  }

  async function read(body: ReadableStream<Uint8Array>): Promise<void> {
    const events: AskEvent[] = []
    const parser = createParser({
      onEvent({ id: number, data }) {
        if (!isAccepted) turn.onAccepted((isKept = number !== undefined))
        isAccepted = true
        failures = 0
        seen = Number(number ?? seen)
        // A newer relay may send events that this app does not know.
        const event = EventLine(data)
        if (!(event instanceof type.errors)) events.push(event)
      },
    })
    const reader = body.getReader()
    const decoder = new TextDecoder()
    // A phone's read does not always end when its request is aborted.
    connection.signal.addEventListener('abort', () => void reader.cancel().catch(() => {}))
    while (!connection.signal.aborted) {
      report('up')
      countAbsenceAfresh()
      cutAfter(isKept ? patienceMs.silence : patienceMs.long)
      const chunk = await reader.read().catch(() => undefined)
      if (!chunk || chunk.done || signal.aborted) break
      parser.feed(decoder.decode(chunk.value, { stream: true }))
      await turn.onEvents(events.splice(0))
    }
  }

  /** Gives nothing if it is worth trying again. */
  async function attempt(request?: AskRequest): Promise<FailureCode | undefined> {
    const sent = await connect(request)
    if (sent.failure) {
      if (sent.isNotFound) return 'expired'
      // After a try whose outcome is unknown, the answer may be under way on another relay.
      const mayPass = (isAccepted || failures > 0) && (sent.failure === 'unavailable' || sent.failure === 'internal')
      // Questions that have waited all leave at once, which is not the user's doing, so they wait on for their place.
      const isQueued = !ready && (sent.failure === 'asks_at_once' || sent.failure === 'asks_per_minute')
      return sent.failure === 'network' || mayPass || isQueued ? undefined : sent.failure
    }
    const { headers, body } = sent.value
    // A Wi-Fi portal answers anything with a page.
    if (body && headers.get('content-type')?.startsWith('text/event-stream')) await read(body)
    return isKept ? undefined : 'interrupted'
  }

  signal.addEventListener('abort', cut)
  const stopListening = line.subscribe(countAbsenceAfresh)
  report(ready ? 'up' : apart())
  countAbsenceAfresh()
  try {
    while (!signal.aborted) {
      if (line.getState().isOnline ?? (ready || failures > 0)) {
        const request = isAccepted ? undefined : (ready ?? (await turn.request()))
        if (signal.aborted || (!isAccepted && !request)) break
        const failure = await attempt(request)
        if (failure || signal.aborted) return failure
      }
      ready = undefined
      if (link === 'up') report(apart())
      await backOff(failures++, line)
    }
    return undefined
  } finally {
    clearTimeout(silence)
    clearTimeout(absence)
    stopListening()
  }
}
