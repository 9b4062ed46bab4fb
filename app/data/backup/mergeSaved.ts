import { batchesOf } from '@va/contract/lists'
import { eq } from 'drizzle-orm'
import type { Db } from '../db/database'
import { savedScreens, type SavedScreen } from '../saved/savedScreens'

/** A turn has one saved copy, and the one saved later stays. Gives how many were stored. */
export async function mergeSaved(db: Db, list: SavedScreen[]): Promise<number> {
  const { id, turnId, savedAt, viewState } = savedScreens
  const local = await db.select({ id, turnId, savedAt, viewState }).from(savedScreens)
  const byTurn = new Map(local.map((own) => [own.turnId, own]))
  const hasState = (saved: Pick<SavedScreen, 'viewState'>): boolean => Object.keys(saved.viewState).length > 0

  const newer: SavedScreen[] = []
  for (const saved of list) {
    const own = byTurn.get(saved.turnId)
    const isNewer = !own || saved.savedAt > own.savedAt || (saved.id === own.id && hasState(saved) && !hasState(own))
    if (isNewer) newer.push(saved)
    if (isNewer && own) await db.delete(savedScreens).where(eq(id, own.id))
  }
  for (const some of batchesOf(newer, 50)) await db.insert(savedScreens).values(some)
  return newer.length
}
