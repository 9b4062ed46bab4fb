import { shiftDay } from '@va/contract/day'
import { formatAmount, roundAmount, toAmount } from '@va/contract/money'
import type { BudgetLine } from '@va/contract/query/findings'
import { costOf } from '@va/contract/query/meaning'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import { formatCount } from '../../format/numbers'
import { formatPeriod, namePeriod } from '../../format/time'
import { during, listed, quoted } from './wording'

/** A sentence under a figure: the `answer` to the question, a `detail` of how it came about, or a `notice` of what is amiss. */
export type Remark = {
  role: 'answer' | 'detail' | 'notice'
  words: string
  /** Whether it went up or down. */
  sign?: number
  tone?: 'success' | 'caution' | 'danger'
}

type Said = Remark | false | 0 | '' | undefined

const detail = (words: string): Remark => ({ role: 'detail', words })
const notice = (words: string): Remark => ({ role: 'notice', words })

export const moneyIn = ({ currency = '' }: Coverage, amount: number): string => formatAmount(toAmount(amount), currency)

/** For a share of a sum, which is seldom a whole number of coins. */
export const aboutIn = (coverage: Coverage, amount: number): string =>
  moneyIn(coverage, roundAmount(amount, coverage.currency ?? ''))

export const shortDay = (day: string, now?: Date): string | undefined => formatPeriod({ from: day, to: day }, now)

/** All that the device itself says of a result, on screen and when it is copied. No model has read the figures. */
export function remarksOn(coverage: Coverage = {}, query: SpendingQuery = {}, now?: Date): Remark[] {
  const { average, total, refunds } = coverage
  const unit = query.per === 'week' || query.per === 'month' ? `calendar ${query.per}` : query.per
  const said: Said[] = [
    ...describeBudget(coverage),
    ...describeRecurring(coverage, query, now),
    compareWithOther(coverage, query, now),
    ...describeNet(coverage, query),
    unit &&
      average &&
      total !== undefined &&
      detail(`${moneyIn(coverage, total)} in all, over ${formatCount(average.over, unit)}`),
    refunds && query.of !== 'net' && detail(`After ${moneyIn(coverage, refunds)} of refunds`),
    ...describeConversion(coverage, query, now),
    ...describeUnknown(coverage),
  ]
  return said.flatMap((each) => each || [])
}

/** `by this day in December`, `in 2026`, `on 7 Jan 2027`. A month needs its year only where it could be mistaken. */
function duringOther({ from, vs }: Coverage, now?: Date): string {
  const isRecent = from && vs?.from && vs.from < from && shiftDay(vs.from, 300) > from
  const name = vs && namePeriod(vs, isRecent ? 'MMMM' : 'MMMM y')
  if (name) return `${vs?.upTo ? 'by this day ' : ''}in ${name}`
  return during({ from: vs?.from, to: vs?.upTo ?? vs?.to }, now) ?? 'over all time'
}

/** `55.20 GBP less than by this day in December`. */
function compareWithOther(coverage: Coverage, { per, of = 'spending' }: SpendingQuery, now?: Date): Said {
  const { vs, total, average } = coverage
  if (!vs) return undefined
  const when = duringOther(coverage, now)
  // A period with no records may only be one that was never imported, so no difference is claimed.
  if (vs.count === 0) return detail(`Nothing to compare: no such records ${when}`)
  const each = per ? ` per ${per}` : ''
  if (total === undefined) return detail(`${moneyIn(coverage, vs.amount)}${each} ${when}`)
  const change = (average?.amount ?? total) - vs.amount
  if (change === 0) return detail(`The same as ${when}`)
  const words = `${moneyIn(coverage, Math.abs(change))} ${change < 0 ? 'less' : 'more'}${each} than ${when}`
  // Spending more is no error, so only good news takes a colour.
  const isGood = of === 'spending' ? change < 0 : change > 0
  return { role: 'answer', words, sign: Math.sign(change), ...(isGood && { tone: 'success' }) }
}

function describeNet(coverage: Coverage, { of }: SpendingQuery): Said[] {
  const { total, income = 0, refunds } = coverage
  if (of !== 'net' || total === undefined) return []
  const after = refunds ? ` after ${moneyIn(coverage, refunds)} of refunds` : ''
  const parts = detail(`Income ${moneyIn(coverage, income)}, spending ${moneyIn(coverage, income - total)}${after}`)
  if (coverage.of) return [parts]
  if (income === 0) return [parts, notice('No income is recorded here, so this is spending alone.')]
  const percent = Math.round((100 * Math.min(total, income)) / income)
  const verdict: Remark =
    total < 0
      ? { role: 'answer', words: `You spent ${moneyIn(coverage, -total)} more than came in` }
      : { role: 'answer', words: `You kept ${percent || 'under 1'}% of your income`, tone: 'success' }
  return [total !== 0 && verdict, parts]
}

