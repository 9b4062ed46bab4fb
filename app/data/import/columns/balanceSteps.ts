import { ranked } from '../tally'

/** How a balance moved at a row, where it moved by exactly that row's amount. */
export type Step = 'fell' | 'rose' | undefined

/** Takes a column for a running balance, oldest row first or newest, and says where the amounts bear that out. */
export function balanceSteps(balances: number[], amounts: number[][]): Step[] {
  const stepsAfter = (earlier: number): Step[] =>
    balances.map((balance, row) => {
      const change = balance - (balances[row + earlier] ?? Number.NaN)
      if (!change || !amounts.some((values) => values[row] === change || values[row] === -change)) return undefined
      return change < 0 ? 'fell' : 'rose'
    })
  return ranked([stepsAfter(-1), stepsAfter(1)], (steps) => steps.filter(Boolean).length)[0] ?? []
}
