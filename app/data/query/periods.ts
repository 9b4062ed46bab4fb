import { dayNumber, shiftDay, type Day, type DayRange } from '@va/contract/day'
import { unitAround, type Period, type TimeUnit } from '@va/contract/query/period'
import { utcDay, utcMonday, utcMonth, utcYear } from 'd3-time'

// Days go in and come out as text, so UTC is only a calendar without clock changes here.
const intervals = { day: utcDay, week: utcMonday, month: utcMonth, year: utcYear }

const padded = (part: number, digits: number): string => String(part).padStart(digits, '0')

const monthOf = (moment: Date): string => `${padded(moment.getUTCFullYear(), 4)}-${padded(moment.getUTCMonth() + 1, 2)}`
const dayEndings = Array.from({ length: 31 }, (_, i) => `-${padded(i + 1, 2)}`)
const dayIn = (moment: Date): Day => monthOf(moment) + dayEndings[moment.getUTCDate() - 1]

/** The labels of the days, weeks, months or years that a range touches, in order: at most the last `most`. */
export function periodsIn({ from, to }: DayRange, unit: TimeUnit, most: number): string[] {
  const { floor, offset, range } = intervals[unit]
  const end = offset(floor(new Date(to)))
  const start = new Date(Math.max(+floor(new Date(from)), +offset(end, -most)))
  if (unit !== 'day')
    return range(start, end).map((each) => dayIn(each).slice(0, { week: 10, month: 7, year: 4 }[unit]))
  // Days are thousands, so they are written a month at a time.
  const days = utcMonth.range(utcMonth.floor(start), end).flatMap((first) => {
    const month = monthOf(first)
    return dayEndings.slice(0, utcDay.count(first, utcMonth.offset(first))).map((ending) => month + ending)
  })
  return days.slice(start.getUTCDate() - 1).slice(0, Math.max(0, utcDay.count(start, end)))
}

/** A range, cut wherever a new week, month or year begins. */
export function cutInto({ from, to }: DayRange, unit: TimeUnit): DayRange[] {
  const starts = intervals[unit].range(utcDay.offset(new Date(from)), utcDay.offset(new Date(to)))
  const lasts = starts.map((start) => dayIn(new Date(+start - 1)))
  return [from, ...starts.map(dayIn)].map((first, i) => ({ from: first, to: lasts[i] ?? to }))
}

/** The days of the period with this label. */
export const periodCalled = (label: string, unit: TimeUnit): DayRange => unitAround(`${label}-01-01`.slice(0, 10), unit)

/** How many days, weeks or months a range touches. */
export function countUnits({ from, to }: DayRange, unit: TimeUnit): number {
  if (from > to) return 0
  return 1 + (unit === 'day' ? dayNumber(to) - dayNumber(from) : intervals[unit].count(new Date(from), new Date(to)))
}

const earlier = (a: Day, b: Day = a): Day => (a < b ? a : b)
const later = (a: Day, b: Day = a): Day => (a > b ? a : b)

/** From the first day of any of the ranges, of which there is at least one, to the last. */
export const spanOf = (ranges: DayRange[]): DayRange =>
  ranges.reduce((a, b) => ({ from: earlier(a.from, b.from), to: later(a.to, b.to) }), { from: '9999-12-31', to: '' })

export const overlapOf = (range: DayRange, period: Period): DayRange => ({
  from: later(range.from, period.from),
  to: earlier(range.to, period.to),
})

/** Months, quarters and years differ in length by up to three days. */
const unevenDays = 3

/**
 * The day of the `other` period that matches today in one that is still running: 8 December for 8 January.
 * Periods of unlike length, such as this month and last year, have no such day.
 */
export function samePoint({ from, to }: Period, other: Period, today: Day): Day | undefined {
  if (!from || !other.from || !other.to || from > today || (to && to < today) || other.to >= today) return undefined
  const otherDays = countUnits({ from: other.from, to: other.to }, 'day')
  const startsMonths = from.endsWith('-01') && other.from.endsWith('-01')
  // The month or year so far may be written with today as its end.
  const isSoFar = (['week', 'month', 'year'] as const).some((unit) => {
    const whole = unitAround(other.to ?? today, unit)
    return (
      to === today &&
      from < to &&
      from === unitAround(today, unit).from &&
      whole.from === other.from &&
      whole.to === other.to
    )
  })
  const gap = to ? Math.abs(countUnits({ from, to }, 'day') - otherDays) : 0
  if (!isSoFar && gap > (otherDays < 28 ? 0 : unevenDays)) return undefined
  if (!startsMonths) return earlier(shiftDay(other.from, countUnits({ from, to: today }, 'day') - 1), other.to)
  const month = unitAround(other.from, 'month', countUnits({ from, to: today }, 'month') - 1)
  return earlier(earlier(month.from.slice(0, 8) + today.slice(8), month.to), other.to)
}
