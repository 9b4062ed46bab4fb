import { addMonths } from 'date-fns/addMonths'
import { dayOf, isDay, monthRange, shiftDay, startOf, type Day, type DayRange } from '../day'
import { omit, type Fields } from '../json'

/** Each end is a day, or a relative period such as `this-month` until `daysOf` has fixed it. */
export type Period = Partial<DayRange>

export type TimeUnit = 'day' | 'week' | 'month' | 'year'

const nearDays = new Map([
  ['yesterday', 'last-day'],
  ['today', 'this-day'],
  ['tomorrow', 'next-day'],
])

/** `this-week`, `next-month`, `last-30-days`. */
const relativeForm = /^(this(?!-\d)|last|next)-(?:([1-9]\d{0,4})-|(?!\w+s$))(day|week|month|year)s?$/

export const isRelative = (end = ''): boolean => relativeForm.test(nearDays.get(end) ?? end)

export const isInOrder = ({ from, to }: Period): boolean =>
  !from || !to || from <= to || isRelative(from) || isRelative(to)

/** Reads `all`, `2027`, `2027-03`, `2027-03-15`, `this-month`, or two of them around `..`, either of which may be left out. */
export function expandPeriod(written: unknown): Fields {
  if (written === undefined || written === null || written === true || written === 'all') return {}
  if (typeof written !== 'string' && typeof written !== 'number') return { from: written }
  const [, first = String(written), last = first] = /^([^.]*)\.\.(.*)$/.exec(String(written)) ?? []
  return { ...(first && { from: rangeOf(first).from }), ...(last && { to: rangeOf(last).to }) }
}

/** The keys of both. One on which they disagree keeps both values, which no query accepts. */
export function joinKeys(one: Fields, other: Fields): Fields {
  const clashes = Object.keys(other).filter((key) => (one[key] ?? other[key]) !== (other[key] ?? one[key]))
  return { ...one, ...other, ...Object.fromEntries(clashes.map((key) => [key, [one[key], other[key]]])) }
}

/** The period of a component, as `when` or as in the long form. Ignoring either would show data for other days. */
export const periodOf = ({ when, from, to }: Fields): Fields => joinKeys({ from, to }, expandPeriod(when))

export const withoutPeriod = (written: Fields): Fields => omit(written, 'when', 'from', 'to')

export function shortenPeriod({ from, to }: Period): string | undefined {
  if (from === to) return from
  const whole = [4, 7]
    .map((length) => from?.slice(0, length) ?? '')
    .find((unit) => rangeOf(unit).from === from && rangeOf(unit).to === to)
  return whole ?? `${from ?? ''}..${to ?? ''}`
}

export function rangeOf(unit: string): DayRange {
  if (isDay(`${unit}-01-01`)) return { from: `${unit}-01-01`, to: `${unit}-12-31` }
  return isDay(`${unit}-01`) ? monthRange(unit) : { from: unit, to: unit }
}

/** The days that a period means today, with no key for an open end. */
export function daysOf(period: Period | string, today: Day): Period {
  const { from, to }: Period = typeof period === 'string' ? expandPeriod(period) : period
  return { ...(from && { from: rangeOn(from, today).from }), ...(to && { to: rangeOn(to, today).to }) }
}

/** A counted period takes in today's own day, week or month, so `last-6-months` draws six bars. */
function rangeOn(end: string, today: Day): DayRange {
  const [, side, count, name] = relativeForm.exec(nearDays.get(end) ?? end) ?? []
  if (!name) return { from: end, to: end }
  const unit = name as TimeUnit
  const direction = side === 'last' ? -1 : Number(side === 'next')
  if (!count) return unitAround(today, unit, direction)
  const far = unitAround(today, unit, direction * (Math.min(Number(count), mostUnits[unit]) - 1))
  return direction < 0 ? { from: far.from, to: today } : { from: today, to: far.to }
}

/** Centuries, which keeps a year to four digits. */
const mostUnits = { day: 99_999, week: 15_000, month: 3600, year: 300 }

/** The day, week from Monday, month or year that holds a day, or the one so many `later`. */
export function unitAround(day: Day, unit: TimeUnit, later = 0): DayRange {
  if (unit === 'day') return rangeOf(shiftDay(day, later))
  if (unit === 'year') return rangeOf(String(Number(day.slice(0, 4)) + later))
  if (unit === 'month') return monthRange(dayOf(addMonths(startOf(day), later)).slice(0, 7))
  const from = shiftDay(day, 7 * later - ((startOf(day).getDay() + 6) % 7))
  return { from, to: shiftDay(from, 6) }
}
