import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../test/support/propertyRuns'
import { describeAmountProblem, formatAmount, parseAmount, parseCurrency, plainAmount, toAmount } from './money'

const runs = propertyRuns(500)
const amounts = fc.integer({ min: 1, max: 100_000_000 }).map(toAmount)

test.each([
  ['19.99', 1999],
  ['12,50', 1250],
  [' 12,5 ', 1250],
  ['.5', 50],
  ['12.', 1200],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1 234,56', 123456],
  ['1\u202f234,56', 123456],
  ["1'234.56", 123456],
  ['1’234', 123400],
  ['1,23,456.78', 12345678],
  ['1,000,000', 100000000],
  ['１２．５', 1250],
  ['١٢٫٥٠', 1250],
])('%s is %i hundredths', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount })
})

test.each([
  ['', 'empty'],
  ['0', 'not_positive'],
  ['-5', 'not_positive'],
  ['1e3', 'not_a_number'],
  ['12abc', 'not_a_number'],
  ['1,2,3', 'not_a_number'],
  ['1,234,56', 'not_a_number'],
  ['12 50', 'not_a_number'],
  ['.', 'not_a_number'],
  ['0.375', 'too_precise'],
  ['1234.567', 'too_precise'],
  ['1,234.567', 'too_precise'],
  ['1000000,01', 'too_large'],
  ['1,234', 'ambiguous'],
])('%j is refused as %s', (text, problem) => {
  expect(parseAmount(text)).toEqual({ problem })
})

test('a lone mark groups thousands only if the locale does so and the currency has no third decimal', () => {
  expect(parseAmount('4,375', { currency: 'USD', groupMark: ',' })).toEqual({ amount: 437500 })
  expect(parseAmount('4,375', { currency: 'EUR', groupMark: '.' })).toEqual({ problem: 'ambiguous' })
  expect(parseAmount('4,375', { currency: 'KWD', groupMark: ',' })).toEqual({ problem: 'ambiguous' })
  expect(describeAmountProblem('ambiguous', '4,375')).toContain('4375 or 4.375')
})

test('dinars have three decimals, and currencies with small units a higher limit', () => {
  expect(parseAmount('4.375', { currency: 'KWD', groupMark: '.' })).toEqual({ amount: 4375 })
  expect(parseAmount('4,375', { currency: 'TND', groupMark: ' ' })).toEqual({ amount: 4375 })
  expect(parseAmount('4.3755', { currency: 'KWD' })).toEqual({ problem: 'too_precise' })
  expect(formatAmount(toAmount(1234500), 'BHD')).toBe('1,234.500 BHD')
  expect(parseAmount('4,500,000', { currency: 'IDR' })).toEqual({ amount: 450_000_000 })
  for (const currency of ['ETB', 'PHP', 'TWD']) expect(parseAmount('1200000', { currency })).toEqual({ amount: 120e6 })
  expect(parseAmount('1000000001', { currency: 'IDR' })).toEqual({ problem: 'too_large' })
  expect(describeAmountProblem('too_large', '', 'KRW')).toContain('at most 1,000,000,000.')
})

test('amounts show in full', () => {
  expect(formatAmount(toAmount(300000), 'EUR')).toBe('3,000.00 EUR')
  expect(formatAmount(toAmount(5), 'USD')).toBe('0.05 USD')
  expect(formatAmount(toAmount(120000), 'JPY')).toBe('1,200 JPY')
  expect(formatAmount(toAmount(120050), 'JPY')).toBe('1,200.50 JPY')
})

test('currencies are ISO 4217 codes in any case', () => {
  expect([' eur', 'Jpy', 'EUX', 'constructor'].map(parseCurrency)).toEqual(['EUR', 'JPY', undefined, undefined])
})

test('every amount survives being written and read', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom('EUR', 'JPY', 'KWD'), (amount, currency) => {
      expect(parseAmount(plainAmount(amount, currency), { currency })).toEqual({ amount })
    }),
    runs,
  )
})

test("every locale's own spelling reads back exactly", () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'ar-EG', 'fa-IR')
  fc.assert(
    fc.property(amounts, locales, (amount, locale) => {
      expect(parseAmount((amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toEqual({ amount })
    }),
    runs,
  )
})
