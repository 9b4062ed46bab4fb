import { dayOf, shiftDay, type Day } from '@va/contract/day'
import { formatDay } from '@va/contract/formatDay'

/** `Monday 15 March`, with the year unless it is that of `now`. */
export const nameDay = (day: Day, now?: Date): string =>
  formatDay(day, Number(day.slice(0, 4)) === now?.getFullYear() ? 'EEEE d MMMM' : 'EEEE d MMMM y')

/** It goes beside the date and never in its place, because a screen may be saved and read weeks later. */
export function nearDay(day: Day, now: Date): 'Today' | 'Tomorrow' | undefined {
  if (day === dayOf(now)) return 'Today'
  return day === shiftDay(dayOf(now), 1) ? 'Tomorrow' : undefined
}
