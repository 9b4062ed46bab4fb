import { dayNumber, shiftDay, type Day } from '@va/contract/day'
import { FreshForecast } from '@va/contract/kit/weather'
import { usualDays } from '@va/contract/limits'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { type } from 'arktype'
import type { AskSources } from '../account/openStores'
import { mayShare } from '../sharing/mayShare'
import type { PinnedScreen } from './pins'

const freshMs = 30 * 60_000
const oldMs = 3 * 3_600_000

type Weather = KitComponent<'weather'>

export const forecastsIn = ({ components }: ScreenSpec): Weather[] =>
  components.filter((component) => component.type === 'weather')

const fetchedAt = ({ forecasts, writtenAt }: PinnedScreen, { props }: Weather): number =>
  Date.parse(forecasts?.[props.place]?.at ?? writtenAt)

/** When the pin's oldest forecast was made, if that is long enough ago to be said. */
export function oldForecastAt(pin: PinnedScreen, now: Date): Date | undefined {
  const oldest = Math.min(...forecastsIn(pin.screen).map((weather) => fetchedAt(pin, weather)))
  return +now - oldest > oldMs ? new Date(oldest) : undefined
}

/** Asks the relay again for each place. A model wrote that name, so it leaves only if the screen itself could. */
export async function refreshForecasts(pin: PinnedScreen, sources: AskSources): Promise<void> {
  const { stores, ports, relay, session } = sources
  const forecasts = { ...pin.forecasts }
  for (const weather of forecastsIn(pin.screen)) {
    const isFresh = Math.abs(+ports.now() - fetchedAt({ ...pin, forecasts }, weather)) < freshMs
    if (isFresh || weather.origin !== 'forecast' || !(await mayShare(pin.reads ?? {}, sources))) continue
    const { current, isExpired } = session.getState()
    if (!current || isExpired) return
    const { place } = weather.props
    const outcome = await relay.forecast({ place, locale: ports.region().locale }, current.token)
    if (outcome.failure) continue
    const fresh = FreshForecast(outcome.value)
    if (fresh instanceof type.errors) continue
    forecasts[place] = { at: ports.now().toISOString(), days: fresh.days }
    await stores.pins.remember(pin.id, { forecasts })
  }
}

/** Each forecast with its newest days, from today on. Once the days that it named are over, it shows as many from today. */
export function withForecasts(
  { screen, forecasts }: Pick<PinnedScreen, 'screen' | 'forecasts'>,
  today: Day,
): ScreenSpec {
  function current(weather: Weather): Weather {
    const { place, days: written, from = written[0]?.date ?? today, to } = weather.props
    const first = from > today ? from : today
    const last = to && to >= today ? to : shiftDay(first, to ? dayNumber(to) - dayNumber(from) : usualDays - 1)
    const days = (forecasts?.[place]?.days ?? written).filter(({ date }) => date >= first && date <= last)
    return { ...weather, props: { ...weather.props, days } }
  }
  return { ...screen, components: screen.components.map((each) => (each.type === 'weather' ? current(each) : each)) }
}
