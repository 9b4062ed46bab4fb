import { dayOf, formatDay, startOf, type Day } from '@va/contract/day'
import { addMonths } from 'date-fns/addMonths'

// A month is `YYYY-MM`.

export const monthOf = (day: Day): string => day.slice(0, 7)

export const shiftMonth = (month: string, by: number): string => monthOf(dayOf(addMonths(startOf(`${month}-01`), by)))

export const formatMonth = (month: string, pattern = 'MMMM y'): string => formatDay(`${month}-01`, pattern)
