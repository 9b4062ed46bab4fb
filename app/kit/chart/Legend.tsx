import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ValueLine } from '../../ui/Figures'
import { directionOf, isRightToLeft, useIsLargeText } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { radius, size, space, themedStyles, useColors } from '../../ui/theme'
import { RichText } from '../markup/RichText'
import { formatShare, speak, type Chart, type Slice } from './readChart'

type Props = { chart: Chart; slices: Slice[]; selected?: number; onPress: (index: number) => void }

/** Each slice with its value and share. What went into "Other" unfolds below it. */
export function Legend({ chart, slices, selected, onPress }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const others = slices.find(({ parts }) => parts.length > 1)?.parts ?? []
  const fold = useFold(others.length, 0, 0)
  const showsShares = !useIsLargeText() && !chart.isInPercent
  return (
    <View style={styles.legend}>
      {slices.map((slice, i) => (
        <Press
          key={i}
          label={`${speak(chart, slice)}, ${formatShare(slice.value, chart.total)} of the total`}
          style={[styles.row, directionOf(slice.label), i === selected && styles.selected]}
          onPress={() => onPress(i)}
        >
          <View style={[styles.dot, { backgroundColor: colors.chart[i] }]} />
          <ValueLine name={chart.nameOf(slice)} figure={chart.format(slice.value)} />
          {showsShares && (
            <Text
              variant="footnote"
              tone="muted"
              tabular
              style={[styles.share, { textAlign: isRightToLeft(slice.label) ? 'left' : 'right' }]}
            >
              {formatShare(slice.value, chart.total)}
            </Text>
          )}
        </Press>
      ))}
      {others.slice(0, fold.shown).map((point, i) => (
        <View key={i} style={styles.other}>
          <ValueLine name={chart.nameOf(point)} figure={chart.format(point.value)} tone="muted" />
        </View>
      ))}
      <ShowAll fold={fold} />
    </View>
  )
}

type KeyProps = {
  names: string[]
  colors?: readonly string[]
  /** The place that is pointed at, and each series' value there. */
  reading?: { caption: string; figures: string[] }
}

/** Which colour is which series. It stands below the plot, so that a change in its height moves nothing under a finger. */
export function SeriesKey({ names, colors, reading }: KeyProps): ReactElement {
  const styles = useStyles()
  const { chart } = useColors()
  return (
    <View style={styles.key}>
      {reading && (
        <Text variant="footnote" strong tabular style={styles.caption}>
          {reading.caption}
        </Text>
      )}
      {names.map((name, i) => (
        <View key={i} style={styles.series}>
          <View style={[styles.dot, { backgroundColor: (colors ?? chart)[i] }]} />
          <RichText text={name} variant="footnote" tone="muted" style={styles.name}>
            {reading && <Text variant="footnote" strong tabular>{` ${reading.figures[i]}`}</Text>}
          </RichText>
        </View>
      ))}
    </View>
  )
}

const dot = 10

const useStyles = themedStyles((colors) => ({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: 2 },
  caption: { maxWidth: '100%' },
  series: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  legend: { marginBottom: -space.s },
  row: {
    minHeight: size.target,
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    marginHorizontal: -space.s,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.fill },
  dot: { width: scalable(dot), height: scalable(dot), borderRadius: radius.pill },
  share: { minWidth: scalable(32), flexShrink: 0 },
  other: { paddingVertical: 6, paddingLeft: dot + space.s },
}))
