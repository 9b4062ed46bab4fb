import type { AskRequest, SharedRecords } from '@va/contract/ask'
import type { Results } from '@va/contract/screen/results'
import { createActor, toPromise, type Actor } from 'xstate'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '../../ports'
import type { AskSources } from '../account/openStores'
import { buildRequest, isBlank, type Question, type Refusal } from '../sharing/buildRequest'
import { isConsented, mayShare, onSourceChange } from '../sharing/mayShare'
import { declined, readRecords } from '../sharing/readRecords'
import { homePlace } from './drafts'
import { answerFromRelay } from './receiveAnswer'
import type { StoredTurn, Turn } from './turn'
import { conclude, turnMachine, type Progress } from './turnMachine'

/** After the relay's 401: asks for sign-in, and puts what the user typed back in the ask bar. */
function expireSession(turn: Turn, token: string, { session, stores }: AskSources): void {
  const { threadId, question, photo, buttonReads } = turn
  const { drafts } = stores.threads
  session.expire(token)
  // The turn holds the question too, so nothing is lost if this write fails.
  if (!buttonReads && isBlank(drafts.at(threadId))) drafts.change(threadId, { text: question, photo }).catch(() => {})
}

/** It has `progress` for as long as it is in flight. */
type LiveTurn = { turn: StoredTurn; progress?: Progress; isUnsaved?: boolean }

/** The turns that are in flight or have changed since their thread was opened, by id. They outlive navigation. */
export type LiveTurns = Omit<StoreApi<Record<string, LiveTurn>>, 'setState'> & {
  of: (threadId: string) => LiveTurn[]
  start: (turn: StoredTurn, body: AskRequest) => Promise<void>
  cancel: (turnId: string) => void
  ended: (turnId: string) => Promise<unknown>
  /** Tells the turns that the app is in front again. */
  wake: () => void
  /** Shows a turn's outcome at once, and marks it if it cannot also be stored. */
  keep: (turn: StoredTurn) => Promise<void>
  /** Replaces some of an answer's results. The others stay as they were answered. */
  updateResults: (turn: StoredTurn, fresh: Results) => Promise<void>
  /** Lets go of the thread's turns that the database holds just as well. */
  release: (threadId: string) => void
  /** Cancels turns as their consent, their data or their thread goes, and all of them at the end. */
  watch: () => Unsubscribe
}

export function createLiveTurns(sources: AskSources): LiveTurns {
  const { stores, ports, session } = sources
  const { setState, ...store } = createStore<Record<string, LiveTurn>>(() => ({}))
  const actors = new Map<string, Actor<typeof turnMachine>>()
  const all = (): LiveTurn[] => Object.values(store.getState())
  const cancel = (turnId: string): void => actors.get(turnId)?.send({ type: 'cancel' })
  const cancelIf = (test: (turn: StoredTurn) => boolean): void => {
    for (const { turn } of all()) if (test(turn)) cancel(turn.id)
  }
  const forgetIf = (test: (live: LiveTurn) => boolean): void =>
    setState(Object.fromEntries(Object.entries(store.getState()).filter(([, live]) => !test(live))), true)

  function cancelWithdrawn(): void {
    for (const { turn, progress } of all()) {
      if (!isConsented(turn.reads, stores.consent.getState())) cancel(turn.id)
      else if (progress) void mayShare(turn.reads, sources).then((may) => may || cancel(turn.id))
    }
  }

  async function keep(turn: StoredTurn): Promise<void> {
    setState({ [turn.id]: { turn } })
    await stores.threads.saveOutcome(turn).catch(() => setState({ [turn.id]: { turn, isUnsaved: true } }))
  }

  async function ended(turnId: string): Promise<unknown> {
    const actor = actors.get(turnId)
    return actor && toPromise(actor)
  }

  /** What the answer holds is in the stored turn before it leaves, so "What was sent" is true even after a crash. */
  async function shareRecords(turnId: string, query: unknown): Promise<SharedRecords> {
    const current = (): LiveTurn | undefined => (actors.has(turnId) ? store.getState()[turnId] : undefined)
    const before = current()
    const read = before && (await readRecords(query, before.turn, sources))
    const live = current()
    if (!read || !live) return declined
    const turn = { ...live.turn, reads: read.reads, sent: read.sent }
    setState({ [turnId]: { ...live, turn } })
    await stores.threads.saveOutcome(turn)
    return (await mayShare(turn.reads, sources)) ? read.answer : declined
  }

  async function start(turn: StoredTurn, body: AskRequest): Promise<void> {
    // Consent or a record can go while the request is being built and stored.
    if (!(await mayShare(turn.reads, sources))) return void keep({ ...turn, state: 'cancelled' })
    const token = session.getState().current?.token ?? ''
    const answering = answerFromRelay(body, token, sources, (query) =>
      shareRecords(turn.id, query).catch(() => declined),
    )
    const actor = createActor(turnMachine, { input: { answering, sentAt: new Date(turn.createdAt), now: ports.now } })
    actors.set(turn.id, actor)
    actor.subscribe((snapshot) => {
      const { progress, ending } = snapshot.context
      const latest = store.getState()[turn.id]?.turn ?? turn
      const state = snapshot.matches({ inFlight: 'sending' }) ? 'sending' : 'streaming'
      if (!ending)
        return setState({ [turn.id]: { turn: latest.state === state ? latest : { ...latest, state }, progress } })
      actors.delete(turn.id)
      const { outcome, events } = conclude(progress, ending)
      void keep({ ...latest, ...outcome })
      for (const event of events) ports.analytics.track(event)
      if (outcome.errorCode === 'unauthorized') expireSession(turn, token, sources)
    })
    ports.analytics.track({ name: 'question_sent' })
    actor.start()
  }

  return {
    ...store,
    start,
    cancel,
    keep,
    of: (threadId) => all().filter(({ turn }) => turn.threadId === threadId),
    ended,
    wake() {
      actors.forEach((actor) => actor.send({ type: 'wake' }))
      // The calendar's permission may have gone in the system's settings.
      cancelWithdrawn()
    },
    async updateResults(shown, fresh) {
      // Connect can be pressed while the rest of the answer is still arriving.
      await ended(shown.id)
      const turn = store.getState()[shown.id]?.turn ?? shown
      if (turn.screen) await keep({ ...turn, results: { ...turn.results, ...fresh } })
    },
    release: (threadId) =>
      forgetIf(({ turn, progress, isUnsaved }) => turn.threadId === threadId && !progress && !isUnsaved),
    watch() {
      const stops = [
        onSourceChange(sources, cancelWithdrawn),
        stores.threads.onRemoved((ids) => {
          cancelIf(({ threadId }) => ids.has(threadId))
          forgetIf(({ turn }) => ids.has(turn.threadId))
        }),
        () => cancelIf(() => true),
      ]
      return () => stops.forEach((stop) => stop())
    },
  }
}

