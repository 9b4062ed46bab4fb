import { AskRequest } from '@va/contract/ask'
import { toAmount } from '@va/contract/money'
import { expect, test } from 'vitest'
import { component, openAsking, start } from '../../../test/support/openAsking'
import { deleteRecords } from '../ledger/records'
import { askedAgain, withOffer } from './buildRequest'
import { lookUpQuestion } from './heldBack'

type Asking = Awaited<ReturnType<typeof openAsking>>

const spent = (category: string) =>
  ({
    kind: 'spending',
    title: category,
    category,
    amount: toAmount(1000),
    currency: 'EUR',
    date: '2027-03-10',
  }) as const
const quoting = [component(0, 'text', { text: 'It says MARKER.' })]

async function withEverySource() {
  const app = await openAsking()
  await app.stores.records.save('secret', spent('MARKER'))
  await app.stores.settings.update({ calendarConnected: true })
  app.device.events.push({ title: 'MARKER meeting', start: app.device.now, end: app.device.now, allDay: false })
  await app.stores.files.write('photo-1.jpg', Buffer.from('pixels'))
  return app
}

test('a source that is off is named as off, and nothing of it is sent', async () => {
  const { body, reads } = await (await withEverySource()).ask('How much did I spend on marker?')
  expect(body).toMatchObject({ records: { status: 'off' }, calendar: { status: 'off' }, locale: 'en-GB' })
  expect(JSON.stringify(body)).not.toContain('MARKER')
  expect(reads).toEqual({})
})

test('a spending question carries 12 records and exact totals', async () => {
  const app = await openAsking({ shareRecords: true, shareCalendar: true })
  await app.stores.settings.update({ homeTown: ' Graz ' })
  expect((await app.ask('How much did I spend?')).body.records).toEqual({ status: 'empty' })
  for (let i = 0; i < 30; i++) await app.stores.records.save(`r${i}`, spent('Food'))
  expect((await app.ask('Why is the sky blue?')).body.records).toMatchObject({ items: [] })

  const { body, sent } = await app.ask('How much did I spend?')
  expect(AskRequest.allows(body)).toBe(true)
  expect(body).toMatchObject({ homeTown: 'Graz', records: { omitted: 18 }, calendar: { status: 'not_connected' } })
  expect(body.records?.items).toHaveLength(12)
  expect(body.records?.totals).toContainEqual({ currency: 'EUR', amount: '300.00', count: 30 })
  expect(JSON.stringify(sent)).not.toContain('Food')
})

test('history is the last six turns that were sent, and the questions before them', async () => {
  const app = await openAsking()
  const { threadId } = await app.ask('1')
  for (const question of '234567') await app.ask(question, { threadId })
  app.live.cancel((await app.begin('cancelled', { threadId })).turn.id)
  const { body } = await app.ask('8', { threadId })
  expect(body.history?.map(({ question }) => question)).toEqual([...'34567', 'cancelled'])
  expect(body.earlierQuestions).toEqual(['1', '2'])
})

const withdrawals = [
  ['shareRecords', 'is turned off', (app: Asking) => app.stores.consent.choose({ shareRecords: false })],
  ['shareCalendar', 'is turned off', (app: Asking) => app.stores.consent.choose({ shareCalendar: false })],
  [
    'shareCalendar',
    'stays on and it is disconnected',
    (app: Asking) => app.stores.settings.update({ calendarConnected: false }),
  ],
  ['sharePhotos', 'is turned off', (app: Asking) => app.stores.consent.choose({ sharePhotos: false })],
  ['shareRecords', 'stays on and the record is deleted', (app: Asking) => app.stores.records.remove('secret')],
  [
    'shareRecords',
    'stays on and the record is edited',
    (app: Asking) => app.stores.records.save('secret', spent('Other')),
  ],
] as const

test('a look-up that the user allows names its words, stays allowed, and is withheld with their source', async () => {
  const app = await openAsking({ shareAboutMe: true })
  await app.stores.facts.save('diet', 'Vegan')
  const steps = [
    { tool: 'search', query: 'vegan cafés', results: 0, isWithheld: true },
    { tool: 'search', query: 'cafés', results: 6 },
    { tool: 'forecast', place: 'Porto', isWithheld: true },
  ]
  const events = [{ type: 'working', working: { sources: [], steps } }, component(0, 'text', { text: 'Some.' })]
  const first = await app.ask('Cafés?', {}, events as never)
  const allowed = await app.ask('', lookUpQuestion(first))
  const question = { question: 'Look up “vegan cafés”, “weather in Porto”', fromButton: true, mayLookUp: true }
  expect([allowed.body, (await app.ask('', askedAgain(allowed))).body]).toMatchObject([question, question])

  const { body } = await app.ask('More', { threadId: first.threadId })
  expect([body.mayLookUp, ...body.history!.map(({ mayLookUp }) => mayLookUp)]).toEqual([
    undefined,
    undefined,
    true,
    true,
  ])
  await app.stores.consent.choose({ shareAboutMe: false })
  expect(JSON.stringify((await app.ask('More', { threadId: first.threadId })).body)).not.toMatch(/vegan/i)
})

