import { batchesOf } from '@va/contract/lists'
import { area, line } from 'd3-shape'
import { Fragment, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'
import { animation, MotionView, useReduceMotion } from '../../ui/motion'
import { space, useColors } from '../../ui/theme'
import { barPlace, type Frame, type ValueAxis } from './plotFrame'
import { spansOf, type Chart, type Span } from './readChart'

/** Lets the marks of a chart that has just arrived grow once, from their `transformOrigin`. */
export function Grow({
  way,
  isNew,
  style,
  ...rest
}: ViewProps & { way: keyof typeof growing; isNew: boolean }): ReactElement {
  const isStill = useReduceMotion() || !isNew
  return <MotionView style={[!isStill && growing[way], style]} {...rest} />
}

const growing = StyleSheet.create({
  up: animation(400, { transform: 'scaleY(0)' }, { transform: 'scaleY(1)' }),
  along: animation(400, { transform: 'scaleX(0)' }, { transform: 'scaleX(1)' }),
  round: animation(400, { transform: 'rotate(-60deg) scale(0.8)' }, { transform: 'rotate(0deg) scale(1)' }),
})

const bleed = space.s

/** What marks are drawn on, with room beside the plot for a dot on its very edge. */
export function Canvas({ axis: { width, height }, children }: PropsWithChildren<{ axis: ValueAxis }>): ReactElement {
  const full = width + 2 * bleed
  return (
    <Svg
      aria-hidden
      width={full}
      height={height}
      viewBox={`${-bleed} 0 ${full} ${height}`}
      style={{ position: 'relative', marginLeft: -bleed }}
    >
      {children}
    </Svg>
  )
}

/** Any number of dots as one path. Gaps have none. */
export const dotsPath = (places: { x: number; y: number }[], r: number): string =>
  places
    .filter(({ y }) => Number.isFinite(y))
    .map(({ x, y }) => `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0`)
    .join('')

/** A mark in the plot, which reaches from `base` to `y`. At a gap, `y` is NaN. */
type Place = { x: number; y: number; base: number }

const isDrawn = ({ y }: Place): boolean => !Number.isNaN(y)

/** The places of each series, and of the period that the chart is compared with. */
function placesOf({ series, names = [''], isStacked }: Chart, frame: Frame): { layers: Place[][]; others?: Place[] } {
  const place = ([from, to]: Span, i: number): Place => ({
    x: frame.x(i),
    y: Number.isNaN(to) ? NaN : frame.y(to),
    base: frame.y(from),
  })
  const spans = series.map((point) => spansOf(point, isStacked))
  return {
    layers: names.map((_, nth) => spans.map((all, i) => place(all[nth] ?? [0, NaN], i))),
    others: series[0]?.other === undefined ? undefined : series.map(({ other = 0 }, i) => place([0, other], i)),
  }
}

/** Where many values share a pixel, only their lowest and highest can be seen, so only those are drawn. */
function visible(places: Place[], { band }: Frame): Place[] {
  const perPixel = Math.floor(1 / band)
  if (perPixel < 3) return places
  return batchesOf(places, perPixel).flatMap((batch) => {
    const shared = batch.filter(isDrawn)
    if (shared.length === 0) return batch.slice(0, 1)
    const high = shared.reduce((a, b) => (b.y < a.y ? b : a))
    const low = shared.reduce((a, b) => (b.y > a.y ? b : a))
    return high.x < low.x ? [high, low] : [low, high]
  })
}

const strokeOf = line<Place>(
  ({ x }) => x,
  ({ y }) => y,
).defined(isDrawn)
const areaOf = (floor: number): ((places: Place[]) => string | null) =>
  area<Place>(
    ({ x }) => x,
    ({ base }) => Math.max(0, Math.min(base, floor)),
    ({ y }) => y,
  ).defined(isDrawn)

type Props = { chart: Chart; frame: Frame; selected?: number; resting?: number }

const roomForDots = 20

export function LineMarks({ chart, frame, selected, resting = -1 }: Props): ReactElement {
  const { chart: colors, card, outline } = useColors()
  const { layers, others } = placesOf(chart, frame)
  const marked = selected ?? resting
  const [lowest] = frame.gridlines
  const under = areaOf(lowest ? frame.y(lowest.value) : frame.height)
  return (
    <>
      {others && (
        <Path
          d={strokeOf(visible(others, frame)) ?? ''}
          fill="none"
          stroke={outline}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      {selected !== undefined && (
        <Line x1={frame.x(marked)} x2={frame.x(marked)} y1={0} y2={frame.height} stroke={outline} />
      )}
      {layers.map((all, nth) => {
        const color = colors[nth]
        const places = visible(all, frame)
        // A value between two gaps has no line to show it.
        const isAlone = (i: number): boolean => ![places[i - 1], places[i + 1]].some((next) => next && isDrawn(next))
        const dots = dotsPath(frame.band >= roomForDots ? places : places.filter((_, i) => isAlone(i)), 3)
        return (
          <Fragment key={nth}>
            {(layers.length === 1 || chart.isStacked) && (
              <Path d={under(places) ?? ''} fill={color} opacity={chart.isStacked ? 0.3 : 0.1} />
            )}
            <Path
              d={strokeOf(places) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={frame.band < 2 ? 1.5 : 2.5}
              strokeLinejoin="round"
            />
            {dots ? <Path d={dots} fill={card} stroke={color} strokeWidth={2} /> : null}
            {marked >= 0 && (
              <Path d={dotsPath(all.slice(marked, marked + 1), 5.5)} fill={color} stroke={card} strokeWidth={2} />
            )}
          </Fragment>
        )
      })}
    </>
  )
}

/** A bar, rounded at its far end. The smallest value still shows, and zero does not. */
function barPath({ x, y, base }: Place, width: number, corner: number): string {
  if (y === base || Number.isNaN(y)) return ''
  const length = Math.max(Math.abs(y - base), 1.5)
  const way = Math.sign(y - base)
  const start = `M${x - width / 2},${base}`
  if (width < 3 || corner === 0) return `${start}v${way * length}h${width}V${base}z`
  const r = Math.min(corner, width / 3, length)
  return `${start}v${way * (length - r)}q0,${way * r} ${r},${way * r}h${width - 2 * r}q${r},0 ${r},${-way * r}V${base}z`
}

export function BarMarks({ chart, frame, selected }: Props): ReactElement[] {
  const { chart: palette, outline } = useColors()
  const { layers, others } = placesOf(chart, frame)
  // Two periods share each band, the other one on the left.
  const all = others ? [others, ...layers] : layers
  const colors = others ? [outline, ...palette] : palette
  const columns = (chart.isStacked ? 1 : layers.length) + (others ? 1 : 0)
  return all.map((places, nth) => {
    const { offset, width } = barPlace(frame.band, Math.min(nth, columns - 1), columns)
    const pathOf = (some: Place[]): string =>
      some.map((place) => barPath({ ...place, x: place.x + offset }, width, chart.isStacked ? 0 : 6)).join('')
    return (
      <Fragment key={nth}>
        <Path d={pathOf(visible(places, frame))} fill={colors[nth]} opacity={selected === undefined ? 1 : 0.35} />
        {selected !== undefined && <Path d={pathOf(places.slice(selected, selected + 1))} fill={colors[nth]} />}
      </Fragment>
    )
  })
}
