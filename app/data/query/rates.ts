import { dayNumber, type Day } from '@va/contract/day'
import { placesOf } from '@va/contract/money'
import type { Conversion } from '@va/contract/query/findings'
import { RateTable } from '@va/contract/rates'
import { inArray, max } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Database, Db } from '../db/database'
import type { RelayClient } from '../relay/relayClient'
import type { Sum } from './tallies'

/** The device's copy of the relay's table, a row for each currency. Every row has the same `last` day. */
const rates = sqliteTable('rates', {
  currency: text().primaryKey(),
  source: text().notNull(),
  checkedAt: text('checked_at').notNull(),
  first: text().notNull(),
  last: text().notNull(),
  daily: text().notNull(),
})

const freshMs = 6 * 3_600_000
/** The recent table has 90 days, and must reach back to the copy's end. */
const recentDays = 80

/** Brings the copy up to date if it can. Which table it asks for depends only on the copy's age. It never rejects. */
export async function refreshRates(database: Database, relay: Pick<RelayClient, 'rates'>, now: Date): Promise<void> {
  async function refresh(): Promise<void> {
    const [held] = await database.read((db) =>
      db.select({ at: max(rates.checkedAt), last: max(rates.last) }).from(rates),
    )
    if (held?.at && Math.abs(+now - Date.parse(held.at)) < freshMs) return
    const isRecent = held?.last && dayNumber(now.toISOString()) - dayNumber(held.last) < recentDays
    const fetched = await relay.rates(isRecent ? 'recent' : 'all')
    if (!fetched.failure) await database.write([], (db) => storeRates(db, RateTable.assert(fetched.value), now))
  }
  // The result says what it could not convert.
  await refresh().catch(() => {})
}

export async function storeRates(db: Db, { source, from, to, rates: given }: RateTable, now: Date): Promise<void> {
  const held = new Map((await db.select().from(rates)).map((row) => [row.currency, row]))
  for (const currency of new Set([...held.keys(), ...Object.keys(given)])) {
    const old = held.get(currency)
    const first = old && old.first < from ? old.first : from
    const before = old?.daily.split(',') ?? []
    const kept = Array.from({ length: dayNumber(from) - dayNumber(first) }, (_, i) => before[i])
    const row = {
      currency,
      source,
      checkedAt: now.toISOString(),
      first,
      last: to,
      daily: [...kept, given[currency]].join(),
    }
    await db.insert(rates).values(row).onConflictDoUpdate({ target: rates.currency, set: row })
  }
}

/** No rate is fixed at weekends, or for four days at Easter. After a longer gap the currency is no longer quoted. */
const longestGapDays = 7
/** How long the last rates stand in for later ones, as on a trip without a connection. */
const staleDays = 45

export type Converter = {
  into: string
  source?: string
  last?: Day
  /** What to multiply an `Amount` of that day by, if there is a rate. */
  factor: (currency: string, day: Day) => number | undefined
}

export async function openConverter(db: Db, into: string, currencies: string[]): Promise<Converter> {
  const rows = await db
    .select()
    .from(rates)
    .where(inArray(rates.currency, [into, ...currencies]))
  const tables = new Map(
    rows.map(({ currency, first, last, daily }) => [
      currency,
      { first: dayNumber(first), last: dayNumber(last), daily: daily.split(',') },
    ]),
  )
  function perEuro(currency: string, day: number): number {
    const table = tables.get(currency)
    if (!table || day > table.last + staleDays) return currency === 'EUR' ? 1 : NaN
    const latest = Math.min(day, table.last) - table.first
    for (let place = latest; place >= latest - longestGapDays; place--)
      if (table.daily[place]) return Number(table.daily[place]) || NaN
    return NaN
  }
  const factorOn = (currency: string, day: number): number =>
    (perEuro(into, day) / perEuro(currency, day)) * 10 ** (placesOf(into) - placesOf(currency))
  const known = new Map(currencies.map((currency) => [currency, new Map<Day, number>()]))
  function factor(currency: string, date: Day): number | undefined {
    if (currency === into) return 1
    let found = known.get(currency)?.get(date)
    if (found === undefined) {
      found = factorOn(currency, dayNumber(date))
      known.get(currency)?.set(date, found)
    }
    return found || undefined
  }
  return { into, source: rows[0]?.source, last: rows[0]?.last, factor }
}

/** Converts sums that are each of one day. Those with no rate stay as they are. */
export function convert(sums: Sum[], { into, factor }: Converter): Sum[] {
  return sums.map((sum) => {
    const { currency, amount, refunds, income, largest, from } = sum
    const by = factor(currency, from)
    if (!by || currency === into) return sum
    return {
      ...sum,
      currency: into,
      amount: amount * by,
      refunds: refunds * by,
      income: income * by,
      largest: largest * by,
    }
  })
}

/** How much of each currency can be converted and at what average rate, the most valuable first. */
export function conversionsOf(
  sums: Pick<Sum, 'currency' | 'amount' | 'from'>[],
  { into, last, factor }: Converter,
): Conversion[] {
  const used = new Map<string, { amount: number; size: number; worth: number; asOf?: Day }>()
  for (const { currency, amount, from } of sums) {
    const by = factor(currency, from)
    if (!by || currency === into) continue
    const soFar = used.get(currency) ?? { amount: 0, size: 0, worth: 0 }
    soFar.amount += amount
    soFar.size += Math.abs(amount)
    soFar.worth += Math.abs(amount) * by
    if (last && from > last) soFar.asOf = last
    used.set(currency, soFar)
  }
  return [...used]
    .sort(([, a], [, b]) => b.worth - a.worth)
    .map(([currency, { size, worth, ...rest }]) => {
      const rate = (worth / size) * 10 ** (placesOf(currency) - placesOf(into))
      return { currency, rate: Number(rate.toPrecision(4)), ...rest }
    })
}
