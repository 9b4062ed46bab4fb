import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Svg from 'react-native-svg'
import { plotFrame } from '../../../kit/chart/plotFrame'
import { BarMarks, LineMarks } from '../../../kit/chart/PlotMarks'
import { slicesOf, type Chart } from '../../../kit/chart/readChart'
import { splitUnit } from '../../../ui/Figures'
import { useIsLargeText } from '../../../ui/layout'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { radius, size, space, themedStyles, useColors, type Tone } from '../../../ui/theme'

type Props = PropsWithChildren<{
  symbol: ReactNode
  title: string
  figure?: string
  note?: string
  tone?: Tone
  /** It says nothing that the words do not. */
  picture?: ReactNode
  ground?: string
  isWide?: boolean
  /** Its figures are from an earlier day, and are being read again. */
  isBehind?: boolean
  onOpen: () => void
}>

const roomyWindow = 375

/** A pinned screen at a glance. Its children act in place, and the rest of it opens the screen. */
export function Tile(props: Props): ReactElement {
  const { symbol, title, figure, note, tone = 'muted', picture, ground, isWide, isBehind, onOpen, children } = props
  const styles = useStyles()
  const isLarge = useIsLargeText()
  const [number, unit] = splitUnit(figure ?? '')
  const length = number.length + (useWindowDimensions().width < roomyWindow ? 2 : 0)
  return (
    <View
      testID="pin"
      aria-busy={isBehind}
      style={[styles.tile, (isWide || isLarge) && styles.wide, ground ? { backgroundColor: ground } : null]}
    >
      <Press
        label={[title, figure, note].filter(Boolean).join(', ')}
        style={[styles.face, isBehind && styles.behind]}
        onPress={onOpen}
      >
        <View style={styles.head}>
          <Text variant="secondary" strong numberOfLines={figure ? 1 : 2} style={styles.title}>
            {title}
          </Text>
          {symbol}
        </View>
        {figure ? (
          <Text variant={length > 9 ? 'headline' : length > 6 ? 'answer' : 'title'} tabular numberOfLines={2}>
            {number}
            <Text variant="secondary" strong tone="muted">
              {unit}
            </Text>
          </Text>
        ) : null}
        {note ? (
          <Text variant="footnote" tone={tone} numberOfLines={3}>
            {note}
          </Text>
        ) : null}
        {picture ? (
          <View aria-hidden style={styles.picture}>
            {picture}
          </View>
        ) : null}
      </Press>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const sparkHeight = 40

type SparkProps = { chart: Chart; shape: 'line' | 'histogram' }

function SparkMarks({ chart, shape, width }: SparkProps & { width: number }): ReactElement {
  const Marks = shape === 'line' ? LineMarks : BarMarks
  const frame = plotFrame(chart, shape, { width, height: sparkHeight - space.xs, textScale: 0 }, false)
  return <Marks chart={chart} frame={frame} />
}

export function Spark({ chart, shape }: SparkProps): ReactElement {
  const [width, setWidth] = useState(0)
  return (
    <View style={{ height: sparkHeight }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Svg width="100%" height={sparkHeight}>
        {width > 0 && <SparkMarks {...{ chart, shape, width }} />}
      </Svg>
    </View>
  )
}

/** The parts of a whole, side by side in one bar. */
export function Shares({ chart }: { chart: Chart }): ReactElement {
  const styles = useStyles()
  const colors = useColors().chart
  return (
    <View style={styles.shares}>
      {slicesOf(chart.series.filter(({ value }) => value > 0)).map(({ value }, i) => (
        <View key={i} style={{ flex: value, backgroundColor: colors[i] }} />
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  wide: { flexBasis: '100%' },
  face: { flexGrow: 1, minHeight: size.target, gap: 2, padding: 14, borderRadius: radius.card },
  behind: { opacity: 0.4 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { flex: 1 },
  picture: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.s },
  actions: { marginTop: -space.xs, paddingHorizontal: space.s, paddingBottom: space.s },
  shares: { height: 8, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
}))
