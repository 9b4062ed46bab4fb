import type { AskRequest, SharedRecords } from '@va/contract/ask'
import { randomBytes, randomUUID } from 'node:crypto'
import { openStores } from '../../app/data/account/openStores'
import { openSession } from '../../app/data/account/session'
import { createRelayClient } from '../../app/data/relay/relayClient'
import type { Question } from '../../app/data/sharing/buildRequest'
import type { Choices } from '../../app/data/sharing/consent'
import { createLiveTurns } from '../../app/data/turns/liveTurns'
import { createSender } from '../../app/data/turns/sender'
import type { AccountStorage, AnalyticsEvent, DeviceEvent, Network } from '../../app/ports'
import { memoryStorage } from './memoryStorage'

const user = { id: 'user', authProviderId: 'email:user', createdAt: '2027-01-01T00:00:00.000Z' }

export const start = { type: 'start', provider: 'primary' }
export const done = { type: 'done', dropped: 0 }
export const component = (index: number, type: string, props: object) => ({
  type: 'component',
  index,
  component: { type, id: `from-relay-${index}`, props },
})

const stops: (() => void)[] = []
export const stopAsking = () => stops.splice(0).forEach((stop) => stop())

/** An event stream that stays open, and deaf to any abort, until the test closes it. */
function heldStream() {
  let controller: ReadableStreamDefaultController
  let isCancelled = false
  const body = new ReadableStream({
    start: (opened) => void (controller = opened),
    cancel: () => void (isCancelled = true),
  })
  return {
    response: new Response(body, { headers: { 'content-type': 'text/event-stream' } }),
    emit: (...events: object[]) =>
      isCancelled ||
      controller.enqueue(Buffer.from(events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(''))),
    close: () => isCancelled || controller.close(),
  }
}

/**
 * The app's asking without its screens, on real SQLite. The test plays a relay that ignores `turn`, so it can send what
 * ours never would, unless it gives the way to a `real` one.
 */
export async function openAsking(
  choices: Partial<Choices> = {},
  reopened?: AccountStorage,
  real?: Network & { token: string },
) {
  const storage = reopened ?? (await memoryStorage())
  const device = { now: new Date(2027, 2, 15, 10), events: [] as DeviceEvent[], tracked: [] as AnalyticsEvent[] }
  const granted = async () => 'granted' as const
  const ports = {
    now: () => device.now,
    newId: randomUUID,
    randomBytes,
    nextFrame: (draw: () => void) => void setImmediate(draw),
    network: real ?? { watch: (listener: (isOnline: boolean) => void) => (listener(true), () => {}) },
    region: () => ({ locale: 'en-GB', timeZone: 'Europe/Berlin', temperature: 'C' as const }),
    analytics: { setEnabled() {}, track: (event: AnalyticsEvent) => void device.tracked.push(event) },
    calendar: { permission: granted, requestPermission: granted, events: async () => device.events },
  }
  const calls: (ReturnType<typeof heldStream> & { body: AskRequest; signal: AbortSignal })[] = []
  const refusals: Response[] = []
  const awaited = new Map<string, (records: SharedRecords) => void>()
  const relay = createRelayClient(
    real ?? {
      relayUrl: '',
      async fetch(path, init) {
        if (path.startsWith('/v1/turns/')) return Response.json({ error: 'not_found' }, { status: 404 })
        const body = JSON.parse(init!.body as string)
        if (path === '/v1/ask/records') {
          awaited.get(body.id)!(body.records)
          return new Response(null, { status: 204 })
        }
        calls.push({ ...heldStream(), body, signal: init!.signal! })
        return refusals.shift() ?? calls.at(-1)!.response
      },
    },
  )
  const session = await openSession({
    get: async () => JSON.stringify({ token: real?.token ?? 'token', user }),
    async set() {},
    async remove() {},
  })
  const stores = await openStores(storage, user, ports)
  if (!reopened) await stores.consent.agree({ shareQuestions: true, ...choices })
  const sources = { stores, ports, relay, session }
  const live = createLiveTurns(sources)
  const sender = createSender(live, sources)
  const send = (text: string, more?: Partial<Question>) => sender({ text, photo: null, ...more })

  /** Sends, and leaves the answer to the test. */
  async function begin(text: string, more?: Partial<Question>) {
    const turn = await send(text, more)
    if (typeof turn === 'string') throw new Error(`Not sent: ${turn}`)
    const stored = async () => {
      await live.ended(turn.id)
      return (await stores.threads.turns(turn.threadId)).turns.find(({ id }) => id === turn.id)!
    }
    const call = calls.at(-1)!
    /** Plays a model that calls `read_records`, and gives what the device posts back. */
    const read = (query: object, id = randomUUID()) =>
      new Promise<SharedRecords>((resolve) => {
        awaited.set(id, resolve)
        call.emit({ type: 'read_records', id, query })
      })
    return { ...call, turn, stored, read, shown: () => live.getState()[turn.id]! }
  }

  /** Gives the finished turn as it was stored, with the body of its request. */
  async function ask(text: string, more?: Partial<Question>, events = [component(0, 'text', { text: 'Fine.' })]) {
    const { emit, stored, body } = await begin(text, more)
    emit(start, ...events, done)
    return { ...(await stored()), body }
  }

  /** Stores a text as an attachment that no draft holds. */
  async function attach(name: string, text: string) {
    const [file, bytes] = [`attachment-${randomUUID()}`, Buffer.from(text)]
    await stores.files.write(file, bytes)
    return { file, name, mediaType: 'text/plain' as const, size: bytes.length }
  }

  const stop = live.watch()
  stops.push(stop)
  return { ...sources, storage, attach, device, calls, refusals, live, send, begin, ask, stop }
}
