import * as iso4217 from 'dinero.js/currencies'

/**
 * Hundredths of a currency's main unit, or thousandths where it has three decimals:
 * 12.50 EUR is 1250, 1200 JPY is 120000 and 4.375 KWD is 4375.
 */
export type Amount = number & { readonly brand: 'Amount' }

export function toAmount(count: number): Amount {
  if (!Number.isSafeInteger(count)) throw new RangeError('An amount is a whole number')
  return count as Amount
}

const decimalsByCurrency = new Map<string, number>(Object.values(iso4217).map(({ code, exponent }) => [code, exponent]))

export const currencies: readonly string[] = [...decimalsByCurrency.keys()]

export const decimalsOf = (currency = ''): number => decimalsByCurrency.get(currency) ?? 2

/** The decimal places that an `Amount` of this currency counts in. */
export const placesOf = (currency?: string): 2 | 3 => (decimalsOf(currency) === 3 ? 3 : 2)

/** In the main unit, as a float: for drawing, never for adding up. */
export const toUnits = (amount: number, currency?: string): number => amount / 10 ** placesOf(currency)

/** A share or a converted sum, to the currency's smallest coin. */
export function roundAmount(amount: number, currency: string): Amount {
  const coin = decimalsOf(currency) === 0 ? 100 : 1
  return toAmount(Math.round(amount / coin) * coin || 0)
}

/** The first database and backup 1 count hundredths in every currency. */
export const fromHundredths = (hundredths: number, currency?: string): number =>
  hundredths * 10 ** (placesOf(currency) - 2)

/** Their unit is worth a few cents or less, so that a million may be the price of a car. */
const smallUnits = new Set(
  `AFN ALL AMD AOA ARS BDT BIF BTN CDF CLP COP CRC CUP CVE CZK DJF DOP DZD EGP ETB GMD GNF GYD HTG HUF IDR INR IQD
  IRR ISK JMD JPY KES KGS KHR KMF KPW KRW KZT LAK LBP LKR LRD MGA MKD MMK MNT MUR MWK MZN NGN NIO NPR PHP PKR PYG
  RSD RUB RWF SDG SLL SOS SSP SYP THB TRY TWD TZS UAH UGX UYU UZS VES VND VUV XAF XOF XPF YER`.split(/\s+/),
)

const mostUnits = (currency = ''): number => (smallUnits.has(currency) ? 1_000_000_000 : 1_000_000)

export const largestAmountOf = (currency?: string): Amount => toAmount(mostUnits(currency) * 10 ** placesOf(currency))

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
  const places = placesOf(currency)
  // The app itself writes `4.375` into a field, in every locale.
  const isThousandths = places === 3 && (mark === '.' || (mark === ',' && (groupMark ?? ',') !== ','))
  if (mark && !isThousandths && (mark !== groupMark || places === 3)) return { problem: 'ambiguous' }

  const [whole, fraction = ''] = (isThousandths ? written.split(mark) : splitNumeral(written)) ?? []
  if (whole === undefined) return { problem: 'not_a_number' }
  if (fraction.length > places) return { problem: 'too_precise' }

  const count = Number(whole + fraction.padEnd(places, '0'))
  if (count === 0) return { problem: 'not_positive' }
  return count > largestAmountOf(currency) ? { problem: 'too_large' } : { amount: toAmount(count) }
}

/** Phone keypads also type full-width, Arabic and Persian digits, narrow spaces and curly apostrophes. */
export const toAsciiNumeral = (text: string): string =>
  /^[!-~]*$/.test(text)
    ? text
    : text
        .normalize('NFKC')
        .trim()
        .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(/٫/g, '.')
        .replace(/[’٬]/g, "'")

export function describeAmountProblem(problem: AmountProblem, text: string, currency?: string): string {
  const written = toAsciiNumeral(text)
  const places = placesOf(currency)
  const wording: Record<AmountProblem, string> = {
    empty: 'Enter an amount.',
    not_a_number: 'Enter a number, such as 12.50.',
    not_positive: 'The amount must be greater than 0.',
    too_precise: `Use at most ${places} decimal places.`,
    too_large: `The amount can be at most ${withCommas(String(mostUnits(currency)))}.`,
    ambiguous: `${written} could mean ${written.replace(/\D/g, '')} or ${written.replace(',', '.')}. Leave out the thousands mark, or use ${places === 3 ? 'a decimal point' : 'at most 2 decimal places'}.`,
  }
  return wording[problem]
}

/** `1234.50`, or `1200` in a currency without decimals: the form for fields, requests and files. */
export function plainAmount(amount: Amount, currency: string): string {
  const places = placesOf(currency)
  const digits = String(Math.abs(amount)).padStart(places + 1, '0')
  const whole = `${amount < 0 ? '-' : ''}${digits.slice(0, -places)}`
  const fraction = digits.slice(-places)
  return decimalsOf(currency) === 0 && fraction === '00' ? whole : `${whole}.${fraction}`
}

const withCommas = (numeral: string): string => numeral.replace(/\B(?=(\d{3})+(?!\d))/g, ',')

/** `1,234.50 EUR`, the same in every locale. */
export const formatAmount = (amount: Amount, currency: string): string =>
  `${withCommas(plainAmount(amount, currency))} ${currency}`

export const moneyKinds = ['spending', 'refund', 'income', 'transfer'] as const
