import { roughValue, type Figure } from '../cells/readFigure'
import { ranked } from '../tally'

/** How a balance moved at a row, where it moved by exactly that row's amount. */
export type Step = 'fell' | 'rose' | undefined

type Figures = (Figure | undefined)[]

/** Takes a column for a running balance, oldest row first or newest, and says where the amounts bear that out. */
export function balanceSteps(balances: Figures, amounts: Figures[]): Step[] {
  const values = balances.map((figure) => (figure ? roughValue(figure) : Number.NaN))
  const sizes = amounts.map((figures) => figures.map((figure) => figure && Math.abs(roughValue(figure))))
  const stepsAfter = (earlier: number): Step[] =>
    values.map((value, row) => {
      const change = value - (values[row + earlier] ?? Number.NaN)
      if (!change || !sizes.some((size) => size[row] === Math.abs(change))) return undefined
      return change < 0 ? 'fell' : 'rose'
    })
  return ranked([stepsAfter(-1), stepsAfter(1)], (steps) => steps.filter(Boolean).length)[0] ?? []
}
