import { shiftDay, type Day } from '@va/contract/day'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { matching, type RecordFilter } from './recordFilter'
import { records, toUserRecord } from './tables'
import type { UserRecord } from './userRecord'

const orders = {
  latest: sql`date DESC, seq DESC`,
  earliest: sql`date, seq`,
  largest: sql`amount DESC, date DESC, seq DESC`,
}

export type RecordOrder = keyof typeof orders
export type Slice = { order?: RecordOrder; limit: number; offset?: number }

export async function listRecords(
  db: Db,
  filter: RecordFilter,
  { order = 'latest', limit, offset = 0 }: Slice,
): Promise<UserRecord[]> {
  const chosen = sql`SELECT seq FROM records INDEXED BY records_by_date WHERE ${await matching(db, filter)}
    ORDER BY ${orders[order]} LIMIT ${limit} OFFSET ${offset}`
  const rows = await db
    .select()
    .from(records)
    .where(sql`seq IN (${chosen})`)
    .orderBy(orders[order])
  return rows.map(toUserRecord)
}

/** The order in which people look for records: the latest first, but for plans what is still to come, and then the past. */
export async function browseRecords(db: Db, filter: RecordFilter, slice: Slice, today: Day): Promise<UserRecord[]> {
  if (filter.kind !== 'plan') return listRecords(db, filter, slice)
  const upcoming = { ...filter, from: today }
  const ahead = await listRecords(db, upcoming, { ...slice, order: 'earliest' })
  if (ahead.length === slice.limit) return ahead
  const offset = Math.max(0, (slice.offset ?? 0) - (await countRecords(db, upcoming)))
  const past = { ...filter, to: shiftDay(today, -1) }
  return [...ahead, ...(await listRecords(db, past, { limit: slice.limit - ahead.length, offset }))]
}

export async function countRecords(db: Db, filter?: RecordFilter): Promise<number> {
  const where = filter && sql`WHERE ${await matching(db, filter)}`
  const [count] = await db.get<[number]>(sql`SELECT count(*) FROM records ${where}`)
  return count
}
