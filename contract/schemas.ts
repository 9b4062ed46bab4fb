// These are apart from `day`, `text`, `plan` and `period`, which the app uses before it has loaded arktype.
import { type } from 'arktype'
import { isDay } from './day'
import { repeats } from './plan'
import { expandPeriod, isInOrder, isRelative, rangeOf } from './query/period'
import { countCharacters } from './text'

export const Day = type('string').narrow((text, context) => isDay(text) || context.mustBe('a day, YYYY-MM-DD'))
export type Day = typeof Day.infer

/** A schema for text of at most this many characters, with a message for the user. */
export const textUpTo = (most: number): type<string> =>
  type('string').narrow((text, context) => {
    const count = countCharacters(text)
    return count <= most || context.reject({ message: `Use at most ${most} characters. This has ${count}.` })
  })

/** `HH:MM` on the local clock, in whatever zone the user is by then. */
export const ClockTime = type('string').narrow(
  (text, context) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text) || context.mustBe('a time, HH:MM'),
)

export const Repeat = type.enumerated(...repeats)

/** What a plan has besides a record's fields. One with a time is a reminder. */
export const PlanFields = type({
  'time?': ClockTime,
  'repeat?': Repeat,
  /** The last due day that was ticked off. */
  'done?': Day,
})

const End = type('string').narrow((end, context) => isDay(end) || isRelative(end) || context.mustBe('a period'))

/** Either end may be written as a month or a year. */
export const periodProps = {
  'from?': type('string').pipe((unit) => rangeOf(unit).from, End),
  'to?': type('string').pipe((unit) => rangeOf(unit).to, End),
} as const

const Ends = type(periodProps).narrow(isInOrder)

/** A period in the shorthand, kept as it was written. */
export const WrittenPeriod = type('string | number')
  .pipe((written) => String(written))
  .narrow((text, context) => !(Ends(expandPeriod(text)) instanceof type.errors) || context.mustBe('a period'))
