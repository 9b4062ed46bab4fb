import { shiftDay, type Day } from '@va/contract/day'
import { toAmount } from '@va/contract/money'
import type { UserRecord } from '../../app/data/ledger/userRecord'

const titles = {
  Groceries: ['Corner market', 'Bakery', 'Greengrocer'],
  'Eating out': ['Coffee', 'Lunch', 'Pizza night'],
  Transport: ['Taxi', 'Train ticket', 'Fuel'],
  Home: ['Electricity', 'Hardware shop', 'Cleaning'],
  Health: ['Pharmacy', 'Gym', 'Dentist'],
  Leisure: ['Cinema', 'Bookshop', 'Concert'],
  Clothes: ['Shoes', 'Tailor', 'Raincoat'],
  Gifts: ['Flowers', 'Toy shop', 'Coffee beans'],
}
const things = Object.entries(titles).flatMap(([category, names]) => names.map((title) => ({ category, title })))
const currencies = ['EUR', 'EUR', 'EUR', 'USD', 'USD', 'JPY']

/** The same records every time, in three currencies and in no order over the `days` that end with `last`. */
export function madeUpSpending(count: number, last: Day, days: number) {
  let state = 20_270_107
  const below = (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit
  const dates = Array.from({ length: days }, (_, i) => shiftDay(last, -i))
  const at = `${last}T12:00:00.000Z`
  return Array.from({ length: count }, (_, i) => {
    const { title, category } = things[below(things.length)]!
    const currency = currencies[below(currencies.length)]!
    return {
      id: `made-up-${i}`,
      kind: 'spending' as const,
      createdAt: at,
      updatedAt: at,
      title: `${title} ${100 + below(900)}`,
      category,
      currency,
      date: dates[below(days)]!,
      amount: toAmount((1 + below(9999)) * (currency === 'JPY' ? 100 : 1)),
    } satisfies UserRecord
  })
}

export const madeUpAccounts = ['Everyday', 'Blue card', 'Joint'].map((name, i) => ({
  id: `0000000${i}-0000-4000-8000-000000000000`,
  name,
  currency: 'EUR',
  isCard: i === 1,
  isRenamed: false,
}))

const otherKinds = ['refund', 'income', 'transfer'] as const

/** The same with the other kinds of money among them, in accounts, and at a hundred `branches` or fewer of each shop. */
export function madeUpLedger(count: number, last: Day, days: number, branches = 100) {
  return madeUpSpending(count, last, days).map((each, i) => ({
    ...each,
    kind: otherKinds[i % 31] ?? each.kind,
    payee: each.title.replace(/\d+/, (number) => String(Number(number) % branches)),
    ...(i % 7 > 0 && { accountId: madeUpAccounts[i % 3]!.id }),
  }))
}

/** Dollars and yen for a euro, which differ every day. */
export function madeUpRates(last: Day, days: number) {
  const daily = (usual: number) =>
    Array.from({ length: days }, (_, i) => (usual * (1 + (i % 17) / 100)).toFixed(4)).join()
  return { source: 'Made up', from: shiftDay(last, 1 - days), to: last, rates: { USD: daily(1.1), JPY: daily(160) } }
}
