import { format } from 'date-fns/format'

export const savedDate = (savedAt: string): string => format(savedAt, 'd MMM y')
