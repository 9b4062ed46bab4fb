import { forAnyApp } from '@va/contract/query/query'
import { Result } from '@va/contract/screen/results'
import { expandComponent } from '@va/contract/screen/shorthand'
import { parseComponent } from '@va/contract/screen/spec'
import { describe, expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { openRecords, today } from '../../../test/support/openRecords'
import { remarksOn } from '../../kit/results/headlines'
import { deleteRecords } from '../ledger/records'
import { refreshRates, storeRates } from './rates'
import { findOutdated, resolve } from './resolve'

const parsed = (written) => parseComponent({ ...expandComponent({ spending: 'all', ...written }), id: 'c' })?.component
const said = ({ coverage, props }) => remarksOn(coverage, props.spending).map(({ words }) => words)
const money = (kind, amount, more = {}) => ({ kind, amount, currency: 'EUR', ...more })

const month = [
  money('spending', 12_000, { title: 'Coats', category: 'Shopping' }),
  money('refund', 4500, { title: 'Coats', category: 'Shopping' }),
  money('spending', 30_000, { title: 'Market', category: 'Groceries' }),
  money('transfer', 50_000, { title: 'Savings' }),
  money('income', 150_000, { title: 'Wages' }),
]

test('spending is after refunds and says so, and a transfer is in no measure', async () => {
  const { show, records } = await openRecords(month)
  const [spent] = await show({ card: 'Spent', spending: 'all' })
  expect([spent.props.value, ...said(spent)]).toEqual(['375.00 EUR', 'After 45.00 EUR of refunds'])
  expect(await records.totals({ from: '2027-03-01' })).toEqual([
    { currency: 'EUR', amount: 37_500, count: 3, refunds: 4500 },
  ])
  const [listed] = await show({ table: [], spending: 'all', sort: 'largest' })
  expect(listed.props.rows.map((row) => row.slice(0, 2).join(' '))).toEqual([
    'Market 300.00 EUR',
    'Coats 120.00 EUR',
    'Coats (refund) -45.00 EUR',
  ])
  const [net] = await show({ chart: 'bar', spending: 'this-month', of: 'net', by: 'month', split: 'kind' })
  expect(net.props).toMatchObject({ names: ['Income', 'Spending'], series: [{ value: 1125, values: [1500, 375] }] })
  expect(said(net)).toEqual([
    'You kept 75% of your income',
    'Income 1,500.00 EUR, spending 375.00 EUR after 45.00 EUR of refunds',
  ])
})

test('a payee is found by its words, but is not another business that shares one', async () => {
  const { show } = await openRecords([
    { payee: 'Uber', amount: 100 },
    { payee: 'Uber Eats', amount: 200 },
    { title: 'Uber home', amount: 400 },
    { payee: "Sainsbury's", amount: 800, body: 'By Uber' },
    { payee: 'Pret A Manger', amount: 1600 },
  ])
  const at = async (payee) => (await show({ card: 'At', spending: 'all', payee }))[0]
  expect((await at('uber')).props.value).toBe('5.00 EUR')
  const several = await at('Sainsburys|Pret|Harrods')
  expect([several.props.value, ...said(several)]).toEqual(['24.00 EUR', 'You have no payee called “Harrods”.'])
  const [none] = await show({ card: 'On', spending: 'all', account: 'Amex' })
  expect([none.props.value, ...said(none)]).toEqual([undefined, 'You have no account called “Amex”.'])
})

test.each([
  { card: 'One', by: 'month', split: 'category' },
  { chart: 'bar', split: 'category' },
  { chart: 'bar', by: 'payee', split: 'payee' },
  { chart: 'bar', by: 'year', split: 'month' },
  { chart: 'bar', by: 'month', split: 'kind' },
  { chart: 'bar', by: 'month', split: 'category', vs: 'last-year' },
  { table: [], budget: true, payee: 'Tesco' },
  { table: [], budget: true, of: 'income' },
  { table: [], budget: true, by: 'weekday' },
  { table: [], recurring: true, of: 'net' },
  { table: [], recurring: false },
  { table: [], in: 'XYZ' },
  { table: [], spending: '2026', to: '2026-03-31' },
  { table: [], spending: '2026', when: 'last-month' },
  { table: [], spending: { payee: 'Aldi' }, payee: 'Tesco' },
])('%j cannot be answered as written, and costs its component', (written) => {
  expect(parsed(written)).toBeUndefined()
})

test('a later grouping travels flat, like a later key', () => {
  expect(forAnyApp(parsed({ chart: 'bar', by: 'payee' }).props)).toMatchObject({ spending: 'all', by: 'payee' })
})

describe('budgets', () => {
  const asked = { chart: 'bar', spending: 'all', budget: true }

  test('give this month’s pace, cover longer periods by the month, and outdate an answer when they change', async () => {
    const { show, stores, ports } = await openRecords([
      ...month,
      { category: 'Groceries', currency: 'USD' },
      { category: 'Other' },
    ])
    expect((await show(asked))[0].coverage.gap).toBe('no_budget')
    await stores.budgets.save({ category: 'groceries', amount: 31_000, currency: 'EUR' })
    await stores.budgets.save({ category: 'Shopping', amount: 31_000, currency: 'EUR' })

    expect(said((await show(asked))[0])).toEqual([
      '245.00 EUR left, on track',
      'That is 49.00 EUR a day for 5 days. An even pace would be 540.00 EUR by today.',
      'After 45.00 EUR of refunds',
      'Not counted, being in another currency: 10.00 USD.',
    ])
    expect(said((await show({ ...asked, category: 'Groceries' }))[0])[0]).toBe('10.00 EUR left, going fast')
    expect((await show({ ...asked, category: 'Travel' }))[0].coverage.gap).toBe('no_budget')
    expect((await show({ ...asked, spending: 'this-week' }))[0].coverage.budget.whole.limit).toBe(14_000)
    const [{ coverage }] = await show({ ...asked, spending: 'last-3-months', by: 'month' })
    expect(coverage.budget).toMatchObject({
      whole: { limit: 186_000 },
      lines: [{ amount: 0 }, { amount: 0 }, { amount: 37_500, refunds: 4500, limit: 62_000 }],
    })

    const screen = { components: [parsed(asked)] }
    const results = await resolve(screen, { stores, ports }, today)
    expect(Result.assert(JSON.parse(JSON.stringify(results.c)))).toEqual(results.c)
    await stores.budgets.save({ category: '', amount: 30_000, currency: 'EUR' })
    expect(await findOutdated(screen, results, { stores, ports })).toEqual(['c'])
    expect(said((await show(asked))[0])[0]).toBe('85.00 EUR over budget')
  })

  test('travel in a backup, which never undoes a later change', async () => {
    const [old, fresh] = [await openLedger(), await openLedger()]
    for (const category of ['', 'Coffee']) await old.budgets.save({ category, amount: 4000, currency: 'GBP' })
    const backup = await old.backup()
    expect(await fresh.restore(backup)).toMatchObject({ budgets: 2 })
    expect(await fresh.budgets.list()).toEqual(await old.budgets.list())
    await old.budgets.save({ category: 'COFFEE', amount: 5000, currency: 'GBP' })
    await old.restore(backup)
    expect(await old.budgets.list()).toMatchObject([{ amount: 4000 }, { amount: 5000 }])
  })

  test('come back with Undo, and go with all records', async () => {
    const { budgets, database } = (await openRecords()).stores
    await budgets.save({ category: 'Coffee', amount: 4000, currency: 'EUR' })
    const kept = await budgets.list()
    const undo = await budgets.remove(kept[0].id)
    expect(await budgets.list()).toEqual([])
    await undo()
    expect(await budgets.list()).toEqual(kept)
    await database.write([], (db) => deleteRecords(db, 'all'))
    expect(await budgets.list()).toEqual([])
  })
})

describe('conversion', () => {
  // From Friday to Monday.
  const table = {
    source: 'The bank',
    from: '2027-03-19',
    to: '2027-03-22',
    rates: { GBP: '0.8,,,0.9', JPY: '160,,,150' },
  }
  const trip = [
    { title: 'Hotel', amount: 10_000, date: '2027-03-21' },
    { title: 'Dinner', amount: 9500, date: '2027-03-22' },
    { title: 'Train', amount: 300_000, currency: 'JPY', date: '2027-03-25' },
    { title: 'Taxi', amount: 2000, currency: 'GBP' },
    { title: 'Tea', amount: 1500, currency: 'AED' },
  ]
  const asked = { card: 'Trip', spending: 'all', in: 'GBP' }

  test('takes each day’s rate, and names the rates and what has none', async () => {
    const { show, stores, ports } = await openRecords(trip)
    const [unaided] = await show(asked)
    expect(unaided.props.value).toBe('20.00 GBP')
    expect(said(unaided)[0]).toContain('not included: 195.00 EUR, 15.00 AED and 3,000 JPY')

    await stores.database.write([], (db) => storeRates(db, table, ports.now()))
    const [pounds, dirhams] = await show(asked)
    // 100 × 0.8 + 95 × 0.9 + 3,000 × 0.9 / 150 + 20
    expect([pounds.props.value, dirhams.props.value]).toEqual(['≈ 203.50 GBP', '15.00 AED'])
    expect(said(pounds).join('\n')).toMatch(
      /^Approximate.*195.00 EUR at 1 EUR = 0.8487 GBP and 3,000 JPY at 1 GBP = 166.7 JPY.*The bank.*22 Mar 2027.*\n.*15.00 AED/,
    )
    const [largest] = await show({ table: [], spending: 'all', in: 'GBP', top: 1 })
    expect(largest.props.rows[0].slice(0, 3)).toEqual(['Dinner', '85.50 GBP', '95.00 EUR'])
  })

  test('fetches the whole history once, then only recent days, and keeps its copy offline', async () => {
    const { show, stores } = await openRecords(trip)
    const replies = [
      { value: table },
      { failure: 'network' },
      { value: { ...table, from: '2027-03-25', to: '2027-03-25', rates: { GBP: '1', JPY: '100' } } },
      { failure: 'network' },
    ]
    const requests = []
    const relay = { rates: async (name) => replies[requests.push(name) - 1] }
    const totals = []
    for (const moment of ['03-22T18', '03-22T19', '03-23T18', '03-25T18', '09-01T18']) {
      await refreshRates(stores.database, relay, new Date(`2027-${moment}:00Z`))
      totals.push((await show(asked))[0].coverage.total)
    }
    expect(requests).toEqual(['all', 'recent', 'recent', 'all'])
    expect(totals).toEqual([20_350, 20_350, 20_350, 21_550, 21_550])
  })
})

test('rent on the 1st does not make a month fast, and spending ahead of last month does', async () => {
  const paid = (amount, date) => money('spending', amount, { date })
  const months = [paid(95_000, '2027-02-01'), paid(5000, '2027-02-28'), paid(95_000, '2027-03-01')]
  async function standing(records) {
    const { show, stores } = await openRecords(records)
    await stores.budgets.save({ category: '', amount: 100_000, currency: 'EUR' })
    return said((await show({ chart: 'bar', spending: 'this-month', budget: true }))[0]).join(' ')
  }
  expect(await standing(months)).toMatch(/on track .* Last month's pace would be 950.00 EUR/)
  expect(await standing(months.slice(1))).toMatch(/going fast .* An even pace/)
})
