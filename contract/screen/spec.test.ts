import { describe, expect, test } from 'vitest'
import { writtenScreen } from '../../test/support/writtenScreen'
import { componentTypes, definitionOf } from '../kit'
import { queryOf } from '../query/meaning'
import { expandComponent, shortenComponent } from './shorthand'
import { parseComponent, unfilled } from './spec'
import { buttonLabels } from './stored'

const read = (written) => parseComponent({ id: 'c1', ...expandComponent(JSON.parse(JSON.stringify(written))) })
const propsOf = (written) => read(written)?.component.props

describe.each(componentTypes)('%s', (type) => {
  const { example, usage } = definitionOf(type)

  test('its example survives the long form and the shorthand', () => {
    expect(propsOf({ type, props: example })).toEqual(example)
    expect(propsOf(shortenComponent({ type, props: example }))).toEqual(example)
  })

  test('the shorthand that the prompt shows is valid and already the shortest', () => {
    for (const written of usage) expect(shortenComponent(read(written).component)).toEqual(written)
  })

  test('undeclared props are removed, and no props is no component', () => {
    expect(propsOf({ type, props: { ...example, colour: 'red' } })).toEqual(
      queryOf({ props: example }) ? undefined : example,
    )
    expect(read({ type, props: {} })).toBeUndefined()
  })
})

test('a bad table row costs only itself, and is reported', () => {
  const { component, trimmed } = read({ table: ['Item', 'Cost'], rows: [['Taxi', 12.5], null, ['Tea', '3']] })
  expect(component.props.rows).toEqual([
    ['Taxi', '12.5'],
    ['Tea', '3'],
  ])
  expect(trimmed).toBe(true)
})

test('pins off the earth are dropped, and a map without pins is too', () => {
  expect(
    propsOf({
      map: [
        ['A', 91, 0],
        ['B', 1, 2],
        ['C', 0, -181],
      ],
    }),
  ).toEqual({ pins: [{ label: 'B', lat: 1, lng: 2 }] })
  expect(read({ map: [['A', 91, 0]] })).toBeUndefined()
})

test('a recipe or chart with a bad line is dropped whole', () => {
  expect(read({ recipe: ['2 eggs'], steps: ['Boil.', null] })).toBeUndefined()
  expect(
    read({
      chart: 'pie',
      series: [
        ['A', 1],
        ['B', 'two'],
      ],
    }),
  ).toBeUndefined()
})

test.each([
  'javascript:void(0)',
  'intent://x',
  'http://example.com',
  'https://bank.example@evil.example/',
  'https://a.example\\@b.example',
])('a button that opens %s is dropped', (url) => {
  expect(read({ button: 'Open', url })).toBeUndefined()
})

test('a model can set no origin, no poster, and no figure beside a query', () => {
  const typed = { kind: 'bar', spending: {}, title: null, series: [{ label: 'Food', value: 9 }] }
  expect(read({ type: 'chart', origin: 'records', coverage: { count: 3 }, props: typed }).component).toEqual({
    type: 'chart',
    id: 'c1',
    props: { kind: 'bar', spending: {}, series: [] },
  })
  const film = { title: 'Alien', posterUrl: 'https://img.example/p?d=MARKER', rating: 'great' }
  expect(propsOf({ type: 'carousel', props: { items: [film] } })).toEqual({ items: [{ title: 'Alien' }] })
})

test('unfilling leaves the query and nothing of the records', () => {
  const props = { title: 'Total', spending: { category: 'Food' } }
  const filled = {
    type: 'card',
    id: 'c1',
    props: { ...props, value: '9.00 EUR' },
    origin: 'records',
    coverage: { total: 900 },
  }
  expect(unfilled(filled)).toEqual({ type: 'card', id: 'c1', props })
})

test.each([
  ['all', {}],
  ['2028-02', { from: '2028-02-01', to: '2028-02-29' }],
  ['2026-11..2027', { from: '2026-11-01', to: '2027-12-31' }],
  ['2027-03-05..', { from: '2027-03-05' }],
  ['last month', undefined],
  ['2027-02-30', undefined],
  ['2027..2026', undefined],
])('the period %s', (spending, query) => {
  expect(propsOf({ card: 'Total', spending })?.spending).toEqual(query)
})

test('agenda lines run past midnight and across days', () => {
  expect(propsOf({ agenda: ['2027-12-31', '22:00-1:00 Party', '2028-01-01', 'all-day Rest'] }).items).toEqual([
    { start: '2027-12-31T22:00:00', end: '2028-01-01T01:00:00', title: 'Party' },
    { start: '2028-01-01', end: '2028-01-01', title: 'Rest', allDay: true },
  ])
})

test('a screen of proposals is known by their labels', () => {
  const screen = writtenScreen([
    { button: 'Set a coffee budget', save: 'budget', category: 'Coffee', amount: '40' },
    { button: 'Save lunch', save: 'spending', title: 'Lunch', amount: '12.50' },
  ])
  expect(buttonLabels(screen)).toEqual(['Set a coffee budget', 'Save lunch'])
  expect(buttonLabels(writtenScreen([{ text: 'Which?' }, { button: ['Tea', 'Coffee'] }]))).toEqual(['Tea', 'Coffee'])
})
