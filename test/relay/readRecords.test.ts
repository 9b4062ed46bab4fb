import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { postgresPool } from '../../relay/adapters/postgresPool'
import { toolLimits } from '../../relay/tools/toolDefinitions'
import { fakeProvider } from '../support/fakeProvider'
import { screenOf } from '../support/runAnswer'
import { startRelay, type TestRelay } from '../support/startRelay'

const primary = fakeProvider()
const sharing = { can: ['read_records'], records: { status: 'included', items: [] } }
const records = { status: 'included', items: [{ kind: 'note', title: 'MARKER', date: '2027-03-01' }] }
const reading = (written: object = { query: '{"list":"notes"}' }) => ({
  toolCalls: [{ name: 'read_records', arguments: written }],
})
const answering = { reply: { title: 'T', ui: [{ text: 'Fine.' }, { button: 'More', url: 'https://example.com/' }] } }
const lastResult = () => JSON.stringify(primary.requests.at(-1)!.messages.at(-1))

let relay: TestRelay, other: TestRelay, postgres: ReturnType<typeof postgresPool>, token: string
beforeAll(async () => {
  relay = await startRelay({ primary, limits: { asksPerMinute: 100 } })
  postgres = postgresPool(relay.databaseUrl, { timeoutMs: 0, connections: 2 })
  other = await startRelay({ postgres })
  token = (await relay.signIn()).token
})
afterAll(async () => {
  await other.close()
  await postgres.end()
  await relay.close()
})

async function askUntilCall(signal?: AbortSignal) {
  const response = await relay.askAs(token, sharing, signal)
  const call = (await response.until('read_records')).find((event) => event.type === 'read_records')!
  return { ...call, response }
}

const post = async (to: TestRelay, id: string) =>
  (await to.call('POST', '/v1/ask/records', { token, body: { id, records } })).status

test('the tool is offered only to a client that can answer it, and only while records are shared', async () => {
  primary.script(answering)
  for (const fields of [sharing, { ...sharing, can: ['fly'] }, { ...sharing, records: { status: 'off' } }])
    await (await relay.askAs(token, fields)).events()
  expect(primary.requests.map(({ tools }) => tools.map(({ name }) => name))).toEqual([['read_records'], [], []])
})

test.each(['the same', 'another'])(
  'an answer posted to %s relay reaches the model, and forbids its links',
  async (which) => {
    primary.script(reading(), answering)
    const { id, response } = await askUntilCall()
    expect(await post(which === 'another' ? other : relay, id)).toBe(204)

    const { components, working } = screenOf(await response.events())
    expect(lastResult()).toContain('MARKER')
    expect(components.map(({ type }) => type)).toEqual(['text'])
    expect(working?.steps).toEqual([{ tool: 'read_records', query: '{"list":"notes"}', records: 1, totals: 0 }])
    expect(await relay.sql('select * from device_answers')).toEqual([])
    expect([...relay.logs, ...other.logs].join()).not.toMatch(/MARKER/)
  },
)

test.each([
  [{ query: { spending: 'all', by: 'month' } }, { spending: { by: 'month' } }],
  [{ table: [], title: 'All', spending: 'today' }, { spending: { from: 'today', to: 'today', sort: 'latest' } }],
  [{ list: 'plans', when: '2027..', match: 'rome' }, { records: { kind: 'plan', from: '2027-01-01', match: 'rome' } }],
])('%j reaches the device as a query', async (written, expected) => {
  primary.script(reading(written), answering)
  const { id, query, response } = await askUntilCall()
  expect(query).toEqual(expected)
  await post(relay, id)
  await response.events()
})

test.each([
  { spending: 'all', exclude: 'Rent' },
  { list: 'notes', limit: 3 },
  { agenda: 'calendar' },
  { query: 'all' },
])('%j is refused without asking the device', async (written) => {
  primary.script(reading(written), answering)
  const events = await (await relay.askAs(token, sharing)).events()
  expect(events.map(({ type }) => type)).not.toContain('read_records')
  expect(lastResult()).toContain('The query was not valid.')
  expect(screenOf(events).components).toHaveLength(2)
})

test('a device that never answers is waited for once', async () => {
  primary.script(reading(), reading(), answering)
  const timers = vi.spyOn(globalThis, 'setTimeout')
  const { response } = await askUntilCall()
  const [timeIsUp] = timers.mock.calls.findLast(([, ms]) => ms === toolLimits.deviceAnswerMs)!
  timers.mockRestore()
  timeIsUp()

  const events = await response.events()
  expect(events.filter(({ type }) => type === 'read_records')).toHaveLength(1)
  expect(screenOf(events)).toMatchObject({
    last: { type: 'done' },
    working: { steps: Array(2).fill({ failure: 'The device did not answer.' }) },
  })
})

test('PostgreSQL holds an answer only encrypted, without its key, and only for a call that a model made', async () => {
  primary.script(reading(), answering)
  const { id, response } = await askUntilCall()
  await post(relay, id)
  await response.events()

  expect((await other.call('POST', '/v1/ask/records', { body: { id, records } })).status).toBe(401)
  expect([await post(other, `x${id}`), await post(other, id), await post(other, id)]).toEqual([404, 204, 204])
  const rows = await relay.sql('delete from device_answers returning *')
  expect(rows).toHaveLength(1)
  const parts = rows[0].sealed.split('.').map((part) => Buffer.from(part, 'base64url'))
  for (const secret of ['MARKER', id.split('.')[0]]) expect(JSON.stringify(rows) + parts).not.toContain(secret)
})

test('a relay that is stopping still takes the answer that its turn waits for', async () => {
  primary.script(reading(), answering)
  const stopping = await startRelay({ primary, postgres })
  const response = await stopping.askAs(token, sharing)
  const { id } = (await response.until('read_records')).find((event) => event.type === 'read_records')!
  const stopped = stopping.drain()
  await expect.poll(async () => (await stopping.call('GET', '/v1/about')).status).toBe(503)
  expect(await post(stopping, id)).toBe(204)
  expect((await response.events()).at(-1)).toMatchObject({ type: 'done' })
  await stopped
  await stopping.close()
})
