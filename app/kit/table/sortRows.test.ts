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
  '2 tsp|1/4 cup|1/2 cup|¾ cup|1 cup|1 1/4 cups|1½ cups',
  '500 µg|12 oz|900 g|2 lb|2 lb 4 oz|1.2 Kg',
  `5'2"|5 ft 9 in|5'11"|6 ft|0.5 mi`,
  '1.6e-19|2 × 10⁻³|950|6.4 × 10^23|5.97 × 10²⁴|1.9E+27',
  '45 Minutes|1 Std. 30 Min.|2 Hours',
  '3:43.13|59:10|1:05:30|2:01:00',
  '50p|£1.20|£2',
  '3/5|4/5|4.5/5',
  '50 Mbps|300 Mbps|1 Gbps',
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
  expect(sorted(['1/2/27', '2/1/27'], false, 'en-US-u-mu-celsius')).toEqual(['1/2/27', '2/1/27'])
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
