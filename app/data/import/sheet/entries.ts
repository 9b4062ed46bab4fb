import { inSlices } from '../../files/files'
import { shareOf } from '../tally'
import {
  isDate,
  isNonZero,
  wordsAt,
  cellAt,
  readBareDate,
  readDate,
  readFigure,
  roughValue,
  tidy,
  withoutTime,
  type DateReadings,
  type Figure,
  type SheetRow,
} from './cells'
import type { ChosenColumns } from './chooseColumns'
import { currencyMarkIn } from './currencySigns'
import { balanceSteps } from './profileColumns'
import type { Sheet } from './sheet'
import { headsInflow } from './vocabulary'

/** A row's cells, read as far as they can be without knowing the file's conventions. */
export type Entry = {
  row: SheetRow
  dates: DateReadings
  figure?: Figure
  /** From the column of money in, where the file has one. */
  credit?: Figure
  fee?: Figure
  /** A currency's code or sign, from the amount or from its own column. */
  unit: string
  /** What the row says of its direction, such as "debit", in lower case. */
  mark: string
  title: string
}

const stepMarks = { fell: 'money out', rose: 'money in', unknown: 'no change of balance to go by' }

/** From a file's first table of income on, a title on a row of its own marks the rows under it. */
function sectionAt(before: string, { cells }: SheetRow): string {
  const [only, more] = cells.map(tidy).filter(Boolean)
  if (!only || more) return before
  return headsInflow(only.replace(/\d/g, '')) ? 'money in' : before && only.toLowerCase()
}

export async function readEntries(sheet: Sheet, columns: ChosenColumns): Promise<Entry[]> {
  const { rows, titleRows } = sheet
  const { date, amount, second, currency, direction, title, balance } = columns
  const read = shareOf(date?.cells ?? [], (cell) => /^'?\d+([.,]\d+)?'?$/.test(cell)) > 0.5 ? readBareDate : readDate
  const days = new Map<string, DateReadings>()
  const entries: Entry[] = []

  function datesAt(row: SheetRow, column?: number): DateReadings {
    const cell = cellAt(row, column)
    const written = days.has(cell) ? cell : withoutTime(cell)
    const dates = days.get(written) ?? read(written)
    days.set(written, dates)
    return dates
  }
  // A row that is not yet posted has only one of its two dates.
  const spare = sheet.columns.find((column) => column.holds === 'dates' && column !== date)
  function datesOf(row: SheetRow): DateReadings {
    const dates = datesAt(row, date?.index)
    return !spare || isDate(dates) || /\d/.test(cellAt(row, date?.index)) ? dates : datesAt(row, spare.index)
  }

  const isInCents = /(?<![a-z])(cents|pence)\b/i.test(amount?.heading ?? '')
  const secondUnit = currencyMarkIn(second?.heading ?? '')
  function figureOf(row: SheetRow): Figure | undefined {
    const own = cellAt(row, amount?.index)
    if (second && !own) return readFigure(`${cellAt(row, second.index)} ${secondUnit}`)
    return readFigure(
      isInCents ? own.replace(/(?<=^[-+]?)\d+$/, (cents) => cents.padStart(3, '0').replace(/..$/, '.$&')) : own,
    )
  }

  let section = titleRows.reduce(sectionAt, '')
  await inSlices(rows, (row) => {
    const figure = figureOf(row)
    const credit = readFigure(cellAt(row, columns.credit?.index))
    const ownUnit = (isNonZero(credit) && !isNonZero(figure) ? credit : figure)?.unit ?? ''
    const unit = /^[A-Z]{3}$/i.test(ownUnit) ? ownUnit : cellAt(row, currency?.index) || ownUnit
    if (!figure && !credit) section = sectionAt(section, row)
    const mark = direction ? cellAt(row, direction.index).toLowerCase() : section
    const fee = columns.fee && readFigure(cellAt(row, columns.fee.index))
    entries.push({ row, dates: datesOf(row), figure, credit, fee, unit, mark, title: wordsAt(row, title?.index) })
  })

  if (direction && direction === balance) {
    const steps = balanceSteps(
      entries.map(({ mark }) => roughValue(readFigure(mark))),
      [entries.map(({ figure }) => roughValue(figure))],
    )
    entries.forEach((entry, i) => (entry.mark = stepMarks[steps[i] ?? 'unknown']))
  }
  return entries
}
