import { formatQuantity } from 'format-quantity'
import { numericQuantity } from 'numeric-quantity'

const { raw } = String

// Unicode properties would cover more scripts, but the patterns built from them take tens of milliseconds to compile.
const digit = '[0-9٠-٩۰-۹०-९０-９]'
const vulgar = '[¼-¾⅐-⅞]'
const mixed = raw`(?:${digit}{1,4}(?:\s|-| and |と|(?=${vulgar})))?(?:${vulgar}|${digit}{1,2}[/⁄]${digit}{1,2})`
// "2 400 g tins" are two numbers, so a plain space groups thousands only where they cannot be.
const spaced = raw`\d{1,3}(?:[\u00A0\u202F]\d{3}| 0\d\d(?= ?(?:g|ml)\b)| \d{3}(?=(?: ?(?:g|ml))?$| ?(?:g|ml) d[e'’]))`
const decimal = raw`${digit}{1,9}(?:[.,]${digit}{1,6})?|\.\d{1,6}`
const number = raw`(?:${mixed}|${spaced}|${decimal})(?!${digit})`

/** A number as recipes write it, or a range and what joins its ends: "1 1/2", "0,5", "2–3", "2 à 3". */
const numberOrRange = new RegExp(raw`(${number})(?:( ?[-–—~〜～至到] ?| (?:to|or|bis|à|a|ou|o) )(${number}))?`, 'g')

export type Amount = { start: number; end: number; ends: string[]; joint?: string; after: string }

export const findAmounts = (text: string): Amount[] =>
  [...text.matchAll(numberOrRange)].map(({ 0: whole, 1: from = '', 2: joint, 3: to, index: start }) => {
    const end = start + whole.length
    return { start, end, ends: to ? [from, to] : [from], joint, after: text.slice(end, end + 80) }
  })

const smallMetric = /^ ?(?:gr?|gram\w*|mg|ml|г|мл)(?![a-zà-žа-я])/i
const largeMetric = /^ ?(?:kg|[cd]?l|кг|л)(?![a-zà-žа-я])/i

/** Nobody weighs thousandths of a gram, so before such a unit a mark and three digits are thousands. */
export function readAmount(written: string, after = ''): number {
  const grouping = smallMetric.test(after) ? /^([1-9]\d{0,2})[\s.,](\d{3})$/ : /^([1-9]\d{0,2})\s(\d{3})$/
  const plain = written.replace(grouping, '$1$2').replace(',', '.')
  return numericQuantity(plain.replace(/ and |[\sと-]/, ' '), { round: false })
}

const isMultiple = (value: number, of: number): boolean => Math.abs(value / of - Math.round(value / of)) < 1e-6

/** What a kitchen scale or a jug can measure. */
function toMeasurable(value: number): number {
  if (isMultiple(value, value < 10 ? 0.05 : value < 20 ? 0.5 : 1)) return Number(value.toFixed(2))
  if (value < 10) return Number(value.toPrecision(2))
  return value < 100 ? Math.round(value) : Math.round(value / 5) * 5
}

/** The nearest amount that spoons, cups or a knife can give. */
function toKitchenFraction(value: number): number {
  if (isMultiple(value, 1 / 4)) return Math.round(value * 4) / 4
  const whole = Math.floor(value)
  const parts = whole >= 4 ? [0, 1 / 2, 1] : [...(whole < 2 ? [1 / 8] : []), 0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1]
  return (
    whole +
    parts.reduce((best, part) => (Math.abs(whole + part - value) < Math.abs(whole + best - value) ? part : best))
  )
}

export type Scaling = { factor: number; decimalMark: string }

/** An amount times the factor, as a cook would write it. `most` is the value of its upper end. */
export function scaleAmount(
  { ends, joint, after }: Amount,
  { factor, decimalMark }: Scaling,
): { text: string; most: number } {
  const isMetric = smallMetric.test(after) || largeMetric.test(after)
  const scaled = ends.map((written): [number, string] => {
    const given = readAmount(written, after)
    const exact = given * factor
    // "0.25 tsp" is a quarter, and no spoon holds 0.21.
    const isSpoiltQuarter = isMultiple(given, 1 / 4) && !isMultiple(exact, 1 / 4)
    const inDecimals = isMetric || (/[.,]/.test(ends.join('')) && !isSpoiltQuarter)
    if (inDecimals || exact >= 10) return [toMeasurable(exact), String(toMeasurable(exact)).replace('.', decimalMark)]
    // Below an eighth, each measuring spoon is half of the one before.
    if (exact < 0.09) return [exact, `1/${2 ** Math.round(-Math.log2(exact))}`]
    const value = toKitchenFraction(exact)
    return [value, formatQuantity(value, !ends.join('').includes('/')) ?? '']
  })
  return { text: [...new Set(scaled.map(([, text]) => text))].join(joint), most: scaled.at(-1)?.[0] ?? 0 }
}
