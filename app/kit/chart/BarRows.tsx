import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ValueLine } from '../../ui/Figures'
import { isRightToLeft } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { size, space, useColors } from '../../ui/theme'
import { Readout } from '../results/Readout'
import { SeriesKey } from './Legend'
import { axisCharacter, domainOf, extentOf } from './plotFrame'
import { Grow } from './PlotMarks'
import { spansOf, speak, type Span, type DrawingProps, type Point } from './readChart'

const thickness = 8

/** Bars that lie down, each under its whole name and value. */
export function BarRows(drawing: DrawingProps): ReactElement {
  const { chart, name, openRecords, headline } = drawing
  const fold = useFold(chart.series.length, 12)
  const shown = chart.series.slice(0, fold.shown)
  const [low, high] = domainOf(extentOf(chart), true)
  // Bars in a group have their figures beside them.
  const beside = chart.isStacked ? [] : shown.flatMap(({ values = [] }) => values.map(chart.format))
  const taken = Math.max(0, ...beside.map(({ length }) => length + 1)) * (axisCharacter + 1.5) * useTextScale()
  const width = Math.max(drawing.width - taken, drawing.width / 4)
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
      {chart.names && <SeriesKey names={chart.names} />}
      <View style={styles.rows}>
        {shown.map((point, i) => (
          <BarRow key={i} {...drawing} point={point} low={low} span={high - low} width={width} />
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
  const spans = spansOf(point, chart.isStacked)

  const bar = ([from, to]: Span, nth: number): ReactElement | null => {
    if (Number.isNaN(to) || to === from) return null
    const length = Math.max(2, (Math.abs(to - from) / span) * width)
    const left = zero + (from / span) * width - (to < from ? length : 0)
    return <View key={nth} style={[styles.bar, { left, width: length, backgroundColor: colors.chart[nth] }]} />
  }
  const track = (bars: (ReactElement | null)[]): ReactElement => (
    <Grow way="along" isNew={isNew} style={[styles.track, { transformOrigin: [zero, 0, 0] }]}>
      {bars}
      {(low < 0 || !bars.some(Boolean)) && (
        <View style={[styles.bar, { left: Math.min(zero, width - 1), width: 1, backgroundColor: colors.outline }]} />
      )}
    </Grow>
  )

  const content = (
    <>
      {point.values && !chart.isStacked ? (
        <View>
          <Text variant="secondary">{name}</Text>
          {spans.map((each, nth) => (
            <View key={nth} style={styles.grouped}>
              {track([bar(each, nth)])}
              <Text variant="footnote" strong tabular style={styles.figure}>
                {chart.format(each[1])}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <>
          <ValueLine name={name} figure={chart.format(point.value)} />
          <View style={isRightToLeft(chart.series[0]?.label ?? '') && styles.mirrored}>{track(spans.map(bar))}</View>
        </>
      )}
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
    <Press
      label={speak(chart, point)}
      style={[styles.row, styles.target]}
      onPress={() => openRecords(name, [point.label])}
    >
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
  row: { gap: 3, paddingVertical: space.xs },
  target: { minHeight: size.target, paddingVertical: 7 },
  track: { height: thickness, flexGrow: 1 },
  bar: { position: 'absolute', height: thickness, borderRadius: 3 },
  grouped: { flexDirection: 'row', alignItems: 'center' },
  figure: { maxWidth: '72%' },
  other: { gap: 2, marginTop: -2 },
  otherBar: { height: 4, borderRadius: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
})
