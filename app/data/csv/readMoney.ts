import type { Amount } from '@va/contract/money'
import { currencyOf } from './conventions/decideCurrency'
import { readAmount } from './conventions/decideDecimalMark'
import type { Conventions } from './conventions/decideConventions'
import type { Entry } from './readEntries'
import type { SkipReason } from './skipReasons'

/** The exact amount of a row, whatever its sign. */
export function readMoney(
  { figure, unit }: Entry,
  conventions: Conventions,
): { amount: Amount; currency: string } | SkipReason {
  const currency = currencyOf(unit, conventions.currency)
  if (!currency) return 'bad_currency'
  const reading = readAmount(figure?.digits ?? '', conventions.decimalMark)
  if ('amount' in reading) return { amount: reading.amount, currency }
  return reading.problem === 'too_large' || reading.problem === 'too_precise' ? reading.problem : 'bad_amount'
}
