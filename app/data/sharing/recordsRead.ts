import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { countSpending } from '../ledger/spendingTotals'

/** There were `count` records of some kinds, up to a `seq`. If there are fewer now, one of them was deleted. */
export type Census = { upTo: number; count: number }

/** Which records were read, without any of their content: these ones, all spending, or all plans and notes. */
export type RecordsRead = { ids: string[]; summed?: Census; listed?: Census }

const lastSeq = async (db: Db): Promise<number> =>
  (await db.get<[number]>(sql`SELECT coalesce(max(seq), 0) FROM records`))[0]

const countPlansAndNotes = async (db: Db, upTo: number): Promise<number> =>
  (await db.get<[number]>(sql`SELECT count(*) FROM records WHERE kind IN ('plan', 'note') AND +seq <= ${upTo}`))[0]

export async function allSpendingSoFar(db: Db): Promise<Census> {
  return { upTo: await lastSeq(db), count: await countSpending(db) }
}

export async function allPlansAndNotesSoFar(db: Db): Promise<Census> {
  const upTo = await lastSeq(db)
  return { upTo, count: await countPlansAndNotes(db, upTo) }
}

export async function anyDeleted(db: Db, { ids, summed, listed }: RecordsRead): Promise<boolean> {
  if (listed && (await countPlansAndNotes(db, listed.upTo)) !== listed.count) return true
  const [missing] = await db.get<[number]>(sql`
    SELECT count(*) FROM json_each(${JSON.stringify(ids)}) WHERE value NOT IN (SELECT id FROM records)`)
  if (missing > 0) return true
  if (!summed) return false
  const [addedSince] = await db.get<[number]>(sql`
    SELECT count(*) FROM records NOT INDEXED WHERE seq > ${summed.upTo} AND kind = 'spending'`)
  return (await countSpending(db)) - addedSince !== summed.count
}
