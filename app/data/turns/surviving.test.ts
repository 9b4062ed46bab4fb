import { unzipSync } from 'fflate'
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { cuttableProxy } from '../../../test/support/cuttableProxy'
import { eventually } from '../../../test/support/eventually'
import { fakeProvider, gate } from '../../../test/support/fakeProvider'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { openAsking } from '../../../test/support/openAsking'
import { startRelay } from '../../../test/support/startRelay'
import { writeBackup } from '../backup/writeBackup'

// The app's asking against the real relay, over a line that can be cut.

const model = fakeProvider()
const find = vi.fn()
const relay = await startRelay({ primary: model, search: { name: 'Search', find } })
afterAll(relay.close)
afterEach(() => void vi.useRealTimers())

const lunch = { ...madeUpSpending(1, '2027-03-01', 1)[0], title: 'Lunch', amount: 1250, currency: 'EUR' }
const cards = (...titles: string[]) => ({ components: titles.map((title) => ({ props: { title } })) })
const whole = { state: 'done', screen: cards('One', 'Two') }
const reply = (pause = Promise.resolve()) => ({ chunks: ['{"ui":[{"card":"One"},', pause, '{"card":"Two"}]}'] })

async function openPhone(choices = {}) {
  const { token, user } = await relay.signIn()
  const proxy = await cuttableProxy({ host: '127.0.0.1', port: Number(new URL(relay.url).port) })
  const online = createStore(() => true)
  const requests: { path: string; body?: Record<string, unknown> }[] = []
  const network = {
    token,
    relayUrl: `http://127.0.0.1:${proxy.port}`,
    watch: (listener) => (listener(online.getState()), online.subscribe(listener)),
    fetch(url, init) {
      requests.push({ path: new URL(url).pathname, body: init.body && JSON.parse(init.body) })
      return phone.isLost(url) ? Promise.reject(new Error('Lost')) : fetch(url, init)
    },
  }
  const phone = {
    proxy,
    requests,
    isLost: (_url: string) => false,
    app: await openAsking(choices, undefined, network),
    sentTo: (path: string) => requests.filter((each) => each.path === path).map(({ body }) => body),
    heldByRelay: () => relay.sql('select has_ended from turns where user_id = $1', [user.id]),
    setOnline(isOnline: boolean) {
      proxy.set(isOnline ? 'open' : 'closed')
      online.setState(isOnline)
    },
    async restart() {
      phone.app.stop()
      await phone.app.stores.database.idle()
      phone.app = await openAsking({}, phone.app.storage, network)
    },
    async ask(text: string) {
      const { id, threadId } = await phone.app.send(text)
      const read = async () => (await phone.app.stores.threads.turns(threadId)).turns[0]
      const progress = () => phone.app.live.getState()[id]?.progress
      return { id, read, progress, stored: () => phone.app.live.ended(id).then(read) }
    },
  }
  await phone.app.stores.records.save(lunch.id, lunch)
  onTestFinished(() => (phone.app.stop(), proxy.close()))
  return phone
}

async function halfWay(choices = {}) {
  const [phone, pause] = [await openPhone(choices), gate()]
  model.script(reply(pause))
  const turn = await phone.ask('Lunch?')
  await eventually(() => turn.progress()?.slots).toHaveLength(1)
  return { phone, pause, turn }
}

test('what was drawn is there after a restart with no network, the rest follows, and the relay then forgets it', async () => {
  const { phone, pause, turn } = await halfWay()
  phone.setOnline(false)
  pause.open()
  await eventually(turn.read).toMatchObject({ state: 'streaming', screen: cards('One') })
  await phone.restart()
  expect(turn.progress()).toMatchObject({ link: 'reconnecting', slots: [{ index: 0 }] })

  const backup = Object.values(unzipSync(await writeBackup(phone.app.stores, new Date())))
  expect(String(Buffer.concat(backup))).toContain('Lunch?')
  expect(String(Buffer.concat(backup))).not.toContain(phone.sentTo('/v1/ask')[0].turn.key)

  phone.app.device.now = new Date(2027, 2, 15, 20)
  phone.setOnline(true)
  expect(await turn.stored()).toMatchObject(whole)
  expect([model.requests.length, phone.sentTo('/v1/ask').length]).toEqual([1, 1])
  await eventually(phone.heldByRelay).toEqual([])
})

