import type { AskRequest, SharedRecords } from '@va/contract/ask'
import { calendarWindow, dayOf, shiftDay, type Day, type DayRange } from '@va/contract/day'
import type { AskEvent } from '@va/contract/events'
import { omit } from '@va/contract/json'
import { queryOf } from '@va/contract/query/meaning'
import { parseComponent, parsePart, unfilled, unusedId } from '@va/contract/screen/spec'
import { wordsOf } from '../../format/words'
import type { AskSources } from '../account/openStores'
import { resolve } from '../query/resolve'
import { backOff, followTurn, type Reach } from '../relay/followTurn'
import { askedAgain, buildRequest } from '../sharing/buildRequest'
import { mayShare } from '../sharing/mayShare'
import { declined, readRecords } from '../sharing/readRecords'
import { joinReads } from '../sharing/reads'
import type { Ticket } from './outbox'
import { receiveEdit } from './receiveEdit'
import type { StoredTurn, Turn } from './turn'
import { idsIn, type Answering, type Slot, type TurnEvent } from './turnMachine'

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

/** Takes the events of one answer in order, and resolves each query on the device as it arrives. */
function answerReceiver(
  turn: () => Turn,
  sources: AskSources,
): (event: Exclude<AskEvent, { type: 'read_records' }>) => Promise<TurnEvent> {
  const today = dayOf(new Date(turn().createdAt))
  const partIds = new Map<number, string>()
  let slots: Slot[] = []
  let working: Turn['working'] = null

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

  /** A model may name a component only after its items, which the user may have ticked by then. */
  function carryState(from?: string, to?: string): void {
    const { viewStates } = sources.stores
    const state = viewStates.get(turn().id)
    if (!from || !to || from === to || !state || !Object.hasOwn(state, from)) return
    viewStates.set(turn().id, { ...omit(state, from), [to]: state[from] }).catch(() => {})
  }

  async function missingAgenda(): Promise<Slot | undefined> {
    const calendar = scheduleAskedFor(turn().question, today)
    const couldRead = turn().sent.calendar.status === 'included'
    const hasOne = slots.some(
      ({ component }) => component?.type === 'agenda' && (component.props.calendar || couldRead),
    )
    if (!calendar || hasOne) return undefined
    const index = Math.max(0, ...slots.map((slot) => slot.index)) + 1
    return receive(index, { type: 'agenda', id: '', props: { calendar } })
  }

  return async (event) => {
    if (event.type === 'error') return event
    if (event.type === 'done' && event.edit) {
      const edited = await receiveEdit(event.edit, { ...turn(), working }, sources)
      return edited ? { ...event, edited } : { type: 'error', error: 'edit_failed' }
    }
    if (event.type === 'done') return { ...event, agenda: await missingAgenda() }
    if (event.type === 'start') {
      slots = []
      partIds.clear()
    }
    if (event.type === 'working') working = event.working
    if (event.type === 'part') {
      const part = parsePart(event.component)?.component
      if (part) partIds.set(event.index, part.id)
      return { type: 'progress', event: { ...event, part } }
    }
    if (event.type !== 'component') return { type: 'progress', event }
    const slot = await receive(event.index, event.component)
    carryState(partIds.get(slot.index), slot.component?.id)
    slots.push(slot)
    return { type: 'progress', event: { type: 'component', slot } }
  }
}

/** A question that has waited longer than this may no longer be wanted. */
const wantedForMs = 3600_000
/** A request that could not be sent is tried as it is for this long, and then built again. */
const freshForMs = 60_000

/** The sources as a question that has waited may use them: at the time of asking, with what was allowed then and is now. */
function asWhenAsked({ createdAt, sent }: Turn, ticket: Ticket, sources: AskSources): AskSources {
  const { stores, ports } = sources
  const askedAt = new Date(createdAt)
  const consent = {
    ...stores.consent.getState(),
    ...Object.fromEntries(Object.entries(ticket.consent).filter(([, choice]) => choice === false)),
    // That day's window starts before today's, and a part of it would pass for a free day.
    ...(dayOf(askedAt) !== dayOf(ports.now()) && { shareCalendar: false }),
  }
  const settings = {
    ...stores.settings.getState(),
    ...(!sent.hasHomeTown && { homeTown: '' }),
    ...(sent.calendar.status === 'not_connected' && { calendarConnected: false }),
  }
  return {
    ...sources,
    ports: { ...ports, now: () => askedAt },
    stores: {
      ...stores,
      consent: { ...stores.consent, getState: () => consent },
      settings: { ...stores.settings, getState: () => settings },
    },
  }
}

type Account = Pick<Turn, 'reads' | 'sent'>

