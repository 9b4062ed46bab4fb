import { shiftDay, type DayRange } from '@va/contract/day'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import type { BankAccount } from '../ledger/accounts'
import type { Change } from '../ledger/changes'
import type { Evidence } from '../ledger/recogniseAccount'
import { recordsWhere } from '../ledger/records'
import type { Rule } from '../ledger/rules'
import type { Tombstone } from '../ledger/tombstones'
import { returnDays } from '../ledger/transfers'
import type { UserRecord } from '../ledger/userRecord'
import type { SheetRow } from './sheet/cells'
import type { ImportChoices, Reading, Statement } from './statement'

/** A row of the file that is, or could be, a record. */
export type Line = {
  source: SheetRow
  /** As it would be stored. */
  record: UserRecord
  /** Why it is not imported, unless the user puts it back. */
  skip?: 'duplicate' | 'deleted' | 'cleared' | 'held'
  /** The typed record or the pending row that it becomes. */
  replaces?: UserRecord
  /** The pending row that goes, where it becomes a typed record. */
  absorbs?: UserRecord
  tombstones?: Tombstone[]
}

/** One of the file's accounts. */
export type PlannedAccount = {
  /** As it would be stored. */
  account: BankAccount
  /** The stored accounts that it is, the one that keeps its id first. A new account has none. */
  parts: BankAccount[]
  evidence?: Evidence
  /** The guess is weak enough to put as a question. */
  isUnsure?: boolean
}

/** All that importing a file would do. */
export type Plan = {
  reading: Reading
  accounts: PlannedAccount[]
  /** The accounts that the user may choose instead. An export of our own offers none. */
  offered?: BankAccount[]
  lines: Line[]
  /** The rows that cannot be records. */
  unread: Statement['skipped']
  /** Stored pending rows that this file shows were never paid. They are removed. */
  lapsed?: UserRecord[]
  /** What an export of our own brings along. */
  carried?: { rules: Rule[]; tombstones: Tombstone[] }
  /** What storing just these lines changes in other records, and in their own. */
  changesFor: (lines: Line[]) => Promise<Change[]>
}

/** `accounts` holds, by the place of each of the file's accounts, the id of the one that the user says it is. */
export type PlanChoices = ImportChoices & { accounts?: Record<number, string> }

export const newAccount = 'new'

export const widened = ({ from, to }: DayRange, days: number): DayRange => ({
  from: shiftDay(from, -days),
  to: shiftDay(to, days),
})

/** The money records that rows of this period could be or bear on, and those that in turn bear on these. */
export async function recordsAround(db: Db, period: DayRange | undefined, idPrefix = '\0'): Promise<UserRecord[]> {
  if (!period) return []
  const { from, to } = widened(period, 2 * returnDays)
  return recordsWhere(
    db,
    sql`+kind NOT IN ('plan', 'note', 'measurement') AND (date BETWEEN ${from} AND ${to} OR instr(user_set, '"date"')
      OR substr(import_key, 1, 10) BETWEEN ${from} AND ${to} OR instr(id, ${idPrefix}) = 1)`,
  )
}