test('the whole components of a failed answer outlast a kill before they are stored', async () => {
  const phone = await openPhone()
  model.script({ reply: '{"ui":[{"card":"One"},' })
  vi.spyOn(phone.app.stores.threads, 'saveOutcome').mockReturnValue(gate())
  const turn = await phone.ask('Lunch?')
  await turn.stored()
  await phone.restart()
  expect(await turn.stored()).toMatchObject({ state: 'failed', errorCode: 'reply_cut_off', screen: cards('One') })
  await eventually(phone.heldByRelay).toEqual([])
})

test('15 questions over a flapping connection need no Retry', async () => {
  const phone = await openPhone()
  const flap = () => (phone.proxy.set('closed'), phone.proxy.set('open'))
  let calls = 0
  for (let i = 0; i < 15; i++) {
    const pause = gate()
    // In turn, the request is lost, its response is, and the stream is cut half-way.
    let losses = Number(i % 3 === 0)
    phone.isLost = (url) => url.endsWith('/v1/ask') && losses-- > 0
    model.script(() => (calls++, i % 3 === 1 && flap(), reply(pause)))
    const turn = await phone.ask(`Question ${i}`)
    await eventually(() => turn.progress()?.slots).toHaveLength(1)
    if (i % 3 === 2) flap()
    pause.open()
    expect(await turn.stored()).toMatchObject(whole)
  }
  expect(calls).toBe(15)
})

test('a relay that falls silent is reported within 15 s, and its answer still arrives if it comes back', async () => {
  const [phone, pause] = [await openPhone(), gate()]
  model.script(reply(pause))
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const turn = await phone.ask('Hello')
  await new Promise((resolve) => phone.app.live.subscribe(() => turn.progress()?.slots.length && resolve(true)))
  phone.proxy.set('silent')
  await vi.advanceTimersByTimeAsync(14_000)
  expect(turn.progress()).toMatchObject({ link: 'lost', slots: [{ index: 0 }] })
  vi.useRealTimers()
  phone.setOnline(false)
  phone.setOnline(true)
  pause.open()
  expect(await turn.stored()).toMatchObject(whole)
})

test.each([
  ['Cancel', ({ live }, id) => live.cancel(id)],
  ['withdrawing consent', ({ stores }) => stores.consent.choose({ shareRecords: false })],
  ['deleting the thread', ({ stores }) => stores.threads.deleteAll()],
  ['deleting its records', ({ stores }) => stores.records.remove(lunch.id)],
])('%s offline, between two restarts, stops the model on reconnection', async (_, stop) => {
  const { phone, turn } = await halfWay({ shareRecords: true })
  phone.setOnline(false)
  await phone.restart()
  await stop(phone.app, turn.id)
  expect((await turn.stored())?.screen ?? null).toBeNull()
  await phone.restart()
  phone.setOnline(true)
  await model.aborted
  await eventually(phone.heldByRelay).toEqual([])
})

test('a cancelled turn keeps the searches that were made, finished or not', async () => {
  const phone = await openPhone()
  find.mockResolvedValueOnce([]).mockReturnValueOnce(gate())
  model.script({ toolCalls: ['tides', 'currents'].map((query) => ({ name: 'search', arguments: { query } })) })
  const turn = await phone.ask('Is it safe to swim?')
  await eventually(() => turn.progress()?.working).toBeTruthy()
  phone.app.live.cancel(turn.id)
  expect((await turn.stored()).working?.steps).toEqual([
    { tool: 'search', query: 'tides', results: 0 },
    { tool: 'search', query: 'currents', results: 0, failure: expect.any(String) },
  ])
})

const reading = (pause) => ({ chunks: [pause], toolCalls: [{ name: 'read_records', arguments: { spending: 'all' } }] })

