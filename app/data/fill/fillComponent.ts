import { dayOf } from '@va/contract/day'
import { unfilled, type KitComponent } from '@va/contract/screen/spec'
import { withResult } from '@va/contract/screen/results'
import { resolve, type Sources } from '../query/resolve'

export type FillSources = Sources

/** Which of the user's own data a component names, if any. */
export function deviceSourceOf({ props }: KitComponent): 'records' | 'calendar' | undefined {
  if ('calendar' in props && props.calendar) return 'calendar'
  return ('spending' in props && props.spending) || ('records' in props && props.records) ? 'records' : undefined
}

/**
 * Fills a component that names records or the calendar, discarding any values beside its query. Others pass through.
 * It never rejects: where the data cannot be read, the component says so.
 */
export async function fillComponent(component: KitComponent, sources: FillSources): Promise<KitComponent[]> {
  const origin = deviceSourceOf(component)
  const named = origin && unfilled(component)
  if (!named) return [component]
  return withResult(named, (await resolve({ components: [named] }, sources, dayOf(sources.ports.now())))[named.id])
}
