import { type } from 'arktype'
import { Day } from '../schemas'

// What the device finds out besides sums. Amounts are an `Amount` of the result's currency.

export const Cadence = type("'week' | '2 weeks' | '4 weeks' | 'month' | '2 months' | '3 months' | '6 months' | 'year'")
export type Cadence = typeof Cadence.infer

/** A repeating payment that is still running. */
export const Repeating = type({
  '+': 'delete',
  /** It tells two at one payee apart. */
  id: 'string',
  payee: 'string',
  every: Cadence,
  /** The latest price, or the average of the last year if it `varies`. */
  amount: 'number.integer',
  'varies?': 'true',
  /** Paid once so far, so that its cadence is a guess. */
  'isGuess?': 'true',
  yearly: 'number.integer',
  next: 'string',
  /** A change of price within the last year. */
  'change?': { was: 'number.integer', on: 'string' },
})
export type Repeating = typeof Repeating.infer

export const Recurring = type({
  payments: Repeating.array(),
  /** How many there are, of which `top` may have kept fewer. */
  all: 'number',
  /** What is expected between today and the end of the period. */
  'due?': 'number.integer',
})
export type Recurring = typeof Recurring.infer

export const BudgetLine = type({
  '+': 'delete',
  /** A category or a month. It is empty for a budget over all spending. */
  label: 'string',
  limit: 'number.integer',
  amount: 'number.integer',
  count: 'number',
  /** What was taken off `amount`. */
  'refunds?': 'number.integer',
  /** The share of its days that have begun, from 0 to 1. */
  elapsed: 'number',
  /** The share that had gone by this day of last month, where that is more than `elapsed`. */
  'usual?': 'number',
})
export type BudgetLine = typeof BudgetLine.infer

export const Budgeted = type({
  whole: BudgetLine,
  lines: BudgetLine.array(),
  /** Today is one of them. */
  daysLeft: 'number',
})
export type Budgeted = typeof Budgeted.infer

export const Money = type({ '+': 'delete', currency: 'string', amount: 'number.integer' })
export type Money = typeof Money.infer

/** An amount that was converted, at `rate` on average. `asOf` is set if the rates end before its last day. */
export const Conversion = Money.merge({ rate: 'number', 'asOf?': 'string' })
export type Conversion = typeof Conversion.infer

/** One tracker's entries in one unit. Values are exact decimals. */
export const Tracked = type({
  /** As the user last spelled it. */
  name: 'string',
  latest: { day: Day, 'value?': 'string', 'unit?': 'string' },
  /** How many days of the period have an entry. */
  days: 'number',
  /** The day that the streaks are counted up to, and the days with an entry in the four weeks until then. */
  end: Day,
  recent: Day.array(),
  streak: 'number',
  longest: 'number',
  /** A habit or a streak has none. */
  'figures?': {
    by: "'day' | 'week' | 'month'",
    points: type({ day: Day, value: 'string' }).array(),
    total: 'string',
    average: 'string',
    lowest: 'string',
    highest: 'string',
    change: 'string',
    since: Day,
  },
})
export type Tracked = typeof Tracked.infer