test('read_records is answered and counted once, across a drop, a lost answer and two restarts', async () => {
  const phone = await openPhone({ shareRecords: true })
  const [before, after] = [gate(), gate()]
  model.script(reading(before), reply(after))
  const turn = await phone.ask('Hello')
  await eventually(() => turn.progress()?.provider).toBe('primary')
  phone.setOnline(false)
  before.open()
  phone.isLost = (url) => url.endsWith('/records')
  phone.setOnline(true)
  await eventually(() => phone.sentTo('/v1/ask/records')).not.toEqual([])

  phone.setOnline(false)
  await phone.restart()
  phone.isLost = () => false
  phone.requests.length = 0
  phone.setOnline(true)
  await eventually(() => Object.values(phone.app.stores.threads.outbox.ticketOf(turn.id).calls)).toEqual(['delivered'])
  await phone.restart()
  after.open()
  expect(await turn.stored()).toMatchObject({ ...whole, sent: { records: { calls: 1 } } })
  expect(phone.sentTo('/v1/ask/records')).toHaveLength(1)
  expect(JSON.stringify(model.requests[1].messages.at(-1))).toContain('12.50')
})

test('read_records gets nothing if records were withdrawn while the device was away', async () => {
  const [phone, pause] = [await openPhone({ shareRecords: true }), gate()]
  model.script(reading(pause), reply())
  const turn = await phone.ask('Hello')
  await eventually(() => turn.progress()?.provider).toBe('primary')
  phone.setOnline(false)
  pause.open()
  await phone.app.stores.consent.choose({ shareRecords: false })
  phone.setOnline(true)
  expect(await turn.stored()).toMatchObject(whole)
  expect(phone.sentTo('/v1/ask/records')).toEqual([{ id: expect.any(String), records: { status: 'off' } }])
})

test.each([
  [true, true, 'included'],
  [true, false, 'off'],
  [false, true, 'off'],
])(
  'a waiting question keeps its time; with records shared then %s and now %s they are %s',
  async (then, now, status) => {
    const phone = await openPhone({ shareRecords: then })
    model.script(reply())
    phone.setOnline(false)
    const turn = await phone.ask('Lunch?')
    await phone.restart()
    await phone.app.stores.consent.choose({ shareRecords: now })
    expect([turn.progress()?.link, phone.requests]).toEqual(['waiting', []])
    phone.app.device.now = new Date(2027, 2, 15, 10, 59)
    phone.setOnline(true)
    expect(await turn.stored()).toMatchObject({ ...whole, sent: { records: { status } } })
    expect(phone.sentTo('/v1/ask')).toMatchObject([{ now: expect.stringContaining('T10:00:00'), records: { status } }])
  },
)

test('after an hour a question asks first, one being edited stays, and one that was cancelled never leaves', async () => {
  const phone = await openPhone()
  model.script(reply())
  phone.setOnline(false)
  const [old, cancelled] = [await phone.ask('Old'), await phone.ask('Cancelled')]
  phone.app.live.cancel(cancelled.id)
  await phone.restart()
  phone.app.device.now = new Date(2027, 2, 15, 11, 1)
  const edited = await phone.ask('Tpyo')
  phone.app.live.hold(edited.id)
  phone.setOnline(true)
  await eventually(() => old.progress()?.link).toBe('overdue')
  expect(phone.requests).toEqual([])

  await phone.app.live.confirm(old.id)
  expect(await old.stored()).toMatchObject(whole)
  await phone.app.live.confirm(edited.id, 'Typo')
  expect(await edited.stored()).toMatchObject({ ...whole, question: 'Typo' })
  expect(await cancelled.stored()).toMatchObject({ state: 'cancelled', errorCode: 'not_sent' })
  expect(phone.sentTo('/v1/ask')).toMatchObject([{ question: 'Old' }, { question: 'Typo' }])
  expect((await phone.app.stores.threads.list()).threads[0].title).toBe('Typo')
})

test('more waiting questions than an account may ask at once are all answered, each by one call', async () => {
  const [phone, pause] = [await openPhone(), gate()]
  model.script(reply(pause))
  const before = model.requests.length
  phone.setOnline(false)
  const turns = []
  for (let i = 0; i < 12; i++) turns.push(await phone.ask(`Question ${i}`))
  phone.setOnline(true)
  await eventually(() => phone.sentTo('/v1/ask').length).toBeGreaterThan(12)
  pause.open()
  for (const turn of turns) expect(await turn.stored()).toMatchObject(whole)
  expect(model.requests.length - before).toBe(12)
})
