import { expect, test } from 'vitest'
import { unevenPlaces } from './unevenPlaces'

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
