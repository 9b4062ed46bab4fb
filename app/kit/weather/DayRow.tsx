import { formatDay } from '@va/contract/day'
import type { ForecastDay } from '@va/contract/kit/weather'
import { scaleLinear } from 'd3-scale'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gradient } from '../../ui/Gradient'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable, useTextScale } from '../../ui/textScale'
import { space, themedStyles, useColors } from '../../ui/theme'
import { degrees, describeRain, type Unit } from './describeDay'
import { WeatherSymbol } from './WeatherSymbol'

type Range = { lowC: number; highC: number }

type Props = { day: ForecastDay; scale: Range; unit: Unit; isOpen: boolean; onToggle: (date: string) => void }

const notableRainChance = 30

export function DayRow({ day, scale, unit, isOpen, onToggle }: Props): ReactElement {
  const styles = useStyles()
  const textScale = useTextScale()
  const isStacked = textScale > 1.2
  const characters = Math.max(degrees(scale.lowC, unit).length, degrees(scale.highC, unit).length)
  const column = [styles.degrees, { minWidth: scalable(characters * 11) }]
  const { date, lowC, highC, summary, rainChance = 0 } = day
  const chance = rainChance >= notableRainChance && `${Math.round(rainChance)}%`
  const detail = [formatDay(date, 'd MMMM'), summary, describeRain(day)].filter(Boolean).join(' · ')
  const spoken = [formatDay(date, 'EEE d'), chance, `${degrees(lowC, unit)} – ${degrees(highC, unit)}`, detail]
  return (
    <Press
      label={spoken.filter(Boolean).join(', ')}
      aria-expanded={isOpen}
      style={styles.day}
      onPress={() => onToggle(date)}
    >
      <View style={!isStacked && styles.line}>
        <View style={styles.line}>
          <Text variant="secondary" tone="muted" tabular style={styles.name}>
            <Text variant="secondary" strong>
              {formatDay(date, 'EEE')}
            </Text>{' '}
            {Number(date.slice(8))}
          </Text>
          <View style={styles.sky}>
            <WeatherSymbol day={day} size={20 * textScale} />
            {chance && (
              <Text variant="axis" tone="accent" tabular>
                {chance}
              </Text>
            )}
          </View>
        </View>
        <View style={[styles.line, styles.range, !isStacked && styles.fill]}>
          <Text variant="secondary" tone="muted" tabular style={column}>
            {degrees(lowC, unit)}
          </Text>
          <RangeBar day={day} scale={scale} />
          <Text variant="secondary" strong tabular style={column}>
            {degrees(highC, unit)}
          </Text>
        </View>
      </View>
      {isOpen && (
        <Text variant="cell" tone="muted" style={styles.summary}>
          {detail}
        </Text>
      )}
    </Press>
  )
}

/** The temperature at which each of the theme's `warmth` colours stands. */
const warmthAtC = [-2, 7, 14, 20, 27, 36]
const thickness = 6

/** A day's low to high, placed on the scale that all the days share. */
function RangeBar({ day, scale }: { day: Range; scale: Range }): ReactElement {
  const styles = useStyles()
  const colorAt = scaleLinear(warmthAtC, useColors().warmth).clamp(true)
  const span = day.highC - day.lowC
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flexGrow: day.lowC - scale.lowC }} />
      <Gradient
        colors={[0, 0.33, 0.67, 1].map((share) => colorAt(day.lowC + span * share))}
        style={[styles.span, { flexGrow: span }]}
      />
      <View style={{ flexGrow: scale.highC - day.highC }} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    flex: 1,
    height: thickness,
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: thickness,
    backgroundColor: colors.fill,
  },
  span: { minWidth: thickness, borderRadius: thickness, overflow: 'hidden' },
  day: { paddingVertical: 2, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  line: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  name: { minWidth: scalable(64) },
  sky: { minWidth: scalable(34), alignItems: 'center' },
  range: { gap: space.s },
  fill: { flex: 1 },
  degrees: { textAlign: 'right' },
  summary: { paddingBottom: space.s },
}))
