import type { ForecastDay } from '@va/contract/kit/weather'
import { nameDay } from '../../format/time'

export type Unit = 'C' | 'F'

export const unitOptions = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const

/** Whole degrees with a true minus sign, and never "−0°". */
export function degrees(celsius: number, unit: Unit): string {
  const value = Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius)
  return `${value < 0 ? '−' : ''}${Math.abs(value)}°`
}

export const describeRain = ({ rainChance, summary }: ForecastDay): string | undefined =>
  rainChance ? `${Math.round(rainChance)}% chance of ${/snow/i.test(summary) ? 'snow' : 'rain'}` : undefined

/** A day in one line, for sharing. */
export function describeDay(day: ForecastDay, unit: Unit): string {
  const range = `${degrees(day.lowC, unit)} to ${degrees(day.highC, unit)}${unit}`
  return `${nameDay(day.date)}: ${[day.summary, range, describeRain(day)].filter(Boolean).join(', ')}`
}
