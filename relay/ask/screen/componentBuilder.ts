import { clientCan, type AskRequest } from '@va/contract/ask'
import { omit, type Fields } from '@va/contract/json'
import { usualDays } from '@va/contract/limits'
import { ItemSubjects } from '@va/contract/pictures'
import { daysOf } from '@va/contract/query/period'
import { forAnyApp, withDates } from '@va/contract/query/query'
import { expandComponent, type WrittenComponent } from '@va/contract/screen/shorthand'
import { parseComponent, parsePart, type KitComponent, type ScreenSpec } from '@va/contract/screen/spec'
import type { Films } from '../../films/loadFilms'
import type { Toolbox } from '../../tools/toolbox'
import { mayOpen } from '../privateWords'
import { fillFromCode } from './fillFromCode'

/** The forecast for the place, or else days that the model found by searching, or else a note. */
async function fillWeather(weather: KitComponent<'weather'>, toolbox: Toolbox): Promise<KitComponent> {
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

export type BuiltComponent = { component: KitComponent | Promise<KitComponent>; trimmed: boolean }

/** Gives nothing for a component that cannot be shown. In an edit of `earlier`, the `literal` strings hold no markup. */
export type BuildComponent = (
  written: Fields,
  id: string,
  options?: { literal?: Set<string>; earlier?: ScreenSpec; isPart?: boolean },
) => BuiltComponent | undefined

/** Expands, validates and fills what the model wrote. A query for device data is left for the device to answer. */
export const componentBuilder =
  (request: AskRequest, toolbox: Toolbox, films: Pick<Films, 'resolve'>): BuildComponent =>
  (written, id, options) => {
    const expanded = expandComponent(written)
    const filled = expanded && fillFromCode({ ...expanded, props: withoutOddImage(expanded) }, toolbox)
    const parsed = filled && (options?.isPart ? parsePart : parseComponent)({ ...filled, id })
    if (!parsed) return undefined

    const { component, trimmed } = parsed
    const today = request.now.slice(0, 10)
    switch (component.type) {
      case 'weather': {
        const props = { ...component.props, ...daysOf(component.props, today) }
        return { component: fillWeather({ ...component, props }, toolbox), trimmed }
      }
      case 'carousel': {
        const items = films.resolve(component.props.items)
        const matched = items.some((item) => item.externalId !== undefined)
        return {
          component: { ...component, props: { ...component.props, items }, ...(matched && { origin: 'films' }) },
          trimmed,
        }
      }
      case 'button': {
        const { action, payload } = component.props
        return action !== 'openUrl' || mayOpen(payload, request, toolbox) ? parsed : undefined
      }
      default: {
        const props = forAnyApp(clientCan(request, 'queries') ? component.props : withDates(component.props, today))
        return { component: { ...component, props } as KitComponent, trimmed }
      }
    }
  }

/** An `image` that the type cannot take costs only itself. */
function withoutOddImage({ type, props }: WrittenComponent): Fields {
  if (type === 'list' || type === 'map') return ItemSubjects.allows(props.image) ? props : omit(props, 'image')
  return (type === 'card' || type === 'recipe') && typeof props.image === 'string' ? props : omit(props, 'image')
}
