import { toAsciiNumeral } from '@va/contract/money'
import { currenciesOf } from './currencySigns'

export type Sign = '-' | '+' | ''

/** A cell that holds a sum of money, taken apart. What its marks mean is decided for the whole column. */
export type Figure = {
  digits: string
  sign: Sign
  /** The sign was spelled CR or DR, which leaves no doubt about its meaning. */
  isSpelled: boolean
  /** A currency's code or sign, or nothing. */
  unit: string
}

const longestFigure = 48
const parts = /^(\D*?)((?:\d[\d.,' ]*)?\d|(?<!\p{L})[.,]\d+)(?:[.,][-–]{1,2})?(\D*)$/u
const minus = /[-−–—‐△▲]|\(.*\)/
const side = /(?<![A-Z])(?:(CR?|H|CREDIT)|D[RB]?|S|DEBIT)\.?(?![A-Z$])/i

const scientific = /(?<=^[-+]?)(\d)([.,])(\d+)e([-+]?\d\d?)$/i

/** `1.25E+03` as `1250.00`, by moving the mark. */
function inFull(_: string, first: string, mark: string, rest: string, exponent: string): string {
  const places = Math.max(0, Number(exponent)) + 1
  const digits = ('0'.repeat(Math.max(0, -Number(exponent))) + first + rest).padEnd(places + 2, '0')
  return digits.slice(0, places) + mark + digits.slice(places).replace(/(?<=\d\d)0+$/, '')
}

export function readFigure(cell: string): Figure | undefined {
  if (cell.length > longestFigure) return undefined
  const [, before = '', digits, after = ''] = parts.exec(toAsciiNumeral(cell).replace(scientific, inFull)) ?? []
  if (digits === undefined) return undefined
  const around = `${before} ${after}`
  const spelled = side.exec(around)
  const unit = around.replace(side, '').replace(/[-−–—‐△▲+()'*\s]/g, '')
  if (unit && currenciesOf(unit).length === 0) return undefined
  if (spelled) return { digits, unit, sign: spelled[1] ? '+' : '-', isSpelled: true }
  return { digits, unit, sign: minus.test(around) ? '-' : around.includes('+') ? '+' : '', isSpelled: false }
}

/** What banks put in the unused one of a debit and a credit column. */
export const isBlank = (cell: string): boolean => /^[-–—]*$|^(n\/?a|null)$/i.test(cell)

export const isNonZero = (figure?: Figure): figure is Figure => figure !== undefined && /[1-9]/.test(figure.digits)

/** Hundredths, near enough to tell columns apart. No record's amount comes from here. */
export function roughValue(figure?: Figure): number {
  if (!figure) return Number.NaN
  const { digits, sign } = figure
  const [, whole = digits, fraction = ''] = /^(.*)[.,](\d{1,2}|\d{4,})$/.exec(digits) ?? []
  return Math.round(Number(`${whole.replace(/\D/g, '')}.${fraction}0`) * 100) * (sign === '-' ? -1 : 1)
}
