import type { AskRequest } from '@va/contract/ask'
import type { Results } from '@va/contract/screen/results'
import { fromByteArray } from 'base64-js'
import { createActor, type Actor } from 'xstate'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Ports, Unsubscribe } from '../../ports'
import type { AskSources } from '../account/openStores'
import type { Line } from '../relay/followTurn'
import { isBlank } from '../sharing/buildRequest'
import { isConsented, mayShare, onSourceChange } from '../sharing/mayShare'
import { carryTurn } from './carryTurn'
import type { Ticket } from './outbox'
import { interruption, needsOtherFile, type StoredTurn, type Turn } from './turn'
import {
  conclude,
  noProgress,
  progressOf,
  turnMachine,
  wholeSlots,
  type Answering,
  type Ending,
  type Progress,
} from './turnMachine'

/** Puts what the user typed and attached back in the ask bar, but for any file that could not be read. */
function draftAgain(turn: Turn, { stores }: AskSources): void {
  const { threadId, question, photo, buttonReads, working } = turn
  const { drafts } = stores.threads
  const attachments = turn.attachments.filter((_, i) => !working?.files?.[i]?.fault)
  // The turn holds the question too, so nothing is lost if this write fails.
  if (!buttonReads && isBlank(drafts.at(threadId)))
    drafts.change(threadId, { text: question, photo, attachments }).catch(() => {})
}

/** It has `progress` for as long as it is in flight. */
type LiveTurn = { turn: StoredTurn; progress?: Progress; isUnsaved?: boolean }

/** The turns that are in flight or have changed since their thread was opened, by id. They outlive navigation. */
export type LiveTurns = Omit<StoreApi<Record<string, LiveTurn>>, 'setState'> & {
  of: (threadId: string) => LiveTurn[]
  start: (turn: StoredTurn, body: AskRequest) => Promise<void>
  cancel: (turnId: string) => void
  /** Stops waiting for a relay that cannot be reached, and keeps what has arrived. */
  giveUp: (turnId: string) => void
  /** Keeps a waiting question from leaving, until it is let go or confirmed. */
  hold: (turnId: string) => Unsubscribe
  /** The user still wants a waiting question sent, perhaps in other words. Rejects if that cannot be stored. */
  confirm: (turnId: string, question?: string) => Promise<void>
  ended: (turnId: string) => Promise<void>
  /** Tells the turns that the app is in front again. */
  wake: () => void
  /** Shows a turn's outcome at once, and marks it if it cannot also be stored. */
  keep: (turn: StoredTurn) => Promise<void>
  /** Replaces some of an answer's results. The others stay as they were answered. */
  updateResults: (turn: StoredTurn, fresh: Results) => Promise<void>
  /** Lets go of the thread's turns that the database holds just as well. */
  release: (threadId: string) => void
  /** Picks up the turns that were in flight, and cancels turns as their consent, data, thread or session goes. */
  watch: () => Unsubscribe
}

type Sources = AskSources & {
  ports: Pick<Ports, 'randomBytes' | 'nextFrame'> & { network: Pick<Ports['network'], 'watch'> }
}

/** What has arrived is stored this often, so that it is there after a restart even with no connection. */
const storeEveryMs = 1000

