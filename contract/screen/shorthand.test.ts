import { expect, test } from 'vitest'
import { expandComponent, toShorthand } from './shorthand'
import { parseComponent } from './spec'

const side = (title, ...keys) => ({ title, rows: keys.map((key) => ({ key, value: `${title} ${key}` })) })
const event = (start, end, title) => ({ items: [{ start: `2027-03-20T${start}`, end: `2027-03-20T${end}`, title }] })
const draft = (fields) => ({ label: 'Save', action: 'saveRecord', payload: JSON.stringify(fields) })

test.each([
  ['carousel', { items: [{ title: 'Summer (1993)' }] }],
  ['weather', { place: 'Oslo', days: [{ date: '2027-03-20', highC: 3, lowC: -1, summary: 'Snow', rainChance: 80 }] }],
  ['comparison', { left: side('Train', 'Time', 'Cost'), right: side('Bus', 'cost', 'Time') }],
  ['agenda', event('10:00:00', '09:00:00', 'A flight west')],
  ['agenda', event('10:00:00', '11:00:00', '')],
  ['button', draft({ kind: 'note', title: 'Menu', url: 'https://example.com/' })],
  ['button', draft({ kind: 'note', title: 'Menu', type: 'text' })],
])('a %s that the shorthand has no words for still comes back the same: %j', (type, props) => {
  const component = { type, id: 'c1', props }
  const [written] = JSON.parse(toShorthand({ version: 1, title: 'T', components: [component] })).ui
  expect(parseComponent({ ...expandComponent(written), id: 'c1' }).component).toEqual(component)
})

test.each([
  { chart: 'bar', spending: '2027', kind: 'income' },
  { chart: { kind: 'bar', spending: '2027' }, spending: '2026' },
  { agenda: 'calendar', calendar: 'Work' },
  { list: 'notes', records: 'wifi' },
  { tracker: 'Weight', measurements: 'kg' },
])('%j is not answered without the key that its head overwrites', (written) => {
  expect(expandComponent(written)).toBeUndefined()
})

test('a key that only repeats the head costs nothing', () => {
  expect(expandComponent({ chart: 'bar', spending: '2027', kind: 'bar' }).props.kind).toBe('bar')
})
