import { formatAmount, toAmount } from '@va/contract/money'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { sortRows } from './sortRows'

const sorted = (cells, descending = false, locale = 'en-GB') =>
  sortRows(
    cells.map((cell) => [cell]),
    { column: 0, descending },
    locale,
  ).flat()

test.each([
  '(30)|−12|-$5|0|.5|9|1,000|1 234.5',
  '1,234 €|9,50 €|999 €|1.200 €|1.200,50 €',
  '$900|about $1,500|$20k|$3.2 million|$1bn',
  '750 g|1.2 kg|13 to 19 kg|20–26 kg',
  '800 m|1.5 km|12 km',
  '512 MB|8 GB|1 TB',
  '45m|1h05|1 h 30 min|26 hours|2 days',
  '2026-12-31|2027-03-02 9:00|2027-03-02T10:00|2027-10-01',
  '30 Dec 2026|March 2, 2027|Tue 9 Mar 2027|1st April 2027',
  '31.12.2026|02.03.2027|01.04.2027',
  '12/31/2026|3/2/2027|4/1/2027',
  'Jan|February|Sept|Dec',
  'Monday|Wed|Thursday|Sun',
  '12:15 am|9:30|11 am|2:05 pm|18:00',
  'apple|Éclair|Item 2|Item 10|Mars|Sunflower',
  '2|10|Free|Varies|–',
])('%s is in order', (order) => {
  const cells = order.split('|')
  expect(sorted([...cells].reverse())).toEqual(cells)
})

test('dates that can be read both ways follow the locale', () => {
  expect(sorted(['1/2/27', '2/1/27'], false, 'en-US')).toEqual(['1/2/27', '2/1/27'])
  expect(sorted(['1/2/27', '2/1/27'])).toEqual(['2/1/27', '1/2/27'])
})

test('blanks stay last when the order is reversed', () => {
  expect(sorted(['', '2', 'n/a', '10'], true)).toEqual(['10', '2', '', 'n/a'])
})

test('amounts sort by their value, and no text is lost or fails', () => {
  const shown = (amounts) => amounts.map((amount) => formatAmount(toAmount(amount), 'EUR'))
  fc.assert(
    fc.property(fc.array(fc.integer()), fc.array(fc.string()), (amounts, texts) => {
      expect(sorted(shown(amounts))).toEqual(shown(amounts.toSorted((a, b) => a - b)))
      expect(sorted(texts).toSorted()).toEqual(texts.toSorted())
    }),
    propertyRuns(),
  )
})
