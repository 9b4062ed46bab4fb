import { withResults } from '@va/contract/screen/stored'
import { afterEach, expect, test, vi } from 'vitest'
import { eventually } from '../../../test/support/eventually'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { component, done, openAsking, start } from '../../../test/support/openAsking'
import { askedAgain } from '../sharing/buildRequest'
import { inOrder, screenSoFar } from './turnMachine'

const words = (index: number, text: string) => component(index, 'text', { text })
const texts = (...all: string[]) => ({ components: all.map((text) => ({ props: { text } })) })

afterEach(() => void vi.useRealTimers())

test('a turn goes from sending through streaming to done, and keeps what it has drawn', async () => {
  const app = await openAsking()
  const { emit, shown, stored, turn } = await app.begin('Hello')
  expect((await app.stores.threads.turns(turn.threadId)).turns).toMatchObject([{ state: 'sending' }])

  emit(start, { type: 'from_a_newer_relay' }, words(1, 'Second'), { type: 'draft', index: 2, text: 'Lost ' })
  await eventually(() => shown().progress?.slots.length).toBe(2)
  expect(shown().turn.state).toBe('streaming')
  const drawn = shown().progress?.slots[0]?.component
  emit(words(0, 'First'), component(3, 'hologram', {}), { ...done, dropped: 1 })

  expect(await stored()).toMatchObject({ state: 'done', dropped: 2, screen: texts('First', 'Second') })
  expect(shown().turn.screen?.components[1]).toBe(drawn)
  expect(app.device.tracked).toEqual([{ name: 'question_sent' }, { name: 'screen_rendered', types: ['text'] }])
})

test('a component that overtakes another is drawn once that is whole or withdrawn', async () => {
  const { emit, shown } = await (await openAsking()).begin('Hello')
  const drawn = () => screenSoFar(inOrder(shown().progress)).screen
  emit(start, { type: 'draft', index: 0, text: 'First ' }, words(1, 'Second'), words(3, 'Last'))
  await eventually(() => shown().progress?.slots.length).toBe(3)
  expect(drawn()).toMatchObject(texts('First '))
  emit(words(0, 'First words'))
  await eventually(drawn).toMatchObject(texts('First words', 'Second'))
  emit({ type: 'withdraw', index: 2 })
  await eventually(drawn).toMatchObject(texts('First words', 'Second', 'Last'))
})

test('a component keeps the id that it came with, or gets one that is free', async () => {
  const withId = (id: string, index: number) => ({
    ...words(index, 'Hi'),
    component: { ...words(index, 'Hi').component, id },
  })
  const { screen } = await (
    await openAsking()
  ).ask('Hello', {}, ['packing', 'c3', 'packing', '', 'constructor'].map(withId))
  expect(screen?.components.map(({ id }) => id)).toEqual(['packing', 'c3', 'c4', 'c5', 'c6'])
})

test("a query's figures are stored beside the spec and never in it, and go with their thread", async () => {
  const app = await openAsking()
  const [record] = madeUpSpending(1, '2027-03-01', 1)
  await app.stores.records.save(record.id, { ...record, title: 'Lunch', amount: 1250, currency: 'EUR' })
  const { screen, results, threadId } = await app.ask('What did I buy?', {}, [
    component(0, 'table', { spending: {}, columns: ['Invented'], rows: [['Invented']] }),
  ])
  expect(JSON.stringify(screen)).not.toMatch(/Lunch|12\.50|Invented/)
  expect(JSON.stringify(results)).toContain('"Lunch","12.50 EUR"')
  expect((await app.stores.threads.list({ search: 'lunch' })).threads).toMatchObject([{ id: threadId }])

  await app.stores.threads.deleteAll()
  expect(await app.storage.sql.query('SELECT id FROM screens')).toEqual([])
})

test('a second start discards everything before it', async () => {
  const { emit, stored } = await (await openAsking()).begin('Hello')
  emit(start, { type: 'title', title: 'Old' }, words(0, 'Old'), words(1, 'Old'))
  emit({ ...start, provider: 'alternate' }, words(0, 'New'), done)
  expect(await stored()).toMatchObject({ provider: 'alternate', screen: { title: '', ...texts('New') } })
})

