import { isDate, readDate, withoutTime } from '../cells/readDate'
import { readFigure } from '../cells/readFigure'
import { tidy } from './sheetRow'

/** What rows of one table share: their width and the place of the date. Nothing, without a date and an amount. */
export function shapeOf(cells: string[]): string | undefined {
  const date = cells.findIndex((cell) => isDate(readDate(withoutTime(tidy(cell)))))
  const isTransaction = date >= 0 && cells.some((cell, i) => i !== date && readFigure(tidy(cell)))
  return isTransaction ? `${date} of ${cells.length}` : undefined
}
