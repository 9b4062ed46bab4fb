import { unfilled, type KitComponent } from '@va/contract/screen/spec'
import { isDeepStrictEqual } from 'node:util'

/** The component shows the user's records or events, whether or not the client marked it so. */
export const holdsDeviceValues = (component: KitComponent): boolean =>
  component.origin === 'records' ||
  component.origin === 'calendar' ||
  (component.type !== 'carousel' && !isDeepStrictEqual(component.props, unfilled(component)?.props))