async function buildAgain(
  turn: Turn,
  ticket: Ticket,
  sources: AskSources,
): Promise<(Account & { body: AskRequest }) | undefined> {
  const allowed = asWhenAsked(turn, ticket, sources)
  const photo = allowed.stores.consent.getState().sharePhotos ? turn.photo : null
  const attachments = allowed.stores.consent.getState().shareFiles ? turn.attachments : []
  const built = await buildRequest({ ...askedAgain(turn), photo, attachments }, allowed)
  if (typeof built === 'string') return undefined
  const { reads, sent } = built
  const body = { ...built.body, ...ticket.asked }
  const leftOut = turn.attachments.slice(attachments.length).map(({ name }) => name)
  if (ticket.stage === 'waiting')
    return { body, reads, sent: leftOut.length > 0 ? { ...sent, files: { names: [], leftOut } } : sent }
  // The earlier request may have arrived, so the turn answers for both.
  const ids = [...new Set([...turn.sent.records.ids, ...sent.records.ids])]
  return { body, reads: joinReads([turn.reads, reads]), sent: { ...turn.sent, records: { ...sent.records, ids } } }
}

/** Whether the model has gone on, so that a call of `read_records` before this event needs no answer any more. */
const endsWait = (event: AskEvent): boolean =>
  event.type === 'done' || event.type === 'error' || (event.type === 'status' && event.step === 'thinking')

type Carried = {
  /** The turn as it is at this moment. */
  turn: () => StoredTurn
  ticket: Ticket
  /** The request, if it has just been built. */
  ready?: AskRequest
  /** Stores what is about to leave, so that "What was sent" is true even after a crash. */
  account: (account: Account) => Promise<void>
}

/** All that passes between one turn and the relay: its request, its answer, and the records that its model asks for. */
export const carryTurn =
  ({ turn, ticket, ready, account }: Carried, reach: Reach, sources: AskSources): Answering =>
  async (tell, signal) => {
    const { outbox } = sources.stores.threads
    const { id } = turn()
    const now = (): number => sources.ports.now().getTime()
    const receive = answerReceiver(turn, sources)
    let last = ready && ticket.stage === 'sent' ? { body: ready, at: now() } : undefined

    async function request(): Promise<AskRequest | undefined> {
      if (Math.abs(now() - ticket.wantedAt) > wantedForMs) return void tell({ type: 'link', link: 'overdue' })
      if (!last || Math.abs(now() - last.at) > freshForMs) {
        const built = await buildAgain(turn(), outbox.ticketOf(id) ?? ticket, sources)
        if (signal.aborted) return undefined
        if (!built) return void tell({ type: 'cancel' })
        await account({ reads: built.reads, sent: built.sent })
        last = { body: built.body, at: now() }
      }
      if (outbox.ticketOf(id)?.stage === 'waiting' && !signal.aborted) await outbox.amend(id, { stage: 'sent' })
      return (await mayShare(turn().reads, sources)) ? last.body : void tell({ type: 'cancel' })
    }

    const noteCall = (call: string, answer: Ticket['calls'][string]): Promise<void> =>
      outbox.amend(id, { calls: { ...outbox.ticketOf(id)?.calls, [call]: answer } })

    // A look-up is counted before it leaves, and taken back if the turn ends between the two.
    let beforeLookUp: Account | undefined
    function takeBackLookUp(): void {
      // A turn that was only paused delivers its stored answer later.
      if (beforeLookUp && turn().state === 'cancelled') account(beforeLookUp).catch(() => {})
    }
    signal.addEventListener('abort', () => queueMicrotask(takeBackLookUp))

    /** Runs and counts a call once. After a restart its answer is the one that was stored. */
    async function answerTo(call: string, query: unknown): Promise<Ticket['calls'][string]> {
      const known = outbox.ticketOf(id)?.calls[call]
      if (known) return known
      const { answer, ...counted } = await readRecords(query, turn(), sources)
      if (!(await mayShare(turn().reads, sources)) || signal.aborted) return declined
      beforeLookUp ??= { reads: turn().reads, sent: turn().sent }
      await account(counted)
      await noteCall(call, answer)
      return answer
    }

    async function deliver(call: string, answer: SharedRecords): Promise<void> {
      for (let failures = 0; ; await backOff(failures++, reach.line)) {
        const records = (await mayShare(turn().reads, sources)) ? answer : declined
        if (signal.aborted) return
        if (records !== declined) beforeLookUp = undefined
        const sent = await reach.relay.answerCall({ id: call, records }, reach.token())
        const mayPass =
          sent.failure && !sent.isNotFound && ['network', 'unavailable', 'internal'].includes(sent.failure)
        if (!mayPass) return noteCall(call, 'delivered').catch(() => {})
      }
    }

    async function onEvents(events: AskEvent[]): Promise<void> {
      for (const [i, event] of events.entries()) {
        if (signal.aborted) return
        if (event.type !== 'read_records') tell(await receive(event))
        else if (!events.slice(i).some(endsWait)) {
          const answer = await answerTo(event.id, event.query).catch(() => declined)
          // The stream does not wait for this.
          if (answer !== 'delivered') void deliver(event.id, answer)
        }
      }
    }

    const error = await followTurn(
      reach,
      {
        ticket,
        isAccepted: ticket.stage === 'accepted',
        ready: last?.body,
        request,
        onEvents,
        onLink: (link) => tell({ type: 'link', link }),
        // If this is not stored, the next launch asks again, and so joins the same answer.
        onAccepted: (isKept) =>
          void (isKept ? outbox.amend(id, { stage: 'accepted' }).catch(() => {}) : outbox.close(id, { isKept })),
      },
      signal,
    )
    if (error) tell({ type: 'error', error })
  }
