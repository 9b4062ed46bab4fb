import type { DayRange } from '@va/contract/day'
import { inSlices } from '../files/files'
import { isSameNumber, type BankAccount } from './accounts'
import { deletedWhole, matchSplits, type Split } from './feesWithin'
import { isOtherLayout, isWithin, matchRows, periodOf, type Pairs } from './sameRow'
import type { Tombstone, TombstoneFinder } from './tombstones'
import type { UserRecord } from './userRecord'

/** An account on the device, with its rows around the arriving ones. */
export type KnownAccount = { account: BankAccount; rows: UserRecord[] }

export type Evidence = 'number' | 'rows' | 'balance' | 'name' | 'one row'

export type Comparison = {
  account: BankAccount
  pairs: Pairs
  /** The pairs of which only the arriving, or only the stored side has the fee apart. */
  splits: { arriving: Split[]; stored: Split[] }
  /** The arriving rows that the user deleted from this account. */
  deleted: Map<UserRecord, Tombstone[]>
  /** Why the rows are this account's, if they are. */
  evidence?: Evidence
}

type Clues = Pick<BankAccount, 'number' | 'bankName'>

/** Holds arriving rows against one account. A file's name and its columns are no evidence. */
export async function compareWith(
  { account, rows: stored }: KnownAccount,
  clues: Clues,
  arriving: UserRecord[],
  findTombstones?: TombstoneFinder,
): Promise<Comparison> {
  const pairs = await matchRows(arriving, stored)
  const splits = await matchSplits(arriving, stored, pairs)
  const deleted: Comparison['deleted'] = new Map()
  const search = findTombstones?.(account.id)
  const period = search && periodOf(arriving)
  if (search && period) {
    const rest = (): UserRecord[] => arriving.filter((row) => !pairs.has(row) && !deleted.has(row))
    for (const find of [search.same, search.withOtherNotes])
      await inSlices(rest(), (row) => {
        const found = find(row)
        if (found.length > 0) deleted.set(row, found)
      })
    for (const [row, found] of await deletedWhole(rest(), (whole) => search.same(whole, []))) deleted.set(row, found)
    for (const [row, found] of await search.inOtherState(rest(), period.from)) deleted.set(row, found)
  }
  const comparison = { account, pairs, splits, deleted }
  return { ...comparison, evidence: evidenceOf(comparison, clues, arriving, stored) }
}

function evidenceOf(
  { account, pairs, splits, deleted }: Comparison,
  clues: Clues,
  arriving: UserRecord[],
  stored: UserRecord[],
): Evidence | undefined {
  if (clues.number && account.number) return isSameNumber(clues.number, account.number) ? 'number' : undefined

  const [theirs, ours] = [periodOf(arriving), periodOf(stored)]
  const matched = new Set([...pairs.values(), ...[...splits.arriving, ...splits.stored].map(({ fee }) => fee)])
  const isOdd = (row: UserRecord): boolean =>
    !row.bank?.isPending && !pairs.has(row) && !matched.has(row) && !deleted.has(row)
  const [onlyStored, onlyArriving] = [stored.filter(isOdd), arriving.filter(isOdd)]
  const missing = lackedBy(theirs, onlyStored, onlyArriving)
  const extra = lackedBy(ours, onlyArriving, onlyStored)
  // Where one side holds all of the other, that may be a filtered export or a month that was never imported.
  const against = Math.min(missing.length + extra.length, 2 * Math.min(missing.length, extra.length) + 2)
  const shared = pairs.size + deleted.size
  // Two cards share the odd fare. Two exports of one account agree on nearly all of their common days.
  const agrees = shared >= 3 * against - 1

  if (shared > 1 && agrees) return 'rows'
  const meetsAtAnEnd = extra.every(({ date }) => date === ours?.from || date === ours?.to)
  if (meetsAtAnEnd && (continues(stored, arriving) || continues(arriving, stored))) return 'balance'
  const [first] = arriving
  const isSameLayout = !!first && (stored.length === 0 || stored.some((row) => !isOtherLayout(row, first)))
  if (!isSameLayout || !agrees) return undefined
  if (clues.bankName && clues.bankName === account.bankName) return 'name'
  return shared === 1 ? 'one row' : undefined
}

/** The rows that an export of this period should have had. One made at noon may lack part of a day at either end. */
function lackedBy(period: DayRange | undefined, rows: UserRecord[], itsOwn: UserRecord[]): UserRecord[] {
  const cutDays = [period?.from, period?.to].filter((day) => !itsOwn.some(({ date }) => date === day))
  return rows.filter(({ date }) => isWithin(date, period) && !cutDays.includes(date))
}

/** Whether the later rows start from a balance that the earlier ones had reached by then. */
function continues(earlier: UserRecord[], later: UserRecord[]): boolean {
  const start = periodOf(later)?.from ?? ''
  const end = periodOf(earlier.filter(({ date }) => date <= start))?.to
  const reached = new Set(earlier.filter(({ date }) => date === end).map(({ bank }) => bank?.balance))
  // Any wallet or card can stand at nothing.
  reached.delete(0)
  // A card's balance rises with a purchase.
  return later.some(
    ({ date, amount = 0, bank }) =>
      date === start &&
      bank?.balance !== undefined &&
      (reached.has(bank.balance + amount) || reached.has(bank.balance - amount)),
  )
}

/** The accounts that the rows belong to. There are several where a file bridges exports that had nothing in common. */
export function recognised(comparisons: Comparison[]): Comparison[] {
  const rank = ({ account, evidence }: Comparison): number =>
    Number(evidence !== 'one row') * 2 + Number(account.isRenamed)
  const found = comparisons
    .filter(({ evidence }) => evidence)
    .sort((a, b) => rank(b) - rank(a) || b.pairs.size - a.pairs.size)
  const parts: Comparison[] = []
  for (const next of found) {
    // Two accounts that both hold a row, or have different numbers, are not parts of one.
    const clashes = ({ account: { number }, pairs }: Comparison): boolean =>
      (!!number && !!next.account.number && !isSameNumber(number, next.account.number)) ||
      [...next.pairs.keys()].some((row) => pairs.has(row))
    const isBridged = next.pairs.size + next.deleted.size > 0 || next.evidence === 'balance'
    if (parts.length === 0 || (isBridged && !parts.some(clashes))) parts.push(next)
  }
  return parts
}
