import { groupBy } from '@va/contract/lists'
import { type } from 'arktype'
import type { Db } from '../db/database'
import { listAccounts, unusedName, type BankAccount } from '../ledger/accounts'
import { compareWith, recognised, type Comparison } from '../ledger/recogniseAccount'
import { recordsById } from '../ledger/records'
import { findLapsed, matchEarlier, periodOf, type Pairs } from '../ledger/sameRow'
import type { Tombstone } from '../ledger/tombstones'
import { EachField, MoneyKind, setByUser, type UserRecord } from '../ledger/userRecord'
import { recordsAround, type PlannedAccount } from './plan'
import { purchaseKeys } from './readStatement'
import { dateOrders } from './sheet/cells'

// Another device's ledger arrives in a backup or an export. Either is a file from anywhere, so these check it.

const Habits = type({
  dateOrder: type.enumerated(...dateOrders),
  decimalMark: "'.' | ','",
  currency: /^[A-Z]{3}$/,
  outflow: { sign: "'-' | '' | '+'", 'marks?': 'string[]' },
  headings: 'string[]',
  'holders?': 'string[]',
  columns: 'Record<string, number.integer | null>',
})

export const ArrivingAccount = type({
  '+': 'delete',
  id: '0 < string <= 200',
  name: '0 < string <= 200',
  number: 'string <= 100 | null',
  currency: /^[A-Z]{3}$/,
  isCard: 'boolean',
  isRenamed: 'boolean',
  bankName: 'string | null',
  habits: type('unknown').pipe((habits): object | null => (Habits.allows(habits) ? habits : null)),
})

export const ArrivingRule = type({
  '+': 'delete',
  id: 'string > 0',
  payee: 'string',
  name: EachField.get('title').or('null'),
  category: EachField.required().get('category').or('null'),
  kind: MoneyKind.or('null'),
})

export const ArrivingTombstone = type({
  '+': 'delete',
  accountId: 'string <= 200',
  salt: 'string <= 100',
  id: 'string <= 100',
})

type Ledger = { accounts: BankAccount[]; records: UserRecord[]; tombstones: Tombstone[] }

export type PlacedLedger = {
  /** By the id that each has in the file. */
  accounts: Map<string, PlannedAccount>
  /** The arriving records that the device has already. */
  pairs: Pairs
  /** The arriving holds that the device's later rows show were never paid. One that the user edited is not among them. */
  lapsed: Set<UserRecord>
  /** The same among the device's own holds, by the arriving rows. */
  ownLapsed: UserRecord[]
  tombstones: Tombstone[]
}

/** Recognises another ledger's accounts and records here, as those of a bank's file are. */
export async function placeLedger(db: Db, ledger: Ledger): Promise<PlacedLedger> {
  const own = await listAccounts(db)
  const imported = ledger.records.filter(({ rowKey, importKey }) => rowKey ?? importKey)
  const stored = await recordsAround(db, periodOf(imported))
  const rowsOf = (list: UserRecord[]): UserRecord[] => list.filter(({ rowKey }) => rowKey)
  const [theirRows, ourRows] = [imported, stored].map((list) => groupBy(rowsOf(list), ({ accountId }) => accountId))

  const pairs: Pairs = new Map()
  const accounts: PlacedLedger['accounts'] = new Map()
  const lapsed = new Set<UserRecord>()
  const ownLapsed: UserRecord[] = []
  const named = [...own]
  const theirIds = new Set(ledger.accounts.map(({ id }) => id))
  for (const theirs of ledger.accounts) {
    const comparisons: Comparison[] = []
    // What the other device holds as two accounts stays two.
    for (const account of own.filter(({ id }) => id === theirs.id || !theirIds.has(id)))
      comparisons.push(
        await compareWith({ account, rows: ourRows?.get(account.id) ?? [] }, theirs, theirRows?.get(theirs.id) ?? []),
      )
    const found = recognised(
      comparisons.map((each) => (each.account.id === theirs.id ? { ...each, evidence: 'number' } : each)),
    )
    for (const each of found) {
      each.pairs.forEach((row, arriving) => pairs.set(arriving, row))
      for (const { fee, whole } of each.splits.arriving) if (setByUser(fee).length === 0) pairs.set(fee, whole)
      const [arriving = [], later = []] = [theirRows?.get(theirs.id), ourRows?.get(each.account.id)]
      for (const held of findLapsed(arriving, later, new Set(each.pairs.keys())))
        if (setByUser(held).length === 0) lapsed.add(held)
      for (const held of findLapsed(later, arriving, new Set(each.pairs.values())))
        if (setByUser(held).length === 0) ownLapsed.push(held)
    }
    const ours = found[0]?.account
    const account = ours
      ? {
          ...ours,
          number: ours.number ?? theirs.number,
          ...(theirs.isRenamed && !ours.isRenamed && { name: theirs.name, isRenamed: true }),
        }
      : { ...theirs, name: unusedName(theirs.name, named) }
    named.push(account)
    accounts.set(theirs.id, { account, parts: found.map((each) => each.account), evidence: found[0]?.evidence })
  }

  const byId = await recordsById(
    db,
    ledger.records.map(({ id }) => id),
  )
  const byImportKey = new Map(stored.map((record) => [record.importKey, record]))
  for (const record of ledger.records) {
    const same = pairs.get(record) ?? byId.get(record.id) ?? (record.importKey && byImportKey.get(record.importKey))
    if (same) pairs.set(record, same)
  }

  // One side may have imported a file without an account, and the other with one.
  const paired = new Set([...pairs.values()].map(({ id }) => id))
  const [theirRest, ourRest] = [
    imported.filter((record) => !pairs.has(record)),
    stored.filter(({ id }) => !paired.has(id)),
  ]
  const earlierOf = (list: UserRecord[]): UserRecord[] => list.filter(({ rowKey, importKey }) => importKey && !rowKey)
  const match = (rows: UserRecord[], earlier: UserRecord[]): Promise<Pairs> => {
    const keysOf = purchaseKeys()
    return matchEarlier(rowsOf(rows), earlierOf(earlier), (row) => keysOf(row, (row.bankText ?? '').split(' · ')))
  }
  for (const [row, earlier] of await match(theirRest, ourRest)) pairs.set(row, earlier)
  for (const [row, earlier] of await match(ourRest, theirRest)) pairs.set(earlier, row)
  const tombstones = ledger.tombstones.map((each) => ({
    ...each,
    accountId: accounts.get(each.accountId)?.account.id ?? '',
  }))
  return { accounts, pairs, lapsed, ownLapsed: ownLapsed.filter(({ id }) => !paired.has(id)), tombstones }
}

export function inOwnAccount(record: UserRecord, { accounts }: PlacedLedger): UserRecord {
  const accountId = record.accountId && accounts.get(record.accountId)?.account.id
  return accountId === record.accountId ? record : { ...record, accountId }
}
