import type { ReactElement } from 'react'
import { StyleSheet, View, type TextStyle } from 'react-native'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, themedStyles, typeScale } from '../../ui/theme'
import { axisCharacter, type Frame } from './plotFrame'
import type { Chart } from './readChart'

type AxisName = TextStyle & { name: string }

const sampled = 12
const roundStrides = [1, 2, 3, 4, 5, 6, 7, 10, 14, 20, 25, 50, 100, 150, 250, 500, 1000, 1500, 2000]

/** As many evenly spaced labels as fit under a plot, or else its first and last. */
function axisNames({ series, axisNameOf }: Chart, frame: Frame, textScale: number): AxisName[] {
  const { width, fullWidth, band, isUneven, x } = frame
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
        minWidth: width / 2,
        maxWidth: fullWidth - width / 2,
        textAlign: 'right',
      },
    ]

  const box = widest + space.s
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

/** A plot's lines and words. Where there are no gridlines, each bar carries its own value. */
export function PlotAxes({ chart, frame }: { chart: Chart; frame: Frame }): ReactElement {
  const styles = useStyles()
  const textScale = useTextScale()
  const line = typeScale.axis.line * textScale
  const { width, height, band, y, gridlines } = frame
  const carriesValues = gridlines.length === 0
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {(carriesValues ? [{ value: 0 }] : gridlines).map(({ value }, i) => (
        <View key={i} style={[styles.gridline, { top: Math.round(y(value)), width }]} />
      ))}
      {gridlines.map(({ value, label }, i) => (
        <Text
          key={i}
          variant="axis"
          tone="muted"
          tabular
          numberOfLines={1}
          style={[styles.tick, { top: y(value) - line / 2, left: width + space.s }]}
        >
          {label}
        </Text>
      ))}
      {carriesValues &&
        chart.series.map(({ value }, i) => (
          <Text
            key={i}
            variant="axis"
            strong
            style={[styles.name, { top: y(Math.max(value, 0)) - line - space.xs, left: i * band, width: band }]}
          >
            {chart.format(value)}
          </Text>
        ))}
      {axisNames(chart, frame, textScale).map(({ name, ...place }, i) => (
        <Text key={i} variant="axis" tone="muted" numberOfLines={1} style={[styles.name, { top: height }, place]}>
          {name}
        </Text>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  gridline: { position: 'absolute', height: 1, backgroundColor: colors.hairline },
  tick: { position: 'absolute', right: -space.m },
  name: { position: 'absolute', textAlign: 'center' },
}))
