import type { AskRequest, SharedRecords, TurnTicket } from '@va/contract/ask'
import type { Database } from '../db/database'
import { openPreference } from '../db/preference'
import { backOff, type Reach } from '../relay/followTurn'
import type { ConsentSettings } from '../sharing/consent'
import type { Unsubscribe } from '../../ports'

/** What it takes to send a turn, or to pick its answer up, after a restart. It is kept apart from all that is backed up. */
export type Ticket = TurnTicket & {
  /** `waiting` has never left the device. `sent` may have reached the relay, and `accepted` has. */
  stage: 'waiting' | 'sent' | 'accepted'
  /** As they were when the question was asked. */
  consent: ConsentSettings
  asked: Pick<AskRequest, 'now' | 'timeZone'>
  /** When the user last said that they want it sent. */
  wantedAt: number
  /** By id, the calls of `read_records` that the turn has counted: each one's answer until the relay has it. */
  calls: Record<string, SharedRecords | 'delivered'>
}

type State = {
  /** By the id of the turn on this device. */
  open: Record<string, Ticket | undefined>
  /** The turns that the relay has yet to cancel or erase. */
  closed: { id: string; at: number }[]
}

export type Outbox = {
  ticketOf: (turnId: string) => Ticket | undefined
  turnIds: () => string[]
  /** Closes any ticket that the turn had before. */
  open: (turnId: string, ticket: Ticket) => Promise<void>
  amend: (turnId: string, change: Partial<Ticket>) => Promise<void>
  /** Forgets the key, and has the relay cancel and erase the turn unless `isKept` is false. It never rejects. */
  close: (turnId: string, options?: { isKept: boolean }) => Promise<void>
  /** Tells the relay of closed turns whenever it can be reached. */
  keepErasing: (reach: Reach) => Unsubscribe
}

/** After this long the relay has erased a turn by itself. */
const keptForMs = 24 * 3600_000

export async function openOutbox(database: Database, now: () => Date): Promise<Outbox> {
  const { getState, subscribe, update } = await openPreference<State>(database, 'outbox', { open: {}, closed: [] })
  const ticketOf = (turnId: string): Ticket | undefined => getState().open[turnId]

  function replacing(turnId: string, next?: Ticket, isKept = true): State {
    const { open, closed } = getState()
    const { [turnId]: before, ...others } = open
    const mayBeHeld = isKept && before && before.stage !== 'waiting'
    return {
      open: next ? { ...others, [turnId]: next } : others,
      closed: mayBeHeld ? [...closed, { id: before.id, at: now().getTime() }] : closed,
    }
  }

  function keepErasing({ relay, line, token }: Reach): Unsubscribe {
    const underWay = new Set<string>()
    let isStopped = false

    async function erase({ id, at }: State['closed'][number]): Promise<void> {
      underWay.add(id)
      for (let failures = 0; !isStopped; await backOff(failures++, line)) {
        if (line.getState().isOnline === false) continue
        const sent = await relay.eraseTurn(id, token())
        // A session that has ended took its turns with it.
        const isGone = !sent.failure || sent.failure === 'unauthorized' || sent.isNotFound
        if (isGone || now().getTime() - at > keptForMs) break
      }
      if (!isStopped) await update({ closed: getState().closed.filter((each) => each.id !== id) }).catch(() => {})
      underWay.delete(id)
    }

    function eraseAll(): void {
      for (const each of getState().closed) if (!underWay.has(each.id)) void erase(each)
    }

    const stop = subscribe(eraseAll)
    eraseAll()
    return () => {
      isStopped = true
      stop()
    }
  }

  return {
    ticketOf,
    keepErasing,
    turnIds: () => Object.keys(getState().open),
    open: (turnId, ticket) => update(replacing(turnId, ticket)),
    async amend(turnId, change) {
      const ticket = ticketOf(turnId)
      if (ticket) await update({ open: { ...getState().open, [turnId]: { ...ticket, ...change } } })
    },
    async close(turnId, options) {
      // As a deletion, so that a question which was cancelled on a full disk does not leave after a restart.
      if (ticketOf(turnId)) await update(replacing(turnId, undefined, options?.isKept), 'erase').catch(() => {})
    },
  }
}
