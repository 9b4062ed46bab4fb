import { truncate } from '@va/contract/characters'
import { limits } from '@va/contract/limits'
import CRC32 from 'crc-32'
import type { UserRecord } from '../records/userRecord'
import { fold } from '../records/words'
import { isDate } from './cells/readDate'
import { isBlank, isNonZero, readFigure, roughValue } from './cells/readFigure'
import { namesBalance, namesFailure, namesTotal } from './cells/rowWords'
import type { ChosenColumns } from './columns/chooseColumns'
import type { Conventions } from './conventions/decideConventions'
import { isOutflow } from './conventions/decideOutflow'
import type { Entry } from './readEntries'
import { readMoney } from './readMoney'
import type { Sheet } from './sheet/readSheet'
import { cellAt, type SheetRow } from './sheet/sheetRow'
import type { SkipReason } from './skipReasons'

/** Takes a file's rows in their order, and gives each one's record or the reason that it has none. */
export type RowReader = (entry: Entry) => UserRecord | SkipReason

export type Reading = { sheet: Sheet; columns: ChosenColumns; conventions: Conventions; now: string }

/** The same row of the same file is the same record, whichever columns are chosen the second time. */
export const rowId = ({ fingerprint }: Sheet, { number }: SheetRow): string => `csv-${fingerprint}-${number}`

const oneLine = (text: string): string => text.replace(/\s+/g, ' ')

/** Reads a file from a bank, a card or an expense app. */
export function statementReader({ sheet, columns, conventions, now }: Reading): RowReader {
  const seen = new Map<string, number>()
  const sums = { spent: 0, net: 0 }
  const cell = (row: SheetRow, role: keyof ChosenColumns): string => cellAt(row, columns[role]?.index)

  /** An unquoted delimiter pushes cells to the right, or cuts `1,234.56` in two. */
  function isMisaligned(row: SheetRow): boolean {
    if (row.cells.length <= sheet.width) return false
    const joined = `${cell(row, 'amount')},${cellAt(row, (columns.amount?.index ?? 0) + 1)}`
    return (
      /^\D*[\d.]+,\d{2,3}(\.\d+)?\D{0,4}$/.test(joined) ||
      row.cells.slice(sheet.usualWidth).some((extra) => extra.trim())
    )
  }

  function whyNotSpending(entry: Entry): SkipReason | undefined {
    const { row, figure, title } = entry
    const isCredited = isNonZero(readFigure(cell(row, 'credit')))
    if (!isDate(entry.dates)) {
      const isSummary = row.cells.some((text) => namesTotal(text) || namesBalance(text)) || !(figure || isCredited)
      return isSummary && !/^\d/.test(cell(row, 'date')) ? 'summary' : 'bad_date'
    }
    if (isMisaligned(row)) return 'misaligned'
    if (!figure && !isBlank(cell(row, 'amount'))) return 'bad_amount'
    if (!isNonZero(figure)) return isCredited ? 'income' : 'no_amount'
    // "Total" is also a petrol station, so a total has to add up.
    const value = roughValue(figure)
    const addsUp = Math.abs(value) === sums.spent || value === sums.net
    if (namesBalance(title) || (addsUp && namesTotal(title))) return 'summary'
    if (columns.status && namesFailure(cell(row, 'status'))) return 'failed'
    sums.net += value
    return isOutflow(entry, conventions.outflow) ? undefined : 'income'
  }

  return (entry) => {
    const { row, dates } = entry
    const money = whyNotSpending(entry) ?? readMoney(entry, conventions)
    if (typeof money === 'string') return money
    const date = dates[conventions.dateOrder]
    if (!date) return 'bad_date'
    const { amount, currency } = money
    sums.spent += amount

    const note = cell(row, 'note')
    const category = oneLine(cell(row, 'category'))
    const named = oneLine(entry.title || note || category || cell(row, 'direction') || 'Spending')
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
