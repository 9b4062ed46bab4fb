import { limits as sizes } from '@va/contract/limits'
import type { FastifyInstance } from 'fastify'
import type { Database } from '../database/database'
import type { Identify } from '../http/caller'
import { whenClosed } from '../http/trackRequests'
import { returnLease, takeLease } from './askLeases'
import { bodyBudget } from './bodyBudget'
import type { Limits } from './defaultLimits'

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
