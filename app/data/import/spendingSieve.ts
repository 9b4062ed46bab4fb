import { isDate } from './cells/readDate'
import { isBlank, isNonZero, readFigure, roughValue } from './cells/readFigure'
import { namesBalance, namesFailure, namesHold, namesTotal } from './cells/rowWords'
import type { ChosenColumns } from './columns/chooseColumns'
import { means } from './columns/profileColumns'
import { isOutflow, type Outflow } from './conventions/decideOutflow'
import type { Entry } from './readEntries'
import type { Sheet } from './sheet/readSheet'
import { cellAt, type SheetRow } from './sheet/sheetRow'
import type { SkipReason } from './skipReasons'
import { shareOf } from './tally'

/** An unquoted delimiter cuts `1,234.56` in two, or pushes the amount to the right. */
function isMisaligned(row: SheetRow, amount: number, { width, usualWidth }: Sheet): boolean {
  if (row.cells.length <= width) return false
  if (/^\D*[\d.]+(?<!\.\d\d?),\d{2,3}(\.\d+)?\D{0,4}$/.test(`${cellAt(row, amount)},${cellAt(row, amount + 1)}`))
    return true
  const extra = row.cells.slice(usualWidth)
  const pushed = cellAt(row, amount + extra.length)
  return extra.some((cell) => cell.trim()) && (isBlank(pushed) || readFigure(pushed) !== undefined)
}

/** Takes a statement's rows in their order, and says of each why it is not spending, if it is not. */
export function spendingSieve(
  sheet: Sheet,
  columns: ChosenColumns,
  outflow: Outflow,
): (entry: Entry) => SkipReason | undefined {
  const { date, amount, credit, status } = columns
  // Some cards call every purchase an authorisation.
  const holds = sheet.columns.find(
    (column) => means(column, 'type') && column.cells.some(namesHold) && shareOf(column.cells, namesHold) <= 0.5,
  )
  const before = { rows: 0, spent: 0, net: 0 }

  return (entry) => {
    const { row, figure, title } = entry
    const isCredited = isNonZero(readFigure(cellAt(row, credit?.index)))
    if (!isDate(entry.dates)) {
      const isSummary = !(figure || isCredited) || row.cells.some((cell) => namesTotal(cell) || namesBalance(cell))
      return isSummary && !/^\d/.test(cellAt(row, date?.index)) ? 'summary' : 'bad_date'
    }
    if (title ? namesBalance(title) : row.cells.some(namesBalance)) return 'summary'
    if (amount && isMisaligned(row, amount.index, sheet)) return 'misaligned'
    if (!figure && !isBlank(cellAt(row, amount?.index))) return 'bad_amount'
    const isFeeAlone = !isNonZero(figure) && !isCredited && isNonZero(entry.fee)
    if (!isNonZero(figure) && !isFeeAlone) return isCredited ? 'income' : 'no_amount'
    if (status && namesFailure(cellAt(row, status.index))) return 'failed'
    if (/^scheduled/i.test(cellAt(row, status?.index)) || (holds && namesHold(cellAt(row, holds.index)))) return 'held'
    if (isFeeAlone) return undefined

    // "Total" is also a petrol station, so a total has to add up.
    const value = roughValue(figure)
    const addsUp = before.rows > 1 && (Math.abs(value) === before.spent || value === before.net)
    if (addsUp && namesTotal(title)) return 'summary'
    before.rows++
    before.net += value
    if (!isOutflow(entry, outflow)) return 'income'
    before.spent += Math.abs(value)
    return undefined
  }
}
