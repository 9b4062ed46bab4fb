import { sql } from 'drizzle-orm'
import type { Db } from '../database'
import { countSpending } from './spendingTotals'

/** Which records a model could read, without any of their content. Totals covered `count` records, up to a `seq`. */
export type RecordsRead = { ids: string[]; summed?: { upTo: number; count: number } }

export async function allSpendingSoFar(db: Db): Promise<NonNullable<RecordsRead['summed']>> {
  const [upTo] = await db.get<[number]>(sql`SELECT coalesce(max(seq), 0) FROM records`)
  return { upTo, count: await countSpending(db) }
}

export async function anyDeleted(db: Db, { ids, summed }: RecordsRead): Promise<boolean> {
  const [missing] = await db.get<[number]>(sql`
    SELECT count(*) FROM json_each(${JSON.stringify(ids)}) WHERE value NOT IN (SELECT id FROM records)`)
  if (missing > 0 || !summed) return missing > 0
  const [addedSince] = await db.get<[number]>(sql`
    SELECT count(*) FROM records NOT INDEXED WHERE seq > ${summed.upTo} AND kind = 'spending'`)
  return (await countSpending(db)) - addedSince !== summed.count
}
