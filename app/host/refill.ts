import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { isCalendarConnected } from '../data/calendar/calendar'
import { fillComponent, type FillSources } from '../data/fill/fillComponent'

/** A function, because more of the screen may stream in while a part of it is being filled. */
type Current = () => { screen: ScreenSpec; onRefilled: (screen: ScreenSpec) => void }

/** Fills only these components, so that the other figures stay as they were answered. */
async function refill(current: Current, sources: FillSources, queries: KitComponent[]): Promise<void> {
  if (queries.length === 0) return
  const filled = new Map(
    await Promise.all(queries.map(async (query) => [query.id, await fillComponent(query, sources)] as const)),
  )
  const { screen, onRefilled } = current()
  onRefilled({ ...screen, components: screen.components.flatMap((each) => filled.get(each.id) ?? each) })
}

export async function fillWaitingAgendas(current: Current, sources: FillSources): Promise<void> {
  if (!(await isCalendarConnected(sources))) return
  const waiting = current().screen.components.filter(({ coverage }) => coverage?.gap === 'not_connected')
  await refill(current, sources, waiting)
}

export function fillWithCategory(current: Current, sources: FillSources, id: string, category: string): Promise<void> {
  const queries = current().screen.components.flatMap((component) => {
    if (component.id !== id || !('spending' in component.props)) return []
    const { match, ...query } = component.props.spending ?? {}
    // The model's title named what was not found, and would mislabel these figures.
    const props = { ...component.props, title: category, spending: { ...query, category } }
    return { ...component, props } as KitComponent
  })
  return refill(current, sources, queries)
}
