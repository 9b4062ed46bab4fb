import { sql } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database } from '../db/database'
import { inSlices } from '../files/files'
import { listAccounts } from '../ledger/accounts'
import { followedBy, type Change } from '../ledger/changes'
import type { Split } from '../ledger/feesWithin'
import { combined, matchTyped, merged } from '../ledger/merging'
import type { Comparison } from '../ledger/recogniseAccount'
import { among, recordsWhere } from '../ledger/records'
import { readRules, withRules, type Rules } from '../ledger/rules'
import { findCleared, findLapsed, isWithin, matchEarlier, periodOf } from '../ledger/sameRow'
import { tombstoneFinder, type TombstoneFinder } from '../ledger/tombstones'
import { relateRows, returnDays } from '../ledger/transfers'
import { setByUser, type UserRecord } from '../ledger/userRecord'
import { bankRecords, bankRowOf, createDescriber } from './bankRecords'
import { readPatterns, tellingBeyond } from './patterns'
import { ownNamesOf, placeStatement, planAccounts, type Placed, type Placing } from './placeStatement'
import { widened, type Line, type Plan, type PlannedAccount } from './plan'
import { rowId, titleKeys } from './readStatement'
import { shareCategories } from './samePayee'
import type { Sheet } from './sheet/sheet'

/** The categories that are the user's own words. One that only an earlier file gave is not, or order would matter. */
const ownCategories = sql`SELECT DISTINCT category_key FROM records
  WHERE +kind IN ('spending', 'refund') AND (bank IS NULL OR category IS NOT bank ->> 'category' AND category IS NOT bank ->> 'guessedCategory')`

/** Each line by the record that its row first made. */
type Lines = Map<UserRecord, Line>

/** Works out what a bank's file means for this ledger. */
export async function planStatement(
  sheet: Sheet,
  context: Placing['context'],
  { read }: Database,
  { now, newId }: Pick<Ports, 'now' | 'newId'>,
): Promise<Plan> {
  const [offered, rules, findTombstones] = [
    await read(listAccounts),
    await read(readRules),
    await read(tombstoneFinder),
  ]
  const used = await read((db) => db.values<[string]>(ownCategories))
  const making = { importId: newId().slice(-12), now: now().toISOString(), rules, usedCategories: new Set(used.flat()) }
  const toRecords: Placing['toRecords'] = (statement) => bankRecords(sheet, statement, making)
  const placed = await placeStatement({ read, sheet, context, accounts: offered, findTombstones, toRecords })
  const accounts = planAccounts(placed, offered, newId)

  const lines = await linesOf(placed, accounts, rules)
  const changes = await adoptEarlier(sheet, placed, lines, findTombstones)
  await dropPending(lines)
  const lapsed = dropLapsed(placed, lines)
  await mergeTyped(lines, placed.stored, rules)

  const arriving = [...lines.values()].flatMap(({ skip, record }) => (skip ? [] : record))
  const shared = await read((db) => shareCategories(db, arriving, rules))
  const settled = [...changes, ...shared, ...(await redescribeCards(read, accounts, rules))]

  const joined = new Map(accounts.flatMap(({ account, parts }) => parts.map(({ id }) => [id, account.id] as const)))
  const allAccounts = [...offered.filter(({ id }) => !joined.has(id)), ...accounts.map(({ account }) => account)]
  const ownNames = ownNamesOf(allAccounts)
  const period = periodOf(placed.records)
  const reach = period && widened(period, returnDays)
  const distant = await read((db) => tellingBeyond(db, placed.stored, placed.records))

  async function changesFor(taken: Line[]): Promise<Change[]> {
    const byId = new Map<string, Change>()
    const note = (change: Change): void =>
      void byId.set(change.before.id, followedBy(byId.get(change.before.id), change))
    settled.forEach(note)
    const replaced = new Set([...lapsed, ...taken.flatMap(({ replaces, absorbs }) => [replaces, absorbs])])
    const near = [...placed.stored.filter((record) => !replaced.has(record)), ...taken.map(({ record }) => record)]
    const all = [...near, ...distant]
    for (const record of all) {
      const accountId = joined.get(record.accountId ?? '') ?? record.accountId
      if (accountId !== record.accountId) note({ before: record, after: { ...record, accountId } })
    }
    const latest = (record: UserRecord): UserRecord => byId.get(record.id)?.after ?? record
    for (const [before, after] of await relateRows(near.map(latest), allAccounts, rules))
      if (isWithin(before.date, reach)) note({ before, after })
    for (const change of await readPatterns(all.map(latest), ownNames, rules)) note(change)
    return [...byId.values()]
  }

  const { reading, skipped } = placed.statement
  return { reading, accounts, offered, lines: [...lines.values()], unread: skipped, lapsed, changesFor }
}

