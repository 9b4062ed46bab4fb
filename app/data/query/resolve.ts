import { dayOf, type Day } from '@va/contract/day'
import { omit } from '@va/contract/json'
import { queryOf, withDates } from '@va/contract/query/query'
import { resultIn, type Results } from '@va/contract/screen/results'
import type { KitComponent } from '@va/contract/screen/spec'
import { fillComponent, type FillSources } from '../fill/fillComponent'

export type Sources = FillSources

type Screen = { components: KitComponent[] }

/** Runs each query of a screen. It never rejects: where the data cannot be read, the result says so. */
export async function resolve(
  { components }: Screen,
  sources: Sources,
  today: Day,
  chosen: Record<string, { category?: string }> = {},
): Promise<Results> {
  const results: Results = {}
  for (const each of components.filter(queryOf)) {
    const category = chosen[each.id]?.category
    const props =
      category && 'spending' in each.props
        ? { ...each.props, spending: { ...omit(each.props.spending ?? {}, 'match'), category } }
        : each.props
    const filled = await fillComponent({ ...each, props: withDates(props, today) } as KitComponent, sources)
    results[each.id] = { ...resultIn(filled, sources.ports.now().toISOString()), ...(category && { category }) }
  }
  return results
}

/** The ids of the results that no longer agree with the records. */
export async function findOutdated({ components }: Screen, results: Results, sources: Sources): Promise<string[]> {
  const ids: string[] = []
  for (const each of components) {
    const stored = results[each.id]
    if (stored?.origin !== 'records') continue
    const current = await resolve({ components: [each] }, sources, dayOf(new Date(stored.at)), results)
    if (JSON.stringify(current[each.id]?.parts) !== JSON.stringify(stored.parts)) ids.push(each.id)
  }
  return ids
}
