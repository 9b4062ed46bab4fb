import type { AppleCredential } from '@va/contract/account'
import { type } from 'arktype'
import type { FastifyInstance } from 'fastify'
import { randomBytes } from 'node:crypto'
import { after, now } from '../database/database'
import { parseBody } from '../http/jsonBody'
import { refusal } from '../http/refusal'
import type { Apple, SignInLimits } from './ports'
import { startSession, type Accounts } from './sessions'

const Credential: type<AppleCredential> = type({
  identityToken: 'string <= 8192',
  nonce: 'string <= 256',
  'authorizationCode?': 'string <= 1024',
})

type Options = Accounts & { count: SignInLimits; apple?: Apple }

export async function appleRoutes(app: FastifyInstance, options: Options): Promise<void> {
  const { db, keys, count, apple } = options

  app.post('/v1/auth/apple/nonce', async (request) => {
    if (!apple) throw refusal('unavailable')
    await count.attempt(request)
    const nonce = randomBytes(32).toString('base64url')
    await db
      .insertInto('apple_nonces')
      .values({ nonce_hash: keys.hash(nonce), expires_at: after('10 minutes') })
      .execute()
    return { nonce }
  })

  app.post('/v1/auth/apple', async (request) => {
    if (!apple) throw refusal('unavailable')
    const { identityToken, nonce, authorizationCode } = parseBody(Credential, request)
    await count.attempt(request)

    const identity = await apple.verify(identityToken)
    if (!identity || identity.nonce !== nonce) throw refusal('unauthorized')
    const { numDeletedRows } = await db
      .deleteFrom('apple_nonces')
      .where('nonce_hash', '=', keys.hash(nonce))
      .where('expires_at', '>', now)
      .executeTakeFirstOrThrow()
    if (!numDeletedRows) throw refusal('unauthorized')

    // The refresh token serves only to revoke access later, so the user gets in without one.
    const refreshToken = authorizationCode
      ? await apple.exchange(authorizationCode).catch((err) => void request.log.warn({ err }, 'Apple gave no token'))
      : undefined
    return startSession(options, {
      authProviderId: `apple:${identity.sub}`,
      email: identity.verifiedEmail,
      refreshToken,
    })
  })
}
