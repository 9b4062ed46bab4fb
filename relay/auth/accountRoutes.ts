import type { FastifyInstance } from 'fastify'
import type { Database } from '../database/database'
import type { Identify } from '../http/caller'
import { refusal } from '../http/refusal'
import type { Keys } from './deriveKeys'
import type { Apple } from './ports'

type Options = { db: Database; keys: Keys; identify: Identify; apple?: Apple }

export async function accountRoutes(app: FastifyInstance, { db, keys, identify, apple }: Options): Promise<void> {
  app.delete('/v1/session', async (request, reply) => {
    const { sessionId } = await identify(request)
    const { numDeletedRows } = await db.deleteFrom('sessions').where('id', '=', sessionId).executeTakeFirstOrThrow()
    if (!numDeletedRows) throw refusal('unauthorized')
    return reply.code(204).send()
  })

  app.delete('/v1/account', async (request, reply) => {
    const { sessionId } = await identify(request)
    const deleted = await db
      .deleteFrom('users')
      .where('id', '=', db.selectFrom('sessions').select('user_id').where('id', '=', sessionId))
      .returning('apple_token')
      .executeTakeFirst()
    if (!deleted) throw refusal('unauthorized')

    // The account goes whether or not Apple answers; the user can also end the link in their Apple settings.
    if (apple && deleted.apple_token)
      await keys
        .decrypt(deleted.apple_token)
        .then(apple.revoke)
        .catch((err) => request.log.warn({ err }, 'Apple token not revoked'))
    return reply.code(204).send()
  })
}
