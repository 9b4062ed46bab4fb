import { balanceSteps } from './balanceSteps'
import { means, type Column } from './profileColumns'

const proofs = (balance: Column, ...amounts: Column[]): number =>
  balanceSteps(
    balance.values,
    amounts.map(({ values }) => values),
  ).filter(Boolean).length

/** A column is a balance if it says so, or if it mostly moves from row to row by another column's amount. */
export function isBalance(column: Column, numeric: Column[]): boolean {
  if (means(column, 'balance')) return true
  // By chance, an amount too can move by what the balance is.
  const amounts = numeric.filter(
    (other) => other !== column && !means(other, 'balance') && proofs(column, other) > proofs(other, column),
  )
  const needed = means(column, 'amount', 'debit', 'credit') ? 3 : 1
  return proofs(column, ...amounts) >= Math.max(needed, (column.figures.filter(Boolean).length - 1) / 2)
}
