import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import { inSlices, pause, RefusedFile } from '../../files/files'
import { shapeOf } from '../sheet/cells'
import { ranked } from '../tally'
import { damaged, fileLimits, notAStatement, refuseIfOver } from './table'

const sampleRows = 200

/** The rows of the sheet with the most transactions, and of each that has the same headings, such as one a month. */
export async function readWorkbook(bytes: Uint8Array): Promise<string[][]> {
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    if (error instanceof RefusedFile) throw error
    throw /xl\/|_rels|Content_Types|docProps/.test(strFromU8(bytes.subarray(0, 80), true))
      ? damaged('XLSX')
      : new RefusedFile(notAStatement)
  })
  const [main = []] = ranked(sheets, (rows) => rows.slice(0, sampleRows).filter(shapeOf).length)
  const first = main.slice(0, sampleRows).findIndex(shapeOf)
  const headings = main[first - 1]?.filter(Boolean) ?? []
  const isHeader = (cells: string[]): boolean => headings.length > 1 && headings.every((cell) => cells.includes(cell))
  return sheets.filter((rows) => rows === main || rows.slice(0, sampleRows).some(isHeader)).flat()
}

async function readSheets(bytes: Uint8Array): Promise<string[][][]> {
  const parts = unpack(bytes)
  await pause()
  for (const [name, part] of Object.entries(parts)) if (!name.includes('sharedStrings')) await refuseIfSprawling(part)
  await pause()
  // The library sets no limit, and inflates in a Worker, which Hermes lacks. So it gets the parts uncompressed.
  const stored = zipSync(parts, { level: 0 })
  await pause()
  const workbook = await readXlsxFile(stored.slice().buffer)
  const sheets: string[][][] = []
  for (const { data } of workbook) {
    const rows: string[][] = []
    await inSlices(data, (cells) => rows.push(cells.slice(0, fileLimits.columns).map(written)))
    sheets.push(rows)
  }
  return sheets
}

function unpack(bytes: Uint8Array): Unzipped {
  let size = 0
  const parts = unzipSync(bytes, {
    filter({ name, originalSize, size: packedSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false
      refuseIfOver({ bytes: (size += Math.max(originalSize, packedSize)) })
      return true
    },
  })
  if (parts['xl/workbook.xml']) return parts
  throw new RefusedFile(notAStatement)
}

// The place of a cell that holds something, `<c r="AB12" t="s">`, or of a row that no spreadsheet has.
const place = /<(?:\w+:)?(?:c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>|row\s[^<>]*?\br=["'](\d{8,}))/g

/** One far-off cell makes a small file into a huge grid. */
async function refuseIfSprawling(part: Uint8Array): Promise<void> {
  let [rows, columns] = [0, 0]
  await inSlices(strFromU8(part).matchAll(place), ([, letters = '', row, farRow]) => {
    rows = Math.max(rows, Number(row ?? farRow))
    columns = Math.max(columns, (letters.charCodeAt(0) - 64 || 0) * 26 ** (letters.length - 1))
  })
  refuseIfOver({ rows: Math.max(rows - 1, (rows * columns) / fileLimits.columns) })
}

function written(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '?' : value.toISOString().slice(0, 10)
  // A spreadsheet shows 15 digits, so its 0.1 + 0.2 is 0.3. Four decimals cannot be taken for thousands.
  if (typeof value === 'number') return String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0')
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : ''
}
