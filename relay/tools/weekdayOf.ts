import type { Day } from '@va/contract/day'

const formats = {
  long: new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' }),
  short: new Intl.DateTimeFormat('en', { weekday: 'short', timeZone: 'UTC' }),
}

/** Models are poor at working out weekdays, so they are told. */
export const weekdayOf = (day: Day, width: keyof typeof formats): string => formats[width].format(new Date(day))
