import { groupBy } from '@va/contract/lists'
import { toAmount } from '@va/contract/money'
import { inSlices } from '../files/files'
import { feeKeyOf, isFee, matchRows, type Pairs } from './sameRow'
import { directionOf, type UserRecord } from './userRecord'

/** One export has a `row` and its `fee` where another has the `whole`. */
export type Split = { row: UserRecord; fee: UserRecord; whole: UserRecord }

const signed = (row: UserRecord): number => (directionOf(row) === 'in' ? 1 : -1) * (row.amount ?? 0)

/** Visits each of the `fees` with each row that it may have been charged on. */
async function eachCharge(
  fees: UserRecord[],
  rows: UserRecord[],
  visit: (row: UserRecord, fee: UserRecord) => void,
): Promise<void> {
  const days = groupBy(rows, ({ date, currency }) => date + currency)
  await inSlices(fees, (fee) => {
    // A fee from a column belongs to its row, and one that the bank lists apart to any of its day.
    for (const row of days.get(fee.date + fee.currency) ?? [])
      if ((!isFromColumn(fee) || fee.rowKey === feeKeyOf(row.rowKey ?? '')) && !isFee(row)) visit(row, fee)
  })
}

const isFromColumn = ({ rowKey }: UserRecord): boolean => !!rowKey?.endsWith(feeKeyOf(''))

/** The row as an export would have it that keeps its fee within. */
const withFee = (row: UserRecord, fee: UserRecord): UserRecord => ({
  ...row,
  amount: toAmount(Math.abs(signed(row) + signed(fee))),
  bank: row.bank && { ...row.bank, balance: isFromColumn(fee) ? row.bank.balance : undefined },
})

/** Gives the rows and fees that were deleted as one, each with what `find` has for that whole. */
export async function deletedWhole<Mark>(
  rows: UserRecord[],
  find: (whole: UserRecord) => Mark[],
): Promise<Map<UserRecord, Mark[]>> {
  const deleted = new Map<UserRecord, Mark[]>()
  await eachCharge(rows.filter(isFee), rows, (row, fee) => {
    const found = deleted.has(row) || deleted.has(fee) ? [] : find(withFee(row, fee))
    if (found.length > 0) deleted.set(row, found).set(fee, found)
  })
  return deleted
}

/** `pairs` has those of the `parts` that are known to be among the `wholes`. */
async function findSplits(parts: UserRecord[], wholes: UserRecord[], pairs: Pairs): Promise<Split[]> {
  const fees = parts.filter((row) => isFee(row) && !pairs.has(row))
  if (fees.length === 0 || wholes.length === 0) return []
  const paired = new Set(pairs.values())
  const free = wholes.filter((whole) => !paired.has(whole))
  const sums = new Set(free.map(signed))

  const found: Split[] = []
  const joined = new Map<UserRecord, Omit<Split, 'whole'>>()
  await eachCharge(fees, parts, (row, fee) => {
    const [sum, whole] = [signed(row) + signed(fee), pairs.get(row)]
    if (whole && signed(whole) === sum) found.push({ row, fee, whole })
    else if (!whole && sums.has(sum)) joined.set(withFee(row, fee), { row, fee })
  })
  for (const [sum, whole] of await matchRows([...joined.keys()], free)) {
    const split = joined.get(sum)
    if (split && signed(sum) === signed(whole)) found.push({ ...split, whole })
  }
  const used = new Set<UserRecord>()
  return found.filter(({ row, fee }) => !used.has(row) && !used.has(fee) && used.add(row).add(fee))
}

/** Finds the rows whose fee only one side has apart, and adds them to the `pairs` that `matchRows` gave. */
export async function matchSplits(
  arriving: UserRecord[],
  stored: UserRecord[],
  pairs: Pairs,
): Promise<{ arriving: Split[]; stored: Split[] }> {
  const theirs = await findSplits(arriving, stored, pairs)
  for (const { row, whole } of theirs) pairs.set(row, whole)
  const reversed: Pairs = new Map(stored.some(isFee) ? [...pairs].map(([row, own]) => [own, row]) : [])
  const ours = await findSplits(stored, arriving, reversed)
  for (const { row, whole } of ours) pairs.set(whole, row)
  return { arriving: theirs, stored: ours }
}
