import { shiftDay, type Day } from '@va/contract/day'
import { readDay } from '../../../data/records/readDay'
import { formatPeriod } from '../../../kit/parts/formatPeriod'

/** Without a locale, `3/4/2027` is ambiguous. */
export type DateHabits = { today: Day; locale?: string }

const nearDays = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
])

const sampleIn = (locale: string): string => new Date(2000, 10, 25).toLocaleDateString(locale)
const putsMonthFirst = (locale: string): boolean => /11.*25/.test(sampleIn(locale))

/** Where dates begin with the year, so does `27/3/4`. */
const withCentury = (text: string, locale?: string): string =>
  locale && sampleIn(locale).startsWith('2000') ? text.trim().replace(/^\d\d([./-])\d\d?\1\d\d?\.?$/, '20$&') : text

export function typedDay(text: string, { today, locale }: DateHabits): { day?: Day; problem?: string } {
  const offset = nearDays.get(text.trim().toLowerCase())
  if (offset !== undefined) return { day: shiftDay(today, offset) }

  const { dayFirst, monthFirst } = readDay(withCentury(text, locale), today.slice(0, 4))
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    if (locale) return { day: putsMonthFirst(locale) ? monthFirst : dayFirst }
    const readings = [dayFirst, monthFirst].map((day) => formatPeriod({ from: day, to: day }))
    return { problem: `This could mean ${readings.join(' or ')}. Write the month's name.` }
  }
  const day = dayFirst ?? monthFirst
  return day ? { day } : { problem: `Enter a date, such as ${today}.` }
}
