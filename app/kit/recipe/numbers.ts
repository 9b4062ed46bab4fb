import { formatQuantity } from 'format-quantity'
import { numericQuantity } from 'numeric-quantity'

const { raw } = String

// Unicode properties would cover more scripts, but the patterns built from them take tens of milliseconds to compile.
export const digit = '[0-9٠-٩۰-۹०-९０-９]'
/** Of the scripts that put spaces between words. */
export const letter = '[a-zà-öø-žа-я]'

const vulgar = '[¼-¾⅐-⅞]'
const mixed = raw`(?:${digit}{1,4}(?:\s|-| and |と|(?=${vulgar})))?(?:${vulgar}|${digit}{1,2}[/⁄]${digit}{1,2})`
// "2 400 g tins" are two numbers, so a plain space groups thousands only where they cannot be.
const spaced = raw`\d{1,3}(?:[\u00A0\u202F]\d{3}| 0\d\d(?= ?(?:g|ml)\b)| \d{3}(?= ?(?:g|ml) d[e'’]))`
const decimal = raw`${digit}{1,9}(?:[.,]${digit}{1,6})?|\.\d{1,6}`

/** The source of a pattern for a number as recipes write it. It has no groups. */
export const numberPattern = raw`(?:${mixed}|${spaced}|${decimal})(?!${digit})`

/** What stands between the two ends of a range. */
export const rangePattern = raw`(?: ?[-–—~〜～] ?| (?:to|or|bis|à|a|ou|o) )`

/** Nobody weighs thousandths of a gram, so before such a unit a mark and three digits are thousands. */
export function readRecipeNumber(written: string, isSmallUnit = false): number {
  const grouping = isSmallUnit ? /^([1-9]\d{0,2})[\s.,](\d{3})$/ : /^([1-9]\d{0,2})\s(\d{3})$/
  const plain = written.replace(grouping, '$1$2').replace(',', '.')
  return numericQuantity(plain.replace(/ and |[\sと-]/, ' '), { round: false })
}

export type Notation = { fractions: 'none' | 'slash' | 'vulgar'; decimalMark: string }

const kitchenDenominators = [3, 8]

/** A fraction where spoons and cups have one, and otherwise three significant digits or the nearest whole. */
export function writeRecipeNumber(value: number, { fractions, decimalMark }: Notation): string {
  const isKitchenFraction = kitchenDenominators.some(
    (parts) => Math.abs(1 - Math.round(value * parts) / parts / value) < 1e-6,
  )
  const fraction = fractions !== 'none' && isKitchenFraction && formatQuantity(value, fractions === 'vulgar')
  return fraction || String(value >= 100 ? Math.round(value) : Number(value.toPrecision(3))).replace('.', decimalMark)
}
