import CRC32 from 'crc-32'
import type { PickedFile } from '../../../ports'
import { inSlices, RefusedFile } from '../../files/files'
import { profileColumns, type Column } from '../columns/profileColumns'
import { csvLimits } from '../csvLimits'
import { tally } from '../tally'
import { alignTables } from './alignTables'
import { chooseDialect } from './chooseDialect'
import { decodeText } from './decodeText'
import { findHeader } from './findHeader'
import { shapeOf } from './shapeOf'
import type { SheetRow } from './sheetRow'
import { splitRows } from './splitRows'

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
}

const tooLarge = `A file can have at most ${csvLimits.rows.toLocaleString('en-US')} rows and ${csvLimits.megabytes} MB. Export a shorter period, and import the parts one by one.`
const notText = 'This is not a CSV file. In your bank or spreadsheet, export or save it as CSV, then choose that file.'
/** How a workbook, a PDF, a picture, a web page, and a bank's XML, OFX and QIF files begin. */
const otherFormat =
  /^(PK\x03\x04|\xD0\xCF\x11\xE0|%PDF|\xFF\xD8\xFF|\x89PNG|(\xEF\xBB\xBF)?\s*(<(\?xml|!doctype|html|table|ofx)|OFXHEADER|!Type:))/i

export async function readSheet(file: PickedFile): Promise<Sheet> {
  if (file.size > csvLimits.megabytes * 2 ** 20) throw new RefusedFile(tooLarge)
  const bytes = await file.read()
  if (otherFormat.test(String.fromCharCode(...bytes.subarray(0, 32)))) throw new RefusedFile(notText)
  const text = decodeText(bytes)

  const all: SheetRow[] = []
  await inSlices(splitRows(text, chooseDialect(text)), (cells, index) => {
    if (cells.every((cell) => cell.trim() === '') || (index === 0 && /^sep=/i.test(cells[0] ?? ''))) return
    if (all.length > csvLimits.rows) throw new RefusedFile(tooLarge)
    all.push({ number: index + 1, cells: cells.slice(0, csvLimits.columns) })
  })

  const header = findHeader(all)
  const rows = all.slice(header + 1)
  if (rows.length === 0) throw new RefusedFile('This file has no rows to import. Export a period with some spending.')
  if (all[header]) await inSlices(rows, alignTables(all[header]))
  const [commonest = csvLimits.columns] =
    tally(rows.slice(0, 100).flatMap(({ cells }) => (shapeOf(cells) ? cells.length : [])))[0] ?? []
  const width = all[header]?.cells.length ?? commonest
  return {
    width,
    usualWidth: Math.max(width, commonest),
    fingerprint: `${(CRC32.buf(bytes) >>> 0).toString(36)}-${bytes.length.toString(36)}`,
    titleRows: all.slice(0, Math.max(0, header)),
    rows,
    columns: await profileColumns(rows, all[header]),
  }
}