test('the app checks components itself', async () => {
  const { screen, dropped } = await (
    await openAsking()
  ).ask('Hello', {}, [
    component(0, 'table', { columns: ['What', 'Cost'], rows: [['Taxi', 12.5], null, ['Tea', '3']] }),
    component(1, 'button', { label: 'Open', action: 'openUrl', payload: 'javascript:void(0)' }),
    component(2, 'button', { label: 'Open', action: 'openUrl', payload: 'intent://x' }),
  ])
  expect(screen?.components).toMatchObject([
    {
      props: {
        rows: [
          ['Taxi', '12.5'],
          ['Tea', '3'],
        ],
      },
    },
  ])
  expect(dropped).toBe(3)
})

test.each([
  [[{ ...done, dropped: 1, raw: '{"ui":[' }], '{"ui":['],
  [[component(0, 'hologram', { says: 'Hi' }), done], '"says":"Hi"'],
  [[{ ...done, raw: ' ' }], 'empty answer'],
])('a reply with nothing valid becomes text', async (events, text) => {
  const app = await openAsking()
  const { emit, stored } = await app.begin('Hello')
  emit(start, ...events)
  expect(await stored()).toMatchObject({ state: 'done', dropped: 0, screen: texts(expect.stringContaining(text)) })
  expect(app.device.tracked).toContainEqual({ name: 'spec_invalid' })
})

test.each([
  [[], 'interrupted'],
  [[{ type: 'error', error: 'reply_cut_off' }], 'reply_cut_off'],
])('half an answer keeps only its whole components, and Retry is a new turn', async (ending, errorCode) => {
  const app = await openAsking()
  const { emit, close, stored, turn } = await app.begin('Hello')
  emit(start, words(0, 'Half'), { type: 'draft', index: 1, text: 'The dose ' }, ...ending)
  close()
  expect(await stored()).toMatchObject({ state: 'failed', errorCode, screen: texts('Half') })
  expect((await app.ask('', askedAgain(turn))).body).toMatchObject({ question: 'Hello', history: [] })
  expect((await app.stores.threads.turns(turn.threadId)).turns).toMatchObject([{ state: 'failed' }, { state: 'done' }])
})

test.each([
  new Response('<h1>Hotel Wi-Fi</h1>', { headers: { 'content-type': 'text/html' } }),
  new Response('A proxy wants a password', { status: 401 }),
  new Response('Log in to the Wi-Fi', { status: 511 }),
])('behind a Wi-Fi portal a question waits, and goes again as the same turn', async (response) => {
  const app = await openAsking()
  app.refusals.push(response)
  const { stored, body } = await app.begin('Hello')
  await eventually(() => app.calls[1]?.body).toEqual(body)
  app.calls[1].emit(start, words(0, 'Hi'), done)
  expect([(await stored()).state, app.session.getState().isExpired]).toEqual(['done', false])
})

test.each([
  ['too_large', new Response('<h1>413</h1>', { status: 413 })],
  ['asks_per_day', Response.json({ error: 'rate_limited' }, { status: 429, headers: { 'x-limit': 'asks_per_day' } })],
  ['unauthorized', Response.json({ error: 'unauthorized' }, { status: 401 })],
])('a refusal fails as %s', async (errorCode, response) => {
  const app = await openAsking()
  app.refusals.push(response)
  expect(await (await app.begin('Hello')).stored()).toMatchObject({ state: 'failed', errorCode })
  expect(app.session.getState().isExpired).toBe(errorCode === 'unauthorized')
})

test('Cancel does not wait for a read that never settles, and nothing appears later', async () => {
  const app = await openAsking()
  const { emit, shown, stored, signal, turn } = await app.begin('Hello')
  emit(start, words(0, 'Half'))
  await eventually(() => shown().progress?.slots.length).toBe(1)
  app.live.cancel(turn.id)
  expect([shown().turn.state, signal.aborted]).toEqual(['cancelled', true])

  emit(words(1, 'Late'), done)
  expect(await app.ask('Next', { threadId: turn.threadId })).toMatchObject({ state: 'done' })
  expect(await stored()).toMatchObject({ state: 'cancelled', screen: null })
  expect(app.device.tracked).toContainEqual({ name: 'turn_cancelled' })
})

test('a lively answer has no time limit, whatever the clock does, and one that cannot resume fails after a silent minute', async () => {
  const app = await openAsking()
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  const { emit, signal, stored } = await app.begin('Hello')
  emit(start)
  for (const index of [0, 1, 2]) {
    await vi.advanceTimersByTimeAsync(59_000)
    emit(words(index, 'Slow'))
  }
  app.device.now = new Date(+app.device.now + 7200_000)
  app.live.wake()
  await vi.advanceTimersByTimeAsync(59_000)
  expect(signal.aborted).toBe(false)
  await vi.advanceTimersByTimeAsync(1000)
  expect(await stored()).toMatchObject({ state: 'failed', screen: texts('Slow', 'Slow', 'Slow') })
})

