import { plainAmount } from '@va/contract/money'
import Papa from 'papaparse'
import type { Database } from '../db/database'
import { joinBytes } from '../files/files'
import { listAccounts } from '../ledger/accounts'
import { eachRecordBatch } from '../ledger/records'
import { readRules, rulesFor } from '../ledger/rules'
import { tombstones } from '../ledger/tombstones'
import { payeeOf, type UserRecord } from '../ledger/userRecord'
import { countRecords } from '../query/select'

// Export puts an apostrophe before text that a spreadsheet would not keep as it is. Text that already looks guarded
// gets one too, so that taking one off always gives back what was there.

export const likeAFormula = /^['\s]*[=+\-@＝＋－＠\t\r]/
const month = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}'
/** `0042`, `1/2`, `$5`, `2e5`, `9 pm`, `TRUE`, `5 March`, `Dec-26` */
export const likeAValue = new RegExp(
  `^'*((?=\\D*\\d)[\\d\\s.,:/%()$€£¥-]+|[\\d.]+e[+-]?\\d+|[\\d:]+ ?[ap]m|true|false|\\d\\d?[ -]${month}([ -]\\d+)?|${month}[ -][\\d, ]+)$`,
  'i',
)

export const exportHeadings = {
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
  payee: 'Payee',
  account: 'Account',
  direction: 'Direction',
  bankText: 'Bank text',
  details: 'Details',
  value: 'Measured',
  unit: 'Unit',
}
export type ExportField = keyof typeof exportHeadings

const fields = Object.keys(exportHeadings) as ExportField[]
const texts: ExportField[] = ['title', 'category', 'body', 'payee', 'account', 'bankText', 'unit']

/** Where a spreadsheet splits at these, the rest of the text would be a cell of its own, and could be a formula. */
const hasOtherDelimiter = (cell: string): boolean => /[;\t]/.test(cell)

export const csvLines = (rows: string[][], escapeFormulae = likeAFormula): string =>
  `${Papa.unparse(rows, { escapeFormulae, quotes: hasOtherDelimiter })}\r\n`

/** `csvLines` guards a formula, and this the rest. */
export const keptAsText = (cell: string): string =>
  likeAValue.test(cell) && !likeAFormula.test(cell) ? `'${cell}` : cell

/** Every record, as UTF-8 with the byte order mark that Excel needs to see that. */
export async function exportCsv(database: Database): Promise<{ bytes: Uint8Array<ArrayBuffer>; count: number }> {
  const encoder = new TextEncoder()
  const encode = (rows: string[][]): Uint8Array => encoder.encode(csvLines(rows))
  const parts = [encoder.encode(Papa.BYTE_ORDER_MARK), encode([Object.values(exportHeadings)])]
  let count = 0
  await database.read(async (db) => {
    const accounts = new Map((await listAccounts(db)).map((account) => [account.id, account]))
    const allRules = await readRules(db)
    // Tombstones are spread over the rows, since a spreadsheet cuts a long cell.
    const deleted = await db.select().from(tombstones)
    const inRow = Math.ceil(deleted.length / (await countRecords(db)))
    // An account or a rule is written out once, with the first record that has it.
    const written = new Set<object>()
    const isFirst = (item: object): boolean => !written.has(item) && !!written.add(item)

    function toCells(record: UserRecord): string[] {
      const { amount, currency = '', accountId, rowKey, bank, userSet, keptApart, time, repeat, done } = record
      const account = accounts.get(accountId ?? '')
      const rules = rulesFor(bank?.payee ?? payeeOf(record), allRules).filter(isFirst)
      const details = JSON.stringify({
        rowKey,
        bank,
        userSet,
        keptApart,
        time,
        repeat,
        done,
        accountId,
        ...(account && isFirst(account) && { account }),
        ...(rules.length > 0 && { rules }),
        ...(deleted.length > 0 && { tombstones: deleted.splice(-inRow) }),
      })
      const cells = {
        ...record,
        amount: amount && plainAmount(amount, currency),
        account: account?.name,
        details: details === '{}' ? '' : details,
      }
      return fields.map((field) => {
        const cell = cells[field] ?? ''
        return texts.includes(field) ? keptAsText(cell) : cell
      })
    }
    await eachRecordBatch(db, (records) => {
      parts.push(encode(records.map(toCells)))
      count += records.length
    })
  })
  return { bytes: joinBytes(parts), count }
}
