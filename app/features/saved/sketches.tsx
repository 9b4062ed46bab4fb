import type { PropsOf } from '@va/contract/kit'
import { arc, pie } from 'd3-shape'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { useStored } from '../../data/db/useStored'
import type { SavedScreen } from '../../data/screens/savedStore'
import { useStores } from '../../host/context'
import { Cover } from '../../kit/carousel/Cover'
import { CurveLines, layOutGraph } from '../../kit/chart/CurvePlot'
import { asSeries, readGraph } from '../../kit/chart/graph'
import { plotFrame } from '../../kit/chart/plotFrame'
import { BarMarks, LineMarks } from '../../kit/chart/PlotMarks'
import { readChart, slicesOf } from '../../kit/chart/readChart'
import { shapeOf } from '../../kit/chart/shapeOf'
import type { Shown } from '../../kit/host'
import { Ground } from '../../kit/map/Ground'
import { dotsPath, plotView } from '../../kit/map/plotView'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, useColors } from '../../ui/theme'

/** Previews are drawn at this size and scaled to their tile. */
export const canvas = { width: 160, height: 112 }

const canvasProps = { width: '100%', height: canvas.height, viewBox: `0 0 ${canvas.width} ${canvas.height}` }

const margin = 20

const room = { width: canvas.width - 2 * margin, height: canvas.height - 2 * margin, textScale: 0 }

export function ChartPreview(shown: Shown<'chart'>): ReactElement {
  const { chart } = useColors()
  const { kind, curves } = shown.props
  const graph = curves && readGraph(shown)
  const stepped = graph && asSeries(shown.props, graph)
  const values = readChart(stepped ?? shown.props)
  if (!curves && shapeOf(shown.props, values, 0) === 'donut') {
    const angles = pie<number>().sortValues(null).padAngle(0.05)(slicesOf(values.series).map(({ value }) => value))
    return (
      <Svg {...canvasProps}>
        <G transform={`translate(${canvas.width / 2} ${canvas.height / 2})`}>
          {angles.map((angle, i) => (
            <Path
              key={i}
              d={arc().cornerRadius(2)({ ...angle, innerRadius: 26, outerRadius: 41 }) ?? ''}
              fill={chart[i]}
            />
          ))}
        </G>
      </Svg>
    )
  }

  const isLine = kind === 'line' && values.series.length > 1
  const Marks = isLine ? LineMarks : BarMarks
  return (
    <Svg {...canvasProps}>
      <G transform={`translate(${margin} ${margin})`}>
        {graph && !stepped ? (
          <CurveLines {...layOutGraph(graph, room, false)} />
        ) : (
          <Marks chart={values} frame={plotFrame(values, isLine ? 'line' : 'histogram', room, false)} />
        )}
      </G>
    </Svg>
  )
}

/** The first three covers, fanned out. */
export function FilmsPreview({ items, saved }: PropsOf<'carousel'> & { saved: SavedScreen }): ReactElement {
  const store = useStores().saved
  const { data: uris } = useStored(['saved', 'posters', saved.id], () => store.posterUris(saved))
  const films = items.slice(0, 3)
  return (
    <View style={styles.fan}>
      {films.map((film, i) => (
        <View key={i} style={[styles.cover, { transform: [{ rotate: `${(i - (films.length - 1) / 2) * 8}deg` }] }]}>
          <Cover film={film} place={i} width={50} uri={film.posterUrl && uris?.[film.posterUrl]} />
        </View>
      ))}
    </View>
  )
}

export function MapPreview({ pins }: PropsOf<'map'>): ReactElement {
  const { accent, onAccent } = useColors()
  const view = plotView(pins, canvas, space.xl + space.xs)
  const dots = dotsPath(view.points)
  return (
    <Svg {...canvasProps} preserveAspectRatio="xMidYMid slice">
      <Ground view={view} cell={space.xl} inset={space.s} />
      <Path d={dots} stroke={onAccent} strokeWidth={13} strokeLinecap="round" />
      <Path d={dots} stroke={accent} strokeWidth={9} strokeLinecap="round" />
    </Svg>
  )
}

type Props = { symbol: ReactNode; figure?: string; lines: string[] }

/** A symbol over a figure or the first few lines. A lone line may wrap. */
export function WordsPreview({ symbol, figure, lines }: Props): ReactElement {
  const room = Math.floor(3.3 / useTextScale()) - (figure ? 2 : 0)
  return (
    <View style={styles.preview}>
      {symbol}
      <View>
        {figure ? (
          <Text variant={figure.length > 6 ? 'section' : 'title'} numberOfLines={1}>
            {figure}
          </Text>
        ) : null}
        {lines.slice(0, Math.max(0, room)).map((text, i) => (
          <Text key={i} variant="axis" tone="muted" numberOfLines={lines.length === 1 ? room : 1}>
            {text.slice(0, 200)}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fan: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  cover: { marginHorizontal: -9 },
  preview: { flex: 1, justifyContent: 'space-between', padding: space.m },
})
