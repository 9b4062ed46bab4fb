import { dayNumber, type Day } from '@va/contract/day'
import { readDay } from '../../ledger/readDay'
import {
  cellAt,
  isBlank,
  isDate,
  readDate,
  readFigure,
  roughValue,
  shapeOf,
  tidy,
  withoutTime,
  type SheetRow,
} from './cells'
import { means, type Column } from './profileColumns'

const searchedRows = 100
const dayAndMonth = /^'?(\d\d?([/-])\d\d?|\d\d?(\.)\d\d?(?=\.)|\d\d?([ -]?)\p{L}{3,9}|\p{L}{3,9} \d\d?)\.?$/u

/** Some statements date their rows `14/03`, and give the year only with the period above them. */
export function addYears(rows: SheetRow[]): void {
  const top = rows.slice(0, searchedRows)
  const lacksYear = (cell: string): boolean => dayAndMonth.test(cell) && isDate(readDay(cell, '2000'))
  const isShort = ({ cells }: SheetRow): boolean => cells.length > 2 && lacksYear(tidy(cells[0] ?? ''))
  const first = top.findIndex(isShort)
  if (first < 0 || top.slice(first).some(({ cells }) => shapeOf(cells))) return
  const stated = top
    .slice(0, first)
    .flatMap(({ cells }) => cells.join(';').match(/\d{4}-\d\d-\d\d|\d\d?[./ -](?:\d\d?|\p{L}+)[./ -]\d{4}/gu) ?? [])
    .map(readDate)
  const order = stated.every(({ dayFirst }) => dayFirst) ? 'dayFirst' : 'monthFirst'
  const last = stated
    .flatMap((readings) => readings[order] ?? [])
    .sort()
    .at(-1)
  if (!last) return
  const year = Number(last.slice(0, 4))
  // A posting may follow the period's end by some days.
  const isInTime = (day?: Day): boolean => !!day && dayNumber(day) <= dayNumber(last) + 7
  for (const row of rows.filter(isShort)) {
    const cell = cellAt(row, 0)
    const [, written, ...marks] = dayAndMonth.exec(cell) ?? []
    const fitting = [year + 1, year].find((each) => Object.values(readDay(cell, String(each))).some(isInTime))
    row.cells[0] = `${written}${marks.find(Boolean) ?? ' '}${fitting ?? year - 1}`
  }
}

/** A comma without quotes cuts a text in two, and pushes its second half to where a figure or a date belongs. */
export function rejoinText(columns: Column[], width: number): (row: SheetRow) => void {
  const valued = columns.filter(({ index, holds }) => index < width && (holds === 'figures' || holds === 'dates'))
  const misfit = (cells: string[]): Column | undefined =>
    valued.find(({ index, holds }) => {
      const cell = tidy(cells[index] ?? '')
      return !isBlank(cell) && !(holds === 'dates' ? isDate(readDate(withoutTime(cell))) : readFigure(cell))
    })
  return (row) => {
    const extra = row.cells.length - width
    const pushed = extra > 0 ? misfit(row.cells) : undefined
    if (!pushed || columns[pushed.index - 1]?.holds !== 'text' || !/\p{L}/u.test(cellAt(row, pushed.index))) return
    const [start, end] = [pushed.index - 1, pushed.index + extra]
    // The last piece may be the first half of `1,234.56`.
    if (readFigure(cellAt(row, end - 1))) return
    const cells = [...row.cells.slice(0, start), row.cells.slice(start, end).join(','), ...row.cells.slice(end)]
    if (!misfit(cells)) row.cells = cells
  }
}

/** Where most transactions go on in lines that have nothing but text, hands those lines to their transaction. */
export function withLinesJoined(rows: SheetRow[], columns: Column[]): SheetRow[] {
  const date = columns.find(({ holds }) => holds === 'dates')
  const valued = columns.filter(({ holds }) => holds === 'figures' || holds === 'dates')
  const isDated = (row: SheetRow): boolean => /\d/.test(cellAt(row, date?.index))
  const isTextAlone = (row: SheetRow): boolean => valued.every(({ index }) => cellAt(row, index) === '')
  const top = rows.slice(0, searchedRows)
  const continued = top.filter((row, i) => isDated(row) && top[i + 1] && isTextAlone(top[i + 1] ?? row))
  if (continued.length < Math.max(2, top.filter(isDated).length / 3)) return rows

  let open: SheetRow | undefined
  return rows.filter((row) => {
    const lines = open?.lines ?? []
    if (!open || row.number !== open.number + lines.length + 1 || !isTextAlone(row)) {
      open = isDated(row) ? row : undefined
      return true
    }
    lines.push(row.cells.map(tidy).filter(Boolean).join(' '))
    open.lines = lines
    return false
  })
}

const dateParts = [
  /^(year|jahr|année|año|ano)$|年\)?$/i,
  /^(month|monat|mois|mes|mês)$|月\)?$/i,
  /^(day|tag|jour|d[ií]a)$|(^|\()日\)?$/i,
]

/** Joins a date that has a column each for its year, month and day. */
export function joinDateParts(rows: SheetRow[]): void {
  const top = rows.slice(0, searchedRows)
  const placesIn = ({ cells }: SheetRow): number[] =>
    dateParts.map((part) => cells.findIndex((cell) => part.test(tidy(cell))))
  const header = top.find((row) => !placesIn(row).includes(-1))
  if (!header || top.some((row) => row.number > header.number && shapeOf(row.cells))) return
  const places = placesIn(header)
  for (const row of rows) {
    const date = row === header ? 'Date' : places.map((place) => cellAt(row, place)).join('-')
    if (row === header || isDate(readDate(date))) places.forEach((place, i) => (row.cells[place] = i === 0 ? date : ''))
  }
}

/** Some statements write each date once. A row without one is of the day above, if the balance shows that it was paid. */
export function repeatDates(rows: SheetRow[], columns: Column[]): void {
  const [date, anotherDate] = columns.filter(({ holds }) => holds === 'dates')
  const balance = columns.find((column) => column.holds === 'figures' && means(column, 'balance'))
  if (!date || anotherDate || !balance) return
  const amounts = columns.filter((column) => column !== balance && means(column, 'amount', 'debit', 'credit'))
  const valueAt = (row: SheetRow | undefined, { index }: Column): number =>
    roughValue(row && readFigure(cellAt(row, index)))
  rows.forEach((row, i) => {
    const above = rows[i - 1]
    if (!above || cellAt(row, date.index) !== '') return
    const steps = [above, rows[i + 1]].map((other) => Math.abs(valueAt(row, balance) - valueAt(other, balance)))
    const isPaid = steps.some((step) => step > 0 && amounts.some((amount) => Math.abs(valueAt(row, amount)) === step))
    if (isPaid) row.cells[date.index] = cellAt(above, date.index)
  })
}