const isNew = (line?: Line): boolean => !!line && !line.skip && !line.replaces

const storedAs = (row: UserRecord, found: Comparison[]): UserRecord | undefined =>
  found.map(({ pairs }) => pairs.get(row)).find(Boolean)

/** A fee goes with its row where that was deleted, or is here with another amount. */
function skipOfFee(row: UserRecord | undefined, lines: Lines, found: Comparison[]): Line['skip'] {
  const skip = row && lines.get(row)?.skip
  return skip && storedAs(row, found)?.amount !== row.amount ? skip : undefined
}

/** Puts each row in its account, and marks those that the account has, or had. */
async function linesOf(
  { statement, records, books }: Placed,
  accounts: PlannedAccount[],
  rules: Rules,
): Promise<Lines> {
  const lines: Lines = new Map()
  await inSlices(statement.rows, ({ source }, i) => records[i] && lines.set(records[i], { source, record: records[i] }))
  for (const [i, { rows, found }] of books.entries())
    await inSlices(rows, (row, at) => {
      const line = lines.get(row)
      row.accountId = accounts[i]?.account.id
      if (!line || found.length === 0) return
      const own = storedAs(row, found)
      const tombstones = found.flatMap(({ deleted }) => deleted.get(row) ?? [])
      const [wasPending, isPending] = [own?.bank?.isPending, row.bank?.isPending]
      if (own && wasPending && !isPending) Object.assign(line, { record: combined(own, row, rules), replaces: own })
      else if (own) line.skip = isPending && !wasPending ? 'cleared' : 'duplicate'
      else if (tombstones.length > 0) Object.assign(line, { skip: 'deleted', tombstones })
      else if (line.source.isFee) line.skip = skipOfFee(rows[at - 1], lines, found)
    })
  for (const { splits } of books.flatMap(({ found }) => found))
    for (const split of splits.arriving) takeFeeOut(split, lines, rules)
  return lines
}

/** A stored row gives up the fee that is within it, unless its amount is the user's or from the first release. */
function takeFeeOut({ row, fee, whole }: Split, lines: Lines, rules: Rules): void {
  const [line, feeLine] = [lines.get(row), lines.get(fee)]
  if (line?.skip !== 'duplicate' || !feeLine || feeLine.tombstones) return
  const isKept = !whole.bank || setByUser(whole).includes('amount')
  feeLine.skip = isKept ? 'duplicate' : undefined
  if (isKept) return
  const { amount, bank, bankText, rowKey } = row
  const rest = { ...whole, amount, bankText, rowKey, bank: bank && { ...bank, mergedId: whole.bank?.mergedId } }
  Object.assign(line, { skip: undefined, record: withRules(rest, rules), replaces: whole })
}

