import { scaleLinear, type ScaleLinear } from 'd3-scale'
import { space, typeScale } from '../../ui/theme'
import { unevenPlaces, type Point } from './readChart'

export type PlotShape = 'line' | 'columns' | 'histogram'

/** Where things go in a plot, in points from its top left corner. */
export type Frame = {
  /** Without the axis labels, which stand to its right. */
  width: number
  fullWidth: number
  height: number
  /** The width that each value has to itself. */
  band: number
  /** Its values do not stand at equal steps. */
  isUneven: boolean
  x: (index: number) => number
  y: (value: number) => number
  indexAt: (x: number) => number
  gridlines: { value: number; label: string }[]
}

/** The usual width of a character of axis text. */
export const axisCharacter = 7
const height = 184

const magnitudes = ['', '', 'M', 'B', 'T']
const roundNumbers = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 12 })

function formatTick(value: number, largest: number): string {
  const thousands = Math.floor(Math.log10(largest) / 3)
  if (value === 0) return '0'
  if (thousands < -2 || thousands >= magnitudes.length) return Number(value.toPrecision(12)).toExponential()
  const suffix = magnitudes[thousands]
  return suffix ? roundNumbers.format(value / 1000 ** thousands) + suffix : roundNumbers.format(value)
}

function domainOf(series: Point[], isFromZero: boolean): [number, number] {
  const values = series.flatMap(({ value, other = value }) => [value, other])
  const [low, high] = [Math.min(...values), Math.max(...values)]
  const reach = Math.max(-low, high)
  if (reach < 1e-100) return [0, 1]
  const isFlat = high - low < reach * 1e-9
  return isFromZero || isFlat ? [Math.min(low, 0), Math.max(high, 0)] : [low, high]
}

/** Widens a scale to round ends, with at most four round values on it wherever that can be done. */
function withTicks(exact: ScaleLinear<number, number>): { y: ScaleLinear<number, number>; ticks: number[] } {
  const count = [4, 3, 2, 1.5].find((each) => exact.copy().nice(each).ticks(each).length <= 4) ?? 2
  const y = exact.copy().nice(count)
  return { y, ticks: y.ticks(count) }
}

export function plotFrame(series: Point[], shape: PlotShape, fullWidth: number, textScale: number): Frame {
  const line = typeScale.axis.line * textScale
  const top = shape === 'columns' ? line + space.xs : line / 2
  const exact = scaleLinear(domainOf(series, shape !== 'line'), [height - line / 2, top])
  const { y, ticks } = shape === 'columns' ? { y: exact, ticks: [] } : withTicks(exact)

  const largest = Math.max(...ticks.map(Math.abs))
  const gridlines = ticks.map((value) => ({ value, label: formatTick(value, largest) }))
  const axis = Math.max(0, ...gridlines.map(({ label }) => (label.length + 0.5) * axisCharacter * textScale + space.s))
  const width = Math.max(fullWidth - axis, fullWidth / 2)
  const band = width / series.length
  const places = shape === 'line' ? unevenPlaces(series) : undefined
  const x = (index: number): number => ((places?.[index] ?? index) + 0.5) * band
  const indexAt = (at: number): number =>
    places
      ? places.filter((_, i) => i > 0 && (x(i - 1) + x(i)) / 2 < at).length
      : Math.max(0, Math.min(series.length - 1, Math.floor(at / band)))
  return { width, fullWidth, height, band, isUneven: places !== undefined, x, y, indexAt, gridlines }
}
