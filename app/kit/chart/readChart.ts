import { toUnits } from '@va/contract/money'
import { formatDay, isDay } from '@va/contract/day'
import type { PropsOf } from '@va/contract/kit'
import { describeValues, type ChartPoint } from '@va/contract/kit/chart'
import { valuesOf, formatNumber, formatResult, formatValue, roundResult } from '@va/contract/numbers'
import { isByName } from '@va/contract/query/meaning'
import type { Coverage } from '@va/contract/screen/spec'
import type { ReactNode } from 'react'
import { formatPeriod, namePeriod } from '../../format/time'
import type { Host, Shown } from '../host'
import type { OpenRecords } from '../results/Readout'
import { leadOf } from '../results/wording'

export type Point = {
  label: string
  /** NaN is a gap. With several series it is their sum, or income less spending. */
  value: number
  /** One for each of several series. */
  values?: number[]
  /** Its counterpart in the period that it is compared with. */
  other?: number
  /** Where it stands along a line, if its label does not say. */
  at?: number
}

/** A chart's values and its wording. Labels are worded on demand, since few of thousands are ever shown. */
export type Chart = {
  series: Point[]
  /** Of the series, where there are several. */
  names?: string[]
  isStacked: boolean
  unit?: string
  xUnit?: string
  total: number
  totalName: string
  /** The two periods of a comparison. */
  periods?: { own: string; other: string }
  isInPercent: boolean
  nameOf: (point: Point) => string
  axisNameOf: (point: Point) => string
  format: (value: number) => string
  /** For where the unit is said once, above the plot. */
  formatBare: (value: number) => string
}

const periodNames: Record<string, Record<'full' | 'short' | 'withYear', string>> = {
  day: { full: 'EEE d MMM y', short: 'd MMM', withYear: 'd MMM y' },
  week: { full: "'Week of' d MMM y", short: 'd MMM', withYear: 'd MMM y' },
  month: { full: 'MMMM y', short: 'MMM', withYear: 'MMM y' },
}

function nameIn(pattern: string | undefined, { label }: Point): string {
  const day = `${label}-01`.slice(0, 10)
  return pattern && isDay(day) ? formatDay(day, pattern) : label
}

const isNumber = /^-?[\d.,]+$/

/** A place along the x axis in words: "5 years" for a unit, and "Year 5" for a name. */
export function nameX(number: string, xUnit?: string): string {
  if (!xUnit) return `x = ${number}`
  return /^(\p{Lu}\p{Ll}{2}|(year|month|week|day|age)$)/u.test(xUnit) ? `${xUnit} ${number}` : `${number} ${xUnit}`
}

/** Fourteen digits leave out the noise that adding floats makes. */
const sum = (values: number[]): number => Number(values.reduce((all, value) => all + (value || 0), 0).toPrecision(14))
const sumOf = (points: Point[]): number => sum(points.map(({ value }) => value))

function readPoint(point: ChartPoint): Point {
  const { label, value = NaN } = point
  return point.values
    ? { label, value: point.value ?? sum(valuesOf(point)), values: valuesOf(point) }
    : { label, value }
}

/** What a division in code leaves, such as 33.333333333333336. A value that someone wrote down is shown in full. */
const isUnrounded = (value: number): boolean => /\.\d{5}/.test(String(value)) && Number(value.toPrecision(12)) !== value

export function readChart(props: PropsOf<'chart'>, coverage?: Coverage, now?: Date): Chart {
  const { spending, names, unit, xUnit } = props
  const series = props.series.map(readPoint)
  const patterns = spending?.by && periodNames[spending.by]
  const isOneYear = series[0]?.label.slice(0, 4) === series.at(-1)?.label.slice(0, 4)
  // Beside 388.42, 402.9 looks like a slip.
  const places = props.series.flatMap(valuesOf).map((value) => String(value).split('.')[1]?.length ?? 0)
  const inHundredths = places.includes(2) && places.every((count) => count <= 2)
  const lead = leadOf(coverage, spending)
  const vs = coverage?.vs?.count ? coverage.vs : undefined
  return {
    series: vs ? series.map((point, i) => ({ ...point, other: toUnits(vs.lines[i] ?? 0, props.unit) })) : series,
    names,
    isStacked: names !== undefined && (props.stacked ?? props.kind === 'pie'),
    unit,
    xUnit,
    total: spending && lead.amount !== undefined ? toUnits(lead.amount, props.unit) : sumOf(series),
    totalName: lead.name,
    periods: coverage &&
      vs && {
        own: namePeriod(coverage) ?? formatPeriod(coverage, now) ?? '',
        other: (!vs.upTo && namePeriod(vs)) || (formatPeriod({ ...vs, to: vs.upTo ?? vs.to }, now) ?? 'All time'),
      },
    isInPercent: props.unit?.includes('%') ?? false,
    nameOf: (point) =>
      xUnit && isNumber.test(point.label) ? nameX(point.label, xUnit) : nameIn(patterns?.full, point),
    axisNameOf: (point) =>
      spending && !isByName(spending.by) && /^\D/.test(point.label)
        ? point.label.slice(0, 3)
        : nameIn(isOneYear || series.length <= 12 ? patterns?.short : patterns?.withYear, point),
    format: (value) =>
      Number.isNaN(value) || isUnrounded(value) ? formatResult(value, unit) : formatValue(value, props, inHundredths),
    formatBare: (value) =>
      Number.isNaN(value) ? '–' : formatNumber(isUnrounded(value) ? roundResult(value, unit) : value, unit),
  }
}

