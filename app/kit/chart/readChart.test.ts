import { expect, test } from 'vitest'
import { readChart, unevenPlaces } from './readChart'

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
