import { Decimal, Unit } from '@va/contract/ask'
import { loneMarkOf, splitNumeral, toAsciiNumeral } from '@va/contract/money'

/** A measurement's value is its decimal digits, so that 78.90 stays 78.90. A habit has none. */
export type Measure = { value?: string; unit?: string }

/** `-2,5`, `10 000`, or with its unit, `78.9kg` */
const typedMeasure = /^(?:([-−–])|\+)? ?([\d.,' ]*\d[.,]?) ?([^\d\s.,:/+-]\D*)?$/

/** `120/80`, and not the fraction `1/2` */
const pairOfReadings = /^\d{2,3} ?\/ ?\d{2,3}/
/** `7:30`, `7h30`, `11 st 4`, `5'11` */
const twoUnits = /^\d+ ?(?:[:'’h]|[a-z]{2,}) ?\d/i

function adviceOn(written: string): string {
  if (pairOfReadings.test(written)) return ' Log a pair as two trackers, such as Systolic and Diastolic.'
  return twoUnits.test(written) ? ' Use one unit, such as 7.5 hours for 7:30.' : ''
}

/** What was typed for a value and its unit. `groupMark` settles only `1,234` and `1.234`. */
export function readMeasure(text: string, typedUnit = '', groupMark = ','): Measure & { problem?: string } {
  const written = toAsciiNumeral(text.slice(0, 100))
  if (written === '') return {}
  const [, minus, digits = '', own] = typedMeasure.exec(written) ?? []
  const mark = loneMarkOf(digits)
  const [whole, fraction] = (mark && mark !== groupMark ? digits.split(mark) : splitNumeral(digits)) ?? []
  if (!digits || whole === undefined) return { problem: `Enter one number, such as 78.9.${adviceOn(written)}` }
  const sign = minus && /[1-9]/.test(digits) ? '-' : ''
  const value = `${sign}${whole.replace(/^0+/, '') || '0'}${fraction ? `.${fraction}` : ''}`
  if (!Decimal.allows(value)) return { problem: 'Use at most 9 digits, and 6 decimal places.' }
  const unit = (own ?? typedUnit).trim()
  return Unit.allows(unit) ? { value, ...(unit && { unit }) } : { problem: 'Use a shorter unit, such as kg.' }
}

/** `78.9 kg`, `12,400 steps`, `21%`, or `Done`. */
export function formatMeasure({ value, unit }: Measure): string {
  if (value === undefined) return 'Done'
  const figure = value.replace(/^-?\d{5,}/, (whole) => Number(whole).toLocaleString('en-US'))
  return unit ? `${figure}${unit === '%' ? '' : ' '}${unit}` : figure
}

const spellings = {
  kg: 'kilo kilogram',
  g: 'gram',
  lb: 'pound',
  km: 'kilometre kilometer',
  m: 'metre meter',
  mi: 'mile',
  l: 'litre liter',
  h: 'hr hour',
  min: 'minute',
  s: 'sec second',
  glass: 'glasse',
  '%': 'percent',
}
const symbols = new Map(
  Object.entries(spellings).flatMap(([symbol, all]) => all.split(' ').map((each) => [each, symbol])),
)

/** What the spellings of one unit share: `KG`, `kgs` and `kilos`. `ms` is not the plural of `m`. */
export function unitKey(unit = ''): string {
  const singular = unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.$/, '')
    .replace(/([a-z][a-rt-z])s$/, '$1')
  return symbols.get(singular) ?? singular
}

const placesIn = (value: string): number => value.split('.')[1]?.length ?? 0

function scaled(value: string, places: number): bigint {
  const [whole, fraction = ''] = value.split('.')
  return BigInt(`${whole}${fraction.padEnd(places, '0')}`)
}

function unscaled(number: bigint, places: number): string {
  const digits = String(number < 0n ? -number : number).padStart(places + 1, '0')
  const point = digits.length - places
  return `${number < 0n ? '-' : ''}${digits.slice(0, point)}${places > 0 ? '.' : ''}${digits.slice(point)}`
}

/** Exact, with as many decimal places as the finest of them has. */
export function sumOf(values: string[]): string {
  const places = values.reduce((most, value) => Math.max(most, placesIn(value)), 0)
  return unscaled(
    values.reduce((sum, value) => sum + scaled(value, places), 0n),
    places,
  )
}

export const differenceOf = (value: string, from: string): string =>
  sumOf([value, from.startsWith('-') ? from.slice(1) : `-${from}`])

/** It has one more decimal place than the values, where that says anything. Halves go away from zero. */
export function averageOf(values: string[]): string {
  const sum = sumOf(values)
  const places = placesIn(sum) + 1
  const [total, count] = [scaled(sum, places), BigInt(values.length)]
  return unscaled((2n * total + (total < 0n ? -count : count)) / (2n * count), places).replace(/\.?0$/, '')
}
