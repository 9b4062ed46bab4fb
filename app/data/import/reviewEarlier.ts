import { sql } from 'drizzle-orm'
import type { Database, Db } from '../db/database'
import { inSlices } from '../files/files'
import { listAccounts } from '../ledger/accounts'
import { followedBy, revertChanges, storeChanges, type Change, type Undoable } from '../ledger/changes'
import { recordsWhere } from '../ledger/records'
import { readRules, withRules } from '../ledger/rules'
import { isWithin, periodOf } from '../ledger/sameRow'
import { relateRows, returnDays } from '../ledger/transfers'
import { setByUser, type UserRecord } from '../ledger/userRecord'
import { bankRowOf, createDescriber } from './bankRecords'
import { recordsAround, widened } from './plan'
import { purchaseKeys } from './readStatement'

// The first release kept a bank's text as the title, and took every outflow for spending.

const unreviewed = sql`import_key IS NOT NULL AND bank IS NULL`

export const countEarlier = async (db: Db): Promise<number> =>
  (await db.get<[number]>(sql`SELECT count(*) FROM records WHERE ${unreviewed}`))[0]

/** The import key holds a checksum of the title that the bank gave. */
const hasBankTitle = (record: UserRecord): boolean =>
  purchaseKeys()(record, [record.title])[0]?.split('/')[2] === record.importKey?.split('/')[2]

/** What today's import would make of those records. It stores nothing. */
export async function reviewEarlier(db: Db): Promise<Change[]> {
  const [earlier, rules, accounts] = [await recordsWhere(db, unreviewed), await readRules(db), await listAccounts(db)]
  const describe = await createDescriber(() => true)
  const changes = new Map<string, Change>()
  await inSlices(earlier, (before) => {
    const isBanks = hasBankTitle(before)
    const userSet = setByUser(before).filter((field) => field !== 'title')
    const row = bankRowOf(
      before,
      accounts.some(({ id, isCard }) => isCard && id === before.accountId),
    )
    const bank = describe({ ...row, memo: row.memo || before.body, category: before.category })
    const bankText = before.bankText ?? (isBanks ? before.title : undefined)
    const after: UserRecord = {
      ...before,
      bank,
      bankText,
      direction: row.direction,
      userSet: isBanks ? userSet : [...userSet, 'title'],
    }
    changes.set(before.id, { before, after: withRules(after, rules) })
  })

  const period = periodOf(earlier)
  const reach = period && widened(period, returnDays)
  const rows = (await recordsAround(db, period)).map((record) => changes.get(record.id)?.after ?? record)
  for (const [before, after] of await relateRows(rows, accounts, rules))
    if (isWithin(before.date, reach)) changes.set(before.id, followedBy(changes.get(before.id), { before, after }))
  return [...changes.values()]
}

/** Applies the review to all but the records with the `kept` ids. */
export async function applyReview({ write }: Database, kept: string[], now: () => Date): Promise<Undoable> {
  const stored = await write(['records'], async (db) =>
    storeChanges(
      db,
      (await reviewEarlier(db)).filter(({ before }) => !kept.includes(before.id)),
      now(),
    ),
  )
  return { count: stored.length, undo: () => write(['records'], (db) => revertChanges(db, stored, now())) }
}
