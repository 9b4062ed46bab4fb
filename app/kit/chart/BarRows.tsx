import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { ValueLine } from '../../ui/Figures'
import { isRightToLeft } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { size, space, useColors } from '../../ui/theme'
import { Readout } from '../results/Readout'
import { Grow } from './Grow'
import { speak, type DrawingProps, type Point } from './readChart'

const thickness = 10

/** Bars that lie down, each under its whole name and value. */
export function BarRows(drawing: DrawingProps): ReactElement {
  const { chart, name, openRecords, headline } = drawing
  const fold = useFold(chart.series.length, 12)
  const values = chart.series.flatMap(({ value, other = 0 }) => [value, other])
  const low = Math.min(0, ...values)
  const span = Math.max(0, ...values) - low
  return (
    <>
      {openRecords && (
        <View>
          <Readout
            caption={chart.totalName}
            figure={chart.format(chart.total)}
            onOpenRecords={() => openRecords(name)}
          />
          {headline}
        </View>
      )}
      <View style={styles.rows}>
        {chart.series.slice(0, fold.shown).map((point, i) => (
          <BarRow key={i} {...drawing} point={point} low={low} span={span} />
        ))}
        <ShowAll fold={fold} />
      </View>
    </>
  )
}

type RowProps = DrawingProps & { point: Point; low: number; span: number }

function BarRow({ chart, point, low, span, width, isNew, openRecords }: RowProps): ReactElement {
  const colors = useColors()
  const name = chart.nameOf(point)
  const zero = (-low / span) * width
  const length = point.value === 0 ? 0 : Math.max(2, (Math.abs(point.value) / span) * width)
  const content = (
    <>
      <ValueLine name={name} figure={chart.format(point.value)} />
      <View style={isRightToLeft(chart.series[0]?.label ?? '') && styles.mirrored}>
        <Grow way="along" isNew={isNew} style={{ transformOrigin: [zero, 0, 0] }}>
          <Svg width="100%" height={thickness}>
            <Rect
              x={point.value < 0 ? zero - length : zero}
              width={length}
              height={thickness}
              rx={3}
              fill={colors.chart[0]}
            />
            {(low < 0 || length === 0) && (
              <Rect x={Math.min(zero, width - 1)} width={1} height={thickness} fill={colors.outline} />
            )}
          </Svg>
        </Grow>
      </View>
      {point.other !== undefined && (
        <View style={styles.other}>
          <View
            style={[
              styles.otherBar,
              { width: Math.max(2, (point.other / span) * width), backgroundColor: colors.outline },
            ]}
          />
          <Text variant="footnote" tone="muted" tabular>
            against {chart.format(point.other)}
          </Text>
        </View>
      )}
    </>
  )
  return openRecords && point.value ? (
    <Press label={speak(chart, point)} style={styles.row} onPress={() => openRecords(name, [point.label])}>
      {content}
    </Press>
  ) : (
    <View accessible role="img" aria-label={speak(chart, point)} style={styles.row}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { marginVertical: -space.xs },
  row: { minHeight: size.target, gap: space.xs, paddingVertical: 7 },
  other: { gap: 2, marginTop: -2 },
  otherBar: { height: 4, borderRadius: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
})
