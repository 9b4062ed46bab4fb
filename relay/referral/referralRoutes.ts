import { creatorCode, type Referral } from '@va/contract/account'
import { type } from 'arktype'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { randomUUID } from 'node:crypto'
import type { Database } from '../database/database'
import { parseBody } from '../http/jsonBody'

const Install: type<Referral> = type({
  'installId?': /^[\w-]{1,64}$/,
  'platform?': "'ios' | 'android' | 'web'",
  'code?': creatorCode,
})

type Options = { db: Database; count: (request: FastifyRequest) => Promise<void> }

/** An install is recorded with no account and no client address, so it cannot be traced to a person. */
export async function referralRoutes(app: FastifyInstance, { db, count }: Options): Promise<void> {
  app.post('/v1/referral', async (request, reply) => {
    const { installId = randomUUID(), platform, code } = parseBody(Install, request)
    await count(request)
    await db
      .insertInto('referrals')
      .values({ install_id: installId, platform, code })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    return reply.code(204).send()
  })
}
