import { loneMarkOf, splitNumeral, toAsciiNumeral, type DecimalMark } from '@va/contract/money'

const wholeNumbers = new Intl.NumberFormat('en-US')

/** `5,000`, or `5,000 entries` when given the words for one and for many. */
export function formatCount(count: number, one?: string, many = `${one}s`): string {
  const figure = wholeNumbers.format(count)
  return one ? `${figure} ${count === 1 ? one : many}` : figure
}

export const decimalMarkOf = (locale: string): DecimalMark => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.')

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
