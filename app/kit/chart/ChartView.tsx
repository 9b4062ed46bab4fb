import type { PropsOf } from '@va/contract/kit'
import { joinLines } from '@va/contract/text'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, CardTitle, EmptyNote } from '../../ui/Card'
import { useContentWidth } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, useColors } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { OriginMark } from '../results/OriginMark'
import { Headline, recordsOpener } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { BarRows } from './BarRows'
import { Donut } from './Donut'
import { Plot } from './Plot'
import { axisCharacter, plotFrame } from './plotFrame'
import { readChart, slicesOf, speak, takeawayOf, type Chart } from './readChart'

/** `columns` each carry their value; a `histogram` has too many for that, and has an axis instead. */
export type Shape = 'empty' | 'donut' | 'line' | 'rows' | 'columns' | 'histogram'

const mostColumns = 6
const monthsInYear = 12

/** Labels such as days, months or "Year 3", where the reader can tell the ones that an axis leaves out. */
function isSequence({ series, spending }: PropsOf<'chart'>): boolean {
  const labels = series.map(({ label }) => label)
  if (spending) return labels.every((label, i) => label > (labels[i - 1] ?? ''))
  if (labels.length === monthsInYear && labels.every((label) => label.length <= 4)) return true
  if (!labels.every((label) => /\d/.test(label))) return false
  const words = [...new Set(labels.map((label) => label.replace(/[\d\s.,:/'-]/g, '')))]
  return words.length === 1 || words.every((word) => word.length <= 3)
}

/** `room` is how many characters of axis text fit across the chart. */
function shapeOf(props: PropsOf<'chart'>, { axisNameOf, format, periods }: Chart, room: number): Shape {
  const { kind, series, spending } = props
  if (series.every(({ value }) => value === 0)) return 'empty'
  // Neither two periods nor averages are shares of one whole.
  if (kind === 'pie' && !periods && !spending?.per && series.every(({ value }) => value >= 0)) return 'donut'
  if (series.length === 1 || spending?.by === 'category') return 'rows'
  if (kind === 'line') return spending && !isSequence(props) ? 'rows' : 'line'

  const fits = (text: string): boolean => (text.length + 1) * series.length <= room
  const namesFit = series.every((point) => fits(axisNameOf(point)))
  if (namesFit && !periods && series.every(({ value }) => fits(format(value)))) return 'columns'
  return series.length > mostColumns && (namesFit || isSequence(props)) ? 'histogram' : 'rows'
}

export function ChartView(view: ViewProps<'chart'>): ReactElement {
  const { id, props, origin, coverage, host, isNew } = view
  const { title, series, spending } = props
  const [width, onLayout] = useContentWidth()
  const textScale = useTextScale()
  if (spending && series.length === 0)
    return <RecordsGap id={id} title={title} query={spending} coverage={coverage} host={host} />

  const chart = readChart(props, coverage, host.now())
  const shape = shapeOf(props, chart, width / (axisCharacter * textScale))
  const takeaway = takeawayOf(chart, view)
  const name = title?.trim() || (spending?.by && `Spending by ${spending.by}`)
  // The screen's title has nearly always said what the chart is of.
  const heading = title?.trim() || takeaway || name
  const headline = <Headline coverage={coverage} query={spending} host={host} />
  const drawing = { headline, chart, name: name ?? 'Values', width, host, isNew, openRecords: recordsOpener(view) }

  return (
    <Card>
      {heading ? (
        <View style={styles.heading}>
          <CardTitle title={heading} />
          {takeaway && takeaway !== heading ? (
            <Text variant="secondary" tone="muted">
              {takeaway}
            </Text>
          ) : null}
        </View>
      ) : null}
      <View style={styles.drawing} onLayout={onLayout}>
        {shape === 'empty' && <EmptyNote icon={ChartNoAxesColumn} text="Nothing to chart: every value is zero." />}
        {shape === 'donut' && <Donut {...drawing} slices={slicesOf(series)} />}
        {shape === 'rows' && <BarRows {...drawing} />}
        {(shape === 'line' || shape === 'columns' || shape === 'histogram') && (
          <Plot {...drawing} shape={shape} frame={plotFrame(chart.series, shape, width, textScale)} />
        )}
      </View>
      {chart.periods && <PeriodKey {...chart.periods} />}
      <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
    </Card>
  )
}

/** Which colour is which period. */
function PeriodKey({ own, other }: NonNullable<Chart['periods']>): ReactElement {
  const { chart, outline } = useColors()
  return (
    <View style={styles.key}>
      {[own, other].map((period, i) => (
        <View key={i} style={styles.period}>
          <View style={[styles.swatch, { backgroundColor: i === 0 ? chart[0] : outline }]} />
          <Text variant="footnote" tone="muted" style={styles.periodName}>
            {period}
          </Text>
        </View>
      ))}
    </View>
  )
}

ChartView.toText = ({ props, coverage }: Shown<'chart'>): string => {
  const chart = readChart(props, coverage)
  const total = coverage?.total === undefined ? undefined : `${chart.totalName}: ${chart.format(chart.total)}`
  return joinLines(props.title, ...chart.series.map((point) => speak(chart, point)), total)
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  drawing: { gap: space.s },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
  period: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.s },
  periodName: { flexShrink: 1 },
  swatch: { width: 12, height: 6, borderRadius: 3 },
})