export const against = ({ format }: Chart, { other }: Point): string =>
  other === undefined ? '' : `, against ${format(other)}`

export const speak = (chart: Chart, point: Point): string =>
  `${chart.nameOf(point)}: ${describeValues(point.values ?? [point.value], chart.format, chart.names)}${against(chart, point)}`

/** Where a mark begins and ends. A gap ends at NaN. */
export type Span = [from: number, to: number]

/** A point's marks, one for each series. In a stack, gains pile up from zero and losses down. */
export function spansOf({ value, values = [value] }: Point, isStacked: boolean): Span[] {
  const reached = { up: 0, down: 0 }
  return values.map((each) => {
    const way = each < 0 ? 'down' : 'up'
    const from = reached[way]
    if (isStacked) reached[way] += each || 0
    return [from, from + each]
  })
}

/** The figures that stand on a point's bars: one for a stack, and otherwise one each. */
export const figuresOf = ({ value, values }: Point, isStacked: boolean): number[] =>
  values && !isStacked ? values : [value]

/** What each way of drawing a chart is given. */
export type DrawingProps = {
  chart: Chart
  /** What the chart as a whole is called, aloud and above its records. */
  name: string
  width: number
  host: Host
  isNew: boolean
  openRecords?: OpenRecords
  /** What goes under the total. */
  headline?: ReactNode
}

/** `parts` are the values that a slice stands for: one, or all that went into "Other". */
export type Slice = Point & { parts: Point[] }

const namedSlices = 5

/** The five largest values and "Other". A lone sixth value keeps its own name. */
export function slicesOf(series: Point[]): Slice[] {
  const sorted = [...series].sort((a, b) => b.value - a.value)
  const alone = (point: Point): Slice => ({ ...point, parts: [point] })
  if (sorted.length <= namedSlices + 1) return sorted.map(alone)
  const parts = sorted.slice(namedSlices)
  // A value that is itself called "Other" keeps that name to itself.
  const label = series.some((point) => /^others?$/i.test(point.label.trim())) ? `${parts.length} more` : 'Other'
  return [...sorted.slice(0, namedSlices).map(alone), { label, value: sumOf(parts), parts }]
}

export const largestOf = (series: Point[]): Point =>
  series.reduce((a, b) => (b.value > a.value || Number.isNaN(a.value) ? b : a))

/** A part never rounds to nothing or to the whole. */
export function formatShare(value: number, total: number): string {
  const percent = Math.round((value / total) * 100)
  if (percent === 0 && value > 0) return '<1%'
  return percent === 100 && value < total ? '>99%' : `${percent}%`
}

/** The headline of a chart of the user's spending, which no model has read. */
export function takeawayOf(chart: Chart, { props, coverage }: Pick<Shown<'chart'>, 'props' | 'coverage'>): string {
  const { series, total, nameOf, format } = chart
  if (!props.spending || series.length < 2 || chart.periods || (chart.names && !chart.isStacked)) return ''
  const largest = largestOf(series)
  const ties = series.filter(({ value }) => value === largest.value).length - 1
  const name = ties > 0 ? `${nameOf(largest)} and ${ties} more` : nameOf(largest)
  const each = ties > 0 ? ' each' : ''
  const { by, per, of, sort } = props.spending
  if (by === 'payee' && !per && of !== 'net' && sort !== 'latest' && largest.value > 0)
    return `Most ${of === 'income' ? 'came from' : 'went to'} ${name}: ${format(largest.value)}${each}`
  // A share of only the top few would pass for a share of all spending.
  if (coverage?.of) return `Largest of these: ${name}`
  // Beside a group that refunds took below zero, a share could pass 100%.
  return isByName(by) && !per && series.every(({ value }) => value >= 0) && total > 0
    ? `Largest share: ${name}, ${formatShare(largest.value, total)}${each}`
    : `Highest: ${format(largest.value)}, ${name}`
}

const mostPoints = 100

/**
 * Where labels such as 1800, 1950 and 2000 belong, from 0 to the last index. At equal steps they would misstate
 * every slope. Gives nothing for labels that are not rising numbers, or that rise evenly.
 */
export function unevenPlaces(series: Point[]): number[] | undefined {
  const isPlaced = series[0]?.at !== undefined
  if (series.length > mostPoints && !isPlaced) return undefined
  const wordings = new Set(isPlaced ? [] : series.map(({ label }) => label.replace(/\d{1,9}/, '#')))
  const numbers = series.map(({ label, at }) => at ?? Number(/\d{1,9}/.exec(label)?.[0]))
  const steps = numbers.slice(1).map((number, i) => number - (numbers[i] ?? 0))
  if (wordings.size > 1 || new Set(steps).size < 2 || !steps.every((step) => step > 0)) return undefined
  const [first = 0, last = 1] = [numbers[0], numbers.at(-1)]
  return numbers.map((number) => ((number - first) / (last - first)) * steps.length)
}
