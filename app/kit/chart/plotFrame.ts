import { scaleLinear, type ScaleLinear } from 'd3-scale'
import { space, typeScale } from '../../ui/theme'
import { spansOf, unevenPlaces, type Chart } from './readChart'
import { groupShare } from './shapeOf'

export type PlotShape = 'line' | 'columns' | 'histogram'

/** The height of a plot and the values along it, in points from its top left corner. */
export type ValueAxis = {
  /** The room that its labels take, to the left of the plot. */
  left: number
  width: number
  height: number
  y: (value: number) => number
  gridlines: { value: number; label: string }[]
}

/** Where a series goes in a plot. */
export type Frame = ValueAxis & {
  /** The width that each value has to itself. */
  band: number
  /** Its values do not stand at equal steps. */
  isUneven: boolean
  x: (index: number) => number
  indexAt: (x: number) => number
}

/** The usual width of a character of axis text. */
export const axisCharacter = 7
export const plotHeight = 164

const magnitudes = ['', 'k', 'M', 'B', 'T']

/** A short label for a round value. Four digits stay as they are, since they may be a year. */
export function formatTick(value: number, ticks: number[]): string {
  const largest = Math.max(...ticks.map(Math.abs))
  const thousands = Math.floor(Math.log10(largest) / 3)
  const tidy = (exact: number): number => Number(exact.toPrecision(12))
  if (value === 0) return '0'
  if (thousands < -2 || thousands >= magnitudes.length) return tidy(value).toExponential()
  return largest < 10_000 ? String(tidy(value)) : `${tidy(value / 1000 ** thousands)}${magnitudes[thousands]}`
}

/** The lowest and highest that an axis must reach. Gaps do not count. */
export function domainOf(values: number[], isFromZero: boolean): [number, number] {
  const low = values.reduce((least, value) => (value < least ? value : least), Infinity)
  const high = values.reduce((most, value) => (value > most ? value : most), -Infinity)
  const reach = Math.max(-low, high)
  if (reach < 1e-100) return [0, 1]
  const isFlat = high - low < reach * 1e-9
  return isFromZero || isFlat ? [Math.min(low, 0), Math.max(high, 0)] : [low, high]
}

/** Widens a scale to round ends, with at most five round values on it wherever that can be done. */
function withTicks(exact: ScaleLinear<number, number>): { y: ScaleLinear<number, number>; ticks: number[] } {
  const count = [4, 3, 2, 1.5].find((each) => exact.copy().nice(each).ticks(each).length <= 5) ?? 2
  const y = exact.copy().nice(count)
  return { y, ticks: y.ticks(count) }
}

export type Room = { width: number; height: number; textScale: number }

export function valueAxis(domain: [number, number], { width, height, textScale }: Room, hasTicks = true): ValueAxis {
  const line = typeScale.axis.line * textScale
  const exact = scaleLinear(domain, [height - line / 2, hasTicks ? line / 2 : line + space.xs])
  const { y, ticks } = hasTicks ? withTicks(exact) : { y: exact, ticks: [] }
  const gridlines = ticks.map((value) => ({ value, label: formatTick(value, ticks) }))
  const widths = gridlines.map(({ label }) => (label.length + 0.75) * axisCharacter * textScale + space.xs)
  const left = Math.min(Math.max(0, ...widths), width / 2)
  return { left, width: width - left, height, y, gridlines }
}

/** Every value that a chart's marks reach. */
export const extentOf = ({ series, isStacked }: Chart): number[] =>
  series.flatMap((point) => [...spansOf(point, isStacked).map(([, to]) => to), point.other ?? NaN])

export function plotFrame(chart: Chart, shape: PlotShape, room: Room, hasTicks = shape !== 'columns'): Frame {
  const { series, isStacked } = chart
  const axis = valueAxis(domainOf(extentOf(chart), shape !== 'line' || isStacked), room, hasTicks)
  const band = axis.width / series.length
  const places = shape === 'line' ? unevenPlaces(series) : undefined
  const x = (index: number): number => ((places?.[index] ?? index) + 0.5) * band
  const indexAt = (at: number): number =>
    places
      ? places.filter((_, i) => i > 0 && (x(i - 1) + x(i)) / 2 < at).length
      : Math.max(0, Math.min(series.length - 1, Math.floor(at / band)))
  return { ...axis, band, isUneven: places !== undefined, x, indexAt }
}

const widestBar = 56

/** Where one of the bars that share a band stands, from the band's centre, and how wide it is. */
export function barPlace(band: number, index: number, count: number): { offset: number; width: number } {
  if (count === 1) return { offset: 0, width: Math.max(1, Math.min(band * 0.68, widestBar)) }
  const pitch = (band * groupShare) / count
  return { offset: (index - (count - 1) / 2) * pitch, width: Math.max(1, Math.min(pitch * 0.9, widestBar)) }
}
