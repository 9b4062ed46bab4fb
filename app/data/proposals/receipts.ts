import { batchesOf } from '@va/contract/lists'
import { type } from 'arktype'
import { eq } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'
import { budgetSchema, type Budget } from '../ledger/budgets'
import type { RuleChange } from '../ledger/ledgerStore'
import { EachField } from '../ledger/userRecord'
import type { ProposalLine } from './proposal'

/** What a proposal set and what it overwrote, for an Undo on any later day. */
export const receipts = sqliteTable('proposal_receipts', {
  id: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
})

export async function readReceipt<Receipt>(db: Db, id: string): Promise<Receipt | undefined> {
  const [row] = await db.select().from(receipts).where(eq(receipts.id, id))
  return row?.value as Receipt | undefined
}

export async function setReceipt<Receipt>(db: Db, id: string, value?: Receipt): Promise<undefined> {
  await db.delete(receipts).where(eq(receipts.id, id))
  if (value) await db.insert(receipts).values({ id, value })
}

export type BudgetReceipt = { set: Budget; before?: Budget }

/** A bank's rows follow their rules back. `typed` holds the category of each other record that changed. */
export type RuleReceipt = { line: ProposalLine; before: RuleChange[]; typed: [id: string, category: string | null][] }

const Category = EachField.required().get('category').or('null')

const OfBudget = type({ set: budgetSchema(), 'before?': budgetSchema() })

const OfRule = type({
  line: { '+': 'delete', shape: "'rule'", category: 'string', title: 'string', detail: 'string' },
  before: type({ '+': 'delete', payee: 'string', category: Category }).array(),
  typed: type(['string', Category]).array(),
})

/** A receipt from a backup. An Undo writes what it holds, so that is checked as a budget or a category is. */
export const ArrivingReceipt = type({
  '+': 'delete',
  id: 'string > 0',
  value: type('object').pipe((value): unknown => ('set' in value ? OfBudget : OfRule).assert(value)),
})

/** The device's own receipt stays, since it knows what was replaced here. */
export async function mergeReceipts(db: Db, list: (typeof receipts.$inferSelect)[]): Promise<void> {
  for (const some of batchesOf(list, 50)) await db.insert(receipts).values(some).onConflictDoNothing()
}
