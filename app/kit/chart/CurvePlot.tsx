import { clamp, formatResult } from '@va/contract/numbers'
import type { Graph, Mark } from '@va/contract/screen/curves'
import { scaleLinear, type ScaleLinear } from 'd3-scale'
import { area, line } from 'd3-shape'
import { useId, useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg'
import { useContentWidth } from '../../ui/layout'
import { useTextScale } from '../../ui/textScale'
import { space, typeScale, useColors } from '../../ui/theme'
import type { Host } from '../host'
import { usePlainText } from '../markup/RichText'
import { describeMark, describePlace, namePlace, stopsOf, valuesAt, type Units } from './graph'
import { SeriesKey } from './Legend'
import { PlotAxes, PlotHead, type AxisName } from './PlotAxes'
import { axisCharacter, domainOf, formatTick, plotHeight, valueAxis, type Room, type ValueAxis } from './plotFrame'
import { Canvas, dotsPath } from './PlotMarks'
import { Scrubber, useSelection } from './Scrubber'
import { traceCurve, type Sample, type Trace } from './traceCurve'

type Layout = { axis: ValueAxis; x: ScaleLinear<number, number>; traces: Trace[]; marks: Mark[] }

export function layOutGraph(graph: Graph, room: Room, hasTicks = true): Layout {
  const { curves, from, to } = graph
  const hasRange = to > from && Number.isFinite(to - from)
  const traces = hasRange ? curves.map((curve) => traceCurve(curve, from, to)) : []
  const marks = graph.marks.filter((mark) => hasRange && mark.x >= from && mark.x <= to)
  const reached = [...traces.flatMap(({ low, high }) => [low, high]), ...marks.map(({ y }) => y)]
  const [low, high] = domainOf(reached, false)
  // A balance that ends a billionth below zero must not add a negative stretch to the axis.
  const tidy = (end: number): number => (Math.abs(end) < (high - low) / 1000 ? 0 : Number(end.toPrecision(12)))
  const axis = valueAxis([tidy(low), tidy(high)], room, hasTicks && reached.some(Number.isFinite))
  return { axis, x: scaleLinear(hasRange ? [from, to] : [0, 1], [0, axis.width]), traces, marks }
}

export function CurveLines({ axis, x, traces }: Layout): ReactElement {
  const { chart } = useColors()
  const clip = useId()
  const { width, height } = axis
  const left = ([at]: Sample): number => x(at)
  const top = ([, value]: Sample): number => clamp(axis.y(value), -10 * height, 10 * height)
  const strokeOf = line(left, top)
    .defined(([, value]) => !Number.isNaN(value))
    .digits(1)
  const [ceiling = 0, floor = height] = [axis.gridlines.at(-1), axis.gridlines[0]].map(
    (end) => end && axis.y(end.value),
  )
  const [only] = traces.length === 1 ? traces : []
  const under = only?.isWhole && area(left, clamp(axis.y(0), ceiling, floor), top).digits(1)(only.samples)
  return (
    <>
      <Defs>
        <ClipPath id={clip}>
          <Rect x={-2} y={ceiling - 2} width={width + 4} height={floor - ceiling + 4} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clip})`}>
        {under ? <Path d={under} fill={chart[0]} opacity={0.1} /> : null}
        {traces.map(({ samples }, i) => (
          <Path
            key={i}
            d={strokeOf(samples) ?? ''}
            fill="none"
            stroke={chart[i]}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        ))}
      </G>
    </>
  )
}

/** As many round values as fit under the plot. */
function xNames({ x, axis, traces }: Layout, textScale: number): AxisName[] {
  const namesFor = (count: number): (AxisName & { width: number })[] =>
    x.ticks(count).map((value, _, ticks) => {
      const name = formatTick(value, ticks)
      const width = (name.length + 1) * (axisCharacter + 0.5) * textScale
      return { name, width, left: Math.min(x(value) - width / 2, axis.width + space.m - width) }
    })
  const fits = (names: { width: number }[]): boolean =>
    names.every(({ width }) => (width + space.s) * names.length <= axis.width)
  return traces.length > 0 ? ([6, 4, 2].map(namesFor).find(fits) ?? namesFor(1)) : []
}

/** Each mark's label, on the side of its dot where it covers least of the curves and of the labels before it. */
function markNames({ x, axis, traces, marks }: Layout, textScale: number, plain: (text: string) => string): AxisName[] {
  const height = typeScale.axis.line * textScale
  const placed: (AxisName & { left: number; top: number; width: number })[] = []
  const labelled = marks.filter(({ label }) => label)
  const inked =
    labelled.length > 0 ? traces.flatMap(({ samples }) => samples.map(([at, y]) => [x(at), axis.y(y)] as const)) : []
  for (const mark of labelled) {
    const name = plain(mark.label ?? '')
    const width = Math.min(axis.width, (name.length + 0.5) * (axisCharacter + 1.5) * textScale)
    const [across, down] = [x(mark.x), axis.y(mark.y)]
    const sides = [
      { textAlign: 'center', left: clamp(across - width / 2, 0, axis.width - width) },
      { textAlign: 'right', left: across - width - 6 },
      { textAlign: 'left', left: across + 6 },
    ] as const
    const costOf = ({ left, top }: { left: number; top: number }): number =>
      (left < 0 || left + width > axis.width + space.s || top < -space.xs || top + height > axis.height ? 1000 : 0) +
      100 *
        placed.filter((it) => left < it.left + it.width && it.left < left + width && Math.abs(it.top - top) < height)
          .length +
      inked.filter(([a, b]) => a > left && a < left + width && b > top && b < top + height).length
    const places = [down - height - 6, down + 6].flatMap((top) => sides.map((side) => ({ ...side, top })))
    placed.push({ name, width, ...places.reduce((best, place) => (costOf(place) < costOf(best) ? place : best)) })
  }
  return placed
}

type Props = Units & {
  graph: Graph
  /** Of the whole, and of each curve. */
  name: string
  names: string[]
  host: Host
  /** It stands in a calculator, whose result and slider already say what it shows. */
  isInset?: boolean
}

/** Functions on two numeric axes, with marked points and a reading that follows the user's finger. */
export function CurvePlot({ graph, name, names, unit, xUnit, host, isInset }: Props): ReactElement {
  const { chart, card, outline, text } = useColors()
  const plain = usePlainText()
  const textScale = useTextScale()
  const [width, onLayout] = useContentWidth()
  const height = isInset ? Math.min(plotHeight, 116 * textScale) : plotHeight
  const layout = useMemo(() => layOutGraph(graph, { width, height, textScale }), [graph, width, height, textScale])
  const { axis, x, marks } = layout
  const stops = stopsOf(graph, 30)
  const [selected, select] = useSelection(host, stops.length)
  const at = stops[selected ?? 0] ?? 0
  const values = selected === undefined ? undefined : valuesAt(graph, at)

  const aloud = (words: string): string => plain(words, { aloud: true })
  const units = { unit: unit && plain(unit), xUnit: xUnit && plain(xUnit) }
  const speak = (place: number): string => describePlace(graph, place, names.map(aloud), units)
  const label = `${aloud(name)}, line chart`
  const isEmpty = axis.gridlines.length === 0
  const notes = isEmpty ? [{ name: 'No values to draw', top: height / 2, width }] : markNames(layout, textScale, plain)
  const upright = (place: number): string => `M${x(place)},0V${height}`
  const crossesZero = axis.gridlines.some(({ value }) => value < 0) && axis.gridlines.some(({ value }) => value >= 0)
  const rules = [
    graph.from < 0 && graph.to > 0 && upright(0),
    crossesZero && `M0,${Math.round(axis.y(0)) + 0.5}H${axis.width}`,
    values && upright(at),
  ].filter(Boolean)
  const nearest = (left: number): number =>
    stops.filter((stop, i) => i > 0 && x((stop + (stops[i - 1] ?? 0)) / 2) < left).length
  const reading = values && {
    caption: namePlace(at, units),
    figures: values.map((value) => formatResult(value, units.unit)),
  }
  const head = names.length > 1 ? unit : [names[0], unit].filter(Boolean).join(' · ')

  return (
    <View
      style={styles.plot}
      onLayout={onLayout}
      {...(isInset && {
        accessible: true,
        role: 'img',
        'aria-label': [label, ...stopsOf(graph, 1).map(speak)].join('. '),
      })}
    >
      {head && !isInset ? <PlotHead unit={head} /> : null}
      <PlotAxes axis={axis} names={xNames(layout, textScale)} notes={notes} xUnit={xUnit}>
        <Canvas axis={axis}>
          {rules.length > 0 && <Path d={rules.join('')} stroke={outline} />}
          <CurveLines {...layout} />
          {marks.length > 0 && (
            <Path
              d={dotsPath(
                marks.map((mark) => ({ x: x(mark.x), y: axis.y(mark.y) })),
                5.5,
              )}
              fill={names.length > 1 ? text : chart[1]}
              stroke={card}
              strokeWidth={2}
            />
          )}
          {values?.map((value, i) => (
            <Path
              key={i}
              d={dotsPath([{ x: x(at), y: axis.y(value) }], 5.5)}
              fill={chart[i]}
              stroke={card}
              strokeWidth={2}
            />
          ))}
        </Canvas>
        {!isInset && !isEmpty && (
          <Scrubber
            label={[label, ...marks.map((mark) => aloud(describeMark(mark, units)))].join('. ')}
            count={stops.length}
            selected={selected}
            resting={0}
            spoken={speak(at)}
            indexAt={nearest}
            onSelect={select}
          />
        )}
      </PlotAxes>
      {(names.length > 1 || reading) && <SeriesKey names={names} reading={reading} />}
    </View>
  )
}

const styles = StyleSheet.create({ plot: { gap: 6 } })
