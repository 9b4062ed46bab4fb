import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { isWeekend } from 'date-fns/isWeekend'
import { dayNumber, dayOf, shiftDay, startOf, type Day } from './day'

export const repeats = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const
export type Repeat = (typeof repeats)[number]

/** `date` is where the repeats are counted from, and never moves, so the 31st comes back after a short month. */
export type Schedule = { date: Day; time?: string; repeat?: Repeat; done?: Day }

/** The first day, from this one on, on which the plan falls and is not done. */
export function dueFrom({ date, repeat, done }: Schedule, from: Day): Day | undefined {
  const first = [date, from, done ? shiftDay(done, 1) : date].reduce((a, b) => (a > b ? a : b))
  switch (repeat) {
    case undefined:
      return first === date ? date : undefined
    case 'daily':
      return first
    case 'weekdays':
      return [0, 1, 2].map((days) => shiftDay(first, days)).find((day) => !isWeekend(startOf(day)))
    case 'weekly':
      return shiftDay(date, Math.ceil((dayNumber(first) - dayNumber(date)) / 7) * 7)
    case 'monthly':
    case 'yearly': {
      const step = repeat === 'monthly' ? 1 : 12
      const months = Math.floor(differenceInCalendarMonths(startOf(first), startOf(date)) / step) * step
      return [months, months + step].map((count) => dayOf(addMonths(startOf(date), count))).find((day) => day >= first)
    }
  }
}

/** The day that a tick would be for. A single plan stays due once its day has passed; a missed repeat lapses. */
export const nextDue = (plan: Schedule, today: Day): Day | undefined => dueFrom(plan, plan.repeat ? today : plan.date)

/** The day that a list shows for the plan: its only one, or its first from today, ticked or not. */
export const shownDay = ({ date, repeat }: Schedule, today: Day): Day => nextDue({ date, repeat }, today) ?? date

export const isDoneOn = ({ done }: Pick<Schedule, 'done'>, day: Day): boolean => done !== undefined && done >= day

/** A time that the clock skips comes an hour later, and one that it passes twice comes the first time. */
const momentOf = (day: Day, time: string): Date => new Date(`${day}T${time}`)

/** The day on which the plan will next alert, if it ever will. */
export function nextAlert(plan: Schedule, now: Date): Day | undefined {
  const today = dayOf(now)
  return plan.time && dueFrom(plan, momentOf(today, plan.time) > now ? today : shiftDay(today, 1))
}
