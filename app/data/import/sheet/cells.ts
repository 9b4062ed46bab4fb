import { shiftDay, dayOf, type Day } from '@va/contract/day'
import { loneMarkOf, splitNumeral, toAsciiNumeral, type DecimalMark } from '@va/contract/money'
import { readDay } from '../../ledger/readDay'
import { currenciesOf } from './currencySigns'

/** A row that is not empty, with the number that a spreadsheet shows beside it. With `isFee`, it stands for its fee. */
export type SheetRow = {
  number: number
  cells: string[]
  isFee?: true
  /** The text of the rows under it, where a transaction takes several. */
  lines?: string[]
}

/** A row's number, which for its fee is negative. */
export const lineKey = ({ number, isFee }: SheetRow): number => (isFee ? -number : number)

/** Without padding, direction marks, or the `="…"` with which banks keep a spreadsheet from changing a value. */
export const tidy = (cell: string): string =>
  /["\u200B-\u202E\0]/.test(cell)
    ? cell
        .replace(/[\u200B\u200E\u200F\u202A-\u202E\0]/g, '')
        .trim()
        .replace(/^=?"([^"]*)"$/, '$1')
    : cell.trim()

export const oneLine = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ')

export const cellAt = ({ cells }: SheetRow, column?: number): string =>
  column === undefined ? '' : tidy(cells[column] ?? '')

/** A cell's text, or nothing if it only says that there is none. */
export function wordsAt(row: SheetRow, column?: number): string {
  const cell = cellAt(row, column)
  return cell && isBlank(cell) ? '' : cell
}

export const dateOrders = ['dayFirst', 'monthFirst', 'yearFirst'] as const
export type DateOrder = (typeof dateOrders)[number]

/** The day that a cell names in each order. They agree where it is plain. */
export type DateReadings = Partial<Record<DateOrder, Day>>

export const isDate = (readings: DateReadings): boolean =>
  !!(readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst)

const longestDate = 80
const timeAfter = /(?:T|[\s,_-]+(?:(?:at|à|um|kl\.?) )?)\d{1,2}[:h]\d\d(?::\d\d,\d{3})?[^,;|\t]*?( \d{4})?$/i
const dottedTime = /(?<=\d[./-]\d+[./-]\d+\.?),? \d{1,2}\.\d\d(?:\.\d\d)?$/
const compactTime = /(?<=^(?:19|20)\d{6})T?\d{6}(?:[.[Z+-][^,;|\t]*)?$/

/** The day stays as the bank wrote it, whatever zone follows the time. */
export const withoutTime = (cell: string): string =>
  cell
    .slice(0, longestDate)
    .replace(/^\d{1,2}:\d\d\S*(?: [ap]m)?,? /i, '')
    .replace(timeAfter, '$1')
    .replace(dottedTime, '')
    .replace(compactTime, '')

const likeADate = /^[^\d;|\t]{0,24}\d{1,4}(?:[^\d;|\t]{1,20}\d{1,4}){1,2}[^\d;|\t]{0,12}$|^(?:19|20)\d{6}$/

/** Thailand's Buddhist years, Taiwan's years of the Republic and Japan's of Reiwa, as the common era's. */
const inCommonEra = (text: string): string =>
  text
    .replace(/^25[4-9]\d(?=[/-]\d\d?[/-])|(?<=^\d\d?[/-]\d\d?[/-])25[4-9]\d$/, (year) => String(Number(year) - 543))
    .replace(/^1[0-3]\d(?=\/\d\d\/\d\d$|年)/, (year) => String(Number(year) + 1911))
    .replace(/^(?:R|令和)(\d\d?)(?=[./年]\d\d?[./月])/, (_, year: string) => String(Number(year) + 2018))

export function readDate(written: string): DateReadings {
  if (!likeADate.test(written)) return {}
  const text = inCommonEra(written)
  const { dayFirst, monthFirst } = readDay(text)
  // A year like 1448 is the Hijri calendar's, whose days cannot be worked out by rule.
  if (/^1[34]/.test(dayFirst ?? monthFirst ?? '')) return {}
  if (/^\d\d([./-])\d\d\1\d\d\.?$/.test(text)) return { dayFirst, monthFirst, yearFirst: readDay(`20${text}`).dayFirst }
  return { dayFirst, monthFirst, yearFirst: dayFirst === monthFirst ? dayFirst : undefined }
}

/** Digits alone: a spreadsheet's day number, Unix time, or a date without marks. Any number could pass for one. */
export function readBareDate(cell: string): DateReadings {
  const text = cell.replaceAll("'", '')
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) return readDate(shiftDay('1899-12-30', Number.parseInt(text, 10)))
  if (/^1\d{9}(?:\d{3})?$/.test(text)) return readDate(dayOf(new Date(Number(text.padEnd(13, '0')))))
  const readings = readDate(text)
  return isDate(readings) ? readings : readDate(text.replace(/^(\d\d?)(\d\d)(20\d\d|(?<=^\d{4})\d\d)$/, '$1/$2/$3'))
}

