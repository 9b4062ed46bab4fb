import { shiftDay, dayOf, type Day } from '@va/contract/day'
import { readDay } from '../../ledger/readDay'

export const dateOrders = ['dayFirst', 'monthFirst', 'yearFirst'] as const
export type DateOrder = (typeof dateOrders)[number]

/** The day that a cell names in each order. They agree where it is plain. */
export type DateReadings = Partial<Record<DateOrder, Day>>

export const isDate = (readings: DateReadings): boolean => dateOrders.some((order) => readings[order])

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

export function readDate(text: string): DateReadings {
  if (!likeADate.test(text)) return {}
  const { dayFirst, monthFirst } = readDay(text)
  if (/^\d\d([./-])\d\d\1\d\d\.?$/.test(text)) return { dayFirst, monthFirst, yearFirst: readDay(`20${text}`).dayFirst }
  return { dayFirst, monthFirst, yearFirst: dayFirst === monthFirst ? dayFirst : undefined }
}

/** Digits alone: a spreadsheet's day number, Unix time, or a date without marks. Any number could pass for one. */
export function readBareDate(text: string): DateReadings {
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text)) return readDate(shiftDay('1899-12-30', Number.parseInt(text, 10)))
  if (/^1\d{9}(?:\d{3})?$/.test(text)) return readDate(dayOf(new Date(Number(text.padEnd(13, '0')))))
  const readings = readDate(text)
  return isDate(readings) ? readings : readDate(text.replace(/^(\d\d?)(\d\d)(20\d\d|(?<=^\d{4})\d\d)$/, '$1/$2/$3'))
}
