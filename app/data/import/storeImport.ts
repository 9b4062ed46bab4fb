import { sql } from 'drizzle-orm'
import type { Database, Db } from '../db/database'
import { joinAccount, listAccounts, putAccounts, removeIfUnused } from '../ledger/accounts'
import { revertChanges, storeChanges, type Change } from '../ledger/changes'
import { isLikeness } from '../ledger/likeness'
import { unmerged } from '../ledger/merging'
import { among, deleteRecords, putRecords, recordsRevision, recordsWhere } from '../ledger/records'
import { addRules, rules } from '../ledger/rules'
import { leaveTombstones, putTombstones, removeTombstones, tombstoneFinder, type Tombstone } from '../ledger/tombstones'
import type { UserRecord } from '../ledger/userRecord'
import type { PlannedAccount } from './plan'
import { previewImport, type ImportContext, type Preview } from './previewImport'

export type Imported = {
  count: number
  /** How many of its records the user has edited since. Undo would lose those edits. */
  countEdited: () => Promise<number>
  undo: () => Promise<void>
}

/** What Undo needs, and no more, since it stays in memory. */
type Stored = {
  count: number
  ids: string[]
  /** Those added to an account that was here before, which could come to hold their tombstones. */
  inKnownAccounts: UserRecord[]
  changes: Change[]
  lapsed: UserRecord[]
  accounts: PlannedAccount[]
  unjoin: ((db: Db) => Promise<void>)[]
  ruleIds: string[]
  left: Tombstone[]
  lifted: Tombstone[]
  /** The time of the latest change to any record. */
  asOf: string
}

/** Stores a preview in one transaction. `onProgress` hears the part that is done, from 0 to 1. */
export async function storeImport(
  preview: Preview,
  context: ImportContext,
  onProgress?: (done: number) => void,
): Promise<Imported> {
  const { stores, ports } = context
  const { plan, edits } = preview
  const stored = await stores.database.write(['records'], async (db) =>
    (await recordsRevision(db)) === plan.revision ? store(db, preview, ports.now(), onProgress) : undefined,
  )
  if (stored) return undoable(stores.database, stored, ports.now)
  // A row that was put back may be among those stored meanwhile.
  const still = Object.entries(edits).map(([row, edit]) => [row, { ...edit, isTaken: edit.isTaken && undefined }])
  return storeImport(await previewImport(await plan.again(), Object.fromEntries(still)), context, onProgress)
}

async function store(
  db: Db,
  { plan, lines, changes: others }: Preview,
  now: Date,
  onProgress?: (done: number) => void,
): Promise<Stored> {
  const { accounts } = plan
  const taken = lines.filter(({ skip }) => !skip)
  const lapsed = [...(plan.lapsed ?? []), ...taken.flatMap(({ absorbs }) => absorbs ?? [])]
  const added = taken.flatMap(({ record, replaces }) => (replaces ? [] : record))
  const replacing = taken.flatMap(({ record, replaces }) => (replaces ? { before: replaces, after: record } : []))

  await putAccounts(
    db,
    accounts.map(({ account }) => account),
  )
  if (lapsed.length > 0)
    await deleteRecords(
      db,
      lapsed.map(({ id }) => id),
    )
  const unjoin: Stored['unjoin'] = []
  for (const { account, parts } of accounts)
    for (const part of parts.slice(1)) unjoin.push(await joinAccount(db, part, account.id))
  const changes = await storeChanges(db, [...others, ...replacing], now)
  const count = replacing.length + (await putRecords(db, added, onProgress))

  // A deleted hold's payment takes its place, so that no later one is mistaken for it.
  const cleared = lines.filter(
    ({ skip, record, tombstones }) =>
      skip === 'deleted' && !record.bank?.isPending && tombstones?.every(({ id }) => isLikeness(id)),
  )
  const leftOut = [...lines.filter(({ skip }) => skip === 'left_out'), ...cleared].map(({ record }) => record)
  const lifted = [...taken, ...cleared].flatMap(({ tombstones }) => tombstones ?? [])
  await removeTombstones(db, lifted)
  const known = new Set<string | undefined>(accounts.flatMap(({ parts }) => parts[0]?.id ?? []))
  return {
    count,
    ids: added.map(({ id }) => id),
    inKnownAccounts: added.filter(({ accountId }) => known.has(accountId)),
    changes,
    lapsed,
    accounts,
    unjoin,
    lifted,
    left: [...(await leaveTombstones(db, leftOut)), ...(await putTombstones(db, plan.carried?.tombstones ?? []))],
    ruleIds: await addRules(db, plan.carried?.rules ?? []),
    asOf: (await db.get<[string]>(sql`SELECT ifnull(max(updated_at), '') FROM records`))[0],
  }
}

function undoable(database: Database, stored: Stored, now: () => Date): Imported {
  const edited = sql`SELECT count(*) FROM records
    WHERE updated_at > ${stored.asOf} AND ifnull(user_set, iif(bank IS NULL, '', '[]')) <> '[]' AND +id IN`
  return {
    count: stored.count,
    countEdited: async () => (await database.read((db) => db.get<[number]>(sql`${edited} ${among(stored.ids)}`)))[0],
    async undo() {
      await database.erase(['records'], (db) => takeBack(db, stored, now()))
      // If the disk is too full for it, the next deletion scrubs again.
      database.scrub().catch(() => {})
    },
  }
}

async function takeBack(db: Db, stored: Stored, now: Date): Promise<void> {
  await deleteRecords(db, stored.ids)
  await db.delete(rules).where(sql`id IN ${among(stored.ruleIds)}`)
  await revertChanges(db, stored.changes, now)
  const mergedSince = await recordsWhere(db, sql`bank ->> 'mergedId' IN ${among(stored.ids)}`)
  await storeChanges(
    db,
    mergedSince.map((before) => ({ before, after: unmerged(before) })),
    now,
  )

  const current = new Map((await listAccounts(db)).map((account) => [account.id, account]))
  // All records were deleted meanwhile, and nothing of them may come back.
  if (current.size === 0) return
  const findTombstones = await tombstoneFinder(db)
  for (const {
    account,
    parts: [before],
  } of stored.accounts) {
    const find = findTombstones(account.id)
    if (find)
      await removeTombstones(
        db,
        stored.inKnownAccounts.flatMap((row) => find.same(row)),
      )
    const { name, isRenamed } = current.get(account.id) ?? account
    if (before) await putAccounts(db, [isRenamed ? { ...before, name, isRenamed } : before])
  }
  await removeTombstones(db, stored.left)
  for (const unjoin of stored.unjoin) await unjoin(db)
  await putTombstones(db, stored.lifted)
  await putRecords(db, stored.lapsed)
  await removeIfUnused(
    db,
    stored.accounts.flatMap(({ account, parts }) => (parts.length > 0 ? [] : account.id)),
  )
}
