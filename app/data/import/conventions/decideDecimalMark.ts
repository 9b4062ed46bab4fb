import { decimalsOf, loneMarkOf, parseAmount, type AmountReading, type DecimalMark } from '@va/contract/money'
import { tally } from '../tally'
import type { Decision } from './decision'

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.')

/** `1,234` or `1.234`: a thousand and more, or one and a bit. */
export const isAmbiguous = (digits: string): boolean => loneMarkOf(digits) !== undefined

function markShownBy(digits: string): DecimalMark | undefined {
  const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','))
  if (last < 0 || isAmbiguous(digits)) return undefined
  const mark = digits[last] === '.' ? '.' : ','
  return digits.indexOf(mark) < last ? otherMark(mark) : mark
}

/** `numerals` are all the amounts and balances of a file, and `currency` that of its first ambiguous amount. */
export function decideDecimalMark(numerals: string[], currency: string): Decision<DecimalMark> {
  const [shown, contrary] = tally(numerals.map(markShownBy)).flatMap(([mark]) => mark ?? [])
  const lone = numerals.find(isAmbiguous)?.at(-4)
  if (!lone || (shown && !contrary)) return { guess: shown ?? '.' }
  if (decimalsOf(currency) === 0) return { guess: otherMark(lone) }
  const groupMark = decimalsOf(currency) > 2 ? otherMark(lone) : lone
  const guess = shown ?? otherMark(groupMark)
  return { guess, options: [guess, otherMark(guess)] }
}

/** Once the mark is known, zeros past the second decimal place say nothing. */
export function readAmount(digits: string, mark: DecimalMark): AmountReading {
  const padding = mark === '.' ? /(?<=^[^.]*\.\d\d)0+$/ : /(?<=^[^,]*,\d\d)0+$/
  const reading = parseAmount(digits.replace(padding, ''), { groupMark: otherMark(mark) })
  return 'problem' in reading && reading.problem === 'ambiguous' ? { problem: 'too_precise' } : reading
}
