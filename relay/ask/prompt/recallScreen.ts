import type { Fields } from '@va/contract/json'
import { shortenComponent } from '@va/contract/screen/shorthand'
import { componentToText, unfilled, type KitComponent, type ScreenSpec } from '@va/contract/screen/spec'
import { truncate } from '@va/contract/text'
import { askLimits } from '../askLimits'
import { holdsDeviceValues } from '../holdsDeviceValues'

/**
 * Parts an earlier screen into what the model wrote and what was filled in. Models imitate their own turns, so
 * filled values left in `reply` would teach them to type forecasts and totals.
 */
export function recallScreen({ title, components }: ScreenSpec): { reply: string; filled: string[] } {
  let room = askLimits.earlierScreenCharacters
  const ui = components.map(asNamed).filter((written) => {
    const { length } = JSON.stringify(written)
    if (length > room) return false
    room -= length
    return true
  })
  const filled = components.filter((each) => holdsDeviceValues(each) || (each.origin && each.origin !== 'films'))
  const share = Math.floor(askLimits.earlierScreenCharacters / filled.length)
  return {
    reply: JSON.stringify({ title: truncate(title, askLimits.titleCharacters), ui }),
    filled: filled.map((component) => truncate(componentToText(component), share)),
  }
}

function asNamed(component: KitComponent): Fields {
  const written = shortenComponent(unfilled(component) ?? component)
  if (component.type === 'weather') return { ...written, days: undefined }
  const computed = component.origin === 'code' && ['series', 'rows', 'value'].find((prop) => written[prop])
  return computed ? { ...written, [computed]: `@${computed}` } : written
}
