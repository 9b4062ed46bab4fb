import { largestAmount, toAmount, type Amount } from '@va/contract/money'
import { isNonZero } from './cells/readFigure'
import type { Conventions } from './conventions/decideConventions'
import { currencyOf } from './conventions/decideCurrency'
import { readAmount } from './conventions/decideDecimalMark'
import type { Entry } from './readEntries'
import type { SkipReason } from './skipReasons'

/** The exact amount of a row, whatever its sign, with a fee if one comes on top. */
export function readMoney(
  { figure, fee, unit }: Entry,
  conventions: Conventions,
): { amount: Amount; currency: string } | SkipReason {
  const currency = currencyOf(unit, conventions.currency)
  if (!currency) return 'bad_currency'
  let sum = 0
  for (const { digits } of [figure, fee].filter(isNonZero)) {
    const reading = readAmount(digits, conventions.decimalMark)
    if ('amount' in reading) sum += reading.amount
    else return reading.problem === 'too_large' || reading.problem === 'too_precise' ? reading.problem : 'bad_amount'
  }
  if (sum > largestAmount) return 'too_large'
  return sum > 0 ? { amount: toAmount(sum), currency } : 'bad_amount'
}
