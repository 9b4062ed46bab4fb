import { max } from 'drizzle-orm'
import type { Db } from '../db/database'
import { records, recordsById, replaceRecords } from './records'
import { readRules, withRules } from './rules'
import { setByUser, type UserRecord } from './userRecord'

export type Change = { before: UserRecord; after: UserRecord }

/** How many records it changed, and the way back. Only memory holds what `undo` puts back. */
export type Undoable = { count: number; undo: () => Promise<void> }

const isSame = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b))

export const changedFields = ({ before, after }: Change): (keyof UserRecord)[] =>
  (Object.keys({ ...before, ...after }) as (keyof UserRecord)[]).filter((key) => !isSame(before[key], after[key]))

export const isChange = (change: Change): boolean => changedFields(change).length > 0

/** Stores those that change anything, and gives them as stored. */
export async function storeChanges(db: Db, changes: Change[], now: Date): Promise<Change[]> {
  // An edit is dated after every other change, whatever the clock says, so that sharing and restoring notice it.
  const [latest] = await db.select({ at: max(records.updatedAt) }).from(records)
  const updatedAt = new Date(Math.max(+now, latest?.at ? Date.parse(latest.at) + 1 : 0)).toISOString()
  const dated = changes.filter(isChange).map(({ before, after }) => ({ before, after: { ...after, updatedAt } }))
  await replaceRecords(
    db,
    dated.map(({ after }) => after),
  )
  return dated
}

/** Takes changes back, field by field. What has been set since stays, and so does a deletion. */
export async function revertChanges(db: Db, changes: Change[], now: Date): Promise<void> {
  const stored = await recordsById(
    db,
    changes.map(({ after }) => after.id),
  )
  const rules = await readRules(db)
  const reverted = changes.flatMap((change) => {
    const current = stored.get(change.after.id)
    if (!current) return []
    const since = changedFields({ before: change.after, after: current })
    const setSince = setByUser(current).filter((field) => since.includes(field))
    const back = changedFields(change).filter((field) => !setSince.some((kept) => kept === field))
    const after: UserRecord = { ...current, ...Object.fromEntries(back.map((field) => [field, change.before[field]])) }
    if (setSince.length > 0) after.userSet = [...new Set([...setByUser(change.before), ...setSince])]
    return { before: current, after: after.bank ? withRules(after, rules) : after }
  })
  await storeChanges(db, reverted, now)
}
