import type { DayRange } from '@va/contract/day'
import type { Period } from '@va/contract/query/period'
import { utcDay, utcMonday, utcMonth } from 'd3-time'

export type TimeUnit = 'day' | 'week' | 'month'

// Days go in and come out as text, so UTC is only a calendar without clock changes here.
const intervals = { day: utcDay, week: utcMonday, month: utcMonth }

const padded = (part: number, digits: number): string => String(part).padStart(digits, '0')

/** The labels of the days, weeks or months that a range touches, in order: at most the last `most`. */
export function periodsIn({ from, to }: DayRange, unit: TimeUnit, most: number): string[] {
  const { floor, offset, range } = intervals[unit]
  const end = offset(floor(new Date(to)))
  const start = new Date(Math.max(+floor(new Date(from)), +offset(end, -most)))
  return range(start, end).map((each) => {
    const month = `${padded(each.getUTCFullYear(), 4)}-${padded(each.getUTCMonth() + 1, 2)}`
    return unit === 'month' ? month : `${month}-${padded(each.getUTCDate(), 2)}`
  })
}

/** From the first day of any of the ranges, of which there is at least one, to the last. */
export const spanOf = (ranges: DayRange[]): DayRange => ({
  from: ranges.map(({ from }) => from).reduce((a, b) => (a < b ? a : b)),
  to: ranges.map(({ to }) => to).reduce((a, b) => (a > b ? a : b)),
})

/** The ends that a query names, with no key for an open one. */
export const namedDays = ({ from, to }: Period): Period => ({ ...(from && { from }), ...(to && { to }) })
