import type { Amount } from '@va/contract/money'
import { truncate } from '@va/contract/text'
import { eq, sql } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database, Db } from '../db/database'
import { payeeKey } from '../payees/payees'
import { accountNameCharacters, accounts, listAccounts, type BankAccount } from './accounts'
import { changesUnder, isChange, revertChanges, storeChanges, type Change, type Undoable } from './changes'
import { findMergeOffers, merged, type MergeOffer } from './merging'
import { among, putRecords, records, recordsById } from './records'
import { readRules, rules, type Rule, type Rules } from './rules'
import { categoryKey } from '../../format/words'

/** What a rule is to say of a payee. A part that is absent stays as it is, and `null` takes it away. */
export type RuleChange = Pick<Rule, 'payee'> & Partial<Pick<Rule, 'name' | 'category' | 'kind'>>

export type UnknownPayee = { payee: string; currency: string; amount: Amount; count: number }

/** Accounts, rules, and what waits for the user's word. */
export type LedgerStore = {
  accounts: () => Promise<BankAccount[]>
  renameAccount: (id: string, name: string) => Promise<void>
  rules: () => Promise<Rule[]>
  /** How many records the payee has, and how many of them the rule would change. */
  reachOf: (rule: RuleChange) => Promise<{ all: number; changed: number }>
  /** For these payees' stored records and future ones. What the user set on a single record stays. */
  applyRules: (changes: RuleChange[]) => Promise<Undoable>
  /** Its bank rows go back to what they would be without it. */
  removeRule: (payee: string) => Promise<Undoable>
  /** Those whose spending has no category, the largest first. */
  unknownPayees: (limit: number) => Promise<UnknownPayee[]>
  mergeOffers: () => Promise<MergeOffer[]>
  merge: (offer: MergeOffer) => Promise<Undoable>
  /** The typed record is not offered again. */
  keepBoth: (offer: MergeOffer) => Promise<void>
}

export function ledgerStore({ read, write }: Database, now: Ports['now']): LedgerStore {
  const change = <Result>(work: (db: Db) => Promise<Result>): Promise<Result> => write(['records'], work)

  const applyRules: LedgerStore['applyRules'] = (wanted) =>
    change(async (db) => {
      const { before, after, ids, changes } = await planRules(db, wanted)
      await putRules(db, ids, after)
      const stored = await storeChanges(db, changes, now())
      const undo = (): Promise<void> =>
        change(async (db) => {
          const current = await readRules(db)
          await putRules(db, ids, before)
          await revertChanges(db, stored, now())
          // Rows may have been imported under the rule meanwhile.
          const later = await changesUnder(db, wanted, current, await readRules(db))
          await storeChanges(
            db,
            later.filter(({ before }) => before.bank),
            now(),
          )
        })
      return { count: stored.length, undo }
    })

  return {
    accounts: () => read(listAccounts),
    renameAccount: (id, name) =>
      change(async (db) => {
        const renamed = { name: truncate(name.trim(), accountNameCharacters), isRenamed: true }
        if (renamed.name) await db.update(accounts).set(renamed).where(eq(accounts.id, id))
      }),
    rules: async () => [...(await read(readRules)).values()],
    async reachOf(rule) {
      const { changes } = await read((db) => planRules(db, [rule]))
      return { all: changes.length, changed: changes.filter(isChange).length }
    },
    applyRules,
    removeRule: (payee) => applyRules([{ payee, name: null, category: null, kind: null }]),
    unknownPayees: (limit) => read((db) => findUnknownPayees(db, limit)),
    mergeOffers: () => read(findMergeOffers),
    merge: (offer) =>
      change(async (db) => {
        const stored = await recordsById(db, [offer.typed.id, offer.row.id])
        const [typed, row] = [stored.get(offer.typed.id), stored.get(offer.row.id)]
        if (!typed || !row || typed.rowKey) return { count: 0, undo: async () => {} }
        await db.delete(records).where(eq(records.id, row.id))
        const changes = await storeChanges(
          db,
          [{ before: typed, after: merged({ typed, row }, await readRules(db)) }],
          now(),
        )
        const undo = (): Promise<void> =>
          change(async (db) => {
            await revertChanges(db, changes, now())
            await putRecords(db, [row])
          })
        return { count: 1, undo }
      }),
    keepBoth: ({ typed }) =>
      change(async (db) => void (await db.update(records).set({ keptApart: true }).where(eq(records.id, typed.id)))),
  }
}

type RulePlan = { before: Rules; after: Rules; ids: string[]; changes: Change[] }

export async function planRules(db: Db, wanted: RuleChange[]): Promise<RulePlan> {
  const before = await readRules(db)
  const after = new Map(before)
  for (const { payee, ...parts } of wanted) {
    const id = payeeKey(payee)
    if (!id) continue
    // The name that the user asks for is the one that shows, even if it was itself renamed before.
    const target = parts.name ? after.get(payeeKey(parts.name)) : undefined
    if (target) after.set(target.id, { ...target, name: null })
    const was = after.get(id)
    const { name = was?.name, category = was?.category, kind = was?.kind } = parts
    after.set(id, { id, payee, name: name?.trim() || null, category: category?.trim() || null, kind: kind ?? null })
  }
  const ids = [...after.keys()].filter((id) => after.get(id) !== before.get(id))
  return { before, after, ids, changes: await changesUnder(db, wanted, before, after) }
}

export async function putRules(db: Db, ids: string[], all: Rules): Promise<void> {
  await db.delete(rules).where(sql`id IN ${among(ids)}`)
  const kept = ids.flatMap((id) => all.get(id) ?? []).filter(({ name, category, kind }) => name ?? category ?? kind)
  if (kept.length > 0) await db.insert(rules).values(kept)
}

async function findUnknownPayees(db: Db, limit: number): Promise<UnknownPayee[]> {
  const rows = await db.values<[string, string, Amount, number]>(sql`
    SELECT (SELECT ifnull(payee, title) FROM records WHERE seq = latest), currency, total, count FROM (
      SELECT max(seq) AS latest, currency, sum(amount) AS total, count(*) AS count FROM records INDEXED BY records_by_payee
      WHERE payee_key > '' AND kind = 'spending' AND category_key = ${categoryKey()}
      GROUP BY payee_key, currency ORDER BY total DESC LIMIT ${limit})
    ORDER BY total DESC`)
  return rows.map(([payee, currency, amount, count]) => ({ payee, currency, amount, count }))
}
