import { limits as sizes } from '@va/contract/limits'
import type { FastifyInstance } from 'fastify'
import { Transform, type Readable } from 'node:stream'
import type { Database } from '../database/database'
import type { Identify } from '../http/caller'
import { whenClosed } from '../http/trackRequests'
import { refusal } from '../http/refusal'
import { returnLease, takeLease } from './askLeases'
import type { Limits } from './defaultLimits'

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

type Options = { db: Database; identify: Identify; limits: Limits }

/** Admits a request to the routes of `scope` before any of its body is read. */
export function admitAsks(scope: FastifyInstance, { db, identify, limits }: Options): void {
  const metered = bodyBudget(limits.bodyMemoryMb * 1024 * 1024)
  const outstanding = new Set<Promise<unknown>>()

  scope.addHook('onRoute', (route) => {
    route.bodyLimit = sizes.requestBytes
  })

  scope.addHook('preParsing', async (request, reply, body) => {
    const lease = await takeLease(db, limits, await identify(request))
    const closed = whenClosed(reply)
    const returned: Promise<unknown> = closed
      // A refused body reached no model, so it costs the user none of their asks.
      .then(() => returnLease(db, lease, { uncount: reply.statusCode >= 400 }))
      .catch((err: unknown) => request.log.warn({ err }, 'lease left to lapse'))
      .finally(() => outstanding.delete(returned))
    outstanding.add(returned)
    return metered(body, { account: lease.userId, declaredBytes: Number(request.headers['content-length']), closed })
  })

  scope.addHook('onClose', async () => void (await Promise.all(outstanding)))
}
