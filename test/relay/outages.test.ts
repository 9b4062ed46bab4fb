import { expect, onTestFinished, test } from 'vitest'
import { startInbox } from '../../dev/relay/startInbox'
import { postgresPool } from '../../relay/adapters/postgresPool'
import { smtpMail } from '../../relay/adapters/smtpMail'
import { cuttablePostgres, cuttableProxy } from '../support/cuttableProxy'
import { eventually } from '../support/eventually'
import { fakeProvider, gate } from '../support/fakeProvider'
import { newEmail, relayClient } from '../support/relayClient'
import { startRelay, type TestRelay } from '../support/startRelay'

test.each(['closed', 'silent'] as const)(
  'while the line to PostgreSQL is %s the relay says 503, never 401, finishes its answers, and then recovers',
  async (fault) => {
    const healthy = await startRelay()
    const line = await cuttablePostgres(healthy.databaseUrl)
    const postgres = postgresPool(line.url, { timeoutMs: 500, connections: 2 })
    const pause = gate()
    const primary = fakeProvider({ chunks: ['{"title":"T","ui":[{"text":"One"},', pause, '{"text":"Two"}]}'] })
    const relay = await startRelay({ postgres, primary })
    onTestFinished(async () => {
      await relay.close()
      await postgres.end()
      line.close()
      await healthy.close()
    })
    const { token } = await healthy.signIn()
    let answer!: Awaited<ReturnType<typeof relay.ask>>
    await eventually(async () => (answer = await relay.askAs(token)).status).toBe(200)

    line.set(fault)
    const refusals = await Promise.all([
      relay.askAs(token),
      relay.call('DELETE', '/v1/session', { token }),
      relay.call('DELETE', '/v1/account', { token }),
      relay.call('POST', '/v1/auth/email', { body: { email: newEmail() } }),
      relay.call('POST', '/v1/auth/email/verify', { body: { email: newEmail(), code: '0' } }),
      relay.call('GET', '/readyz'),
    ])
    for (const refusal of refusals)
      expect([refusal.status, await refusal.json()]).toEqual([503, { error: 'unavailable' }])
    expect((await relay.call('GET', '/healthz')).status).toBe(200)
    pause.open()
    expect((await answer.events()).at(-1)).toMatchObject({ type: 'done' })
    await eventually(() => postgres.totalCount).toBe(0)

    line.set('open')
    await eventually(async () => (await relay.askAs(token)).status).toBe(200)
  },
)

test('while SMTP is down sign-in says 503, and retrying does not lock the address out', async () => {
  const inbox = await startInbox()
  const line = await cuttableProxy({ host: '127.0.0.1', port: Number(new URL(inbox.smtpUrl).port) })
  const mail = smtpMail({ url: `smtp://127.0.0.1:${line.port}`, from: 'relay@example.com' })
  const relay = await startRelay({ mail, limits: { mailsPerAddress: 1 } })
  onTestFinished(async () => void (await Promise.all([relay.close(), line.close(), inbox.close()])))
  const email = newEmail()
  const requestMail = async () => (await relay.call('POST', '/v1/auth/email', { body: { email } })).status

  line.set('closed')
  expect([await requestMail(), await requestMail()]).toEqual([503, 503])

  line.set('open')
  expect(await relayClient(relay.url, inbox).signIn(email)).toHaveProperty('token')
})

test('a code outlives a second mail that could not be sent', async () => {
  let isDown = false
  const relay: TestRelay = await startRelay({
    mail: (mail) =>
      isDown ? Promise.reject(new Error('down')) : smtpMail({ url: relay.inbox.smtpUrl, from: 'a@example.com' })(mail),
  })
  onTestFinished(relay.close)
  const email = newEmail()
  await relay.call('POST', '/v1/auth/email', { body: { email } })

  isDown = true
  expect((await relay.call('POST', '/v1/auth/email', { body: { email } })).status).toBe(503)

  const body = { email, code: relay.inbox.latest(email).code }
  expect((await relay.call('POST', '/v1/auth/email/verify', { body })).status).toBe(200)
})

test.each(['the same', 'another'])(
  'ten asks that end while PostgreSQL is down do not count on %s relay once it is back',
  async (which) => {
    const healthy = await startRelay()
    onTestFinished(healthy.close)
    const line = await cuttablePostgres(healthy.databaseUrl)
    const postgres = postgresPool(line.url, { timeoutMs: 0, connections: 2 })
    const pause = gate()
    const primary = fakeProvider({ chunks: [pause, '{"title":"T","ui":[{"text":"One"}]}'] })
    const relay = await startRelay({ postgres, primary, onClosed: () => postgres.end().then(line.close) })
    onTestFinished(relay.close)
    const { token } = await healthy.signIn()
    const answers = await Promise.all(Array.from({ length: 10 }, () => relay.askAs(token)))

    line.set('closed')
    pause.open()
    for (const answer of answers) expect((await answer.events()).at(-1)).toMatchObject({ type: 'done' })
    await eventually(
      () => relay.logs.filter((entry) => entry.includes('usage not yet recorded')).length,
    ).toBeGreaterThanOrEqual(10)
    line.set('open')

    if (which === 'the same') expect((await relay.askAs(token)).status).toBe(200)
    else await eventually(async () => (await healthy.askAs(token)).status).toBe(200)
  },
)
