import { expect, test } from 'vitest'
import { readChart, unevenPlaces } from './readChart'
import { shapeOf } from './shapeOf'

test.each([
  [[212.15, 97.5, 24], '', '212.15|97.50|24.00'],
  [[1.5, 3], 'km', '1.5 km|3 km'],
  [[100 / 3, 0.1 + 0.2, 0.0000001234567], '%', '33.33%|0.3%|0.0000001234567%'],
  [[1234.5678901234, 1.659], 'EUR', '1,234.57 EUR|1.659 EUR'],
  [[5.97e24, -12], '$', '$5.97 × 10²⁴|-$12.00'],
])('%j in "%s" read as %s', (values, unit, shown) => {
  const { format } = readChart({ kind: 'bar', unit, series: values.map((value) => ({ label: '', value })) })
  expect(values.map(format).join('|')).toBe(shown)
})

test.each([
  ['1800|1950|2000', [0, 1.5, 2]],
  ['Year 0|Year 5|Year 20', [0, 0.5, 2]],
  ['2000|2010|2020', undefined],
  ['Week 51|Week 52|Week 1', undefined],
  ['28 Dec|4 Jan|11 Jan', undefined],
  ['a|a|a', undefined],
])('a line over %s has its points at %j', (labels, places) => {
  expect(unevenPlaces(labels.split('|').map((label) => ({ label, value: 1 })))).toEqual(places)
})

// The room is in characters: 37 on a phone 320 points wide, and 47 on one of 390.
test.each([
  ['A320|B737|A330|B747|A350|B777|A380|B787', 37, 'rows'],
  ['A320|B737|A330|B747|A350|B777|A380|B787', 47, 'columns'],
  ['A318|A319|A320|A321|A330|A340|A350|A380', 37, 'rows'],
  ['2020|2021|2022|2023|2024|2025|2026|2027', 37, 'histogram'],
])(
  'bars named %s, with room for %i characters, lose no name that cannot be told: they are %s',
  (labels, room, shape) => {
    const props = { kind: 'bar', unit: 'seats', series: labels.split('|').map((label) => ({ label, value: 180 })) }
    expect(shapeOf(props, readChart(props), room)).toBe(shape)
  },
)
