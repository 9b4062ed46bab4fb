import type { DecimalMark } from '@va/contract/money'
import CRC32 from 'crc-32'
import { cellAt, isBlank, plainNumeral, readBareDate, readDate, readFigure, tidy, withoutTime } from './cells'
import type { DateReadings, SheetRow } from './cells'
import type { Conventions } from './conventions'
import { means, type Column } from './profileColumns'

/** A column that numbers the lines of one export, and gives a row another number in the next. */
export function numbersLines(column: Column, rows: SheetRow[]): boolean {
  if (means(column, 'amount', 'debit', 'credit', 'balance', 'date')) return false
  if (!column.cells.every((cell) => /^\d{1,6}(\.0*)?$|^\d{1,3}[., ]\d{3}$/.test(cell))) return false
  if (means(column, 'line') || /^[#№]$/.test(column.heading)) return true
  const numbers = rows.map((row) => Number(cellAt(row, column.index).replace(/\.0?0?$|\D/g, '')))
  const steps = numbers.filter((number, i) => Math.abs(number - (numbers[i - 1] ?? Number.NaN)) === 1).length
  return steps >= 0.9 * (numbers.length - 1) && (numbers.length > 2 || numbers.some((number) => number <= 1))
}

const timeAlone = /^\d{1,2}:\d\d(:\d\d)?( ?[ap]m)?$/i

/** Letters and digits. The odd accent among plain letters is dropped, since a guessed encoding may change it. */
function essenceOfText(cell: string): string {
  if (/^[ -~]*$/.test(cell)) return cell.toLowerCase().replace(/[^a-z\d]+/g, '')
  const all = cell.normalize('NFC').replace(/[^\p{L}\p{N}]+/gu, '')
  const plain = all.replace(/[^a-zA-Z\d]+/g, '')
  return (/[^\0-\u02FF]{2}/.test(all) ? all : plain).toLowerCase()
}

function valueOf(cell: string, mark: DecimalMark): number | undefined {
  if (/^-?\d{1,9}[.,]\d\d$/.test(cell)) return Number(cell.replace(',', '.'))
  const figure = readFigure(cell)
  const numeral = figure && plainNumeral(figure.digits, mark)
  if (!numeral) return undefined
  const value = Number(numeral) * (figure.sign === '-' ? -1 : 1)
  // A spreadsheet keeps only the first digits of a long number.
  return Math.abs(value) < 1e11 ? value : Number(value.toPrecision(3))
}

const mostRemembered = 10_000

function checksum(parts: string[]): string {
  const text = parts.join('|')
  // For ASCII the two agree, and the first is twice as quick.
  return ((/^[ -~]*$/.test(text) ? CRC32.bstr(text) : CRC32.str(text)) >>> 0).toString(36).padStart(7, '0')
}

/** What a row's cells say, whatever their order and spelling. No column's role plays a part, nor the time of day. */
export function cellDigest(columns: Column[], { dateOrder, decimalMark }: Conventions): (row: SheetRow) => string {
  const dayOf = (readings: DateReadings): string | undefined => readings[dateOrder] ?? readings.dayFirst
  const essences = columns.map((column) => {
    const side = means(column, 'credit') && !means(column, 'debit') ? '+' : ''
    const essenceOf = (cell: string): string => {
      if (isBlank(cell) || timeAlone.test(cell)) return ''
      const day = column.holds === 'dates' && dayOf(readBareDate(withoutTime(cell)))
      if (day) return day
      const value = valueOf(cell, decimalMark)
      if (value !== undefined) return value ? `${side}${value}` : ''
      return (/^\d/.test(cell) && dayOf(readDate(withoutTime(cell)))) || essenceOfText(cell)
    }
    const known = new Map<string, string>()
    return (row: SheetRow): string => {
      const cell = row.cells[column.index] ?? ''
      const remembered = known.get(cell)
      if (remembered !== undefined) return remembered
      const essence = essenceOf(tidy(cell))
      if (known.size < mostRemembered) known.set(cell, essence)
      return essence
    }
  })
  return (row) => {
    const parts = essences.map((essenceIn) => essenceIn(row)).filter(Boolean)
    return checksum(parts.sort()) + checksum(parts.reverse())
  }
}
