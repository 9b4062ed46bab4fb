import { codeInLink } from '@va/contract/account'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { SMTPServer } from 'smtp-server'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { smtpMail } from '../../relay/adapters/smtpMail'
import { fakeApple } from '../support/fakeApple'
import { newEmail } from '../support/relayClient'
import { startRelay } from '../support/startRelay'

const apple = await fakeApple()
const signUp = ['@example.com', 'stranger@example.net']
const relay = await startRelay({ trustProxy: ['loopback'], signUp, apple: apple.service })
afterAll(() => Promise.all([relay.close(), apple.close()]))

const said = (response: Response) => response.headers.get('x-reason') ?? response.status
const times = <Result>(count: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)))

function client(number: number) {
  const post = (path: string, body: object) =>
    relay.call('POST', path, { body, headers: { 'x-forwarded-for': `192.0.2.${number}` } }).then(said)
  return {
    mail: (email: string) => post('/v1/auth/email', { email }),
    verify: (email: string, code = relay.inbox.latest(email).code) => post('/v1/auth/email/verify', { email, code }),
  }
}
const [owner, stranger] = [client(200), client(201)]
const mailsTo = (email: string) => relay.inbox.mails.filter(({ to }) => to === email)
const linkTo = (email: string) => codeInLink(relay.inbox.latest(email).link)

test('only those whom the operator names get an account, and only an address’s owner learns it', async () => {
  const others = ['a@notexample.com', 'a@sub.example.com', 'a@example.com.example.net', 'astranger@example.net']
  const aliases = Array.from({ length: 30 }, (_, index) => `stranger+${index}@example.net`)
  const signIn = async (email: string) => [
    await owner.mail(email),
    await stranger.verify(email, '0'),
    await owner.verify(email),
  ]

  for (const answers of await Promise.all([...others, ...aliases].map(signIn)))
    expect(answers).toEqual([202, 401, 'not_invited'])
  expect(await relay.sql('table users')).toEqual([])
  for (const email of ['Stranger@Example.net', newEmail()]) expect(await signIn(email)).toEqual([202, 401, 200])
})

test('Apple’s users sign up by their verified address, and then sign in without one', async () => {
  async function signIn(claims: object) {
    const { nonce } = await (await relay.call('POST', '/v1/auth/apple/nonce')).json()
    const identityToken = await apple.identityToken({ nonce, ...claims })
    return said(await relay.call('POST', '/v1/auth/apple', { body: { nonce, identityToken } }))
  }

  for (const claims of [
    {},
    { email: 'a@example.net', email_verified: true },
    { email: 'a@example.com', email_verified: 'false' },
  ])
    expect(await signIn(claims)).toBe('not_invited')
  expect([await signIn({ email: 'A@Example.com', email_verified: 'true' }), await signIn({})]).toEqual([200, 200])
})

test('one stranger’s mails and wrong codes cost the owner neither the code they hold nor a new one', async () => {
  const email = newEmail()
  await owner.mail(email)
  const { code } = relay.inbox.latest(email)

  await times(15, () => stranger.mail(email))
  await times(60, (guess) => stranger.verify(email, String(guess)))

  expect(mailsTo(email)).toHaveLength(11)
  expect(await stranger.verify(email, code)).toBe('too_many_guesses')
  expect([await owner.verify(email, code), await owner.mail(email), await owner.verify(email)]).toEqual([200, 202, 200])
})

test('a crowd gets ten guesses at a code, and its link still works, even from among them', async () => {
  const email = newEmail()
  await owner.mail(email)

  const answers = await times(120, (number) => client(number).verify(email, '0'))

  expect(answers.filter((answer) => answer === 401)).toHaveLength(10)
  expect(await owner.verify(email)).toBe('too_many_guesses')
  expect(await client(1).verify(email, relay.inbox.latest(email).code.padEnd(32, '0'))).toBe(401)
  expect(await client(1).verify(email, linkTo(email))).toBe(200)
})

test('a crowd can send twenty mails, which sign the owner in for as long as no more can be sent', async () => {
  const email = newEmail()
  await times(30, (number) => client(number).mail(email))
  await relay.sql('update sign_in_mails set expires_at = expires_at - $1::interval, sent_at = sent_at - $1::interval', [
    '55 minutes',
  ])
  expect(await owner.verify(email, linkTo(email))).toBe(401)

  expect(await owner.mail(email)).toBe('already_mailed')

  expect(mailsTo(email)).toHaveLength(20)
  for (const { link } of mailsTo(email).slice(-2)) expect(await owner.verify(email, codeInLink(link))).toBe(200)
})

test('an address that the mail server rejects is told from a mail server that is at fault', async () => {
  const replies: Record<string, [number, string]> = {
    unknown: [550, '5.1.1 No such user'],
    relaying: [554, '5.7.1 Relay access denied'],
    later: [451, '4.3.0 Try again'],
  }
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, refuse) {
      const [responseCode, message] = replies[address.split('@')[0]!]!
      refuse(Object.assign(new Error(message), { responseCode }))
    },
  }).listen(0, '127.0.0.1')
  await once(smtp, 'listening')
  const url = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`
  const own = await startRelay({ mail: smtpMail({ url, from: 'relay@example.com' }) })
  onTestFinished(() => own.close().then(() => void smtp.close()))

  const answers = Object.keys(replies).map((name) =>
    own.call('POST', '/v1/auth/email', { body: { email: `${name}@example.com` } }).then(said),
  )

  expect(await Promise.all(answers)).toEqual(['address_rejected', 503, 503])
  expect(await own.sql('table sign_in_mails')).toEqual([])
})
