import type { RecordKind } from '@va/contract/ask'
import { shiftDay, type Day } from '@va/contract/day'
import { formatPeriod } from '../../../format/time'
import { readDay } from '../readDay'
import { isMoney } from '../userRecord'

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

type DayReading = { day?: Day; problem?: string }

const leewayDays = 90

/** With no year, "28 Dec" in January is last year's spending, and "3 Jan" in December is next year's plan. */
export function typedDay(text: string, kind: RecordKind, { today, locale }: DateHabits): DayReading {
  const offset = nearDays.get(text.trim().toLowerCase())
  if (offset !== undefined) return { day: shiftDay(today, offset) }

  const year = Number(today.slice(0, 4))
  const { day = today } = dayIn(year, text, locale)
  const step = kind === 'plan' ? Number(day < shiftDay(today, -leewayDays)) : -Number(day > shiftDay(today, leewayDays))
  const reading = dayIn(year + step, text, locale)
  return reading.day ? reading : { problem: reading.problem ?? `Enter a date, such as ${today}.` }
}

function dayIn(year: number, text: string, locale?: string): DayReading {
  const { dayFirst, monthFirst } = readDay(withCentury(text, locale), String(year))
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    if (locale) return { day: putsMonthFirst(locale) ? monthFirst : dayFirst }
    const readings = [dayFirst, monthFirst].map((day) => formatPeriod({ from: day, to: day }))
    return { problem: `This could mean ${readings.join(' or ')}. Write the month's name.` }
  }
  return { day: dayFirst ?? monthFirst }
}

/** A year so far from this one is more often a slip, such as 207 or 2072 for 2027. */
export const isFarOff = (day: Day, kind: RecordKind, today: Day): boolean =>
  Math.abs(Number(day.slice(0, 4)) - Number(today.slice(0, 4))) > (isMoney(kind) ? 30 : 100)
