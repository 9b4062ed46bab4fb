import { directionOf } from '../cells/rowWords'
import { ranked } from '../tally'
import { balanceSteps } from './balanceSteps'
import { means, type Column } from './profileColumns'

const mostMarks = 24

const marksOf = (column: Column): string[] => [...new Set(column.cells.map((cell) => cell.toLowerCase()))]

function likeness(column: Column): number {
  const marks = marksOf(column)
  const isNamed = means(column, 'type') || (means(column, 'debit') && means(column, 'credit'))
  if (
    marks.length > mostMarks ||
    means(column, 'status') ||
    /card|method|mode|account|paid (with|by)/i.test(column.heading)
  )
    return 0
  const known = marks.filter((mark) => mark.length <= 24 && !/\d/.test(mark) && directionOf(mark))
  const share = known.length / marks.length
  const needed = isNamed ? 0.01 : means(column, 'payee', 'description', 'note', 'category') ? 1 : 0.5
  return share >= needed ? new Set(known.map(directionOf)).size + (isNamed ? share : 0.9 * share) : 0
}

/** Two short words, which may be "debit" and "credit" in a language that the word lists lack. */
function mayBeFlag(column: Column): boolean {
  const marks = marksOf(column)
  const isUnexplained = column.meanings.length === 0 || means(column, 'type')
  return (
    isUnexplained && column.cells.length > 2 && marks.length === 2 && marks.every((mark) => /^\D{1,12}$/.test(mark))
  )
}

/** The column that tells money out from money in: one of words or, for amounts with no sign, the balance or the category. */
export function chooseDirection(
  free: Column[],
  { amount, balance, category }: Partial<Record<'amount' | 'balance' | 'category', Column>>,
): Column | undefined {
  const worded = ranked(free, likeness).find(likeness)
  if (!amount || amount.figures.some((figure) => figure?.sign) || (worded && likeness(worded) > 2)) return worded
  const steps = balance ? balanceSteps(balance.values, [amount.values]) : []
  if (steps.includes('fell') && steps.includes('rose')) return balance
  const hasIncome = category && marksOf(category).some((mark) => directionOf(mark) === 'in')
  return worded ?? (hasIncome ? category : free.find(mayBeFlag))
}
