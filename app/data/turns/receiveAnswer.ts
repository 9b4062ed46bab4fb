import type { AskRequest, SharedRecords } from '@va/contract/ask'
import { calendarWindow, dayOf, shiftDay, type Day, type DayRange } from '@va/contract/day'
import { AskEvent } from '@va/contract/events'
import { queryOf } from '@va/contract/query/query'
import { parseComponent, unfilled, unusedId } from '@va/contract/screen/spec'
import { type } from 'arktype'
import { createParser } from 'eventsource-parser'
import { wordsOf } from '../../format/words'
import { resolve, type Sources } from '../query/resolve'
import type { FailureCode } from '../relay/failureWording'
import type { RelayClient } from '../relay/relayClient'
import { idsIn, type Answering, type Slot, type TurnEvent } from './turnMachine'

const EventLine = type('string.json.parse').to(AskEvent)

type Call = { body: AskRequest; token: string; signal: AbortSignal }

/**
 * Asks the relay, and hands on the events of each chunk together.
 * It gives the reason why the stream ended, which counts only if no final event came first.
 */
async function readAnswerStream(
  relay: RelayClient,
  call: Call,
  onEvents: (events: AskEvent[]) => Promise<void>,
): Promise<FailureCode> {
  const sent = await relay.send('/v1/ask', call)
  if (sent.failure) return sent.failure
  const { headers, body } = sent.value
  // A Wi-Fi portal answers anything with a page.
  if (!body || !headers.get('content-type')?.startsWith('text/event-stream')) return 'network'

  const events: AskEvent[] = []
  const parser = createParser({
    onEvent({ data }) {
      // A newer relay may send events that this app does not know.
      const event = EventLine(data)
      if (!(event instanceof type.errors)) events.push(event)
    },
  })
  const reader = body.getReader()
  const decoder = new TextDecoder()
  while (!call.signal.aborted) {
    const chunk = await reader.read().catch(() => undefined)
    if (!chunk || chunk.done) break
    parser.feed(decoder.decode(chunk.value, { stream: true }))
    await onEvents(events.splice(0))
  }
  return 'interrupted'
}

const mine = 'my (?:day|morning|afternoon|evening|week|schedule|calendar|agenda|diary|meetings|appointments)'
const when =
  '(?:for )?(?:today|tonight|tomorrow(?: morning| afternoon| evening)?|this (?:morning|afternoon|evening|week))'
const openings = [
  `(?:(?:what|how)(?:s| is| does| do| are)|show(?: me)?|check)(?: on| in)? ${mine}(?: ${when})?(?: looks?| looking)?(?: like)?`,
  `what (?:do i have|have i got)(?: on| planned| scheduled| coming up)?(?:(?: in)? ${mine})?`,
  '(?:do i have|have i got) (?:any (?:meetings|appointments|events)|anything(?: on| planned| scheduled)?)',
  'what (?:meetings|appointments|events) (?:do i have|have i got)',
  '(?:when )?am i (?:free|busy)',
  mine,
]
// The whole question must match: "plan my day in Porto" and "my week of spending" are about something else.
const plainQuestion = new RegExp(`^(?:please )?(?:${openings.join('|')})(?: ${when})?(?: please)?$`)

/** The days that a plain English question about one's own schedule means. Any other is left to the model. */
export function scheduleAskedFor(question: string, today: Day): DayRange | undefined {
  const words = wordsOf(question).join(' ')
  if (!plainQuestion.test(words)) return undefined
  if (words.includes('tomorrow')) return { from: shiftDay(today, 1), to: shiftDay(today, 1) }
  return /day|tonight|morning|afternoon|evening/.test(words) ? { from: today, to: today } : calendarWindow(today)
}

/** Streams one answer, and resolves each query on the device as it arrives. */
export function answerFromRelay(
  body: AskRequest,
  token: string,
  sources: Sources & { relay: RelayClient },
  readRecords: (query: unknown) => Promise<SharedRecords>,
): Answering {
  const today = dayOf(new Date(body.now))
  let slots: Slot[] = []

  /** Validates a component again, since app and relay versions drift. Values that came beside a query are discarded. */
  async function receive(index: number, arrived: unknown): Promise<Slot> {
    const parsed = parseComponent(arrived)
    const written = parsed && (queryOf(parsed.component) ? unfilled(parsed.component) : parsed.component)
    if (!parsed || !written) return { index, isDamaged: true, raw: JSON.stringify(arrived) }
    const id = unusedId(written.id, idsIn(slots.filter((slot) => slot.index !== index)))
    const component = { ...written, id }
    const { [id]: result } = await resolve({ components: [component] }, sources, today)
    return { index, component, result, isDamaged: parsed.trimmed && !result }
  }

  async function missingAgenda(): Promise<Slot | undefined> {
    const calendar = scheduleAskedFor(body.question, today)
    const couldRead = body.calendar?.status === 'included'
    const hasOne = slots.some(
      ({ component }) => component?.type === 'agenda' && (component.props.calendar || couldRead),
    )
    if (!calendar || hasOne) return undefined
    const index = Math.max(0, ...slots.map((slot) => slot.index)) + 1
    return receive(index, { type: 'agenda', id: '', props: { calendar } })
  }

  async function translate(event: Exclude<AskEvent, { type: 'read_records' }>): Promise<TurnEvent> {
    if (event.type === 'error') return event
    if (event.type === 'done') return { ...event, agenda: await missingAgenda() }
    if (event.type === 'start') slots = []
    if (event.type !== 'component') return { type: 'progress', event }
    const slot = await receive(event.index, event.component)
    slots.push(slot)
    return { type: 'progress', event: { type: 'component', slot } }
  }

  async function answerCall({ id, query }: { id: string; query: unknown }, signal: AbortSignal): Promise<void> {
    const call = { token, signal, body: { id, records: await readRecords(query) } }
    const post = async (): Promise<unknown> =>
      !signal.aborted && (await sources.relay.send('/v1/ask/records', call)).failure
    // The stream does not wait for this. If a second try fails too, the model goes on without the records.
    void post().then((hasFailed) => hasFailed && post())
  }

  return async (tell, signal) => {
    const error = await readAnswerStream(sources.relay, { body, token, signal }, async (events) => {
      for (const event of events) {
        if (signal.aborted) return
        if (event.type === 'read_records') await answerCall(event, signal)
        else tell(await translate(event))
      }
    })
    tell({ type: 'error', error })
  }
}
