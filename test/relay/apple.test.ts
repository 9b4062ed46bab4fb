import { afterAll, afterEach, expect, test, vi } from 'vitest'
import { fakeApple } from '../support/fakeApple'
import { startRelay } from '../support/startRelay'

const apple = await fakeApple()
const phoneApp = { id: 'com.example.assistant', appleTeamId: 'TEAM', androidFingerprints: ['14:6D'] }
const relay = await startRelay({ apple: apple.service, phoneApp })
afterEach(() => void (apple.isDown = false))
afterAll(() => Promise.all([relay.close(), apple.close()]))

const passMinutes = (minutes: number) => vi.setSystemTime(Date.now() + minutes * 60_000)
const present = (body: object) => relay.call('POST', '/v1/auth/apple', { body })

async function credential(claims = {}, options = {}) {
  const { nonce } = await (await relay.call('POST', '/v1/auth/apple/nonce')).json()
  return { nonce, identityToken: await apple.identityToken({ nonce, ...claims }, options) }
}
const signIn = async (claims = {}, authorizationCode?: string) =>
  present({ ...(await credential(claims)), authorizationCode })

test('a token signs in once, to the account of its `sub` whatever its address', async () => {
  const first = await credential({ email: 'ada@example.com' })
  const { user } = await (await present(first)).json()

  expect(user.authProviderId).toBe('apple:001.abc')
  expect((await present(first)).status).toBe(401)
  expect((await (await signIn({ email: 'x@private.icloud.com' })).json()).user).toEqual(user)
  expect((await relay.signIn('ada@example.com')).user.id).not.toBe(user.id)
  expect(apple.keyFetches).toBe(1)
})

test.each([{ nonce: 'other' }, { aud: 'com.example.other' }, { iss: 'https://example.com' }, { exp: 1 }])(
  'a token with %j is refused',
  async (claims) => expect((await signIn(claims)).status).toBe(401),
)

test('a forged token, a nonce that the relay never issued and an old nonce are refused', async () => {
  const invented = { nonce: 'mine', identityToken: await apple.identityToken({ nonce: 'mine' }) }
  const old = await credential()
  await relay.sql("update apple_nonces set expires_at = expires_at - interval '10 minutes'")

  for (const body of [invented, old, await credential({}, { forged: true }), { ...old, identityToken: 'x' }])
    expect((await present(body)).status).toBe(401)
})

test('known keys work through an outage; a newer key is unavailable, not refused, until Apple is back', async () => {
  await signIn()
  passMinutes(60)
  apple.isDown = true
  expect((await signIn({}, 'code')).status).toBe(200)

  apple.rotateKeys()
  const rotated = await credential()
  expect((await present(rotated)).status).toBe(503)

  apple.isDown = false
  expect((await present(rotated)).status).toBe(200)
})

test('keys that rotate while the cache is fresh are fetched again', async () => {
  await signIn()
  passMinutes(1)
  apple.rotateKeys()
  expect((await signIn()).status).toBe(200)
})

test('deleting the account revokes Apple’s token, even after a sign-in that brought none', async () => {
  await signIn({ sub: 'leaver' }, 'one')
  const session = await (await signIn({ sub: 'leaver' })).json()

  expect((await relay.call('DELETE', '/v1/account', session)).status).toBe(204)
  expect(apple.revoked).toEqual(['refresh-one'])
})

test('the account is deleted even if Apple is down', async () => {
  const session = await (await signIn({ sub: 'leaver' }, 'two')).json()
  apple.isDown = true

  expect((await relay.call('DELETE', '/v1/account', session)).status).toBe(204)
  expect((await relay.askAs(session.token)).status).toBe(401)
})

test('iOS and Android learn that sign-in links belong to the app', async () => {
  const read = async (file: string) => (await relay.call('GET', `/.well-known/${file}`)).json()
  const [ios] = (await read('apple-app-site-association')).applinks.details
  const [android] = await read('assetlinks.json')

  expect(ios.appIDs).toEqual(['TEAM.com.example.assistant'])
  expect(ios.components).toContainEqual({ '/': '/sign-in' })
  expect(android.target).toMatchObject({ package_name: phoneApp.id, sha256_cert_fingerprints: ['14:6D'] })
})
