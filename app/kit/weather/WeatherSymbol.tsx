import type { ForecastDay } from '@va/contract/kit/weather'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useColors } from '../../ui/theme'
import { skyOf } from './skyOf'

export function WeatherSymbol({ day, size }: { day: ForecastDay; size: number }): ReactElement {
  const { chart, muted } = useColors()
  const { Drawing, tint } = skyOf(day)
  const color = { sun: chart[1], wet: chart[0], grey: muted }[tint]
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={tint === 'sun' ? color : 'none'} strokeWidth={size > 32 ? 1.4 : 2} />
    </View>
  )
}
