import { type } from 'arktype'
import { createLocalJWKSet, createRemoteJWKSet, errors, jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose'
import { createPrivateKey } from 'node:crypto'
import type { Apple } from '../auth/ports'

/** Apple's signing keys: cached, fetched again for a key not seen before, and kept through an outage of their server. */
function appleKeys(url: URL): JWTVerifyGetKey {
  const remote = createRemoteJWKSet(url, { cooldownDuration: 5000 })
  return async (header, token) => {
    try {
      return await remote(header, token)
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error
      return createLocalJWKSet(remote.jwks() ?? { keys: [] })(header, token).catch(() => {
        // The token may be signed with a key that is newer than ours, so nothing says that it is forged.
        throw new Error("Apple's keys are unavailable", { cause: error })
      })
    }
  }
}

const issuer = 'https://appleid.apple.com'
const Tokens = type({ refresh_token: 'string' })

/** `key` is the text of the `.p8` file that Apple issued as `keyId`. */
type Settings = { appId: string; teamId: string; keyId: string; key: string; url?: string }

export function appleService({ appId, teamId, keyId, key, url = issuer }: Settings): Apple {
  const publicKeys = appleKeys(new URL('/auth/keys', url))
  const privateKey = createPrivateKey(key)

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const secret = await new SignJWT({ iss: teamId, sub: appId, aud: issuer })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey)
    const response = await fetch(new URL(path, url), {
      method: 'POST',
      body: new URLSearchParams({ client_id: appId, client_secret: secret, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(5000),
    })
    const text = await response.text()
    if (!response.ok) throw Object.assign(new Error('Apple refused the request'), { status: response.status })
    return text
  }

  return {
    async verify(identityToken) {
      try {
        const { payload } = await jwtVerify<{ sub: string; nonce: unknown; email?: string }>(
          identityToken,
          publicKeys,
          {
            issuer,
            audience: appId,
            algorithms: ['RS256', 'ES256'],
            requiredClaims: ['sub', 'exp'],
          },
        )
        const { sub, nonce, email, email_verified } = payload
        // Apple sends this claim as a boolean or as a string.
        return { sub, nonce, verifiedEmail: String(email_verified) === 'true' ? email : undefined }
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined
        throw error
      }
    },
    async exchange(code) {
      const reply = await post('/auth/token', { grant_type: 'authorization_code', code })
      return Tokens.assert(JSON.parse(reply)).refresh_token
    },
    revoke: async (token) => void (await post('/auth/revoke', { token, token_type_hint: 'refresh_token' })),
  }
}
