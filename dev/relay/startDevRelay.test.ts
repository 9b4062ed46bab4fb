import Fastify from 'fastify'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { readEnvironment } from '../../relay/settings/parseSettings'
import { createTestDatabase } from '../../test/support/createTestDatabase'
import { cuttablePostgres } from '../../test/support/cuttableProxy'
import { freePort } from '../../test/support/freePort'
import { relayClient } from '../../test/support/relayClient'
import { ensureDatabase } from './localPostgres'
import { startDevRelay } from './startDevRelay'
import type { ReceivedMail } from './startInbox'

// Only its name is wanted: the dev relay must create the database itself.
const database = await createTestDatabase()
await database.drop()
afterAll(database.drop)

async function start(given: Record<string, string> = {}) {
  let mail: ReceivedMail
  const PORT = String(await freePort())
  const example = readEnvironment('.env.example', {})
  const { close } = await startDevRelay(
    { ...example, DATABASE_URL: database.url, PORT, ...given },
    (next) => (mail = next),
  )
  onTestFinished(close)
  const client = relayClient(`http://127.0.0.1:${PORT}`, { latest: () => mail })
  return { ...client, about: await (await client.call('GET', '/v1/about')).json() }
}

test('with nothing configured answers are scripted, signing in is one click, and the session outlives a restart', async () => {
  const relay = await start()
  const email = "o'hara&co@example.com"
  const { token } = await relay.signIn(email)

  expect(relay.about.notice.text).toContain('scripted')
  const click = await fetch(new URL(relay.about.notice.link.url, relay.url), { redirect: 'manual' })
  expect(click.headers.get('location')).toBe(`/sign-in${new URL(relay.inbox.latest(email).link).hash}`)
  expect(await (await relay.call('GET', '/inbox')).text()).toContain('o&#39;hara&amp;co@example.com')
  expect((await relay.call('GET', '/inbox', { headers: { 'x-forwarded-for': '192.0.2.1' } })).status).toBe(403)

  const answer = await (await start()).askAs(token, { question: relay.about.suggestions[0] })
  expect((await answer.events()).at(-1)).toEqual({ type: 'done', dropped: 0 })
})

test('a real model gets no made-up search, forecast or films', async () => {
  const [scripted, real] = [await start(), await start({ PRIMARY_API_KEY: 'never used' })]

  expect(Object.keys(real.about).sort()).toEqual(['appleSignIn', 'films', 'notice', 'providers', 'readsPages'])
  expect(real.about.films).not.toEqual(scripted.about.films)
  expect(real.about.notice.text).not.toContain('scripted')
})

test('all that is not the API comes from Metro, with no content policy', async () => {
  const metro = Fastify({ forceCloseConnections: true }).all('/*', async ({ url, host, body }) => ({ url, host, body }))
  const relay = await start({ METRO_URL: await metro.listen({ host: '127.0.0.1', port: 0 }), LOG_LEVEL: 'silent' })

  const response = await relay.call('POST', '/symbolicate?a=1', { body: { stack: [] } })
  expect(await response.json()).toEqual({ url: '/symbolicate?a=1', host: new URL(relay.url).host, body: { stack: [] } })
  expect(response.headers.has('content-security-policy')).toBe(false)

  await metro.close()
  expect(await (await relay.call('GET', '/')).text()).toContain('Starting')
})

test('an unreachable PostgreSQL gets the commands that start one', async () => {
  const line = await cuttablePostgres(database.url)
  onTestFinished(line.close)
  line.set('closed')
  await expect(ensureDatabase(line.url)).rejects.toThrow(/not reachable.*apt install.*brew services.*DATABASE_URL=/s)
})