test('a double tap stores one turn, and a button pressed early waits for its answer', async () => {
  const app = await openAsking()
  const [{ turn, emit }, second] = await Promise.all([app.begin('Hello'), app.send('Hello')])
  expect([second, await app.send('', askedAgain(turn))]).toEqual(['repeated', 'repeated'])

  const early = app.ask('More', { threadId: turn.threadId, buttonReads: {} })
  emit(start, words(0, 'Hi'), done)
  expect((await early).body.history).toMatchObject([{ screen: texts('Hi') }])
  expect(app.calls).toHaveLength(2)
})

test('a plain schedule question gets one agenda, whether or not the model wrote it', async () => {
  const app = await openAsking()
  const agenda = { type: 'agenda', coverage: { gap: 'not_connected', from: '2027-03-16' } }
  const added = await app.ask('Am I free tomorrow?')
  expect(withResults(added.screen!, added.results)).toMatchObject([{ type: 'text' }, agenda])
  const written = await app.ask('Am I free tomorrow?', {}, [
    component(0, 'agenda', { calendar: { from: '2027-03-16' } }),
  ])
  expect(withResults(written.screen!, written.results)).toMatchObject([agenda])
})

test('deleting a thread or signing out stops its turn', async () => {
  const app = await openAsking()
  const [deleted, other] = [await app.begin('One'), await app.begin('Two')]
  await app.stores.threads.hide(deleted.turn.threadId)
  expect([deleted.signal.aborted, other.signal.aborted]).toEqual([true, false])
  await app.session.end()
  expect(await other.stored()).toMatchObject({ state: 'cancelled' })
})

test('on a full disk a question is kept and not sent, and an answer stays, marked unsaved', async () => {
  const app = await openAsking()
  const { drafts } = app.stores.threads
  const long = '語'.repeat(4000)
  const { emit, shown, stored } = await app.begin('Hello')
  await app.storage.sql.query('PRAGMA max_page_count = 1')

  await expect(drafts.change('home', { text: long })).rejects.toThrow()
  expect(await app.send(long)).toBe('not_stored')
  expect([drafts.at('home').text, app.calls.length, await app.stores.threads.count()]).toEqual([long, 1, 1])
  emit(start, words(0, long), done)
  await eventually(shown).toMatchObject({ isUnsaved: true, turn: { state: 'done', screen: texts(long) } })

  await app.storage.sql.query('PRAGMA max_page_count = 100000')
  const { body } = await app.ask('Go on', { threadId: shown().turn.threadId })
  expect([await stored(), ...body.history!]).toMatchObject([{ screen: texts(long) }, { screen: texts(long) }])
})

test('killed before any one statement of a turn, the app keeps the question and fails it or goes on with it', async () => {
  const outcomes = new Set<string>()
  for (let survived = 0; !outcomes.has('done'); survived++) {
    const storage = await memoryStorage()
    let left = Infinity
    const query: typeof storage.sql.query = (...args) =>
      left-- > 0 ? storage.sql.query(...args) : Promise.reject(new Error('Killed'))
    const app = await openAsking({}, { ...storage, sql: { query } })
    await app.stores.consent.agree({ shareQuestions: true, sharePhotos: true })
    await app.stores.threads.drafts.attach('home', Buffer.from('pixels'))
    await app.stores.threads.drafts.change('home', { text: 'Hello' })
    const draft = app.stores.threads.drafts.at('home')

    left = survived
    await app.ask('', draft).catch(() => {})
    // SQLite does this itself when it opens a database after a crash.
    await storage.sql.query('ROLLBACK').catch(() => {})

    const { threads } = (await openAsking({}, storage)).stores
    const [thread] = (await threads.list()).threads
    if (thread)
      expect((await threads.turns(thread.id)).turns).toMatchObject([{ question: 'Hello', photo: draft.photo }])
    else expect([threads.drafts.at('home'), app.calls]).toEqual([draft, []])
    expect(await storage.files.list()).toEqual([draft.photo])
    outcomes.add(thread?.state ?? 'draft')
  }
  expect([...outcomes]).toEqual(['draft', 'failed', 'sending', 'done'])
})
