import { groupBy } from '@va/contract/lists'
import { expect, test } from 'vitest'
import { knownNames } from './lists/knownNames'
import { tellingWords } from './lists/tellingWords'
import { loadPayees } from './payees'
import { keyOf, labelled, phrasesIn } from './phrases'

const { createRowDescriber, translateCategory } = await loadPayees()
const describeRow = createRowDescriber()
const paid = (text: string, currency?: string) => describeRow({ text, currency, direction: 'out', isCard: false })

// The texts are model-written.
test.each([
  ['SPEI ENVIADO ANA QUUX LIMPIEZA', 'Housing'],
  ['UPI/412345678901/ANA QUUX/maid salary', 'Housing'],
  ['TRANSFER TO ANA QUUX NANNY', 'Education'],
  ['TRANSFER TO ANA QUUX PIANO LESSONS', 'Education'],
  ['TRANSFER TO ANA QUUX ALLOWANCE', 'Giving'],
  ['ACH D- QUUX BANK CAR EMI', 'Transport'],
  ['DD QUUX PERSONAL LOAN', 'Bills'],
  ['QUUX MEDICAL AID', 'Health'],
  ['BS NOVASOL A/S', 'Travel'],
  ['QUUX KONUT KREDISI TAKSIT', 'Housing'],
  ['PREMIER INN44015396 WHITBY', 'Travel'],
  ['QUUX PLUMBING520-745-0660AZ', 'Housing'],
  ['(주)아성다이소', 'Shopping'],
])('%s is for %s', (text, category) => expect(paid(text)).toMatchObject({ category, kind: 'spending' }))

test.each([
  ['CIVICA', 'DKK', 'Housing'],
  ['CIVICA', 'COP', 'Transport'],
  ['EGON TAARNET', 'NOK', 'Eating out'],
  ['EGON TAARNET', 'EUR', undefined],
  ['TRANSFER TO EGON QUUX', 'NOK', undefined],
  ['GNP AUTOS 4411', 'MXN', 'Bills'],
  ['DPS', 'CZK', undefined],
  ['QUUX KRO', 'DKK', 'Eating out'],
  ['QUUX KRO', 'GBP', undefined],
  ['TRANSFER TO ANA QUUX HP', 'MYR', 'Transport'],
  ['TRANSFER TO ANA QUUX HP', undefined, undefined],
])('%s, in an account of %s, is %s', (text, currency, category) => {
  expect(paid(text, currency).category).toBe(category)
})

test('a shop at home is certain, and the same name abroad is not', () => {
  expect(paid('ALBERT', 'CZK')).toMatchObject({ category: 'Groceries', isTentative: false })
  expect(paid('ALBERT', 'GBP')).toMatchObject({ category: 'Groceries', isTentative: true })
})

test.each([
  ['DD QUUX FINSERV', 'Bills'],
  ['TRANSFER TO ANA QUUX BIRTHDAY', 'Giving'],
  ['VIRGIN ACT4008821735:913453', 'Subscriptions'],
  ['ST ANDREWS VETERI', 'Health'],
  ['MERPAGO*PARRILLADEQUUX', 'Eating out'],
])('%s only suggests %s', (text, category) => expect(paid(text)).toMatchObject({ category, isTentative: true }))

test.each([
  'TRANSFER TO QUUX CHRISTIAN',
  'QUUX SP. Z O.O.',
  'VIR SEPA VERS QUUX',
  'QUUX LINDSTROM',
  'OVERFØRING MELLOM KONTOER',
  'VISA CLASSIC 4056',
  'QUUX SA | alimentare cont',
  'QUUX PUBLIC RADIO',
  'QUUX HYDERABAD',
  'QUUX INSURGENTES',
  'QUUX 4411 SEASIDE CA',
])('%s holds a telling word by chance', (text) => expect(paid(text).category).toBeUndefined())

test('a faint word or a gift has no say in the kind of a row', () => {
  for (const note of ['BIRTHDAY', 'ALLOWANCE'])
    expect(paid(`TRANSFER TO SAVINGS ${note}`)).toMatchObject({ kind: 'transfer', category: undefined })
  expect(describeRow({ text: 'QUUX STORES', direction: 'in', isCard: false }).kind).toBe('income')
})

test.each([
  ['Essen und Trinken', 'Groceries', 'Groceries'],
  ['Essen & Trinken', undefined, 'Eating out'],
  ['BILLS_AND_SERVICES', 'Housing', 'Housing'],
  ['Merchandise', 'Groceries', 'Groceries'],
  ['Merchandise', undefined, 'Shopping'],
  ['Other Travel', 'Transport', 'Transport'],
  ['Shopping', 'Groceries', 'Shopping'],
] as const)('a bank’s %s, for a payee listed under %s, is %s', (cell, listed, category) => {
  expect(translateCategory(cell, listed)).toBe(category)
})

const spellings = labelled(knownNames).flatMap(([line]) => line.split(' = '))
const words = Object.values(tellingWords).flatMap((lists) => Object.values(lists).flatMap(phrasesIn))

test('no name is listed twice for one country', () => {
  const keyed = groupBy(spellings, (text) => `${keyOf(text.replace(/@.*/, ''))} ${/@.*/.exec(text)}`)
  expect([...keyed.values()].filter((same) => same.length > 1)).toEqual([])
})

test('the lists keep to their notation', () => {
  const notation = /^\*?[^*@?]+(?:\*|\?|(?:@[A-Z]{3})+)?$/
  expect([...spellings, ...words].filter((phrase) => !notation.test(phrase))).toEqual([])
})
