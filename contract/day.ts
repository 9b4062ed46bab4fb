import { addDays } from 'date-fns/addDays'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { isExists } from 'date-fns/isExists'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'
import { limits } from './limits'

/** A local calendar day, `YYYY-MM-DD`. It never passes through UTC. */
export type Day = string
export type DayRange = { from: Day; to: Day }

export function isDay(text: string): boolean {
  const parts = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text)
  return parts !== null && isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]))
}

export const dayOf = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd')

/** Local midnight at the start of the day. */
export const startOf = (day: Day): Date => parseISO(day)

export const dayMs = 86_400_000

/** Days since 1970, for arithmetic on thousands of them. */
export const dayNumber = (day: Day): number =>
  Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))) / dayMs

export const dayAt = (number: number): Day => new Date(number * dayMs).toISOString().slice(0, 10)

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(startOf(day), days))

/** The first and last day of a `YYYY-MM` month. */
export const monthRange = (month: string): DayRange => ({
  from: `${month}-01`,
  to: dayOf(endOfMonth(startOf(`${month}-01`))),
})

const formatted = new Map<string, string>()

/** A day in English, by a date-fns pattern. A list asks for the same few over and over, so they are kept. */
export function formatDay(day: Day, pattern = 'd MMM y'): string {
  const key = `${day}/${pattern}`
  const text = formatted.get(key) ?? format(startOf(day), pattern)
  if (formatted.size >= 1000) formatted.clear()
  formatted.set(key, text)
  return text
}

/** The days whose events go with a question. */
export const calendarWindow = (from: Day): DayRange => ({ from, to: shiftDay(from, limits.calendarDaysAhead) })
