import { abilities } from '@va/contract/ask'
import { applyEdit } from '@va/contract/screen/edit/applyEdit'
import type { ScreenSpec } from '@va/contract/screen/spec'
import { expect, onTestFinished, test } from 'vitest'
import { deriveKeys } from '../../relay/auth/deriveKeys'
import { createServer } from '../../relay/http/createServer'
import { heldSubjects, withHeldPictures } from '../../app/data/sharing/heldBack'
import { pictureRoutes, type PictureService } from '../../relay/pictures/pictureRoutes'
import { fakeProvider, gate, type FakeScript } from '../support/fakeProvider'
import { runAnswer } from '../support/runAnswer'

const found = {
  bytes: Buffer.from('bytes'),
  mediaType: 'image/png',
  credit: { author: 'Ana', licence: 'CC0', url: '' },
}
const note = { kind: 'note', title: 'Clínica Mayo', body: 'Ask about\nquokkas, 東京病院', date: '2027-03-01' }
const records = { status: 'included', items: [note] }

async function relayWith(find: PictureService['find'] = async () => found, secret = 'shared') {
  const asked: string[] = []
  const app = await createServer({ publicUrl: 'http://localhost', limits: { turnSeconds: 1 } })
  onTestFinished(() => app.close())
  const service: PictureService = { name: 'Wiki', find: (...wanted) => (asked.push(wanted[0]), find(...wanted)) }
  const ports = {
    pictureShelf: pictureRoutes(app, service, deriveKeys(secret).pictures),
    device: { expect: () => ({ id: 'call', answer: Promise.resolve(records as never) }) },
    extractText: async () => ({ unit: 'character' as const, total: 6, parts: ['Quokka'], scanned: [] }),
  }
  const ask = (reply: object, request = {}, ...first: FakeScript[]) =>
    runAnswer({ ...ports, primary: fakeProvider(...first, { reply }) }, { can: abilities, ...request })
  return { asked, ask, get: (url: string) => app.inject(url), ...ports.pictureShelf }
}

const cardOf = (image: unknown) => ({ ui: [{ card: 'Look', image }] })
const subjects = ({ components }) => components.map(({ pictures = [] }) => pictures.map(({ subject }) => subject))

test('an answer ends before its pictures are found, and each is looked up once and served by any relay', async () => {
  const slow = gate()
  const [relay, other, stranger] = [
    await relayWith(() => slow.then(() => found)),
    await relayWith(),
    await relayWith(undefined, 'other'),
  ]
  const answer = await relay.ask({
    ui: [
      { card: 'Look', image: 'Alhambra' },
      { recipe: ['Rice'], steps: ['Cook.'], image: 'Alhambra' },
      { list: ['**Venus**', ['Mars', 'Red']], image: { Mars: 'Mars (planet)' } },
      { map: [['Petra', 30, 35]], image: true },
      { card: 'Bundled', image: 'place-paris' },
    ],
  })
  expect(answer.last).toEqual({ type: 'done', dropped: 0 })
  expect(subjects(answer)).toEqual([['Alhambra'], ['Alhambra'], ['Venus', 'Mars (planet)'], ['Petra'], []])
  expect(answer.components[4]?.props).toMatchObject({ image: 'place-paris' })
  slow.open()
  const { url } = answer.components[3]!.pictures![0]!
  for (const { get } of [relay, relay, other]) {
    expect(await get(url)).toMatchObject({ body: 'bytes', headers: { 'content-type': 'image/png' } })
    expect((await get(url.replace('.img', '.json'))).json()).toEqual(found.credit)
  }
  expect(relay.asked).toEqual(['Alhambra', 'Venus', 'Mars (planet)', 'Petra'])
  for (const path of [url, '/pictures/Petra.img']) expect((await stranger.get(path)).statusCode).toBe(404)
  expect(stranger.asked).toEqual([])
})

test('a subject known to have no picture gets no place, and a failure is not taken for that', async () => {
  const relay = await relayWith(async (subject) => (subject === 'Down' ? Promise.reject(new Error()) : undefined))
  expect((await relay.get(relay.urlOf('Mercury', 'header'))).statusCode).toBe(404)
  expect((await relay.get(relay.urlOf('Down', 'header'))).statusCode).toBe(503)
  expect(subjects(await relay.ask(cardOf('Mercury')))).toEqual([[]])
  expect(subjects(await relay.ask(cardOf('Down')))).toEqual([['Down']])
})

test('a full cache forgets its oldest picture', async () => {
  const bytes = Buffer.alloc(4 * 1024 * 1024)
  const relay = await relayWith(async () => ({ ...found, bytes }))
  for (const i of [...Array(20).keys(), 19, 0])
    await relay.get(relay.urlOf(`Moon ${i}`, 'item').replace('.img', '.json'))
  expect(relay.asked.slice(19)).toEqual(['Moon 19', 'Moon 0'])
})

