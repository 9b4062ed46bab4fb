import { AskRequest } from '@va/contract/ask'
import { asWritten } from '@va/contract/screen/shorthand'
import { expect, onTestFinished, test } from 'vitest'
import { readBackup } from '../../app/data/backup/readBackup'
import { restoreBackup } from '../../app/data/backup/restoreBackup'
import { writeBackup } from '../../app/data/backup/writeBackup'
import { versionOf, withChange } from '../../app/data/screens/versions'
import { askedAgain } from '../../app/data/sharing/buildRequest'
import { createSender } from '../../app/data/turns/sender'
import { describeSent } from '../../app/features/ask/answer/describeSent'
import { fakeProvider } from '../support/fakeProvider'
import { component, openAsking, start } from '../support/openAsking'
import { pickedFile } from '../support/pickedFile'
import { runAnswer } from '../support/runAnswer'
import { startRelay } from '../support/startRelay'
import { writtenScreen } from '../support/writtenScreen'

/** The app's stores and gate, joined to the relay's answering. `seen` is all that the model read. */
async function openThread(choices = {}) {
  const app = await openAsking(choices)
  onTestFinished(app.stop)
  let threadId: string | undefined
  async function ask(question: string, reply: object, more = {}, meanwhile = async () => {}) {
    const { turn, body, emit, stored } = await app.begin(question, { threadId, ...more })
    threadId = turn.threadId
    const primary = fakeProvider({ reply: Array.isArray(reply) ? { ui: reply } : reply })
    const { events } = await runAnswer({ primary }, AskRequest.assert(body))
    await meanwhile()
    emit(...events)
    const texts: string[] = primary.requests[0].messages.map(({ text }) => text)
    return { ...(await stored()), body, seen: texts.join('\n'), lastScreen: texts.at(-2) }
  }
  return { app, ask, stores: app.stores }
}

const ok = [{ text: 'Fine.' }]
const checklist = (...items) => ({ list: items, as: 'checklist' })
const adding = (...add) => ({ note: `Added ${add}`, edit: [{ id: 'c1', add }] })
const itemsOf = (held) => asWritten(held.screen.components[0]).list

test('the model sees the servings and the bill that the user sees, and no tick on a filled value', async () => {
  const { ask, stores } = await openThread()
  const { id } = await ask('Dinner', [
    { recipe: ['2 eggs'], steps: ['Boil.'], servings: 2 },
    { calculator: [['b', 'Bill', 84]], out: [['e', 'Each', 'b/2']] },
    { list: 'plans' },
  ])
  await stores.viewStates.set(id, {
    c1: { servings: 6, ticked: ['1 2 eggs'] },
    c2: { entries: { b: '1 200' } },
    c3: { ticked: ['1 Lawyer'] },
  })
  const { seen, body } = await ask('And now?', ok)
  expect(seen).toContain('{"c1":{"servings":6,"ticked":["2 eggs"]},"c2":{"entries":{"b":"1 200"}}}')
  expect(JSON.stringify(body)).not.toContain('Lawyer')
})

test('two more items leave the same list with its ticks, also one made while the model wrote', async () => {
  const { ask, stores } = await openThread()
  const { id } = await ask('Pack', [checklist('Hat', 'Map', 'Pen', 'Cup'), { card: 'Spent', spending: 'all' }])
  const state = { c1: { ticked: ['1 Hat', '1 Map', '1 Pen'] } }
  const turn = await ask('Add two', adding('Fan', 'Key'), {}, () => stores.viewStates.set(id, state))
  expect(itemsOf(turn)).toEqual(['Hat', 'Map', 'Pen', 'Cup', 'Fan', 'Key'])
  expect(turn).toMatchObject({ viewState: state, edit: { of: id, note: 'Added Fan,Key' }, results: { c2: {} } })
})

test('a button, and its Retry, are about their own screen', async () => {
  const { ask } = await openThread()
  const carbonara = await ask('Carbonara', [checklist('Guanciale')])
  await ask('Tiramisu', [checklist('Mascarpone')])
  const failed = await ask(
    'Make it vegan',
    { edit: [{ id: 'c7', remove: true }] },
    { about: carbonara.id, buttonReads: {} },
  )
  expect(failed).toMatchObject({
    errorCode: 'edit_failed',
    screen: null,
    lastScreen: expect.stringContaining('Guanciale'),
  })
  for (let i = 0; i < 7; i++) await ask(`Dessert ${i}`, [checklist('Cream')])
  expect(itemsOf(await ask(failed.question, adding('Tofu'), askedAgain(failed)))).toEqual(['Guanciale', 'Tofu'])
})

