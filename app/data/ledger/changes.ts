import { max, sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { payeeKey } from '../payees/payees'
import { among, records, recordsById, recordsWhere, replaceRecords } from './records'
import { readRules, rulesFor, withRules, type Rule, type Rules } from './rules'
import { setByUser, type FromBank, type UserRecord } from './userRecord'

export type Change = { before: UserRecord; after: UserRecord }

/** How many records it changed, and the way back. Only memory holds what `undo` puts back. */
export type Undoable = { count: number; undo: () => Promise<void> }

const isSame = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b))

export const changedFields = ({ before, after }: Change): (keyof UserRecord)[] =>
  (Object.keys({ ...before, ...after }) as (keyof UserRecord)[]).filter((key) => !isSame(before[key], after[key]))

export const isChange = (change: Change): boolean => changedFields(change).length > 0

/** Two changes of one record as one. Where both touch a field, the second has its way. */
export function followedBy(first: Change | undefined, second: Change): Change {
  if (!first) return second
  const fields = Object.fromEntries(changedFields(second).map((field) => [field, second.after[field]]))
  const [own, was, is] = [first.after.bank, second.before.bank, second.after.bank]
  const parts = Object.entries({ ...was, ...is }).flatMap(([key]) => {
    const part = key as keyof FromBank
    return was?.[part] === is?.[part] ? [] : [[part, is?.[part]]]
  })
  return {
    before: first.before,
    after: { ...first.after, ...fields, ...(own && is && { bank: { ...own, ...Object.fromEntries(parts) } }) },
  }
}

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
    // The user may have chosen the very value that the change gave.
    const wasSet = setByUser(change.after)
    const setSince = setByUser(current).filter((field) => since.includes(field) || !wasSet.includes(field))
    const back = changedFields(change).filter((field) => !setSince.some((kept) => kept === field))
    const after: UserRecord = { ...current, ...Object.fromEntries(back.map((field) => [field, change.before[field]])) }
    // A new date would make a row from the first release pass for an edited one.
    if (setSince.length > 0 || after.importKey) after.userSet = [...new Set([...setByUser(change.before), ...setSince])]
    return { before: current, after: after.bank ? withRules(after, rules) : after }
  })
  await storeChanges(db, reverted, now)
}

/** Every money record of these payees, with what other rules make of it. */
export async function changesUnder(
  db: Db,
  wanted: Pick<Rule, 'payee'>[],
  before: Rules,
  after: Rules,
): Promise<Change[]> {
  const names = wanted.flatMap(({ payee }) => [payee, ...rulesFor(payee, before).flatMap(({ name }) => name ?? [])])
  const paid = await recordsWhere(db, sql`payee_key IN ${among(names.map(payeeKey).filter(Boolean))}`)
  return paid.map((record) => {
    const change = { before: record, after: withRules(record, after) }
    // Otherwise what the rule wrote would pass for the user's own.
    if (!record.bank && isChange(change)) change.after.userSet = setByUser(record)
    return change
  })
}
