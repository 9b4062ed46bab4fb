import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate'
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

const stringTable = /^.{0,500}<(?:\w+:)?sst[\s>]/s
// Before each text of that table, `<si>`, and before its end.
const beforeString = /(?=<(?:\w+:)?si[\s/>]|<\/(?:\w+:)?sst\b)/
const aroundRows = /<\/?(?:\w+:)?sheetData(?:\s[^<>]*)?>/
// The library takes any signs in a cell's place for a column, and fills the memory with the empty cells before it.
const oddPlace = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br\s*=(?!["'][A-Z]{0,3}\d+["'])/

/** The library never pauses, so it reads a long workbook as several short ones, each with a piece of every sheet. */
async function readSheets(bytes: Uint8Array): Promise<string[][][]> {
  const parts = unpack(bytes)
  const pieces = new Map<string, Piece[]>()
  let table: { name: string; strings: string[] } | undefined
  for (const [name, part] of Object.entries(parts)) {
    if (part.length > pieceLength) await pause()
    const xml = strFromU8(part)
    if (stringTable.test(xml)) table = { name, strings: xml.split(beforeString).slice(1, -1) }
    await refuseIfSprawling(xml)
    const [, rows, tail] = xml.split(aroundRows, 3)
    if (rows && oddPlace.test(rows)) throw damaged('XLSX')
    if (rows && tail) pieces.set(name, cutIntoPieces(rows))
  }

  const sheets: string[][][] = []
  const count = [...pieces.values()].reduce((most, { length }) => Math.max(most, length), 1)
  for (let nth = 0; nth < count; nth++) {
    await pause()
    const used = new Map<number, number>()
    for (const [name, { [nth]: piece }] of pieces)
      parts[name] = strToU8(`<worksheet><sheetData>${piece ? renumbered(piece, used) : ''}</sheetData></worksheet>`)
    const strings = [...used.keys()].map((number) => table?.strings[number])
    if (strings.includes(undefined)) throw damaged('XLSX')
    if (table) parts[table.name] = strToU8(`<sst>${strings.join('')}</sst>`)
    // The library sets no limit, and inflates in a Worker, which Hermes lacks. So it gets the parts uncompressed.
    const workbook = await readXlsxFile(zipSync(parts, { level: 0 }).slice().buffer)
    for (const [i, { data }] of workbook.entries()) {
      const rows = (sheets[i] ??= [])
      await inSlices(data, (cells) => rows.push(cells.slice(0, fileLimits.columns).map(written)))
    }
  }
  for (const rows of sheets) {
    const width = rows.reduce((most, { length }) => Math.max(most, length), 0)
    for (const cells of rows) while (cells.length < width) cells.push('')
  }
  return sheets
}

/** Whole rows of a sheet, and how many come before them. */
type Piece = { xml: string; before: number }
const pieceLength = 2 ** 18

function cutIntoPieces(rows: string): Piece[] {
  const pieces: Piece[] = []
  const rowStart = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g
  for (let from = 0, before = 0; from < rows.length;) {
    rowStart.lastIndex = from + pieceLength
    const next = rowStart.exec(rows)
    pieces.push({ xml: rows.slice(from, next?.index), before })
    from = next?.index ?? rows.length
    before = Number(next?.[1]) - 1
  }
  return pieces
}

// The start of a row or a cell, `<c r="B12" t="s"`, or of a value with its digits, `<v>7`.
const numbered = /<(?:\w+:)?(?:row|c)\s[^<>]*|(<(?:\w+:)?v(?:\s[^<>]*)?>\s*)(\d+)/g

/** Makes a piece stand alone: its rows count from 1, and the shared texts that it names get new numbers in `used`. */
function renumbered({ xml, before }: Piece, used: Map<number, number>): string {
  let isText = false
  return xml.replace(numbered, (found, value?: string, digits?: string) => {
    if (!value) {
      isText = /\st\s*=\s*["']s["']/.test(found)
      return found.replace(/(\sr=["'][A-Z]*)(\d+)/, (_, start: string, row: string) => start + (Number(row) - before))
    }
    if (!isText) return found
    if (!used.has(Number(digits))) used.set(Number(digits), used.size)
    return `${value}${used.get(Number(digits))}`
  })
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
async function refuseIfSprawling(xml: string): Promise<void> {
  let [rows, columns] = [0, 0]
  await inSlices(xml.matchAll(place), ([, letters = '', row, farRow]) => {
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
