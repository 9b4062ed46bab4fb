import { isNotNull } from 'drizzle-orm'
import type { Db } from '../db/database'
import { turns } from './tables'

/** The file name of every photo that was asked about. */
export async function photosOfTurns(db: Db): Promise<string[]> {
  const rows = await db.select({ photo: turns.photo }).from(turns).where(isNotNull(turns.photo))
  return rows.flatMap(({ photo }) => photo ?? [])
}
