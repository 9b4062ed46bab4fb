import type { PropsOf } from '@va/contract/kit'
import type { Chart } from './readChart'

/** `columns` each carry their value; a `histogram` has too many for that, and has an axis instead. */
export type Shape = 'empty' | 'donut' | 'line' | 'rows' | 'columns' | 'histogram'

const mostColumns = 6
const monthsInYear = 12

/** Labels such as days, months or "Year 3", where the reader can tell the ones that an axis leaves out. */
function isSequence({ series, spending }: PropsOf<'chart'>): boolean {
  const labels = series.map(({ label }) => label)
  if (spending) return labels.every((label, i) => label > (labels[i - 1] ?? ''))
  if (labels.length === monthsInYear && labels.every((label) => label.length <= 4)) return true
  if (!labels.every((label) => /\d/.test(label))) return false
  const words = [...new Set(labels.map((label) => label.replace(/[\d\s.,:/'-]/g, '')))]
  return words.length === 1 || words.every((word) => word.length <= 3)
}

/** `room` is how many characters of axis text fit across the chart. */
export function shapeOf(props: PropsOf<'chart'>, { axisNameOf, format }: Chart, room: number): Shape {
  const { kind, series, spending } = props
  if (series.every(({ value }) => value === 0)) return 'empty'
  if (kind === 'pie' && series.every(({ value }) => value >= 0)) return 'donut'
  if (series.length === 1 || spending?.by === 'category') return 'rows'
  if (kind === 'line') return spending && !isSequence(props) ? 'rows' : 'line'

  const fits = (text: string): boolean => (text.length + 1) * series.length <= room
  const namesFit = series.every((point) => fits(axisNameOf(point)))
  if (namesFit && series.every(({ value }) => fits(format(value)))) return 'columns'
  return series.length > mostColumns && (namesFit || isSequence(props)) ? 'histogram' : 'rows'
}
