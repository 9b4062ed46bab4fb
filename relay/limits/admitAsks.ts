import { limits as sizes } from '@va/contract/limits'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { sql } from 'kysely'
import { Transform, type Readable } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Database } from '../database/database'
import { demandSession, type Caller, type Identify } from '../http/caller'
import { refusal } from '../http/refusal'
import { whenClosed } from '../http/trackRequests'
import { leaseSeconds, renewLeases, returnLease, takeLease, type Lease } from './askLeases'
import type { Limits } from './defaultLimits'

type Account = { db: Database; spender: string; ceiling: number }
type Verdict = { met: 'tokens_per_day' | 'token_share' | null; day_ends: Date; day_left: number }

/** The spender whose row is the sum of all the others. */
const everyone = 'everyone'
const endOfToday = sql`date_trunc('day', now(), 'UTC') + interval '24 hours'`

/** An account's share of what the others have left of the day. A lone account leaves a little for a newcomer. */
const share = { usual: 0.5, alone: 0.9 }

/** Every ask writes everyone's row, so none may hold it while a disk syncs. A crash loses only the last moment's counts. */
const withoutWaitingForDisk = sql`set_config('synchronous_commit', 'off', true)`

/**
 * Charges `tokens` if the ceiling and the account's share both have more than `needed` left. It is one statement under
 * the lock of everyone's row, so the ceiling holds across relays.
 */
async function charge(account: Account, tokens: number, needed: number, dayEnds?: Date): Promise<Verdict> {
  const { db, spender, ceiling } = account
  const day = dayEnds ?? endOfToday
  const { rows } = await sql<Verdict>`
    with locked as (
      select * from token_usage where spender in (${everyone}, ${spender}) and expires_at = ${day}
      order by spender for update
    ), verdict as (
      select own.expires_at as day_ends, case
        when total.tokens + ${needed} >= ${ceiling}::bigint then 'tokens_per_day'
        when own.tokens + ${needed} >= (${ceiling}::bigint - total.tokens + own.tokens) *
          case when exists (select from users offset 1) then ${share.usual}::float else ${share.alone}::float end
          then 'token_share'
      end as met
      from locked own, locked total where own.spender = ${spender} and total.spender = ${everyone}
    ), charged as (
      update token_usage set tokens = tokens + ${tokens}
      from verdict where spender in (${everyone}, ${spender}) and expires_at = day_ends and met is null
    )
    select *, extract(epoch from day_ends - now())::float as day_left, ${withoutWaitingForDisk} from verdict`.execute(
    db,
  )
  if (rows[0]) return rows[0]

  await sql`
    insert into token_usage (spender, expires_at) values (${everyone}, ${day}), (${spender}, ${day})
    on conflict do nothing`.execute(db)
  return charge(account, tokens, needed, dayEnds)
}

/** Corrects an earlier charge, up or down, whatever the limits. */
async function correct({ db, spender }: Account, tokens: number, dayEnds: Date): Promise<void> {
  await sql`
    update token_usage set tokens = greatest(0, tokens + ${tokens})
    where expires_at = ${dayEnds} and spender = any(array(
      select spender from token_usage where spender in (${everyone}, ${spender}) and expires_at = ${dayEnds}
      order by spender for update
    ))
    returning ${withoutWaitingForDisk}`.execute(db)
}

/** What one turn has been charged. Each figure is the turn's total. */
type Budget = {
  afford: (least: number, most: number) => Promise<boolean>
  /** If it rejects, it can be called again. */
  settle: (spent: () => number) => Promise<void>
}

/**
 * The most that a call can cost is charged before it is made, and the rest is given back after, so that asks running
 * side by side cannot each spend the same remainder. Refuses the ask if nothing is left. Only the deposit is charged
 * through `connection`.
 */
async function openBudget(account: Account, deposit: number, connection: Database): Promise<Budget> {
  const { met, day_ends: dayEnds, day_left } = await charge({ ...account, db: connection }, deposit, 0)
  if (met) throw refusal('rate_limited', { limit: met, retryAfterSeconds: day_left })
  let charged = deposit
  let settled = Promise.resolve()

  async function afford(least: number, most: number): Promise<boolean> {
    const more = most - charged
    if (more <= 0) return true
    // An answer in progress finishes while PostgreSQL is down, and is charged once it is back.
    const verdict = await charge(account, more, least - charged, dayEnds).catch(() => undefined)
    if (verdict?.met === null) charged += more
    return !verdict?.met
  }

  async function chargeExactly(spent: number): Promise<void> {
    const difference = spent - charged
    if (difference === 0) return
    await account.db.connection().execute(async (db) => {
      // A write that was sent may have happened though it seemed to fail, so a charge is made again and a refund is not.
      if (difference < 0) charged += difference
      await correct({ ...account, db }, difference, dayEnds)
      if (difference > 0) charged += difference
    })
  }

  return { afford, settle: (spent) => (settled = settled.catch(() => {}).then(() => chargeExactly(spent()))) }
}

type Upload = { account: string; declaredBytes: number; closed: Promise<void> }

/** An ordinary question is smaller than this, and is answered however many photos are in flight. */
const freeBytes = 64 * 1024

/**
 * Bounds the memory of large bodies, which stay until their answer ends. Bytes count as they arrive, so that declaring
 * a size takes no room, and one account may hold half of it at most.
 */
