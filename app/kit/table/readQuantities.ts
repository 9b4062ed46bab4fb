import { loneMarkOf, type DecimalMark } from '@va/contract/money'
import { numericQuantity } from 'numeric-quantity'
import { readNumber } from '../../format/numbers'

const numeral = String.raw`(?:\d{1,3}(?:[ \u00a0\u202f'’]\d{3}(?!\d))+|\.?\d+)(?:[.,]\d+)*`
/** What may stand before a number: a word of doubt, a sign, a bracket or a currency. */
const lead = String.raw`^(?:(?:[Aa]bout|[Aa]round|[Uu]p to|[Ff]rom|[Uu]nder|[Oo]ver|ca?\.) |[~≈<>≤≥] ?)?([-−–+(]?)(?:[A-Z]{0,2}[$€£¥₹₩₽₺₪] ?|[A-Z]{3} )?([-−]?)`
const fraction = String.raw`(?:\d+ ?)?[¼-¾⅐-⅞]|(?:\d+ )?\d/[2348](?![\d/])`
const power = String.raw`(?:[eE]| ?[x×] ?10\^?)([-+−⁻]?[\d⁰¹²³⁴-⁹]+)`
const unitName = `[a-zA-Zµμ]+|['"′″]`
const quantity = new RegExp(
  String.raw`${lead}(${fraction}|${numeral})(?:${power})?(?:(?: ?[-–] ?| to )\D?${numeral})? ?(${unitName})?(?:\.? ?(\d+) ?(${unitName})?)?`,
)
const longestQuantity = 40

const sizesOf = (sizes: Record<string, number>): Map<string, number> =>
  new Map(Object.entries(sizes).flatMap(([names, size]) => names.split(' ').map((name) => [name, size] as const)))

const seconds = sizesOf({
  ms: 0.001,
  's sec second seconds': 1,
  'm min mins minute minutes': 60,
  'h hr hrs hour hours std': 3600,
  'd day days': 86_400,
  'week weeks': 604_800,
  'month months': 2_629_800,
  'yr yrs year years': 31_557_600,
})
/** In metres, grams, litres or ones. */
const multiples = sizesOf({
  'µg μg mcg': 1e-6,
  'mm mg ml mL': 1e-3,
  'cm cl p': 1e-2,
  'k K thousand km kg kW kWh KB kB kHz kbps': 1e3,
  'M million Mio t MW MWh MB MHz Mbps': 1e6,
  'B bn billion Mrd GW GWh GB GHz Gbps': 1e9,
  'T tn trillion TB TWh': 1e12,
  'in inch inches " ″': 0.0254,
  "ft foot feet ' ′": 0.3048,
  'mi mile miles': 1609.344,
  'oz ounce ounces': 28.35,
  'lb lbs': 453.6,
  tsp: 0.005,
  tbsp: 0.015,
  'cup cups': 0.24,
})

export const isQuantity = (cell: string): boolean => cell.length <= longestQuantity && quantity.test(cell)

/** Any number in the column that can be read only one way says how to read `1,234`. */
function columnDecimalMark(numerals: string[]): DecimalMark {
  return numerals.some((each) => /,\d{1,2}$|^0,|\.\d{3}[.,]/.test(each) && !loneMarkOf(each)) ? ',' : '.'
}

/** The size of each cell of a column of amounts, measures or durations. A range counts as its first number. */
export function readQuantities(cells: string[]): (number | undefined)[] {
  const found = cells.map((cell) => quantity.exec(cell.slice(0, longestQuantity)))
  const mark = columnDecimalMark(found.map((match) => match?.[3] ?? ''))
  // "m" is minutes beside hours, millions beside thousands or billions, and otherwise metres.
  const units = new Set(found.map((match) => match?.[5] ?? ''))
  const isDuration = [...units].some((unit) => !/^m$/i.test(unit) && seconds.has(unit.toLowerCase()))
  const sizeOf = (unit: string): number => {
    if (isDuration) return seconds.get(unit.toLowerCase()) ?? 1
    return (
      multiples.get(unit === 'm' && (units.has('k') || units.has('bn')) ? 'M' : unit) ??
      multiples.get(unit.toLowerCase()) ??
      1
    )
  }

  return found.map((match) => {
    const [, before = '', after, digits = '', exponent, unit = '', rest, restUnit] = match ?? []
    const number = /[/¼-¾⅐-⅞]/.test(digits) ? numericQuantity(digits) : readNumber(digits, mark)
    if (number === undefined) return undefined
    const scale = exponent ? 10 ** Number(exponent.normalize('NFKC').replace('−', '-')) : 1
    // The second part of "1h30" or "5 ft 11 in".
    const restSize = isDuration ? (restUnit ? sizeOf(restUnit) : sizeOf(unit) / 60) : multiples.get(restUnit ?? '')
    return (
      (after || /[-−–(]/.test(before) ? -1 : 1) * (number * scale * sizeOf(unit) + Number(rest ?? 0) * (restSize ?? 0))
    )
  })
}
