import { batchesOf } from '@va/contract/lists'
import type { Database } from '../db/database'
import { deleteRecords, putRecords } from '../ledger/records'
import type { UserRecord } from '../ledger/userRecord'

export type Imported = { count: number; undo: () => Promise<void> }

const batch = 2000

/** Stores a preview's records in one transaction. `onProgress` hears the part that is done, from 0 to 1. */
export async function storeImport(
  database: Database,
  records: UserRecord[],
  onProgress?: (done: number) => void,
): Promise<Imported> {
  const count = await database.write(['records'], async (db) => {
    let stored = 0
    for (const [done, some] of batchesOf(records, batch).entries()) {
      onProgress?.((done * batch) / records.length)
      stored += await putRecords(db, some)
    }
    return stored
  })
  return {
    count,
    undo: undoing(
      database,
      records.map(({ id }) => id),
    ),
  }
}

// Made apart from the import, so that the offer to undo keeps only ids in memory.
const undoing = (database: Database, ids: string[]) => async (): Promise<void> => {
  await database.erase(['records'], (db) => deleteRecords(db, ids))
  // If the disk is too full for it, the next deletion scrubs again.
  database.scrub().catch(() => {})
}