function bodyBudget(totalBytes: number): (body: Readable, upload: Upload) => Readable {
  const heldBy = new Map<string, number>()
  let heldInAll = 0

  function hold(account: string, bytes: number): boolean {
    const held = (heldBy.get(account) ?? 0) + bytes
    if (heldInAll + bytes > totalBytes || held > totalBytes / 2) return false
    heldInAll += bytes
    if (held) heldBy.set(account, held)
    else heldBy.delete(account)
    return true
  }

  return (body, { account, declaredBytes, closed }) => {
    if (declaredBytes <= freeBytes) return body
    let received = 0
    let held = 0
    const meter = new Transform({
      transform(chunk: Buffer, _encoding, pass) {
        received += chunk.length
        const more = Math.max(0, received - freeBytes) - held
        if (!hold(account, more)) return pass(refusal('unavailable', { retryAfterSeconds: 5 }))
        held += more
        pass(null, chunk)
      },
    })
    void closed.then(() => {
      // The rest of a refused body is discarded, so that its sender gets as far as reading the refusal.
      body.unpipe(meter).resume()
      meter.destroy()
      hold(account, -held)
    })
    return body.pipe(meter)
  }
}

type Options = { db: Database; identify: Identify; hash: (text: string) => string; limits: Limits }

const retryMs = 1000

const renewEveryMs = 5000

/** An ask that is within every limit. It holds its place, and its body's memory, until `leave` is called. */
type Admitted = Budget & { account: string; leave: () => void }

export type Admission = {
  callerOf: (request: FastifyRequest) => Caller
  /** Counts the ask and charges a deposit of tokens, or refuses it. */
  admit: (request: FastifyRequest, deposit: number) => Promise<Admitted>
}

type Arrival = { caller: Caller; answered?: Promise<void> }

/** Refuses a stranger at the routes of `scope` before any of the body is read, and keeps asks to their limits. */
export function admitAsks(scope: FastifyInstance, { db, identify, hash, limits }: Options): Admission {
  const metered = bodyBudget(limits.bodyMemoryMb * 1024 * 1024)
  /** With the time at which each was taken. */
  const held = new Map<Lease, number>()
  const unreturned = new Set<Lease>()
  const writes = new Set<Promise<unknown>>()
  let isClosing = false

  /** Repeats a write until PostgreSQL is back, so that an outage leaves no account paying for asks that have ended. */
  async function insist(write: (isRetry: boolean) => Promise<unknown>): Promise<void> {
    for (let isRetry = false; !(isRetry && isClosing); isRetry = true) {
      const writing = write(isRetry)
      writes.add(writing)
      try {
        return void (await writing)
      } catch (err) {
        if (!isRetry) scope.log.warn({ err }, 'usage not yet recorded')
      } finally {
        writes.delete(writing)
      }
      await sleep(retryMs, undefined, { ref: false })
    }
  }

  const renewal = setInterval(() => {
    const takenBy = performance.now() - (leaseSeconds.first - leaseSeconds.renewedWithin) * 1000
    const old = [...held].flatMap(([lease, takenAt]) => (takenAt <= takenBy ? [lease] : []))
    if (old.length > 0) renewLeases(db, old).catch((err: unknown) => scope.log.warn({ err }, 'leases not renewed'))
  }, renewEveryMs).unref()

  async function giveBack(lease: Lease, { wasRefused }: { wasRefused: boolean }): Promise<void> {
    held.delete(lease)
    unreturned.add(lease)
    // A refused ask reached no model, so it is not counted. A write that seemed to fail may have uncounted it.
    await insist((isRetry) => returnLease(db, lease, { uncount: wasRefused && !isRetry }))
    unreturned.delete(lease)
  }

  scope.decorateRequest('arrival', null)
  scope.addHook('onRoute', (route) => {
    route.bodyLimit ??= sizes.requestBytes
  })

  // The limits wait for the body, since only that tells a new ask from a repeat, which counts towards none.
  scope.addHook('preParsing', async (request, reply, body) => {
    const arrival: Arrival = { caller: await identify(request) }
    await demandSession(db, arrival.caller)
    request.setDecorator('arrival', arrival)
    const closed = whenClosed(reply).then(() => arrival.answered)
    const declaredBytes = Number(request.headers['content-length'])
    return metered(body, { account: arrival.caller.userId, declaredBytes, closed })
  })

  scope.addHook('onClose', async () => {
    isClosing = true
    clearInterval(renewal)
    await Promise.allSettled(writes)
  })

  async function admit(request: FastifyRequest, deposit: number, connection: Database): Promise<Admitted> {
    const arrival = request.getDecorator<Arrival>('arrival')
    const { caller } = arrival
    const ended = [...unreturned].filter(({ userId }) => userId === caller.userId).map(({ mark }) => mark)
    const lease = await takeLease(connection, limits, { ...caller, ended })
    held.set(lease, performance.now())
    // By identity, so that deleting an account and making it again gives no new share.
    const spender = hash(lease.identity)
    const account = { db, spender, ceiling: limits.tokensPerDay }
    const { afford, settle } = await openBudget(account, deposit, connection).catch((error: unknown) => {
      void giveBack(lease, { wasRefused: true })
      throw error
    })
    let leave = (): void => {}
    arrival.answered = new Promise((resolve) => (leave = resolve))
    void arrival.answered.then(() => giveBack(lease, { wasRefused: false }))
    return { account: spender, afford, settle: (spent) => insist(() => settle(spent)), leave }
  }

  return {
    // In a burst, an ask then queues for the pool once, and holds no compiled statement while it waits.
    admit: (request, deposit) => db.connection().execute((connection) => admit(request, deposit, connection)),
    callerOf: (request) => request.getDecorator<Arrival>('arrival').caller,
  }
}
