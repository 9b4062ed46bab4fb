import { batchesOf } from '@va/contract/lists'
import { area, line } from 'd3-shape'
import { useId, type ReactElement } from 'react'
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { useColors } from '../../ui/theme'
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

function linePaths(series: Point[], frame: Frame): { stroke: string; under: string } {
  const positions = visiblePositions(series, frame)
  return { stroke: line()(positions) ?? '', under: area().y0(frame.height)(positions) ?? '' }
}

/** A bar from zero, rounded at its far end. The smallest value still shows, and zero does not. */
function barPath([centre, end]: Position, { band, y }: Frame): string {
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

const barsPath = (series: Point[], frame: Frame): string =>
  visiblePositions(series, frame)
    .map((position) => barPath(position, frame))
    .join('')

type Props = { series: Point[]; frame: Frame; selected?: number }

const roomForDots = 20

const othersOf = (series: Point[]): Point[] | undefined =>
  series[0]?.other === undefined ? undefined : series.map(({ label, other = 0 }) => ({ label, value: other }))

export function LineMarks({ series, frame, selected }: Props): ReactElement {
  const { chart, card, outline } = useColors()
  const [color] = chart
  const fade = useId()
  const { stroke, under } = linePaths(series, frame)
  const others = othersOf(series)
  const marked = selected ?? series.length - 1
  const x = frame.x(marked)
  return (
    <>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={under} fill={`url(#${fade})`} />
      {others && (
        <Path
          d={linePaths(others, frame).stroke}
          fill="none"
          stroke={outline}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      <Path d={stroke} fill="none" stroke={color} strokeWidth={frame.band < 2 ? 1.5 : 2.5} strokeLinejoin="round" />
      {frame.band >= roomForDots &&
        series.map(({ value }, i) => (
          <Circle key={i} cx={frame.x(i)} cy={frame.y(value)} r={3} fill={card} stroke={color} strokeWidth={2} />
        ))}
      {selected !== undefined && <Line x1={x} x2={x} y1={0} y2={frame.height} stroke={outline} />}
      <Circle cx={x} cy={frame.y(series[marked]?.value ?? 0)} r={6} fill={color} stroke={card} strokeWidth={2} />
    </>
  )
}

/** Two periods share each band, the other one on the left. */
const halfOf = (frame: Frame, side: -1 | 1): Frame => ({
  ...frame,
  band: frame.band / 2,
  x: (index) => frame.x(index) + side * frame.band * 0.19,
})

export function BarMarks({ series, frame: whole, selected }: Props): ReactElement {
  const { chart, outline } = useColors()
  const [color] = chart
  const others = othersOf(series)
  const frame = others ? halfOf(whole, 1) : whole
  const bars = barsPath(series, frame)
  return (
    <>
      {others && <Path d={barsPath(others, halfOf(whole, -1))} fill={outline} />}
      <Path d={bars} fill={color} opacity={selected === undefined ? 1 : 0.35} />
      {selected !== undefined && (
        <Path d={barPath([frame.x(selected), frame.y(series[selected]?.value ?? 0)], frame)} fill={color} />
      )}
    </>
  )
}
