import type { KitComponent } from '@va/contract/screen/spec'
import type { Toolbox } from '../../tools/createToolbox'

const usualDays = 7

/** The forecast for the place, or else days that the model found by searching, or else a note. */
export async function fillWeather(weather: KitComponent<'weather'>, toolbox: Toolbox): Promise<KitComponent> {
  const { place, days: typed, from, to } = weather.props
  const found = await toolbox.forecastFor(place)

  if ('days' in found) {
    const named = found.days.filter(({ date }) => (!from || date >= from) && (!to || date <= to))
    const props = { ...weather.props, place: found.place, days: to ? named : named.slice(0, usualDays) }
    if (named.length > 0) return { ...weather, props, origin: 'forecast', coverage: found.coverage }
  }
  if (typed.length > 0 && toolbox.working().sources.length > 0) return weather

  const reason = 'days' in found ? `The forecast covers only the next ${found.days.length} days.` : found.failure
  return { type: 'text', id: weather.id, props: { text: `No forecast is available for ${place}. ${reason}` } }
}
