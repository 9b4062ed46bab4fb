import { RecordsAnswer } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import { toAmount } from '@va/contract/money'
import { expect, test } from 'vitest'
import { component, done, openAsking, start } from '../../../test/support/openAsking'
import { describeSent } from '../../features/ask/answer/describeSent'
import { deleteRecords } from '../ledger/records'
import { askedAfresh } from './buildRequest'

const spent = (title: string, more = {}) =>
  ({ kind: 'spending', title, amount: toAmount(1000), currency: 'EUR', date: '2027-03-10', ...more }) as const
const note = (title: string, body?: string) => ({ kind: 'note', title, body, date: '2027-03-10' }) as const
const saying = (text: string) => [component(0, 'text', { text })]
const shopsIn = (sent: unknown) => new Set(JSON.stringify(sent).match(/Shop\d+/g))

function eventOn(day: number, title = `Event${day}`) {
  const start = new Date(2027, 0, day, 12)
  return { title, start, end: start, allDay: false }
}

async function sharing(records: Parameters<Asking['stores']['records']['save']>[1][] = []) {
  const app = await openAsking({ shareRecords: true, shareCalendar: true })
  await app.stores.settings.update({ calendarConnected: true })
  for (const [i, record] of records.entries()) await app.stores.records.save(`r${i}`, record)
  return app
}
type Asking = Awaited<ReturnType<typeof openAsking>>
const purchases = (length: number) => Array.from({ length }, (_, i) => spent(`Shop${i}`, { amount: 90_000 - i }))

test('after a table of 120 purchases, "thanks" carries its query and no purchase', async () => {
  const app = await sharing(purchases(120))
  const first = await app.ask('List all my purchases', {}, [component(0, 'table', { spending: {} })])
  expect([shopsIn(first.results).size, shopsIn(first.body).size]).toEqual([120, 12])
  expect(Object.fromEntries(describeSent(first, {}, app.device.now)).Records).toMatch(/^12 of 120 records/)

  const thanks = await app.ask('thanks', { threadId: first.threadId })
  expect(thanks.body.history).toMatchObject([{ screen: { components: [{ props: { spending: {} } }] } }])
  expect(shopsIn(thanks.body).size).toBe(0)
  expect(Object.fromEntries(describeSent(thanks, {}, app.device.now)).Records).toMatch(/^12 that an earlier answer/)
})

test('notes that the device listed do not go with a follow-up', async () => {
  const app = await sharing([note('MARKER')])
  const { threadId } = await app.ask('Show my notes', {}, [component(0, 'list', { records: { kind: 'note' } })])
  expect(JSON.stringify((await app.ask('Capital of Peru?', { threadId })).body)).not.toContain('MARKER')
})

test('after a month of events, a follow-up carries only those of the window', async () => {
  const app = await sharing()
  app.device.now = new Date(2027, 0, 7, 9)
  app.device.events.push(eventOn(7), eventOn(9), eventOn(18))
  const january = [component(0, 'agenda', { calendar: { from: '2027-01-01', to: '2027-01-31' } })]
  const { threadId } = await app.ask('Show January', {}, january)
  await app.ask('What is next?', { threadId }, saying('It is Event7.'))
  await app.ask('And then?', { threadId }, saying('It is Event9.'))

  app.device.now = new Date(2027, 0, 8, 9)
  const { body } = await app.ask('Thanks', { threadId })
  expect(JSON.stringify(body).match(/Event\d+/g)).toEqual(['Event9', 'Event9'])

  app.device.events = [eventOn(10)]
  expect(JSON.stringify((await app.ask('Again', { threadId })).body).match(/Event\d+/g)).toEqual(['Event10'])
})

test('a code that was erased from a listed note is not sent once sharing is on', async () => {
  const app = await openAsking()
  await app.stores.records.save('door', note('Door', 'The code is 4821'))
  const { threadId } = await app.ask('Show my notes', {}, [component(0, 'list', { records: { kind: 'note' } })])
  await app.stores.records.save('door', note('Door', 'Ask Sam'))
  await app.stores.consent.choose({ shareRecords: true })
  const sent = JSON.stringify((await app.ask('And the door?', { threadId })).body)
  expect([sent.includes('Ask Sam'), sent.includes('4821')]).toEqual([true, false])
})

test.each([
  ['disconnecting the calendar', 'Hello', (app: Asking) => app.stores.settings.update({ calendarConnected: false })],
  ['deleting all records', 'Shop0?', (app: Asking) => app.stores.saved.deleteAll((db) => deleteRecords(db, 'all'))],
])('%s cancels a live turn that used the data', async (_, question, withdraw) => {
  const app = await sharing(purchases(1))
  const other = await app.begin('Why is the sky blue?')
  app.device.events.push({ ...eventOn(1), start: app.device.now, end: app.device.now })
  const using = await app.begin(question)
  using.emit(start, { type: 'status', step: 'searching' })
  await withdraw(app)
  expect(await using.stored()).toMatchObject({ state: 'cancelled' })
  expect([using.signal.aborted, other.signal.aborted]).toEqual([true, false])
})

