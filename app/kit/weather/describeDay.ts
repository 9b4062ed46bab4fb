import type { ForecastDay } from '@va/contract/kit/weather'
import { nameDay } from '../../format/time'
import { degrees, type Unit } from './degrees'

export const describeRain = ({ rainChance, summary }: ForecastDay): string | undefined =>
  rainChance ? `${Math.round(rainChance)}% chance of ${/snow/i.test(summary) ? 'snow' : 'rain'}` : undefined

/** A day in one line, for sharing. */
export function describeDay(day: ForecastDay, unit: Unit): string {
  const range = `${degrees(day.lowC, unit)} to ${degrees(day.highC, unit)}${unit}`
  return `${nameDay(day.date)}: ${[day.summary, range, describeRain(day)].filter(Boolean).join(', ')}`
}
