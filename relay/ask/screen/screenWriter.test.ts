import { componentTypes, definitionOf } from '@va/contract/kit'
import { toShorthand } from '@va/contract/screen/shorthand'
import { parseComponent, parseScreen } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { readdirSync, readFileSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'
import { describe, expect, test } from 'vitest'
import { plainRequest } from '../../../test/support/plainRequest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { screenOf } from '../../../test/support/runAnswer'
import { createToolbox } from '../../tools/toolbox'
import { componentBuilder } from './componentBuilder'
import { screenWriter } from './screenWriter'

const toolbox = createToolbox({}, plainRequest, new AbortController().signal)
const build = componentBuilder(plainRequest, toolbox, { resolve: (items) => items })

function open() {
  const events = [{ type: 'start' }]
  const emit = (event) => events.push(event)
  return { events, ...screenWriter(build, { emit, restart: () => emit({ type: 'start' }) }) }
}

async function read(chunks) {
  const writer = open()
  for (const chunk of [chunks].flat()) writer.write(chunk)
  const { dropped, unfinished } = await writer.finish()
  const { title, components } = screenOf(writer.events)
  return { title, components, dropped, unfinished }
}

const textsOf = ({ components, dropped }) => [components.map(({ props }) => props.text), dropped]

const folder = new URL('../../../bench/screens/', import.meta.url)
const screens = readdirSync(folder)
  .filter((file) => /^\d/.test(file))
  .map((file) => JSON.parse(readFileSync(new URL(file, folder), 'utf8')))
const usage = { title: 'Every use', ui: componentTypes.flatMap((type) => definitionOf(type).usage) }
const longUsage = { title: 'Every use', components: (await read(JSON.stringify(usage))).components }
const reversed = (value) =>
  JSON.parse(JSON.stringify(value), (_, each) =>
    each?.constructor === Object ? Object.fromEntries(Object.entries(each).reverse()) : each,
  )
const documents = [
  ...screens.flatMap((screen) => [screen, JSON.parse(toShorthand(parseScreen(screen)))]),
  usage,
  longUsage,
]
const replies = documents.flatMap((each) => [
  JSON.stringify(each),
  `Here is {your} "screen:\n\`\`\`json\n${JSON.stringify(each, null, 2)}\n\`\`\`\nOr write {"text":"no"}.`,
  JSON.stringify(reversed(each)),
])

describe('one slip of a bracket', () => {
  const outsideStrings = (reply) => {
    const [from, to] = [reply.search(/\{\s*"/), reply.includes('```') ? reply.lastIndexOf('\n```') : reply.length]
    const tokens = [...reply.slice(from, to).matchAll(/"(?:[^"\\]|\\.)*"|\S/g)]
    return tokens.map(({ index }) => from + index)
  }
  const content = ({ components }) => components.map(({ type, props }) => JSON.stringify({ type, props }))

  async function expectContained(whole, damaged) {
    const screen = await read(damaged)
    const kept = content(screen)
    const lost = whole.findIndex((component, i) => component !== kept[i])
    const expected = { kept: lost < 0 ? whole : whole.toSpliced(lost, 1), dropped: lost < 0 ? 0 : 1, unfinished: false }
    const actual = { kept, dropped: screen.dropped, unfinished: screen.unfinished }
    if (!isDeepStrictEqual(actual, expected)) expect(actual, damaged).toEqual(expected)
  }

  test('deleting or doubling any bracket costs at most its component, which is counted', async () => {
    let slips = 0
    for (const reply of replies) {
      const whole = content(await read(reply))
      for (const at of outsideStrings(reply).filter((index) => '{}[]'.includes(reply[index]))) {
        await expectContained(whole, reply.slice(0, at) + reply.slice(at + 1))
        await expectContained(whole, reply.slice(0, at + 1) + reply.slice(at))
        slips += 2
      }
    }
    expect(slips).toBeGreaterThan(4000)
  })

  test('so does any bracket, put anywhere', async () => {
    const slip = [fc.nat(replies.length - 1), fc.nat(), fc.constantFrom(...'{}[]')]
    await fc.assert(
      fc.asyncProperty(...slip, async (which, where, bracket) => {
        const reply = replies[which]
        const places = outsideStrings(reply)
        const at = places[where % places.length]
        await expectContained(content(await read(reply)), reply.slice(0, at) + bracket + reply.slice(at))
      }),
      propertyRuns(500),
    )
  })

  test('a component that an extra brace closed early is taken back', async () => {
    const reply = '{"title":"T","ui":[{"text":"a"},{"card":"Coffee","spending":"2027"},"match":"coffee"},{"text":"b"}]}'
    expect(await read(reply)).toMatchObject({
      title: 'T',
      components: [{ type: 'text' }, { type: 'text' }],
      dropped: 1,
    })
  })
})

test('both forms give the same screen in any key order, fenced, indented or among prose', async () => {
  for (const [i, document] of documents.entries()) {
    const [plain, fenced, backwards] = await Promise.all(replies.slice(i * 3, i * 3 + 3).map(read))
    expect(plain).toMatchObject({ title: document.title, dropped: 0 })
    expect(plain.components).toHaveLength((document.ui ?? document.components).length)
    expect(fenced).toEqual(plain)
    // A record's draft keeps the order of its keys.
    const unordered = ({ components }) => components.filter(({ props }) => props.action !== 'saveRecord')
    expect([backwards.title, unordered(backwards)]).toEqual([plain.title, unordered(plain)])
  }
})

test('a reply, whole or damaged, gives the same screen however it is chunked', async () => {
  const noise = fc.constantFrom('', ...'{}[]",:\\ 1x😀', '"ui":', '"title":', '\\u00', 'null')
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), noise), { maxLength: 4 })
  const sizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 })
  await fc.assert(
    fc.asyncProperty(fc.nat(replies.length - 1), edits, sizes, async (which, changes, lengths) => {
      const reply = changes.reduce(
        (text, [at, cut, put]) => text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut),
        replies[which],
      )
      const chunks = []
      for (let at = 0; at < reply.length;) chunks.push(reply.slice(at, (at += lengths[chunks.length % lengths.length])))
      expect(await read(chunks)).toEqual(await read(reply))
    }),
    propertyRuns(300),
  )
})

