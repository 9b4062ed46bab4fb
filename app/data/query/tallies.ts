import type { DayRange } from '@va/contract/day'
import { roundAmount, toAmount, type Amount } from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import type { CurrencyTotal } from '../ledger/spendingTotals'
import type { MoneyKind } from '../ledger/userRecord'

/** The records that each measure counts. A transfer is in none. */
export const kindsOf: Record<NonNullable<SpendingQuery['of']>, MoneyKind[]> = {
  spending: ['spending', 'refund'],
  income: ['income'],
  net: ['spending', 'refund', 'income'],
}

/** Spending is purchases less refunds. Beside income, it is what is taken away. */
export const signOf = (kind: string, counted: string[]): number =>
  kind === (counted.includes('income') ? 'spending' : 'refund') ? -1 : 1

/** `refunds` and `income` are the parts of `amount` that came in, where there are any. */
export type Tally = { amount: Amount; count: number; refunds?: Amount; income?: Amount }

/**
 * The money of one group, or of its `part` in one series, in one currency. Converted amounts are not yet rounded.
 * Its days may reach as far as those of all the groups together.
 */
export type Sum = DayRange & {
  key: string
  part: string
  currency: string
  amount: number
  count: number
  refunds: number
  income: number
  /** The `seq` of its last entry. */
  newest: number
  largest: number
}

export const rounded = (sum: number, currency: string): Amount =>
  Number.isInteger(sum) ? toAmount(sum) : roundAmount(sum, currency)

export function totalOf(sums: Partial<Record<keyof Tally, number>>[], currency = ''): Tally {
  let [amount, count, refunds, income] = [0, 0, 0, 0]
  for (const sum of sums) {
    amount += sum.amount ?? 0
    count += sum.count ?? 0
    refunds += sum.refunds ?? 0
    income += sum.income ?? 0
  }
  return withMoneyIn({ amount: rounded(amount, currency), count }, refunds, income, currency)
}

export function withMoneyIn<Total extends Tally>(
  total: Total,
  refunds: number,
  income: number,
  currency: string,
): Total {
  if (rounded(refunds, currency) > 0) total.refunds = rounded(refunds, currency)
  if (rounded(income, currency) > 0) total.income = rounded(income, currency)
  return total
}

/** Adds up the sums that share a name, which becomes their key. */
export function merged(sums: Sum[], nameOf: (sum: Sum) => string): Sum[] {
  const all = new Map<string, Sum>()
  for (const sum of sums) {
    const key = nameOf(sum)
    const into = all.get(key)
    if (!into) all.set(key, { ...sum, key })
    else {
      into.amount += sum.amount
      into.count += sum.count
      into.refunds += sum.refunds
      into.income += sum.income
      into.newest = Math.max(into.newest, sum.newest)
      into.largest = Math.max(into.largest, sum.largest)
      if (sum.from < into.from) into.from = sum.from
      if (sum.to > into.to) into.to = sum.to
    }
  }
  return [...all.values()]
}

/** Keeps currencies apart, the most used first. */
export function perCurrency(all: Sum[]): (CurrencyTotal & Tally & { sums: Sum[] })[] {
  return merged(all, ({ currency }) => currency)
    .map(({ currency, ...whole }) => ({
      currency,
      sums: all.filter((sum) => sum.currency === currency),
      ...totalOf([whole], currency),
    }))
    .sort((a, b) => b.count - a.count || a.currency.localeCompare(b.currency))
}
