import type { DecimalMark } from '@va/contract/money'
import CRC32 from 'crc-32'
import type { StatementAccount } from '../statement'
import { cellAt, isBlank, isDate, plainNumeral, readBareDate, readDate, readFigure, tidy, withoutTime } from './cells'
import type { DateReadings, SheetRow } from './cells'
import type { ChosenColumns } from './chooseColumns'
import type { Conventions } from './conventions'
import type { Entry } from './entries'
import { means, type Column } from './profileColumns'
import type { Sheet } from './sheet'
import { meaningsOf, namesCreditCard } from './vocabulary'

/** `DE02 1234` as `DE021234`, and `XXXX-XXXX-1234` as `*1234`. A number that a spreadsheet rounded is none. */
export function accountNumber(text: string): string | undefined {
  if (!/\d\D?\d\D?\d\D?\d/.test(text) || isRounded(text) || text.length > 60) return undefined
  return text
    .toUpperCase()
    .replace(/X{2,}|\.{3,}|[•…]/g, '*')
    .replace(/[^A-Z\d*]/g, '')
    .replace(/\*+/g, '*')
}

/** What a spreadsheet leaves of a long number: `1.23457E+15`. */
export const isRounded = (cell: string): boolean => /^\d([.,]\d+)?E\+\d+$/i.test(cell)

export type AccountClues = Omit<StatementAccount, 'currency'>

// `DE02 1234 5678`
const iban = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/
// `20-00-00 12345678`, `****1234` or `4111 XXXX XXXX 1111`
const digitsAndMask = /(?:[\d*•]|[xX]{2})[\d*•xX /-]{2,30}\d(?![\d.,]*[.,]\d)/

/** What the lines above a table say of its account. */
export function accountAbove(titleRows: SheetRow[]): AccountClues {
  const clues: AccountClues = { isCard: false }
  for (const row of titleRows) {
    const cells = row.cells.flatMap((cell) => cell.slice(0, 200).split(/[:：]/)).map(tidy)
    const [label = '', value] = cells.filter(Boolean)
    const meanings = meaningsOf(label)
    clues.isCard ||= cells.some(namesCreditCard)
    if (meanings.includes('balance') || meanings.includes('date')) continue
    const isLabelled = meanings.includes('account') || meanings.includes('card') || namesCreditCard(label)
    const line = cells.filter((cell) => !isDate(readDate(cell))).join('\t')
    const [written = ''] = iban.exec(line) ?? (isLabelled ? digitsAndMask.exec(line) : null) ?? []
    if (!/\d[/-]\d\d?[/-]\d{4}\b|\b\d{4}-\d\d-\d\d\b/.test(written)) clues.number ??= accountNumber(written)
    if (meanings.includes('accountName')) clues.name ??= value?.replace(written, '').trim() || undefined
  }
  return clues
}

/** Takes a file's rows in their order, and says whose each is: by its own cells, or by the lines above its table. */
export function accountFinder(sheet: Sheet, columns: ChosenColumns): (entry: Entry) => AccountClues {
  const headings = new Set(sheet.columns.map(({ heading }) => heading).filter(Boolean))
  const known = new Map<string, AccountClues>()
  let above = accountAbove(sheet.titleRows)
  let between: SheetRow[] = []

  return ({ row, dates }) => {
    if (isDate(dates)) between.length = 0
    else if (row.cells.filter((cell) => headings.has(tidy(cell))).length < 2) between = [...between.slice(-10), row]
    else {
      const next = accountAbove(between)
      if (next.number || next.name || (next.isCard && !above.isCard)) above = next
    }
    const number = cellAt(row, (columns.account ?? (above.number ? undefined : columns.card))?.index)
    const name = cellAt(row, columns.accountName?.index) || above.name
    const type = cellAt(row, columns.accountType?.index)
    const key = `${number || above.number}\n${name}\n${type}\n${above.isCard}`
    const clues = known.get(key) ?? {
      number: accountNumber(number) ?? above.number,
      name: name ?? (type || undefined),
      isCard: above.isCard || namesCreditCard(`${name} ${type}`),
    }
    known.set(key, clues)
    return clues
  }
}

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
  const figure = readFigure(cell)
  const numeral = figure && plainNumeral(figure.digits, mark)
  if (!numeral) return undefined
  const value = Number(numeral) * (figure.sign === '-' ? -1 : 1)
  // A spreadsheet keeps only the first digits of a long number.
  return Math.abs(value) < 1e11 ? value : Number(value.toPrecision(3))
}

const mostRemembered = 10_000

const checksum = (parts: string[]): string => (CRC32.str(parts.join('|')) >>> 0).toString(36).padStart(7, '0')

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
      const essence = known.get(cell) ?? essenceOf(tidy(cell))
      if (known.size < mostRemembered) known.set(cell, essence)
      return essence
    }
  })
  return (row) => {
    const parts = essences.map((essenceIn) => essenceIn(row)).filter(Boolean)
    return checksum(parts.sort()) + checksum(parts.reverse())
  }
}
