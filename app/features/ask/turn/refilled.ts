import type { ScreenSpec } from '@va/contract/screen'
import type { FillSources } from '../../../data/fill/fillComponent'
import type { Filling, StoredTurn } from '../../../data/threads/turn'
import { readsToFill } from './fillSlot'

/** The turn with a screen that was filled again. Its queries stay the model's, since a chosen category is private. */
export async function refilled(turn: StoredTurn, screen: ScreenSpec, sources: FillSources): Promise<StoredTurn> {
  const changed = screen.components.filter((each) => !turn.screen?.components.includes(each)).map(({ id }) => id)
  const renew = async ({ query, reads }: Filling): Promise<Filling> => ({
    query,
    reads: changed.includes(query.id) ? await readsToFill(query, sources).catch(() => reads) : reads,
  })
  return { ...turn, screen, filling: await Promise.all(turn.filling.map(renew)) }
}
