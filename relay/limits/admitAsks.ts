import { limits as sizes } from '@va/contract/limits'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { Transform, type Readable } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Database } from '../database/database'
import type { Identify } from '../http/caller'
import { whenClosed } from '../http/trackRequests'
import { refusal } from '../http/refusal'
import { returnLease, takeLease, type Lease } from './askLeases'
import type { Limits } from './defaultLimits'
import { openBudget, type Budget } from './tokenBudget'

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

/**
 * Admits a request to the routes of `scope` before any of its body is read. Gives the function with which a route
 * opens that request's budget of tokens.
 */
export function admitAsks(
  scope: FastifyInstance,
  { db, identify, hash, limits }: Options,
): (request: FastifyRequest, deposit: number) => Promise<Budget & { account: string }> {
  const metered = bodyBudget(limits.bodyMemoryMb * 1024 * 1024)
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

  scope.decorateRequest('lease', null)
  scope.addHook('onRoute', (route) => {
    route.bodyLimit = sizes.requestBytes
  })

  scope.addHook('preParsing', async (request, reply, body) => {
    const caller = await identify(request)
    const ended = [...unreturned].filter(({ userId }) => userId === caller.userId).map(({ lapses }) => lapses)
    const lease = await takeLease(db, limits, { ...caller, ended })
    request.setDecorator('lease', lease)
    const closed = whenClosed(reply)
    void closed.then(async () => {
      unreturned.add(lease)
      // A refused ask reached no model, so it is not counted. A write that seemed to fail may have uncounted it.
      await insist((isRetry) => returnLease(db, lease, { uncount: reply.statusCode >= 400 && !isRetry }))
      unreturned.delete(lease)
    })
    return metered(body, { account: lease.userId, declaredBytes: Number(request.headers['content-length']), closed })
  })

  scope.addHook('onClose', async () => {
    isClosing = true
    await Promise.allSettled(writes)
  })

  return async (request, deposit) => {
    // By identity, so that deleting an account and making it again gives no new share.
    const spender = hash(request.getDecorator<Lease>('lease').identity)
    const { afford, settle } = await openBudget({ db, spender, ceiling: limits.tokensPerDay }, deposit)
    return { account: spender, afford, settle: (spent) => insist(() => settle(spent)) }
  }
}
