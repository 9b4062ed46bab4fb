import { shiftDay, type Day, type DayRange } from './day'
import { limits } from './limits'

/** The days whose events go with a question. */
export const calendarWindow = (from: Day): DayRange => ({ from, to: shiftDay(from, limits.calendarDaysAhead) })
