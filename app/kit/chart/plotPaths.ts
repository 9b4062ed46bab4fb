import { batchesOf } from '@va/contract/lists'
import { area, line } from 'd3-shape'
import type { Frame } from './plotFrame'
import type { Point } from './readChart'

type Position = [x: number, y: number]

const widestBar = 56
const barCorner = 6

/** Where many values share a pixel, only their lowest and highest can be seen, so only those are drawn. */
function visiblePositions(series: Point[], { x, y, band }: Frame): Position[] {
  const all = series.map(({ value }, i): Position => [x(i), y(value)])
  const perPixel = Math.floor(1 / band)
  if (perPixel < 3) return all
  return batchesOf(all, perPixel).flatMap((shared) => {
    const high = shared.reduce((a, b) => (b[1] < a[1] ? b : a))
    const low = shared.reduce((a, b) => (b[1] > a[1] ? b : a))
    return high[0] < low[0] ? [high, low] : [low, high]
  })
}

export function linePaths(series: Point[], frame: Frame): { stroke: string; under: string } {
  const positions = visiblePositions(series, frame)
  return { stroke: line()(positions) ?? '', under: area().y0(frame.height)(positions) ?? '' }
}

/** A bar from zero, rounded at its far end. The smallest value still shows, and zero does not. */
export function barPath([centre, end]: Position, { band, y }: Frame): string {
  const base = y(0)
  if (end === base) return ''
  const width = Math.max(1, Math.min(band * 0.68, widestBar))
  const length = Math.max(Math.abs(end - base), 1.5)
  const way = Math.sign(end - base)
  const start = `M${centre - width / 2},${base}`
  if (width < 3) return `${start}v${way * length}h${width}V${base}z`
  const r = Math.min(barCorner, width / 3, length)
  return `${start}v${way * (length - r)}q0,${way * r} ${r},${way * r}h${width - 2 * r}q${r},0 ${r},${-way * r}V${base}z`
}

export const barsPath = (series: Point[], frame: Frame): string =>
  visiblePositions(series, frame)
    .map((position) => barPath(position, frame))
    .join('')
