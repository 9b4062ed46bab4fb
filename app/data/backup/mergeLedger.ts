import { max } from 'drizzle-orm'
import type { Db } from '../db/database'
import { inSlices } from '../files/files'
import { readPatterns, tellingBeyond } from '../import/patterns'
import { inOwnAccount, placeLedger, type PlacedLedger } from '../import/placeLedger'
import { ownNamesOf } from '../import/placeStatement'
import { recordsAround, widened } from '../import/plan'
import { joinAccount, listAccounts, putAccounts } from '../ledger/accounts'
import { budgets, listBudgets } from '../ledger/budgets'
import { changesUnder, isChange, storeChanges, type Change } from '../ledger/changes'
import { putRules } from '../ledger/ledgerStore'
import { combined, matchTyped, merged, type EditedField, type MergeOffer } from '../ledger/merging'
import { deleteRecords, putRecords, records, recordsById, replaceRecords } from '../ledger/records'
import { addRules, readRules, withRules, type Rule, type Rules } from '../ledger/rules'
import { isWithin, periodOf, type Pairs } from '../ledger/sameRow'
import { putTombstones } from '../ledger/tombstones'
import { relateRows, returnDays } from '../ledger/transfers'
import { isMoney, settableFields, type UserRecord } from '../ledger/userRecord'
import { facts, findFact, listFacts } from '../sharing/facts'
import type { History } from './history'
import type { Backup } from './readBackup'
import { fieldOfPart, trackedAccount, trackedBudget, trackedFact, trackedRecord, trackedRule } from './tracked'

type Counts = Record<'records' | 'accounts' | 'rules' | 'budgets' | 'facts', number> & Pick<PlacedLedger, 'ownLapsed'>

const isEdited = ({ createdAt, updatedAt }: UserRecord): boolean => createdAt !== updatedAt

/** Merges a backup's ledger into this one, and says how many of each thing it added or changed. It deletes none. */
export async function mergeLedger(db: Db, backup: Backup, history: History): Promise<Counts> {
  const hadAccounts = (await listAccounts(db)).length > 0
  const placed = await placeLedger(db, backup)
  const { joined, renamed } = await mergeAccounts(db, backup, placed, history)
  const rulesBefore = await readRules(db)
  const newRules = await mergeRules(db, backup.rules, rulesBefore, history)
  const rules = await readRules(db)

  // Where the backup has merged a typed record with a bank's row that are still two here, the offer to merge them stands.
  const mergedThere = backup.records.filter((each) => each.bank?.mergedId && placed.pairs.get(each)?.id !== each.id)
  const stillTyped = await recordsById(
    db,
    mergedThere.map(({ id }) => id),
  )
  const added: UserRecord[] = []
  const changes = new Map<string, Change>()
  // The backup's turns read its own versions, so one that differs from those is dated after them all.
  const lastThere = backup.records.reduce((last, { updatedAt }) => Math.max(last, Date.parse(updatedAt)), 0)
  const afterBackup = new Date(lastThere + 1).toISOString()
  const redated: UserRecord[] = []
  await inSlices(backup.records, (record) => {
    const [theirs, before] = [inOwnAccount(record, placed), placed.pairs.get(record)]
    if (!before) {
      if (placed.lapsed.has(record)) return
      history.adopt(trackedRecord, theirs)
      added.push(theirs.bank && rulesBefore.size > 0 ? withRules(theirs, rules) : theirs)
      return
    }
    const accountId = joined.get(before.accountId) ?? before.accountId
    const after = mergeRecord(changes.get(before.id)?.after ?? { ...before, accountId }, theirs, rules, history)
    if (after.bank && stillTyped.has(theirs.id)) after.bank.mergedId = before.bank?.mergedId
    const differs = after.id === theirs.id && settableFields.some((field) => after[field] !== theirs[field])
    if (isChange({ before, after }))
      changes.set(before.id, { before, after: { ...after, updatedAt: differs ? afterBackup : theirs.updatedAt } })
    // A total has no version of each record that it covers.
    else if (differs && isMoney(before.kind) && isEdited(before) && before.updatedAt < afterBackup)
      redated.push({ ...before, updatedAt: afterBackup })
  })

  // Sharing notices a change by its date. The backup's own date is kept where it will do, so that its buttons still send.
  const [latest] = await db.select({ at: max(records.updatedAt) }).from(records)
  const isLatest = ({ after }: Change): boolean => after.updatedAt > (latest?.at ?? '')
  const changed = [...changes.values()]
  const madeAt = new Date(backup.createdAt)
  await replaceRecords(db, [...redated, ...changed.filter(isLatest).map(({ after }) => after)])
  await storeChanges(
    db,
    changed.filter((change) => !isLatest(change)),
    madeAt,
  )
  await storeChanges(db, await changesUnder(db, newRules, rulesBefore, rules), madeAt)
  const twice = await typedAndImported(db, added, backup, placed)
  const count = changed.length + (await putRecords(db, added))
  await mergeTyped(db, twice, rules, madeAt)
  if (hadAccounts) await readTogether(db, added, rules, madeAt)
  return {
    records: count,
    ownLapsed: placed.ownLapsed,
    accounts: renamed,
    rules: newRules.length,
    budgets: await restoreBudgets(db, backup, history),
    facts: await restoreFacts(db, backup, history),
  }
}

