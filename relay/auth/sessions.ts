import type { Session } from '@va/contract/account'
import type { FastifyInstance } from 'fastify'
import { jwtVerify, SignJWT } from 'jose'
import { after, type Database } from '../database/database'
import type { Identify } from '../http/caller'
import { refusal } from '../http/refusal'
import type { Keys } from './deriveKeys'
import type { Apple } from './ports'

const sessionLife = '90 days'
const alg = 'HS256'

/** Signs an identity in, and makes its account the first time. */
export async function startSession(
  { db, keys }: { db: Database; keys: Keys },
  authProviderId: string,
  appleRefreshToken?: string,
): Promise<Session> {
  const row = {
    auth_provider_id: authProviderId,
    apple_token: appleRefreshToken && (await keys.encrypt(appleRefreshToken)),
  }
  const user = await db
    .insertInto('users')
    .values(row)
    .onConflict((conflict) => conflict.column('auth_provider_id').doUpdateSet(row))
    .returning(['id', 'created_at'])
    .executeTakeFirstOrThrow()
  const session = await db
    .insertInto('sessions')
    .values({ user_id: user.id, expires_at: after(sessionLife) })
    .returning(['id', 'expires_at'])
    .executeTakeFirstOrThrow()
  const token = await new SignJWT()
    .setProtectedHeader({ alg })
    .setSubject(user.id)
    .setJti(session.id)
    .setExpirationTime(session.expires_at)
    .sign(keys.session)
  return { token, user: { id: user.id, authProviderId, createdAt: user.created_at.toISOString() } }
}

export const identifyByToken =
  (keys: Keys): Identify =>
  async ({ headers }) => {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? ''
    try {
      const { payload } = await jwtVerify<{ sub: string; jti: string }>(token, keys.session, { algorithms: [alg] })
      return { userId: payload.sub, sessionId: payload.jti }
    } catch {
      throw refusal('unauthorized')
    }
  }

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
