import { mapAll } from '@va/contract/lists'
import { loneMarkOf, type DecimalMark } from '@va/contract/money'
import { numericQuantity } from 'numeric-quantity'
import { readNumber } from '../../format/numbers'

const numeral = String.raw`(?:\d{1,3}(?:[ '’]\d{3}(?!\d))+|\.?\d+)(?:[.,]\d+)*`
const fraction = String.raw`(?:\d+ ?)?[¼-¾⅐-⅞]|(?:\d+ )?\d/[2348](?![\d/])`
const power = String.raw`(?:[eE]| ?[x×] ?10\^?)([-+−⁻]?[\d⁰¹²³⁴-⁹]+)`
const currency = String.raw`[A-Z]{0,2}\p{Sc}|(?!BCE)[A-Z]{3}\b`
const unit = String.raw`(?!${currency})(?:\p{L}+|['"′″])`
/** "about -$1.2m", "20–26 kg", "1 h 30 min", "9 EUR a month": a number with all that stands around it. */
const quantity = new RegExp(
  String.raw`^(?:(?:[Aa]bout|ca?\.|AD) |[~≈<>≤≥] ?)?([-−–+(]?)(?:(${currency}) ?)?([-−]?)(${fraction}|${numeral})(?:${power})?` +
    String.raw`(?:(?: ?[-–] ?| to )\p{Sc}?${numeral})?\+? ?(${unit})?(?:\.? ?(\d+) ?(${unit})?)?(.*)$`,
  'u',
)
const longestQuantity = 40
/** What changes no order: an aside, as in "2 h (direct)", or the end of "(30)", "5 min." or "10 kg+". */
const aside = / \(.*\)$|[).+]$/
/** More figures, or an era that may count backwards: "2 x 3", "5th century BC", "753 v. Chr". */
const doubtful = /^(?!\/).*\d|BC|\. ?\p{L}/u

/** In "800–1.2k" the suffix is the upper end's alone, unlike in "1–2k". */
function hasMixedRange(cell: string): boolean {
  const [, from, to] = /(?<![\d,])([\d.]+) ?(?:[-–]|to) ?\p{Sc}?([\d.]+) ?(?!BC)\p{L}/u.exec(cell) ?? []
  return Number(from) > Number(to)
}

type Quantity = {
  sign: number
  digits: string
  scale: number
  unit: string
  rest?: string
  restUnit?: string
  /** What must be the same in every cell, such as "€" or "/s". */
  kind: string
}

