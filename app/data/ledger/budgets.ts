import { limits } from '@va/contract/limits'
import { largestAmountOf, type Amount } from '@va/contract/money'
import { textUpTo } from '@va/contract/schemas'
import type { Out, Type } from 'arktype'
import { eq, sql } from 'drizzle-orm'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Ports } from '../../ports'
import type { Database, Db } from '../db/database'
import { EachField, Instant } from './userRecord'
import { categoryKey } from '../../format/words'

export const budgets = sqliteTable('budgets', {
  id: text().primaryKey(),
  category: text().notNull(),
  currency: text().notNull(),
  amount: integer().$type<Amount>().notNull(),
  updatedAt: text('updated_at').notNull(),
})

/** The most to spend in a calendar month on one category or, where that is empty, on everything. */
export type Budget = typeof budgets.$inferSelect
export type BudgetFields = Pick<Budget, 'category' | 'currency' | 'amount'>

/** A category has one budget in each currency, on every device. */
export const budgetId = ({ category, currency }: Omit<BudgetFields, 'amount'>): string =>
  `${currency} ${category.trim() && categoryKey(category)}`

/** A function, because Home reads budgets before arktype is loaded. */
export const budgetSchema = (): Type<(In: Omit<Budget, 'id' | 'amount'> & { amount: number }) => Out<Budget>> =>
  EachField.pick('amount', 'currency')
    .required()
    .merge({ category: textUpTo(limits.recordCategoryCharacters), updatedAt: Instant })
    .narrow(({ amount, currency }) => amount <= largestAmountOf(currency))
    .pipe(({ category, currency, amount, updatedAt }): Budget => ({
      id: budgetId({ category, currency }),
      category,
      currency,
      amount,
      updatedAt,
    }))

export const listBudgets = (db: Db): Promise<Budget[]> => db.select().from(budgets).orderBy(budgets.id)

/** Of two for one category, the one that was changed later stays. Gives how many were stored. */
export async function mergeBudgets(db: Db, list: Budget[]): Promise<number> {
  let stored = 0
  for (const budget of list) {
    const rows = await db
      .insert(budgets)
      .values(budget)
      .onConflictDoUpdate({ target: budgets.id, set: budget, setWhere: sql`updated_at < excluded.updated_at` })
      .returning()
    stored += rows.length
  }
  return stored
}

export type BudgetStore = {
  list: () => Promise<Budget[]>
  /** Sets a category's budget. `replacing` is the one that was being edited, which may have been of another category. */
  save: (fields: BudgetFields, replacing?: string) => Promise<void>
  /** Gives a function that puts it back. */
  remove: (id: string) => Promise<() => Promise<unknown>>
}

export function budgetStore({ read, write, erase }: Database, now: Ports['now']): BudgetStore {
  let schema: ReturnType<typeof budgetSchema> | undefined
  return {
    list: () => read(listBudgets),
    save: (fields, replacing = '') =>
      write(['records'], async (db) => {
        schema ??= budgetSchema()
        const budget = schema.assert({
          ...fields,
          category: fields.category.trim(),
          updatedAt: now().toISOString(),
        })
        await db.delete(budgets).where(sql`id IN ${[budget.id, replacing]}`)
        await mergeBudgets(db, [budget])
      }),
    async remove(id) {
      const removed = await erase(['records'], (db) => db.delete(budgets).where(eq(budgets.id, id)).returning())
      return () => write(['records'], (db) => mergeBudgets(db, removed))
    },
  }
}
