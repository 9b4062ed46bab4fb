import type { Shown } from '../host'
import type { Chart, Point } from './readChart'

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
