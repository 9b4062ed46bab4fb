import { codeInLink, signInLink } from '@va/contract/account'
import { afterAll, expect, onTestFinished, test, vi } from 'vitest'
import { newEmail } from '../support/relayClient'
import { startRelay } from '../support/startRelay'

const relay = await startRelay()
afterAll(relay.close)

const requestMail = (email: unknown) => relay.call('POST', '/v1/auth/email', { body: { email } })
const verify = (email: string, code: string) => relay.call('POST', '/v1/auth/email/verify', { body: { email, code } })
const wrong = (code: string) => code.replace(/.$/, (digit) => String((Number(digit) + 1) % 10))
const statuses = async (responses: Promise<Response>[]) => (await Promise.all(responses)).map(({ status }) => status)

async function mailed() {
  const email = newEmail()
  await requestMail(email)
  return { email, ...relay.inbox.latest(email) }
}

test('a link that a mail scanner opened first still signs in, once', async () => {
  const { email, code, link, html } = await mailed()
  expect(code).toMatch(/^\d{8}$/)
  expect(link).toBe(signInLink(relay.url, codeInLink(link)!))
  expect(html).toContain(`href="${link}"`)

  await fetch(link)
  const response = await verify(email, code)
  expect(response.headers.get('cache-control')).toBe('no-store')
  const { token } = await response.json()

  expect((await (await relay.askAs(token)).events()).at(-1)).toMatchObject({ type: 'done' })
  for (const used of [code, codeInLink(link)!])
    expect(await (await verify(email, used)).json()).toEqual({ error: 'unauthorized' })
})

test('an address and a code work as people type them', async () => {
  const { user } = await relay.signIn('ada@example.com')
  await requestMail(' Ada@Example.COM ')
  const { code } = relay.inbox.latest('ada@example.com')

  const response = await verify('ADA@example.com', ` ${code.slice(0, 4)} ${code.slice(4)}\n`)

  expect((await response.json()).user).toEqual(user)
})

test.each(['', 'ada', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', ['a@example.com'], null])(
  'no mail is sent to %j',
  async (email) => {
    const before = relay.inbox.mails.length
    expect(await (await requestMail(email)).json()).toEqual({ error: 'bad_request' })
    expect(relay.inbox.mails).toHaveLength(before)
  },
)

test.each([
  [4, 200, null],
  [5, 401, 'too_many_guesses'],
])('after %i wrong codes at once the right one gets %i', async (guesses, status, reason) => {
  const { email, code } = await mailed()
  await Promise.all(Array.from({ length: guesses }, () => verify(email, wrong(code))))
  const response = await verify(email, code)
  expect([response.status, response.headers.get('x-reason')]).toEqual([status, reason])
})

test.each([
  ['9 minutes', 200],
  ['10 minutes', 401],
])('a code that is %s old gets %i', async (age, status) => {
  const { email, code } = await mailed()
  await relay.sql('update sign_in_mails set expires_at = expires_at - $1::interval', [age])
  expect((await verify(email, code)).status).toBe(status)
})

test('a code works only for its own address, and outlives a newer mail', async () => {
  const [first, other] = [await mailed(), await mailed()]
  expect((await verify(other.email, first.code)).status).toBe(401)

  await requestMail(first.email)
  expect((await verify(first.email, first.code)).status).toBe(200)
  expect((await verify(first.email, relay.inbox.latest(first.email).code)).status).toBe(200)
})

test('no answer says whether an address has an account', async () => {
  const known = newEmail()
  await relay.signIn(known)
  const answersFor = async (email: string) => {
    const responses = [await verify(email, '0'), await requestMail(email), await verify(email, '0')]
    return Promise.all(responses.map(async (response) => [response.status, await response.text()]))
  }
  expect(await answersFor(newEmail())).toEqual(await answersFor(known))
})

test('a new database and secret keep the identity, and accept no old token', async () => {
  const rebuilt = await startRelay({ sessionSecret: 'another secret of at least 32 characters' })
  onTestFinished(rebuilt.close)
  const email = newEmail()
  const [before, after] = [await relay.signIn(email), await rebuilt.signIn(email)]

  expect(after.user.authProviderId).toBe(before.user.authProviderId)
  expect((await rebuilt.askAs(before.token)).status).toBe(401)
})

test('a missing, altered or unsigned token is refused', async () => {
  const [header, payload, signature] = (await relay.signIn()).token.split('.')
  const [, otherPayload] = (await relay.signIn()).token.split('.')
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`
  const tokens = ['', 'nonsense', `${header}.${otherPayload}.${signature}`, unsigned]

  expect(await statuses(tokens.map((token) => relay.askAs(token)))).toEqual([401, 401, 401, 401])
})

test('a token that has been accepted is refused once it expires', async () => {
  const session = await relay.signIn()
  expect((await relay.call('GET', '/v1/session', session)).status).toBe(204)
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 91 * 86_400_000 })
  onTestFinished(() => void vi.useRealTimers())
  expect((await relay.call('GET', '/v1/session', session)).status).toBe(401)
})

test('signing out ends that session alone', async () => {
  const email = newEmail()
  const [phone, laptop] = [await relay.signIn(email), await relay.signIn(email)]

  expect((await relay.call('DELETE', '/v1/session', phone)).status).toBe(204)

  const refused = await relay.call('DELETE', '/v1/account', phone)
  expect([refused.status, refused.headers.get('x-reason')]).toEqual([401, null])
  expect(await statuses([phone, laptop].map((each) => relay.call('GET', '/v1/session', each)))).toEqual([401, 204])
  expect(await statuses([relay.askAs(phone.token), relay.askAs(laptop.token)])).toEqual([401, 200])
})

test('deleting an account ends all its sessions for good, and no other account’s', async () => {
  const email = newEmail()
  const [phone, laptop, other] = [await relay.signIn(email), await relay.signIn(email), await relay.signIn()]
  await (await relay.askAs(phone.token)).events()

  expect((await relay.call('DELETE', '/v1/account', phone)).status).toBe(204)

  expect((await relay.signIn(email)).user.id).not.toBe(phone.user.id)
  expect(await statuses([phone, laptop, other].map(({ token }) => relay.askAs(token)))).toEqual([401, 401, 200])
  expect(await relay.sql('select from ask_usage where user_id = $1', [phone.user.id])).toEqual([])
})
