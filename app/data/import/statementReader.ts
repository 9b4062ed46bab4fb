import { limits } from '@va/contract/limits'
import { truncate } from '@va/contract/text'
import CRC32 from 'crc-32'
import { fold } from '../../format/words'
import type { UserRecord } from '../ledger/userRecord'
import type { ChosenColumns } from './columns/chooseColumns'
import type { Conventions } from './conventions/decideConventions'
import type { Entry } from './readEntries'
import { readMoney } from './readMoney'
import type { Sheet } from './sheet/readSheet'
import { cellAt, type SheetRow } from './sheet/sheetRow'
import type { SkipReason } from './skipReasons'
import { spendingSieve } from './spendingSieve'

/** Takes a file's rows in their order, and gives each one's record or the reason that it has none. */
export type RowReader = (entry: Entry) => UserRecord | SkipReason

export type Reading = { sheet: Sheet; columns: ChosenColumns; conventions: Conventions; now: string }

/** The same row of the same file is the same record, whichever columns are chosen the second time. */
export const rowId = ({ fingerprint }: Sheet, { number }: SheetRow): string => `csv-${fingerprint}-${number}`

const oneLine = (text: string): string => text.replace(/\s+/g, ' ')

/** Reads a file from a bank, a card or an expense app. */
export function statementReader({ sheet, columns, conventions, now }: Reading): RowReader {
  const seen = new Map<string, number>()
  const whyNotSpending = spendingSieve(sheet, columns, conventions.outflow)
  const cell = (row: SheetRow, role: keyof ChosenColumns): string => cellAt(row, columns[role]?.index)

  return (entry) => {
    const { row, dates } = entry
    const money = whyNotSpending(entry) ?? readMoney(entry, conventions)
    if (typeof money === 'string') return money
    const date = dates[conventions.dateOrder]
    if (!date) return 'bad_date'
    const { amount, currency } = money

    const note = cell(row, 'note')
    const category = oneLine(cell(row, 'category'))
    const named = oneLine(entry.title || note || category || 'Spending')
    const title = truncate(named, limits.recordTitleCharacters)
    const body = [title !== named && named, oneLine(note) !== named && note].filter(Boolean).join('\n')

    // The second identical coffee of a day has a key of its own, and has it again in an overlapping file.
    const purchase = `${date}/${amount}${currency}/${(CRC32.str(fold(named)) >>> 0).toString(36)}`
    const nth = (seen.get(purchase) ?? 0) + 1
    seen.set(purchase, nth)

    return {
      id: rowId(sheet, row),
      kind: 'spending',
      title,
      amount,
      currency,
      date,
      category: truncate(category, limits.recordCategoryCharacters) || undefined,
      body: truncate(body, limits.recordBodyCharacters) || undefined,
      createdAt: now,
      updatedAt: now,
      importKey: `${purchase}/${nth}`,
    }
  }
}
