import { expect, test } from 'vitest'
import { readNumber } from './numbers'

test.each([
  ['12,5', '.', 12.5],
  ['12.5', ',', 12.5],
  [' -1 234,567 ', '.', -1234.567],
  ['0,125', '.', 0.125],
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['7.', '.', 7],
  ['١٢٫٥', '.', 12.5],
])('%j, where the decimal mark is %j, is %d', (text, mark, value) => expect(readNumber(text, mark)).toBe(value))

test.each(['', '-', '.', '1,2,3', '1e3', '12abc', '--1'])('%j is no number', (text) => {
  expect(readNumber(text, '.')).toBeUndefined()
})
