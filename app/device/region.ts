import { getCalendars, getLocales } from 'expo-localization'
import type { Region } from '../ports'

export function region(): Region {
  const [locale] = getLocales()
  return {
    locale: locale.languageTag,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    groupMark: locale.digitGroupingSeparator ?? undefined,
    currency: locale.currencyCode ?? undefined,
    temperature: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  }
}