test('a cancelled question goes with its correction', async () => {
  const { app, ask } = await openThread()
  const { turn, stored } = await app.begin('Can I take ibuprofen with warfarin?')
  app.live.cancel(turn.id)
  await stored()
  const { seen } = await ask('I meant paracetamol', ok, { threadId: turn.threadId })
  expect(seen).toMatch(/ibuprofen with warfarin.*cancelled.*\nI meant paracetamol/)
})

test('after many changes and asides, the budget, the knee and every day are still there', async () => {
  const { ask, stores } = await openThread()
  await ask('Plan Rome on 600 euros', [checklist('Day 0')])
  await ask('I have a bad knee', adding('Day 1'))
  for (let day = 2; day <= 8; day++) await ask(`Add day ${day}`, adding(`Day ${day}`))
  await ask('Is it warm?', ok)
  const last = await ask('One more', { edit: [{ id: 'c1-1', add: ['Day 9'] }] })
  expect(last.seen).toMatch(/600 euros.*bad knee/)
  expect([itemsOf(last), last.seen.match(/"Day 0"/g)]).toMatchObject([{ length: 10 }, { length: 1 }])
  expect(itemsOf(versionOf({ ...last, screen: last.screen! }, 1))).toEqual(['Day 0', 'Day 1'])
  const { turns } = await stores.threads.turns(last.threadId)
  expect(turns.flatMap(({ changes }) => changes)).toHaveLength(9)
})

