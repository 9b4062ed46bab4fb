import type { AskRequest } from '@va/contract/ask'
import { omit, type Fields } from '@va/contract/json'
import { isPhotoKey } from '@va/contract/photos'
import { expandComponent } from '@va/contract/screen/shorthand'
import { parseComponent, type KitComponent } from '@va/contract/screen/spec'
import type { Films } from '../../films/loadFilms'
import type { Toolbox } from '../../tools/createToolbox'
import { fillFromCode } from './fillFromCode'
import { fillWeather } from './fillWeather'
import { mayOpen } from './mayOpen'

export type BuiltComponent = { component: KitComponent | Promise<KitComponent>; trimmed: boolean }

/** Gives nothing for a component that cannot be shown. */
export type BuildComponent = (written: Fields, id: string) => BuiltComponent | undefined

/** Expands, validates and fills what the model wrote. A query for device data passes through as it is. */
export const componentBuilder =
  (request: AskRequest, toolbox: Toolbox, films: Pick<Films, 'resolve'>): BuildComponent =>
  (written, id) => {
    const expanded = expandComponent(written)
    const filled = expanded && fillFromCode({ ...expanded, props: withKnownImage(expanded.props) }, toolbox)
    const parsed = filled && parseComponent({ ...filled, id })
    if (!parsed) return undefined

    const { component, trimmed } = parsed
    switch (component.type) {
      case 'weather':
        return { component: fillWeather(component, toolbox), trimmed }
      case 'carousel': {
        const items = films.resolve(component.props.items)
        const matched = items.some((item) => item.externalId !== undefined)
        return { component: { ...component, props: { items }, ...(matched && { origin: 'films' }) }, trimmed }
      }
      case 'button': {
        const { action, payload } = component.props
        return action !== 'openUrl' || mayOpen(payload, request, toolbox.working()) ? parsed : undefined
      }
      default:
        return parsed
    }
  }

const withKnownImage = (props: Fields): Fields =>
  props.image === undefined || (typeof props.image === 'string' && isPhotoKey(props.image))
    ? props
    : omit(props, 'image')
