import { inSlices } from '../../files/files'
import { ranked, shareOf } from '../tally'
import {
  cellAt,
  isBlank,
  isDate,
  readBareDate,
  readDate,
  readFigure,
  roughValue,
  shapeOf,
  withoutTime,
  type DateReadings,
  type Figure,
  type SheetRow,
} from './cells'
import { meaningsOf, type Meaning } from './vocabulary'

/** A column as a sample of its rows shows it. The lists run side by side, in the file's order. */
export type Column = {
  index: number
  heading: string
  meanings: Meaning[]
  holds: 'dates' | 'figures' | 'text' | 'nothing'
  cells: string[]
  dates: DateReadings[]
  figures: (Figure | undefined)[]
  values: number[]
}

export const means = (column: Column, ...meanings: Meaning[]): boolean =>
  meanings.some((meaning) => column.meanings.includes(meaning))

const run = 50
const runs = 8

/** Runs of neighbouring rows from all over the file, since a balance shows only between neighbours. */
function sampleOf(rows: SheetRow[]): SheetRow[] {
  const stride = Math.max(run, Math.floor(rows.length / runs))
  return Array.from({ length: runs }, (_, i) => rows.slice(i * stride, i * stride + run)).flat()
}

export async function profileColumns(rows: SheetRow[], header?: SheetRow): Promise<Column[]> {
  const spread = sampleOf(rows)
  const transactions = spread.filter(({ cells }) => shapeOf(cells))
  const sample = transactions.length > 0 ? transactions : spread
  const width = Math.max(header?.cells.length ?? 0, ...sample.map(({ cells }) => cells.length))
  const columns: Column[] = []

  await inSlices(Array<undefined>(width), (_, index) => {
    const heading = header ? cellAt(header, index) : ''
    const meanings = meaningsOf(heading)
    const cells = sample.map((row) => cellAt(row, index))
    const read = transactions.length === 0 && meanings.includes('date') ? readBareDate : readDate
    const dates = cells.map((cell) => read(withoutTime(cell)))
    const figures = cells.map(readFigure)
    const half = shareOf(cells, (cell) => !isBlank(cell)) / 2
    let holds: Column['holds'] = 'text'
    if (half === 0) holds = 'nothing'
    else if (shareOf(dates, isDate) >= half) holds = 'dates'
    else if (shareOf(figures, Boolean) >= half) holds = 'figures'
    columns.push({ index, heading, meanings, holds, cells, dates, figures, values: figures.map(roughValue) })
  })
  return columns
}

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
