import Fastify from 'fastify'
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose'
import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { appleService } from '../../relay/adapters/appleService'

const issuer = 'https://appleid.apple.com'
const appId = 'com.example.assistant'
const newKey = () => ({ kid: randomUUID(), ...generateKeyPairSync('rsa', { modulusLength: 2048 }) })

/** Apple's three endpoints as its documentation describes them, and the real adapter pointed at them. */
export async function fakeApple() {
  const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const state = { isDown: false, keyFetches: 0, revoked: [] as unknown[] }
  let signing = newKey()

  const server = Fastify({ forceCloseConnections: true })
  server.addHook('onRequest', async (_, reply) => (state.isDown ? reply.code(502).send() : undefined))
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_: unknown, body: string) => {
      const form = Object.fromEntries(new URLSearchParams(body))
      await jwtVerify(form.client_secret!, developer.publicKey, {
        issuer: 'TEAM',
        subject: form.client_id,
        audience: issuer,
      })
      return form
    },
  )
  server.get('/auth/keys', async () => {
    state.keyFetches++
    return { keys: [{ ...(await exportJWK(signing.publicKey)), kid: signing.kid, alg: 'RS256', use: 'sig' }] }
  })
  server.post<{ Body: { code: string } }>('/auth/token', async ({ body }) => ({
    refresh_token: `refresh-${body.code}`,
  }))
  server.post<{ Body: { token: string } }>('/auth/revoke', async ({ body }, reply) => {
    state.revoked.push(body.token)
    return reply.send()
  })
  const url = await server.listen({ host: '127.0.0.1', port: 0 })
  const key = developer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()

  return Object.assign(state, {
    service: appleService({ appId, teamId: 'TEAM', keyId: 'KEY', key, url }),
    rotateKeys: () => void (signing = newKey()),
    identityToken: (claims: JWTPayload, { forged = false } = {}) =>
      new SignJWT({ iss: issuer, aud: appId, sub: '001.abc', exp: Date.now() / 1000 + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: signing.kid })
        .sign((forged ? newKey() : signing).privateKey),
    close: () => server.close(),
  })
}
