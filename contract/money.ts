import * as iso4217 from 'dinero.js/currencies'

/** Hundredths of a currency's main unit, in every currency: 12.50 EUR is 1250 and 1200 JPY is 120000. */
export type Amount = number & { readonly brand: 'Amount' }

export function toAmount(hundredths: number): Amount {
  if (!Number.isSafeInteger(hundredths)) throw new RangeError('An amount is a whole number of hundredths')
  return hundredths as Amount
}

export const largestAmount = toAmount(1_000_000_00)

const decimalsByCurrency = new Map<string, number>(Object.values(iso4217).map(({ code, exponent }) => [code, exponent]))

export const currencies: readonly string[] = [...decimalsByCurrency.keys()]

export const decimalsOf = (currency = ''): number => decimalsByCurrency.get(currency) ?? 2

/** The ISO 4217 code that the text spells, in any letter case. */
export function parseCurrency(text: string): string | undefined {
  const code = text.trim().toUpperCase()
  return decimalsByCurrency.has(code) ? code : undefined
}

export type AmountProblem = 'empty' | 'not_a_number' | 'not_positive' | 'too_precise' | 'too_large' | 'ambiguous'
export type AmountReading = { amount: Amount } | { problem: AmountProblem }

export type DecimalMark = '.' | ','

type Notation = {
  currency?: string
  /** The mark that the writer is known to group thousands with. Without it, `1,234` is ambiguous. */
  groupMark?: string
}

const ungrouped = /^\d*$/
// Thousands, or lakhs and crores, with the same mark throughout.
const grouped = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d{2})+,\d{3}$/
const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/
const longestNumeral = 40

/** The mark in `1,234` or `1.234`, which may group thousands or start the decimals. */
export const loneMarkOf = (written: string): string | undefined => loneMark.exec(written)?.[1]

/** The digits before and after the decimal mark of an unsigned numeral. A lone mark counts as grouping. */
export function splitNumeral(written: string): [whole: string, fraction: string] | undefined {
  const decimal = grouped.test(written) ? null : /^(.*)([.,])(\d*)$/.exec(written)
  const [, whole = written, decimalMark, fraction = ''] = decimal ?? []
  const isWhole = ungrouped.test(whole) || (grouped.test(whole) && !(decimalMark && whole.includes(decimalMark)))
  return isWhole ? [whole.replace(/\D/g, ''), fraction] : undefined
}

/** Builds an amount from the written digits, so that no float and no rounding is involved. */
export function parseAmount(text: string, { currency, groupMark }: Notation = {}): AmountReading {
  const written = toAsciiNumeral(text)
  if (written === '') return { problem: 'empty' }
  if (written.length > longestNumeral || !/\d/.test(written)) return { problem: 'not_a_number' }
  if (/^[-−–] ?[\d.,]/.test(written)) return { problem: 'not_positive' }

  const mark = loneMarkOf(written)
  const hasThirdDecimal = decimalsOf(currency) > 2
  if (mark && (mark !== groupMark || hasThirdDecimal)) return { problem: 'ambiguous' }

  const digits = splitNumeral(written)
  if (!digits) return { problem: 'not_a_number' }
  const [whole, fraction] = digits
  if (fraction.length > 2) return { problem: 'too_precise' }

  const hundredths = Number(whole + fraction.padEnd(2, '0'))
  if (hundredths === 0) return { problem: 'not_positive' }
  return hundredths > largestAmount ? { problem: 'too_large' } : { amount: toAmount(hundredths) }
}

/** Phone keypads also type full-width, Arabic and Persian digits, narrow spaces and curly apostrophes. */
export const toAsciiNumeral = (text: string): string =>
  text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")

export function describeAmountProblem(problem: AmountProblem, text: string): string {
  const written = toAsciiNumeral(text)
  const wording: Record<AmountProblem, string> = {
    empty: 'Enter an amount.',
    not_a_number: 'Enter a number, such as 12.50.',
    not_positive: 'The amount must be greater than 0. Refunds cannot be recorded.',
    too_precise: 'Use at most 2 decimal places.',
    too_large: 'The amount can be at most 1,000,000.',
    ambiguous: `${written} could mean ${written.replace(/\D/g, '')} or ${written.replace(',', '.')}. Leave out the thousands mark, or use at most 2 decimal places.`,
  }
  return wording[problem]
}

/** `1234.50`, or `1200` in a currency without decimals: the form for fields, requests and files. */
export function plainAmount(amount: Amount, currency: string): string {
  const digits = String(Math.abs(amount)).padStart(3, '0')
  const whole = `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}`
  const fraction = digits.slice(-2)
  return decimalsOf(currency) === 0 && fraction === '00' ? whole : `${whole}.${fraction}`
}

/** `1,234.50 EUR`, the same in every locale. */
export const formatAmount = (amount: Amount, currency: string): string =>
  `${plainAmount(amount, currency).replace(/\B(?=(\d{3})+(?!\d))/g, ',')} ${currency}`