/** A record that was imported without an account gains this one, and keeps all that the user can see. */
async function adoptEarlier(
  sheet: Sheet,
  { statement, records, stored }: Placed,
  lines: Lines,
  findTombstones: TombstoneFinder,
): Promise<Change[]> {
  const earlier = stored.filter(({ importKey, rowKey }) => importKey && !rowKey)
  const findDeleted = findTombstones('')
  if (earlier.length === 0 && !findDeleted) return []
  const keysOf = titleKeys(sheet)
  const keys = new Map<UserRecord | undefined, string[]>()
  await inSlices(statement.rows, (row, i) => keys.set(records[i], [rowId(sheet, row.source), ...keysOf(row)]))

  const rows = records.filter((record) => isNew(lines.get(record)))
  const pairs = await matchEarlier(rows, earlier, (row) => keys.get(row) ?? [])
  await inSlices(rows, (row) => {
    const tombstones = pairs.has(row) || row.direction !== 'out' ? [] : (findDeleted?.same(row, keys.get(row)) ?? [])
    const skip = pairs.has(row) ? 'duplicate' : tombstones.length > 0 ? 'deleted' : undefined
    if (skip) Object.assign(lines.get(row) ?? {}, { skip, tombstones })
  })
  // An earlier record has the fee that was within its amount.
  statement.rows.forEach(({ wholeAmount }, i) => {
    const [line, fee] = wholeAmount ? records.slice(i, i + 2).map((record) => lines.get(record)) : []
    if (line?.skip && fee && isNew(fee) && pairs.has(line.record)) fee.skip = line.skip
  })
  return [...pairs].map(([{ accountId, rowKey, direction, bankText }, before]) => ({
    before,
    after: { ...before, accountId, rowKey, direction, bankText, userSet: setByUser(before) },
  }))
}

/** A typed record becomes part of its row, also of one that clears a hold of another amount, as after a tip. */
async function mergeTyped(lines: Lines, stored: UserRecord[], rules: Rules): Promise<void> {
  const clearsHold = ({ skip, replaces }: Line): boolean =>
    !skip && !!replaces?.bank?.isPending && !replaces.bank.mergedId
  const open = [...lines].filter(([, line]) => isNew(line) || clearsHold(line)).map(([row]) => row)
  for (const [row, typed] of await matchTyped(open, stored)) {
    const line = lines.get(row)
    if (!line || (line.replaces && typed.keptApart)) continue
    Object.assign(line, { record: merged({ typed, row: line.record }, rules), replaces: typed, absorbs: line.replaces })
  }
}

/** Some exports go on listing a hold beside the payment that followed it. */
async function dropPending(lines: Lines): Promise<void> {
  const rows = [...lines.keys()].filter((record) => isNew(lines.get(record)))
  for (const [held, paid] of await findCleared(rows, rows))
    if (paid.accountId === held.accountId && paid.date > held.date)
      Object.assign(lines.get(held) ?? {}, { skip: 'cleared' })
}

/** Skips the file's holds that the bank has since let go, and gives the stored ones. One that the user edited stays. */
function dropLapsed({ books, stored }: Placed, lines: Lines): UserRecord[] {
  return books.flatMap(({ rows, found }) =>
    found.flatMap(({ account, pairs, deleted }) => {
      const own = stored.filter(({ accountId, rowKey }) => rowKey && accountId === account.id)
      for (const held of findLapsed(rows, own, new Set([...pairs.keys(), ...deleted.keys()])))
        if (isNew(lines.get(held))) Object.assign(lines.get(held) ?? {}, { skip: 'held' })
      return findLapsed(own, rows, new Set(pairs.values())).filter((held) => setByUser(held).length === 0)
    }),
  )
}

/** Where this file shows that an account is a card, what came into it before is read again. */
async function redescribeCards(read: Database['read'], accounts: PlannedAccount[], rules: Rules): Promise<Change[]> {
  const ids = accounts.flatMap(({ account, parts }) =>
    parts.filter(({ isCard }) => account.isCard && !isCard).map(({ id }) => id),
  )
  if (ids.length === 0) return []
  const describe = await createDescriber(() => true)
  const credits = await read((db) =>
    recordsWhere(db, sql`account_id IN ${among(ids)} AND direction = 'in' AND bank ->> 'kind' = 'income'`),
  )
  return credits.flatMap((before) => {
    if (!before.bank || before.bank.wording === 'income') return []
    const { kind, wording, category } = describe(bankRowOf(before, true))
    const bank = { ...before.bank, kind, wording, category: before.bank.category ?? category }
    return { before, after: withRules({ ...before, bank }, rules) }
  })
}
