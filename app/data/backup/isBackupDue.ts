import { dayMs } from '@va/contract/day'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { recordsRevision } from '../ledger/records'

/** When the user last made a backup or put one off, and how the records stood in the last one. */
export type BackupNote = { at: string; revision?: number }

const days = { untilFirst: 7, between: 30 }

/** Whether to remind the user: they have records that no backup holds, and have not been asked lately. */
export async function isBackupDue(db: Db, note: BackupNote | undefined, now: Date): Promise<boolean> {
  const [first] = await db.values<[string]>(sql`SELECT created_at FROM records ORDER BY seq LIMIT 1`)
  if (!first) return false
  // A note from a clock that was far ahead must not silence this for good.
  const elapsed = note ? Math.abs(+now - Date.parse(note.at)) : +now - Date.parse(first[0])
  const isTime = elapsed >= (note ? days.between : days.untilFirst) * dayMs
  return isTime && note?.revision !== (await recordsRevision(db))
}
