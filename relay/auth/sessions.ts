import type { Session } from '@va/contract/account'
import type { FastifyInstance } from 'fastify'
import { jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import { after, type Database } from '../database/database'
import type { Caller, Identify } from '../http/caller'
import { refusal } from '../http/refusal'
import type { Keys } from './deriveKeys'
import type { Apple } from './ports'

const sessionLife = '90 days'
const alg = 'HS256'

/** Who may make an account: anyone, or these addresses and `@domains`, in lower case. */
export type SignUp = 'anyone' | string[]
export type Accounts = { db: Database; keys: Keys; signUp: SignUp }

/** Someone who has proved who they are, and that `email` is theirs. `refreshToken` is Apple's. */
type Identity = { authProviderId: string; email?: string; refreshToken?: string }

function maySignUp(signUp: SignUp, email = ''): boolean {
  const address = email.normalize().toLowerCase()
  return (
    signUp === 'anyone' || signUp.some((entry) => (entry.startsWith('@') ? address.endsWith(entry) : address === entry))
  )
}

/** Signs an identity in, and makes its account the first time if it may have one. */
export async function startSession(
  { db, keys, signUp }: Accounts,
  { authProviderId, email, refreshToken }: Identity,
): Promise<Session> {
  if (!maySignUp(signUp, email)) {
    const known = await db
      .selectFrom('users')
      .select('id')
      .where('auth_provider_id', '=', authProviderId)
      .executeTakeFirst()
    if (!known) throw refusal('unauthorized', { reason: 'not_invited' })
  }
  const row = { auth_provider_id: authProviderId, apple_token: refreshToken && (await keys.encrypt(refreshToken)) }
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

/** Checking a signature waits for the thread pool, so the outcome is kept until the token expires. */
export function identifyByToken(keys: Keys): Identify {
  const verified = new LRUCache<string, { caller: Caller; expiresAt: number }>({ max: 10_000 })
  return async ({ headers }) => {
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? ''
    const known = verified.get(token)
    if (known && Date.now() < known.expiresAt) return known.caller
    try {
      const { payload } = await jwtVerify<{ sub: string; jti: string }>(token, keys.session, { algorithms: [alg] })
      const caller = { userId: payload.sub, sessionId: payload.jti }
      verified.set(token, { caller, expiresAt: (payload.exp ?? 0) * 1000 })
      return caller
    } catch {
      throw refusal('unauthorized')
    }
  }
}

type Options = { db: Database; keys: Keys; identify: Identify; apple?: Apple }

export async function accountRoutes(app: FastifyInstance, { db, keys, identify, apple }: Options): Promise<void> {
  /** Lets a device that never heard the answer to its deletion tell that from a session that merely ended. */
  async function sessionEnded(userId: string): Promise<Error> {
    const user = await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst()
    return refusal('unauthorized', user ? {} : { reason: 'account_deleted' })
  }

  app.get('/v1/session', async (request, reply) => {
    const { userId, sessionId } = await identify(request)
    const session = await db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst()
    if (!session) throw await sessionEnded(userId)
    return reply.code(204).send()
  })

  app.delete('/v1/session', async (request, reply) => {
    const { sessionId } = await identify(request)
    const { numDeletedRows } = await db.deleteFrom('sessions').where('id', '=', sessionId).executeTakeFirstOrThrow()
    if (!numDeletedRows) throw refusal('unauthorized')
    return reply.code(204).send()
  })

  app.delete('/v1/account', async (request, reply) => {
    const { userId, sessionId } = await identify(request)
    const deleted = await db
      .deleteFrom('users')
      .where('id', '=', db.selectFrom('sessions').select('user_id').where('id', '=', sessionId))
      .returning('apple_token')
      .executeTakeFirst()
    if (!deleted) throw await sessionEnded(userId)

    // The account goes whether or not Apple answers; the user can also end the link in their Apple settings.
    if (apple && deleted.apple_token)
      await keys
        .decrypt(deleted.apple_token)
        .then(apple.revoke)
        .catch((err) => request.log.warn({ err }, 'Apple token not revoked'))
    return reply.code(204).send()
  })
}
