import { type } from 'arktype'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { isWeekend } from 'date-fns/isWeekend'
import { dayNumber, dayOf, shiftDay, startOf } from './day'
import { Day } from './schemas'

/** `HH:MM` on the local clock, in whatever zone the user is by then. */
export const ClockTime = type('string').narrow(
  (text, context) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text) || context.mustBe('a time, HH:MM'),
)

export const repeats = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const
export const Repeat = type.enumerated(...repeats)
export type Repeat = typeof Repeat.infer

/** What a plan has besides a record's fields. One with a time is a reminder. */
export const PlanFields = type({
  'time?': ClockTime,
  'repeat?': Repeat,
  /** The last due day that was ticked off. */
  'done?': Day,
})

/** `date` is where the repeats are counted from, and never moves, so the 31st comes back after a short month. */
export type Schedule = typeof PlanFields.infer & { date: Day }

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
