import { dayOf } from '@va/contract/day'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { readDay } from './readDay'

test.each([
  ...['2027-04-03', ' 2027/4/3 ', '20270403', '3.4.27', '03. 04. 2027', '２０２７年４月３日', '2027 Apr 3'],
  ...['3 Apr 2027', '03-APR-27', 'April 3rd, 2027', 'Sat, 3 April 2027', '3 de abril de 2027', '3 апреля 2027 г.'],
])('%s is 3 April to everyone', (text) => {
  expect(readDay(text)).toEqual({ dayFirst: '2027-04-03', monthFirst: '2027-04-03' })
})

test('slashes give each reading that is a real day', () => {
  expect(readDay('3/4/2027')).toEqual({ dayFirst: '2027-04-03', monthFirst: '2027-03-04' })
  expect(readDay('12/31/99')).toEqual({ monthFirst: '1999-12-31' })
  expect(readDay('31/12', '2027')).toEqual({ dayFirst: '2027-12-31' })
})

test.each([
  '',
  'soon',
  '2027-02-29',
  '2027-13-01',
  '3 Foo 27',
  '3/4',
  'April 2027',
  '1/2/3/4',
  '3/4/202',
  '3 Apr 10:15',
])('"%s" is no day', (text) => expect(readDay(text)).toEqual({}))

test('reads back any day as these countries write it', () => {
  const moments = fc.date({ min: new Date(1971, 0), max: new Date(2068, 0), noInvalidDate: true })
  const locales = fc.constantFrom('en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'pl', 'ru')
  fc.assert(
    fc.property(moments, locales, fc.constantFrom('short', 'medium', 'long', 'full'), (moment, locale, dateStyle) => {
      const { dayFirst, monthFirst } = readDay(moment.toLocaleDateString(locale, { dateStyle }))
      expect(locale === 'en-US' ? monthFirst : dayFirst).toBe(dayOf(moment))
    }),
    propertyRuns(500),
  )
})
