import { RefusedFile } from '../../files/files'
import type { ColumnChoices } from '../sheet/chooseColumns'

/** What every format is turned into, so that one reader decides on dates, amounts and limits. */
export type Table = {
  /** Each row's cells, empty rows too. They are parsed as they are taken, so that the taker can pause. */
  rows: Iterable<string[]>
  /** What the format itself settles. */
  known?: { columns: ColumnChoices; hasOnlyTransactions?: boolean; holders?: Set<string> }
}

const headings = {
  date: 'Date',
  title: 'Payee',
  note: 'Memo',
  amount: 'Amount',
  currency: 'Currency',
  type: 'Type',
  category: 'Category',
  status: 'Status',
  id: 'Transaction ID',
  counterparty: 'Counterparty account',
  account: 'Account number',
  accountName: 'Account name',
  accountType: 'Account type',
} satisfies Partial<Record<keyof ColumnChoices, string>>

/** A transaction of a format that names its fields. A minus means money out. */
export type Transaction = Partial<Record<keyof typeof headings | 'holder', string>>

const fields = Object.keys(headings) as (keyof Transaction)[]
const mostHolders = 10

export function tableOf(transactions: Iterable<Transaction>): Table {
  const holders = new Set<string>()
  function* rows(): Generator<string[]> {
    yield Object.values(headings)
    for (const transaction of transactions) {
      if (transaction.holder && holders.size < mostHolders) holders.add(transaction.holder.slice(0, 200))
      yield fields.map((field) => transaction[field] ?? '')
    }
  }
  const absent = { fee: null, credit: null, direction: null, balance: null }
  const columns = { ...absent, ...Object.fromEntries(fields.map((field, index) => [field, index])) }
  return { rows: rows(), known: { columns, hasOnlyTransactions: true, holders } }
}

export const notAStatement =
  'This is not a CSV file, nor XLSX, OFX, QFX, QIF or CAMT.053. In your bank or spreadsheet, export it as one of these, then choose that file.'

export const damaged = (format: string): RefusedFile =>
  new RefusedFile(`This ${format} file is damaged or cut short. Download it again, then choose the new copy.`)

/** The same for every format. A workbook's size counts unpacked. */
export const fileLimits = { megabytes: 64, rows: 250_000, columns: 100 } as const

/** How the app's own exports begin. They hold many files' rows, and so may be this many times as large. */
export const ownExport = { start: /^\W{0,3}Kind,Date,Title,Amount,Currency,Category,Note,Created,/, times: 6 }

export function refuseIfOver({ bytes = 0, rows = 0 }: { bytes?: number; rows?: number }, times = 1): void {
  if (bytes <= times * fileLimits.megabytes * 2 ** 20 && rows <= times * fileLimits.rows) return
  throw new RefusedFile(
    `A file can have at most ${fileLimits.rows.toLocaleString('en-US')} rows and ${fileLimits.megabytes} MB. Export a shorter period, and import the parts one by one.`,
  )
}
