import { mapAll } from '@va/contract/lists'

/** A year, a month and a day. Any of them is 0 where the cell does not say. */
type DateParts = number[]
type Reader = (text: string) => DateParts | undefined

const half = String.raw`(?: ?([ap])\.? ?m\b\.?)`
/** A time that ends a cell, or the start of a span that does: "9:30", "11 am", "2:05 p.m.", "9:00–10:30". */
const timeAtEnd = new RegExp(
  String.raw`(?:^|,? |T)(\d\d?)(?=:\d\d| ?[ap]\.? ?m\b)(?::(\d\d)(?::(\d\d))?(\.\d+)?)?${half}?(?: ?[-–] ?\d\d?(?::\d\d)?${half}?)?$`,
  'i',
)

/** A cell's time of day in seconds, and the words before it. */
function splitTime(cell: string, hasHours: boolean): { date: string; seconds: number } | undefined {
  const match = timeAtEnd.exec(cell)
  if (!match) return { date: cell, seconds: 0 }
  const [, hour, minute = 0, second, fraction = 0, ownHalf, laterHalf] = match
  // "11:00–1:00 pm" does not say in which half of the day it starts.
  if (laterHalf && !ownHalf) return undefined
  const hours = ownHalf ? (Number(hour) % 12) + (/p/i.test(ownHalf) ? 12 : 0) : Number(hour)
  const seconds = hours * 3600 + Number(minute) * 60 + Number(second ?? 0)
  // Beside 1:05:30, 59:10 is minutes and seconds.
  return {
    date: cell.slice(0, match.index),
    seconds: (hasHours && !second ? seconds / 60 : seconds) + Number(fraction),
  }
}

const readNothing: Reader = (text) => (text === '' ? [0, 0, 0] : undefined)

const readIso: Reader = (text) =>
  /^(\d{4})[-/](0\d|1[0-2])(?:[-/](\d\d))?$/
    .exec(text)
    ?.slice(1)
    .map((part = '0') => Number(part))

const inDigits = /^(\d\d?)([./-])(\d\d?)\2(\d{4}|\d\d)$/

/** A number over 12 shows which comes first, the day or the month. Without one, the user's own order holds. */
function digitsReader(dates: string[], locale: string): Reader {
  const exceeds = (part: number): boolean => dates.some((date) => Number(inDigits.exec(date)?.[part]) > 12)
  const isMonthFirst = exceeds(3) || (/-US\b/.test(locale) && !exceeds(1))
  return (text) => {
    const match = inDigits.exec(text)
    return match ? (isMonthFirst ? [4, 1, 3] : [4, 3, 1]).map((part) => Number(match[part])) : undefined
  }
}

type Names = { months: string[]; weekdays: string[] }
const namesByLocale = new Map<string, Names>()

function namesIn(locale: string): Names {
  function list(length: number, options: Intl.DateTimeFormatOptions, dateAt: (i: number) => Date): string[] {
    const formatter = new Intl.DateTimeFormat(locale, options)
    return Array.from({ length }, (_, i) => formatter.format(dateAt(i)).toLowerCase())
  }
  const names = namesByLocale.get(locale) ?? {
    months: list(12, { month: 'long' }, (i) => new Date(2024, i, 15)),
    // That year began on a Monday.
    weekdays: list(7, { weekday: 'long' }, (i) => new Date(2024, 0, i + 1)),
  }
  namesByLocale.set(locale, names)
  return names
}

/** "Wed", "Sept", "March 2, 2027", "Tue 9 Mar 2027", "1st April": a weekday, a day, a name, a day and a year. */
const inWords =
  /^(?:(\p{L}{3,})\.?,? )??(?:(\d\d?)(?:\p{L}{2}|\.)? )?(\p{L}{3,})\.?(?: (\d\d?)(?:\p{L}{2})?)?(?:,? (\d{4}))?$/u

const wordsReader =
  (locale: string): Reader =>
  (text) => {
    const [, weekday, before, name, after, year = 0] = inWords.exec(text.toLowerCase()) ?? []
    if (!name) return undefined
    const { months, weekdays } = namesIn(locale)
    const numberIn = (names: string[], start: string): number => names.findIndex((each) => each.startsWith(start)) + 1
    if (weekday && !numberIn(weekdays, weekday)) return undefined
    if (numberIn(months, name)) return [Number(year), numberIn(months, name), Number(before ?? after ?? 0)]
    return numberIn(weekdays, name) && !/\d/.test(text) ? [0, 0, numberIn(weekdays, name)] : undefined
  }

/** A number for every cell that grows with time, if all of them are dates, times or both, and written alike. */
export function readMoments(cells: string[], locale: string): number[] | undefined {
  const hasHours = cells.some((cell) => /^\d\d?:\d\d:\d\d(\.\d+)?$/.test(cell))
  const split = mapAll(cells, (cell) => splitTime(cell, hasHours))
  if (!split) return undefined
  const texts = split.map(({ date }) => date)
  for (const read of [readNothing, readIso, digitsReader(texts, locale), wordsReader('en'), wordsReader(locale)]) {
    const dates = mapAll(texts, read)
    // A day with no year has no place among days that have one.
    if (dates && new Set(dates.map(([year, month]) => `${!year} ${!month}`)).size === 1)
      return dates.map((date, i) => date.reduce((sum, part) => sum * 100 + part) * 1e6 + (split[i]?.seconds ?? 0))
  }
  return undefined
}