test('a year spent in Japan is no spending question, and an unrelated follow-up inherits none', async () => {
  const app = await sharing([spent('Therapy')])
  const { threadId, body } = await app.ask('I spent a year in Japan, what should I cook?')
  await app.ask('How much did I spend?', { threadId })
  expect((await app.ask('And before that?', { threadId })).body.records?.items).toHaveLength(1)
  const joke = await app.ask('Tell me a joke', { threadId })
  expect([body.records, joke.body.records]).toEqual(Array(2).fill({ status: 'included', items: [], omitted: 1 }))
})

test('the model can read the totals that it needs, and the turn accounts for them', async () => {
  const groceries = ['03-02', '03-09', '02-03', '02-04', '02-05', '02-25'].map((day) =>
    spent('Shop0', { category: 'Food', date: `2027-${day}` }),
  )
  const app = await sharing(groceries)
  const turn = await app.begin('Can I afford a laptop?')
  const answer = await turn.read({ spending: { from: 'this-month', to: 'this-month', vs: 'last-month' } })
  expect(answer).toEqual({
    status: 'included',
    items: [],
    totals: [
      { period: '2027-03-01..2027-03-15', currency: 'EUR', amount: '20.00', count: 2 },
      { period: '2027-02-01..2027-02-15', currency: 'EUR', amount: '30.00', count: 3 },
    ],
  })
  expect(await turn.read({ spending: { category: 'Groceries' } })).toMatchObject({ note: expect.stringMatching(/^No/) })
  expect(await turn.read({ spending: { exclude: 'Food' } })).toEqual({ status: 'off' })

  const [stored] = (await app.stores.threads.turns(turn.turn.threadId)).turns
  expect(stored?.sent.records).toMatchObject({ ids: [], totals: 2, calls: 2 })
  await app.stores.consent.choose({ shareRecords: false })
  expect(await turn.stored()).toMatchObject({ state: 'cancelled', sent: stored?.sent })
})

test('a look-up that a cancel overtakes neither leaves nor stays counted', async () => {
  const app = await sharing(purchases(3))
  const turn = await app.begin('Any advice?')
  const left = [await turn.read({ spending: { top: 1 } })]
  const stop = app.live.subscribe(() => {
    if (turn.shown().turn.sent.records.calls !== 2) return
    stop()
    queueMicrotask(() => app.live.cancel(turn.turn.id))
  })
  void turn.read({ spending: { top: 3 } }).then((answer) => left.push(answer))
  expect((await turn.stored()).sent.records).toMatchObject({ ids: ['r0'], calls: 1 })
  await app.stores.database.idle()
  expect([...shopsIn(left)]).toEqual(['Shop0'])
})

test('the user and the model are told when the screen that a follow-up is about is withheld', async () => {
  const app = await openAsking({ shareAboutMe: true })
  const { id, threadId } = await app.ask('A shopping list')
  await app.stores.facts.save('diet', 'Vegetarian')
  const dinner = await app.ask('Dinner?', { threadId }, saying('Lentil soup'))
  await app.stores.consent.choose({ shareAboutMe: false })
  const without = await app.ask('Add bread', { threadId })
  expect(without.body.history?.[1]).toEqual({ question: 'Dinner?', outcome: 'withheld' })
  const other = await app.ask('Add milk', { threadId, about: id })
  await app.stores.consent.choose({ shareAboutMe: true })
  const again = await app.ask('Add bread', { threadId, about: dinner.id })
  expect([without, other, again].map(({ sent }) => sent.isScreenWithheld)).toEqual([true, undefined, undefined])
})

test('a relay that asks for records which the turn did not share gets none', async () => {
  const app = await sharing(purchases(2))
  const sharedThen = await app.begin('Hello')
  await app.stores.consent.choose({ shareRecords: false })
  expect(await sharedThen.read({ spending: {} })).toEqual({ status: 'off' })
  const sharedLater = await app.begin('Hello again')
  await app.stores.consent.choose({ shareRecords: true })
  expect(await sharedLater.read({ spending: {} })).toEqual({ status: 'off' })
  expect(await sharedLater.read({ calendar: {} })).toEqual({ status: 'off' })
})

