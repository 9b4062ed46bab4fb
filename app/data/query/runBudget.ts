import { monthRange, shiftDay, type Day, type DayRange } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { roundAmount } from '@va/contract/money'
import type { BudgetLine } from '@va/contract/query/findings'
import { unitAround, type Period } from '@va/contract/query/period'
import { alternativesOf } from '@va/contract/text'
import { listBudgets, type Budget } from '../ledger/budgets'
import { categoryKey } from '../../format/words'
import { countUnits, overlapOf, periodsIn } from './periods'
import { compile } from './select'
import type { Tally } from './tallies'
import { nothing, totalIn, totalsIn, type Run, type Total } from './totals'

/** With no period it is this month. "The last six months" ends today, but its last budget is for the whole month. */
export function budgetDays(period: Period, today: Day): DayRange {
  const { from = unitAround(period.to ?? today, 'month').from, to } = period
  const isSoFar = !to || (to === today && from.endsWith('-01'))
  return { from, to: isSoFar ? unitAround(from > today ? from : today, 'month').to : to }
}

/** A part of a month has its share of the month's budget. */
const monthsIn = (days: DayRange): number =>
  periodsIn(days, 'month', limits.rows)
    .map(monthRange)
    .reduce((sum, month) => sum + countUnits(overlapOf(month, days), 'day') / countUnits(month, 'day'), 0)

/** Rent goes on the 1st, so against an even pace every month would begin too fast. */
async function withUsualPace(line: BudgetLine, run: Run, currency: string): Promise<BudgetLine> {
  if (line.amount <= line.limit * line.elapsed) return line
  const last = unitAround(shiftDay(unitAround(run.today, 'month').from, -1), 'month')
  const { db, query, terms } = run
  // Only one sum is wanted, so it takes no groups, and other currencies only if they are converted.
  const whole = query.in
    ? { ...run, query: { in: query.in } }
    : { ...run, query: {}, terms: await compile(db, { currency }, terms) }
  const spentBy = async (to: Day): Promise<number> =>
    totalIn(await totalsIn(whole, overlapOf(last, { to })), currency).amount
  const byNow = await spentBy(shiftDay(last.from, Number(run.today.slice(8)) - 1))
  const usual = byNow / Math.max(await spentBy(last.to), byNow, line.limit)
  return usual > line.elapsed ? { ...line, usual } : line
}

/** Spending against the budgets, in each currency that has any. */
export async function runBudget(run: Run, days: DayRange): Promise<Total[]> {
  const { db, query, terms, today } = run
  const { by = 'category', category, top, sort } = query
  const excepted = alternativesOf(query.except).map((name) => categoryKey(name))
  const isAsked = (budget: Budget): boolean =>
    budget.currency === (query.in ?? query.currency ?? budget.currency) &&
    (budget.category
      ? !excepted.includes(categoryKey(budget.category)) &&
        categoryKey(budget.category) === categoryKey(category ?? budget.category)
      : !category && excepted.length === 0)
  const budgets = (await listBudgets(db)).filter(isAsked)

  function lineOf(
    label: string,
    monthly: number,
    { amount, count, refunds }: Tally,
    during: DayRange,
    currency: string,
  ): BudgetLine {
    const elapsed = countUnits(overlapOf(during, { to: today }), 'day') / countUnits(during, 'day')
    const limit = monthly * monthsIn(during)
    return {
      label,
      limit: Number.isInteger(limit) ? limit : roundAmount(limit, currency),
      amount,
      count,
      ...(refunds && { refunds }),
      elapsed,
    }
  }

  const thisMonth = unitAround(today, 'month')
  const isThisMonth = days.from === thisMonth.from && days.to === thisMonth.to
  const totals: Total[] = []
  for (const currency of new Set(budgets.map((budget) => budget.currency))) {
    const own = budgets.filter((budget) => budget.currency === currency)
    const overall = own.find((budget) => !budget.category)
    const categories = overall ? undefined : own.map((budget) => budget.category)
    const budgeted = await compile(db, { groups: categories && { by: 'category', labels: categories } }, terms)
    const counting = { ...run, terms: budgeted, query: { by, ...(query.in && { in: query.in }) } }
    const all = await totalsIn(counting, days)
    const total = totalIn(all, currency)
    const spent = (key: string): Tally => total.lines.find((line) => line.key === key) ?? nothing
    const monthly = overall?.amount ?? own.reduce((sum, { amount }) => sum + amount, 0)
    const lines =
      by === 'month'
        ? periodsIn(overlapOf(days, { to: days.from > today ? days.to : today }), by, limits.rows).map((month) =>
            lineOf(month, monthly, spent(month), overlapOf(monthRange(month), days), currency),
          )
        : own.flatMap((each) =>
            each.category ? lineOf(each.category, each.amount, spent(categoryKey(each.category)), days, currency) : [],
          )
    // The budgets nearest to their limit need the attention.
    if (by !== 'month' || top || sort === 'largest') lines.sort((a, b) => b.amount / b.limit - a.amount / a.limit)
    const leftOut = all.flatMap((each) => (each === total ? [] : { currency: each.currency, amount: each.amount }))
    const even = lineOf('', monthly, total, days, currency)
    const whole = overall && isThisMonth ? await withUsualPace(even, counting, currency) : even
    const daysLeft = countUnits(overlapOf(days, { from: today }), 'day')
    totals.push({
      ...total,
      ...days,
      categories,
      ...(leftOut.length > 0 && { leftOut }),
      budget: { whole, lines: lines.slice(0, top), daysLeft },
    })
  }
  return totals.sort((a, b) => b.count - a.count)
}
