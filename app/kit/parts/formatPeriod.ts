import { isDay } from '@va/contract/day'
import { formatDay } from '@va/contract/formatDay'
import type { Period } from '@va/contract/kit/period'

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
