import { loneMarkOf, splitNumeral, toAsciiNumeral, type DecimalMark } from '@va/contract/money'

/** A number as people write it, with either decimal mark. `decimalMark` settles only `1,234` and `1.234`. */
export function readNumber(text: string, decimalMark: DecimalMark): number | undefined {
  // Most of a table's thousands of cells need no more than this.
  if (/^\d{1,15}(\.\d\d?)?$/.test(text)) return Number(text)
  const [, minus, digits = ''] = /^(?:([-−–])|\+)? ?(.*)$/s.exec(toAsciiNumeral(text)) ?? []
  const parts = loneMarkOf(digits) === decimalMark ? digits.split(decimalMark) : splitNumeral(digits)
  const value = Number(parts?.join('.'))
  if (!Number.isFinite(value)) return undefined
  return minus ? 0 - value : value
}
