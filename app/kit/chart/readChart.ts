import { toUnits } from '@va/contract/money'
import { formatDay, isDay } from '@va/contract/day'
import type { PropsOf } from '@va/contract/kit'
import { formatValue, formatResult } from '@va/contract/numbers'
import type { Coverage } from '@va/contract/screen/spec'
import type { ReactNode } from 'react'
import { formatPeriod, namePeriod } from '../../format/time'
import type { Host, Shown } from '../host'
import type { OpenRecords } from '../results/Readout'
import { leadOf } from '../results/wording'

/** `other` is its counterpart in the period that it is compared with. */
export type Point = PropsOf<'chart'>['series'][number] & { other?: number }

/** A chart's values and its wording. Labels are worded on demand, since few of thousands are ever shown. */
export type Chart = {
  series: Point[]
  total: number
  totalName: string
  /** The two periods of a comparison. */
  periods?: { own: string; other: string }
  isInPercent: boolean
  nameOf: (point: Point) => string
  axisNameOf: (point: Point) => string
  format: (value: number) => string
}

const periodNames = {
  day: { full: 'EEE d MMM y', short: 'd MMM', withYear: 'd MMM y' },
  week: { full: "'Week of' d MMM y", short: 'd MMM', withYear: 'd MMM y' },
  month: { full: 'MMMM y', short: 'MMM', withYear: 'MMM y' },
}

function nameIn(pattern: string | undefined, { label }: Point): string {
  const day = `${label}-01`.slice(0, 10)
  return pattern && isDay(day) ? formatDay(day, pattern) : label
}

/** Fourteen digits leave out the noise that adding floats makes. */
const sumOf = (points: Point[]): number => Number(points.reduce((sum, { value }) => sum + value, 0).toPrecision(14))

/** What a division in code leaves, such as 33.333333333333336. A value that someone wrote down is shown in full. */
const isUnrounded = (value: number): boolean => /\.\d{5}/.test(String(value)) && Number(value.toPrecision(12)) !== value

export function readChart(props: PropsOf<'chart'>, coverage?: Coverage, now?: Date): Chart {
  const { series, spending } = props
  const patterns = spending?.by && spending.by !== 'category' ? periodNames[spending.by] : undefined
  const isOneYear = series[0]?.label.slice(0, 4) === series.at(-1)?.label.slice(0, 4)
  // Beside 388.42, 402.9 looks like a slip.
  const inHundredths = Math.max(...series.map(({ value }) => String(value).split('.')[1]?.length ?? 0)) === 2
  const lead = leadOf(coverage, spending?.per)
  const vs = coverage?.vs?.count ? coverage.vs : undefined
  return {
    series: vs ? series.map((point, i) => ({ ...point, other: toUnits(vs.lines[i] ?? 0, props.unit) })) : series,
    total: spending && lead.amount !== undefined ? toUnits(lead.amount, props.unit) : sumOf(series),
    totalName: lead.name,
    periods: coverage &&
      vs && {
        own: namePeriod(coverage) ?? formatPeriod(coverage, now) ?? '',
        other: (!vs.upTo && namePeriod(vs)) || (formatPeriod({ ...vs, to: vs.upTo ?? vs.to }, now) ?? 'All time'),
      },
    isInPercent: props.unit?.includes('%') ?? false,
    nameOf: (point) => nameIn(patterns?.full, point),
    axisNameOf: (point) => nameIn(isOneYear || series.length <= 12 ? patterns?.short : patterns?.withYear, point),
    format: (value) => (isUnrounded(value) ? formatResult(value, props.unit) : formatValue(value, props, inHundredths)),
  }
}

export const against = ({ format }: Chart, { other }: Point): string =>
  other === undefined ? '' : `, against ${format(other)}`

export const speak = (chart: Chart, point: Point): string =>
  `${chart.nameOf(point)}: ${chart.format(point.value)}${against(chart, point)}`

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

export const largestOf = (series: Point[]): Point => series.reduce((a, b) => (b.value > a.value ? b : a))

/** A part never rounds to nothing or to the whole. */
export function formatShare(value: number, total: number): string {
  const percent = Math.round((value / total) * 100)
  if (percent === 0 && value > 0) return '<1%'
  return percent === 100 && value < total ? '>99%' : `${percent}%`
}

/** The headline of a chart of the user's spending, which no model has read. */
export function takeawayOf(chart: Chart, { props, coverage }: Pick<Shown<'chart'>, 'props' | 'coverage'>): string {
  const { series, total, nameOf, format } = chart
  if (!props.spending || series.length < 2 || chart.periods) return ''
  const largest = largestOf(series)
  const ties = series.filter(({ value }) => value === largest.value).length - 1
  const name = ties > 0 ? `${nameOf(largest)} and ${ties} more` : nameOf(largest)
  const each = ties > 0 ? ' each' : ''
  // A share of only the top few would pass for a share of all spending.
  if (coverage?.of) return `Largest of these: ${name}`
  return props.spending.by === 'category' && !props.spending.per
    ? `Largest share: ${name}, ${formatShare(largest.value, total)}${each}`
    : `Highest: ${format(largest.value)}, ${name}`
}

const mostPoints = 100

/**
 * Where labels such as 1800, 1950 and 2000 belong, from 0 to the last index. At equal steps they would misstate
 * every slope. Gives nothing for labels that are not rising numbers, or that rise evenly.
 */
export function unevenPlaces(series: Point[]): number[] | undefined {
  if (series.length > mostPoints) return undefined
  const wordings = new Set(series.map(({ label }) => label.replace(/\d{1,9}/, '#')))
  const numbers = series.map(({ label }) => Number(/\d{1,9}/.exec(label)?.[0]))
  const steps = numbers.slice(1).map((number, i) => number - (numbers[i] ?? 0))
  if (wordings.size > 1 || new Set(steps).size < 2 || !steps.every((step) => step > 0)) return undefined
  const [first = 0, last = 1] = [numbers[0], numbers.at(-1)]
  return numbers.map((number) => ((number - first) / (last - first)) * steps.length)
}
