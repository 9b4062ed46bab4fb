import { withoutMarkup } from '@va/contract/markup/component'
import { cellsOf } from '@va/contract/screen/edit/part'
import { withPart, withWords } from '@va/contract/screen/parts'
import { parsePart } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { eventually } from '../../../test/support/eventually'
import { fakeProvider, gate } from '../../../test/support/fakeProvider'
import { mutationsOf, propertyRuns } from '../../../test/support/propertyRuns'
import { runAnswer } from '../../../test/support/runAnswer'

const can = ['markup', 'parts']
const inPieces = (text, size = 1) => text.match(new RegExp(`[^]{1,${size}}`, 'gu'))
const stream = (ui, size?, request = { can }) =>
  runAnswer({ primary: fakeProvider({ chunks: inPieces(JSON.stringify({ ui }), size) }) }, request)

/** Each state of a component that an app would draw before it is whole. */
function statesIn(events) {
  const open = new Map()
  return JSON.parse(JSON.stringify(events)).flatMap((event) => {
    const { index, type } = event
    const { soFar = { type: 'text', props: { text: '' } }, isOpen } = open.get(index) ?? {}
    if (type === 'draft') open.set(index, { soFar: withWords(soFar, event), isOpen: true })
    else if (type !== 'part') return []
    else open.set(index, { soFar: withPart(soFar, parsePart(event.component).component, isOpen), isOpen: event.open })
    return { index, ...open.get(index).soFar }
  })
}

const shown = async (written) => statesIn((await stream([written])).events).map((each) => withoutMarkup(each).props)

test('each item is shown as it closes, and a bad one never', async () => {
  const rows = [
    ['Rent', '1,250.00'],
    ['Too', 'many', 'cells'],
    ['Tea', 3],
  ]
  expect((await shown({ table: ['What', 'EUR'], rows })).map((each) => each.rows)).toEqual([
    [rows[0]],
    [rows[0], ['Tea', '3']],
  ])
  expect(await shown({ servings: 2, recipe: ['{2} eggs'], steps: ['Boil for {7 min|7}.'] })).toMatchObject([
    { servings: 2, ingredients: ['2 eggs'], steps: [] },
    { ingredients: ['2 eggs'], steps: ['Boil for 7 min.'], marks: { ingredients: ['{2} eggs'] } },
  ])
  expect((await shown({ agenda: ['2027-03-20', '09:00 Run', '13:00 Lunch'] })).at(-1).items).toMatchObject([
    { start: '2027-03-20T09:00:00' },
    { start: '2027-03-20T13:00:00' },
  ])
})

test('a draft comes in whole figures, past its first line in whole words, and code in whole lines', async () => {
  const text = 'Pay **1 250,00 € by** Wednesday morning, please'
  const drafts = await shown({ draft: [['Firm', text, 'Blunt'], 'Pay up, Sam'] })
  expect([...new Set(drafts.map(({ versions }) => versions.map(({ text }) => text.trim()).join(' / ')))]).toEqual([
    'Pay 1 250,00 € by',
    ...['W', 'We', 'Wed', 'Wedn', 'Wedne', 'Wednes'].map((begun) => `Pay 1 250,00 € by ${begun}`),
    'Pay 1 250,00 € by Wednesday',
    'Pay 1 250,00 € by Wednesday morning,',
    'Pay 1 250,00 € by Wednesday morning, please',
    'Pay 1 250,00 € by Wednesday morning, please / Pay up, Sam',
  ])
  expect(await shown({ draft: [['Formal', 'Ça va bien', 'Any time']] })).toMatchObject([
    { versions: [{ note: 'Any time' }] },
  ])
  expect(statesIn((await stream([{ draft: [['Done', '• Trained the staff\n• Closed up']] }])).events)[0].marked).toBe(
    true,
  )
  expect(await shown({ code: 'rm -r "$A"/*\necho "\\n$B"\nls' })).toEqual([
    { code: 'rm -r "$A"/*\n' },
    { code: 'rm -r "$A"/*\necho "\\n$B"\n' },
  ])
  expect((await shown({ title: 'Why', text: 'It is cheap' })).at(-1).text).toBe('Why\nIt is cheap')
})

