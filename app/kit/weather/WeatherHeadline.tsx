import type { ForecastDay } from '@va/contract/kit/weather'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { degrees, describeRain, type Unit } from './describeDay'
import { WeatherSymbol } from './WeatherSymbol'

export function WeatherHeadline({ day, unit }: { day: ForecastDay; unit: Unit }): ReactElement {
  const range = `High ${degrees(day.highC, unit)}, low ${degrees(day.lowC, unit)}`
  return (
    <View style={styles.headline}>
      <View aria-hidden style={styles.picture}>
        <Text variant="display" allowFontScaling={false} style={styles.high}>
          {degrees(day.highC, unit)}
        </Text>
        <WeatherSymbol day={day} size={64} />
      </View>
      {day.summary ? <Text variant="section">{day.summary}</Text> : null}
      <View style={styles.facts}>
        {[range, describeRain(day)].map(
          (fact) =>
            fact && (
              <Text key={fact} variant="secondary" tone="muted">
                {fact}
              </Text>
            ),
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  headline: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.l },
  picture: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingEnd: space.m },
  // Already twice the display size, so it does not grow with the text setting.
  high: { fontSize: 68, lineHeight: 76, fontWeight: '300', letterSpacing: -2 },
})
