import type { PropsOf } from '@va/contract/kit'
import { scaleBand, scaleLinear } from 'd3-scale'
import { arc, line, pie } from 'd3-shape'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'
import { useStored } from '../../data/db/useStored'
import type { SavedScreen } from '../../data/screens/savedStore'
import { useStores } from '../../host/context'
import { Cover } from '../../kit/carousel/Cover'
import { slicesOf } from '../../kit/chart/readChart'
import { Ground } from '../../kit/map/Ground'
import { dotsPath, plotView } from '../../kit/map/plotView'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, useColors } from '../../ui/theme'

/** Previews are drawn at this size and scaled to their tile. */
export const canvas = { width: 160, height: 112 }

const canvasProps = { width: '100%', height: canvas.height, viewBox: `0 0 ${canvas.width} ${canvas.height}` }

const margin = 20
const mostMarks = 31

export function ChartPreview({ kind, series }: PropsOf<'chart'>): ReactElement {
  const { chart } = useColors()
  if (kind === 'pie' && series.every(({ value }) => value >= 0)) {
    const angles = pie<number>().sortValues(null).padAngle(0.05)(slicesOf(series).map(({ value }) => value))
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

  const values = series.filter((_, i) => i % Math.ceil(series.length / mostMarks) === 0).map(({ value }) => value)
  const x = scaleBand([...values.keys()], [margin, canvas.width - margin]).padding(0.25)
  const y = scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [canvas.height - margin, margin])
  const points = values.map((value, i): [number, number] => [x(i) ?? 0, y(value)])
  return (
    <Svg {...canvasProps}>
      {kind === 'line' && values.length > 1 ? (
        <Path
          d={line().x(([left]) => left + x.bandwidth() / 2)(points) ?? ''}
          fill="none"
          stroke={chart[0]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        points.map(([left, end], i) => (
          <Rect
            key={i}
            x={left}
            y={Math.min(end, y(0))}
            width={x.bandwidth()}
            height={Math.abs(end - y(0))}
            rx={3}
            fill={chart[0]}
          />
        ))
      )}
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
