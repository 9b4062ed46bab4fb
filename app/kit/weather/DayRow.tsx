import { formatDay } from '@va/contract/day'
import type { ForecastDay } from '@va/contract/kit/weather'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable, useTextScale } from '../../ui/textScale'
import { space, themedStyles } from '../../ui/theme'
import { degrees, describeRain, type Unit } from './describeDay'
import { RangeBar, type Range } from './RangeBar'
import { WeatherSymbol } from './WeatherSymbol'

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
          <Text tabular style={styles.name}>
            <Text strong>{formatDay(date, 'EEE')}</Text> <Text tone="muted">{Number(date.slice(8))}</Text>
          </Text>
          <View style={styles.sky}>
            <WeatherSymbol day={day} size={22 * textScale} />
            {chance && (
              <Text variant="axis" tone="accent" tabular>
                {chance}
              </Text>
            )}
          </View>
        </View>
        <View style={[styles.line, styles.range, !isStacked && styles.fill]}>
          <Text tone="muted" tabular style={column}>
            {degrees(lowC, unit)}
          </Text>
          <RangeBar day={day} scale={scale} />
          <Text strong tabular style={column}>
            {degrees(highC, unit)}
          </Text>
        </View>
      </View>
      {isOpen && (
        <Text variant="secondary" tone="muted" style={styles.summary}>
          {detail}
        </Text>
      )}
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  day: { paddingVertical: 5, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  line: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  name: { minWidth: scalable(72) },
  sky: { minWidth: scalable(34), alignItems: 'center' },
  range: { gap: space.s },
  fill: { flex: 1 },
  degrees: { textAlign: 'right' },
  summary: { paddingBottom: space.s },
}))
