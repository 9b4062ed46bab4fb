import { dayAt, dayNumber, shiftDay, type Day } from '@va/contract/day'
import { roundAmount } from '@va/contract/money'
import type { Recurring, Repeating } from '@va/contract/query/findings'
import { unitAround, type Period } from '@va/contract/query/period'
import { sql, type SQL } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'
import { among } from '../ledger/records'
import { categoryKey } from '../../format/words'
import type { Category } from '../payees/bankRow'
import { conversionsOf, openConverter } from './rates'
import type { Compiled } from './select'
import { annual, seriesIn, varies, type Leaning, type Payment, type Series } from './series'
import type { Run, Total } from './totals'

/** A series that is still running, with its records. */
type Running = { found: Repeating; currency: string; payments: Payment[]; dueUntil: (last: Day) => Day[] }

const keysOf = (...categories: Category[]): string[] => categories.map((name) => categoryKey(name))
const billed = keysOf('Subscriptions', 'Bills', 'Housing', 'Giving', 'Education', 'Fees')
const habitual = keysOf('Groceries', 'Eating out', 'Coffee', 'Shopping', 'Transport', 'Travel')
/** The same coffee every Friday is as regular as any subscription. */
const treats = keysOf('Eating out', 'Coffee')

/** Two yearly payments, the second of which is about due again. */
const lookBackDays = 760
/** An account's last statement may be this old before its silence means that payments have stopped. */
const importLagDays = 100

type Found = Series & { payeeKey: string; currency: string; category: string; last: Payment }

const subscriptions = categoryKey('Subscriptions')
/** These also sell single apps, films and devices. */
const appStores = ['appleservices', 'googleplay', 'microsoft', 'primevideo', 'kindle', 'peloton', 'ring']
/** After this long, a payment that has not come again is neither monthly nor quarterly. */
const quietDays = 100

/** A subscription paid once passes for a year's if it costs several of the user's usual ones. */
function looksAnnual({ last, currency, payeeKey }: Found, all: Found[], knownUntil: Day): boolean {
  const prices = all
    .filter((other) => other.category === subscriptions && other.currency === currency && other.every === 'month')
    .map((other) => other.last.amount)
    .sort((a, b) => a - b)
  const usual = prices[(prices.length - 1) >> 1] ?? Infinity
  return last.amount >= 4 * usual && dayNumber(knownUntil) - last.day >= quietDays && !appStores.includes(payeeKey)
}

function hasThreeAlike(amounts: string[]): boolean {
  const counts = new Map<string, number>()
  return amounts.some((amount) => counts.set(amount, (counts.get(amount) ?? 0) + 1).get(amount) === 3)
}

async function readSeries(db: Db, kind: string, where: SQL, since: number): Promise<Found[]> {
  // With `max`, SQLite takes the category from the latest payment. Three flat texts cross far faster than rows.
  const payees = await readJson<[string, string, string, string, string, string]>(
    db,
    sql`SELECT json_group_array(json_array(payee_key, currency, category_key, seqs, dates, amounts)) FROM (
      SELECT payee_key, currency, category_key, max(date), group_concat(seq) AS seqs, group_concat(date) AS dates,
        group_concat(amount) AS amounts
      FROM records INDEXED BY records_by_payee WHERE ${where} AND kind = ${kind}
      GROUP BY payee_key, currency
      HAVING (count(*) > 1 OR category_key = ${subscriptions}) AND category_key <> ${categoryKey('Cash')})`,
  )
  return payees.flatMap(([payeeKey, currency, category, ...lists]) => {
    const [seqs = [], dates = [], amounts = []] = lists.map((list) => list.split(','))
    const isBilled = kind === 'income' || billed.includes(category)
    const leaning: Leaning = isBilled ? 'billed' : habitual.includes(category) ? 'habitual' : 'neither'
    // A habit counts only at a fixed price, which rules most shops out at once.
    if (leaning === 'habitual' && !hasThreeAlike(amounts)) return []
    const payments = dates.map((date, i) => ({
      seq: Number(seqs[i]),
      day: dayNumber(date),
      amount: Number(amounts[i]),
    }))
    payments.sort((a, b) => a.day - b.day)
    return (payments.length === 1 ? [{ ...annual, payments }] : seriesIn(payments, leaning)).flatMap((series) => {
      const last = series.payments.at(-1)
      const isTreat = series.days < 28 && treats.includes(category)
      return last && !isTreat && overdueOn(series, last) >= since
        ? { ...series, payeeKey, currency, category, last }
        : []
    })
  })
}

