import { dayOf, shiftDay, type Day } from '@va/contract/day'

export function formatMoment(moment: Date, today: Day, locale: string): string {
  const day = dayOf(moment)
  if (day === today) return moment.toLocaleTimeString(locale, { timeStyle: 'short' })
  if (day === shiftDay(today, -1)) return 'Yesterday'
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric'
  return moment.toLocaleDateString(locale, { day: 'numeric', month: 'short', year })
}
