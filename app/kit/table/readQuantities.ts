import { loneMarkOf } from '@va/contract/money'
import { readNumber, type DecimalMark } from '../parts/readNumber'

const numeral = String.raw`(?:\d{1,3}(?:[ \u00a0\u202f'’]\d{3}(?!\d))+|\.?\d+)(?:[.,]\d+)*`
/** What may stand before a number: a word of doubt, a sign, a bracket or a currency. */
const lead = String.raw`^(?:(?:[Aa]bout|[Aa]round|[Uu]p to|[Ff]rom|[Uu]nder|[Oo]ver|ca?\.) |[~≈<>≤≥] ?)?([-−–+(]?)(?:[A-Z]{0,2}[$€£¥₹₩₽₺₪] ?|[A-Z]{3} )?([-−]?)`
const quantity = new RegExp(
  String.raw`${lead}(${numeral})(?:(?: ?[-–] ?| to )\D?${numeral})? ?([a-zA-Z]*)(?: ?(\d+) ?([a-z]*))?`,
)
const longestQuantity = 40

const sizesOf = (sizes: Record<string, number>): Map<string, number> =>
  new Map(Object.entries(sizes).flatMap(([names, size]) => names.split(' ').map((name) => [name, size] as const)))

const seconds = sizesOf({
  ms: 0.001,
  's sec second seconds': 1,
  'm min mins minute minutes': 60,
  'h hr hrs hour hours': 3600,
  'd day days': 86_400,
  'week weeks': 604_800,
  'month months': 2_629_800,
  'yr yrs year years': 31_557_600,
})
const multiples = sizesOf({
  'mm mg ml': 1e-3,
  'cm cl': 1e-2,
  'k K thousand km kg kW kWh KB kB': 1e3,
  'M million t MW MWh MB': 1e6,
  'B bn billion GW GWh GB': 1e9,
  'T tn trillion TB': 1e12,
})

export const isQuantity = (cell: string): boolean => cell.length <= longestQuantity && quantity.test(cell)

/** Any number in the column that can be read only one way says how to read `1,234`. */
function decimalMarkOf(numerals: string[]): DecimalMark {
  return numerals.some((each) => /,\d{1,2}$|^0,|\.\d{3}[.,]/.test(each) && !loneMarkOf(each)) ? ',' : '.'
}

/** The size of each cell of a column of amounts, measures or durations. A range counts as its first number. */
export function readQuantities(cells: string[]): (number | undefined)[] {
  const found = cells.map((cell) => quantity.exec(cell.slice(0, longestQuantity)))
  const mark = decimalMarkOf(found.map((match) => match?.[3] ?? ''))
  // "m" is minutes beside hours, millions beside thousands or billions, and otherwise metres.
  const units = new Set(found.map((match) => match?.[4] ?? ''))
  const isDuration = [...units].some((unit) => unit !== 'm' && seconds.has(unit))
  const sizeOf = (unit: string): number => {
    if (isDuration) return seconds.get(unit) ?? 1
    return multiples.get(unit === 'm' && (units.has('k') || units.has('bn')) ? 'M' : unit) ?? 1
  }

  return found.map((match) => {
    const [, before = '', after, digits = '', unit = '', rest, restUnit] = match ?? []
    const number = readNumber(digits, mark)
    if (number === undefined) return undefined
    const extra = isDuration && rest ? Number(rest) * (restUnit ? sizeOf(restUnit) : sizeOf(unit) / 60) : 0
    return (after || /[-−–(]/.test(before) ? -1 : 1) * (number * sizeOf(unit) + extra)
  })
}
