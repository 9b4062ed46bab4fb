import { joinLines } from '@va/contract/text'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Graph } from '@va/contract/screen/curves'
import { EmptyNote } from '../../ui/Card'
import { useContentWidth } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, useColors } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { Headline, recordsOpener } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { subjectOf } from '../results/wording'
import { BarRows } from './BarRows'
import { CurvePlot } from './CurvePlot'
import { Donut } from './Donut'
import { asSeries, describeGraph, readGraph, useGraph } from './graph'
import { SeriesKey } from './Legend'
import { Plot } from './Plot'
import { axisCharacter } from './plotFrame'
import { readChart, slicesOf, speak, takeawayOf } from './readChart'
import { shapeOf } from './shapeOf'

export function ChartView(view: ViewProps<'chart'>): ReactElement {
  return view.props.curves ? <FollowingChart {...view} /> : <SeriesChart {...view} />
}

ChartView.drawsMarkup = true

function FollowingChart(view: ViewProps<'chart'>): ReactElement {
  return <FunctionChart {...view} graph={useGraph(view)} />
}

const FunctionChart = memo(function FunctionChart({
  graph,
  ...view
}: ViewProps<'chart'> & { graph?: Graph }): ReactElement {
  const { props, host } = view
  const { title, curves = [], unit, xUnit } = props
  const stepped = graph && asSeries(props, graph)
  if (stepped) return <SeriesChart {...view} props={stepped} />
  const names = curves.map(({ name }) => name)
  return (
    <Panel title={title}>
      {graph ? (
        <CurvePlot {...{ graph, names, unit, xUnit, host }} name={title?.trim() || names.join(', ')} />
      ) : (
        <EmptyNote icon={ChartNoAxesColumn} text="Nothing to chart: its calculator is not on this screen." />
      )}
    </Panel>
  )
})

function SeriesChart(view: ViewProps<'chart'>): ReactElement {
  const { id, props, origin, coverage, host, isNew } = view
  const { title, series, spending } = props
  const [width, onLayout] = useContentWidth()
  const textScale = useTextScale()
  const plain = usePlainText()
  const colors = useColors()
  if (spending && series.length === 0)
    return <RecordsGap id={id} title={title} query={spending} coverage={coverage} host={host} />

  // Labels are measured and spoken, so they go without their markup.
  const labelled = series.map((point) => ({ ...point, label: plain(point.label) }))
  const words = {
    series: labelled,
    names: props.names?.map((each) => plain(each)),
    unit: props.unit && plain(props.unit),
  }
  const chart = readChart({ ...props, ...words }, coverage, host.now())
  const shape = shapeOf(props, chart, width / (axisCharacter * textScale))
  const takeaway = takeawayOf(chart, view)
  const name =
    plain(title ?? '', { aloud: true }).trim() || (spending?.by && `${subjectOf(spending)} by ${spending.by}`)
  // The screen's title has nearly always said what the chart is of.
  const heading = title?.trim() || takeaway || name
  const headline = <Headline coverage={coverage} query={spending} host={host} />
  const drawing = { headline, chart, name: name ?? 'Values', width, host, isNew, openRecords: recordsOpener(view) }

  return (
    <Panel title={heading}>
      {takeaway && takeaway !== heading ? (
        <Text variant="secondary" tone="muted">
          {takeaway}
        </Text>
      ) : null}
      <View style={styles.drawing} onLayout={onLayout}>
        {shape === 'empty' && <EmptyNote icon={ChartNoAxesColumn} text="Nothing to chart: every value is zero." />}
        {shape === 'donut' && <Donut {...drawing} slices={slicesOf(chart.series)} />}
        {shape === 'rows' && <BarRows {...drawing} />}
        {(shape === 'line' || shape === 'columns' || shape === 'histogram') && <Plot {...drawing} shape={shape} />}
      </View>
      {chart.periods && (
        <SeriesKey names={[chart.periods.own, chart.periods.other]} colors={[colors.chart[0], colors.outline]} />
      )}
      <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
    </Panel>
  )
}

ChartView.toText = (shown: Shown<'chart'>): string => {
  const { props, coverage } = shown
  const graph = props.curves && readGraph(shown)
  const stepped = graph && asSeries(props, graph)
  if (graph && !stepped) return describeGraph(props, graph)
  const chart = readChart(stepped ?? props, coverage)
  const total = coverage?.total === undefined ? undefined : `${chart.totalName}: ${chart.format(chart.total)}`
  return joinLines(props.title, takeawayOf(chart, shown), ...chart.series.map((point) => speak(chart, point)), total)
}

const styles = StyleSheet.create({
  drawing: { gap: space.s },
})
