import CRC32 from 'crc-32'
import type { PickedFile } from '../../../ports'
import { inSlices, RefusedFile } from '../../files/files'
import { openTable } from '../formats/openTable'
import { fileLimits, ownExport, refuseIfOver, type Table } from '../formats/table'
import { ranked, tally } from '../tally'
import { isDate, readDate, readFigure, shapeOf, tidy, withoutTime, type SheetRow } from './cells'
import { markForeignColumns } from './foreignColumns'
import { addYears, joinDateParts, rejoinText, repeatDates, withLinesJoined } from './mendRows'
import { profileColumns, type Column } from './profileColumns'
import { meaningsOf } from './vocabulary'

const searchedRows = 100

const filled = (row?: SheetRow): string[] => row?.cells.map(tidy).filter(Boolean) ?? []
const isValue = (cell: string): boolean => readFigure(cell) !== undefined || isDate(readDate(withoutTime(cell)))

/** The index of the header row, or -1 if the file has none. */
function findHeader(rows: SheetRow[]): number {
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

/**
 * A file of several accounts has a table for each, and their columns may differ.
 * Takes the rows in their order, and moves a later table's cells under the first one's headings.
 */
function alignTables(header: SheetRow): (row: SheetRow) => void {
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

export type Sheet = {
  /** The same for the same bytes. */
  fingerprint: string
  /** What stands above the header. */
  titleRows: SheetRow[]
  rows: SheetRow[]
  columns: Column[]
  /** How many cells the header has or, without one, most rows. */
  width: number
  /** The same, or more where the header leaves the last columns unnamed. */
  usualWidth: number
} & Pick<Table, 'known'>

/** Opens a file of any format as rows and columns. `readStatement` says what they mean. */
export async function readSheet(file: PickedFile): Promise<Sheet> {
  refuseIfOver({ bytes: file.size }, ownExport.times)
  const start = await file.read(Math.min(100, file.size))
  const times = ownExport.start.test(String.fromCharCode(...start.subarray(0, 100))) ? ownExport.times : 1
  refuseIfOver({ bytes: file.size }, times)
  const bytes = await file.read()
  const table = await openTable(bytes)

  const all: SheetRow[] = []
  await inSlices(table.rows, (cells, index) => {
    if (cells.every((cell) => cell.trim() === '') || (index === 0 && /^sep=/i.test(cells[0] ?? ''))) return
    refuseIfOver({ rows: all.length }, times)
    all.push({ number: index + 1, cells: cells.slice(0, fileLimits.columns) })
  })

  if (!table.known) for (const mend of [addYears, joinDateParts]) mend(all)
  const header = table.known ? 0 : findHeader(all)
  const rows = all.slice(header + 1)
  if (rows.length === 0) throw new RefusedFile('This file has no rows to import. Export a period with some spending.')
  if (all[header] && !table.known) await inSlices(rows, alignTables(all[header]))
  const [commonest = fileLimits.columns] =
    tally(rows.slice(0, 100).flatMap(({ cells }) => (shapeOf(cells) ? cells.length : [])))[0] ?? []
  const width = all[header]?.cells.length ?? commonest
  const usualWidth = Math.max(width, commonest)
  const columns = await profileColumns(rows, all[header])
  if (!table.known) {
    markForeignColumns(columns)
    await inSlices(rows, rejoinText(columns, usualWidth))
    repeatDates(rows, columns)
  }
  return {
    width,
    known: table.known,
    usualWidth,
    fingerprint: `${(CRC32.buf(bytes) >>> 0).toString(36)}-${bytes.length.toString(36)}`,
    titleRows: all.slice(0, Math.max(0, header)),
    rows: table.known ? rows : withLinesJoined(rows, columns),
    columns,
  }
}