const overdueOn = ({ days, slack }: Series, last: Payment): number => last.day + days + slack

/** All payees, in parts, so that one part is searched for series while SQLite reads the next. */
const payeeRanges = ['', 'c', 'f', 'm', 's'].map((first, i, { [i + 1]: last }) =>
  last ? sql`payee_key > ${first} AND payee_key <= ${last}` : sql`payee_key > ${first}`,
)

/** The repeating payments that are still running and whose latest record passes the filter, the dearest first. */
export async function findRecurring(
  db: Db,
  { where, kinds }: Compiled,
  today: Day,
  isNarrow: boolean,
): Promise<Running[]> {
  const kind = kinds.includes('income') ? 'income' : 'spending'
  const since = dayNumber(today) - importLagDays
  const start = shiftDay(today, -lookBackDays)
  const isRecent = sql`date BETWEEN ${start} AND ${today}`
  // A narrow filter spares reading most payees, and so does income. Subscriptions are always read, since `looksAnnual` compares with them.
  const isWanted = sql`payee_key IN (SELECT payee_key FROM records INDEXED BY records_by_date
        WHERE kind = ${kind} AND ${isRecent} AND (category_key = ${subscriptions} OR ${where}))`
  const parts = (isNarrow || kind === 'income' ? [sql`payee_key > '' AND ${isWanted}`] : payeeRanges).map((part) =>
    readSeries(db, kind, sql`${part} AND ${isRecent}`, since),
  )
  const recent = (await Promise.all(parts)).flat()
  const theirs = sql`payee_key IN ${among(recent.map(({ payeeKey }) => payeeKey))} AND date <= ${today}`
  const all = await readSeries(db, kind, theirs, since)

  const latest = await readJson<[seq: number, payee: string, knownUntil: Day]>(
    db,
    sql`SELECT json_group_array(json_array(seq, ifnull(payee, title), (
        SELECT max(date) FROM records AS other INDEXED BY records_by_account
        WHERE other.kind IN ('spending', 'income') AND other.account_id IS records.account_id
          AND other.currency = records.currency AND other.date <= ${today})))
      FROM records NOT INDEXED WHERE seq IN ${among(all.map(({ last }) => last.seq))} AND ${where}`,
  )
  const known = new Map(latest.map(([seq, ...rest]) => [seq, rest]))
  return all
    .flatMap((series) => {
      const [payee, until] = known.get(series.last.seq) ?? []
      if (!payee || !until || overdueOn(series, series.last) < dayNumber(until)) return []
      const { currency, payments, payeeKey } = series
      const isGuess = payments.length === 1
      if (isGuess && !looksAnnual(series, all, until)) return []
      // It stays the same when later payments arrive, so an old answer still opens its records.
      const id = `${payeeKey} ${payments[0]?.seq}`
      const dueUntil = (last: Day): Day[] => datesOf(series, today, last)
      const next = dueUntil(shiftDay(today, Math.ceil(2 * series.days)))[0] ?? today
      return {
        found: { id, payee, next, ...priceOf(series), ...(isGuess && { isGuess }) },
        currency,
        payments,
        dueUntil,
      }
    })
    .sort((a, b) => b.found.yearly - a.found.yearly)
}

type Listing = Pick<Total, 'currency' | 'converted'> & { recurring: Recurring }

