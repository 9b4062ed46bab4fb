import type { Session } from '@va/contract/account'
import { jwtVerify, SignJWT } from 'jose'
import { after, type Database } from '../database/database'
import type { Identify } from '../http/caller'
import { refusal } from '../http/refusal'
import type { Keys } from './deriveKeys'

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
