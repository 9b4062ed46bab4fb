import { isDate, readDate, withoutTime } from '../cells/readDate'
import { readFigure } from '../cells/readFigure'
import { meaningsOf } from '../columns/headingWords'
import { ranked, tally } from '../tally'
import { shapeOf } from './shapeOf'
import { tidy, type SheetRow } from './sheetRow'

const searchedRows = 100

const filled = (row?: SheetRow): string[] => row?.cells.map(tidy).filter(Boolean) ?? []
const isValue = (cell: string): boolean => readFigure(cell) !== undefined || isDate(readDate(withoutTime(cell)))

/** The index of the header row, or -1 if the file has none. */
export function findHeader(rows: SheetRow[]): number {
  const top = rows.slice(0, searchedRows)
  const shapes = top.map(({ cells }) => shapeOf(cells))
  const [usual] = tally(shapes.filter(Boolean).reverse())[0] ?? []
  const first = usual ? shapes.indexOf(usual) : top.length
  const last = usual ? shapes.lastIndexOf(usual) : top.length

  const candidates = top.slice(0, last).flatMap((row, index) => {
    const cells = filled(row)
    if (cells.length < Math.max(2, filled(top[first]).length * 0.7) || cells.some(isValue)) return []
    const meanings = new Set(cells.flatMap(meaningsOf))
    // A summary above the table can look like a transaction or two.
    const isInTime = index < first || (meanings.has('date') && shapes.slice(0, index).filter(Boolean).length < 4)
    return isInTime ? [{ index, known: meanings.size }] : []
  })
  const [best] = ranked(candidates, ({ index, known }) => known - Math.abs(first - index) / searchedRows)
  return best?.index ?? -1
}