function parse(cell: string): Quantity | undefined {
  const match = cell.length <= longestQuantity ? quantity.exec(cell) : null
  if (!match) return undefined
  const [, before = '', money = '', after, digits = '', exponent = '0', unit = '', rest, restUnit, tail = ''] = match
  const kind = money + tail.replace(aside, '').trim()
  if (doubtful.test(kind) || (rest && !unit) || hasMixedRange(cell)) return undefined
  const scale = 10 ** Number(exponent.normalize('NFKC').replace('−', '-'))
  return { sign: after || /[-−–(]/.test(before) ? -1 : 1, digits, scale, unit, rest, restUnit, kind }
}

export const isQuantity = (cell: string): boolean => parse(cell) !== undefined

/** Gives the size of each unit that it knows, so that only units of one measure are ever compared. */
type Measure = (unit: string) => number | undefined

function measureOf(sizes: Record<string, number>): Measure {
  const units = Object.entries(sizes).map(([name, size]) => ({ name: new RegExp(`^(${name})$`, 'i'), size }))
  return (unit) => units.find(({ name }) => name.test(unit))?.size
}

const duration = measureOf({
  ms: 0.001,
  's|sec(ond)?s?': 1,
  'm|min(ute)?s?': 60,
  'h|h(ou)?rs?': 3600,
  'd|days?': 86_400,
  'weeks?': 604_800,
  'months?': 2_629_800,
  'y(ea)?rs?': 31_557_600,
})
const measures = [
  measureOf({ '|st|nd|rd|th': 1, 'k|thousand': 1e3, 'm|million': 1e6, 'bn?|billion': 1e9, 'tn?|trillion': 1e12 }),
  measureOf({ '|AD|CE': 1, 'BCE?': -1 }),
  duration,
  measureOf({ 'in|["″]': 1, "ft|['′]": 12 }),
  measureOf({ oz: 1, 'lbs?': 16 }),
]

const prefixes = new Map(
  Object.entries({ µ: 1e-6, μ: 1e-6, m: 1e-3, c: 1e-2, '': 1, k: 1e3, K: 1e3, M: 1e6, G: 1e9, T: 1e12 }),
)

/** Any one symbol with the metric prefixes. Case matters, since "MB" is not "Mb", but a litre is written both ways. */
const metric =
  (base: string): Measure =>
  (unit) => {
    const [written, symbol] = [unit.replace(/L$/, 'l'), base.replace(/L$/, 'l')]
    return symbol && symbol.length <= 3 && written.endsWith(symbol)
      ? prefixes.get(written.slice(0, -symbol.length))
      : undefined
  }

/** One word in any language, with its plural: "día" and "días". */
const word =
  (shortest: string): Measure =>
  (unit) =>
    unit === shortest || (shortest.length > 2 && unit.startsWith(shortest) && unit.length <= shortest.length + 2)
      ? 1
      : undefined

function measureFor(units: string[]): Measure | undefined {
  const [shortest = ''] = [...units].sort((a, b) => a.length - b.length)
  return [...measures, metric(shortest), metric(shortest.slice(1)), word(shortest)].find((measure) =>
    units.every((unit) => measure(unit) !== undefined),
  )
}

/** The marks that may start the decimals of `1.200` or `1,200`, given the other numbers of its column. */
function decimalMarks(numerals: string[], kind: string): DecimalMark[] {
  const clear = numerals.filter((each) => !loneMarkOf(each))
  if (clear.some((each) => /,\d{1,2}$|^0,|\.\d{3}[.,]/.test(each))) return [',']
  if (clear.some((each) => /[.,]/.test(each)) || !numerals.some((each) => loneMarkOf(each) === '.')) return ['.']
  return /€|EUR/.test(kind) ? [','] : ['.', ',']
}

function sizeOf(
  { sign, digits, scale, unit, rest = '0', restUnit }: Quantity,
  measure: Measure,
  mark: DecimalMark,
): number | undefined {
  const number = /[/¼-¾⅐-⅞]/.test(digits) ? numericQuantity(digits) : readNumber(digits, mark)
  const size = measure(unit) ?? 1
  // The second part of "5 ft 11 in" names its unit, and that of "1h30" need not.
  const restSize = restUnit ? measure(restUnit) : rest === '0' || measure === duration ? size / 60 : undefined
  if (number === undefined || restSize === undefined) return undefined
  return sign * (number * scale * size + Number(rest) * restSize)
}

const orderOf = (sizes: number[]): string => [...sizes.keys()].sort((a, b) => (sizes[a] ?? 0) - (sizes[b] ?? 0)).join()

/** The size of every cell of a column, if all are of one measure. A range counts as its first number. */
export function readQuantities(cells: string[]): number[] | undefined {
  const read = mapAll(cells, (cell) => (/^(free|0)$/i.test(cell) ? 'nothing' : parse(cell)))
  const found = read?.filter((each) => each !== 'nothing') ?? []
  const kind = found[0]?.kind ?? ''
  const measure = measureFor([...new Set(found.flatMap(({ unit, restUnit }) => (restUnit ? [unit, restUnit] : unit)))])
  if (!read || !measure || found.some((each) => each.kind !== kind)) return undefined

  const [sizes, otherwise] = decimalMarks(
    found.map(({ digits }) => digits),
    kind,
  ).map((mark) => mapAll(read, (each) => (each === 'nothing' ? 0 : sizeOf(each, measure, mark))))
  return sizes && otherwise && orderOf(sizes) !== orderOf(otherwise) ? undefined : sizes
}
