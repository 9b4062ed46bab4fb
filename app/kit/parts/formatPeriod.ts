import { isDay, startOf } from '@va/contract/day'
import type { Period } from '@va/contract/kit/period'
import { format } from 'date-fns/format'

const formatDay = (day: string, withYear: boolean): string =>
  isDay(day) ? format(startOf(day), withYear ? 'd MMM y' : 'd MMM') : day

/** `1 Jan to 31 Mar`. The year is left out only where all of the period lies in the year of `now`. */
export function formatPeriod({ from, to }: Period, now?: Date): string | undefined {
  const withYear = [from, to].some((day) => day && Number(day.slice(0, 4)) !== now?.getFullYear())
  if (!from) return to && `up to ${formatDay(to, withYear)}`
  if (!to) return `from ${formatDay(from, withYear)}`
  if (from === to) return formatDay(from, withYear)
  return `${formatDay(from, from.slice(0, 4) !== to.slice(0, 4))} to ${formatDay(to, withYear)}`
}
