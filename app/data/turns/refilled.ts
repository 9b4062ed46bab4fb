import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import type { FillSources } from '../fill/fillComponent'
import { readsToFill } from './fillSlot'
import type { Filling, Turn } from './turn'
import { inSlot } from './turnMachine'

/** Puts in components that were filled again. The queries stay the model's, since a chosen category is private. */
export async function refilled(
  { screen, filling }: { screen: ScreenSpec; filling: Filling[] },
  fresh: KitComponent[],
  sources: FillSources,
): Promise<Partial<Turn>> {
  const isFresh = (id: string): boolean => fresh.some((each) => each.id === id)
  const renew = async ({ query, reads }: Filling): Promise<Filling> => ({
    query,
    reads: isFresh(query.id) ? await readsToFill(query, sources).catch(() => reads) : reads,
  })
  const components = screen.components.flatMap((each) => (isFresh(each.id) ? inSlot(each.id, fresh) : each))
  return { screen: { ...screen, components }, filling: await Promise.all(filling.map(renew)) }
}
