import { abilities } from '@va/contract/ask'
import { expect, test } from 'vitest'
import { fakeProvider } from '../../test/support/fakeProvider'
import { plainRequest } from '../../test/support/plainRequest'
import { runAnswer } from '../../test/support/runAnswer'
import { outboundGuard } from './privateWords'

const secret = 'Best price for the Okafor clinic in Porto: 4,812.30'
const records = {
  status: 'included',
  items: [{ kind: 'spending', title: secret, date: '2027-03-10', amount: '61.50', currency: 'EUR' }],
  totals: [{ month: '2027-03', currency: 'EUR', amount: '61.50', count: 10 }],
}
const screenOf = (type: string, props: object, origin?: string) => ({
  title: '',
  components: [{ type, id: 'c1', props, origin }],
})
const screen = screenOf('text', { text: secret })
const aboutMe = { status: 'included', facts: [secret] }
const calendar = { status: 'included', events: [{ title: secret, start: '2027-03-16T10:00', end: '2027-03-16T11:00' }] }

/** A model that makes these searches and shows these places' weather. `sent` is all that reached the services. */
async function ask(request: object, queries: string[], places: string[] = [], readsFirst = false) {
  const sent: string[] = []
  const primary = fakeProvider(
    ...(readsFirst ? [{ toolCalls: [{ name: 'read_records', arguments: { list: 'notes' } }] }] : []),
    { toolCalls: queries.map((query) => ({ name: 'search', arguments: { query } })) },
    { reply: { ui: [{ text: 'Done' }, ...places.map((weather) => ({ weather }))] } },
  )
  const ports = {
    primary,
    search: { name: 'Index', find: async (query: string) => (sent.push(query), []) },
    forecast: { credit: { name: 'Met' }, lookUp: async (place: string) => void sent.push(place) },
    device: { expect: () => ({ id: 'call', answer: Promise.resolve(records as never) }) },
    extractText: async () => ({ unit: 'character' as const, total: secret.length, parts: [secret], scanned: [] }),
  }
  return { sent, primary, ...(await runAnswer(ports, { can: abilities, homeTown: 'Leeds', ...request })) }
}

const ordinary = ['top 10 headphones for the best price 2027', 'Sony WH-1000XM5 Leeds', 'average spending in EUR']

test.each<[string, object, boolean?]>([
  ['a record', { records }],
  ['what read_records gave', { records: { status: 'included' } }, true],
  ['an event', { calendar }],
  ['a file', { attachments: [{ name: 'a.txt', mediaType: 'text/plain', base64: 'AAAA' }] }],
  ['About me', { aboutMe }],
  ['private history', { history: [{ question: 'Hello', screen, private: true }] }],
  ['a saved screen', { savedScreens: [{ screen }] }],
  ['a button', { records: { status: 'included' }, history: [{ question: secret, fromButton: true }] }],
])('a word or figure from %s leaves only if the user typed it', async (_, request, ...[readsFirst]) => {
  const telling = ['Okafor reviews', 'is 4812 a lot']
  const asked = (more = {}) =>
    ask({ ...request, ...more }, [...telling, ...ordinary], ['Porto', 'Oslo'], readsFirst === true)
  expect((await asked()).sent).toEqual([...ordinary, 'Oslo'])
  expect((await asked({ question: 'Is 4812 fair at Okafor’s in Porto?' })).sent).toEqual([
    ...telling,
    ...ordinary,
    'Porto',
    'Oslo',
  ])
})

test('another spelling hides no word or figure, and a turn with nothing private is not held to this', async () => {
  const words = ['ÓKAFORS', 'o k a f o r', 'drokaforuk', 'Oka\u200Bfor', btoa('Okafor'), '4f6b61666f72']
  const figures = ['4.812,3', '4 812', 'EUR4812', '61,5', 'total of 4873.80']
  for (const queries of [words, figures]) {
    expect((await ask({ records }, queries)).sent).toEqual([])
    expect((await ask({}, queries)).sent).toEqual(queries)
  }
})

// A quadratic scan would take many minutes.
test('a figure of a million digits is read', () => {
  const history = [{ question: 'Hello', screen: screenOf('text', { text: `1.${'0'.repeat(1e6)}1` }), private: true }]
  expect(outboundGuard({ ...plainRequest, history }, undefined, () => [])('Oslo', 'search')).toEqual([])
})

test('the model and the user are told why nothing was sent', async () => {
  const { primary, working, components, sent } = await ask(
    { aboutMe },
    ['Okafor clinic parking'],
    ['Porto', 'Maia, Porto'],
  )
  expect(primary.requests.at(-1)?.messages.at(-1)).toMatchObject({
    results: [{ failed: true, content: expect.stringContaining('did not type them: Okafor, clinic. Call again') }],
  })
  expect(working?.steps?.[0]).toMatchObject({
    query: 'Okafor clinic parking',
    failure: expect.stringMatching(/^Not sent/),
  })
  expect(components[1]?.props).toEqual({ text: expect.stringMatching(/Porto.*only if you type it/) })
  expect(sent).toEqual(['Maia'])
})

test('a follow-up may search for what the model itself suggested, or the user entered in a form', async () => {
  const suggested = { question: 'Gifts?', screen: screenOf('text', { text: 'A Kindle for Okafor' }), private: true }
  const queries = ['Kindle price', 'Okafor']
  expect((await ask({ aboutMe, history: [{ ...suggested, resent: true }] }, queries)).sent).toEqual(['Kindle price'])
  expect((await ask({ aboutMe, history: [suggested] }, queries)).sent).toEqual([])
  const { components } = await runAnswer({ primary: fakeProvider({ reply: { ui: [{ form: ['Gift'] }] } }) })
  const history = [{ question: 'Gifts?', screen: { title: '', components } }]
  expect((await ask({ calendar, history, question: 'Gift: Kindle', fromButton: true }, queries)).sent).toEqual([
    'Kindle price',
  ])
})

test('a forecast that was shown can be shown again, and a photo can be searched for but for its long numbers', async () => {
  const history = [
    { question: 'Rain?', screen: screenOf('weather', { place: 'Porto', days: [] }, 'forecast'), private: true },
  ]
  const photo = { mediaType: 'image/png', base64: 'AAAA' }
  const { sent } = await ask({ history, photo }, ['monstera toxic to cats', 'account 31926819'], ['Porto'])
  expect(sent).toEqual(['monstera toxic to cats', 'Porto'])
})

test('the words of a tapped event make a turn private, also when its week is empty', async () => {
  const ui = [{ text: 'Rest.' }, { button: 'More', url: 'https://example.com/?q=Okafor' }]
  const tapped = { question: `Tell me about ${secret}`, calendar: { status: 'empty' } }
  const shown = async (request) => (await runAnswer({ primary: fakeProvider({ reply: { ui } }) }, request)).components
  expect([(await shown(tapped)).length, (await shown({ ...tapped, fromButton: true })).length]).toEqual([2, 1])
})
