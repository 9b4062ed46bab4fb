import { getCalendars, getLocales } from 'expo-localization'
import { AppState } from 'react-native'
import type { Region } from '../ports'

function readRegion(): Region {
  const [locale] = getLocales()
  return {
    locale: locale.languageTag,
    // Travel changes it with no visit to the settings.
    get timeZone() {
      return getCalendars()[0].timeZone ?? 'UTC'
    },
    groupMark: locale.digitGroupingSeparator ?? undefined,
    currency: locale.currencyCode ?? undefined,
    temperature: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  }
}

/** Asking the system is too slow for every row of a list, so its answer stands until the user leaves the app. */
export function watchRegion(): () => Region {
  let known: Region | undefined
  AppState.addEventListener('change', () => (known = undefined))
  return () => (known ??= readRegion())
}
