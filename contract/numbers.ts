import { decimalsOf, formatAmount, parseCurrency, placesOf, toAmount, toUnits } from './money'

/** Fifteen digits are all that a float holds. Without the noise beyond them, `ceil(0.1 * 3 * 10)` is 3. */
export const withoutNoise = (x: number): number => Number(x.toPrecision(15))

/** Halves go away from zero, as on a till. */
export const round = (x: number, places = 0): number =>
  (Math.sign(x) * Math.round(withoutNoise(Math.abs(x) * 10 ** places))) / 10 ** places

export const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value))

const figures = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 15 })

const isCurrencySign = (unit: string): boolean => /^[$€£₹¥₩]$/.test(unit)

/** A year is never grouped, and a bare count of four digits reads as well without. */
const mayBeYear = (value: number, unit: string): boolean =>
  Number.isInteger(value) && value >= 1000 && value < 3000 && /^(|years?|yr|AD|BCE?|CE)$/i.test(unit)

/** A value without its unit. Nobody can count twenty zeros, so such a number is written as `5.97 × 10²⁴`. */
export function formatNumber(value: number, unit = ''): string {
  if (mayBeYear(value, unit)) return String(value)
  const [digits, exponent = ''] = value.toExponential().split(/e\+?/)
  if (Number(exponent) < 15 && Number(exponent) > -8) return figures.format(value)
  return `${digits} × 10${[...exponent].map((digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)] ?? '⁻').join('')}`
}

/**
 * A value in full, with its unit. Money is written as it is everywhere else, unless that would round it.
 * `inHundredths` gives any other value two decimals too.
 */
export function formatValue(value: number, { unit = '' }: { unit?: string }, inHundredths = false): string {
  const amount = Math.round(value * 10 ** placesOf(unit))
  if (parseCurrency(unit) === unit && Number.isSafeInteger(amount) && toUnits(amount, unit) === value)
    return formatAmount(toAmount(amount), unit)
  const hundredths = Math.round(value * 100)
  const isExact = Number.isSafeInteger(hundredths) && hundredths / 100 === value
  const number =
    isExact && (inHundredths || isCurrencySign(unit))
      ? formatAmount(toAmount(hundredths), /[¥₩]/.test(unit) ? 'JPY' : 'USD').replace(/ .*/, '')
      : formatNumber(value, unit)
  if (mayBeYear(value, unit) && /^year$/i.test(unit)) return number
  if (isCurrencySign(unit)) return number.replace(/\d/, (digit) => unit + digit)
  return `${number}${unit && unit !== '%' ? ' ' : ''}${unit}`
}

/** Money to its smallest coin. Other results keep two decimals or four digits, whichever says more. */
export function roundResult(value: number, unit = ''): number {
  // The case matters: "cup" is a measure, and "CUP" a peso.
  const isCurrency = parseCurrency(unit) === unit
  const places = isCurrency ? Math.min(decimalsOf(unit), placesOf(unit)) : 2
  const size = Math.abs(value)
  if (size < 1e15 && (isCurrency || isCurrencySign(unit) || size >= 10)) return round(value, places) || 0
  const [digits, exponent] = value.toExponential().split('e')
  return Number(`${round(Number(digits), 3)}e${exponent}`)
}

export const formatResult = (value: number, unit = ''): string =>
  Number.isFinite(value) ? formatValue(roundResult(value, unit), { unit }) : '–'

/** A chart point's value in each series, with NaN for a gap. */
export const valuesOf = ({ value, values }: { value?: number; values?: (number | null)[] }): number[] =>
  (values ?? [value]).map((each) => each ?? NaN)
