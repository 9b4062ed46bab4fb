import { expect, test } from 'vitest'
import { toRows, toSeries } from './fillFromCode'

const columns = ['Year', 'Interest', 'Balance (EUR)']

test.each([
  [[['2027', 2, 3]]],
  [[{ y: '2027', i: 2, b: 3 }]],
  [[{ year: '2027', balance: 3, interestPaid: 2 }]],
  [[{ year: '2027', interestPaid: 2, principalPaid: 9, balance: 3 }]],
  [{ 2027: { balance: 3, interest: 2 } }],
  [{ 2027: [2, 3] }],
])('each figure of %j lands under its own heading', (value) => {
  expect(toRows(value, columns)).toEqual([['2027', 2, 3]])
})

test.each([{ year: 1, left: 3, interestPaid: 2 }, { year: 1, a: 2, b: 3, c: 4 }, 7])(
  'the row %j is left out, since its columns would be a guess',
  (row) => expect(toRows([row], columns)).toEqual([undefined]),
)

test('a plain list fills one column', () => {
  expect(toRows([2, 3], ['Prime'])).toEqual([[2], [3]])
})

test.each([
  [{ total: 1.5, category: 'Tea' }, 'Tea'],
  [{ balance: '1.50', year: 2027 }, 2027],
  [{ value: 1.5, unit: 'kg', label: 2 }, 2],
  [{ people: 2, cost: 1.5 }, 2],
])('the point %j has the label %j', (point, label) => {
  expect(toSeries([point])).toEqual([{ label, value: 1.5 }])
})