test('a turn looks up at most 24 subjects', async () => {
  const list = Array.from({ length: 40 }, (_, i) => `Moon ${i}`)
  const relay = await relayWith()
  expect(subjects(await relay.ask({ ui: [{ list, image: true }] }))).toEqual([list.slice(0, 24)])
})

test('a model can set no picture, and an app that did not name the service causes no look-up', async () => {
  const relay = await relayWith()
  const pictures = [{ subject: 'A', url: '/pictures/forged.img' }]
  const odd = ['https://example.com/forged.png', '/pictures/forged.img', 'A|forged', true, pictures]
  const answer = await relay.ask({ ui: odd.map((image) => ({ card: 'Look', image, pictures })) })
  expect(answer.components).toHaveLength(odd.length)
  expect(JSON.stringify(answer.components)).not.toContain('forged')
  const released = await relay.ask(cardOf('Eiffel Tower'), { can: undefined })
  expect(released.components[0]?.props).toMatchObject({ image: 'place-paris' })
  expect(relay.asked).toEqual([])
})

const screen = { title: '', components: [{ type: 'text', id: 'c1', props: { text: 'Your quokka' } }] }
const photo = { mediaType: 'image/png', base64: 'AAAA' }
const attachments = [{ name: 'a.txt', mediaType: 'text/plain', base64: 'AAAA' }]
const reading = { toolCalls: [{ name: 'read_records', arguments: { list: 'notes' } }] }

test.each<[string, object, FakeScript?]>([
  ['a record', { records }],
  ['what read_records gave', { records: { status: 'included' } }, reading],
  ['an event', { calendar: { status: 'included', events: [{ title: 'QUOKKA walk', start: '', end: '' }] } }],
  ['a file', { attachments }],
  ['About me', { aboutMe: { status: 'included', facts: ['I keep a quokka'] } }],
  ['private history', { history: [{ question: 'Hello', screen, private: true }] }],
  ['a saved screen', { savedScreens: [{ screen }] }],
  ['a button', { records: { status: 'included' }, history: [{ question: 'Spent at Quokka?', fromButton: true }] }],
  ['a photo', { photo }],
])('a word from %s is looked up only if the user typed it', async (_, request, ...rest) => {
  const first = rest.filter((each) => each === reading) as FakeScript[]
  const relay = await relayWith()
  await relay.ask({ ui: [{ list: ['Quokka', 'Quo kka', 'Myquokka', 'Marsupial'], image: true }] }, request, ...first)
  expect(relay.asked).toEqual([])
  const typed = await relay.ask(cardOf('Quokka'), { ...request, question: 'Show me quokkas' }, ...first)
  expect(subjects(typed)).toEqual([['Quokka']])
})

test('accents, scripts without spaces and encoding hide no private word', async () => {
  const relay = await relayWith()
  await relay.ask(
    { ui: [{ list: ['Clinica', '東京タワー', 'TWF5bw0K', '富士山'], image: true }] },
    { records, question: '富士山の高さは？' },
  )
  expect(relay.asked).toEqual(['富士山'])
})

test('a held picture is looked up once the user has the app load it, also after an edit by hand', async () => {
  const relay = await relayWith()
  const { components } = await relay.ask(
    { ui: [{ list: ['Petra', 'Quokka'], image: true }] },
    { photo, question: 'Petra?' },
  )
  const edited = await applyEdit({ version: 1, title: '', components }, { steps: [{ id: 'c1', add: ['Rum'] }] })
  const { screen: held } = edited as { screen: ScreenSpec }
  expect([heldSubjects(held), subjects(held), relay.asked]).toEqual(['“Quokka”', [['Petra']], ['Petra']])
  const shown = withHeldPictures(held)
  expect((await relay.get(shown.components[0]!.pictures![1]!.url)).body).toBe('bytes')
  expect([heldSubjects(shown), relay.asked]).toEqual(['', ['Petra', 'Quokka']])
})

test('pictures survive an edit by hand, and one by a model that has since read a photo', async () => {
  const relay = await relayWith()
  const { components } = await relay.ask({ ui: [{ list: ['Petra', 'Alhambra'], image: true }] })
  const before = { version: 1 as const, title: '', components }
  const edit = [{ id: 'c1', add: ['Quokka'] }]
  const history = [{ question: 'Sights?', screen: before }]
  const asked = await relay.ask({ edit }, { history, photo, can: ['pictures'] })
  const kept = [{ props: { items: ['Petra', 'Alhambra', 'Quokka'] }, pictures: components[0]?.pictures }]
  expect(asked.components).toMatchObject(kept)
  expect(await applyEdit(before, { steps: edit })).toMatchObject({ screen: { components: kept } })
})
