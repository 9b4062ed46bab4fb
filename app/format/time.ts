import { dayOf, formatDay, isDay, shiftDay, startOf, type Day } from '@va/contract/day'
import { nextAlert, shownDay, type Schedule } from '@va/contract/plan'
import { unitAround, type Period, type TimeUnit } from '@va/contract/query/period'
import { addMonths } from 'date-fns/addMonths'

const formats = new Map<string, Intl.DateTimeFormat>()

/** Making a formatter takes far longer than using one. It keeps its time zone, so a traveller gets another. */
export function localFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options, new Date().getTimezoneOffset()])
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options)
  formats.set(key, format)
  return format
}

/** `Monday 15 March`, with the year unless it is that of `now`. */
export const nameDay = (day: Day, now?: Date): string =>
  formatDay(day, Number(day.slice(0, 4)) === now?.getFullYear() ? 'EEEE d MMMM' : 'EEEE d MMMM y')

/** It goes beside the date and never in its place, because a screen may be saved and read weeks later. */
export function nearDay(day: Day, now: Date): 'Today' | 'Tomorrow' | undefined {
  if (day === dayOf(now)) return 'Today'
  return day === shiftDay(dayOf(now), 1) ? 'Tomorrow' : undefined
}

/** `Every Friday` */
export function describeRepeat({ date, repeat }: Schedule): string | undefined {
  const wording = {
    daily: "'Every day'",
    weekdays: "'Every weekday'",
    weekly: "'Every' EEEE",
    monthly: date.slice(8) > '28' ? "'Monthly on the' do 'or the last day'" : "'Monthly on the' do",
    yearly: "'Every' d MMMM",
  }
  return repeat && formatDay(date, wording[repeat])
}

/** `Tomorrow, Sat 9 Jan at 09:00 · Every Saturday` */
export function describeSchedule(plan: Schedule, now: Date): string {
  const { date, time, repeat } = plan
  const first = nextAlert({ date, time, repeat }, now) ?? shownDay(plan, dayOf(now))
  const day = formatDay(first, Number(first.slice(0, 4)) === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM y')
  const when = [nearDay(first, now), time ? `${day} at ${time}` : day].filter(Boolean).join(', ')
  return [when, describeRepeat(plan)].filter(Boolean).join(' · ')
}

const formatEnd = (day: string, withYear: boolean): string =>
  isDay(day) ? formatDay(day, withYear ? 'd MMM y' : 'd MMM') : day

/** `1 Jan to 31 Mar`. The year is left out only where all of the period lies in the year of `now`. */
export function formatPeriod({ from, to }: Period, now?: Date): string | undefined {
  const withYear = [from, to].some((day) => day && Number(day.slice(0, 4)) !== now?.getFullYear())
  if (!from) return to && `up to ${formatEnd(to, withYear)}`
  if (!to) return `from ${formatEnd(from, withYear)}`
  if (from === to) return formatEnd(from, withYear)
  return `${formatEnd(from, from.slice(0, 4) !== to.slice(0, 4))} to ${formatEnd(to, withYear)}`
}

/** `December 2026` or `2026`, for a period that is just that. */
export function namePeriod({ from, to }: Period, month = 'MMMM y'): string | undefined {
  const isWhole = (unit: TimeUnit, day: Day): boolean =>
    unitAround(day, unit).from === from && unitAround(day, unit).to === to
  if (from && isWhole('month', from)) return formatDay(from, month)
  return from && isWhole('year', from) ? from.slice(0, 4) : undefined
}

/** A length of time: `1 h 30 min`, `45 s`. */
export function formatDuration(seconds: number): string {
  const parts = { h: Math.floor(seconds / 3600), min: Math.floor(seconds / 60) % 60, s: Math.round(seconds % 60) }
  return Object.entries(parts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`)
    .join(' ')
}

/** `9:41`, `1:30:00`. */
export function countdown(seconds: number): string {
  const [hours, ...rest] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
  const [first, ...padded] = hours ? [hours, ...rest] : rest
  return [first, ...padded.map((part) => String(part).padStart(2, '0'))].join(':')
}

// A month is `YYYY-MM`.

export const monthOf = (day: Day): string => day.slice(0, 7)

export const shiftMonth = (month: string, by: number): string => monthOf(dayOf(addMonths(startOf(`${month}-01`), by)))

export const formatMonth = (month: string, pattern = 'MMMM y'): string => formatDay(`${month}-01`, pattern)