/** `repeated` is a second tap, or a button of an answer that was then cancelled. */
export type NotSent = Refusal | 'signed_out' | 'not_stored' | 'repeated'
export type Sender = (question: Question) => Promise<StoredTurn | NotSent>

const unanswered = {
  state: 'sending',
  screen: null,
  results: {},
  dropped: 0,
  working: null,
  viewState: {},
  errorCode: null,
  provider: null,
} satisfies Partial<Turn>

/** Builds the request, stores the turn, and only then goes to the network. */
export function createSender(live: LiveTurns, sources: AskSources): Sender {
  const { ports, session } = sources
  const { threads } = sources.stores
  const busyPlaces = new Set<string>()

  /**
   * A button can be pressed while its own answer is still arriving. The question then waits, to build on it.
   * Gives false if that answer is to the same question, or is cancelled meanwhile.
   */
  async function waitForThread({ text }: Question, threadId: string): Promise<boolean> {
    const ahead = live.of(threadId).find(({ progress }) => progress)?.turn
    if (ahead?.question === text.trim()) return false
    if (ahead) await live.ended(ahead.id)
    for (const { turn, isUnsaved } of live.of(threadId)) if (isUnsaved) await live.keep(turn)
    return !ahead || (live.getState()[ahead.id]?.turn.state ?? 'cancelled') !== 'cancelled'
  }

  async function send(question: Question, place: string): Promise<StoredTurn | NotSent> {
    const { threadId = ports.newId(), photo, opening } = question
    if (!(await waitForThread(question, threadId))) return 'repeated'
    const createdAt = ports.now().toISOString()
    const built = await buildRequest(question, sources)
    if (typeof built === 'string') return built
    if (session.getState().isExpired) return 'signed_out'

    const { body, buttonReads, reads, sent } = built
    const id = question.threadId ? ports.newId() : threadId
    const asked = { id, threadId, question: body.question, photo, buttonReads, reads, sent, createdAt }
    const turn = await threads.add({ ...asked, ...unanswered }, opening)
    await live.start(turn, body)
    const draft = threads.drafts.at(place)
    // If this write fails, the worst is that a sent question is offered again after a restart.
    if (draft.text.trim() === turn.question && draft.photo === photo) threads.drafts.clear([place]).catch(() => {})
    return turn
  }

  return async (question) => {
    const place = question.threadId ?? homePlace
    if (busyPlaces.has(place)) return 'repeated'
    busyPlaces.add(place)
    return send(question, place)
      .catch((): NotSent => 'not_stored')
      .finally(() => busyPlaces.delete(place))
  }
}