/** For each currency, the series that were paid or fall due in a period. Prices are converted at their last day's rate. */
export async function listRecurring({ db, query }: Run, running: Running[], { from, to }: Period): Promise<Listing[]> {
  const converter = query.in
    ? await openConverter(
        db,
        query.in,
        running.map(({ currency }) => currency),
      )
    : undefined
  const isWithin = (day: Day): boolean => day >= (from ?? day) && day <= (to ?? day)
  const all = running.flatMap(({ found, currency: paidIn, payments, dueUntil }) => {
    const due = to ? dueUntil(to).filter(isWithin).length : 0
    if (to && due === 0 && !payments.some(({ day }) => isWithin(dayAt(day)))) return []
    const paid = { currency: paidIn, amount: found.yearly, from: dayAt(payments.at(-1)?.day ?? 0) }
    const factor = converter?.factor(paidIn, paid.from)
    const currency = converter && factor ? converter.into : paidIn
    const worth = (amount: number): number =>
      currency === paidIn ? amount : roundAmount(amount * (factor ?? 1), currency)
    const { amount, yearly, change } = found
    const payment = {
      ...found,
      amount: worth(amount),
      yearly: worth(yearly),
      ...(change && { change: { ...change, was: worth(change.was) } }),
    }
    return { currency, payment, paid, due: due * payment.amount }
  })
  all.sort(
    (a, b) =>
      (query.sort === 'latest' && b.paid.from.localeCompare(a.paid.from)) || b.payment.yearly - a.payment.yearly,
  )
  return [...new Set(all.map(({ currency }) => currency))]
    .map((currency): Listing => {
      const own = all.filter((each) => each.currency === currency)
      const shown = own.slice(0, query.top)
      const due = shown.reduce((sum, each) => sum + each.due, 0)
      const amounts = converter
        ? conversionsOf(
            shown.map(({ paid }) => paid),
            converter,
          )
        : []
      return {
        currency,
        recurring: { payments: shown.map(({ payment }) => payment), all: own.length, ...(due > 0 && { due }) },
        ...(amounts.length > 0 && { converted: { source: converter?.source ?? '', amounts } }),
      }
    })
    .sort((a, b) => b.recurring.all - a.recurring.all)
}

function priceOf(series: Found): Omit<Repeating, 'id' | 'payee' | 'next'> {
  const { every, perYear, payments, currency, last } = series
  if (varies(series)) {
    const year = payments.slice(-perYear)
    const mean = year.reduce((sum, { amount }) => sum + amount, 0) / year.length
    return { every, amount: roundAmount(mean, currency), yearly: roundAmount(mean * perYear, currency), varies: true }
  }
  const place = payments.findLastIndex(({ amount }) => amount !== last.amount)
  const [earlier, before, after] = [payments[place - 1], payments[place], payments[place + 1]]
  // One odd bill between two of the usual size changed no price.
  const hasChanged = before && after && after.day > last.day - 365 && earlier?.amount !== last.amount
  const change = hasChanged && { change: { was: before.amount, on: dayAt(after.day) } }
  return { every, amount: last.amount, yearly: last.amount * perYear, ...change }
}

/** The value that the most payments agree with, and of equals the latest. */
function commonest(
  payments: Payment[],
  valueOf: (day: number) => number,
  fits = (value: number, day: number): boolean => value === valueOf(day),
): number {
  const times = (value: number): number => payments.filter(({ day }) => fits(value, day)).length
  return payments.map(({ day }) => valueOf(day)).reduce((best, value) => (times(value) >= times(best) ? value : best))
}

const dayOfMonth = (day: number): number => Number(dayAt(day).slice(8))

/** What is due on the 31st is paid on the last day of a shorter month. */
const isDueOn = (usual: number, day: number): boolean =>
  dayOfMonth(day + 1) === 1 ? usual >= dayOfMonth(day) : usual === dayOfMonth(day)

const mostDates = 1000

/** When it is expected, on its usual day of the week or month: the last payment may have been moved off a weekend. */
function datesOf({ days, perYear, payments, last }: Found, from: Day, to: Day): Day[] {
  const recent = payments.slice(-7)
  const weekday = commonest(recent, (day) => day % 7)
  const usual = commonest(recent, dayOfMonth, isDueOn)
  const paid = dayAt(last.day)
  // Paid on the 2nd for the 30th, it belongs to the month before.
  const shift = Math.round((dayOfMonth(last.day) - usual) / 31)
  function nth(count: number): Day {
    if (days % 7 === 0) return dayAt(last.day + count * days + ((weekday - (last.day % 7) + 10) % 7) - 3)
    const month = unitAround(paid, 'month', shift + (count * 12) / perYear)
    return dayAt(Math.min(dayNumber(month.from) + usual - 1, dayNumber(month.to)))
  }
  const dates: Day[] = []
  for (let count = 1, date = nth(1); count <= mostDates && date <= to; date = nth(++count))
    if (date >= from) dates.push(date)
  return dates
}