test('a long essay goes whole with "Shorten it", and cut with a mark once it is not the subject', async () => {
  const { ask } = await openThread()
  const essay = `${'Rome was not built in a day. '.repeat(600)}The end.`
  await ask('An essay', [{ text: essay }])
  expect((await ask('Shorten it', ok)).lastScreen).toContain(essay)
  expect((await ask('Thanks', ok)).seen).toMatch(/Rome was not.*…","truncated":true/)
})

test('five tables of 5,000 by 20 are cut to fit, and an edit beside them loses no row', async () => {
  const { app, ask } = await openThread()
  const table = { columns: Array(20).fill('A'), rows: Array(5000).fill(Array(20).fill('1')) }
  const parts = [0, 1, 2, 3, 4].map((index) => component(index, 'table', table))
  const { threadId } = await app.ask('Tables', {}, parts)
  const refused = await ask('A row', { edit: [{ id: 'from-relay-0', add: [['2']] }] }, { threadId })
  expect([refused.errorCode, refused.seen.match(/"truncated":true/g)?.length]).toEqual(['edit_failed', 5])
  const turn = await ask('A caption', { edit: [{ after: 'from-relay-0', text: 'Ones.' }] })
  expect(turn.screen?.components.map(({ props }) => 'rows' in props && props.rows.length)).toEqual([
    5000,
    false,
    5000,
    5000,
    5000,
    5000,
  ])

  const relay = await startRelay({ primary: fakeProvider({ reply: { ui: ok } }) })
  onTestFinished(relay.close)
  expect((await (await relay.ask(turn.body)).events()).at(-1)).toMatchObject({ type: 'done' })
}, 60_000)

test('a button that is pressed while its answer streams waits, and is not sent if that answer fails', async () => {
  const { app } = await openThread()
  const { turn, emit } = await app.begin('Carbonara')
  const shown: unknown[] = []
  const send = createSender(app.live, app, (_, question) => shown.push(question))
  const pressed = send({ text: 'Make it vegan', photo: null, threadId: turn.threadId, buttonReads: {} })
  emit(start, { type: 'error', error: 'provider_error' })
  expect([await pressed, shown, app.calls.length]).toEqual(['unfinished', ['Make it vegan', undefined], 1])
})

test('a follow-up can be shown while the database is busy, and leaves only once it is stored', async () => {
  const { app, stores } = await openThread()
  const { turn, emit, stored } = await app.begin('Carbonara')
  emit(start, component(0, 'text', { text: 'Eggs.' }), { type: 'done', dropped: 0 })
  await stored()
  const shown: object[] = []
  const whileBusy = stores.database.read(async () => {
    await new Promise(setImmediate)
    return [shown.length, app.calls.length]
  })
  const question = { text: 'Make it vegan', photo: null, threadId: turn.threadId }
  const sent = await createSender(app.live, app)(question, (ids) => shown.push(ids))
  expect(await whileBusy).toEqual([1, 1])
  expect([sent]).toMatchObject(shown)
})

test("the last turn's sources go with a follow-up", async () => {
  const { app, ask } = await openThread()
  const working = { type: 'working', working: { sources: [{ title: 'NHS', url: 'https://www.nhs.uk/warfarin' }] } }
  const { turn, emit, stored } = await app.begin('Is it safe?')
  emit(start, working, component(0, 'text', { text: 'No.' }), { type: 'done', dropped: 0 })
  await stored()
  expect((await ask('Which source says so?', ok, { threadId: turn.threadId })).seen).toContain('nhs.uk/warfarin')
})

const trip = writtenScreen([checklist('Hat'), { agenda: ['2027-03-19', '09:00 Vatican, Rome'] }], 'Our trip')

test('a saved trip is found only while records are shared, and "What was sent" names it', async () => {
  const { ask, stores } = await openThread()
  const id = await stores.saved.save({ turnId: 't', screen: trip, viewState: {} })
  const fresh = { threadId: undefined }
  expect((await ask("What's on Friday in Rome?", ok, fresh)).seen).not.toContain('Vatican')
  await stores.consent.choose({ shareRecords: true })
  expect((await ask('Who founded Rome?', ok, fresh)).seen).not.toContain('Vatican')
  const turn = await ask("What's on Friday in Rome?", ok, fresh)
  expect(turn.seen).toContain('09:00 Vatican')
  expect(describeSent(turn, { [id]: 'Our trip' }, new Date())).toContainEqual(['Saved screens', 'Our trip'])
})

test('a saved trip keeps taking edits after one of them found a list that was written from it', async () => {
  const { ask, stores } = await openThread({ shareRecords: true })
  const savedId = await stores.saved.save({ turnId: 't', screen: trip, viewState: {} })
  const { reads } = await ask('Packing for Friday in Rome?', ok)
  expect(reads.saved).toHaveProperty([savedId])
  await stores.saved.save({ turnId: 'u', screen: writtenScreen([checklist('Fan')], 'Packing'), viewState: {}, reads })
  const onTrip = { threadId: undefined, opening: { savedId } }
  expect((await ask('Add the packing', adding('Fan'), onTrip)).sent.savedIds).toHaveLength(1)
  await ask('Add a key', adding('Key'), onTrip)
  expect(itemsOf(await stores.saved.get(savedId))).toEqual(['Hat', 'Fan', 'Key'])
})

test('a pinned list outlives its thread as it was last seen, beside a copy that was saved earlier', async () => {
  const { ask, stores } = await openThread()
  const { id, threadId, screen } = await ask('Pack', [checklist('Hat')])
  await stores.saved.save({ turnId: id, screen: screen!, viewState: {} })
  await stores.pins.pin({ id, threadId })
  await stores.viewStates.set((await ask('Add a fan', adding('Fan'))).id, { c1: { ticked: ['1 Fan'] } })
  await stores.threads.deleteAll()
  const [pinned] = await stores.pins.list()
  expect([itemsOf(pinned), pinned?.viewState]).toEqual([['Hat', 'Fan'], { c1: { ticked: ['1 Fan'] } }])
  expect((await stores.saved.page()).map(itemsOf).sort()).toEqual([['Hat'], ['Hat', 'Fan']])
})

test('a saved screen takes an edit where it is, unless it changed meanwhile, and a backup keeps every version', async () => {
  const { ask, stores } = await openThread()
  const savedId = await stores.saved.save({ turnId: 't', screen: trip, viewState: { c1: { ticked: ['1 Hat'] } } })
  const found = async (search) => (await stores.saved.page(undefined, search)).length
  expect([await found('VATIC hats'), await found('fan')]).toEqual([1, 0])
  const turn = await ask('Add a fan', adding('Fan'), { opening: { savedId } })
  const saved = (await stores.saved.get(savedId))!
  expect([turn.screen, itemsOf(saved), saved.viewState, await found('fan')]).toEqual([
    null,
    ['Hat', 'Fan'],
    { c1: { ticked: ['1 Hat'] } },
    1,
  ])

  const renamed = withChange(saved, {
    id: 'hand',
    at: '2027-04-01T00:00:00Z',
    note: '',
    lineage: [],
    screen: { ...saved.screen, title: 'Mine' },
  })
  const late = await ask('Add a key', adding('Key'), {}, () => stores.saved.change(savedId, renamed))
  expect(late.errorCode).toBe('edit_failed')
  await ask('A list', [checklist('Tea')])
  const { threadId } = await ask('Add milk', adding('Milk'))

  const other = (await openThread()).stores
  await other.saved.save({ turnId: 't', screen: trip, viewState: {} })
  await restoreBackup(other, await readBackup(pickedFile(await writeBackup(stores, new Date()))))
  expect(await other.saved.page()).toEqual(await stores.saved.page())
  expect(await other.threads.turns(threadId)).toEqual(await stores.threads.turns(threadId))

  await stores.saved.remove(savedId)
  expect((await ask('What was in it?', ok)).seen).not.toContain('Vatican')
})
