import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { openRecords, today } from '../../../test/support/openRecords'
import { moneyKinds } from '@va/contract/money'

const money = (kind, amount, date) => ({ kind, amount, date, currency: 'EUR' })

test('pages hold each record once, and a day that they cut has its whole total', async () => {
  const { records } = await openRecords([
    ...Array(40).fill(money('spending', 100, '2027-03-03')),
    ...Array(270).fill(money('spending', 100, '2027-03-02')),
    money('refund', 500, '2027-03-02'),
    money('income', 90_000, '2027-03-02'),
    money('transfer', 7000, '2027-02-01'),
  ])
  const listing = { filter: { kind: moneyKinds }, today }
  const pages = [await records.browse(listing)]
  while (pages.at(-1)!.next) pages.push(await records.browse(listing, pages.at(-1)!.next))

  const ids = pages.flatMap((page) => page.records.map(({ id }) => id))
  expect(ids).toHaveLength(313)
  expect(ids.sort()).toEqual((await records.ids(listing.filter)).sort())
  expect(pages.map(({ days }) => days!['2027-03-02'][0].amount)).toEqual([26_500, 26_500, 26_500, 26_500])
  expect(pages[3].days!['2027-02-01']).toBeUndefined()
  expect(await records.months()).toEqual(['2027-03', '2027-02'])
})

test.each([
  ['one page', [30, 20, 9]],
  ['a page that is just full', [60, 40]],
  ['whole days', [60, 60, 30, 60]],
  ['a long day among short ones', [10, 130, 70, 70]],
])('over %s, the totals that come with a list are those of the database', async (_, sizes) => {
  const kinds = ['spending', 'refund', 'spending', 'income', 'spending', 'transfer']
  const { records } = await openRecords(
    sizes.flatMap((size, day) =>
      Array.from({ length: size }, (_, i) => ({
        ...money(kinds[i % kinds.length], 100 + i, `2027-03-0${9 - day}`),
        currency: i % 5 ? 'EUR' : 'USD',
      })),
    ),
  )
  const listing = { filter: { kind: moneyKinds }, today, withTotals: true, withIncome: true }
  const pages = [await records.browse(listing)]
  while (pages.at(-1)!.next) pages.push(await records.browse(listing, pages.at(-1)!.next))

  const ids = pages.flatMap((page) => page.records.map(({ id }) => id))
  expect(ids.sort()).toEqual((await records.ids(listing.filter)).sort())
  expect(pages[0].totals).toEqual(await records.totals({}))
  expect(await records.totals({ kind: 'income' })).toMatchObject(pages[0].income!)
  for (const { records: listed, days } of pages)
    for (const day of new Set(listed.map(({ date }) => date)))
      expect(await records.totals({ from: day, to: day })).toMatchObject(days![day])
})

test.each([
  ['19.99 USD', ['Taxi']],
  ['usd 19,99', ['Taxi']],
  ['taxi 19.99', ['Taxi']],
  ['Taxi $19.99 USD', ['Taxi']],
  ['19.99', ['Pen', 'Taxi']],
  ['pen 19.99', ['Pen']],
  ['pen 19.99 eur', ['Pen']],
  ['1,234.50 EUR', ['Taxi 24']],
  ['1 234,50', ['Taxi 24']],
  ['taxi 24', ['Taxi 24']],
  ['taxi 24 1234.5', ['Taxi 24']],
  ['bus 19.99', []],
  ['19.99 GBP', []],
])('searching "%s" finds %j', async (search, titles) => {
  const { records } = await openRecords([
    { title: 'Taxi', amount: 1999, currency: 'USD' },
    { title: 'Pen', amount: 1999 },
    { title: 'Taxi 24', amount: 123_450 },
  ])
  const page = await records.browse({ filter: { kind: moneyKinds, search }, today })
  expect(page.records.map(({ title }) => title)).toEqual(titles)
})

test("the bank's text is searched, and a transfer with both sides here counts once", async () => {
  const { records, ledger, take } = await openLedger()
  await take(`Date,Description,Amount,Account number
    2027-03-01,SUMUP *BLUE DOOR CAFE 4411 LONDON,-3.20,11112222
    2027-03-01,TESCO,-8.00,11112222
    2027-03-02,TRANSFER TO SAVINGS,-200.00,11112222`)
  await take(`Date,Description,Amount,Account number
    2027-03-01,ACCOUNT FEE,-2.00,33334444
    2027-03-02,TRANSFER FROM CURRENT ACCOUNT,200.00,33334444`)
  const found = await records.browse({ filter: { kind: moneyKinds, search: 'sumup 4411' }, today })
  expect(found.records).toMatchObject([{ title: 'Blue Door Cafe' }])
  const moved = async (accountId?: string) =>
    (await records.browse({ filter: { kind: 'transfer', accountId }, today, withTotals: true })).totals
  expect(await moved()).toEqual([{ currency: 'GBP', amount: 20_000, received: 20_000, count: 2 }])
  for (const { id } of await ledger.accounts()) expect(await moved(id)).toMatchObject([{ amount: 20_000 }])
})