test.each(withdrawals)('once %s %s, all that was written from it is withheld', async (toggle, _, withdraw) => {
  const app = await withEverySource()
  const { threadId } = await app.ask('Before sharing')
  await app.stores.consent.choose({ [toggle]: true })
  const first = await app.ask('About marker', { threadId, photo: toggle === 'sharePhotos' ? 'photo-1.jpg' : null })
  // From here on, the model reads it only by way of earlier turns.
  app.device.events.length = 0
  const pressed = await app.ask('More on MARKER', { threadId, buttonReads: first.reads }, quoting)
  const typed = await app.ask('Go on', { threadId }, quoting)
  expect(typed.body.history?.at(-1)).toMatchObject({ question: 'More on MARKER', fromButton: true, private: true })

  await withdraw(app)
  const { body, reads } = await app.ask('Again', { threadId })
  expect(body.history).toEqual([
    { question: 'Before sharing', id: expect.anything(), screen: expect.anything() },
    { question: 'About marker', outcome: 'withheld' },
    { question: 'Go on', outcome: 'withheld' },
  ])
  expect(JSON.stringify(body)).not.toContain('MARKER')
  expect(reads).toEqual({})
  expect(await app.send('', askedAgain(pressed))).toBe('withheld')
})

test('words that a tap offered are withheld with their source, even if altered, unless the user sent them without it', async () => {
  const app = await withEverySource()
  const offer = { words: 'About “MARKER”: ', reads: { calendar: true } } as const
  await app.stores.consent.choose({ shareCalendar: true })
  const { threadId } = await app.ask('About “MARKER”: where?', { offer })
  await app.ask('about the MARKERs, when?', { threadId, offer })
  const { text, ...second } = withOffer({ text: 'About MARKER', photo: null, offer }, { words: 'More on Alien' })
  await app.ask('Is MARKER far?', { threadId, ...second })
  await app.ask('Typed over it', { threadId, offer })

  await app.stores.consent.choose({ shareCalendar: false })
  await app.ask('About “MARKER”: knowingly', { threadId, offer })
  const { body } = await app.ask('Again', { threadId })
  expect(body.history?.map(({ question }) => question)).toEqual(['Typed over it', 'About “MARKER”: knowingly'])
})

test('a source is remembered after the turn that read it has left the last six', async () => {
  const app = await withEverySource()
  await app.stores.consent.choose({ shareRecords: true })
  const { threadId } = await app.ask('About marker')
  for (let i = 0; i < 8; i++) await app.ask('Go on', { threadId }, quoting)
  await app.stores.saved.deleteAll((db) => deleteRecords(db, 'all'))
  expect(JSON.stringify((await app.ask('Again', { threadId })).body)).not.toContain('MARKER')
})

test('a category that the user chose in a screen of the first release stays out of its follow-up', async () => {
  const app = await withEverySource()
  const chosen = { type: 'card', id: 'c0', props: { title: 'MARKER', spending: { category: 'MARKER' } } } as const
  const screen = { version: 1 as const, title: 'Pets', components: [chosen] }
  const { body } = await app.ask('Go on', { buttonReads: {}, opening: { screen, reads: {} } })
  expect(body.history).toMatchObject([{ screen: { title: 'Pets', components: [] } }])
})

test('someone who agreed to earlier words keeps their choices, and cannot ask until they have saved the new ones', async () => {
  const { storage } = await openAsking({ shareRecords: true })
  await storage.sql.query("UPDATE preferences SET value = json_remove(value, '$.wordsVersion')")
  const app = await openAsking({}, storage)
  await app.stores.consent.choose({ sharePhotos: true })
  expect([await app.send('Hello'), app.calls]).toEqual(['no_consent', []])

  await app.stores.consent.agree({})
  const { body } = await (await openAsking({}, storage)).ask('Hello')
  expect(body).toMatchObject({ records: { status: 'empty' }, calendar: { status: 'off' } })
})

test('withdrawing cancels only the live turns that used the source, even one that is still being stored', async () => {
  const app = await withEverySource()
  await app.stores.consent.choose({ shareRecords: true })
  const [using, other] = [await app.begin('About marker'), await app.begin('Why is the sky blue?')]
  using.emit(start)
  app.stores.database.onChange(() => void app.stores.consent.choose({ shareRecords: false }))

  const late = await app.begin('About marker again')
  expect([using.signal.aborted, other.signal.aborted, app.calls.length]).toEqual([true, false, 2])
  expect([await using.stored(), await late.stored()]).toMatchObject([{ state: 'cancelled' }, { state: 'cancelled' }])
  void app.stores.consent.choose({ shareQuestions: false })
  expect(other.signal.aborted).toBe(true)
})

test('a withdrawal that could not be stored is stored once there is room', async () => {
  const app = await openAsking({ shareRecords: true })
  await app.storage.sql.query('PRAGMA query_only = ON')
  await expect(app.stores.consent.choose({ shareRecords: false })).rejects.toThrow()
  await app.storage.sql.query('PRAGMA query_only = OFF')
  await app.ask('Anything')

  const restarted = await openAsking({}, app.storage)
  expect((await restarted.ask('What did I spend?')).body.records).toEqual({ status: 'off' })
})

test('what the gate refuses is neither stored nor sent', async () => {
  const app = await withEverySource()
  expect(await app.send(' \n')).toBe('blank')
  expect(await app.send('😀'.repeat(4001))).toBe('too_long')
  expect(await app.send('', { photo: 'photo-1.jpg' })).toBe('photo_not_allowed')
  await app.stores.consent.choose({ shareQuestions: false, sharePhotos: true })
  expect(await app.send('Hello')).toBe('no_consent')
  await app.stores.consent.choose({ shareQuestions: true })
  expect(await app.send('', { photo: 'photo-gone.jpg' })).toBe('photo_missing')
  expect([app.calls.length, await app.stores.threads.count()]).toEqual([0, 0])

  expect(AskRequest.allows((await app.ask('😀'.repeat(4000))).body)).toBe(true)
  expect((await app.ask('', { photo: 'photo-1.jpg' })).body.photo?.base64).toBe(btoa('pixels'))
})
