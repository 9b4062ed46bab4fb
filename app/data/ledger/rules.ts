import { batchesOf } from '@va/contract/lists'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Db } from '../db/database'
import { payeeKey } from '../payees/payees'
import { directionOf, isMoney, payeeOf, setByUser, type FromBank, type MoneyKind, type UserRecord } from './userRecord'

export const rules = sqliteTable('rules', {
  /** The key of the payee that it is for. */
  id: text().primaryKey(),
  payee: text().notNull(),
  /** What to call that payee. */
  name: text(),
  category: text(),
  kind: text().$type<MoneyKind>(),
})
export type Rule = typeof rules.$inferSelect
export type Rules = Map<string, Rule>

export const readRules = async (db: Db): Promise<Rules> =>
  new Map((await db.select().from(rules).orderBy(rules.id)).map((rule) => [rule.id, rule]))

/** Adds the rules of payees that have none here, and gives their ids. */
export async function addRules(db: Db, list: Rule[]): Promise<string[]> {
  const ids: string[] = []
  for (const some of batchesOf(list, 1000))
    for (const { id } of await db.insert(rules).values(some).onConflictDoNothing().returning({ id: rules.id }))
      ids.push(id)
  return ids
}

/** The payee's rule and, where that renames it, the rules of the new name. A later one overrules an earlier one. */
export function rulesFor(payee: string, all: Rules): Rule[] {
  const found: Rule[] = []
  let rule = all.size > 0 ? all.get(payeeKey(payee)) : undefined
  while (rule && !found.includes(rule)) {
    found.push(rule)
    rule = rule.name ? all.get(payeeKey(rule.name)) : undefined
  }
  return found
}

/** The title of a bank row with no words. */
const untitled: Record<MoneyKind, string> = {
  spending: 'Spending',
  refund: 'Refund',
  income: 'Income',
  transfer: 'Transfer',
}

/** Doubtful words and a shop's name give way to the rent's pattern, and a doubtful shop to one small price each month. */
function toldCategory({ category, guessedCategory, isTentative, wording }: FromBank): string | undefined {
  const isRent = guessedCategory === 'Housing' && (isTentative ?? wording === 'trader')
  const isSubscription = guessedCategory === 'Subscriptions' && isTentative && category === 'Shopping'
  return isRent || isSubscription ? guessedCategory : (category ?? guessedCategory)
}

/** A money record's payee, kind and category are what the user set, or else a rule's, or else the bank row's. */
export function withRules(record: UserRecord, all: Rules): UserRecord {
  if (!isMoney(record.kind)) return record
  const { bank } = record
  const own = setByUser(record)
  const found = rulesFor(bank && !own.includes('payee') ? bank.payee : payeeOf(record), all).reverse()
  const name = found.find((rule) => rule.name)?.name
  // A rule that makes a flatmate's payments refunds says nothing of what the user pays them.
  const ruledKind = found.find(
    ({ kind }) => kind && (kind === 'transfer' || directionOf({ kind }) === directionOf(record)),
  )?.kind
  const bankKind = bank?.guessedKind ?? bank?.relatedAs ?? bank?.kind

  const payee = own.includes('payee') ? record.payee : (name ?? bank?.payee ?? record.payee) || undefined
  const kind = own.includes('kind') ? record.kind : (ruledKind ?? bankKind ?? record.kind)
  const isSpent = kind === 'spending' || kind === 'refund'
  const told = bank && toldCategory(bank)
  const bankCategory = isSpent || (kind === 'income' && bank?.isStated) ? told : undefined
  const ruledCategory = kind === 'transfer' ? undefined : found.find((rule) => rule.category)?.category
  return {
    ...record,
    kind,
    payee,
    title: own.includes('title') ? record.title : (payee ?? (bank ? untitled[kind] : record.title)),
    category: own.includes('category') ? record.category : (ruledCategory ?? (bank ? bankCategory : record.category)),
  }
}
