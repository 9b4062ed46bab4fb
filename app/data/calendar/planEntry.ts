import type { Day } from '@va/contract/day'
import { shownDay, type Schedule } from '@va/contract/plan'
import { describeRepeat } from '../../format/time'
import type { CalendarEntry, Recurrence } from '../../ports'

const shortestMonth = 28

function recurrenceOf(plan: Schedule): Recurrence | undefined {
  const { date, repeat } = plan
  if (!repeat) return undefined
  const words = describeRepeat(plan) ?? ''
  if (repeat === 'weekdays') return { frequency: 'weekly', onWeekdays: true, words }
  // A calendar skips a month that lacks the day, whereas a plan then falls on the month's last.
  const day = Number(date.slice(8))
  const mayBeLacking = repeat === 'monthly' ? day > shortestMonth : repeat === 'yearly' && date.endsWith('02-29')
  const lastOf = mayBeLacking ? [28, 29, 30, 31].filter((each) => each <= day) : undefined
  return { frequency: repeat, lastOf, words }
}

/** A plan as a calendar takes it, from its next day on. One with a time alerts then. */
export function planEntry(plan: Schedule & { title: string; body?: string }, today: Day): CalendarEntry {
  const { title, body, time } = plan
  const start = shownDay(plan, today) + (time ? `T${time}` : '')
  return { title, notes: body, start, end: start, alerts: time !== undefined, repeat: recurrenceOf(plan) }
}
