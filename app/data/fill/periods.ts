import { dayOf, startOf, type DayRange } from '@va/contract/day'
import type { Period } from '@va/contract/kit/period'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'

export type TimeUnit = 'day' | 'week' | 'month'

const units: Record<TimeUnit, { add: (moment: Date, count: number) => Date; labelOf: (moment: Date) => string }> = {
  day: { add: addDays, labelOf: dayOf },
  week: { add: addWeeks, labelOf: (moment) => dayOf(startOfISOWeek(moment)) },
  month: { add: addMonths, labelOf: (moment) => dayOf(moment).slice(0, 7) },
}

/** The labels of the days, weeks or months that a range touches, in order: at most the last `most`. */
export function periodsIn({ from, to }: DayRange, unit: TimeUnit, most: number): string[] {
  const { add, labelOf } = units[unit]
  const first = labelOf(startOf(from))
  const end = startOf(to)
  const labels: string[] = []
  while (labels.length < most) {
    const label = labelOf(add(end, -labels.length))
    if (label < first) break
    labels.push(label)
  }
  return labels.reverse()
}

/** From the first day of any of the ranges, of which there is at least one, to the last. */
export const spanOf = (ranges: DayRange[]): DayRange => ({
  from: ranges.map(({ from }) => from).reduce((a, b) => (a < b ? a : b)),
  to: ranges.map(({ to }) => to).reduce((a, b) => (a > b ? a : b)),
})

/** The ends that a query names, with no key for an open one. */
export const namedDays = ({ from, to }: Period): Period => ({ ...(from && { from }), ...(to && { to }) })
