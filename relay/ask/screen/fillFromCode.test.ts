import { expect, test } from 'vitest'
import { toCardValue, toRows, toSeries } from './fillFromCode'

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

test.each([
  [[['2027', '1.50', null]]],
  [[{ year: '2027', principal: null, interestPaid: 1.5, balance: 9 }]],
  [{ 2027: [1.5, null] }],
  [{ 2027: { principal: null, interest: 1.5 } }],
])('%j fills two series, each by its name', (value) => {
  expect(toSeries(value, ['Interest', 'Principal'])).toEqual([{ label: '2027', values: [1.5, null] }])
})

test.each([
  [1234500, ' EUR', '1,234,500 EUR'],
  ['-1234.50', ' EUR', '-1,234.50 EUR'],
  [2057, '', '2057'],
  [2057, ' kcal', '2,057 kcal'],
  [86400, '', '86,400'],
  [3.14159265358979, '', '3.14159265358979'],
  ['101101', '', '101101'],
  [0.1 + 0.2, '%', '0.3%'],
])('a card filled with %j and "%s" reads %s', (value, suffix, shown) => {
  expect(toCardValue(value, suffix)).toBe(shown)
})
