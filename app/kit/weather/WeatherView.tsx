import type { ForecastDay } from '@va/contract/kit/weather'
import { toggled } from '@va/contract/lists'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { nameDay, nearDay } from '../../format/time'
import { EmptyNote } from '../../ui/Card'
import { Segmented } from '../../ui/Segmented'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { inset, space, useColors } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { readViewState, useViewState } from '../viewState'
import { DayRow } from './DayRow'
import { degrees, describeDay, describeRain, unitOptions, type Unit } from './describeDay'
import { skyOf, WeatherSymbol } from './WeatherSymbol'

const State = type({ 'unit?': "'C' | 'F'", 'opened?': 'string[]' })

const noForecast = (place: string): string => `No forecast is available for ${place}.`

export function WeatherView({
  id,
  props: { place, days },
  origin,
  coverage,
  host,
}: ViewProps<'weather'>): ReactElement {
  const { sky } = useColors()
  const [state, update] = useViewState(host, id, State)
  const fold = useFold(days.length, 10)
  const [first] = days
  if (!first)
    return (
      <Panel>
        <EmptyNote icon={CloudOff} text={noForecast(place)} />
      </Panel>
    )

  const unit = state.unit ?? host.temperature
  const scale = { lowC: Math.min(...days.map(({ lowC }) => lowC)), highC: Math.max(...days.map(({ highC }) => highC)) }
  const toggle = (date: string): void => update({ opened: toggled(readViewState(host, id, State).opened, date) })
  return (
    <Panel>
      <View
        style={[
          styles.today,
          days.length === 1 && (origin ? styles.aboveMark : styles.alone),
          { backgroundColor: sky[skyOf(first).tint] },
        ]}
      >
        <View style={styles.head}>
          <View style={styles.place}>
            <Text heading={3} variant="headline">
              {place}
            </Text>
            <Text variant="footnote" tone="muted">
              {[nearDay(first.date, host.now()), nameDay(first.date, host.now())].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Segmented
            label="Temperature unit"
            options={unitOptions}
            value={unit}
            onChange={(next) => update({ unit: next })}
          />
        </View>
        <WeatherHeadline day={first} unit={unit} />
      </View>
      {days.length > 1 && (
        <View style={!origin && styles.last}>
          {days.slice(0, fold.shown).map((day, i) => (
            <DayRow
              key={i}
              day={day}
              scale={scale}
              unit={unit}
              isOpen={state.opened?.includes(day.date) ?? false}
              onToggle={toggle}
            />
          ))}
          <ShowAll fold={fold} />
        </View>
      )}
      <OriginMark origin={origin} coverage={coverage} host={host} />
    </Panel>
  )
}

function WeatherHeadline({ day, unit }: { day: ForecastDay; unit: Unit }): ReactElement {
  const rain = describeRain(day)
  return (
    <View style={styles.headline}>
      <View aria-hidden style={styles.headline}>
        <WeatherSymbol day={day} size={44} />
        <Text variant="display" allowFontScaling={false} style={styles.high}>
          {degrees(day.highC, unit)}
        </Text>
      </View>
      <View style={styles.facts}>
        {day.summary ? (
          <Text variant="secondary" strong>
            {day.summary}
          </Text>
        ) : null}
        <Text variant="footnote" tone="soft">
          High {degrees(day.highC, unit)}, low {degrees(day.lowC, unit)}
        </Text>
        {rain ? (
          <Text variant="footnote" tone="soft">
            {rain}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

WeatherView.toText = ({ id, props: { place, days }, host }: Shown<'weather'>): string => {
  const { unit = host.temperature } = readViewState(host, id, State)
  return days.length > 0
    ? joinLines(`Weather in ${place}`, ...days.map((day) => describeDay(day, unit)))
    : noForecast(place)
}

const styles = StyleSheet.create({
  // It covers the first row's rule.
  today: {
    zIndex: 1,
    gap: space.xs,
    marginHorizontal: -inset,
    marginTop: -space.m,
    marginBottom: -space.s - 1,
    paddingHorizontal: inset,
    paddingVertical: space.m,
  },
  aboveMark: { marginBottom: space.xs },
  alone: { marginBottom: -space.m },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110) },
  // It is large already, so it does not grow with the text setting.
  high: { fontSize: 46, lineHeight: 54, fontWeight: '300', letterSpacing: -1.5 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.s },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(140), gap: 2 },
  last: { marginBottom: -space.s },
})
