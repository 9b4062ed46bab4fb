import { lastEventHeader, TurnId, TurnKey, turnKeyHeader, type TurnTicket } from '@va/contract/ask'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { setTimeout as sleep } from 'node:timers/promises'
import type { OpenTurn } from '../ask/askRoutes'
import { streamTo } from '../ask/eventStream'
import type { Database } from '../database/database'
import { demandSession, type Caller, type Identify } from '../http/caller'
import { refusal, sendNotFound } from '../http/refusal'
import { runningTurns, type Claimed } from './runningTurns'
import { storedTurns } from './storedTurns'
import { claimTurn, eraseOwnTurn, eraseTurn, findTurn, turnLimits, unclaimTurn, type FoundTurn } from './turnStore'

type Options = { db: Database; identify: Identify; hash: (text: string) => string }
type Keyed = Omit<Claimed, 'serial'>

const eventNumber = /^\d{0,9}$/

/** Adds the routes that resume and erase a turn, and lets the relay close only when its turns have ended. */
export function turnRoutes(app: FastifyInstance, { db, identify, hash }: Options): OpenTurn {
  const running = runningTurns(db, app.log)
  const followStored = storedTurns(db)
  const whileDraining = { config: { finishesAnAnswer: true } }
  app.addHook('preClose', running.drained)

  function keyed(caller: Caller, ticket: TurnTicket): Keyed {
    const key = Buffer.from(ticket.key, 'base64url')
    return { ...caller, id: ticket.id.toLowerCase(), key, keyHash: hash(`turn ${key.toString('hex')}`) }
  }

  function follow(turn: Keyed, { serial }: FoundTurn, reply: FastifyReply, seen: number): undefined {
    const stream = streamTo(reply)
    // There may be no event to carry them yet.
    reply.raw.flushHeaders()
    const own = running.find(turn)
    if (own?.serial === serial) own.follow(stream, seen)
    else followStored({ serial, key: turn.key, stream, seen })
  }

  /** While PostgreSQL is away, the relay that runs a turn still knows who asked it. */
  async function find(turn: Keyed): Promise<FoundTurn | undefined> {
    try {
      await demandSession(db, turn)
      return await findTurn(db, turn, turn.keyHash)
    } catch (error) {
      const own = running.find(turn)
      const isRefusal = error instanceof Error && 'refusal' in error
      if (isRefusal || own?.sessionId !== turn.sessionId || own.keyHash !== turn.keyHash) throw error
      return { serial: own.serial, isAdmitting: false }
    }
  }

  app.get<{ Params: { id: string } }>('/v1/turns/:id', whileDraining, async (request, reply) => {
    const caller = await identify(request)
    const { id } = request.params
    const { [turnKeyHeader]: key, [lastEventHeader]: seen = '' } = request.headers
    if (!eventNumber.test(String(seen))) throw refusal('bad_request')
    const turn = TurnId.allows(id) && TurnKey.allows(key) && keyed(caller, { id, key })
    const found = turn && (await find(turn))
    return found ? follow(turn, found, reply, Number(seen)) : sendNotFound(request, reply)
  })

  app.delete<{ Params: { id: string } }>('/v1/turns/:id', whileDraining, async (request, reply) => {
    const turn = { ...(await identify(request)), id: request.params.id.toLowerCase() }
    if (!TurnId.allows(turn.id)) throw refusal('bad_request')
    // Whoever asked can stop the model while PostgreSQL is away, too.
    const own = running.find(turn)
    if (own?.sessionId === turn.sessionId) own.cancel()
    if (!(await eraseOwnTurn(db, turn))) {
      await demandSession(db, turn)
      if (!(await eraseTurn(db, turn))) throw refusal('rate_limited', { retryAfterSeconds: 3600 })
    }
    running.find(turn)?.cancel()
    return reply.code(204).send()
  })

  return async ({ caller, ticket, reply }, admit) => {
    const turn = keyed(caller, ticket)
    // An ask that is refused gives its id back, so a repeat that arrives beside it waits for the verdict.
    for (let misses = 0; misses < 2;) {
      const serial = await claimTurn(db, turn, turn.keyHash)
      if (serial) {
        const admitted = await admit().catch(async (error: unknown) => {
          await unclaimTurn(db, serial)
          throw error
        })
        const started = running.start({ ...turn, serial })
        started.follow(streamTo(reply), 0)
        return [admitted, started]
      }
      const found = await findTurn(db, turn, turn.keyHash)
      if (!found) misses += 1
      else if (found.isAdmitting && !running.find(turn)) await sleep(turnLimits.tickMs)
      else return follow(turn, found, reply, 0)
    }
    return void sendNotFound(reply.request, reply)
  }
}
