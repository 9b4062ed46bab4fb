import { formatDay, isDay } from '@va/contract/day'
import type { PropsOf } from '@va/contract/kit'
import { formatValue, formatResult } from '@va/contract/numbers'
import type { Coverage } from '@va/contract/screen/spec'
import type { Host, Shown } from '../host'
import { totalNameOf, type OpenRecords } from '../results/Readout'

export type Point = PropsOf<'chart'>['series'][number]

/** A chart's values and its wording. Labels are worded on demand, since few of thousands are ever shown. */
export type Chart = {
  series: Point[]
  total: number
  totalName: string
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

export function readChart(props: PropsOf<'chart'>, coverage?: Coverage): Chart {
  const { series, spending } = props
  const patterns = spending?.by && spending.by !== 'category' ? periodNames[spending.by] : undefined
  const isOneYear = series[0]?.label.slice(0, 4) === series.at(-1)?.label.slice(0, 4)
  // Beside 388.42, 402.9 looks like a slip.
  const inHundredths = Math.max(...series.map(({ value }) => String(value).split('.')[1]?.length ?? 0)) === 2
  return {
    series,
    total: spending && coverage?.total !== undefined ? coverage.total / 100 : sumOf(series),
    totalName: totalNameOf(coverage),
    isInPercent: props.unit?.includes('%') ?? false,
    nameOf: (point) => nameIn(patterns?.full, point),
    axisNameOf: (point) => nameIn(isOneYear || series.length <= 12 ? patterns?.short : patterns?.withYear, point),
    format: (value) => (isUnrounded(value) ? formatResult(value, props.unit) : formatValue(value, props, inHundredths)),
  }
}

export const speak = (chart: Chart, point: Point): string => `${chart.nameOf(point)}: ${chart.format(point.value)}`

/** What each way of drawing a chart is given. */
export type DrawingProps = {
  chart: Chart
  /** What the chart as a whole is called, aloud and above its records. */
  name: string
  width: number
  host: Host
  isNew: boolean
  openRecords?: OpenRecords
}

/** `parts` are the values that a slice stands for: one, or all that went into "Other". */
export type Slice = Point & { parts: Point[] }

const namedSlices = 5

/** The five largest values and "Other". A lone sixth value keeps its own name. */
export function slicesOf(series: Point[]): Slice[] {
  const sorted = [...series].sort((a, b) => b.value - a.value)
  const alone = (point: Point): Slice => ({ ...point, parts: [point] })
  if (sorted.length <= namedSlices + 1) return sorted.map(alone)
  const named = sorted.filter(({ label }) => !/^others?$/i.test(label)).slice(0, namedSlices)
  const parts = sorted.filter((point) => !named.includes(point))
  return [...named.map(alone), { label: 'Other', value: sumOf(parts), parts }]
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
  if (!props.spending || series.length < 2) return ''
  const largest = largestOf(series)
  const ties = series.filter(({ value }) => value === largest.value).length - 1
  const name = ties > 0 ? `${nameOf(largest)} and ${ties} more` : nameOf(largest)
  const each = ties > 0 ? ' each' : ''
  // A share of only the top few would pass for a share of all spending.
  if (coverage?.of) return `Largest of these: ${name}`
  return props.spending.by === 'category'
    ? `Largest share: ${name}, ${formatShare(largest.value, total)}${each}`
    : `Highest: ${format(largest.value)}, ${name}`
}