test('whatever shorthand is written, what is sent is valid and can be written again', async () => {
  const keys = [...new Set([...usage.ui, ...longUsage.components.map(({ props }) => props)].flatMap(Object.keys))]
  const values = fc.oneof(fc.jsonValue({ maxDepth: 3 }), fc.constantFrom('@x', ...usage.ui.flatMap(Object.values)))
  const changes = fc.dictionary(fc.constantFrom(...keys, 'type', 'props', 'id', '__proto__'), values, { maxKeys: 3 })
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...usage.ui), changes, async (written, changed) => {
      const { components, dropped } = await read(JSON.stringify({ ui: [{ ...written, ...changed }] }))
      expect(components.length + dropped).toBeGreaterThan(0)
      for (const component of components) expect(parseComponent(component)).toEqual({ component, trimmed: false })
      const again = await read(toShorthand({ title: '', components }))
      expect(again.components.map(({ type }) => type)).toEqual(components.map(({ type }) => type))
    }),
    propertyRuns(500),
  )
})

test('a component is sent at its closing brace, and a figure never before', () => {
  const { write, events } = open()
  write('{"title":"T","ui":[{"chart":"bar","series":[{"label":"A","value":9')
  expect(events.slice(1)).toEqual([{ type: 'title', title: 'T' }])
  write('5}]}')
  expect(events.at(-1).component.props.series).toEqual([{ label: 'A', value: 95 }])
})

