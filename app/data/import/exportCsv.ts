import { plainAmount } from '@va/contract/money'
import { type } from 'arktype'
import Papa from 'papaparse'
import type { Database } from '../db/database'
import { joinBytes } from '../files/files'
import { eachRecordBatch } from '../ledger/records'
import { UserRecord } from '../ledger/userRecord'
import type { Column } from './sheet/profileColumns'
import { rowId } from './readStatement'
import { currencyOf, type Conventions } from './sheet/conventions'
import type { Entry } from './sheet/entries'
import { readAmount } from './sheet/readRows'
import type { Sheet } from './sheet/sheet'
import type { Reading, SkipReason } from './statement'

/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe before it. Text that already looks
 * guarded gets one too, so that taking one off always gives back what was there.
 */
const likeAFormula = /^['\s]*[=+\-@＝＋－＠\t\r]/

const unguard = (cell: string): string => (cell.startsWith("'") && likeAFormula.test(cell) ? cell.slice(1) : cell)

const exportHeadings = {
  kind: 'Kind',
  date: 'Date',
  title: 'Title',
  amount: 'Amount',
  currency: 'Currency',
  category: 'Category',
  body: 'Note',
  createdAt: 'Created',
  updatedAt: 'Updated',
  importKey: 'Import key',
  id: 'Record ID',
} satisfies Partial<Record<keyof UserRecord, string>>

export type ExportColumns = Partial<Record<keyof UserRecord, number>>

/** Where each field stands, if the file is one of the app's own exports, also after a spreadsheet saved it again. */
export function findExportColumns(columns: Column[]): ExportColumns | undefined {
  const find = (name: string): Column | undefined =>
    columns.find(({ heading }) => heading.toLowerCase() === name.toLowerCase())
  const hasKinds = find(exportHeadings.kind)?.cells.some((cell) => /^(spending|plan|note)$/i.test(cell))
  if (!hasKinds || !find(exportHeadings.title) || !find(exportHeadings.date)) return undefined
  return Object.fromEntries(Object.entries(exportHeadings).map(([field, name]) => [field, find(name)?.index]))
}

const fields = Object.keys(exportHeadings) as (keyof typeof exportHeadings)[]

/** Where a spreadsheet splits at these, the rest of the text would be a cell of its own, and could be a formula. */
const hasOtherDelimiter = (cell: string): boolean => /[;\t]/.test(cell)

function toCells(record: UserRecord): string[] {
  const written = { ...record, amount: record.amount && plainAmount(record.amount, record.currency ?? '') }
  return fields.map((field) => written[field] ?? '')
}

/** Every record, as UTF-8 with the byte order mark that Excel needs to see that. */
export async function exportCsv(database: Database): Promise<{ bytes: Uint8Array<ArrayBuffer>; count: number }> {
  const encoder = new TextEncoder()
  const encode = (rows: string[][]): Uint8Array =>
    encoder.encode(`${Papa.unparse(rows, { escapeFormulae: likeAFormula, quotes: hasOtherDelimiter })}\r\n`)
  const parts = [encoder.encode(Papa.BYTE_ORDER_MARK), encode([Object.values(exportHeadings)])]
  let count = 0
  await database.read((db) =>
    eachRecordBatch(db, (records) => {
      parts.push(encode(records.map(toCells)))
      count += records.length
    }),
  )
  return { bytes: joinBytes(parts), count }
}

function readMoney(
  { figure, unit }: Entry,
  conventions: Conventions,
): Pick<UserRecord, 'amount' | 'currency'> | SkipReason {
  const currency = currencyOf(unit, conventions.currency)
  if (!currency) return 'bad_currency'
  const amount = figure ? readAmount(figure, conventions.decimalMark, currency) : 'bad_amount'
  return typeof amount === 'string' ? amount : { amount, currency }
}

/** Reads one of the app's own exports, keeping every kind of record and its text exactly as it is. */
export function exportReader(
  sheet: Sheet,
  { columns, conventions }: Reading,
  places: ExportColumns,
  now: string,
): (entry: Entry) => UserRecord | SkipReason {
  const seen = new Set<string>()
  /** A row that was copied in a spreadsheet is a new record. */
  function once(key: string): string {
    if (seen.has(key)) return ''
    seen.add(key)
    return key
  }

  return (entry) => {
    const text = (column = -1): string => unguard(entry.row.cells[column] ?? '')
    const instant = (column?: number): string => (/^\d{4}-\S+Z$/.test(text(column)) ? text(column) : now)
    const date = entry.dates[conventions.dateOrder]
    if (!date) return 'bad_date'
    if (entry.figure?.sign === '-') return 'income'
    const money = text(columns.amount?.index).trim() ? readMoney(entry, conventions) : undefined
    if (typeof money === 'string') return money

    const fields = {
      ...money,
      id: once(text(places.id).trim()) || rowId(sheet, entry.row),
      kind: text(places.kind).trim().toLowerCase(),
      date,
      title: text(columns.title?.index),
      category: text(columns.category?.index),
      body: text(columns.note?.index),
      createdAt: instant(places.createdAt),
      updatedAt: instant(places.updatedAt),
      importKey: once(text(places.importKey).trim()),
    }
    const record = UserRecord(Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== '')))
    return record instanceof type.errors ? 'bad_record' : record
  }
}