export type Sign = '-' | '+' | ''

/** A cell that holds a sum of money, taken apart. What its marks mean is decided for the whole column. */
export type Figure = {
  digits: string
  sign: Sign
  /** The sign was spelled CR or DR, which leaves no doubt about its meaning. */
  isSpelled: boolean
  /** A currency's code or sign, or nothing. */
  unit: string
}

const longestFigure = 48
// `SUMUP *CAFE 4411`, which need not be taken apart to see that it is no amount.
const twoWords = /^[a-z]{4,}\W+[a-z]{4}/i
const parts = /^(\D*?)((?:\d[\d.,' ]*)?\d|(?<!\p{L})[.,]\d+)(?:[.,][-–]{1,2})?(\D*)$/u
const minus = /[-−–—‐△▲]|\(.*\)/
const side = /(?<![A-Z])(?:(CR?|H|CREDIT)|D[RB]?|S|DEBIT)\.?(?![A-Z$/])/i

const scientific = /(?<=^[-+]?)(\d)([.,])(\d+)e([-+]?\d\d?)$/i

/** `1.25E+03` as `1250.00`, by moving the mark. */
function inFull(_: string, first: string, mark: string, rest: string, exponent: string): string {
  const places = Math.max(0, Number(exponent)) + 1
  const digits = ('0'.repeat(Math.max(0, -Number(exponent))) + first + rest).padEnd(places + 2, '0')
  return digits.slice(0, places) + mark + digits.slice(places).replace(/(?<=\d\d)0+$/, '')
}

export function readFigure(cell: string): Figure | undefined {
  if (cell === '' || cell.length > longestFigure || twoWords.test(cell)) return undefined
  // Nearly every figure is this plain, and taking one apart is slow.
  if (/^-?\d+[.,]\d+$/.test(cell)) {
    const sign = cell.startsWith('-') ? '-' : ''
    return { digits: cell.slice(sign.length), unit: '', sign, isSpelled: false }
  }
  const [, before = '', digits, after = ''] = parts.exec(toAsciiNumeral(cell).replace(scientific, inFull)) ?? []
  if (digits === undefined) return undefined
  const around = `${before} ${after}`
  const spelled = side.exec(around)
  const unit = around.replace(side, '').replace(/[-−–—‐△▲+()'*\s]/g, '')
  if (unit && currenciesOf(unit).length === 0) return undefined
  if (spelled) return { digits, unit, sign: spelled[1] ? '+' : '-', isSpelled: true }
  return { digits, unit, sign: minus.test(around) ? '-' : around.includes('+') ? '+' : '', isSpelled: false }
}

/** A figure's digits as `1234.5`. The file's decimal mark decides only what the digits leave open. */
export function plainNumeral(digits: string, mark: DecimalMark): string | undefined {
  if (/^\d+[.,]\d[1-9]$/.test(digits)) return digits.replace(',', '.')
  const [whole, fraction = ''] = (loneMarkOf(digits) === mark ? digits.split(mark) : splitNumeral(digits)) ?? []
  return whole === undefined ? undefined : `${whole || 0}.${fraction}`.replace(/\.?0*$/, '')
}

/** What banks put in a cell that has nothing to say, such as the unused one of a debit and a credit column. */
export const isBlank = (cell: string): boolean => /^[-–—]*$|^(n\/?a|null|no description|not ?provided)$/i.test(cell)

export const isWords = (cell: string): boolean =>
  /\p{L}{4}/u.test(cell) && !readFigure(cell) && !isDate(readDate(withoutTime(cell)))

export const isNonZero = (figure?: Figure): figure is Figure => figure !== undefined && /[1-9]/.test(figure.digits)

/** Hundredths, near enough to tell columns apart. No record's amount comes from here. */
export function roughValue(figure?: Figure): number {
  if (!figure) return Number.NaN
  const { digits, sign } = figure
  const [, whole = digits, fraction = ''] = /^(.*)[.,](\d{1,2}|\d{4,})$/.exec(digits) ?? []
  return Math.round(Number(`${whole.replace(/\D/g, '')}.${fraction}0`) * 100) * (sign === '-' ? -1 : 1)
}

/** What rows of one table share: their width and the place of the date. Nothing, without a date and an amount. */
export function shapeOf(cells: string[]): string | undefined {
  const date = cells.findIndex((cell) => isDate(readDate(withoutTime(tidy(cell)))))
  const isTransaction = date >= 0 && cells.some((cell, i) => i !== date && readFigure(tidy(cell)))
  return isTransaction ? `${date} of ${cells.length}` : undefined
}
