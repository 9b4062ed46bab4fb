import { parseInline, replaceCitations } from '@va/contract/markup/inline'
import { plainText } from '@va/contract/markup/plainText'
import { applyEdit } from '@va/contract/screen/edit/applyEdit'
import { withWords } from '@va/contract/screen/parts'
import { componentToText } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { setTimeout } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { fakeProvider } from '../../../test/support/fakeProvider'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { runAnswer } from '../../../test/support/runAnswer'
import { uncitedDraft } from './markup'

const address = (name: string) => `https://example.com/${name}`
/** Each word of a query is a result. The longer the query, the later they come. */
const search = {
  name: 'Search',
  find: (query: string) =>
    setTimeout(
      query.length,
      query.split(' ').map((title) => ({ title, url: address(title), snippet: '' })),
    ),
}
const readers = {
  fetchPage: async () => ({ format: 'text' as const, bytes: new Uint8Array() }),
  extractText: async () => ({ unit: 'character' as const, total: 2, title: 'page', parts: ['Hi'], scanned: [] }),
}
const searching = (...queries: string[]) => ({
  toolCalls: queries.map((query) => ({ name: 'search', arguments: { query } })),
})

async function ask(reply: object, rounds: object[] = [searching('a b')], request = {}) {
  const primary = fakeProvider(...rounds, { reply })
  return { primary, ...(await runAnswer({ primary, search, ...readers }, { can: ['markup'], ...request })) }
}
const cited = (component) => component.sources?.map(({ number, title }) => `${number} ${title}`)

test('a source keeps its number across calls, rounds and pages, and the model is shown it', async () => {
  const reading = { toolCalls: [{ name: 'read_page', arguments: { url: address('page') } }] }
  const rounds = [searching('long slow', 'c'), searching('slow d'), reading]
  const reply = { ui: [{ text: 'One. [3] Two [2, 5]. None. [9]' }] }
  const { components, primary } = await ask(reply, rounds, { question: address('page') })
  const shown = JSON.stringify(primary.requests.at(-1)).matchAll(/source\W+(\d)\W+(?:title|name)\W+(\w+)/g)
  expect([...shown].map(([, n, title]) => n! + title)).toEqual(['1long', '2slow', '3c', '2slow', '4d', '5page'])
  expect(components[0]).toMatchObject({ marked: true, props: { text: 'One. [3] Two [2][5]. None.' } })
  expect(cited(components[0])).toEqual(['3 c', '2 slow', '5 page'])
  expect(componentToText(components[0]!)).toBe('One. Two. None.')
  expect(plainText('Two [2][5].', { ...components[0], aloud: true })).toBe('Two (source 2, 5).')
})

test.each([
  { text: 'Use a[1], m[1][9], f(x)[2], `x [9]`, $x [9]$ and [your name].' },
  { text: 'It returns [1, 2], on [0, 1], where x = [9] and y = [[1], [2]].' },
  { text: 'Run:\n```\necho [9]\n\necho [1]\n```' },
  { draft: 'As shown [1] and elsewhere [9], dear [Name].' },
  { code: 'echo [1] [9]' },
  { type: 'text', props: { text: 'As shown [1] and elsewhere [9].' } },
])('%j is left alone', async (written) => {
  const [component] = (await ask({ ui: [written] })).components
  expect(JSON.stringify(component?.props)).toContain(JSON.stringify(written.props?.text ?? Object.values(written)[0]))
  expect(component?.sources).toBeUndefined()
})

test('with parts, words come with the marks that they will keep, and with no other', async () => {
  const text = 'It is **very tall** [2][9]. See a[1], and this. [1, 2] None. [9] The end. '
  const primary = fakeProvider(searching('a b'), { chunks: [...`{"ui":[{"text":"${text}`, '"}]}'] })
  const { events, components } = await runAnswer({ primary, search }, { can: ['markup', 'parts'] })
  const drawn = events.filter(({ type }) => type === 'draft').reduce(withWords, { type: 'text', props: { text: '' } })
  expect(components[0].props.text).toBe('It is **very tall** [2]. See a[1], and this. [1][2] None. The end. ')
  expect(drawn.props.text.replaceAll('\u200B', '')).toBe('It is **very tall** [2]. See a[1], and this. [1][2] None.')
  expect(cited(drawn)).toEqual(['2 b', '1 a'])
})

test('a citation may touch a figure', async () => {
  const [component] = (await ask({ ui: [{ text: 'It opened in 1238[1] and costs €19.50[9], unlike x2[1].' }] }))
    .components
  expect(component?.sources).toMatchObject([{ number: 1 }])
  expect(componentToText(component!)).toBe('It opened in 1238 and costs €19.50, unlike x2[1].')
})

test('with nothing looked up, a made-up citation goes and a list of numbers stays', async () => {
  const { components } = await ask({ ui: [{ text: 'It is tall [1]. Sort [3, 1, 2]. Add [4] to it. [2]' }] }, [])
  expect(components[0]?.props).toEqual({ text: 'It is tall. Sort [3, 1, 2]. Add [4] to it.' })
})

test('labels and the released app get clean words, and a source that echoes a record gets no mark', async () => {
  const ui = [{ text: 'Tall [1].' }, { button: ['More on this [1]'] }]
  expect((await ask({ ui })).components[1]?.props).toMatchObject({ label: 'More on this' })
  const items = [{ kind: 'note', title: 'zebra', date: '2027-03-01' }]
  for (const request of [{ can: undefined }, { records: { status: 'included', items } }])
    expect((await ask({ ui }, [searching('zebra')], request)).components[0]?.props).toEqual({ text: 'Tall.' })
})

test('an edit keeps each earlier mark’s source, and gives its own a free number', async () => {
  const { components } = await ask({ ui: [{ list: ['Opens at 9. [1]', 'Costs 5. [2]'] }] })
  const screen = { version: 1 as const, title: '', components }
  const request = { history: [{ question: 'When?', screen }] }
  const [added] = (await ask({ edit: [{ id: 'c1', add: ['Shut in May. [1]'] }] }, [searching('new')], request))
    .components
  expect(added?.props).toMatchObject({ items: ['Opens at 9. [1]', 'Costs 5. [2]', 'Shut in May. [3]'] })
  expect(cited(added)).toEqual(['1 a', '2 b', '3 new'])

  const steps = [{ id: 'c1', find: 'Costs', put: ['Five euros. [2]'] }]
  const { sources } = components[0]!
  expect((await ask({ edit: steps }, [], request)).components).toMatchObject([{ sources }])
  expect(await applyEdit(screen, { steps })).toMatchObject({ screen: { components: [{ marked: true, sources }] } })
})

test('a text that is being written shows no citation, however it is cut', () => {
  const text = 'It is tall [1]. See a[1] too. [2][9] The end.'
  for (let size = 1; size < text.length; size++)
    expect(
      text
        .match(new RegExp(`.{1,${size}}`, 'g'))!
        .map(uncitedDraft())
        .join(''),
    ).toBe('It is tall. See a[1] too. The end.')
})

test('reading citations loses no character', () => {
  const texts = fc.string({ unit: fc.constantFrom('[', ']', '[1]', '2', ' ', 'a', '.', ',', '-', '^', '\n') })
  const isWhole = (text: string) =>
    replaceCitations(text, (each) => each.text) === text &&
    parseInline(text)
      .map((span) => span.text)
      .join('') === text
  fc.assert(fc.property(texts, isWhole), propertyRuns(500))
})
