import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View, type TextStyle } from 'react-native'
import { useIsLargeText } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, themedStyles, typeScale } from '../../ui/theme'
import { RichText } from '../markup/RichText'
import { axisCharacter, barPlace, type Frame, type ValueAxis } from './plotFrame'
import { figuresOf, spansOf, type Chart } from './readChart'

/** Words at a place in a plot. */
export type AxisName = TextStyle & { name: string }

const sampled = 12
const roundStrides = [1, 2, 3, 4, 5, 6, 7, 10, 14, 20, 25, 50, 100, 150, 250, 500, 1000, 1500, 2000]

/** As many evenly spaced labels as fit under a plot, or else its first and last. */
export function axisNames({ series, axisNameOf }: Chart, frame: Frame, textScale: number): AxisName[] {
  const { width, band, isUneven, x } = frame
  const widthOf = (name: string): number => name.length * axisCharacter * textScale
  const sample = [...series.slice(0, sampled), ...series.slice(-1)].map(axisNameOf)
  const widest = Math.max(...sample.map(widthOf), axisCharacter)
  // A label at either end is held inside the plot, which pushes it towards its neighbour.
  const overhang = Math.max(0, (widest - band) / 2)
  const isCrowded = widest * (frame.gridlines.length > 0 ? 1.2 : 1) > band
  const spacing = isCrowded ? Math.max(widest + overhang + space.s, width / 7) : band
  const stride = isUneven
    ? 1
    : roundStrides.find((each) => each * band >= spacing && (each === 1 || 2 * each < series.length))
  if (!stride)
    return [
      { name: sample[0] ?? '', left: 0, width: width / 2, textAlign: 'left' },
      {
        name: sample.at(-1) ?? '',
        left: width / 2,
        width: width / 2,
        textAlign: 'right',
      },
    ]

  const box = Math.max(widest + space.s, band)
  let free = -Infinity
  return series.flatMap((point, i): AxisName | [] => {
    if (isUneven ? x(i) < free : i % stride !== 0) return []
    free = x(i) + box + overhang
    const name = axisNameOf(point)
    if (x(i) < widthOf(name) / 2) return { name, left: 0, width: box, textAlign: 'left' }
    if (x(i) > width - widthOf(name) / 2) return { name, left: width - box, width: box, textAlign: 'right' }
    return { name, left: x(i) - box / 2, width: box, textAlign: 'center' }
  })
}

/** The figure on top of each bar, for a plot with no gridlines. */
export function barFigures(
  chart: Chart,
  { band, x, y }: Frame,
  format: Chart['format'],
  textScale: number,
): AxisName[] {
  return chart.series.flatMap((point, i) => {
    const ends = spansOf(point, chart.isStacked).map(([, to]) => to || 0)
    return figuresOf(point, chart.isStacked).map((value, nth, { length }) => ({
      name: format(value),
      top: y(Math.max(0, ...(chart.isStacked ? ends : [value || 0]))) - typeScale.axis.line * textScale - 2,
      left: x(i) + barPlace(band, nth, length).offset - band / 2,
      width: band,
    }))
  })
}

type Props = PropsWithChildren<{ axis: ValueAxis; names: AxisName[]; notes?: AxisName[]; xUnit?: string }>

/** A plot's lines and words. `names` stand under it and `notes` on it, and its children are the marks. */
export function PlotAxes({ axis, names, notes = [], xUnit, children }: Props): ReactElement {
  const styles = useStyles()
  const line = typeScale.axis.line * useTextScale()
  const { left, width, height, y, gridlines } = axis
  return (
    <View style={{ marginLeft: left }}>
      <View style={{ height, marginBottom: line }}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {(gridlines.length > 0 ? gridlines : [{ value: 0 }]).map(({ value }, i) => (
            <View key={i} style={[styles.gridline, { top: Math.round(y(value)), width }]} />
          ))}
          {gridlines.map(({ value, label }, i) => (
            <Text
              key={i}
              variant="axis"
              tone="muted"
              tabular
              numberOfLines={1}
              style={[styles.tick, { top: y(value) - line / 2, left: -left - space.m, width: left + space.m - 6 }]}
            >
              {label}
            </Text>
          ))}
          {names.map(({ name, ...place }, i) => (
            <Text key={i} variant="axis" tone="muted" numberOfLines={1} style={[styles.name, { top: height }, place]}>
              {name}
            </Text>
          ))}
        </View>
        {children}
        {notes.map(({ name, ...place }, i) => (
          <Text key={i} aria-hidden variant="axis" strong numberOfLines={1} style={[styles.name, place]}>
            {name}
          </Text>
        ))}
      </View>
      {xUnit ? <RichText text={xUnit} variant="axis" tone="muted" style={styles.xUnit} /> : null}
    </View>
  )
}

type HeadProps = { unit?: string; caption?: string; figure?: string }

/** The line above a plot: the unit of its values, and the one that is pointed at. It holds its height. */
export function PlotHead({ unit, caption, figure }: HeadProps): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View style={!isLargeText && styles.head}>
      {!(figure && isLargeText) && (
        <RichText
          text={unit ?? ''}
          variant="footnote"
          tone="muted"
          numberOfLines={figure ? 1 : undefined}
          style={styles.unit}
        />
      )}
      {figure && (
        <>
          <Text variant="footnote" tone="muted" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
          <Text variant="secondary" strong tabular style={styles.figure}>
            {figure}
          </Text>
        </>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  gridline: { position: 'absolute', height: 1, backgroundColor: colors.hairline },
  tick: { position: 'absolute', textAlign: 'right' },
  name: { position: 'absolute', textAlign: 'center', pointerEvents: 'none' },
  xUnit: { textAlign: 'center', marginTop: 2 },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  unit: { flexGrow: 1, flexShrink: 100 },
  caption: { flexShrink: 1 },
  figure: { flexShrink: 0, maxWidth: '100%' },
}))
