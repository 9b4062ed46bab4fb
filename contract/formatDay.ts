import { format } from 'date-fns/format'
import { startOf, type Day } from './day'

/** A day in English, by a date-fns pattern. */
export const formatDay = (day: Day, pattern = 'd MMM y'): string => format(startOf(day), pattern)