export function createLiveTurns(sources: Sources): LiveTurns {
  const { stores, ports, session, relay } = sources
  const { outbox } = stores.threads
  const { setState, ...store } = createStore<Record<string, LiveTurn>>(() => ({}))
  for (const turn of stores.threads.inFlight)
    if (outbox.ticketOf(turn.id)) setState({ [turn.id]: { turn, progress: progressOf(turn) } })

  const line: Line = createStore(() => ({}))
  let signedIn = session.getState().current
  const reach = { relay, line, token: (): string => signedIn?.token ?? '' }
  const actors = new Map<string, Actor<typeof turnMachine>>()
  const all = (): LiveTurn[] => Object.values(store.getState())
  const cancel = (turnId: string): void => actors.get(turnId)?.send({ type: 'cancel' })
  const hasNeverLeft = (turnId: string): boolean => outbox.ticketOf(turnId)?.stage === 'waiting'
  const forgetIf = (test: (live: LiveTurn) => boolean): void =>
    setState(Object.fromEntries(Object.entries(store.getState()).filter(([, live]) => !test(live))), true)

  const newName = (): Pick<Ticket, 'id' | 'key'> => ({
    id: ports.newId(),
    key: fromByteArray(ports.randomBytes(32)).replaceAll('+', '-').replaceAll('/', '_').replace('=', ''),
  })

  function cancelWithdrawn(): void {
    for (const { turn, progress } of all()) {
      // A question that is still here is built again before it leaves, without what has been withdrawn.
      const reads = hasNeverLeft(turn.id) ? (turn.buttonReads ?? {}) : turn.reads
      if (!isConsented(reads, stores.consent.getState())) cancel(turn.id)
      else if (progress) void mayShare(reads, sources).then((may) => may || cancel(turn.id))
    }
  }

  async function keep(turn: StoredTurn): Promise<void> {
    setState({ [turn.id]: { turn } })
    // The relay holds an answer, or as much as there is of a failed one, until it is stored here.
    if (turn.state === 'cancelled') void outbox.close(turn.id)
    await stores.threads.saveOutcome(turn).then(
      () => outbox.close(turn.id),
      () => {
        setState({ [turn.id]: { turn, isUnsaved: true } })
        // A question that is shown as failed must not leave again after a restart.
        if (turn.state === 'failed') void outbox.close(turn.id)
      },
    )
  }

  const ended = (turnId: string): Promise<void> =>
    new Promise((resolve) => {
      const stop = store.subscribe(check)
      function check(): void {
        if (store.getState()[turnId]?.progress) return
        stop()
        resolve()
      }
      check()
    })

  function finish(turn: StoredTurn, progress: Progress, ending: Ending): void {
    const { outcome, events } = conclude(progress, ending)
    void keep({ ...turn, ...outcome, ...(hasNeverLeft(turn.id) && { errorCode: 'not_sent' }) })
    for (const event of events) ports.analytics.track(event)
    if (outcome.errorCode === 'unauthorized') session.expire(reach.token())
    if (outcome.errorCode === 'unauthorized' || needsOtherFile({ ...turn, ...outcome }))
      draftAgain({ ...turn, ...outcome }, sources)
  }

  /** Gives a turn in flight a new machine, which hears its answer from the start. */
  function run(turnId: string, answering: Answering): void {
    const { turn: first, progress: drawn } = store.getState()[turnId] ?? {}
    if (!first || !drawn) return
    const latest = (): StoredTurn => store.getState()[turnId]?.turn ?? first
    const actor = createActor(turnMachine, { input: { answering, drawn } })
    actors.get(turnId)?.stop()
    actors.set(turnId, actor)
    let stored = drawn
    let awaitsFrame = false
    let storing: ReturnType<typeof setTimeout> | undefined

    function storeSoFar(): void {
      storing = undefined
      if (actors.get(turnId) !== actor) return
      stored = actor.getSnapshot().context.progress
      const { outcome } = conclude(stored, { type: 'error', error: 'interrupted' })
      stores.threads.saveOutcome({ ...latest(), ...outcome, state: 'streaming', errorCode: null }).catch(() => {})
    }

    function show(): void {
      if (actors.get(turnId) !== actor) return
      const [snapshot, turn] = [actor.getSnapshot(), latest()]
      const state = snapshot.matches({ inFlight: 'sending' }) ? turn.state : 'streaming'
      const { progress } = snapshot.context
      setState({ [turnId]: { turn: turn.state === state ? turn : { ...turn, state }, progress } })
    }

    /** Words and items can come faster than the screen is drawn. */
    function showAtNextFrame(): void {
      if (awaitsFrame) return
      awaitsFrame = true
      ports.nextFrame(() => {
        awaitsFrame = false
        show()
      })
    }

    actor.subscribe((snapshot) => {
      const { progress, ending, hasGrown } = snapshot.context
      if (ending) {
        actors.delete(turnId)
        clearTimeout(storing)
        return finish(latest(), progress, ending)
      }
      if (hasGrown) return showAtNextFrame()
      show()
      const hasNews = wholeSlots(progress).length !== wholeSlots(stored).length || progress.working !== stored.working
      if (hasNews) storing ??= setTimeout(storeSoFar, storeEveryMs)
    })
    actor.start()
  }

  function resume(turnId: string, ready?: AskRequest): void {
    const first = store.getState()[turnId]
    const ticket = outbox.ticketOf(turnId)
    if (!first) return
    if (!ticket) return run(turnId, async (tell) => tell({ type: 'error', error: 'interrupted' }))
    const current = (): LiveTurn => store.getState()[turnId] ?? first
    function account(change: Pick<Turn, 'reads' | 'sent'>): Promise<void> {
      const turn = { ...current().turn, ...change }
      setState({ [turnId]: { ...current(), turn } })
      return stores.threads.saveOutcome(turn)
    }
    run(turnId, carryTurn({ turn: () => current().turn, ticket, ready, account }, reach, sources))
  }

  async function start(turn: StoredTurn, body: AskRequest): Promise<void> {
    const ticket: Ticket = {
      ...newName(),
      stage: line.getState().isOnline === false ? 'waiting' : 'sent',
      consent: stores.consent.getState(),
      asked: { now: body.now, timeZone: body.timeZone },
      wantedAt: ports.now().getTime(),
      calls: {},
    }
    // Without a stored ticket, nothing could cancel the turn after a restart.
    const isStored = await outbox.open(turn.id, ticket).then(
      () => true,
      () => false,
    )
    // Consent or a record can go while the request is being built and stored.
    if (!isStored || !(await mayShare(turn.reads, sources))) {
      void outbox.close(turn.id, { isKept: false })
      return void keep({ ...turn, ...(isStored ? { state: 'cancelled', errorCode: 'not_sent' } : interruption) })
    }
    ports.analytics.track({ name: 'question_sent' })
    setState({ [turn.id]: { turn, progress: noProgress } })
    resume(turn.id, body)
  }

  return {
    ...store,
    start,
    cancel,
    keep,
    hold(turnId) {
      run(turnId, async (tell) => tell({ type: 'link', link: 'waiting' }))
      const holding = actors.get(turnId)
      return () => void (holding && actors.get(turnId) === holding && resume(turnId))
    },
    giveUp: (turnId) => actors.get(turnId)?.send({ type: 'error', error: 'interrupted' }),
    async confirm(turnId, question) {
      const ticket = outbox.ticketOf(turnId)
      const turn = store.getState()[turnId]?.turn
      if (!ticket || !turn) return
      if (question !== undefined && question !== turn.question) {
        // The old words may have reached the relay, which would answer a repeat of their id with their answer.
        await outbox.open(turnId, { ...ticket, ...newName() })
        await stores.threads.reword(turn, question)
        const live = store.getState()[turnId]
        if (live) setState({ [turnId]: { ...live, turn: { ...live.turn, question } } })
      }
      await outbox.amend(turnId, { wantedAt: ports.now().getTime() })
      resume(turnId)
    },
    of: (threadId) => all().filter(({ turn }) => turn.threadId === threadId),
    ended,
    wake() {
      line.setState({})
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
      signedIn = session.getState().current
      const stops = [
        ports.network.watch((isOnline) => line.setState({ isOnline })),
        outbox.keepErasing(reach),
        onSourceChange(sources, cancelWithdrawn),
        // A finished turn that is still held here would hide its restored copy, and then overwrite it.
        stores.database.onChange(
          (topic) => topic === 'thread' && forgetIf((live) => !live.progress && !live.isUnsaved),
        ),
        stores.threads.onRemoved((ids) => {
          for (const { turn } of all()) {
            if (!ids.has(turn.threadId)) continue
            cancel(turn.id)
            void outbox.close(turn.id)
          }
          forgetIf(({ turn }) => ids.has(turn.threadId))
        }),
        session.subscribe(({ current }) => {
          if (current?.user.authProviderId === signedIn?.user.authProviderId) signedIn = current
          else for (const { turn } of all()) cancel(turn.id)
        }),
        () => {
          actors.forEach((actor) => actor.stop())
          actors.clear()
        },
      ]
      for (const { turn } of all()) resume(turn.id)
      cancelWithdrawn()
      return () => stops.forEach((stop) => stop())
    },
  }
}
