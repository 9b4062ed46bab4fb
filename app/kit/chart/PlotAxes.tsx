import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, themedStyles, typeScale } from '../../ui/theme'
import { axisNames } from './axisNames'
import type { Frame } from './plotFrame'
import type { Chart } from './readChart'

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
