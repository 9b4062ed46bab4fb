import { formatAmount, toAmount } from '@va/contract/money'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { readColumn, readColumns, sortedOrder } from './sortRows'

function sorted(cells, descending = false, locale = 'en-GB') {
  const keys = readColumn(cells, locale)
  return keys && sortedOrder(keys, descending).map((place) => cells[place])
}

test.each([
  '9:30 a.m.|1:00 p.m.',
  '799 €|1.200 €',
  '$900,000|$1.2m',
  '753 BC|331 BC|AD 79|1066',
  '753 BC|331 BC',
  '2500–2000 BC|800–500 BC',
  '$1–2m|$5m',
  'Free|€9',
  'Free|$9/month|$12/month (billed yearly)',
  '-$5|0|$3',
  '900,000 EUR|1.2m EUR',
  '1 día|3 días|10 días',
  '1st|2nd|10th',
  '5%|12.5%',
  'Parcel 999|Parcel 4950',
  '-4°C|12°C',
  '9:00–10:30|13:00–14:00',
  'Galaxy S24|iPhone 15|Pixel 8 Pro',
  '(30)|−12|-5|0|.5|9|1,000|1 234.5',
  '1,234 €|9,50 €|999 €|1.200 €|1.200,50 €',
  '$900|about $1,500|$20k|$3.2 million|$1bn',
  '750 g|1.2 kg|13 to 19 kg|20–26 kg',
  '800 m|1.5 km|12 km',
  '1/4 cup|1/2 cup|¾ cup|1 cup|1 1/4 cups|1½ cups',
  '500 µg|900 g|1.2 Kg',
  '12 oz|2 lb|2 lb 4 oz',
  '330 ml|1 L',
  `5'2"|5 ft 9 in|5'11"|6 ft`,
  '1.6e-19|2 × 10⁻³|950|6.4 × 10^23|5.97 × 10²⁴|1.9E+27',
  '45 Minutes|1 hr. 30 min.|2 Hours',
  '3:43.13|59:10|1:05:30|2:01:00',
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
])('%s is in order', (order) => {
  const cells = order.split('|')
  expect(sorted([...cells].reverse())).toEqual(cells)
})

test.each([
  '2|10|Varies',
  '50p|£1.20',
  '$5|€4',
  '100 MB/s|200 Mb/s',
  '2 kg|5 km',
  '$800–1.2k|$2k',
  '2 tsp|1 cup',
  '$9/month|$90/year',
  '799 km|1.200 km',
  'Gratuit|9 €',
  'etwa 800 m|etwa 5 km',
  '753 v. Chr.|331 v. Chr.',
  '5th century BC|2nd century BC',
  '9:30 vorm.|1:00 nachm.',
  '11:00–1:00 pm|2:00–3:00 pm',
  '3 March|1 April 2027',
  'März 2027|Januar 2028',
  '1920 x 1080|800 x 600',
  'Noon|9:30',
])('%s cannot be read surely, and offers no sort', (cells) => {
  expect(sorted(cells.split('|'))).toBeUndefined()
})

test("months and weekdays are read in the user's language too", () => {
  expect(sorted(['Januar 2028', 'März 2027'], false, 'de-DE')).toEqual(['März 2027', 'Januar 2028'])
  expect(sorted(['Freitag', 'Montag', 'Dienstag'], false, 'de-DE')).toEqual(['Montag', 'Dienstag', 'Freitag'])
})

test.each(['120 more', '1,200 more', 'Total'])('a last row of "%s" stays last in every sort', (name) => {
  const rows = [
    ['Tea', '9.00 EUR', '2027-03-02'],
    ['7-Eleven', '3.00 EUR', '2027-03-01'],
    ['Rent', '900.00 EUR', '2027-03-03'],
    [name, '500.00 EUR', ''],
  ]
  const orders = readColumns(rows, 'en-GB').flatMap((keys) =>
    [false, true].map((down) => sortedOrder(keys, down).join('')),
  )
  expect(orders).toEqual(['1203', '0213', '1023', '2013', '1023', '2013'])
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
    fc.property(fc.array(fc.integer(), { minLength: 2 }), fc.array(fc.string()), (amounts, texts) => {
      expect(sorted(shown(amounts))).toEqual(shown(amounts.toSorted((a, b) => a - b)))
      expect((sorted(texts) ?? texts).toSorted()).toEqual(texts.toSorted())
    }),
    propertyRuns(),
  )
})
