import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { fillComponent, type FillSources } from './fillComponent'

/** The components that the model named, without those that filling added for further currencies. */
export function withoutCurrencyCopies(components: KitComponent[]): KitComponent[] {
  return components.filter(
    ({ id, coverage }) => !components.some((first) => id === `${first.id}:${coverage?.currency}`),
  )
}

/** Fills a screen with the user's data as it is now, whether or not it was filled before. */
export async function fillScreen(screen: ScreenSpec, sources: FillSources): Promise<ScreenSpec> {
  const filled = await Promise.all(withoutCurrencyCopies(screen.components).map((each) => fillComponent(each, sources)))
  return { ...screen, components: filled.flat() }
}
