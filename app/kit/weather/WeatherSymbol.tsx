import type { ForecastDay } from '@va/contract/kit/weather'
import Cloud from 'lucide-react-native/icons/cloud'
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle'
import CloudFog from 'lucide-react-native/icons/cloud-fog'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import CloudRain from 'lucide-react-native/icons/cloud-rain'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sun from 'lucide-react-native/icons/sun'
import Thermometer from 'lucide-react-native/icons/thermometer'
import Wind from 'lucide-react-native/icons/wind'
import type { ReactElement } from 'react'
import { Icon, type Glyph } from '../../ui/Icon'
import { useColors } from '../../ui/theme'

type Sky = { icon: Glyph; tint: 'sun' | 'wet' | 'grey'; codes?: number[]; words?: RegExp }

/** By WMO code, or by the words of a day that has none. The worst weather comes first. */
const skies: Sky[] = [
  { icon: CloudLightning, tint: 'wet', codes: [95, 96, 97, 99], words: /thunder|\bstorm/i },
  { icon: Snowflake, tint: 'wet', codes: [71, 73, 75, 77, 85, 86], words: /snow|sleet|blizzard|flurr/i },
  { icon: CloudRain, tint: 'wet', codes: [61, 63, 65, 66, 67, 80, 81, 82], words: /(?<!no )rain|shower/i },
  { icon: CloudDrizzle, tint: 'wet', codes: [51, 53, 55, 56, 57], words: /drizzl/i },
  { icon: CloudFog, tint: 'grey', codes: [45, 48], words: /fog|mist|haz[ey]/i },
  { icon: CloudSun, tint: 'grey', codes: [2], words: /partly|intervals|spells|sun.{1,20}cloud/i },
  { icon: Cloud, tint: 'grey', codes: [3], words: /cloud(?!less)|overcast/i },
  { icon: Sun, tint: 'sun', codes: [0, 1], words: /sun|clear|fair|cloudless/i },
  { icon: Wind, tint: 'grey', words: /wind|breez|gale/i },
]
const unknown: Sky = { icon: Thermometer, tint: 'grey' }

export const skyOf = ({ code = -1, summary }: ForecastDay): Sky =>
  skies.find(({ codes }) => codes?.includes(code)) ?? skies.find(({ words }) => words?.test(summary)) ?? unknown

export function WeatherSymbol({ day, size }: { day: ForecastDay; size: number }): ReactElement {
  const { chart, muted } = useColors()
  const { icon, tint } = skyOf(day)
  const color = { sun: chart[1], wet: chart[0], grey: muted }[tint]
  return (
    <Icon
      of={icon}
      size={size}
      color={color}
      fill={tint === 'sun' ? color : 'none'}
      strokeWidth={size > 32 ? 1.4 : 2}
    />
  )
}
