import { expect, test } from 'vitest'
import { layOutEarly, layOutLateRow } from './earlyLayout'

const room = { width: 330, measure: (text) => text.length * 8 }
const titles = ['What', 'Why', 'EUR']
const early = layOutEarly(titles, [['Tea', 'For the long wait at the station', '3']], room)

test('the first row leaves room for longer words and figures', () =>
  expect(layOutLateRow(early, titles, ['Wednesday', 'Seven nights', '1,250'], room)).toBe(early))

test('a later row that would break a word or figure borrows room, or becomes a block', () => {
  const { columns } = layOutLateRow(early, titles, ['Flat', 'To keep', '1,250,000.00'], room)
  expect(columns[2].width).toBeCloseTo(96)
  expect(columns.reduce((sum, { width }) => sum + width, 2 * early.gap)).toBeCloseTo(330)
  const long = ['Accommodation', 'Uncharacteristically', '1,250,000.00']
  expect(layOutLateRow(early, titles, long, room).form).toBe('blocks')
})

test('four options begin with their labels above them, however short the first row', () =>
  expect(layOutEarly(['', 'A', 'B', 'C', 'D'], [['Cost', '1', '2', '3', '4']], room, true).form).toBe('stacked'))