test('key figures, fields and films come one by one, and a quiz opens with its title', async () => {
  const card = [
    ['Range', '395 km'],
    ['Price', '34,990'],
  ]
  const figures = (await shown({ card, body: 'At 20 °C' })).map(
    (it) => it.figures.map(({ value }) => value) + (it.body ?? ''),
  )
  expect(figures).toEqual(['395 km', '395 km,34,990', '395 km,34,990A', '395 km,34,990At', '395 km,34,990At '])
  expect((await shown({ form: ['Age', ['Use', 'Work', 'Games']] })).map(({ fields }) => fields.length)).toEqual([1, 2])
  expect((await shown({ carousel: ['Alien (1979)', 'Up'] })).map(({ items }) => items.length)).toEqual([1, 2])
  expect(await shown({ title: 'Sums', quiz: [['2+2?', '4']] })).toMatchObject([
    { title: 'Sums', questions: [] },
    { title: 'Sums', questions: [{ answer: '4' }] },
  ])
})

test('words are drawn as they will stay: in one run of emphasis, and with their formulas set', async () => {
  const pause = gate()
  const chunks = [...inPieces('{"ui":[{"text":"**Yes, both work:** $x=1$ or $x=2$ will do '), pause, '"}]}']
  const answer = runAnswer({ primary: fakeProvider({ chunks }) }, { can })
  await eventually(() => statesIn(answer.events).at(-1)?.props.text).toMatch(/do $/)
  pause.open()
  const { events, components } = await answer
  expect(statesIn(events).at(-1)).toMatchObject({ props: components[0].props, typeset: components[0].typeset })
})

test.each([
  { card: 'Each month', value: '@pay EUR', body: 'For five years or so' },
  {
    table: ['What', 'EUR'],
    spending: '2027',
    rows: [
      ['Made up', '1'],
      ['Too', '2'],
    ],
  },
  {
    chart: 'pie',
    series: [
      ['A', 1],
      ['B', 2],
    ],
  },
])('nothing is shown early of %j', async (written) => expect(await shown(written)).toEqual([]))

test('steps wait for their formulas, in order, and each outline is sent once', async () => {
  const pause = gate()
  const steps = ['{"ui":[{"math":[["Start","2x=\\frac{7}{2}"]', ',["No formula",""]', ',["Again","x=\\frac{2}{7}"]']
  const answer = runAnswer({ primary: fakeProvider({ chunks: [...steps, pause, ']}]}'] }) }, { can })
  await eventually(() => statesIn(answer.events)).toHaveLength(3)
  pause.open()
  const { events, components } = await answer
  expect(statesIn(events).at(-1)).toMatchObject(components[0])
  expect(events.findLast(({ type }) => type === 'part').component.typeset.shapes).toEqual({})
})

test('a text goes on past a formula or a fence, a paragraph at a time', async () => {
  const pause = gate()
  const text = String.raw`Halve it.\n\nSo $x=\frac{7}{2}$ now.\n\n$$\n\nabla f\n$$\n\n${'```'}\na\n\nb\n${'```'}\n\nThe end`
  const chunks = [...inPieces(`{"ui":[{"title":"Why","text":"${text}`), pause, '"}]}']
  const answer = runAnswer({ primary: fakeProvider({ chunks }) }, { can })
  await eventually(() => answer.events.filter(({ type }) => type === 'part')).toHaveLength(3)
  pause.open()
  const { events, components } = await answer
  const states = statesIn(events).slice(-3)
  expect(states.map(({ props, typeset }) => [props.text.trim().slice(-4), typeset.formulas.length])).toEqual([
    ['now.', 1],
    ['f\n$$', 2],
    ['\n```', 2],
  ])
  expect(`${states[2].props.text}The end`).toBe(components[0].props.text)
})

test('later words go several at a time, and none is kept back when the model pauses', async () => {
  const [pause, words] = [gate(), 'word '.repeat(41)]
  const chunks = [...inPieces(`{"ui":[{"draft":"${words}`), pause, '"}]}']
  const answer = runAnswer({ primary: fakeProvider({ chunks }) }, { can })
  await eventually(() => statesIn(answer.events).at(-1)?.props).toEqual({ versions: [{ text: words }] })
  pause.open()
  expect(statesIn((await answer).events)).toHaveLength(30)
})