test('the first pick, single records and totals of one record share the 20 of a turn', async () => {
  const alone = Array.from({ length: 9 }, (_, i) => spent('Old', { category: `Alone${i}`, date: '2020-01-01' }))
  const app = await sharing([...purchases(40), ...alone])
  const turn = await app.begin('What did I spend?')
  expect(JSON.stringify(turn.body)).not.toContain('Alone')
  const largest = await turn.read({ spending: { sort: 'largest', top: 5 } })
  const byCategory = await turn.read({ spending: { by: 'category' } })
  const more = await turn.read({ spending: { sort: 'largest', top: 500 } })

  expect(JSON.stringify(byCategory).match(/Alone/g)).toHaveLength(3)
  expect(byCategory.totals).toContainEqual({ period: 'all', currency: 'EUR', withheld: 6 })
  expect(more).toMatchObject({ items: largest.items, omitted: 44, note: 'This turn has had its 20 single records.' })
  turn.emit(done)
  const { ids, partIds } = (await turn.stored()).sent.records
  expect([shopsIn([turn.body, largest, more]).size, ids.length, partIds?.length]).toEqual([17, 17, 3])
})

test('the records that an earlier answer could read count towards the 20, however it worded them', async () => {
  const app = await sharing([...purchases(12), ...Array.from({ length: 30 }, (_, i) => note(`Shop10${i}`, 'recipe'))])
  const { threadId } = await app.ask('What did I buy?', {}, saying('Twelve things, each for about nine hundred.'))
  const turn = await app.begin('A recipe, please', { threadId })
  const more = await turn.read({ records: { kind: 'note' } })
  turn.emit(start, ...saying('Soup.'), done)
  const { records } = (await turn.stored()).sent
  expect([shopsIn(turn.body).size, shopsIn([turn.body, more]).size]).toEqual([2, 8])
  expect([records.ids.length, records.partIds?.length, records.isCrowdedOut]).toEqual([8, 12, true])
})

test('each follow-up gets its screen and its best matches, and once a thread is full it can be asked afresh', async () => {
  const subjects = ['wifi', 'door', 'boiler', 'passport', 'bike']
  const app = await sharing([...purchases(30), ...subjects.flatMap((each) => Array(5).fill(note(each)))])
  const { threadId } = await app.ask('What did I buy?')
  const asked = []
  for (const subject of subjects) asked.push(await app.ask(`The ${subject}?`, { threadId }))
  expect(asked.map(({ body }) => body.records?.items?.length)).toEqual([2, 2, 2, 2, 0])
  expect(asked.map(({ body }) => body.history?.filter(({ screen }) => screen).length)).toEqual([1, 2, 3, 4, 5])
  expect(asked[4]!.body.records?.note).toMatch(/^More records match/)
  expect((await app.ask('', askedAfresh(asked[4]!))).body.records?.items).toHaveLength(5)
})

test('the longest notes are cut with a mark, to fit an answer', async () => {
  const app = await sharing(Array.from({ length: 25 }, () => note('Long', '😀'.repeat(limits.recordBodyCharacters))))
  const records = await (await app.begin('Hello')).read({ records: { kind: 'note' } })
  expect(RecordsAnswer.allows({ id: '', records })).toBe(true)
  expect(Buffer.byteLength(JSON.stringify(records))).toBeLessThan(limits.recordsAnswerBytes)
  expect(records.items?.map(({ body }) => body?.at(-1))).toEqual(Array(20).fill('…'))
})

test('each payee and repeating payment that a model reads counts as a record, and so does a budget’s only purchase', async () => {
  const months = ['01', '02', '03'].flatMap((month) =>
    purchases(25).map((each) => ({ ...each, date: `2027-${month}-10` })),
  )
  const app = await sharing([...months, spent('Flowers', { category: 'Gifts' })])
  await app.stores.budgets.save({ category: 'Gifts', amount: toAmount(5000), currency: 'EUR' })
  async function read(spending: object) {
    const turn = await app.begin('Any advice?')
    const answer = await turn.read({ spending })
    turn.emit(start, ...saying('Some.'), done)
    return { answer, counted: (await turn.stored()).sent.records.partIds?.length }
  }
  for (const query of [{ by: 'payee' }, { recurring: true }]) {
    const { answer, counted } = await read(query)
    expect([shopsIn(answer).size, counted]).toEqual([20, 20])
  }
  const { answer, counted } = await read({ budget: true })
  expect(JSON.stringify(answer)).toContain('"category":"Gifts","amount":"10.00","count":1,"budget":"50.00"')
  expect(counted).toBe(1)
})

test('a screen that was written from a budget is withheld once that budget changes', async () => {
  const app = await sharing([spent('Flowers')])
  const setBudget = (category: string, amount: number) =>
    app.stores.budgets.save({ category, amount: toAmount(amount), currency: 'EUR' })
  await setBudget('Therapy', 40_000)
  const turn = await app.begin('Any advice?')
  await turn.read({ spending: { budget: true } })
  turn.emit(start, ...saying('MARKER'), done)
  const { threadId } = await turn.stored()
  const followUp = async () => JSON.stringify((await app.ask('Go on', { threadId })).body)
  await setBudget('Gifts', 5000)
  expect(await followUp()).toContain('MARKER')
  await setBudget('Therapy', 30_000)
  expect(await followUp()).not.toContain('MARKER')
})
