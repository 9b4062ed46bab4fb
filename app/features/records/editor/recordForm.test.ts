import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openRecords } from '../../../../test/support/openRecords'
import { propertyRuns } from '../../../../test/support/propertyRuns'
import { draftForm } from '../../../data/ledger/form/draftForm'
import { habitsFor, readForm, toForm } from '../../../data/ledger/form/recordForm'
import { startEditing } from './startEditing'

const today = '2027-03-15'
const british = { today, locale: 'en-GB', groupMark: ',' }
const blank = toForm({ kind: 'spending', title: '', currency: 'CHF', date: today })

const typed = (values, habits = british) => readForm({ ...blank, title: 'Lunch', amount: '1', ...values }, habits)
function drafted(draft) {
  const form = draftForm(typeof draft === 'string' ? draft : JSON.stringify(draft), blank)
  return readForm(form, habitsFor(form, form, british))
}

test('a decimal comma means the same typed and drafted', () => {
  const values = { kind: 'spending', title: ' Lunch ', amount: '12,50', currency: 'eur', date: 'yesterday' }
  const fields = { kind: 'spending', title: 'Lunch', amount: 1250, currency: 'EUR', date: '2027-03-14' }
  expect(typed(values)).toEqual({ fields })
  expect(drafted(values)).toEqual({ fields })
  expect(drafted({ title: 'Lunch', amount: '€12,50', date: '2027-03-14T23:30:00Z' })).toEqual({ fields })
  expect(drafted({ ...values, amount: 12.5, category: null })).toEqual({ fields })
})

test.each(['', '0', '-5', '1e3', '12abc', '1,2,3', '1000000,01', '1.005'])('"%s" is refused as an amount', (amount) => {
  expect(typed({ amount })).toEqual({ errors: { amount: expect.any(String) } })
})

test('the locale settles only what the user typed', () => {
  expect(typed({ amount: '4,375', date: '3/4/27' }).fields).toMatchObject({ amount: 437_500, date: '2027-04-03' })
  expect(typed({ date: '3/4' }, { ...british, locale: 'en-US' }).fields.date).toBe('2027-03-04')
  expect(typed({ date: '27/3/4' }, { ...british, locale: 'ja-JP' }).fields.date).toBe('2027-03-04')
  expect(typed({ amount: '4,375', currency: 'kwd' }).errors.amount).toContain('4375 or 4.375')
  expect(drafted({ kind: 'spending', title: 'Sofa', amount: '4,375', date: '3/4/27' }).errors).toEqual({
    amount: expect.stringContaining('4375 or 4.375'),
    date: expect.stringContaining('3 Apr 2027 or 4 Mar 2027'),
  })
})

test('a date with no year lies behind for spending and ahead for a plan', () => {
  expect(typed({ date: '28 Dec' }).fields.date).toBe('2026-12-28')
  expect(typed({ date: '28 Dec 2027' }).fields.date).toBe('2027-12-28')
  expect(typed({ kind: 'plan', date: '3 Jan' }, { ...british, today: '2027-12-20' }).fields.date).toBe('2028-01-03')
})

test('a new record is dated in the month in view, as near to today as can be', async () => {
  const { records, ports } = await openRecords()
  const dateIn = async (month) =>
    (await startEditing({ month }, records, { ...ports, region: () => ({}) })).initial.date
  expect(await Promise.all(['2026-12', '2027-03', '2027-05'].map(dateIn))).toEqual([
    '2026-12-31',
    '2027-03-27',
    '2027-05-01',
  ])
  expect(await dateIn('soon')).toBe('2027-03-27')
})

test('the currencies on offer start with the last one used', async () => {
  const { records, ports } = await openRecords()
  for (const [i, currency] of ['JPY', 'CHF', 'CHF', 'SEK', 'JPY'].entries())
    await records.save(`lunch-${i}`, typed({ currency }).fields)
  await records.save('note', { kind: 'note', title: 'Stamps', date: today })
  const { currencies } = await startEditing({}, records, { ...ports, region: () => ({}) })
  expect(currencies).toEqual(['JPY', 'SEK', 'CHF', 'EUR', 'USD', 'GBP'])
})

test('a far-off year is questioned until the user confirms it', () => {
  for (const date of ['0207-03-15', '15/3/0207', '15 March 0207'])
    expect(typed({ date }).errors.date).toContain('Is the year really 207?')
  for (const date of ['207-03-15', '15/3/207', '15/3/2072']) expect(typed({ date }).errors.date).toBeDefined()
  expect(typed({ kind: 'note', date: '0207-03-15', sureOf: '0207-03-15' }).fields.date).toBe('0207-03-15')
  expect(typed({ kind: 'plan', date: '1/5/2062' }).fields.date).toBe('2062-05-01')
})

test.each(['refund', 'income', 'transfer'])('a typed %s needs an amount, and keeps its account', (kind) => {
  expect(typed({ kind, accountId: 'card' }).fields).toMatchObject({ kind, amount: 100, accountId: 'card' })
  expect(typed({ kind, amount: '' }).errors).toEqual({ amount: expect.any(String) })
})

test('what a Japanese keyboard types is read in any locale', () => {
  const { fields } = typed({ amount: '１２００', currency: 'ｊｐｙ', date: '３月４日' })
  expect(fields).toMatchObject({ amount: 120_000, currency: 'JPY', date: '2027-03-04' })
})

test('every wrong field is named at once', () => {
  expect(typed({ title: '🍜'.repeat(121), amount: 'x', currency: 'EURO', date: '2027-02-30' }).errors).toEqual({
    title: 'Use at most 120 characters. This has 121.',
    amount: 'Enter a number, such as 12.50.',
    currency: 'Enter a currency code, such as EUR.',
    date: 'Enter a date, such as 2027-03-15.',
  })
  expect(typed({ title: ' ' }).errors).toEqual({ title: 'Enter a title.' })
})

test('a record goes through the editor unchanged', () => {
  const fields = { kind: 'spending', title: 'Ramen', amount: 120_000, currency: 'JPY', date: today, body: 'a\nb' }
  expect(toForm(fields).amount).toBe('1200')
  expect(readForm(toForm(fields), british)).toEqual({ fields })
})

test('a plan needs no money, and plain text becomes a note that keeps all of it', () => {
  const plan = { kind: 'plan', title: 'Porto', date: '2027-05-01', body: 'By train' }
  expect(drafted(plan)).toEqual({ fields: plan })
  expect(drafted({ ...plan, date: '2027-05-01T15:30', body: ['Hat', 'Map'], place: 'Campanhã' })).toEqual({
    fields: { ...plan, time: '15:30', body: 'Hat\nMap\nplace: Campanhã' },
  })
  expect(drafted('Buy stamps')).toEqual({ fields: { kind: 'note', title: 'Buy stamps', date: today } })
  expect(drafted('Packing\nSocks').fields).toMatchObject({ title: 'Packing', body: 'Packing\nSocks' })
  expect(drafted('x'.repeat(300)).fields).toMatchObject({ title: `${'x'.repeat(119)}…`, body: 'x'.repeat(300) })
})

test('any payload gives a record or errors beside fields of the form', () => {
  const drafts = fc.dictionary(fc.constantFrom(...Object.keys(blank)), fc.oneof(fc.jsonValue(), fc.constant('plan')))
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), drafts), (draft) => {
      const { fields, errors } = drafted(draft)
      expect(Object.keys(blank)).toEqual(expect.arrayContaining(Object.keys(fields ?? errors)))
      expect(errors?.kind).toBeUndefined()
    }),
    propertyRuns(),
  )
})
