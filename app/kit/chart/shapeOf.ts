import type { PropsOf } from '@va/contract/kit'
import { isByName } from '@va/contract/query/meaning'
import { figuresOf, type Chart } from './readChart'

/** `columns` each carry their value; a `histogram` has too many for that, and has an axis instead. */
type Shape = 'empty' | 'donut' | 'line' | 'rows' | 'columns' | 'histogram'

/** How much of its band a group of bars takes. */
export const groupShare = 0.84
const mostColumns = 6
const monthsInYear = 12
/** The characters that the labels of a value axis take. */
const axisRoom = 6

/** A date or a time of day, as in "2027-03", "14:00", "28 Dec", "Dec 28" and "Q1 2027". */
const moment = /^(\d+[-:/.]\d+([-/.]\d+)?|\d+\.? ?\p{L}{2,3}\.?( \d+)?|(\p{Lu}\p{Ll}{2}|Q\d) '?\d+)$/u

/** Labels such as days, months or "Year 3", where the reader can tell the ones that an axis leaves out. */
function isSequence({ series, spending }: PropsOf<'chart'>): boolean {
  const labels = series.map(({ label }) => label)
  // Weekdays, and months or days that are split by a longer period, go by their names.
  if (spending && !spending.top && spending.sort !== 'largest') return true
  if (spending) return labels.every((label, i) => label > (labels[i - 1] ?? ''))
  if (labels.length === monthsInYear && labels.every((label) => /^\p{L}\p{Ll}{0,3}\.?$/u.test(label))) return true
  if (labels.length >= monthsInYear && labels.every((label) => moment.test(label))) return true
  const wordings = new Set(labels.map((label) => label.replace(/-?\d+/, '#')))
  const numbers = labels.map((label) => Number(/-?\d+/.exec(label)?.[0]))
  const steps = new Set(numbers.slice(1).map((number, i) => number - (numbers[i] ?? 0)))
  return wordings.size === 1 && !steps.has(NaN) && (steps.size === 1 || labels.length > 2 * monthsInYear)
}

/** Where bars are many, their unit is said once and not on each. */
export const hasBareFigures = ({ names, series }: Chart): boolean => names !== undefined || series.length > mostColumns

/** `room` is how many characters of axis text fit across the chart. */
export function shapeOf(props: PropsOf<'chart'>, chart: Chart, room: number): Shape {
  const { kind, spending, curves } = props
  const { series, names, periods, isStacked, axisNameOf } = chart
  // A chart that follows a slider keeps its shape and height, or the slider would move under the finger.
  if (curves) return kind === 'line' ? 'line' : 'histogram'
  if (series.every((point) => figuresOf(point, false).every((value) => !value))) return 'empty'
  // Neither two periods nor averages are shares of one whole.
  if (kind === 'pie' && !names && !periods && !spending?.per && series.every(({ value }) => value >= 0)) return 'donut'
  if (series.length === 1 || isByName(spending?.by) || (spending && kind === 'pie')) return 'rows'
  if (kind === 'line') return spending && !isSequence(props) ? 'rows' : 'line'

  const band = room / series.length
  const format = hasBareFigures(chart) ? chart.formatBare : chart.format
  const areColumns = series.every((point) => {
    const figures = figuresOf(point, isStacked)
    const each = figures.length > 1 ? (band * groupShare) / figures.length : band
    return axisNameOf(point).length + 1 <= band && figures.every((value) => format(value).length + 1 <= each)
  })
  if (areColumns && !periods) return 'columns'
  const namesFit = series.every((point) => axisNameOf(point).length * 1.2 * series.length <= room - axisRoom)
  return hasBareFigures(chart) && (namesFit || (series.length > mostColumns && isSequence(props)))
    ? 'histogram'
    : 'rows'
}
