import { inSlices } from '../files/files'
import { currencyMarkIn } from './cells/currencySigns'
import { readBareDate, readDate, withoutTime, type DateReadings } from './cells/readDate'
import { readFigure, roughValue, type Figure } from './cells/readFigure'
import { headsInflow } from './cells/rowWords'
import { balanceSteps } from './columns/balanceSteps'
import type { ChosenColumns } from './columns/chooseColumns'
import type { Sheet } from './sheet/readSheet'
import { cellAt, tidy, type SheetRow } from './sheet/sheetRow'
import { shareOf } from './tally'

/** A row's cells, read as far as they can be without knowing the file's conventions. */
export type Entry = {
  row: SheetRow
  dates: DateReadings
  figure?: Figure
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

export async function readEntries({ rows, titleRows }: Sheet, columns: ChosenColumns): Promise<Entry[]> {
  const { date, amount, second, currency, direction, title, balance } = columns
  const read = shareOf(date?.cells ?? [], (cell) => /^\d+([.,]\d+)?$/.test(cell)) > 0.5 ? readBareDate : readDate
  const days = new Map<string, DateReadings>()
  const entries: Entry[] = []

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
    const written = withoutTime(cellAt(row, date?.index))
    const dates = days.get(written) ?? read(written)
    days.set(written, dates)
    const figure = figureOf(row)
    const ownCode = figure && /^[A-Z]{3}$/i.test(figure.unit) ? figure.unit : ''
    const unit = ownCode || cellAt(row, currency?.index) || (figure?.unit ?? '')
    if (!figure) section = sectionAt(section, row)
    const mark = direction ? cellAt(row, direction.index).toLowerCase() : section
    const fee = columns.fee && readFigure(cellAt(row, columns.fee.index))
    entries.push({ row, dates, figure, fee, unit, mark, title: cellAt(row, title?.index) })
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
