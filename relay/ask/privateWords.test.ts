import { abilities } from '@va/contract/ask'
import { labelKeys } from '@va/contract/screen/stored'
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
  components: [{ type, id: 'c1', props, ...(origin && { origin }) }],
})
const screen = screenOf('text', { text: secret })
const aboutMe = { status: 'included', facts: [secret] }
const calendar = { status: 'included', events: [{ title: secret, start: '2027-03-16T10:00', end: '2027-03-16T11:00' }] }

const results = [{ title: 'Bose or Sennheiser?', url: 'https://example.com/', snippet: 'As Dr Okafor says' }]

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
    search: { name: 'Index', find: async (query: string) => (sent.push(query), results) },
    forecast: { credit: { name: 'Met' }, lookUp: async (place: string) => void sent.push(place) },
    device: { expect: () => ({ id: 'call', answer: Promise.resolve(records as never) }) },
    extractText: async () => ({ unit: 'character' as const, total: secret.length, parts: [secret], scanned: [] }),
  }
  return { sent, primary, ...(await runAnswer(ports, { can: abilities, homeTown: 'Leeds', question, ...request })) }
}

const question = 'Should I get Sony WH-1000XM5 headphones before flying to Oslo?'
const ordinary = ['top headphone for the best price March 2027', 'Sony WH-1000XM5 Leeds UK', 'fly to Oslo']

test.each<[string, object, boolean?]>([
  ['a record', { records }],
  ['what read_records gave', { records: { status: 'included' } }, true],
  ['an event', { calendar }],
  ['a file', { attachments: [{ name: 'a.txt', mediaType: 'text/plain', base64: 'AAAA' }] }],
  ['About me', { aboutMe }],
  ['private history', { history: [{ question: 'Hello', screen, private: true }] }],
  ['a saved screen', { savedScreens: [{ screen }] }],
  ['a photo', { photo: { mediaType: 'image/png', base64: 'AAAA' } }],
  ['a button', { records: { status: 'included' }, history: [{ question: secret, fromButton: true }] }],
])(
  'with %s, a word, its paraphrase or a figure leaves only if the user typed it',
  async (_, request, ...[readsFirst]) => {
    const telling = ['Okafor reviews', 'is 4812 a lot', 'doctor', 'Klinik']
    const asked = (more = {}) =>
      ask({ ...request, ...more }, [...telling, ...ordinary], ['Porto', 'Oslo'], readsFirst === true)
    expect((await asked()).sent).toEqual([...ordinary, 'Oslo'])
    expect(
      (await asked({ question: `${question} Is 4812 a lot for doctors at Okafor’s Klinik in Porto?` })).sent,
    ).toEqual([...telling, ...ordinary, 'Porto', 'Oslo'])
  },
)

test('another spelling hides no word or figure, and a turn with nothing private is not held to this', async () => {
  const words = ['ÓKAFORS', 'o k a f o r', 'drokaforuk', 'Oka\u200Bfor', btoa('Okafor'), '4f6b61666f72']
  const figures = ['4.812,3', '4 812', 'EUR4812', '61,5', 'total of 4873.80', '7']
  const signs = ['best 🏥', 'best \u{E004F}\u{E004B}', 'best 診療所', 'Oslology', 'Sonny']
  for (const queries of [words, figures, signs]) {
    expect((await ask({ records }, queries)).sent).toEqual([])
    expect((await ask({}, queries)).sent).toEqual(queries)
  }
})

// A quadratic scan would take many minutes.
test('a figure of a million digits is read', () => {
  const history = [{ question: 'Hello', screen: screenOf('text', { text: `1.${'0'.repeat(1e6)}1` }) }]
  const guard = outboundGuard({ ...plainRequest, history, aboutMe }, undefined, () => ({
    shared: () => [],
    found: () => [],
  }))
  expect(guard('Hello Oslo', 'search')).toEqual(['Oslo'])
})

test('the model and the user are told why nothing was sent', async () => {
  const { primary, working, components, sent } = await ask(
    { aboutMe },
    ['Okafor clinic in Oslo'],
    ['Porto', 'Oslo, Porto'],
  )
  expect(primary.requests.at(-1)?.messages.at(-1)).toMatchObject({
    results: [{ failed: true, content: expect.stringContaining('Not allowed: Okafor, clinic. Call again') }],
  })
  expect(working?.steps?.[0]).toMatchObject({
    query: 'Okafor clinic in Oslo',
    isWithheld: true,
    failure: expect.stringMatching(/^Not sent/),
  })
  expect(components[1]?.props).toEqual({ text: expect.stringMatching(/Porto.*was not sent/) })
  expect(sent).toEqual(['Oslo'])
})

test('a follow-up may use a screen that nothing private went into, a form’s entries, and words that the user allowed', async () => {
  const queries = ['Kindle price', 'Kobo price']
  const sent = async (request: object) => (await ask({ aboutMe, ...request }, queries)).sent
  const suggested = { question: 'Gifts?', screen: screenOf('text', { text: 'A Kindle' }) }
  expect(await sent({ history: [suggested] })).toEqual(['Kindle price'])
  expect(await sent({ history: [{ ...suggested, private: true }] })).toEqual([])

  const fields = [{ label: 'Gift' }, { label: 'Other', choices: ['Kobo', 'Book'] }]
  const answers = Object.fromEntries(labelKeys(fields).map((key, i) => [key, ['Kindle', 'Kobo'][i]]))
  const form = { question: 'Gifts?', screen: screenOf('form', { fields }), state: { c1: { answers } }, private: true }
  expect(await sent({ history: [form], question: 'Gift: Kindle, Kobo', fromButton: true })).toEqual(['Kindle price'])

  const pressed = { question: 'Look up “Kobo”', fromButton: true }
  expect(await sent(pressed)).toEqual([])
  expect(await sent({ ...pressed, mayLookUp: true })).toEqual(['Kobo price'])
  expect(await sent({ history: [{ ...pressed, mayLookUp: true }] })).toEqual(['Kobo price'])
})

test('a result’s words may be searched for, unless they are in the private data too', async () => {
  const sent: string[] = []
  const searching = (...all: string[]) => ({
    toolCalls: all.map((query) => ({ name: 'search', arguments: { query } })),
  })
  const primary = fakeProvider(searching('Sony', 'Bose'), searching('Bose price', 'Dr Okafor'), { reply: { ui: [] } })
  const search = { name: 'Index', find: async (query: string) => (sent.push(query), results) }
  await runAnswer({ primary, search }, { question, aboutMe })
  expect(sent).toEqual(['Sony', 'Bose price'])
})

test('a forecast that was shown can be shown again', async () => {
  const history = [
    { question: 'Rain?', screen: screenOf('weather', { place: 'Porto', days: [] }, 'forecast'), private: true },
  ]
  expect((await ask({ history }, [], ['Porto'])).sent).toEqual(['Porto'])
})

test('the words of a tapped event make a turn private, also when its week is empty', async () => {
  const ui = [{ text: 'Rest.' }, { button: 'More', url: 'https://example.com/?q=Okafor' }]
  const tapped = { question: `Tell me about ${secret}`, calendar: { status: 'empty' } }
  const shown = async (request) => (await runAnswer({ primary: fakeProvider({ reply: { ui } }) }, request)).components
  expect([(await shown(tapped)).length, (await shown({ ...tapped, fromButton: true })).length]).toEqual([2, 1])
})
