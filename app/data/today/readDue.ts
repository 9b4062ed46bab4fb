import { dayOf, shiftDay, type Day } from '@va/contract/day'
import { dueFrom, isDoneOn } from '@va/contract/plan'
import type { BudgetLine } from '@va/contract/query/findings'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { budgetId, listBudgets } from '../ledger/budgets'
import { recordsWhere } from '../ledger/records'
import type { UserRecord } from '../ledger/userRecord'
import { runQuery } from '../query/runQuery'
import type { Total } from '../query/totals'

export type DuePlan = { plan: UserRecord; day: Day; isDone: boolean }

/** An older plan that was never ticked is left to Records. */
const overdueDays = 7

/** What is overdue, due today or due tomorrow. One that was ticked today stays, so that the tick can be taken back. */
export async function duePlans(db: Db, today: Day): Promise<DuePlan[]> {
  const tomorrow = shiftDay(today, 1)
  const plans = await recordsWhere(
    db,
    sql`kind = 'plan' AND date <= ${tomorrow} AND (date >= ${shiftDay(today, -overdueDays)} OR repeat NOTNULL)`,
  )
  return plans.flatMap((plan) => {
    const { date, repeat, updatedAt } = plan
    const day = repeat ? dueFrom({ date, repeat }, today) : date
    if (!day || day > tomorrow) return []
    const isDone = isDoneOn(plan, day)
    return isDone && dayOf(new Date(updatedAt)) < today ? [] : { plan, day, isDone }
  })
}

/** This month's spending against each budget that the user has set. */
export async function budgetLines(db: Db, today: Day): Promise<{ line: BudgetLine; currency: string }[]> {
  const budgets = await listBudgets(db)
  const set = new Set(budgets.map(({ id }) => id))
  // Naming each currency spares summing those that have no budget.
  const totals: Total[] = []
  for (const currency of new Set(budgets.map((budget) => budget.currency)))
    totals.push(...(await runQuery(db, { source: 'spending', budget: true, currency }, today)).totals)
  return totals.flatMap(({ budget, currency }) =>
    (budget ? [budget.whole, ...budget.lines] : [])
      .filter(({ label }) => set.has(budgetId({ category: label, currency })))
      .map((line) => ({ line, currency })),
  )
}
