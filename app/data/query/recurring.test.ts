import { dayAt, dayNumber, monthRange } from '@va/contract/day'
import fc from 'fast-check'
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { openRecords, today } from '../../../test/support/openRecords'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { recordsBehind, runQuery } from './runQuery'

const weekday = (day) => new Date(day).getUTCDay()
const onMonday = (day) => dayAt(dayNumber(day) + ({ 6: 2, 0: 1 }[weekday(day)] ?? 0))
const onFriday = (day) => dayAt(dayNumber(day) - ({ 6: 1, 0: 2 }[weekday(day)] ?? 0))

/** The last `count` times up to today, which is 27 March 2027. */
const monthly = (day, count = 14, step = 1) =>
  Array.from({ length: count + 1 }, (_, i) => new Date(Date.UTC(2027, 2 - i * step)).toISOString().slice(0, 7))
    .map((month) => [`${month}-${String(day).padStart(2, '0')}`, monthRange(month).to].sort()[0])
    .filter((date) => date <= today)
    .slice(0, count)
    .reverse()
const every = (days, count, last = '2027-03-24') =>
  Array.from({ length: count }, (_, i) => dayAt(dayNumber(last) - i * days)).reverse()
const paid = (title, dates, amount, category?) =>
  dates.map((date, i) => ({
    title,
    date,
    amount: typeof amount === 'number' ? amount : amount(i),
    ...(category && { category }),
  }))

function shopping(title, category, count, prices, seed = 7) {
  const below = (limit) => (seed = (seed * 48_271) % 2_147_483_647) % limit
  const dates = Array.from({ length: count }, () => dayAt(dayNumber(today) - below(420)))
  return paid(
    title,
    dates,
    () => (typeof prices === 'number' ? 100 + below(prices) : prices[below(prices.length)]),
    category,
  )
}

async function found(list, query = {}) {
  const { show } = await openRecords([...list, { title: 'Today' }])
  const [{ coverage }] = await show({ table: [], spending: 'all', recurring: true, ...query })
  return coverage.recurring?.payments ?? []
}

test.each([
  ['weekly', every(7, 20), 'week', 52_000, '2027-03-31'],
  ['fortnightly', every(14, 9), '2 weeks', 26_000, '2027-04-07'],
  ['four-weekly', every(28, 5), '4 weeks', 13_000, '2027-04-21'],
  ['three months old', monthly(15, 3), 'month', 12_000, '2027-04-15'],
  ['moved on from weekends', monthly(6).map(onMonday), 'month', 12_000, '2027-04-06'],
  ['moved back from weekends', monthly(1).map(onFriday), 'month', 12_000, '2027-04-01'],
  ['on the last day of the month', monthly(31).map(onMonday), 'month', 12_000, '2027-03-31'],
  ['once missed', monthly(9).filter((_, i) => i !== 11), 'month', 12_000, '2027-04-09'],
  ['quarterly', monthly(10, 4, 3), '3 months', 4000, '2027-06-10'],
  ['yearly', ['2025-05-02', '2026-05-02'], 'year', 1000, '2027-05-02'],
])('finds a payment that is %s', async (_, dates, cadence, yearly, next) => {
  expect(await found(paid('Club', dates, 1000))).toMatchObject([{ payee: 'Club', every: cadence, yearly, next }])
})

test.each([8, 13])('a price rise at payment %i of 14 keeps the series whole, also among purchases', async (at) => {
  const rising = paid('Streamly', monthly(12), (i) => (i < at ? 1099 : 1299), 'Shopping')
  const expected = [{ amount: 1299, yearly: 15_588, change: { was: 1099, on: rising[at].date } }]
  expect(await found(rising)).toMatchObject(expected)
  expect(await found([...rising, ...shopping('Streamly', 'Shopping', 60, 9000)])).toMatchObject(expected)
})

test.each([
  ['two prices on one day', [3, 999], [3, 299]],
  ['close prices on two days', [3, 1099], [19, 999]],
  ['one price on two days', [3, 999], [17, 999]],
  ['one price twice a day', [3, 999], [3, 999]],
])('tells apart two subscriptions at one payee with %s', async (_, ...plans) => {
  const { stores, records } = await openRecords(
    plans.flatMap(([day, price]) => paid('Pear', monthly(day), price, 'Subscriptions')),
  )
  const query = { source: 'spending', recurring: true }
  const answer = await stores.database.read((db) => runQuery(db, query, today))
  const { payments } = answer.totals[0].recurring
  expect(payments.map(({ amount, every, change }) => [amount, every, change])).toEqual(
    plans.map(([, price]) => [price, 'month', undefined]),
  )
  for (const { id, amount } of payments)
    expect(await records.totals(recordsBehind(query, answer, { labels: [id] }))).toMatchObject([
      { amount: 14 * amount, count: 14 },
    ])
})

