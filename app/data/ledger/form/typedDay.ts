import type { RecordKind } from '@va/contract/ask'
import { shiftDay, type Day } from '@va/contract/day'
import { toAsciiNumeral } from '@va/contract/money'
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

/** `9`, `0930`, `18:30:00`, `6.30 pm`, `18h30` */
const clockTime = /^(\d\d?)(?:[:.h ]?(\d\d)(?::00)?|h)? ?(?:([ap])\.?m?\.?)?$/

/** A time as `HH:MM`. Without am or pm it is on the 24-hour clock. */
export function typedTime(text: string): { time?: string; problem?: string } {
  const written = toAsciiNumeral(text.trim()).toLowerCase()
  if (!written) return {}
  const [, hours, minutes = '00', half] = clockTime.exec(written) ?? []
  const hour = Number(hours)
  if (!(half ? hour >= 1 && hour <= 12 : hour < 24) || minutes > '59')
    return { problem: 'Enter a time, such as 18:30.' }
  return { time: `${String(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour).padStart(2, '0')}:${minutes}` }
}