test.each([
  ['an unknown type', '{"ui":[{"video":"x"},{"type":"video","props":{"text":"x"}},{"text":"a"}]}', ['a'], 2],
  ['values that are not objects', '{"ui":[null,{"text":"a"},"b",{"text":"c"},7]}', ['a', 'c'], 3],
  ['an empty object', '{"ui":[{},{"text":"a"}]}', ['a'], 1],
  ['an unescaped quote', '{"ui":[{"text":"a 5" nail"},{"text":"b"}]}', ['b'], 1],
  ['a space in a number', '{"ui":[{"chart":"bar","series":[["A",1 200]]},{"text":"b"}]}', ['b'], 1],
  [
    'a brace in a number',
    '{"ui":[{"value":1}2.5,"card":"a"},{"text":"b"},{"card":"a","value":1}2,"body":"c"}]}',
    ['b'],
    2,
  ],
  ['a missing comma between components', '{"ui":[{"text":"a"}{"text":"b"},]}', ['a', 'b'], 0],
  ['a stop in mid-component', '{"ui":[{"text":"a"},{"recipe":["1 egg"],"steps":["Boil."', ['a'], 1],
  ['brackets in text', '{"ui":[{"text":"}],{\\"text\\":\\"\\\\"}]}', ['}],{"text":"\\'], 0],
  ['prose that names the list', 'I fill "ui": as in {"ui":[...]} so: {"ui":[{"text":"a"}]}', ['a'], 0],
  ['a second copy', '{"ui":[{"text":"a"}]}\n{"ui":[{"text":"b"}]}', ['a'], 0],
  ['other lists', '{"x":[{"text":"n"}],"ui":[{"text":"a"}],"y":[{"text":"n"},{"text":"n"}]}', ['a'], 0],
  ['deep nesting', `{"ui":[{"text":"a","x":${'['.repeat(5e4)}${']'.repeat(5e4)}},{"text":"b"}]}`, ['b'], 1],
])('%s', async (_, reply, texts, dropped) => {
  expect(textsOf(await read(reply))).toEqual([texts, dropped])
})

test('the first 40 valid components are kept, and trimmed ones are counted', async () => {
  const table = { table: ['Item', 'Cost'], rows: [['Taxi', 12.5], null] }
  const ui = [{ text: '' }, table, ...Array.from({ length: 44 }, (_, i) => ({ text: `n${i}` }))]
  const { components, dropped } = await read(JSON.stringify({ ui }))
  expect([components.length, components.at(-1).props.text, dropped]).toEqual([40, 'n38', 7])
})

test('ids are kept where usable, and otherwise made unique', async () => {
  const components = ['c2', undefined, 'c2', 7, '__proto__'].map((id) => ({ type: 'text', id, props: { text: 'a' } }))
  const screen = await read(JSON.stringify({ components }))
  expect(screen.components.map(({ id }) => id)).toEqual(['c2', 'c3', 'c4', '7', 'c5'])
})

test('a quarter of a megabyte arrives whole, one character at a time', async () => {
  const text = 'Some "words" é\n'.repeat(14_000)
  expect(textsOf(await read([...JSON.stringify({ ui: [{ text }] })]))).toEqual([[text], 0])
})

describe('drafts', () => {
  function draftsOf(reply) {
    const { write, events } = open()
    reply.split('').forEach(write)
    return events.filter(({ index }) => index !== undefined).map(({ index, text }) => (text ? [index, text] : index))
  }

  test.each(['{"text":', '{"id":"a","type":"text","props":{"text":'])('of %s hold whole words and figures', (start) => {
    expect(draftsOf(`{"ui":[${start}"Caf\\u00e9 \\ud83d\\ude00 😀\\ncosts 1 200.50 EUR or 9`)).toEqual(
      ['Café ', '😀 ', '😀\n', 'costs ', '1 200.50 EUR ', 'or '].map((words) => [0, words]),
    )
  })

  test('come a clause at a time where there are no spaces', () => {
    expect(draftsOf('{"ui":[{"text":"はい、冷凍できます。約3')).toEqual([
      [0, 'はい、'],
      [0, '冷凍できます。'],
    ])
  })

  test('of a dropped component lend their index to no other', () => {
    expect(draftsOf('{"ui":[{"text":"one two"]},{"text":"three four"},{"card":"five six"}]}')).toEqual([
      [0, 'one '],
      [1, 'three '],
      1,
      2,
    ])
  })
})

test('a chart waits for the calculator whose names it uses, and is lost if none comes', async () => {
  const chart = '{"ui":[{"chart":"line","curves":[["y","twice*x"]],"x":[0,"a"]},{"text":"b"}'
  const writer = open()
  writer.write(chart)
  expect(screenOf(writer.events).components).toMatchObject([{ type: 'text' }])
  writer.write(',{"calculator":[["a","A",2]],"out":[["twice","Twice","2*a"]]}]}')
  expect(await writer.finish()).toMatchObject({ components: 3, dropped: 0 })
  expect(screenOf(writer.events).components.map(({ type }) => type)).toEqual(['chart', 'text', 'calculator'])
  expect(textsOf(await read(`${chart}]}`))).toEqual([['b'], 1])
})