test('a bill that varies is averaged, and has no price rise', async () => {
  const [bill] = await found(paid('Power', monthly(20, 12), (i) => 5000 + 200 * i, 'Bills'))
  expect(bill).toMatchObject({ varies: true, amount: 6100, yearly: 73_200 })
  expect(bill.change).toBeUndefined()
})

test.each([
  ['one that ended', paid('Gym', monthly(5).slice(0, -2), 2899, 'Subscriptions')],
  ['a yearly one that was not renewed', paid('Shield', ['2024-02-01', '2025-02-01', '2026-02-01'], 7999)],
  ['the weekly shop', paid('Market', every(7, 50), (i) => 6000 + ((i * 37) % 300), 'Groceries')],
  ['the same coffee each week', paid('Café', every(7, 50), 340, 'Coffee')],
  ['a daily fare', paid('Metro', every(1, 300), 280)],
  ['monthly cash', paid('Cash withdrawal', monthly(2), 5000, 'Cash')],
  ['savings', paid('Saver', monthly(2), 5000).map((each) => ({ ...each, kind: 'transfer', currency: 'EUR' }))],
])('leaves out %s', async (_, list) => {
  expect(await found(list)).toEqual([])
})

test('an ended subscription does not live on in another at the same payee', async () => {
  const list = [
    ...paid('Pear', monthly(3).slice(0, -4), 999, 'Subscriptions'),
    ...paid('Pear', monthly(3, 8), 899, 'Subscriptions'),
  ]
  expect(await found(list)).toEqual([expect.not.objectContaining({ change: expect.anything() })])
})

test('a payment has not ended just because its last statement is not imported', async () => {
  const { show } = await openRecords(paid('Club', monthly(5).slice(0, -2), 1000))
  const [{ coverage }] = await show({ card: 'Subscriptions', spending: 'next-month', recurring: true })
  expect(coverage.recurring).toMatchObject({ payments: [{ next: '2027-04-05' }], due: 1000 })
})

test('shopping at random is no subscription, however few its prices', async () => {
  const shops = fc.tuple(
    fc.constantFrom('Groceries', 'Coffee', 'Leisure', undefined),
    fc.integer({ min: 8, max: 200 }),
    fc.constantFrom(9000, [280], [280, 340, 560]),
    fc.integer({ min: 1, max: 1e6 }),
  )
  const property = fc.asyncProperty(fc.array(shops, { minLength: 12, maxLength: 12 }), async (all) => {
    expect(await found(all.flatMap((shop, i) => shopping(`Shop ${i}`, ...shop)))).toEqual([])
  })
  await fc.assert(property, propertyRuns(8))
})

test('filters choose among the series, and other groupings sum their payments', async () => {
  const list = [...paid('Landlord', monthly(1), 90_000, 'Housing'), ...paid('Tunes', monthly(8), 999, 'Subscriptions')]
  expect(await found(list, { except: 'Housing' })).toMatchObject([{ payee: 'Tunes' }])
  expect(await found(list, { top: 1 })).toMatchObject([{ payee: 'Landlord' }])
  const wages = paid('Employer', monthly(25).map(onFriday), 250_000).map((each) => ({
    ...each,
    kind: 'income',
    currency: 'EUR',
  }))
  expect(await found([...list, ...wages], { of: 'income' })).toMatchObject([{ payee: 'Employer', next: '2027-04-25' }])
  const { show } = await openRecords([...list, { title: 'Sofa' }])
  const [{ props }] = await show({ chart: 'bar', spending: 'this-year', recurring: true, by: 'month' })
  expect(props.series.map(({ value }) => value)).toEqual([909.99, 909.99, 909.99])
})

test('finds a household’s subscriptions and bills in its statements', async () => {
  const { take, database } = await openLedger()
  for (const name of ['current-account', 'credit-card']) await take(readFileSync(`test/fixtures/household/${name}.csv`))
  const { totals } = await database.read((db) => runQuery(db, { source: 'spending', recurring: true }, '2027-01-08'))
  const [bills, subscriptions] = [
    [132_500, 12_800, 8977, 3150],
    [2899, 2200, 1299, 1199, 999, 899, 799, 7999, 299],
  ]
  expect(totals.flatMap(({ recurring }) => recurring.payments.map(({ amount }) => amount))).toEqual([
    ...bills,
    ...subscriptions,
  ])
})

test('a dear subscription paid once is probably yearly, unlike a trial month, an app or a new one', async () => {
  const once = (title, date, amount) => paid(title, [date], amount, 'Subscriptions')
  const list = [
    ...paid('Spotify', monthly(3), 1199, 'Subscriptions'),
    ...once('Norton', '2026-09-14', 7999),
    ...once('Mubi', '2026-09-14', 1299),
    ...once('Google Play', '2026-09-14', 6999),
    ...once('David Lloyd', '2027-03-01', 9900),
    ...once('Babbel', '2026-01-14', 5999),
  ]
  expect(await found(list)).toMatchObject([
    { payee: 'Spotify' },
    { payee: 'Norton', every: 'year', isGuess: true, yearly: 7999, next: '2027-09-14' },
  ])
})
