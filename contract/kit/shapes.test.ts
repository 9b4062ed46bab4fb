import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../test/support/propertyRuns'
import { expandComponent, shortenComponent } from '../screen/shorthand'
import { componentToText, parseComponent } from '../screen/spec'
import { alignRows, isSame } from './comparison'

const overWire = (value) => JSON.parse(JSON.stringify(value))
const parse = (written) => parseComponent({ ...expandComponent(overWire(written)), id: 'c1' })
const read = (written) => parse(written)?.component

const forms = [
  [{ list: ['Passport', 'Charger'] }, '• Passport\n• Charger'],
  [{ list: ['Wash', 'Dry'], as: 'checklist', ordered: true }, '1. Wash\n2. Dry'],
  [{ list: [['Sleep', 'Eight hours.', 'moon'], 'Walk', ['Eat', '', 'apple']] }, '• Sleep: Eight hours.\n• Walk\n• Eat'],
  [
    { list: [['Emma', 'A comedy.', 'Austen']], as: 'ranked', start: 13, title: 'More' },
    'More\n13. Emma (Austen): A comedy.',
  ],
  [
    {
      list: [
        ['1969', 'Apollo 11', 'It lands.'],
        ['1972', 'Apollo 17'],
      ],
      as: 'timeline',
    },
    '• 1969 – Apollo 11: It lands.\n• 1972 – Apollo 17',
  ],
  [{ list: 'plans' }, ''],
  [{ list: 'notes', match: 'wifi' }, ''],
  [
    {
      card: [
        ['Range', '4 m'],
        ['Power', '5 V'],
      ],
      title: 'Sensor',
      body: 'Indoors.',
    },
    'Sensor\nRange: 4 m\nPower: 5 V\nIndoors.',
  ],
  [{ card: 'Stop if', body: 'It hurts.', tone: 'warning' }, 'Stop if\nIt hurts.'],
  [{ comparison: ['A', 'B', 'C'], rows: [['Time', '1 h', '', '3 h']], pick: 'b' }, 'A | B ★ | C\nTime: 1 h | – | 3 h'],
  [
    {
      comparison: ['A', 'B'],
      rows: [
        ['Wi-Fi', null, 'Yes'],
        ['Time', '1 h', '2 h'],
      ],
    },
    'A | B\nWi-Fi: – | Yes\nTime: 1 h | 2 h',
  ],
  [
    {
      map: [
        ['Ribeira', 41.1, -8.6, 'Cafés'],
        ['Foz', 41.2, -8.7],
      ],
      title: 'Porto',
    },
    'Porto\nMap of Ribeira (Cafés), Foz',
  ],
  [{ button: ['Shorter', 'Longer'] }, ''],
  [{ button: ['Yes', 'No'], title: 'Indoors?' }, ''],
]

test.each(forms)('%j comes back as it was written, and copies as clean text', (written, text) => {
  const component = read(written)
  expect(parseComponent(overWire(component))).toStrictEqual({ component, trimmed: false })
  expect(overWire(shortenComponent(component))).toEqual(written)
  expect(componentToText(component)).toBe(text)
})

test('any list means the same after a trip through its shorthand', () => {
  const cell = fc.oneof(fc.constantFrom('', ' ', null, 0, 'moon'), fc.string())
  const list = fc.record(
    {
      list: fc.array(fc.oneof(cell, fc.array(cell, { maxLength: 4 }))),
      as: fc.constantFrom('points', 'steps', 'ranked', 'timeline', 'checklist', 'grid'),
      ordered: fc.boolean(),
      start: fc.integer({ min: -1, max: 3 }),
    },
    { requiredKeys: ['list'] },
  )
  fc.assert(
    fc.property(list.map(read).filter(Boolean), (component) => {
      expect(read(shortenComponent(component))).toEqual(component)
    }),
    propertyRuns(),
  )
})

test('a list ticks, having no shape, only as a checklist, as plans or in the long form', () => {
  const items = ['Tea']
  expect(read({ list: items, as: 'checklist' }).props).toEqual({ items })
  expect(read({ type: 'list', props: { items } }).props).toEqual({ items })
  expect(read({ list: 'plans' }).props).toEqual({ items: [], records: { kind: 'plan' } })
  expect(read({ list: items }).props).toEqual({ items, as: 'points' })
  expect(read({ list: items, ordered: true }).props).toEqual({ items, as: 'steps', ordered: true })
})

test('an app that reads only the first props gets the whole meaning, or nothing', () => {
  expect(read({ list: [['Emma', 'A comedy.']], as: 'ranked', start: 13 }).props).toMatchObject({
    items: ['Emma: A comedy.'],
    ordered: false,
  })
  expect(
    read({
      card: [
        ['Range', '4 m'],
        ['Power', 5],
      ],
    }).props,
  ).toMatchObject({ title: 'Range: 4 m\nPower: 5' })
  expect(read({ button: ['A', 'B'] }).props).toMatchObject({ label: 'A', action: 'ask', payload: 'A' })
  expect(read({ button: ['A', 'B'], title: 'Which?' }).props).toMatchObject({ action: 'choose' })
  expect(read({ comparison: ['A', 'B', 'C'], rows: [['x', 1, 2, 3]] }).props).not.toHaveProperty('left')
})

test('a bad option or item costs only itself', () => {
  expect(read({ card: 'Note', tone: 'loud' }).props).toEqual({ title: 'Note' })
  expect(read({ list: ['Tea'], as: 'grid', start: 'next' }).props).toEqual({ items: ['Tea'], as: 'points' })
  for (const written of [{ list: ['Tea', [], [{}]] }, { card: [['A', '1'], ['B']] }, { button: ['A', {}, ''] }])
    expect(parse(written).trimmed).toBe(true)
})

test.each([
  { card: [['Coffee', '12 EUR']], spending: '2027' },
  { comparison: ['A', 'B', 'C'], rows: [['Time', '1 h', '2 h']] },
  { comparison: ['A'], rows: [['Time', '1 h']] },
  { button: ['A', 'B'], url: 'https://example.com/' },
  { button: [] },
  { card: [] },
])('%j would mislead or show nothing, and is refused', (written) => {
  expect(read(written)).toBeUndefined()
})

test.each([
  ['100 MB/s', '100 Mb/s', false],
  ['Mbps', 'MBps', false],
  ['5 mW', '5 MW', false],
  ['Yes', null, false],
  ['Yes', ' yes', true],
  ['No', 'no', true],
])('in a comparison, %s and %s are the same: %s', (left, right, same) => {
  const { props } = read({ comparison: ['A', 'B'], rows: [['Row', left, right]] })
  expect(alignRows(props as never).map(isSame)).toEqual([same])
})

test('true and false in a cell are a tick and a cross', () => {
  const rows = [['Wi-Fi', true, false]]
  expect(read({ table: ['', 'Train', 'Bus'], rows }).props.rows).toEqual([['Wi-Fi', '✓', '✗']])
  expect(alignRows(read({ comparison: ['Train', 'Bus'], rows }).props)).toEqual([{ key: 'Wi-Fi', values: ['✓', '✗'] }])
})
