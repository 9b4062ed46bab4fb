import type { Stores } from '../account/openStores'
import type { Db } from '../db/database'
import { putRecords } from '../records/bulkRecords'
import { savedScreens } from '../saved/savedScreens'
import { photosOfTurns } from '../threads/photosOfTurns'
import { mergeSaved } from './mergeSaved'
import { mergeThreads } from './mergeThreads'
import type { Backup } from './readBackup'
import { unpack } from './unpack'

/** How many of each were added or brought up to date. */
export type Restored = { records: number; threads: number; saved: number }

const folder = 'files/'

async function imagesInUse(db: Db): Promise<Set<string>> {
  const saved = await db.select({ posters: savedScreens.posters }).from(savedScreens)
  return new Set([...(await photosOfTurns(db)), ...saved.flatMap(({ posters }) => Object.values(posters))])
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
      const before = await imagesInUse(db)
      const records = await putRecords(db, backup.records)
      const threads = await mergeThreads(db, backup)
      const saved = await mergeSaved(db, backup.saved)

      // Only names that a checked row holds are written, and never over an image of the device's own.
      const after = await imagesInUse(db)
      const own = new Set((await files.list()).filter((name) => before.has(name)))
      const wanted = new Set([...after].filter((name) => !own.has(name)).map((name) => folder + name))
      for (const [path, bytes] of unpack(backup.zip, (path) => wanted.has(path))) {
        const name = path.slice(folder.length)
        written.push(name)
        await files.write(name, bytes)
      }
      return { records, threads, saved, replaced: [...before].filter((name) => !after.has(name)) }
    })
    await remove(replaced)
    return restored
  } catch (error) {
    await remove(written)
    throw error
  }
}