test('what came to nothing is taken back', async () => {
  const kinds = ({ events }) => events.filter(({ type }) => type !== 'status').map((it) => it.type + (it.index ?? ''))
  const uneven = {
    comparison: ['A', 'B'],
    rows: [
      ['Cost', 1, 2],
      ['Time', 1],
      ['Size', 1, 2],
    ],
  }
  expect(kinds(await stream([uneven, { card: 'Next' }]))).toEqual(['start', 'part0', 'withdraw0', 'component1', 'done'])

  const retracted = await runAnswer(
    { primary: fakeProvider({ reply: '{"ui":[{"card":"A"},"value":"1"},{"card":"B"}]}' }) },
    { can },
  )
  expect(kinds(retracted).slice(-4)).toEqual(['start', 'withdraw0', 'component1', 'done'])

  const [begun, whole] = ['{"ui":[{"list":["First try",', '{"ui":[{"card":"Second"}]}']
  const again = ['start', 'part0', 'start', 'component0', 'done']
  const primary = fakeProvider({ reply: begun, stop: 'unavailable' })
  expect(kinds(await runAnswer({ primary, alternate: fakeProvider({ reply: whole }) }, { can }))).toEqual(again)
  const reasoned = await runAnswer({ primary: fakeProvider({ chunks: ['Maybe ', begun, '</think>', whole] }) }, { can })
  expect(kinds(reasoned)).toEqual(['start', 'component0', 'done'])
})

const replies = readFileSync(new URL('../../../bench/eval/model-written-replies.txt', import.meta.url), 'utf8').match(
  /^\{.*"ui":.*/gm,
)

test('every model-written reply grows towards what a client without parts gets, and that gets none', async () => {
  const wordsOf = (component) =>
    cellsOf(withoutMarkup(component).props)
      .join(' ')
      .match(/[^\s\u200B:，。]+/g)
  const types = new Set()
  for (const [i, reply] of replies.entries()) {
    const { ui } = JSON.parse(reply)
    const [answer, older] = [await stream(ui, 1 + (i % 9)), await stream(ui, 1 + (i % 9), { can: ['markup'] })]
    expect([answer.components, answer.last]).toEqual([older.components, older.last])
    expect(statesIn(older.events).filter(({ type }) => type !== 'text')).toEqual([])
    for (const {
      index,
      props: { as, ...props },
      ...state
    } of statesIn(answer.events)) {
      const { component } = answer.events.find((event) => event.type === 'component' && event.index === index)
      const whole = wordsOf(component)
      const [begun = '', ...others] = wordsOf({ ...state, props }).filter((word) => !whole.includes(word))
      if (state.type === 'text') continue
      // Only a word of letters may be drawn before its end, and only one.
      expect([begun.match(/\d/), whole.some((word) => word.startsWith(begun)), others]).toEqual([null, true, []])
      types.add(state.type)
    }
  }
  expect(types.size).toBeGreaterThanOrEqual(12)
})

test('a damaged reply ends the same with parts as without, and leaves none of them on the screen', async () => {
  const damaged = mutationsOf(replies, [...'{}[]",:\\$*`', '\\n\\n', 'null', '"type":', '"id":"c1",', '</think>', '😀'])
  const property = fc.asyncProperty(damaged, fc.integer({ min: 1, max: 30 }), async (reply, size) => {
    const [answer, older] = await Promise.all(
      [can, ['markup']].map((can) => runAnswer({ primary: fakeProvider({ chunks: inPieces(reply, size) }) }, { can })),
    )
    expect([answer.components, answer.last]).toEqual([older.components, older.last])
    expect(answer.last.error).not.toBe('internal')
    const events = answer.events.slice(answer.events.findLastIndex(({ type }) => type === 'start'))
    for (const state of statesIn(events))
      if (state.type !== 'text') expect(parsePart(JSON.parse(JSON.stringify(state)))).toBeDefined()
    const endings = new Map(events.map(({ index, type }) => [index, type]))
    if (answer.last.type === 'done' && !answer.last.raw) expect([...endings.values()].join()).not.toMatch(/part|draft/)
  })
  await fc.assert(property, propertyRuns(100))
})

test('the parts of a long table cost about as much as the table', async () => {
  const rows = Array.from({ length: 5000 }, (_, i) => [`Row ${i}`, i])
  const { events, components } = await stream([{ table: ['What', 'EUR'], rows }], 8)
  const parts = events.filter(({ type }) => type === 'part')
  expect(parts.length).toBeLessThan(400)
  expect(JSON.stringify(parts).length / JSON.stringify(components).length).toBeLessThan(1.5)
  expect(statesIn(events).at(-1).props.rows.length).toBeGreaterThan(4900)
})
