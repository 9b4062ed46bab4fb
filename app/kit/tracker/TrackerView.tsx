import { dayNumber, formatDay, shiftDay } from '@va/contract/day'
import type { Tracked } from '@va/contract/query/findings'
import { joinLines } from '@va/contract/text'
import Activity from 'lucide-react-native/icons/activity'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { formatMeasure } from '../../format/measure'
import { EmptyNote } from '../../ui/Card'
import { Chip, ChipRow } from '../../ui/Chip'
import { Icon } from '../../ui/Icon'
import { useContentWidth } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { radius, space, themedStyles } from '../../ui/theme'
import { Plot } from '../chart/Plot'
import { readChart, type Chart } from '../chart/readChart'
import type { Shown, ViewProps } from '../host'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { Readout } from '../results/Readout'
import { describeTracker, describeTrackerGap } from './describeTracker'
import { LogButton } from './LogButton'

export function TrackerView(view: ViewProps<'tracker'>): ReactElement {
  const { id, props, origin, coverage, host } = view
  const { tracked, gap, categories = [] } = coverage ?? {}
  const name = tracked?.name ?? props.measurements.name
  return (
    <Panel title={name}>
      {tracked && !gap ? (
        <Progress {...view} tracked={tracked} />
      ) : (
        <EmptyNote icon={Activity} text={describeTrackerGap(props.measurements, coverage, host.now())} />
      )}
      {categories.length > 0 && (
        <View>
          <Text variant="footnote" tone="muted">
            Try one of your trackers
          </Text>
          <ChipRow>
            {categories.map((own) => (
              <Chip key={own} label={own} onPress={() => host.chooseCategory(id, own)} />
            ))}
          </ChipRow>
        </View>
      )}
      <LogButton name={name} latest={tracked?.latest} host={host} />
      {!gap && <OriginMark origin={origin} coverage={coverage} host={host} />}
    </Panel>
  )
}

TrackerView.toText = ({ props: { measurements }, coverage }: Shown<'tracker'>): string => {
  if (!coverage?.tracked || coverage.gap)
    return joinLines(measurements.name, describeTrackerGap(measurements, coverage))
  const { caption, figure, headline } = describeTracker(coverage.tracked, measurements, coverage.count)
  return joinLines(coverage.tracked.name, `${caption}: ${figure}`, headline)
}

/** Its points stand at their days, so that a fortnight without an entry does not look like one night. */
export function trackerChart({ figures, latest: { unit } }: Tracked): Chart {
  const series = (figures?.points ?? []).map(({ day, value }) => ({
    label: day,
    value: Number(value),
    at: dayNumber(day),
  }))
  const chart = readChart({ kind: 'line', series, spending: { by: figures?.by } })
  return { ...chart, series, format: (value) => formatMeasure({ value: String(value), unit }) }
}

function Progress({
  tracked,
  props,
  coverage,
  host,
  isNew,
}: ViewProps<'tracker'> & { tracked: Tracked }): ReactElement {
  const styles = useStyles()
  const [width, onLayout] = useContentWidth()
  const { headline: words, ...lead } = describeTracker(tracked, props.measurements, coverage?.count, host.now())
  const chart = trackerChart(tracked)
  const shape = props.measurements.show === 'total' ? 'histogram' : 'line'
  const headline = (
    <Text variant="secondary" strong selectable>
      {words}
    </Text>
  )
  return (
    <View style={styles.progress} onLayout={onLayout}>
      {chart.series.length > 1 ? (
        <Plot {...{ chart, width, host, isNew, headline, lead }} shape={shape} name={tracked.name} />
      ) : (
        <View>
          <Readout wraps {...lead} />
          {headline}
        </View>
      )}
      {!tracked.figures && <HabitDays tracked={tracked} weeks={4} />}
    </View>
  )
}

/** The last weeks, a row each, with a tick on every day that has an entry. */
export function HabitDays({ tracked: { end, recent }, weeks }: { tracked: Tracked; weeks: number }): ReactElement {
  const styles = useStyles()
  const days = Array.from({ length: 7 * weeks }, (_, i) => shiftDay(end, i + 1 - 7 * weeks))
  const done = days.filter((day) => recent.includes(day))
  return (
    <View
      accessible
      role="img"
      aria-label={`Done on ${done.length} of the last ${days.length} days`}
      style={styles.days}
    >
      {days.map((day) => (
        <View key={day} style={styles.day}>
          <View style={[styles.dot, day === end && styles.last, done.includes(day) && styles.done]}>
            {done.includes(day) && <Icon of={Check} size={weeks > 1 ? 16 : 10} tone="onAccent" />}
          </View>
        </View>
      ))}
      {weeks > 1 &&
        days.slice(-7).map((day) => (
          <View key={`name ${day}`} style={styles.day}>
            <Text variant="axis" tone={day === end ? 'text' : 'muted'}>
              {formatDay(day, 'EEEEE')}
            </Text>
          </View>
        ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  progress: { gap: space.s },
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  day: { width: '14.28%', alignItems: 'center' },
  dot: {
    width: '84%',
    maxWidth: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  last: { borderWidth: 1.5, borderColor: colors.accent },
  done: { backgroundColor: colors.accent },
}))