function describeConversion(coverage: Coverage, query: SpendingQuery, now?: Date): Said[] {
  const { converted, leftOut, currency } = coverage
  const amounts = converted?.amounts.map(
    (each) => `${moneyIn(each, each.amount)} at ${formatRate(each.rate, each.currency, currency)}`,
  )
  const asOf = converted?.amounts.find((each) => each.asOf)?.asOf
  const stale = asOf ? `, the latest of ${shortDay(asOf, now)}` : ''
  const left = listed(leftOut?.map((each) => moneyIn(each, each.amount)) ?? [], 'and')
  return [
    amounts &&
      detail(
        `Approximate: includes ${listed(amounts, 'and')}, averaged over each day’s rate (${converted?.source}${stale})`,
      ),
    left &&
      notice(
        query.in
          ? `Not converted, and not included: ${left}. There is no rate for it.`
          : `Not counted, being in another currency: ${left}.`,
      ),
    query.in &&
      currency &&
      currency !== query.in &&
      notice(`Not converted to ${query.in}: this device has no exchange rate for these days.`),
  ]
}

/** The way round that people quote it: `1 GBP = 191.2 JPY`, not a row of zeros. */
const formatRate = (rate: number, from: string, to = ''): string =>
  rate < 0.1
    ? `1 ${to} = ${Number((1 / rate).toPrecision(4)).toLocaleString('en-US')} ${from}`
    : `1 ${from} = ${rate} ${to}`

function describeUnknown({ unknown, unnamed }: Coverage): Said[] {
  const { payees = [], accounts = [], known = [] } = unnamed ?? {}
  const yours = known.length > 0 ? ` You have ${quoted(known, 'and')}.` : ''
  return [
    unknown &&
      notice(
        `You have no category or payee called ${quoted(unknown)}, so nothing was left out for ${unknown.length > 1 ? 'them' : 'it'}.`,
      ),
    payees.length > 0 && notice(`You have no payee called ${quoted(payees)}.`),
    accounts.length > 0 && notice(`You have no account called ${quoted(accounts)}.${yours}`),
  ]
}

function describeRecurring(coverage: Coverage, query: SpendingQuery, now?: Date): Said[] {
  const { recurring, total, count } = coverage
  if (!recurring) return []
  const { payments, due } = recurring
  const money = (amount: number): string => aboutIn(coverage, amount)
  const other =
    query.per === 'month' ? `${money(costOf(payments))} a year` : `${money(costOf(payments, 'month'))} a month`
  const risen = payments.filter(({ amount, change }) => change && change.was < amount)
  const added = risen.reduce((sum, { amount, yearly, change }) => sum + yearly * (1 - (change?.was ?? 0) / amount), 0)
  const who =
    risen.length > 2 ? `${risen.length} of them` : listed([...new Set(risen.map(({ payee }) => payee))], 'and')
  const when = during(query, now)
  return [
    { role: 'answer', words: `${formatCount(payments.length, 'repeating payment')}, about ${other}` },
    who && {
      role: 'answer',
      sign: 1,
      tone: query.of === 'income' ? 'success' : 'caution',
      words: `${who} went up, adding ${money(added)} a year`,
    },
    when && count && total !== undefined && detail(`${money(total)} paid ${when}`),
    due && query.to && detail(`${money(due)} still due by ${shortDay(query.to, now)}`),
  ]
}

/** Spending comes in lumps, so this share of a budget above its pace is still on track. */
const leeway = 0.05

/** How a budget stands: `45.00 GBP over`, `120.00 GBP left, on track`. */
export function standingOf(
  { limit, amount, elapsed, usual }: BudgetLine,
  coverage: Coverage,
): Pick<Remark, 'words' | 'tone'> {
  const gap = moneyIn(coverage, Math.abs(limit - amount))
  if (amount > limit) return { words: `${gap} over budget`, tone: 'danger' }
  if (amount === limit) return { words: 'All used' }
  if (elapsed >= 1) return { words: `${gap} under budget`, tone: 'success' }
  if (amount === 0) return { words: `${gap} left` }
  const isFast = amount > limit * ((usual ?? elapsed) + leeway)
  return { words: `${gap} left, ${isFast ? 'going fast' : 'on track'}`, tone: isFast ? 'caution' : 'success' }
}

function describeBudget(coverage: Coverage): Said[] {
  if (!coverage.budget) return []
  const { whole, lines, daysLeft } = coverage.budget
  const { limit, amount, elapsed, usual, count } = whole
  // A month that was never imported has not been kept under budget.
  if (count === 0 && elapsed > 0) return [notice('No spending is recorded against this budget for these days.')]
  const isRunning = elapsed > 0 && daysLeft > 0 && amount < limit
  const days = daysLeft === 1 ? 'for today' : `a day for ${daysLeft} days`
  const over = lines.filter((line) => line.amount > line.limit).length
  return [
    { role: 'answer', ...standingOf(whole, coverage) },
    isRunning &&
      detail(
        `That is ${aboutIn(coverage, (limit - amount) / daysLeft)} ${days}. ${usual ? "Last month's" : 'An even'} pace would be ${aboutIn(coverage, limit * (usual ?? elapsed))} by today.`,
      ),
    over > 0 && lines.length > 1 && detail(`${over} of these ${lines.length} ${over > 1 ? 'are' : 'is'} over`),
  ]
}
