import { isNonZero } from '../cells/readFigure'
import { balanceSteps } from './balanceSteps'
import type { ChosenColumns } from './chooseColumns'
import { means, type Column } from './profileColumns'

/** A column of fees that may come on top. Where the balance moves by the amount alone, they are within it. */
export function findFees(all: Column[], { amount, balance }: ChosenColumns): Column | undefined {
  const steps = amount && balance ? balanceSteps(balance.values, [amount.values]) : []
  return all.find((column) => {
    const charged = column.figures.flatMap((figure, row) => (isNonZero(figure) ? row : []))
    const isFee = means(column, 'fee') && column !== amount && !/after|incl/i.test(column.heading)
    return isFee && charged.length > 0 && !charged.some((row) => steps[row])
  })
}
