import { shapeOf } from './shapeOf'
import { tidy, type SheetRow } from './sheetRow'

/**
 * A file of several accounts has a table for each, and their columns may differ.
 * Takes the rows in their order, and moves a later table's cells under the first one's headings.
 */
export function alignTables(header: SheetRow): (row: SheetRow) => void {
  const headings = header.cells.map(tidy)
  const known = new Set(header.cells.map((cell) => cell.trim()).filter(Boolean))
  let places: number[] | undefined

  return (row) => {
    const { cells } = row
    const shared = cells.filter((cell) => known.has(cell.trim())).length
    if (shared < Math.max(2, known.size / 2) || shapeOf(cells)) {
      if (places) row.cells = places.map((place) => cells[place] ?? '')
      return
    }
    const own = cells.map(tidy)
    const found = headings.map((heading, i) => (own[i] === heading ? i : own.indexOf(heading)))
    places = found.every((place, i) => place === i) ? undefined : found
  }
}
