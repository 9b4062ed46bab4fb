import { batchesOf } from '@va/contract/lists'
import { eq } from 'drizzle-orm'
import type { Stores } from '../account/openStores'
import type { Db } from '../db/database'
import { restoreLedger } from '../import/placeLedger'
import { mergePins } from '../today/pins'
import { mergeBudgets } from '../ledger/budgets'
import { mergeReceipts } from '../proposals/receipts'
import type { SavedScreen } from '../screens/savedStore'
import { lastChangedAt, putScreens, savedScreens, screens } from '../screens/screens'
import { mergeFacts } from '../sharing/facts'
import { changedAt } from '../screens/versions'
import { filesOfTurns } from '../turns/drafts'
import { unpack } from './archive'
import { mergeThreads } from './mergeThreads'
import type { Backup } from './readBackup'

/** A turn has one saved copy, and the one saved or changed later stays. Gives how many were stored. */
async function mergeSaved(db: Db, list: SavedScreen[]): Promise<number> {
  const { id, turnId, savedAt } = savedScreens
  const local = await db
    .select({ id, turnId, savedAt, viewState: screens.viewState, changedAt: lastChangedAt })
    .from(savedScreens)
    .innerJoin(screens, eq(screens.id, id))
  const byTurn = new Map(local.map((own) => [own.turnId, own]))
  const hasState = (saved: Pick<SavedScreen, 'viewState'>): boolean => Object.keys(saved.viewState).length > 0

  const newer: SavedScreen[] = []
  for (const saved of list) {
    const own = byTurn.get(saved.turnId)
    const [theirs, ours] = [changedAt(saved) || saved.savedAt, own?.changedAt || own?.savedAt || '']
    const isNewer =
      !own || theirs > ours || (saved.id === own.id && theirs === ours && hasState(saved) && !hasState(own))
    if (isNewer) newer.push(saved)
    if (isNewer && own) await db.delete(savedScreens).where(eq(id, own.id))
  }
  for (const some of batchesOf(newer, 50)) {
    await db.insert(savedScreens).values(some)
    await putScreens(db, some)
  }
  return newer.length
}

/** How many of each were added or brought up to date. */
export type Restored = { records: number; threads: number; saved: number; budgets?: number; facts?: number }

const folder = 'files/'

async function filesInUse(db: Db): Promise<Set<string>> {
  const saved = await db.select({ posters: savedScreens.posters }).from(savedScreens)
  return new Set([...(await filesOfTurns(db)), ...saved.flatMap(({ posters }) => Object.values(posters))])
}

/** Merges a backup into the account, all of it or nothing. */
export async function restoreBackup(
  { database, files }: Pick<Stores, 'database' | 'files'>,
  backup: Backup,
): Promise<Restored> {
  const written: string[] = []
  const remove = (names: string[]): Promise<unknown> => Promise.allSettled(names.map((name) => files.remove(name)))
  try {
    const { replaced, ...restored } = await database.write(['records', 'threads', 'saved'], async (db) => {
      const before = await filesInUse(db)
      const records = await restoreLedger(db, backup)
      const budgets = await mergeBudgets(db, backup.budgets)
      const facts = await mergeFacts(db, backup.facts)
      const threads = await mergeThreads(db, backup)
      const saved = await mergeSaved(db, backup.saved)
      await mergePins(db, backup.pins)
      await mergeReceipts(db, backup.receipts)

      // Only names that a checked row holds are written, and never over an image of the device's own.
      const after = await filesInUse(db)
      const own = new Set((await files.list()).filter((name) => before.has(name)))
      const wanted = new Set([...after].filter((name) => !own.has(name)).map((name) => folder + name))
      for (const [path, bytes] of unpack(backup.zip, (path) => wanted.has(path))) {
        const name = path.slice(folder.length)
        written.push(name)
        await files.write(name, bytes)
      }
      return {
        records,
        threads,
        saved,
        ...(budgets > 0 && { budgets }),
        ...(facts > 0 && { facts }),
        replaced: [...before].filter((name) => !after.has(name)),
      }
    })
    await remove(replaced)
    return restored
  } catch (error) {
    await remove(written)
    throw error
  }
}
