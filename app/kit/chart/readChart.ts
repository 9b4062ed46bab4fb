import { formatDay, isDay } from '@va/contract/day'
import type { PropsOf } from '@va/contract/kit'
import { formatValue, formatResult } from '@va/contract/numbers'
import type { Coverage } from '@va/contract/screen/spec'
import { totalNameOf } from '../results/Readout'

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
export const sumOf = (points: Point[]): number =>
  Number(points.reduce((sum, { value }) => sum + value, 0).toPrecision(14))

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
