import { plainAmount } from '@va/contract/money'
import Papa from 'papaparse'
import type { Database } from '../db/database'
import { joinBytes } from '../files/files'
import { eachRecordBatch } from '../ledger/records'
import type { UserRecord } from '../ledger/userRecord'
import { likeAFormula } from './cells/formulaGuard'
import { exportHeadings } from './exportHeadings'

const fields = Object.keys(exportHeadings) as (keyof UserRecord)[]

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