/** The payments that were typed on one device only, and imported on the other only. */
async function typedAndImported(
  db: Db,
  added: UserRecord[],
  backup: Backup,
  { pairs }: PlacedLedger,
): Promise<MergeOffer[]> {
  const theirs = added.filter(({ kind }) => isMoney(kind))
  const inBackup = new Set([...pairs.values(), ...backup.records].map(({ id }) => id))
  const ours = (await recordsAround(db, periodOf(theirs))).filter(({ id }) => !inBackup.has(id))
  if (ours.length === 0) return []
  const match = (rows: UserRecord[], typed: UserRecord[]): Promise<Pairs> =>
    matchTyped(
      rows.filter(({ bank }) => bank && !bank.mergedId),
      typed.filter(({ keptApart }) => !keptApart),
    )
  return [...(await match(theirs, ours)), ...(await match(ours, theirs))].map(([row, typed]) => ({ row, typed }))
}

async function mergeTyped(db: Db, offers: MergeOffer[], rules: Rules, now: Date): Promise<void> {
  if (offers.length === 0) return
  const changes = offers.map((offer) => ({ before: offer.typed, after: merged(offer, rules) }))
  const rowIds = offers.map(({ row }) => row.id)
  await deleteRecords(db, rowIds)
  await storeChanges(db, changes, now)
}

/** Each device may have had one side of a transfer, or a purchase without its refund. */
async function readTogether(db: Db, added: UserRecord[], rules: Rules, now: Date): Promise<void> {
  const period = periodOf(added.filter(({ bank }) => bank))
  if (!period) return
  const [accounts, reach] = [await listAccounts(db), widened(period, returnDays)]
  const near = await recordsAround(db, period)
  const related = new Map([...(await relateRows(near, accounts, rules))].filter(([{ date }]) => isWithin(date, reach)))
  await storeChanges(
    db,
    [...related].map(([before, after]) => ({ before, after })),
    now,
  )
  const all = [...near.map((row) => related.get(row) ?? row), ...(await tellingBeyond(db, near, added))]
  await storeChanges(db, await readPatterns(all, ownNamesOf(accounts), rules), now)
}

function mergeRecord(ours: UserRecord, theirs: UserRecord, rules: Rules, history: History): UserRecord {
  // This also orders copies that came by an export or an older backup, and so share no stamp.
  const isOnlyOneEdited =
    ours.id === theirs.id && ours.createdAt === theirs.createdAt && isEdited(ours) !== isEdited(theirs)
  const known = isOnlyOneEdited ? (isEdited(ours) ? 'ours' : 'theirs') : undefined
  const { takesTheirs, clashes, settleOn } = history.compare(trackedRecord, ours, theirs, known)
  const takes = (part: EditedField): boolean =>
    // A repeating plan that was ticked on both sides is done up to the later day.
    part === 'done' && clashes.includes(part)
      ? String(theirs.done) > String(ours.done)
      : takesTheirs(fieldOfPart.get(part) ?? part)
  const both = combined(ours, theirs, rules, takes)
  settleOn(both)
  return both
}

/** `joined` says which account each one became a part of. */
async function mergeAccounts(
  db: Db,
  backup: Backup,
  placed: PlacedLedger,
  history: History,
): Promise<{ joined: Map<string | undefined, string>; renamed: number }> {
  const joined = new Map<string | undefined, string>()
  let renamed = 0
  for (const theirs of backup.accounts) {
    const { account: planned = theirs, parts: [ours, ...others] = [] } = placed.accounts.get(theirs.id) ?? {}
    const merging = ours && history.compare(trackedAccount, ours, theirs)
    const { name, isRenamed } = merging?.takesTheirs('name') ? theirs : (ours ?? planned)
    const account = { ...planned, name, isRenamed }
    if (merging) merging.settleOn(account)
    else history.adopt(trackedAccount, account)
    if (ours && ours.name !== name) renamed++
    await putAccounts(db, [account])
    for (const part of others) {
      await joinAccount(db, part, account.id)
      joined.set(part.id, account.id)
    }
  }
  await putTombstones(db, placed.tombstones)
  return { joined, renamed }
}

/** Gives the rules that were added or changed. */
async function mergeRules(db: Db, list: Rule[], own: Rules, history: History): Promise<Rule[]> {
  const added = list.filter(({ id }) => !own.has(id))
  const changed: Rules = new Map()
  for (const theirs of list) {
    const ours = own.get(theirs.id)
    if (!ours) {
      history.adopt(trackedRule, theirs)
      continue
    }
    const { takesTheirs, settleOn } = history.compare(trackedRule, ours, theirs)
    const taken = (['name', 'category', 'kind'] as const).filter(takesTheirs)
    const both = { ...ours, ...Object.fromEntries(taken.map((field) => [field, theirs[field]])) }
    settleOn(both)
    if (taken.length > 0) changed.set(ours.id, both)
  }
  await addRules(db, added)
  await putRules(db, [...changed.keys()], changed)
  return [...added, ...changed.values()]
}

async function restoreBudgets(db: Db, backup: Backup, history: History): Promise<number> {
  const list = history.choose(trackedBudget, await listBudgets(db), backup.budgets)
  for (const set of list) await db.insert(budgets).values(set).onConflictDoUpdate({ target: budgets.id, set })
  return list.length
}

/** Words that are here already are not added as a second fact. */
async function restoreFacts(db: Db, backup: Backup, history: History): Promise<number> {
  const own = await listFacts(db)
  const distinct = backup.facts.filter((fact) => own.some(({ id }) => id === fact.id) || !findFact(own, fact.text))
  const list = history.choose(trackedFact, own, distinct)
  for (const set of list) await db.insert(facts).values(set).onConflictDoUpdate({ target: facts.id, set })
  return list.length
}
